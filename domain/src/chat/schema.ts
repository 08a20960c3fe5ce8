import * as z from 'zod';
import { clientId } from '../api/endpoint';
import { line, ownId, ref, text } from '../common/fields';
import { can, type Actor } from '../members/roles';
import { fullName, type Pnm } from '../pnms/schema';
import { collection, EVERYONE, EXECS, onlyFor } from '../sync/collection';

/** How many of a channel's messages phones hold, and how many come in a page of older ones. */
export const RECENT_MESSAGES = 100;
export const MAX_CUSTOM_CHANNELS = 50;

export const channel = z.object({
  id: z.string(),
  chapterId: z.string(),
  name: z.string(),
  kind: z.enum(['general', 'execs', 'custom', 'pnm', 'announcements']),
  pnmId: z.string().nullable(),
});
export type Channel = z.infer<typeof channel>;

export const message = z.object({
  id: z.string(),
  channelId: z.string(),
  /** Counts up from 1 in each channel. */
  position: z.number(),
  senderId: z.string(),
  text: z.string(),
  /** May name a PNM who has since been merged or deleted. */
  mentionPnmId: z.string().nullable(),
  execsOnly: z.boolean(),
  sentAt: z.string(),
  clientId: z.string(),
});
export type Message = z.infer<typeof message>;

/** How far a member has read in a channel. */
export const channelRead = z.object({
  id: z.string(),
  channelId: z.string(),
  memberId: z.string(),
  position: z.number(),
});

export const chatCollections = {
  channels: collection('channel', channel, ({ kind }) => (kind === 'execs' ? EXECS : EVERYONE)),
  messages: collection('message', message, ({ execsOnly }) => (execsOnly ? EXECS : EVERYONE)),
  channelReads: collection('read mark', channelRead, ({ memberId }) => onlyFor(memberId)),
};

export const STANDING_CHANNELS = [
  { name: 'all', kind: 'general' },
  { name: 'execs', kind: 'execs' },
  { name: 'announcements', kind: 'announcements' },
] as const;

/** A thread has its PNM's id, so a phone can write to it before either reaches the server. */
export const threadOf = (pnm: Pnm): Channel => ({
  id: pnm.id,
  chapterId: pnm.chapterId,
  name: fullName(pnm),
  kind: 'pnm',
  pnmId: pnm.id,
});

export const mayPost = (actor: Actor, { kind }: Channel): boolean =>
  kind !== 'announcements' || can(actor, 'announce');

export const newChannel = z.object({
  id: ownId,
  name: line('Name', 40)
    .overwrite((name) => name.replace(/^#\s*/, ''))
    .min(1, 'Name is required'),
});

export const newMessage = z.object({
  id: ownId,
  clientId: clientId.optional(),
  channelId: ref,
  text: text('A message', 4000).min(1, 'Write a message'),
  mentionPnmId: ref.nullish(),
});
