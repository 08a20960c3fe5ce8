import type { RushEvent } from '@chapter/domain/events/schema';
import { inPlay, peopleAt } from '@chapter/domain/matching/people';
import { rollOf, upToDate } from '@chapter/domain/pairing/setup';
import { useMemo } from 'react';
import { useRow, useRows, useRowsBy } from '@/data/hooks';

export function useListed(event: RushEvent) {
  const members = useRows('members');
  const pnms = useRows('pnms');
  const rsvps = useRowsBy('rsvps', 'eventId', event.id);
  const attendance = useRowsBy('attendance', 'eventId', event.id);
  return useMemo(
    () => peopleAt(event, { members, pnms, rsvps, attendance }),
    [event, members, pnms, rsvps, attendance],
  );
}

/** The event's draft as it stands today, as the backend would see it too. */
export function useDraft(eventId: string) {
  const stored = useRow('pairingDrafts', eventId);
  const members = useRows('members');
  const pnms = useRows('pnms');
  const dontPairs = useRows('dontPairs');
  return useMemo(() => {
    if (!stored) return undefined;
    const people = inPlay({ members, pnms });
    return { ...people, dontPairs, draft: upToDate(stored, rollOf(people), dontPairs) };
  }, [stored, members, pnms, dontPairs]);
}

export type Desk = NonNullable<ReturnType<typeof useDraft>>;
