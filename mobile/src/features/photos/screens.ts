import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  PhotoQueue: {
    permission: 'managePnms',
    load: () => import('./PhotoQueue').then((file) => file.PhotoQueue),
  },
};
