import { CUT, nextStage } from '../chapters/stages';
import type { Pnm } from '../pnms/schema';
import type { Outcome, Tally, Vote } from './schema';

/** Abstentions count towards neither the quorum nor the share. Integers keep 66% of 50 exact. */
export function outcomeOf(
  { yes, no }: Tally,
  { quorum, passPercent }: Pick<Vote, 'quorum' | 'passPercent'>,
): Outcome {
  if (yes + no < quorum) return 'no quorum';
  return yes * 100 >= passPercent * (yes + no) ? 'pass' : 'fail';
}

const isDue = ({ closesAt }: Vote, now: string): boolean => closesAt !== null && closesAt <= now;

export const takesBallots = (vote: Vote, now: string): boolean =>
  vote.status === 'open' && !isDue(vote, now);

/** The vote with these counts, showing only what members may know of them. */
export function withCounts(vote: Vote, tallies: ReadonlyMap<string, Tally>): Vote {
  const perPnm = <Value>(read: (tally: Tally) => Value) =>
    Object.fromEntries(
      vote.pnmIds.map((id) => [id, read(tallies.get(id) ?? { yes: 0, no: 0, abstain: 0 })]),
    );
  const closed = vote.status === 'closed';
  return {
    ...vote,
    turnout: perPnm(({ yes, no, abstain }) => yes + no + abstain),
    tallies: closed || vote.liveResults ? perPnm((tally) => tally) : null,
    outcome: closed ? perPnm((tally) => outcomeOf(tally, vote)) : {},
  };
}

/** Where a closed vote moves a PNM, or null if they stay. */
export function stageAfter(
  vote: Vote,
  pnm: Pick<Pnm, 'id' | 'stage'>,
  stages: readonly string[],
): string | null {
  if (vote.outcome[pnm.id] !== 'pass') return null;
  if (vote.purpose === 'cut') return CUT;
  // Someone who was moved on by hand during the vote must not skip a stage.
  return pnm.stage === vote.stagesAtOpening[pnm.id] ? nextStage(stages, pnm.stage) : null;
}

export function withoutPnms(vote: Vote, removed: ReadonlySet<string>): Vote {
  const kept = <Value>(byPnm: Record<string, Value>) =>
    Object.fromEntries(Object.entries(byPnm).filter(([id]) => !removed.has(id)));
  return {
    ...vote,
    pnmIds: vote.pnmIds.filter((id) => !removed.has(id)),
    stagesAtOpening: kept(vote.stagesAtOpening),
    turnout: kept(vote.turnout),
    tallies: vote.tallies && kept(vote.tallies),
    outcome: kept(vote.outcome),
  };
}

export const majorityOf = (members: number): number => Math.floor(members / 2) + 1;

/** A vote closed before a merge still names the PNM by the id they had then. */
export function idInVote(vote: Vote, pnm: Pick<Pnm, 'id' | 'formerIds'>): string | undefined {
  return [pnm.id, ...pnm.formerIds].find((id) => vote.pnmIds.includes(id));
}

/** The next PNM after `from` with no ballot yet, wrapping round to those who were skipped. */
export function nextUndecided(
  pnmIds: readonly string[],
  decided: Pick<ReadonlySet<string>, 'has'>,
  from?: string,
): string | undefined {
  const at = from === undefined ? -1 : pnmIds.indexOf(from);
  return [...pnmIds.slice(at + 1), ...pnmIds.slice(0, Math.max(at, 0))].find(
    (id) => !decided.has(id),
  );
}
