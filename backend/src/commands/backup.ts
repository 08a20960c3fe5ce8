import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { sql } from 'kysely';
import { copyTables, tableLayouts } from '../db/copy';
import { inSnapshot, withDatabase } from '../db/open';
import type { Db } from '../db/tables';
import type { Settings } from '../settings';
import { withExistingDatabase } from './existing-database';

/** A backup is one SQLite file, whichever database it came from. It appears only once whole. */
export async function writeBackup(source: Db, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    await withDatabase({ kind: 'sqlite', file: partial }, async (copy) => {
      await sql`pragma journal_mode = delete`.execute(copy);
      const tables = await tableLayouts(copy);
      await inSnapshot(source, (snapshot) =>
        copy.transaction().execute((trx) => copyTables(snapshot, trx, tables)),
      );
    });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function backup({ database }: Settings, file: string): Promise<string> {
  await withExistingDatabase(database, (db) => writeBackup(db, file));
  return `Backed up to ${file}`;
}
