import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Votes: { load: () => import('./VoteList').then((file) => file.VoteList) },
  Vote: { hideTabBar: true, load: () => import('./VotePage').then((file) => file.VotePage) },
};
