import { compareText } from '@chapter/domain/common/lists';
import { cachedPerObject } from '@chapter/domain/matching/traits';
import type { Rows } from '@chapter/domain/sync/collections';
import { LRUCache } from 'lru-cache';
import { readLog } from '../live/delta';
import { findHead } from './change-log';
import { withId, type Reader } from './reader';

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

/** A collection as it stood at a version. Requests share the rows, so nothing may change them. */
export interface Listing<Name extends Listed> {
  name: Name;
  version: number;
  rows: readonly Rows[Name][];
}

function inOrder<Name extends Listed>(name: Name, rows: Rows[Name][]): Rows[Name][] {
  const timeOf = TIME_ADDED[name];
  return rows.sort((a, b) => compareText(timeOf(a), timeOf(b)) || compareText(a.id, b.id));
}

/** The rows as `store` has them, reading only those that have changed since the listing. */
export async function caughtUp<Name extends Listed>(
  store: Reader,
  { name, version, rows }: Listing<Name>,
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

  /** At least as new as the snapshot. Never for a write, whose rows may yet be rolled back. */
  async read<Name extends Listed>(snapshot: Reader, name: Name): Promise<Listing<Name>> {
    const head = await findHead(snapshot.db, snapshot.chapterId);
    if (!head) return { name, version: 0, rows: [] };
    const key = `${head.chapterId} ${head.tag} ${name}`;
    const earlier = this.kept.get(key) as Listing<Name> | undefined;
    if (earlier && earlier.version >= head.version) return earlier;

    const rows = earlier
      ? await caughtUp(snapshot, earlier)
      : inOrder(name, await snapshot.list(name));
    const listing = { name, version: head.version, rows };
    this.kept.set(key, listing);
    return listing;
  }
}

const rowAsJson = cachedPerObject((row: object) => JSON.stringify(row));

/** A listing's rows as a JSON array. Only those that have changed are serialised again. */
export const asJson = cachedPerObject((rows: readonly object[]) =>
  Buffer.from(`[${rows.map(rowAsJson).join()}]`),
);
