import { forbidden } from '@chapter/domain/api/refusal';
import { editInterests } from '@chapter/domain/interests/edit';
import { editMember, listMembers, removeMember } from '@chapter/domain/members/endpoints';
import { can, type Actor } from '@chapter/domain/members/roles';
import type { Member } from '@chapter/domain/members/schema';
import { theId, theRow } from '../../http/handlers';
import type { Reader } from '../../store/reader';
import { replaceInviteCode } from '../chapters/queries';
import type { Feature } from '../feature';
import { currentMembers, endMembership, getMember, keepAnAdmin } from './queries';

async function selfOrManaged(store: Reader, actor: Actor, id: string): Promise<Member> {
  const member = await getMember(store, id);
  if (member.id !== actor.id && !can(actor, 'manageMembers')) throw forbidden();
  return member;
}

export const members: Feature = {
  routes(api) {
    api.read(listMembers, ({ store }) => currentMembers(store));

    api.write(editMember, {
      async apply({ tx, actor, params, body }) {
        const member = await selfOrManaged(tx, actor, params.id);
        if (body.role && body.role !== member.role) {
          if (!can(actor, 'manageMembers')) throw forbidden('Only an admin changes roles');
          await keepAnAdmin(tx, member);
        }
        const interests = editInterests(
          member.interests,
          body,
          (await tx.chapter()).interestMerges,
        );
        await tx.save('members', [{ ...member, ...body, interests }]);
        if (body.displayName && member.id === actor.id) {
          await tx.db
            .updateTable('users')
            .set({ displayName: body.displayName })
            .where('id', '=', member.userId)
            .execute();
        }
        return member.id;
      },
      answer: theRow('members'),
    });

    api.write(removeMember, {
      async apply({ tx, actor, params }) {
        await endMembership(tx, await selfOrManaged(tx, actor, params.id));
        // Every member knows the code, so without this a removed one could walk back in.
        if (params.id !== actor.id) await replaceInviteCode(tx);
        return params.id;
      },
      answer: theId,
    });
  },
};
