import type { Screens } from '@/navigation/screen';
import { EventList } from './EventList';
import { EventPage } from './EventPage';

export const screens: Screens = {
  Events: { component: EventList },
  Event: { component: EventPage },
  EditEvent: {
    permission: 'manageEvents',
    hideTabBar: true,
    load: () => import('./EditEvent').then((file) => file.EditEvent),
  },
};
