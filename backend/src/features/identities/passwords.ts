import { invalid, Refusal } from '@chapter/domain/api/refusal';
import { changePassword, resetPassword } from '@chapter/domain/identities/endpoints';
import { hashPassword, matchesPassword } from '../../auth/passwords';
import { digest } from '../../auth/secrets';
import { closeEndedSockets, startSession } from '../../auth/sessions';
import type { Db } from '../../db/tables';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { issueCode, redeemCode } from './one-time-codes';

const findUser = (db: Db, by: 'id' | 'email', value: string) =>
  db.selectFrom('users').select(['id', 'passwordHash']).where(by, '=', value).executeTakeFirst();

/** Undefined if no account has that email. */
export async function issueResetCode(
  db: Db,
  now: Date,
  email: string,
): Promise<string | undefined> {
  const user = await findUser(db, 'email', email);
  return (
    user &&
    issueCode(db, now, 'reset', { userId: user.id, replaces: digest(user.passwordHash ?? '') })
  );
}

/** Refuses beside the field and not with 401, which would sign the app out. */
export function confirmPassword(
  { db, limits }: Services,
  userId: string,
  typed: string,
): Promise<void> {
  return limits.onFailure([{ key: `confirm ${userId}`, max: 10, minutes: 15 }], async () => {
    const stored = (await findUser(db, 'id', userId))?.passwordHash;
    if (stored && !(await matchesPassword(typed, stored)))
      throw invalid('currentPassword', 'That is not your current password');
  });
}

async function setPassword(
  services: Services,
  userId: string,
  password: string,
  keptSessionId = '',
): Promise<void> {
  const passwordHash = await hashPassword(password, services.passwordCost);
  await services.db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', keptSessionId)
      .execute();
  });
  await closeEndedSockets(services, userId);
}

export function passwordRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.account(changePassword, async ({ caller: { userId, sessionId }, body }) => {
    await confirmPassword(services, userId, body.currentPassword);
    await setPassword(services, userId, body.password, sessionId);
    return {};
  });

  api.open(resetPassword, async ({ body }) => {
    const reset = await redeemCode(db, clock(), 'reset', body.code);
    const user = reset && (await findUser(db, 'id', reset.userId));
    if (!user || reset.replaces !== digest(user.passwordHash ?? '')) {
      throw new Refusal(
        400,
        'link_expired',
        'This link has been used or has expired. Ask for a new one',
      );
    }
    await setPassword(services, user.id, body.password);
    return startSession(services, user.id);
  });
}
