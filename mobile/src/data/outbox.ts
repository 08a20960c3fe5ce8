import { forbidden, parseOrRefuse } from '@chapter/domain/api/refusal';
import { can } from '@chapter/domain/members/roles';
import type { Cache } from './cache';
import type { Context } from './context';
import { folder, parseJson, readAll } from './folder';
import { isPending, isUnsent, outboxItem, type OutboxItem } from './outbox-item';
import type { KeyValueStorage } from './platform';
import { dependantsOf, isKnownKind, kindOf, type KindName } from './queued/kinds';
import { itemRemoved, itemsSaved } from './store';
import { ignore, inTurn } from './timing';
import { actorIn, draftOf } from './view';

const NO_SPACE = "This couldn't be saved. Free some space on this device and try again";

/** The stored queue. Each item has its own key, so two tabs can't overwrite each other's. */
export function createOutbox(context: Context, storage: KeyValueStorage, cache: Cache) {
  const { platform, lifetime, getState, dispatch } = context;
  const itemFolder = folder(storage, 'items');
  const attachments = folder(storage, 'attachments');
  const turn = inTurn();
  const seen = new Set<string>();

  const items = () => getState().outbox;
  const entryOf = (item: OutboxItem) => [item.clientId, JSON.stringify(item)] as const;
  const whileOpen = (job: () => Promise<void>) =>
    turn(async () => (lifetime.ended ? undefined : job()));

  /** Takes in the items of an earlier run, or of another tab that may have closed. */
  const load = () =>
    turn(async () => {
      const found = (await readAll(itemFolder))
        .flatMap(({ text }) => parseJson(outboxItem, text) ?? [])
        .filter((item) => isKnownKind(item) && !seen.has(item.clientId));
      found.forEach(({ clientId }) => seen.add(clientId));
      dispatch(itemsSaved(found));
      return found;
    });

  function prepare(name: KindName, input: unknown): OutboxItem {
    const kind = kindOf({ kind: name });
    const actor = actorIn(getState());
    if (lifetime.ended || !actor || !can(actor.me, kind.permission)) throw forbidden();
    const payload = parseOrRefuse(kind.payload, input);
    const draft = draftOf(getState());
    const description = kind.describe(payload, draft);
    const item: OutboxItem = {
      version: 1,
      clientId: platform.newId(),
      // The clock orders two tabs' items, but setting it back must not reorder this one's.
      order: Math.max(lifetime.now(), (items().at(-1)?.order ?? 0) + 1),
      kind: name,
      payload,
      rowId: (payload as { id?: string }).id ?? platform.newId(),
      at: new Date(lifetime.now()).toISOString(),
      description,
      text: kind.text?.(payload) || description,
      acceptedAt: null,
      refusal: null,
    };
    // A trial, so that a rule which needs the chapter's data refuses while the form is still open.
    kind.overlay(item, { draft, ...actor });
    return item;
  }

  const add = (name: KindName, input: unknown, attachment?: string) =>
    turn(async () => {
      const item = prepare(name, input);
      try {
        await cache.makeRoomFor(async () => {
          if (attachment) await attachments.write([[item.clientId, attachment]]);
          await itemFolder.write([entryOf(item)]);
        });
      } catch (cause) {
        await attachments.remove([item.clientId]).catch(ignore);
        throw new Error(NO_SPACE, { cause });
      }
      seen.add(item.clientId);
      dispatch(itemsSaved([item]));
      return item.rowId;
    });

  /** If the new state can't be stored, the item is sent again after a restart, which is harmless. */
  function update(changed: OutboxItem[]) {
    dispatch(itemsSaved(changed));
    return whileOpen(() => itemFolder.write(changed.map(entryOf))).catch(ignore);
  }

  const erase = (clientId: string) =>
    whileOpen(async () => {
      await itemFolder.remove([clientId]);
      await attachments.remove([clientId]);
    });

  return {
    load,
    add,
    update,
    idle: () => turn(async () => undefined),
    attachment: async (clientId: string) => (await attachments.read([clientId]))[0] ?? null,

    /** It stays stored until the cache has its row, or reopening offline would show neither. */
    retire({ clientId }: OutboxItem) {
      dispatch(itemRemoved(clientId));
      void cache.saveSoon().then(() => erase(clientId).catch(ignore));
    },

    refuse(item: OutboxItem, refusal: string) {
      const blocked = `This needs "${item.description}", which wasn't sent`;
      const dependants = dependantsOf(item, items().filter(isUnsent));
      return update([
        { ...item, refusal },
        ...dependants.map((other) => ({ ...other, refusal: blocked })),
      ]);
    },

    /** Puts back a refused item, with those that it needs and those that need it. */
    retry(clientId: string) {
      const refused = items().filter((item) => !isPending(item));
      const family = refused
        .map((item) => [item, ...dependantsOf(item, refused)])
        .find((members) => members.some((member) => member.clientId === clientId));
      return update((family ?? []).map((item) => ({ ...item, refusal: null })));
    },

    async discard(clientId: string) {
      if (!items().some((item) => item.clientId === clientId && !isPending(item))) return;
      await erase(clientId);
      dispatch(itemRemoved(clientId));
    },
  };
}
export type Outbox = ReturnType<typeof createOutbox>;
