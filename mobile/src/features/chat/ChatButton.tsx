import { useRows } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { IconButton } from '@/ui/IconButton';
import { useUnreadCount } from './read-marks';

export function ChatButton() {
  const { navigate } = useNavigator();
  const unread = useUnreadCount(useRows('messages'));
  return (
    <IconButton
      icon="chatbubbles-outline"
      label="Chat"
      badge={unread}
      onPress={() => navigate('Chat')}
    />
  );
}
