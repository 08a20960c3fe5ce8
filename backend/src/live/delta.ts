import { hash } from 'node:crypto';
import { groupBy } from '@chapter/domain/common/lists';
import type { Actor } from '@chapter/domain/members/roles';
import { groupsOf } from '@chapter/domain/sync/collection';
import { formatCursor, parseCursor } from '@chapter/domain/sync/cursor';
import type { Change, Delta } from '@chapter/domain/sync/delta';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { Head } from '../store/change-log';
import type { Reader } from '../store/reader';

const PAGE_SIZE = 5000;

export type LogEntry = Omit<Tables['changes'], 'chapterId'>;

/** Changes with the membership, the role or a restore, each of which outdates all that is held. */
export const viewOf = ({ tag }: Head, { id, role }: Actor): string =>
  hash('sha256', `${tag} ${id} ${role}`, 'base64url').slice(0, 12);

export const cursorAt = (head: Head, actor: Actor): string =>
  formatCursor({ view: viewOf(head, actor), version: head.version });

/** The log after a version, as far as the reader's viewer may see it. */
export function readLog(
  { db, chapterId, viewer }: Reader,
  after: number,
  limit: number,
): Promise<LogEntry[]> {
  const values = [chapterId, after, limit, viewer?.id ?? null] as const;
  const groups = viewer && groupsOf(viewer);
  return prepared(db, `read log ${groups}`, values, ([chapterId, after, limit, viewerId]) => {
    const query = db
      .selectFrom('changes')
      .select(['collection', 'rowId', 'version', 'gone', 'event', 'group', 'ownerId'])
      .where('chapterId', '=', chapterId)
      .where('version', '>', after)
      .orderBy('version')
      .limit(limit);
    return groups
      ? query.where((eb) => eb('group', 'in', groups).or('ownerId', '=', viewerId))
      : query;
  });
}

/** Pairs each log entry with its row's current state. */
export async function withRows(
  store: Reader,
  entries: readonly LogEntry[],
): Promise<{ entry: LogEntry; change: Change }[]> {
  const rows = new Map<string, Change['row']>();
  for (const [name, group] of groupBy(
    entries.filter(({ gone }) => !gone),
    ({ collection }) => collection,
  )) {
    for (const row of await store.list(name, { id: group.map(({ rowId }) => rowId) }))
      rows.set(`${name}/${row.id}`, row);
  }
  return entries.map((entry) => {
    const { collection, rowId: id } = entry;
    return {
      entry,
      change: { collection, id, row: rows.get(`${collection}/${id}`) ?? null } as Change,
    };
  });
}

export async function readDelta(
  store: Reader,
  head: Head,
  actor: Actor,
  cursor: string | undefined,
): Promise<Delta> {
  const view = viewOf(head, actor);
  const held = parseCursor(cursor);
  const reset = held?.view !== view || held.version > head.version;

  const entries = await readLog(store, reset ? 0 : held.version, PAGE_SIZE);
  const pageEnd = entries[PAGE_SIZE - 1];
  const loaded = await withRows(store, reset ? entries.filter(({ gone }) => !gone) : entries);
  return {
    cursor: formatCursor({ view, version: (pageEnd ?? head).version }),
    reset,
    changes: loaded.map(({ change }) => change),
    more: pageEnd !== undefined,
  };
}
