import { plural } from '../common/counts';
import { channelTitle, isNewsTo, isUnread } from '../chat/conversation';
import type { ChatReader, ReadPositions } from '../chat/conversation';
import { threadOf, type Message } from '../chat/schema';
import { compareText } from '../common/lists';
import { fullName } from '../pnms/schema';
import type { Rows } from '../sync/collections';
import { isOpenFor } from '../tasks/schema';
import { MAX_ALERTS_OF_A_KIND, type AlertKind } from './schema';

/** A notification. */
export interface Alert {
  id: string;
  kind: AlertKind;
  /** The task, vote, channel or event that it opens. */
  subjectId: string;
  title: string;
  body: string;
  at: string;
  /** A message that has been read in its channel, and so needs no seeing here. */
  read?: boolean;
}

type Needed =
  'channels' | 'events' | 'members' | 'messages' | 'pairingPlans' | 'pnms' | 'tasks' | 'votes';

/** What one member's device holds, so nothing can be told that they may not see. */
export type AlertSources = { [Name in Needed]: ReadonlyMap<string, Rows[Name]> } & {
  me: ChatReader;
  read: ReadPositions;
};

const taskAlerts = ({ tasks, me }: AlertSources): Alert[] =>
  [...tasks.values()]
    .filter((task) => isOpenFor(task, me.id) && task.createdBy !== me.id)
    .map(({ id, title, createdAt }) => ({
      id: `task:${id}`,
      kind: 'task',
      subjectId: id,
      title: 'Task assigned to you',
      body: title,
      at: createdAt,
    }));

const voteAlerts = ({ votes, pnms, me }: AlertSources): Alert[] =>
  [...votes.values()]
    .filter(({ status, openedBy }) => status === 'open' && openedBy !== me.id)
    .map(({ id, pnmIds, purpose, openedAt }) => {
      const only = pnmIds.length === 1 && pnms.get(pnmIds[0] ?? '');
      return {
        id: `vote:${id}`,
        kind: 'vote',
        subjectId: id,
        title: 'A vote is open',
        body: `Whether to ${purpose} ${only ? fullName(only) : plural(pnmIds.length, 'PNM')}`,
        at: openedAt,
      };
    });

const pairingAlerts = ({ pairingPlans, events, me }: AlertSources): Alert[] =>
  [...pairingPlans.values()].flatMap(({ eventId, pairs, publishedBy, publishedAt }) => {
    const event = events.get(eventId);
    if (!event || publishedBy === me.id || publishedAt < me.joinedAt) return [];
    const mine = new Set(pairs.filter((pair) => pair.memberId === me.id).map((pair) => pair.pnmId));
    return {
      // Publishing again is news again.
      id: `pairing:${eventId}:${publishedAt}`,
      kind: 'pairing',
      subjectId: eventId,
      title: `Pairings for ${event.title}`,
      body:
        mine.size > 0 ? `You have ${plural(mine.size, 'PNM')}` : "You aren't paired with anyone",
      at: publishedAt,
    };
  });

/** Every announcement, and the latest message of each other channel. */
function chatAlerts({ messages, channels, members, pnms, me, read }: AlertSources): Alert[] {
  const latest = new Map<string, Message>();
  for (const message of messages.values()) {
    if (!isNewsTo(me, message)) continue;
    const { id, channelId, position } = message;
    const key = channels.get(channelId)?.kind === 'announcements' ? id : channelId;
    if (position > (latest.get(key)?.position ?? 0)) latest.set(key, message);
  }
  return [...latest.values()].flatMap((message) => {
    const pnm = pnms.get(message.channelId);
    const channel = pnm ? threadOf(pnm) : channels.get(message.channelId);
    if (!channel) return [];
    const sender = members.get(message.senderId)?.displayName ?? 'A former member';
    const kind = channel.kind === 'announcements' ? 'announcement' : 'message';
    return {
      id: `${kind}:${message.id}`,
      kind,
      subjectId: channel.id,
      title:
        kind === 'announcement'
          ? `Announcement from ${sender}`
          : `${sender} ${pnm ? 'about' : 'in'} ${channelTitle(channel)}`,
      body: message.text,
      at: message.sentAt,
      read: !isUnread(me, read, message),
    };
  });
}

/** A member's notifications, newest first. None is about their own doing. */
export function alertsFrom(sources: AlertSources): Alert[] {
  const counts = new Map<AlertKind, number>();
  return [taskAlerts, voteAlerts, pairingAlerts, chatAlerts]
    .flatMap((find) => find(sources))
    .sort((a, b) => compareText(b.at, a.at) || compareText(a.id, b.id))
    .filter(({ kind }) => {
      const count = (counts.get(kind) ?? 0) + 1;
      counts.set(kind, count);
      return count <= MAX_ALERTS_OF_A_KIND;
    });
}
