import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

export const IN_MEMORY = ':memory:';

/** SQLite would make the file readable by every account on the machine. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

export function sqliteDialect(file: string): SqliteDialect {
  if (file !== IN_MEMORY && !existsSync(file)) createPrivately(file);
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // A longer log (16 MB) means that a page written again and again is copied back less often.
  database.pragma('wal_autocheckpoint = 4000');
  database.pragma('foreign_keys = ON');
  // Each write's savepoint would otherwise copy pages to a temporary file.
  database.pragma('temp_store = MEMORY');

  // Kysely prepares a statement for every query, which costs more than running most of ours.
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return new SqliteDialect({
    database: { prepare: (sql) => statements.memo(sql), close: () => database.close() },
  });
}
