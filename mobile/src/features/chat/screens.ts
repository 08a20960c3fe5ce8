import type { Screens } from '@/navigation/screen';

export const screens: Screens = {
  Chat: { load: () => import('./ChannelList').then((file) => file.ChannelList) },
  Channel: {
    hideTabBar: true,
    load: () => import('./Conversation').then((file) => file.Conversation),
  },
};
