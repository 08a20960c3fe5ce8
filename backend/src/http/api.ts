import {
  CURSOR_HEADER,
  MEMBER_HEADER,
  type AnswerOf,
  type Endpoint,
  type InputOf,
} from '@chapter/domain/api/endpoint';
import { notFound, Refusal } from '@chapter/domain/api/refusal';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { LRUCache } from 'lru-cache';
import { authorize, findCaller, type Caller, type Membership } from '../auth/caller';
import { inSnapshot } from '../db/open';
import { cursorAt } from '../live/delta';
import type { Services } from '../services';
import { Reader } from '../store/reader';
import { findReceipt } from '../store/receipts';
import { floodGuard } from './flood-guard';
import type {
  AccountCall,
  Answered,
  Http,
  MemberEndpoint,
  OpenCall,
  ReadCall,
  TaskCall,
  WriteHandler,
} from './handlers';
import { nameOf, readInput, receiptKey, type RawCall } from './input';

interface SignedCall extends RawCall {
  sessionId: string;
  memberId?: string;
}

type Admitted<E extends Endpoint> = Membership & { userId: string; input: InputOf<E> };

interface Written {
  answer: unknown;
  cursor: string;
}

/** Serves the endpoints that `domain` declares. Sign-in, role and input are checked here, once. */
export class Api {
  readonly endpoints: Endpoint[] = [];
  private readonly writes = new Map<string, (call: SignedCall) => Promise<Written>>();
  /** By session id. */
  private readonly writers = new LRUCache<string, Caller>({ max: 10_000 });
  private readonly countCall: (userId: string) => void;

  constructor(
    /** For what is no endpoint, such as an HTML page or a content-type parser. */
    readonly app: FastifyInstance,
    private readonly services: Services,
  ) {
    this.countCall = floodGuard(services.clock);
  }

  /** Needs no sign-in. */
  open<E extends Endpoint & { access: 'public' }>(
    endpoint: E,
    handle: (call: OpenCall<E>) => Answered<E>,
  ): void {
    this.route(endpoint, async (call, http) => handle({ ...readInput(endpoint, call), ...http }));
  }

  /** Needs a sign-in but no chapter. */
  account<E extends Endpoint & { access: 'account' }>(
    endpoint: E,
    handle: (call: AccountCall<E>) => Answered<E>,
  ): void {
    this.route(endpoint, async (call, http) => {
      const caller = await findCaller(this.services.db, call.sessionId);
      this.countCall(caller.userId);
      return handle({ ...readInput(endpoint, call), ...http, caller });
    });
  }

  /** Reads one snapshot of the caller's chapter. */
  read<E extends MemberEndpoint>(endpoint: E, handle: (call: ReadCall<E>) => Answered<E>): void {
    this.route(endpoint, (call, http) =>
      inSnapshot(this.services.db, async (db) => {
        const { input, actor, head } = this.admit(
          endpoint,
          call,
          await findCaller(db, call.sessionId),
        );
        return handle({
          ...input,
          ...http,
          actor,
          head,
          store: new Reader(db, head.chapterId, actor),
        });
      }),
    );
  }

  write<E extends MemberEndpoint, Result>(endpoint: E, handler: WriteHandler<E, Result>): void {
    const attempt = async (as: E, call: SignedCall, caller: Caller) =>
      this.commit(as, handler, call, this.admit(as, call, caller));

    const perform = async (call: SignedCall) => {
      // The write path checks the caller under the lock, so the last lookup serves to find the
      // chapter. It may be stale, so a refusal counts only after a fresh one.
      const lastSeen = this.writers.get(call.sessionId);
      try {
        if (lastSeen) return await attempt(endpoint, call, lastSeen);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        this.writers.delete(call.sessionId);
      }
      const caller = await findCaller(this.services.db, call.sessionId);
      this.writers.set(call.sessionId, caller);
      return attempt(endpoint, call, caller).catch(async (error: unknown) => {
        // Someone demoted after a write whose reply was lost must still learn that it was made.
        if (!(await this.isForbiddenRepeat(endpoint, call, caller, error))) throw error;
        return attempt({ ...endpoint, access: 'view' }, call, caller);
      });
    };
    this.writes.set(nameOf(endpoint), perform);
    this.route(endpoint, async (call, http) => deliver(http, await perform(call)));
  }

  /** For slow work, such as decoding a file or solving a plan, that must not hold a transaction. */
  task<E extends MemberEndpoint>(
    endpoint: E,
    handle: (call: TaskCall<E>) => Answered<E>,
    options?: RouteShorthandOptions,
  ): void {
    const { db } = this.services;
    this.route(
      endpoint,
      async (call, http) => {
        const admitted = this.admit(endpoint, call, await findCaller(db, call.sessionId));
        const { input, actor, head } = admitted;
        return handle({
          ...input,
          ...http,
          actor,
          head,
          read: (read) =>
            inSnapshot(db, (snapshot) => read(new Reader(snapshot, head.chapterId, actor))),
          write: async (handler) =>
            deliver(http, await this.commit(endpoint, handler, call, admitted)) as AnswerOf<E>,
        });
      },
      options,
    );
  }

  /** Runs a write, such as "POST /messages", for a caller on the socket. */
  perform(name: string, call: SignedCall): Promise<Written> {
    return this.writes.get(name)?.(call) ?? Promise.reject(notFound('route'));
  }

  private async isForbiddenRepeat(
    endpoint: Endpoint,
    call: SignedCall,
    { userId }: Caller,
    error: unknown,
  ): Promise<boolean> {
    if (!(error instanceof Refusal && error.code === 'forbidden')) return false;
    const key = receiptKey(endpoint, userId, call);
    return key !== undefined && (await findReceipt(this.services.db, key)) !== undefined;
  }

  private admit<E extends MemberEndpoint>(
    endpoint: E,
    call: SignedCall,
    caller: Caller,
  ): Admitted<E> {
    this.countCall(caller.userId);
    const { actor, head } = authorize(caller, endpoint.access, call.memberId);
    return { actor, head, userId: caller.userId, input: readInput(endpoint, call) };
  }

  private async commit<E extends MemberEndpoint, Result>(
    endpoint: E,
    handler: WriteHandler<E, Result>,
    call: SignedCall,
    admitted: Admitted<E>,
  ): Promise<Written> {
    let { actor } = admitted;
    const { answer, head } = await this.services.write({
      chapterId: admitted.head.chapterId,
      // The role may have changed while this write waited for its turn.
      authorize: async (db) =>
        ({ actor } = authorize(await findCaller(db, call.sessionId), endpoint.access, actor.id)),
      receipt: receiptKey(endpoint, admitted.userId, call),
      event: handler.event,
      apply: (tx) => handler.apply({ tx, actor, ...admitted.input }),
      answer: handler.answer,
    });
    return { answer, cursor: cursorAt(head, actor) };
  }

  private route(
    endpoint: Endpoint,
    handle: (call: SignedCall, http: Http) => Promise<unknown>,
    options?: RouteShorthandOptions,
  ): void {
    const sessions = new WeakMap<object, string>();
    this.endpoints.push(endpoint);
    this.app.route({
      ...options,
      method: endpoint.method,
      url: endpoint.path,
      // Before the body is read, so that a stranger can't make the server take an upload.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (endpoint.access === 'public') return;
        sessions.set(
          request,
          await this.services.tokens.sessionOf(
            request.headers.authorization?.replace(/^Bearer /i, ''),
          ),
        );
      },
      handler: (request, reply) => {
        const { params, query, body, headers } = request;
        const call = {
          params,
          query,
          body,
          sessionId: sessions.get(request) ?? '',
          memberId: headers[MEMBER_HEADER]?.toString(),
        };
        return handle(call, { request, reply });
      },
    });
  }
}

function deliver({ reply }: Http, { answer, cursor }: Written): unknown {
  reply.header(CURSOR_HEADER, cursor);
  return answer;
}
