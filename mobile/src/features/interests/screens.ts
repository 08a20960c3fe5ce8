import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Interests: {
    permission: 'manageInterests',
    load: () => import('./InterestAdmin').then((file) => file.InterestAdmin),
  },
};
