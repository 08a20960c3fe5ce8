import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Ranking: {
    permission: 'rankPnms',
    hideTabBar: true,
    load: () => import('./Ranking').then((file) => file.Ranking),
  },
};
