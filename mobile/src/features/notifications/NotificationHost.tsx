import { useEffect, useMemo } from 'react';
import { useClient, useMe } from '@/data/hooks';
import { useSaveLater } from '@/data/use-save-later';
import { createLocalPush } from '@/device/push';
import { readPushPermission } from '@/device/push-permission';
import { useSaveReadMarks } from '@/features/chat/read-marks';
import { changeBadge } from './badge';
import { useAlerts, useStoredIds } from './use-alerts';

/** Pushes each new notification once, and saves what has been seen and read. Draws nothing. */
export function NotificationHost() {
  const client = useClient();
  const memberId = useMe().id;
  const { unseen, hasUnsaved, save } = useAlerts();
  const [pushedIds, setPushedIds] = useStoredIds('notifications.pushed');
  useSaveLater(hasUnsaved, save);
  useSaveReadMarks();

  const push = useMemo(
    () =>
      createLocalPush({
        readPermission: readPushPermission,
        raiseBadge: () => changeBadge(client, (count) => count + 1),
      }),
    [client],
  );
  useEffect(() => void push.register(), [push]);

  useEffect(() => {
    const pushed = new Set(pushedIds);
    const fresh = unseen.filter(({ id }) => !pushed.has(id));
    // Waits a turn, in which a channel that is open marks its new message as read.
    const timer = setTimeout(() => {
      if (fresh.length > 0 || pushed.size !== unseen.length)
        setPushedIds(unseen.map(({ id }) => id));
      // Set even with nothing new: the app may have closed between storing the ids and the badge.
      changeBadge(client, () => unseen.length - fresh.length);
      for (const { title, body } of fresh) void push.send(memberId, title, body);
    });
    return () => clearTimeout(timer);
  }, [client, push, memberId, unseen, pushedIds, setPushedIds]);

  return null;
}
