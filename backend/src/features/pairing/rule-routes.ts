import { randomUUID } from 'node:crypto';
import { forbidden } from '@chapter/domain/api/refusal';
import { can } from '@chapter/domain/members/roles';
import {
  addDontPair,
  addTeam,
  deleteDontPair,
  deleteTeam,
  editTeam,
  listDontPairs,
  listTeams,
} from '@chapter/domain/pairing/endpoints';
import type { BumpTeam } from '@chapter/domain/pairing/schema';
import { checkTeam } from '@chapter/domain/pairing/teams';
import type { Api } from '../../http/api';
import { theId, theRow } from '../../http/handlers';
import type { Writer } from '../../store/writer';
import { requireMembers } from '../members/queries';
import { requirePnm } from '../pnms/queries';

const removal = (name: 'dontPairs' | 'bumpTeams') => ({
  async apply({ tx, params }: { tx: Writer; params: { id: string } }) {
    const { id } = await tx.get(name, params.id);
    await tx.remove(name, { id });
    return id;
  },
  answer: theId,
});

export function dontPairRoutes(api: Api): void {
  api.read(listDontPairs, ({ store }) => store.list('dontPairs', {}, 'pnmId'));

  api.write(addDontPair, {
    async apply({ tx, actor, body: { id = randomUUID(), memberId = actor.id, pnmId } }) {
      if (memberId !== actor.id && !can(actor, 'planPairings')) {
        throw forbidden('Only an exec sets a "don\'t pair" for someone else');
      }
      await requireMembers(tx, [memberId]);
      const mark = { pnmId: (await requirePnm(tx, pnmId)).id, memberId, authorId: actor.id };
      // Only the author's own mark counts as a repeat, so the answer never reveals another's.
      const [made] = await tx.list('dontPairs', mark);
      return made?.id ?? tx.create('dontPairs', { id, ...mark });
    },
    answer: theRow('dontPairs'),
  });

  api.write(deleteDontPair, removal('dontPairs'));
}

async function checkedTeam(tx: Writer, team: BumpTeam): Promise<BumpTeam> {
  await requireMembers(tx, team.memberIds);
  checkTeam(team, await tx.list('bumpTeams'));
  return team;
}

export function teamRoutes(api: Api): void {
  api.read(listTeams, ({ store }) => store.list('bumpTeams', {}, 'name'));

  api.write(addTeam, {
    apply: async ({ tx, body: { id = randomUUID(), ...fields } }) =>
      tx.create('bumpTeams', await checkedTeam(tx, { id, ...fields })),
    answer: theRow('bumpTeams'),
  });

  api.write(editTeam, {
    async apply({ tx, params, body }) {
      const team = { ...(await tx.get('bumpTeams', params.id)), ...body };
      await tx.save('bumpTeams', [await checkedTeam(tx, team)]);
      return team.id;
    },
    answer: theRow('bumpTeams'),
  });

  api.write(deleteTeam, removal('bumpTeams'));
}
