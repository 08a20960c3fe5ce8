import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { copyTables, tableLayouts } from '../db/copy';
import { withDatabase, type DatabaseLocation } from '../db/open';
import type { Db } from '../db/tables';
import { unusedInviteCode } from '../features/chapters/invite-codes';
import { LISTENER_NAME } from '../live/postgres-bus';
import type { Settings } from '../settings';
import { newTag } from '../store/change-log';
import { writeBackup } from './backup';

/** Migrating would turn an empty or foreign file into an empty database, and restore that. */
function isWholeBackup(file: string): boolean {
  const database = new Sqlite(file);
  try {
    return (
      database.pragma('quick_check', { simple: true }) === 'ok' &&
      database.prepare("select 1 from migrations where name = '001-accounts'").get() !== undefined
    );
  } catch {
    return false;
  } finally {
    database.close();
  }
}

async function isBeingServed(db: Db, { kind }: DatabaseLocation): Promise<boolean> {
  if (kind === 'postgres') {
    const { rows } =
      await sql`select 1 from pg_stat_activity where datname = current_database() and application_name = ${LISTENER_NAME}`.execute(
        db,
      );
    return rows.length > 0;
  }
  // The lock is granted only when nothing else has the file open, and then keeps a server from starting.
  await sql`pragma locking_mode = exclusive`.execute(db);
  return sql`delete from limits`.execute(db).then(
    () => false,
    () => true,
  );
}

/** Signs everyone out, and makes phones drop the data that the backup doesn't have. */
async function outdateAccess(db: Db): Promise<void> {
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('oneTimeCodes').execute();
  for (const { chapterId } of await db.selectFrom('heads').select('chapterId').execute()) {
    await db
      .updateTable('heads')
      .set({ tag: newTag() })
      .where('chapterId', '=', chapterId)
      .execute();
    await db
      .updateTable('chapters')
      .set({ inviteCode: await unusedInviteCode(db) })
      .where('chapterId', '=', chapterId)
      .execute();
  }
}

export async function restore({ database, dataDir }: Settings, file: string): Promise<string> {
  if (!existsSync(file)) throw new Error(`There is no file at ${file}. Nothing was changed`);
  const replaced = join(
    dataDir,
    `before-restore-${new Date().toISOString().replace(/\D/g, '')}.db`,
  );
  // An older backup is migrated in a copy, so that the file itself stays as it is.
  const scratch = await mkdtemp(join(tmpdir(), 'chapter-restore-'));
  const copy = join(scratch, 'backup.db');
  try {
    await copyFile(file, copy);
    if (!isWholeBackup(copy))
      throw new Error(`${file} is not a backup, or is damaged. Nothing was changed`);

    await withDatabase({ kind: 'sqlite', file: copy }, (source) =>
      withDatabase(database, async (target) => {
        if (await isBeingServed(target, database))
          throw new Error('Stop the server before restoring. Nothing was changed');
        await writeBackup(target, replaced);
        await target.transaction().execute(async (trx) => {
          await copyTables(source, trx, await tableLayouts(source));
          await outdateAccess(trx);
        });
      }),
    );
  } finally {
    await rm(scratch, { recursive: true });
  }
  return [
    `Restored ${file}. Everything written after that backup is gone.`,
    `What it replaced is in ${replaced}.`,
    'Everyone must sign in again, and every chapter has a new invite code.',
  ].join('\n');
}
