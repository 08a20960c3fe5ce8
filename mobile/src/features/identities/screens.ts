import type { Screens } from '@/navigation/screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    SocialReturn: { code?: string };
    ResetPassword: { code?: string };
  }
}

export const screens: Screens = {
  Account: {
    phases: ['noChapter', 'member'],
    load: () => import('./Account').then((file) => file.Account),
  },
  SocialReturn: {
    path: 'social',
    title: 'Signing in',
    phases: ['signedOut'],
    load: () => import('./SocialReturn').then((file) => file.SocialReturn),
  },
  ResetPassword: {
    path: 'reset-password',
    title: 'Reset password',
    phases: ['signedOut'],
    load: () => import('./ResetPassword').then((file) => file.ResetPassword),
  },
};
