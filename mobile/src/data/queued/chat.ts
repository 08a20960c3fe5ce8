import { forbidden } from '@chapter/domain/api/refusal';
import { channelTitle } from '@chapter/domain/chat/conversation';
import { sendMessage } from '@chapter/domain/chat/endpoints';
import { mayPost, newMessage, threadOf } from '@chapter/domain/chat/schema';
import type { Draft } from '../draft';
import { queuedKind } from './kind';

function channelIn(draft: Draft, id: string) {
  const pnm = draft.get('pnms', id);
  return pnm ? threadOf(pnm) : draft.get('channels', id);
}

export const chatKinds = {
  sendMessage: queuedKind({
    payload: newMessage.omit({ clientId: true }),
    permission: sendMessage.access,
    needs: ({ channelId, mentionPnmId }) => [channelId, mentionPnmId],
    send: ({ payload, rowId }, via) => via.message(sendMessage, { ...payload, id: rowId }),
    overlay({ payload, rowId, clientId, at }, { draft, me }) {
      const channel = channelIn(draft, payload.channelId);
      if (!channel || draft.get('messages', rowId)) return;
      if (!mayPost(me, channel)) throw forbidden('Only execs post announcements');
      if (!draft.get('channels', channel.id)) draft.put('channels', channel);
      const held = draft.where('messages', 'channelId', channel.id);
      draft.put('messages', {
        id: rowId,
        channelId: channel.id,
        position: Math.max(0, ...held.map(({ position }) => position)) + 1,
        senderId: me.id,
        text: payload.text,
        mentionPnmId: payload.mentionPnmId ?? null,
        execsOnly: channel.kind === 'execs',
        sentAt: at,
        clientId,
      });
    },
    describe({ channelId }, draft) {
      const channel = channelIn(draft, channelId);
      if (!channel) return 'Message in a removed channel';
      return `Message ${channel.kind === 'pnm' ? 'about' : 'in'} ${channelTitle(channel)}`;
    },
    text: ({ text }) => text,
  }),
};
