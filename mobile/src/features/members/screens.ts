import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Members: { load: () => import('./Members').then((file) => file.Members) },
  Member: { load: () => import('./MemberPage').then((file) => file.MemberPage) },
  MyInterests: {
    // A new member arrives here first, and goes on to the screen beneath.
    tab: 'Home',
    hideTabBar: true,
    load: () => import('./MyInterests').then((file) => file.MyInterests),
  },
};
