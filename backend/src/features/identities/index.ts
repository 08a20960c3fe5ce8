import { deleteAccount } from '@chapter/domain/identities/endpoints';
import { isCurrent } from '@chapter/domain/members/schema';
import type { Writer } from '../../store/writer';
import { removeChapter } from '../chapters/queries';
import type { Feature } from '../feature';
import { currentMembers, endMembership } from '../members/queries';
import { confirmPassword, passwordRoutes } from './passwords';
import { socialRoutes } from './social';

/** The member's notes and ballots stay with the chapter, under no name. */
async function forget(tx: Writer, userId: string): Promise<void> {
  const [member] = await tx.list('members', { userId });
  if (member && isCurrent(member)) {
    if ((await currentMembers(tx)).length === 1) return void (await removeChapter(tx));
    await endMembership(tx, member);
  }
  await tx.update('members', { userId }, (former) => ({ ...former, displayName: 'Former member' }));
}

export const identities: Feature = {
  routes(api, services) {
    const { db, write } = services;
    socialRoutes(api, services);
    passwordRoutes(api, services);

    api.account(deleteAccount, async ({ caller: { userId }, body }) => {
      await confirmPassword(services, userId, body.currentPassword);
      // The current chapter comes first, since only it can refuse.
      const memberships = await db
        .selectFrom('members')
        .select('chapterId')
        .where('userId', '=', userId)
        .orderBy('leftAt', (order) => order.asc().nullsFirst())
        .execute();
      for (const { chapterId } of memberships)
        await write({ chapterId, apply: (tx) => forget(tx, userId) });
      await db.deleteFrom('users').where('id', '=', userId).execute();
      return {};
    });
  },
};
