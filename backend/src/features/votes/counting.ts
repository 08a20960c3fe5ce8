import { stageAfter, withCounts } from '@chapter/domain/votes/rules';
import type { Tally, Vote } from '@chapter/domain/votes/schema';
import type { Reader } from '../../store/reader';
import type { Writer } from '../../store/writer';
import { applyPnmEdits } from '../pnms/queries';

export async function counted({ db, chapterId }: Reader, vote: Vote): Promise<Vote> {
  const groups = await db
    .selectFrom('ballots')
    .select(({ fn }) => ['pnmId', 'choice', fn.countAll<number>().as('count')])
    .where('chapterId', '=', chapterId)
    .where('voteId', '=', vote.id)
    .groupBy(['pnmId', 'choice'])
    .execute();
  const tallies = new Map<string, Tally>();
  for (const { pnmId, choice, count } of groups) {
    tallies.set(pnmId, { yes: 0, no: 0, abstain: 0, ...tallies.get(pnmId), [choice]: count });
  }
  return withCounts(vote, tallies);
}

/** Does nothing to a closed vote, so the timer and the admin together move a PNM once. */
export async function close(tx: Writer, vote: Vote): Promise<void> {
  if (vote.status === 'closed') return;
  const closed = await counted(tx, { ...vote, status: 'closed', closedAt: tx.now });
  await tx.save('votes', [closed]);

  const { pnmStages } = await tx.chapter();
  const moves = (await tx.list('pnms', { id: vote.pnmIds })).flatMap((pnm) => {
    const stage = stageAfter(closed, pnm, pnmStages);
    return stage ? { pnm, edit: { stage } } : [];
  });
  await applyPnmEdits(tx, moves);
}
