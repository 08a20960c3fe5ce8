import { MEMBER_HEADER } from '@chapter/domain/api/endpoint';
import * as z from 'zod';
import type { Auth } from './auth';
import { createCache } from './cache';
import type { Context } from './context';
import { isNoMembership, OfflineError } from './errors';
import { folder, parseJson, readAll } from './folder';
import { createOutbox } from './outbox';
import type { OutboxItem } from './outbox-item';
import type { KeyValueStorage, Platform } from './platform';
import { kindOf } from './queued/kinds';
import { createSender } from './sender';
import { createSocket } from './socket';
import { membershipClosed, valuesStored, type Store } from './store';
import { createSync } from './sync';
import { createLifetime, ignore, inTurn } from './timing';
import { createTransport } from './transport';

interface MembershipParts {
  platform: Platform;
  store: Store;
  auth: Auth;
  memberId: string;
  storage: KeyValueStorage;
  onRefused(item: OutboxItem): void;
  /** The backend says that this membership is over. */
  onLost(): void;
}

/** One member's copy of one chapter: cache, outbox, socket and the sync between them. */
export function createMembership(parts: MembershipParts) {
  const { platform, store, auth, memberId, storage } = parts;
  const lifetime = createLifetime(platform.clock);
  const headers = { [MEMBER_HEADER]: memberId };
  const context: Context = {
    platform,
    lifetime,
    getState: store.getState,
    dispatch: (action) => void (lifetime.ended || store.dispatch(action)),
    async send(endpoint, call, read) {
      if (lifetime.ended) throw new OfflineError();
      try {
        return await auth.send(endpoint, { ...call, headers }, read);
      } catch (error) {
        if (isNoMembership(error) && !lifetime.ended) parts.onLost();
        throw error;
      }
    },
  };

  const values = folder(storage, 'values');
  const valueTurn = inTurn();
  const cache = createCache(context, folder(storage, 'cache'));
  const outbox = createOutbox(context, folder(storage, 'outbox'), cache);
  const sync = createSync(context, () => void cache.saveSoon());
  // The pull after a drop tells being offline from being removed, and stands in for blocked sockets.
  const socket = createSocket(context, auth, { onFrame: sync.receive, onDropped: sync.catchUp });
  const senders = ([undefined, 'slow'] as const).map((lane) =>
    createSender(context, lane, {
      outbox,
      deliver: (item) =>
        kindOf(item).send(item, createTransport(context.send, socket, outbox, item.clientId)),
      onAccepted(item) {
        retireOnceHeld(item);
        flush();
      },
      onRefused: (item) => lifetime.ended || parts.onRefused(item),
    }),
  );

  const flush = () => senders.forEach((start) => start());

  function retireOnceHeld(item: OutboxItem) {
    if (item.acceptedAt) void sync.reach(item.acceptedAt).then(() => outbox.retire(item));
  }

  const loadOutbox = async () => (await outbox.load()).forEach(retireOnceHeld);

  async function loadValues() {
    const entries = await readAll(values);
    context.dispatch(
      valuesStored(entries.map(({ key, text }) => [key, parseJson(z.unknown(), text)])),
    );
  }

  return {
    memberId,
    headers,
    storage,
    outbox,
    flush,
    send: context.send,
    reach: sync.reach,

    /** Reads what is stored, with no request. What can't be read now is left for the next time. */
    async load() {
      await cache.load();
      await Promise.allSettled([loadOutbox(), loadValues()]);
    },

    async refresh() {
      socket.check();
      void loadOutbox().catch(ignore).then(flush);
      await sync.pull();
    },

    resume() {
      socket.connect();
      flush();
    },
    dropSocket: socket.drop,
    save: cache.save,

    setValue(key: string, value: unknown) {
      context.dispatch(valuesStored([[key, value]]));
      const write = async () => {
        if (lifetime.ended) return;
        await (value === undefined
          ? values.remove([key])
          : values.write([[key, JSON.stringify(value)]]));
      };
      void valueTurn(write).catch(ignore);
    },

    /** Resolves once nothing more will be written, so that a wipe can follow. */
    async close() {
      context.dispatch(membershipClosed());
      lifetime.end();
      socket.close();
      sync.close();
      await Promise.all([outbox.idle(), cache.save(), valueTurn(async () => undefined)]);
    },
  };
}
export type Membership = ReturnType<typeof createMembership>;
