import type { CallOf, Endpoint } from '@chapter/domain/api/endpoint';
import type { Chapter } from '@chapter/domain/chapters/schema';
import type { Permission } from '@chapter/domain/members/roles';
import type { Member } from '@chapter/domain/members/schema';
import { fullName } from '@chapter/domain/pnms/schema';
import type * as z from 'zod';
import type { Draft } from '../draft';

export interface Write<Payload> {
  clientId: string;
  payload: Payload;
  /** The payload's `id` if it has one, and otherwise a new UUID. */
  rowId: string;
  /** The time of the tap. */
  at: string;
}

export interface Scene {
  draft: Draft;
  me: Member;
  chapter: Chapter;
}

/** The ways to send a write. Each adds its clientId and resolves with the reply's cursor. */
export interface Transport {
  call<E extends Endpoint>(endpoint: E, call: CallOf<E>): Promise<string>;
  /** Sends the item's attachment as the request's whole body. */
  upload<E extends Endpoint>(
    endpoint: E,
    call: Omit<CallOf<E>, 'body'>,
    mediaType: string,
  ): Promise<string>;
  /** As `message.send` on the socket, or to the endpoint while there is no socket. */
  message<E extends Endpoint>(endpoint: E, body: CallOf<E>['body']): Promise<string>;
}

/** A write that can wait for a connection. */
export interface QueuedKind<Schema extends z.ZodType = z.ZodType> {
  /** Its output is stored as JSON. */
  payload: Schema;
  permission: Permission;
  /** The slow lane holds up nothing in the main one. */
  lane?: 'slow';
  /** Whether it makes the row `rowId`, which later writes may need. */
  creates?: true;
  /** The ids of rows that must exist first. */
  needs?(payload: z.output<Schema>): (string | null | undefined)[];
  send(write: Write<z.output<Schema>>, via: Transport): Promise<string>;
  /** Shows the write. The confirmed rows may hold it already, or have lost what it refers to. */
  overlay(write: Write<z.output<Schema>>, scene: Scene): void;
  /** One line for the Not sent list. */
  describe(payload: z.output<Schema>, draft: Draft): string;
  /** What was typed, for Copy. */
  text?(payload: z.output<Schema>): string | undefined;
}

export const queuedKind = <Schema extends z.ZodType>(kind: QueuedKind<Schema>) => kind;

export function pnmName(draft: Draft, id: string | undefined): string {
  const pnm = draft.get('pnms', id ?? '');
  return pnm ? fullName(pnm) : 'a removed PNM';
}
