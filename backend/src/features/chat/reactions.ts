import { randomUUID } from 'node:crypto';
import { RECENT_MESSAGES, STANDING_CHANNELS, threadOf } from '@chapter/domain/chat/schema';
import { compareText } from '@chapter/domain/common/lists';
import type { Reactions } from '../../store/reactions';
import { removeChannels } from './queries';

export const reactions: Reactions = {
  chapterCreated: (tx) =>
    tx.save(
      'channels',
      STANDING_CHANNELS.map((channel) => ({
        ...channel,
        id: randomUUID(),
        chapterId: tx.chapterId,
        pnmId: null,
      })),
    ),

  // A caller chooses a new PNM's id, so an id alone doesn't show that a channel is their thread.
  async pnmsRemoved(tx, { pnmIds }) {
    await removeChannels(
      tx,
      (await tx.list('channels', { pnmId: pnmIds })).map(({ id }) => id),
    );
  },

  async pnmMerged(tx, { fromId, toId }) {
    const [from, to] = [await tx.find('channels', fromId), await tx.find('channels', toId)];
    if (!from?.pnmId || to?.pnmId === null) return;
    const woven = (await tx.list('messages', { channelId: [fromId, toId] }, 'position'))
      .sort((a, b) => compareText(a.sentAt, b.sentAt))
      .map((message, index) => ({ ...message, channelId: toId, position: index + 1 }));
    await removeChannels(tx, [fromId]);
    await tx.save('channels', [threadOf(await tx.get('pnms', toId))]);
    await tx.save('messages', woven);
    tx.withdraw('messages', woven.slice(0, -RECENT_MESSAGES));
  },
};
