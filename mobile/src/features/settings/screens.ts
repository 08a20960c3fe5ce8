import type { Screens } from '@/navigation/screen';
import { More } from './More';
import { NotSent } from './NotSent';

export const screens: Screens = {
  More: { component: More },
  NotSent: { component: NotSent },
};
