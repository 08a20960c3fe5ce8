import { useNavigator } from '@/navigation/use-navigator';
import { IconButton } from '@/ui/IconButton';
import { useBadge } from './badge';

export function NotificationBell() {
  const { navigate } = useNavigator();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badge={useBadge()}
      onPress={() => navigate('Notifications')}
    />
  );
}
