import { conflict } from '@chapter/domain/api/refusal';
import { withoutPnms } from '@chapter/domain/votes/rules';
import type { Reader } from '../../store/reader';
import type { Reactions } from '../../store/reactions';

export const pnmsInOpenVotes = async (store: Reader): Promise<Set<string>> =>
  new Set((await store.list('votes', { status: 'open' })).flatMap(({ pnmIds }) => pnmIds));

export const reactions: Reactions = {
  pnmStagesRenamed: (tx, newNames) =>
    tx.update('votes', { status: 'open' }, (vote) => ({
      ...vote,
      stagesAtOpening: Object.fromEntries(
        Object.entries(vote.stagesAtOpening).map(([id, stage]) => [
          id,
          newNames.get(stage) ?? stage,
        ]),
      ),
    })),

  /** A closed vote keeps its tallies under the old id, which leads to the survivor. */
  async pnmMerged(tx, { fromId, toId }) {
    const voting = await pnmsInOpenVotes(tx);
    if (voting.has(fromId) || voting.has(toId))
      throw conflict('open_vote', 'One of them is in an open vote. Merge after it closes');
  },

  async pnmsRemoved(tx, { pnmIds }) {
    const removed = new Set(
      (await tx.list('pnms', { id: pnmIds })).flatMap(({ id, formerIds }) => [id, ...formerIds]),
    );
    const affected = (await tx.list('votes')).filter((vote) =>
      vote.pnmIds.some((id) => removed.has(id)),
    );
    for (const vote of affected) {
      await tx.remove('ballots', {
        voteId: vote.id,
        pnmId: vote.pnmIds.filter((id) => removed.has(id)),
      });
      const rest = withoutPnms(vote, removed);
      await (rest.pnmIds.length > 0
        ? tx.save('votes', [rest])
        : tx.remove('votes', { id: vote.id }));
    }
  },
};
