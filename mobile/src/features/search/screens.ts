import type { Screens } from '@/navigation/screen';
import { Search } from './Search';

export const screens: Screens = { Search: { component: Search } };
