import { Kysely } from 'kysely';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseLocation = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  const dialect =
    location.kind === 'sqlite' ? sqliteDialect(location.file) : postgresDialect(location.url);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, location.kind);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function withDatabase<Result>(
  location: DatabaseLocation,
  use: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(location);
  return use(db).finally(() => db.destroy());
}

/** Runs reads that must agree with one another. */
export const inSnapshot = <Result>(
  db: Db,
  read: (snapshot: Db) => Promise<Result>,
): Promise<Result> => db.transaction().setIsolationLevel('repeatable read').execute(read);

export const isUniqueViolation = (error: unknown): boolean =>
  error instanceof Error &&
  'code' in error &&
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(
    String(error.code),
  );
