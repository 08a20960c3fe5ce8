import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Bids: { load: () => import('./board/BidBoard').then((file) => file.BidBoard) },
  BidStages: {
    permission: 'manageChapter',
    load: () => import('./BidStages').then((file) => file.BidStages),
  },
};
