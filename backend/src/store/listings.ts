import { compareText } from '@chapter/domain/common/lists';
import { cachedPerObject } from '@chapter/domain/matching/traits';
import type { Rows } from '@chapter/domain/sync/collections';
import { LRUCache } from 'lru-cache';
import { readLog } from '../live/delta';
import { findHead } from './change-log';
import { withId, type Reader } from './reader';
import { Writer } from './writer';

/** The collections that are read whole and often. Every member may see all of both. */
type Listed = 'pnms' | 'members';

const TIME_ADDED: { [Name in Listed]: (row: Rows[Name]) => string } = {
  pnms: ({ createdAt }) => createdAt,
  members: ({ joinedAt }) => joinedAt,
};

const MAX_KEPT_ROWS = 10_000;
const KEPT_MS = 10 * 60_000;
/** Past this, reading the collection afresh is as quick. */
const MAX_CATCH_UP = 1000;

/** A collection as it stood at a version. */
interface Listing<Name extends Listed> {
  version: number;
  rows: readonly Rows[Name][];
}

function inOrder<Name extends Listed>(name: Name, rows: Rows[Name][]): Rows[Name][] {
  const timeOf = TIME_ADDED[name];
  return rows.sort((a, b) => compareText(timeOf(a), timeOf(b)) || compareText(a.id, b.id));
}

/** The rows as `store` has them, reading only those that have changed since the listing. */
async function caughtUp<Name extends Listed>(
  store: Reader,
  name: Name,
  { version, rows }: Listing<Name>,
): Promise<readonly Rows[Name][]> {
  const log = await readLog(store, version, MAX_CATCH_UP);
  if (log.length === MAX_CATCH_UP) return inOrder(name, await store.list(name));
  const ids = new Set(
    log.filter(({ collection }) => collection === name).map(({ rowId }) => rowId),
  );
  if (ids.size === 0) return rows;
  const changed = await store.list(name, withId([...ids]));
  return inOrder(name, [...rows.filter(({ id }) => !ids.has(id)), ...changed]);
}

/** Keeps busy chapters' lists in memory. The change log says what is stale, whichever process wrote. */
export class Listings {
  private readonly kept = new LRUCache<string, Listing<Listed>>({
    maxSize: MAX_KEPT_ROWS,
    sizeCalculation: ({ rows }) => rows.length + 1,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });

  /**
   * Oldest first, and at least as new as `store`, bar the changes that it has made itself.
   * Requests share the rows, so nothing may alter them.
   */
  async read<Name extends Listed>(store: Reader, name: Name): Promise<readonly Rows[Name][]> {
    const head = await findHead(store.db, store.chapterId);
    if (!head) return [];
    const { chapterId, tag, version } = head;
    const key = `${chapterId} ${tag} ${name}`;
    const earlier = this.kept.get(key) as Listing<Name> | undefined;
    if (earlier && earlier.version >= version) return earlier.rows;

    const rows = earlier
      ? await caughtUp(store, name, earlier)
      : inOrder(name, await store.list(name));
    const keep = () => this.kept.set(key, { version, rows });
    // A write sees others that share its commit, and they may yet be rolled back.
    if (store instanceof Writer) store.afterCommit.push(keep);
    else keep();
    return rows;
  }
}

const rowAsJson = cachedPerObject((row: object) => JSON.stringify(row));

/** A listing's rows as a JSON array. Only those that have changed are serialised again. */
export const asJson = cachedPerObject((rows: readonly object[]) =>
  Buffer.from(`[${rows.map(rowAsJson).join()}]`),
);
