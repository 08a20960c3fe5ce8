import type { Screens } from '@/navigation/screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Timeline: { id: string };
  }
}

export const screens: Screens = {
  Timeline: {
    path: 'pnms/:id/notes',
    title: 'Timeline',
    tab: 'Pnms',
    load: () => import('./Timeline').then((file) => file.Timeline),
  },
};
