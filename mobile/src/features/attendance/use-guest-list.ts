import { guestList, type GuestList } from '@chapter/domain/attendance/door';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useMemo } from 'react';
import { useRowsBy } from '@/data/hooks';
import { usePnmsByName } from '@/features/events/people';

export function useGuestList(event: RushEvent): GuestList {
  const pnms = usePnmsByName();
  const records = useRowsBy('attendance', 'eventId', event.id);
  return useMemo(() => guestList(event, pnms, records), [event, pnms, records]);
}
