import { randomUUID } from 'node:crypto';
import type { User } from '@chapter/domain/accounts/schema';
import { Refusal } from '@chapter/domain/api/refusal';
import { hashPassword, matchesPassword } from '../../auth/passwords';
import type { Db, Tables } from '../../db/tables';
import type { Services } from '../../services';

const EMAIL_TAKEN = 'That email already has an account. Sign in instead';

export async function createUser(db: Db, fields: Omit<Tables['users'], 'id'>): Promise<string> {
  const created = await db
    .insertInto('users')
    .values({ ...fields, id: randomUUID() })
    .onConflict((clash) => clash.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new Refusal(409, 'email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN });
  return created.id;
}

export const getUser = (db: Db, id: string): Promise<User> =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

/** The id of the user with these credentials. Only failures count towards the limits. */
export function checkCredentials(
  { db, limits, passwordCost }: Services,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<string> {
  const guesses = [
    { key: `sign-in ${email} ${address}`, max: 10, minutes: 15 },
    { key: `sign-in ${email}`, max: 100, minutes: 15 },
    { key: `sign-in ${address}`, max: 1000, minutes: 15 },
  ];
  return limits.onFailure(guesses, async () => {
    const user = await db
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (user?.passwordHash && (await matchesPassword(password, user.passwordHash))) return user.id;
    // An unknown email takes as long as a wrong password.
    if (!user?.passwordHash) await hashPassword(password, passwordCost);
    throw new Refusal(401, 'wrong_credentials', 'That email and password do not match');
  });
}
