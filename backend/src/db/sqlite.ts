import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

/** `file` may be ":memory:". */
export function sqliteDialect(file: string): SqliteDialect {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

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
