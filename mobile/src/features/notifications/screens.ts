import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Notifications: { load: () => import('./AlertList').then((file) => file.AlertList) },
  NotificationSettings: {
    load: () => import('./AlertSwitches').then((file) => file.AlertSwitches),
  },
};
