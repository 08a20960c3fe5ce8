import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Cells } from './codec';

export const IN_MEMORY = ':memory:';

/** SQLite would make the file readable by every account on the machine. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

/** The driver names a row's cells one by one through V8's API, three times slower than this does. */
function withQuickRows(statement: Sqlite.Statement<unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank: Cells = Object.fromEntries(names.map((name) => [name, null]));
  const named = (values: unknown) => {
    const row = { ...blank };
    names.forEach((name, at) => (row[name] = (values as unknown[])[at]));
    return row;
  };
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(named),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield named(values);
    },
  };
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
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => withQuickRows(database.prepare(sql)),
  });
  return new SqliteDialect({
    database: { prepare: (sql) => statements.memo(sql), close: () => database.close() },
  });
}
