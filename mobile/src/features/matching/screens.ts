import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Matching: { load: () => import('./Matching').then((file) => file.Matching) },
};
