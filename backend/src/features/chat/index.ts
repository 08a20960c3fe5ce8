import { randomUUID } from 'node:crypto';
import { forbidden, invalid } from '@chapter/domain/api/refusal';
import {
  addChannel,
  deleteChannel,
  listChannels,
  listMessages,
  markRead,
  sendMessage,
} from '@chapter/domain/chat/endpoints';
import { MAX_CUSTOM_CHANNELS, mayPost } from '@chapter/domain/chat/schema';
import { fold } from '@chapter/domain/common/fold';
import { theId, theRow } from '../../http/handlers';
import type { Feature } from '../feature';
import { requirePnm } from '../pnms/queries';
import { append, lastPosition, messagesBefore, removeChannels, requireChannel } from './queries';
import { reactions } from './reactions';

export const chat: Feature = {
  reactions,

  routes(api) {
    api.read(listChannels, ({ store }) => store.list('channels', {}, 'name'));

    api.read(listMessages, async ({ store, params, query }) =>
      messagesBefore(store, (await requireChannel(store, params.id)).channel.id, query.before),
    );

    api.write(addChannel, {
      async apply({ tx, body: { id = randomUUID(), name } }) {
        const others = await tx.list('channels', { pnmId: null });
        if (others.some((other) => fold(other.name) === fold(name)))
          throw invalid('name', `There is already a #${name}`);
        if (others.filter(({ kind }) => kind === 'custom').length >= MAX_CUSTOM_CHANNELS) {
          throw invalid('name', `A chapter can add at most ${MAX_CUSTOM_CHANNELS} channels`);
        }
        return tx.create('channels', {
          id,
          chapterId: tx.chapterId,
          name,
          kind: 'custom',
          pnmId: null,
        });
      },
      answer: theRow('channels'),
    });

    api.write(deleteChannel, {
      async apply({ tx, params }) {
        const { id, kind } = await tx.get('channels', params.id);
        if (kind !== 'custom')
          throw forbidden('Only a channel that the chapter added can be deleted');
        await removeChannels(tx, [id]);
        return id;
      },
      answer: theId,
    });

    api.write(sendMessage, {
      event: 'message.new',
      async apply({
        tx,
        actor,
        body: { id = randomUUID(), clientId = id, channelId, text, mentionPnmId },
      }) {
        const { channel, stored } = await requireChannel(tx, channelId);
        if (!mayPost(actor, channel)) throw forbidden('Only execs post announcements');
        if (!stored) await tx.save('channels', [channel]);
        return append(tx, {
          id,
          clientId,
          text,
          channelId: channel.id,
          senderId: actor.id,
          mentionPnmId: mentionPnmId ? (await requirePnm(tx, mentionPnmId)).id : null,
          execsOnly: channel.kind === 'execs',
          sentAt: tx.now,
        });
      },
      answer: theRow('messages'),
    });

    api.write(markRead, {
      async apply({ tx, actor, params, body }) {
        const whose = {
          channelId: (await requireChannel(tx, params.id)).channel.id,
          memberId: actor.id,
        };
        const [{ id, position } = { id: randomUUID(), position: 0 }] = await tx.list(
          'channelReads',
          whose,
        );
        const reached = Math.min(body.position, await lastPosition(tx, whose.channelId));
        await tx.save('channelReads', [{ ...whose, id, position: Math.max(position, reached) }]);
        return id;
      },
      answer: theRow('channelReads'),
    });
  },
};
