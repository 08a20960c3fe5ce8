import type { Screens } from '@/navigation/screen';
import { Home } from './Home';

export const screens: Screens = { Home: { component: Home } };
