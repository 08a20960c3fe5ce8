import * as z from 'zod';
import { refusalBody } from '../api/refusal';
import { change } from './delta';

export const SOCKET_PATH = '/ws';

const LIVE_EVENTS = [
  'message.new',
  'task.updated',
  'vote.closed',
  'bid.moved',
  'dashboard.changed',
] as const;
export type LiveEvent = (typeof LIVE_EVENTS)[number];

/** Why the server closed a socket. Any other code means "reconnect". */
export const CLOSE_CODES = {
  /** Refresh the access token, then reconnect. */
  unauthorized: 4401,
  /** The user is in no chapter, or no longer in this one. */
  noMembership: 4403,
} as const;

export const serverFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), data: z.object({ cursor: z.string() }) }),
  z.object({ type: z.literal('pong'), data: z.object({}) }),
  z.object({
    type: z.literal('ack'),
    data: z.object({
      clientId: z.string().optional(),
      cursor: z.string().optional(),
      error: refusalBody.shape.error.extend({ status: z.number() }).optional(),
    }),
  }),
  z.object({
    type: z.enum(LIVE_EVENTS),
    /** Without `changes`, the frame says "pull". */
    data: z.object({ from: z.string(), cursor: z.string(), changes: z.array(change).optional() }),
  }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), data: z.object({ accessToken: z.string() }) }),
  z.object({ type: z.literal('ping'), data: z.unknown().optional() }),
  // Its data is the body of `POST /messages`, and is checked as that.
  z.object({
    type: z.literal('message.send'),
    data: z.looseObject({ clientId: z.string().optional() }),
  }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;
