import type { Screens } from '@/navigation/screen';
import { SignIn } from './SignIn';

export const screens: Screens = { SignIn: { component: SignIn } };
