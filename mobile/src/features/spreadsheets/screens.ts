import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Import: {
    permission: 'managePnms',
    hideTabBar: true,
    load: () => import('./ImportFlow').then((file) => file.ImportFlow),
  },
};
