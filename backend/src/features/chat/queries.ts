import type { Channel, Message } from '@chapter/domain/chat/schema';
import { RECENT_MESSAGES, threadOf } from '@chapter/domain/chat/schema';
import type { Reader } from '../../store/reader';
import type { Writer } from '../../store/writer';
import { findPnm } from '../pnms/queries';

/** A PNM's thread is stored with its first message, and can be named before then. */
export async function requireChannel(
  store: Reader,
  id: string,
): Promise<{ channel: Channel; stored: boolean }> {
  const channel = await store.find('channels', id);
  if (channel) return { channel, stored: true };
  const pnm = await findPnm(store, id);
  if (!pnm) return { channel: await store.get('channels', id), stored: true };
  return { channel: threadOf(pnm), stored: (await store.find('channels', pnm.id)) !== undefined };
}

export async function lastPosition({ db, chapterId }: Reader, channelId: string): Promise<number> {
  const { last } = await db
    .selectFrom('messages')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where('chapterId', '=', chapterId)
    .where('channelId', '=', channelId)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

/** Positions have no gaps, so a page is a range of them. */
export async function messagesBefore(
  store: Reader,
  channelId: string,
  before = Infinity,
): Promise<Message[]> {
  const last = Math.min(before - 1, await lastPosition(store, channelId));
  const position = Array.from({ length: RECENT_MESSAGES }, (_, index) => last - index);
  return store.list('messages', { channelId, position }, 'position');
}

/** Adds a message, and takes the one that it pushes out of the recent ones off the phones. */
export async function append(tx: Writer, message: Omit<Message, 'position'>): Promise<string> {
  const { channelId } = message;
  const position = (await lastPosition(tx, channelId)) + 1;
  tx.withdraw(
    'messages',
    await tx.list('messages', { channelId, position: position - RECENT_MESSAGES }),
  );
  return tx.create('messages', { ...message, position });
}

export async function removeChannels(tx: Writer, ids: readonly string[]): Promise<void> {
  await tx.remove('messages', { channelId: ids });
  await tx.remove('channelReads', { channelId: ids });
  await tx.remove('channels', { id: ids });
}
