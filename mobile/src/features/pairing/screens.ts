import type { Screens } from '@/navigation/screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    EditBumpTeam: { id?: string };
  }
}

export const screens: Screens = {
  Pairing: {
    permission: 'planPairings',
    load: () => import('./PairingPage').then((file) => file.PairingPage),
  },
  BumpTeams: {
    permission: 'planPairings',
    load: () => import('./BumpTeams').then((file) => file.BumpTeams),
  },
  EditBumpTeam: {
    path: 'bump-teams/edit',
    title: 'Bump team',
    tab: 'More',
    permission: 'planPairings',
    load: () => import('./EditBumpTeam').then((file) => file.EditBumpTeam),
  },
};
