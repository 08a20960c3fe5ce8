import { conflict, notFound } from '@chapter/domain/api/refusal';
import { isLastAdmin, type Member } from '@chapter/domain/members/schema';
import type { Reader } from '../../store/reader';
import type { Writer } from '../../store/writer';

export const currentMembers = (store: Reader): Promise<Member[]> =>
  store.list('members', { leftAt: null }, 'joinedAt');

export async function getMember(store: Reader, id: string): Promise<Member> {
  const [member] = await store.list('members', { id, leftAt: null });
  if (!member) throw notFound('member');
  return member;
}

/** Refuses with 404 unless every id is a current member's. */
export async function requireMembers(store: Reader, ids: readonly string[] = []): Promise<void> {
  if ((await store.list('members', { id: ids, leftAt: null })).length < new Set(ids).size)
    throw notFound('member');
}

export async function keepAnAdmin(store: Reader, member: Member): Promise<void> {
  if (isLastAdmin(member, await store.list('members', { role: 'admin' }))) {
    throw conflict('last_admin', 'A chapter needs an admin. Make someone else an admin first');
  }
}

export async function endMembership(tx: Writer, member: Member): Promise<void> {
  await keepAnAdmin(tx, member);
  await tx.save('members', [
    { ...member, interests: [], hometown: null, major: null, leftAt: tx.now },
  ]);
  await tx.tell('memberLeft', { memberId: member.id });
}
