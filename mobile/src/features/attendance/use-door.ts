import { fullName, type NewPnm, type Pnm } from '@chapter/domain/pnms/schema';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useClient } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import { useFeedback } from '@/ui/feedback';
import type { SearchHandle } from '@/ui/SearchField';

/** The rows move after a check-in, so the second half of a double tap would land on a stranger. */
const SETTLE_MS = 350;

export interface Arrival {
  pnmId: string;
  /** Said of them in place of "Checked in". */
  remark?: string;
}

/** What a tap does at the door. A check-in clears the field, ready for the next name. */
export function useDoor(eventId: string, field: RefObject<SearchHandle | null>) {
  const client = useClient();
  const { attempt } = useFeedback();
  const [latest, setLatest] = useState<Arrival>();
  const actedAt = useRef(0);

  const act = useCallback(
    async (feel: Parameters<typeof haptic>[0], work: () => Promise<Arrival | undefined>) => {
      const before = field.current?.query();
      if (!before && Math.abs(Date.now() - actedAt.current) < SETTLE_MS) return;
      actedAt.current = Date.now();
      field.current?.replace('');
      haptic(feel);
      if (before) field.current?.focus();
      const saved = await attempt(async () => setLatest(await work()));
      if (!saved && before && !field.current?.query()) field.current?.replace(before);
    },
    [attempt, field],
  );

  const checkIn = useCallback(
    ({ id: pnmId }: Pnm, isHere: boolean) =>
      isHere
        ? act('warning', async () => ({ pnmId, remark: 'Already checked in' }))
        : act('success', async () => {
            await client.queue('checkIn', { eventId, pnmId });
            return { pnmId };
          }),
    [act, client, eventId],
  );

  const addAndCheckIn = (profile: NewPnm) =>
    act('success', async () => {
      const pnmId = await client.queue('addPnm', profile);
      await client.queue('checkIn', { eventId, pnmId });
      return { pnmId, remark: 'Added and checked in' };
    });

  const undo = useCallback(
    (pnm: Pnm) => {
      const visit = { eventId, pnmId: pnm.id };
      haptic('tap');
      return attempt(
        () => client.queue('undoCheckIn', visit),
        `${fullName(pnm)} is no longer checked in`,
        {
          undo: () => client.queue('checkIn', visit),
        },
      );
    },
    [attempt, client, eventId],
  );

  return { latest, checkIn, addAndCheckIn, undo };
}
