import { existsSync } from 'node:fs';
import { withDatabase, type DatabaseLocation } from '../db/open';
import type { Db } from '../db/tables';

/** Opening would make an empty database, which hides a mistyped `DATA_DIR`. */
export async function withExistingDatabase<Result>(
  location: DatabaseLocation,
  use: (db: Db) => Promise<Result>,
): Promise<Result> {
  if (location.kind === 'sqlite' && !existsSync(location.file))
    throw new Error(`There is no database at ${location.file}. Set DATA_DIR as the server has it`);
  return withDatabase(location, use);
}
