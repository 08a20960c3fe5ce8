import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../db/tables';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** What is stored in place of a token, so that a copy of the database signs nobody in. */
export const digest = (token: string): string => hash('sha256', token, 'base64url');

/** Made on first use and kept in the database, where every process finds the same one. */
export async function storedSecret(db: Db, name: string): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name, value: randomToken() })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
}
