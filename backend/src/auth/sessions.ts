import { randomUUID } from 'node:crypto';
import type { Tokens } from '@chapter/domain/accounts/schema';
import type { Services } from '../services';
import { signedOut } from './access-tokens';
import { digest, randomToken } from './secrets';

const IDLE_LIFETIME_MS = 90 * 24 * 60 * 60_000;

const expiryFrom = (now: Date): string => new Date(now.getTime() + IDLE_LIFETIME_MS).toISOString();

export async function startSession(
  { db, tokens, clock }: Services,
  userId: string,
): Promise<Tokens> {
  const [id, refreshToken] = [randomUUID(), randomToken()];
  await db
    .insertInto('sessions')
    .values({ id, userId, tokenHash: digest(refreshToken), expiresAt: expiryFrom(clock()) })
    .execute();
  return { accessToken: await tokens.issue(userId, id), refreshToken };
}

/** The refresh token doesn't rotate, so a lost reply or a second tab signs nobody out. */
export async function extendSession(
  { db, tokens, clock }: Services,
  refreshToken: string,
): Promise<Tokens> {
  const session = await db
    .updateTable('sessions')
    .set({ expiresAt: expiryFrom(clock()) })
    .where('tokenHash', '=', digest(refreshToken))
    .where('expiresAt', '>', clock().toISOString())
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) throw signedOut();
  return { accessToken: await tokens.issue(session.userId, session.id), refreshToken };
}

export async function endSession(services: Services, refreshToken: string): Promise<void> {
  const session = await services.db
    .deleteFrom('sessions')
    .where('tokenHash', '=', digest(refreshToken))
    .returning('userId')
    .executeTakeFirst();
  if (session) await closeEndedSockets(services, session.userId);
}

export async function closeEndedSockets({ db, bus }: Services, userId: string): Promise<void> {
  const member = await db
    .selectFrom('members')
    .select('chapterId')
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .executeTakeFirst();
  if (member) bus.publish({ chapterId: member.chapterId, accessChanged: true });
}
