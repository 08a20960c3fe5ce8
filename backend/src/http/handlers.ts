import type { AnswerOf, Endpoint, InputOf } from '@chapter/domain/api/endpoint';
import type { Actor, Permission } from '@chapter/domain/members/roles';
import type { CollectionName, Rows } from '@chapter/domain/sync/collections';
import type { LiveEvent } from '@chapter/domain/sync/frames';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Membership } from '../auth/caller';
import type { Reader } from '../store/reader';
import type { Writer } from '../store/writer';

export type MemberEndpoint = Endpoint & { access: Permission };

export interface Http {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Bytes, such as a photo, go out as they are; set their type on the reply. */
export type Answered<E extends Endpoint> = Promise<AnswerOf<E> | Buffer> | AnswerOf<E>;

export type OpenCall<E extends Endpoint> = InputOf<E> & Http;
export type AccountCall<E extends Endpoint> = OpenCall<E> & { caller: Caller };
export type ReadCall<E extends Endpoint> = OpenCall<E> & Membership & { store: Reader };

export interface WriteHandler<E extends Endpoint, Result> {
  event?: LiveEvent;
  /** Makes the change. Its result goes on the receipt, so it holds ids and counts only. */
  apply(call: InputOf<E> & { tx: Writer; actor: Actor }): Promise<Result>;
  /** Builds the answer, for the first call and for repeats alike. */
  answer(store: Reader, result: Result): Promise<AnswerOf<E> | { id: string }> | AnswerOf<E>;
}

export type TaskCall<E extends Endpoint> = OpenCall<E> &
  Membership & {
    /** Reads one snapshot of the chapter as the caller. */
    read<Value>(read: (store: Reader) => Promise<Value>): Promise<Value>;
    /** Goes through the write path as the caller, with the call's `clientId`. At most once a call. */
    write<Result>(handler: WriteHandler<E, Result>): Promise<AnswerOf<E>>;
  };

/** Answers with the row. A repeat that comes after the row's deletion gets its id alone. */
export const theRow =
  <Name extends CollectionName>(name: Name) =>
  async (store: Reader, id: string): Promise<Rows[Name] | { id: string }> =>
    (await store.find(name, id)) ?? { id };

export const theId = (_store: Reader, id: string): { id: string } => ({ id });
