import type { Screens } from '@/navigation/screen';
import { ChapterSetup } from './ChapterSetup';
import { Join } from './Join';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Join: { code: string };
    Invite: NoParams;
    ChapterDetails: NoParams;
    PnmStages: NoParams;
  }
}

export const screens: Screens = {
  ChapterSetup: { component: ChapterSetup },
  Join: { path: 'join/:code', title: 'Join', phases: ['noChapter', 'member'], component: Join },
  Invite: {
    path: 'invite',
    title: 'Invite members',
    tab: 'More',
    load: () => import('./Invite').then((file) => file.Invite),
  },
  ChapterDetails: {
    path: 'chapter',
    title: 'Chapter details',
    tab: 'More',
    permission: 'manageChapter',
    load: () => import('./ChapterDetails').then((file) => file.ChapterDetails),
  },
  PnmStages: {
    path: 'chapter/stages',
    title: 'PNM stages',
    tab: 'More',
    permission: 'manageChapter',
    load: () => import('./PnmStages').then((file) => file.PnmStages),
  },
};
