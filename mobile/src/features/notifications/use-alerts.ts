import { alertsFrom, type Alert } from '@chapter/domain/notifications/alerts';
import { editNotifications } from '@chapter/domain/notifications/endpoints';
import { isSwitchedOn } from '@chapter/domain/notifications/schema';
import { useMemo } from 'react';
import * as z from 'zod';
import { useClient, useMe, useRow, useStored, useTable } from '@/data/hooks';
import { useReadPositions } from '@/features/chat/read-marks';

const ids = z.array(z.string());
const NONE: string[] = [];

export const useStoredIds = (key: string) => useStored(key, ids, NONE);

function useEveryAlert(): Alert[] {
  const me = useMe();
  const read = useReadPositions();
  const channels = useTable('channels');
  const events = useTable('events');
  const members = useTable('members');
  const messages = useTable('messages');
  const pairingPlans = useTable('pairingPlans');
  const pnms = useTable('pnms');
  const tasks = useTable('tasks');
  const votes = useTable('votes');
  return useMemo(
    () =>
      alertsFrom({
        me,
        read,
        channels,
        events,
        members,
        messages,
        pairingPlans,
        pnms,
        tasks,
        votes,
      }),
    [me, read, channels, events, members, messages, pairingPlans, pnms, tasks, votes],
  );
}

/** The notifications that are switched on. Seeing one is noted on the device first, so it works offline. */
export function useAlerts() {
  const client = useClient();
  const all = useEveryAlert();
  const state = useRow('notificationStates', useMe().id);
  const [seenHere, setSeenHere] = useStoredIds('notifications.seen');

  return useMemo(() => {
    const saved = new Set(state?.seenIds);
    const seen = new Set([...saved, ...seenHere]);
    const isSeen = ({ id, read }: Alert) => read || seen.has(id);
    const wanted = all.filter(({ kind }) => isSwitchedOn(state, kind));
    // Only current ones are kept, so neither list grows through a term.
    const seenIds = all.map(({ id }) => id).filter((id) => seen.has(id));
    return {
      unseen: wanted.filter((alert) => !isSeen(alert)),
      seen: wanted.filter(isSeen),
      markSeen: (alerts: readonly Alert[]) =>
        setSeenHere([...seenIds, ...alerts.filter((one) => !isSeen(one)).map(({ id }) => id)]),
      hasUnsaved: seenIds.some((id) => !saved.has(id)),
      save: () => client.call(editNotifications, { body: { seenIds } }),
    };
  }, [all, state, seenHere, setSeenHere, client]);
}
