// Only the backend imports this file, which keeps the assignment solver out of the app's bundle.
import { solveAsCycle } from './cycle';
import { fillGaps, fillRotation } from './fill';
import { fitsIn, TURN_IS_DUE, type FitOf, type Problem } from './fit';
import type { DraftPair } from './schema';
import { rotationsUpTo, Seating } from './seating';

/** Where places are short, a tie goes to the PNMs who have had the fewest turns. */
function takingTurns(seating: Seating, pnmIds: string[], rotation: number, fitOf: FitOf): FitOf {
  const waiting = pnmIds.filter((pnmId) => !seating.pairOf(rotation, pnmId));
  const fewest = Math.min(...waiting.map((pnmId) => seating.turnsOf(pnmId)));
  const due = new Set(waiting.filter((pnmId) => seating.turnsOf(pnmId) === fewest));
  if (due.size === waiting.length) return fitOf;
  return (pnmId, memberId) => {
    const [shares, score, tieBreak] = fitOf(pnmId, memberId);
    return [shares, score, due.has(pnmId) ? tieBreak + TURN_IS_DUE : tieBreak];
  };
}

/** Each rotation at its best, given the locks and the rotations before it. */
export function solveInTurn({ plan, dontPairs }: Problem, fitOf: FitOf): Seating {
  const seating = new Seating(plan, dontPairs);
  for (const rotation of rotationsUpTo(plan.settings.rotations)) {
    fillRotation(seating, plan, rotation, takingTurns(seating, plan.pnmIds, rotation, fitOf));
  }
  return seating;
}

/** A whole plan around the pairs that the problem's plan holds, which are its locks. */
export function solve(problem: Problem): DraftPair[] {
  const { settings, limit, pnmIds, memberIds } = problem.plan;
  const fitOf = fitsIn(problem);
  if (settings.useTeams) return solveAsCycle(problem, fitOf).pairs();

  const pairs = solveInTurn(problem, fitOf).pairs();
  const mostPossible = Math.min(
    settings.rotations * Math.min(pnmIds.length, memberIds.length * limit),
    pnmIds.length * memberIds.length,
  );
  if (settings.rotations === 1 || pairs.length === mostPossible) return pairs;
  // With few actives, the best early rotations can leave someone only actives who are full.
  const cycled = solveAsCycle(problem, fitOf).pairs();
  return cycled.length > pairs.length ? cycled : pairs;
}

/** Keeps the plan's pairs, and finds places for walk-ins and for those whose active is absent. */
export function repair(problem: Problem): DraftPair[] {
  const seating = new Seating(problem.plan, problem.dontPairs);
  fillGaps(seating, problem, fitsIn(problem));
  return seating.pairs();
}
