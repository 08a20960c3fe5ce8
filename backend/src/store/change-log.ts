import { randomBytes } from 'node:crypto';
import { chunked } from '@chapter/domain/common/lists';
import type { LiveEvent } from '@chapter/domain/sync/frames';
import type { Db, Tables } from '../db/tables';
import { ROWS_PER_STATEMENT, type Touch } from './writer';

export type Head = Tables['heads'];

export const newTag = (): string => randomBytes(12).toString('base64url');

export const findHead = (db: Db, chapterId: string): Promise<Head | undefined> =>
  db.selectFrom('heads').selectAll().where('chapterId', '=', chapterId).executeTakeFirst();

export const createHead = (db: Db, chapterId: string): Promise<Head> =>
  db
    .insertInto('heads')
    .values({ chapterId, tag: newTag(), version: 0 })
    .returningAll()
    .executeTakeFirstOrThrow();

/** Holds the chapter until the commit. On PostgreSQL this is what makes versions commit in order. */
export const lockHead = (db: Db, chapterId: string): Promise<Head | undefined> =>
  db
    .updateTable('heads')
    .set(({ ref }) => ({ version: ref('version') }))
    .where('chapterId', '=', chapterId)
    .returningAll()
    .executeTakeFirst();

/** Gives each touched row its own version, so that a page of a delta can end anywhere. */
export async function logChanges(
  db: Db,
  head: Head,
  touches: Iterable<Touch>,
  event: LiveEvent,
): Promise<Head> {
  const { chapterId } = head;
  const entries = [...touches].map((touch, index) => ({
    ...touch,
    chapterId,
    event,
    version: head.version + index + 1,
  }));
  if (entries.length === 0) return head;

  for (const chunk of chunked(entries, ROWS_PER_STATEMENT)) {
    await db
      .insertInto('changes')
      .values(chunk)
      .onConflict((clash) =>
        clash.columns(['chapterId', 'collection', 'rowId']).doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          gone: ref('excluded.gone'),
          event: ref('excluded.event'),
          group: ref('excluded.group'),
          ownerId: ref('excluded.ownerId'),
        })),
      )
      .execute();
  }
  const version = head.version + entries.length;
  await db.updateTable('heads').set({ version }).where('chapterId', '=', chapterId).execute();
  return { ...head, version };
}
