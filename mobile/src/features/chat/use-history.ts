import { inOrder, joinHistory } from '@chapter/domain/chat/conversation';
import { listMessages } from '@chapter/domain/chat/endpoints';
import type { Message } from '@chapter/domain/chat/schema';
import { useState } from 'react';
import { messageOf } from '@/data/errors';
import { useClient, useRowsBy } from '@/data/hooks';

/** A channel's messages in order: the recent ones, any that have left the cache since, and pages. */
export function useHistory(channelId: string) {
  const client = useClient();
  const recent = useRowsBy('messages', 'channelId', channelId);
  const [held, setHeld] = useState(() => ({
    recent,
    messages: inOrder(recent) as readonly Message[],
  }));
  const [paging, setPaging] = useState<{ loading?: true; error?: string }>({});
  if (held.recent !== recent) {
    setHeld({ recent, messages: joinHistory(held.messages, inOrder(recent)) });
  }

  const before = held.messages[0]?.position ?? 1;

  async function loadOlder() {
    if (before === 1 || paging.loading) return;
    setPaging({ loading: true });
    try {
      const page = await client.call(listMessages, {
        params: { id: channelId },
        query: { before },
      });
      setHeld((now) => ({ ...now, messages: joinHistory(page, now.messages) }));
      setPaging({});
    } catch (error) {
      setPaging({ error: messageOf(error) });
    }
  }

  return { messages: held.messages, hasOlder: before > 1, loadOlder, ...paging };
}
