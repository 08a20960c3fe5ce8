import { randomBytes } from 'node:crypto';
import type { LiveEvent } from '@chapter/domain/sync/frames';
import { inserter } from '../db/insert';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import type { Touch } from './writer';

export type Head = Tables['heads'];

export const newTag = (): string => randomBytes(12).toString('base64url');

export async function findHead(db: Db, chapterId: string): Promise<Head | undefined> {
  const [head] = await prepared(db, 'find head', [chapterId], ([chapterId]) =>
    db.selectFrom('heads').selectAll().where('chapterId', '=', chapterId),
  );
  return head;
}

export const createHead = (db: Db, chapterId: string): Promise<Head> =>
  db
    .insertInto('heads')
    .values({ chapterId, tag: newTag(), version: 0 })
    .returningAll()
    .executeTakeFirstOrThrow();

/** Holds the chapter until the commit. On PostgreSQL this is what makes versions commit in order. */
export async function lockHead(db: Db, chapterId: string): Promise<Head | undefined> {
  const [head] = await prepared(db, 'lock head', [chapterId], ([chapterId]) =>
    db
      .updateTable('heads')
      .set(({ ref }) => ({ version: ref('version') }))
      .where('chapterId', '=', chapterId)
      .returningAll(),
  );
  return head;
}

const saveEntries = inserter(
  'changes',
  ['chapterId', 'collection', 'rowId', 'version', 'gone', 'event', 'group', 'ownerId'],
  ['chapterId', 'collection', 'rowId'],
);

/** Gives each touched row its own version, so that a page of a delta can end anywhere. */
export async function logChanges(
  db: Db,
  head: Head,
  touches: Iterable<Touch>,
  event: LiveEvent,
): Promise<Head> {
  const { chapterId } = head;
  const entries = [...touches].map(({ collection, rowId, gone, group, ownerId }, index) => ({
    chapterId,
    collection,
    rowId,
    gone,
    group,
    ownerId,
    event,
    version: head.version + index + 1,
  }));
  if (entries.length === 0) return head;

  await saveEntries(db, entries);
  const version = head.version + entries.length;
  await prepared(db, 'move head', [chapterId, version], ([chapterId, version]) =>
    db.updateTable('heads').set({ version }).where('chapterId', '=', chapterId),
  );
  return { chapterId, tag: head.tag, version };
}
