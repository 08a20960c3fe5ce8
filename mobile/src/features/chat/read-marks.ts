import { isNewsTo, isUnread, type ReadPositions } from '@chapter/domain/chat/conversation';
import { markRead } from '@chapter/domain/chat/endpoints';
import type { Message } from '@chapter/domain/chat/schema';
import { useEffect, useMemo } from 'react';
import * as z from 'zod';
import type { Client } from '@/data/client';
import { isFinal } from '@/data/errors';
import { useClient, useMe, useRows, useStored } from '@/data/hooks';
import { useSaveLater } from '@/data/use-save-later';

/** Marks stay on the device until the server has them, so counts clear at once, offline too. */
const KEY = 'chat.read';
const marks = z.array(z.object({ channelId: z.string(), position: z.number() }));
type Marks = z.infer<typeof marks>;
const NONE: Marks = [];

function editMarks(client: Client, edit: (unsaved: Marks) => Marks) {
  client.setValue(KEY, edit(marks.catch(NONE).parse(client.store.getState().stored.get(KEY))));
}

export function useReadPositions(): ReadPositions {
  const saved = useRows('channelReads');
  const [unsaved] = useStored(KEY, marks, NONE);
  return useMemo(() => {
    const furthestLast = [...saved, ...unsaved].sort((a, b) => a.position - b.position);
    return new Map(furthestLast.map(({ channelId, position }) => [channelId, position]));
  }, [saved, unsaved]);
}

export function useUnreadCount(messages: readonly Message[]): number {
  const me = useMe();
  const read = useReadPositions();
  return useMemo(
    () => messages.filter((message) => isUnread(me, read, message)).length,
    [messages, me, read],
  );
}

/** Marks a channel as read while it is `showing`. The messages are in order. */
export function useMarkRead(channelId: string, messages: readonly Message[], showing: boolean) {
  const client = useClient();
  const me = useMe();
  const position = messages.filter((message) => isNewsTo(me, message)).at(-1)?.position ?? 0;
  const isBehind = position > (useReadPositions().get(channelId) ?? 0);
  useEffect(() => {
    if (!showing || !isBehind) return;
    editMarks(client, (unsaved) => [
      ...unsaved.filter((mark) => mark.channelId !== channelId),
      { channelId, position },
    ]);
  }, [client, channelId, position, isBehind, showing]);
}

/** Passes this device's marks on to the member's others. Mounted once. */
export function useSaveReadMarks() {
  const client = useClient();
  const [unsaved] = useStored(KEY, marks, NONE);
  useSaveLater(unsaved.length > 0, async () => {
    for (const { channelId, position } of unsaved) {
      await client
        .call(markRead, { params: { id: channelId }, body: { position } })
        .catch((error) => {
          // A deleted channel's mark is dropped like a saved one.
          if (!isFinal(error)) throw error;
        });
      editMarks(client, (now) =>
        now.filter((mark) => mark.channelId !== channelId || mark.position > position),
      );
    }
  });
}
