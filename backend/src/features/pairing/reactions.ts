import { editList, uniqueBy } from '@chapter/domain/common/lists';
import { mergePairs } from '@chapter/domain/pairing/edits';
import { keepPeople } from '@chapter/domain/pairing/setup';
import type { Reactions } from '../../store/reactions';
import type { Writer } from '../../store/writer';
import { forgetHistory } from './drafts';

async function takeOutOfPlans(tx: Writer, ids: readonly string[]): Promise<void> {
  const gone = new Set(ids);
  const stays = (id: string) => !gone.has(id);
  await tx.update('pairingDrafts', {}, (draft) =>
    [...draft.memberIds, ...draft.pnmIds, ...draft.absentIds].every(stays)
      ? draft
      : { ...keepPeople(draft, stays), absentIds: draft.absentIds.filter(stays) },
  );
  await tx.update('pairingPlans', {}, (plan) => {
    const pairs = plan.pairs.filter(({ pnmId, memberId }) => stays(pnmId) && stays(memberId));
    return pairs.length === plan.pairs.length ? plan : { ...plan, pairs };
  });
}

export const reactions: Reactions = {
  async pnmsRemoved(tx, { pnmIds }) {
    await takeOutOfPlans(tx, pnmIds);
    await tx.remove('dontPairs', { pnmId: pnmIds });
  },

  async memberLeft(tx, { memberId }) {
    await takeOutOfPlans(tx, [memberId]);
    await tx.remove('dontPairs', { memberId });
    await tx.update('bumpTeams', {}, (team) =>
      team.memberIds.includes(memberId)
        ? { ...team, memberIds: editList(team.memberIds, { remove: [memberId] }) }
        : team,
    );
  },

  async pnmMerged(tx, { fromId, toId }) {
    await tx.update('pairingDrafts', {}, (draft) =>
      draft.pnmIds.includes(fromId)
        ? {
            ...draft,
            pnmIds: editList(draft.pnmIds, { add: [toId], remove: [fromId] }),
            absentIds: editList(draft.absentIds, { remove: [toId] }),
            pairs: mergePairs(draft.pairs, fromId, toId),
          }
        : draft,
    );
    await tx.update('pairingPlans', {}, (plan) =>
      plan.pairs.some(({ pnmId }) => pnmId === fromId)
        ? { ...plan, pairs: mergePairs(plan.pairs, fromId, toId) }
        : plan,
    );
    const marks = await tx.listUnfiltered('dontPairs', { pnmId: [toId, fromId] });
    await tx.remove('dontPairs', { pnmId: [toId, fromId] });
    await tx.save(
      'dontPairs',
      uniqueBy(marks, ({ memberId, authorId }) => `${memberId} ${authorId}`).map((mark) => ({
        ...mark,
        pnmId: toId,
      })),
    );
  },

  async eventRemoved(tx, { eventId }) {
    await tx.remove('pairingDrafts', { eventId });
    await tx.remove('pairingPlans', { eventId });
    await forgetHistory(tx, eventId).execute();
  },
};
