import type { Screens } from '@/navigation/screen';

export const screens: Screens = {};
