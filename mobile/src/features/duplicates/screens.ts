import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Duplicates: {
    permission: 'managePnms',
    load: () => import('./Duplicates').then((file) => file.Duplicates),
  },
  Merge: { permission: 'managePnms', load: () => import('./Merge').then((file) => file.Merge) },
};
