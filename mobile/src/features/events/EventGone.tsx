import { GonePage } from '@/navigation/GonePage';

export const EventGone = () => (
  <GonePage noun="event" icon="calendar-clear-outline" list="Events" />
);
