import { forbidden, Refusal } from '@chapter/domain/api/refusal';
import { can, type Actor, type Permission } from '@chapter/domain/members/roles';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Head } from '../store/change-log';
import { signedOut } from './access-tokens';

export interface Membership {
  actor: Actor;
  head: Head;
}

/** Whoever holds a session, as the database has them at this moment. */
export interface Caller {
  sessionId: string;
  userId: string;
  membership: Membership | null;
}

/** By session id. A session that has ended is left out. */
export async function findCallers(
  db: Db,
  sessionIds: readonly string[],
): Promise<Map<string, Caller>> {
  const rows = await prepared(db, 'find callers', sessionIds, (ids) =>
    db
      .selectFrom('sessions')
      .leftJoin('members', (join) =>
        join.onRef('members.userId', '=', 'sessions.userId').on('members.leftAt', 'is', null),
      )
      .leftJoin('heads', 'heads.chapterId', 'members.chapterId')
      .select([
        'sessions.id as sessionId',
        'sessions.userId',
        'members.id',
        'role',
        'heads.chapterId',
        'tag',
        'version',
      ])
      .where('sessions.id', 'in', ids),
  );
  return new Map(
    rows.map(({ sessionId, userId, id, role, chapterId, tag, version }) => {
      const isMember = id && role && chapterId && tag && version !== null;
      const membership = isMember
        ? { actor: { id, role }, head: { chapterId, tag, version } }
        : null;
      return [sessionId, { sessionId, userId, membership }];
    }),
  );
}

export async function findCaller(db: Db, sessionId: string): Promise<Caller> {
  const caller = (await findCallers(db, [sessionId])).get(sessionId);
  if (!caller) throw signedOut();
  return caller;
}

/** `memberId` is the membership that the call was meant for, so that it can't land in another. */
export function authorize(
  { membership }: Caller,
  permission: Permission,
  memberId?: string,
): Membership {
  if (!membership || (memberId !== undefined && memberId !== membership.actor.id)) {
    throw new Refusal(403, 'no_membership', 'You are not a member of this chapter');
  }
  if (!can(membership.actor, permission)) throw forbidden();
  return membership;
}
