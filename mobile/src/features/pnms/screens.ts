import type { Screens } from '@/navigation/screen';
import { PnmDetail, Pnms } from './Pnms';

export const screens: Screens = {
  Pnms: { component: Pnms },
  Pnm: { component: PnmDetail },
};
