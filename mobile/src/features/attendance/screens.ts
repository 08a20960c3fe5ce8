import type { Screens } from '@/navigation/screen';
import { Door } from './Door';

export const screens: Screens = {
  Door: { component: Door, permission: 'checkIn', hideTabBar: true },
};
