import { useRoute } from '@react-navigation/native';
import { ChatButton } from '@/features/chat/ChatButton';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useNavigator } from '@/navigation/use-navigator';
import { IconButton } from '@/ui/IconButton';

export function HeaderTray() {
  const { navigate } = useNavigator();
  const { name } = useRoute();
  return (
    <>
      {name !== 'Search' && (
        <IconButton icon="search" label="Search" onPress={() => navigate('Search')} />
      )}
      {name !== 'Chat' && <ChatButton />}
      {name === 'Home' && <NotificationBell />}
    </>
  );
}
