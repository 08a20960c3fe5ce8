import { fullName, type NewPnm, type Pnm } from '@chapter/domain/pnms/schema';
import { useCallback, useRef, useState } from 'react';
import { useClient } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import { useFeedback } from '@/ui/feedback';

/** The rows move after a check-in, so the second half of a double tap would land on a stranger. */
const SETTLE_MS = 350;

export interface Arrival {
  pnmId: string;
  /** Said of them in place of "Checked in". */
  remark?: string;
}

/** What is typed at the door and what a tap does. `onReady` follows each clearing of the field. */
export function useDoor(eventId: string, onReady: () => void) {
  const client = useClient();
  const { attempt } = useFeedback();
  const [typed, setTyped] = useState('');
  const [latest, setLatest] = useState<Arrival>();
  // Read by the actions, which so stay the same and let rows skip redrawing on each keystroke.
  const live = useRef({ typed: '', actedAt: 0 });

  const type = useCallback((text: string) => {
    live.current = { typed: text, actedAt: 0 };
    setTyped(text);
  }, []);

  const act = useCallback(
    async (feel: Parameters<typeof haptic>[0], work: () => Promise<Arrival | undefined>) => {
      const { typed: before, actedAt } = live.current;
      if (Math.abs(Date.now() - actedAt) < SETTLE_MS) return;
      type('');
      live.current.actedAt = Date.now();
      haptic(feel);
      if (before) onReady();
      const saved = await attempt(async () => setLatest(await work()));
      if (!saved && !live.current.typed) type(before);
    },
    [attempt, onReady, type],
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

  return { typed, type, latest, checkIn, addAndCheckIn, undo };
}
