import { compareText, groupBy } from '../common/lists';
import type { Member } from '../members/schema';
import { STANDING_CHANNELS, type Channel, type Message } from './schema';

export type ChatReader = Pick<Member, 'id' | 'joinedAt'>;

/** How far the reader has got, by channel id. */
export type ReadPositions = ReadonlyMap<string, number>;

export const channelTitle = ({ kind, name }: Channel): string =>
  kind === 'pnm' ? name : `#${name}`;

export const inOrder = (messages: readonly Message[]): Message[] =>
  [...messages].sort((a, b) => a.position - b.position);

/** What was said before joining is there to read, but isn't waiting for anyone. */
export const isNewsTo = (reader: ChatReader, { senderId, sentAt }: Message): boolean =>
  senderId !== reader.id && sentAt >= reader.joinedAt;

export const isUnread = (reader: ChatReader, read: ReadPositions, message: Message): boolean =>
  isNewsTo(reader, message) && message.position > (read.get(message.channelId) ?? 0);

export interface ChannelSummary {
  channel: Channel;
  latest: Message | undefined;
  unread: number;
}

function rank({ kind }: Channel): number {
  const index = STANDING_CHANNELS.findIndex((standing) => standing.kind === kind);
  return index < 0 ? STANDING_CHANNELS.length : index;
}

/** Channels keep their places, while threads come latest first. */
export function summarizeChat(
  channels: readonly Channel[],
  messages: readonly Message[],
  reader: ChatReader,
  read: ReadPositions,
) {
  const byChannel = groupBy(messages, ({ channelId }) => channelId);
  const all = channels.map((channel): ChannelSummary => {
    const held = inOrder(byChannel.get(channel.id) ?? []);
    const unread = held.filter((message) => isUnread(reader, read, message)).length;
    return { channel, latest: held.at(-1), unread };
  });
  return {
    channels: all
      .filter(({ channel }) => channel.kind !== 'pnm')
      .sort(
        ({ channel: a }, { channel: b }) =>
          rank(a) - rank(b) || compareText(a.name.toLowerCase(), b.name.toLowerCase()),
      ),
    threads: all
      .filter(({ channel }) => channel.kind === 'pnm')
      .sort((a, b) => compareText(b.latest?.sentAt ?? '', a.latest?.sentAt ?? '')),
  };
}

/**
 * Puts before `later` what `earlier` has of the messages that lead up to it. Both are in order.
 * Where the two don't meet, or a merge has renumbered the thread, `earlier` is left to be paged again.
 */
export function joinHistory(earlier: readonly Message[], later: readonly Message[]) {
  const start = later[0]?.position ?? 0;
  const lead = earlier.filter(({ position }) => position < start);
  const laterIds = new Set(later.map(({ id }) => id));
  const meets = lead.at(-1)?.position === start - 1 && !lead.some(({ id }) => laterIds.has(id));
  return meets ? [...lead, ...later] : later;
}

const PAUSE_MS = 30 * 60_000;

/** Whether a message comes first or after a pause, and so is shown under its day and time. */
export const opensExchange = (message: Message, previous: Message | undefined): boolean =>
  !previous || Date.parse(message.sentAt) - Date.parse(previous.sentAt) > PAUSE_MS;
