import { groupBy } from '../common/lists';
import { assign, type Assignment, type Worth } from './assign';
import { fillGaps } from './fill';
import type { FitOf, Problem } from './fit';
import { Seating } from './seating';
import { ringsIn, routeFrom, type Ring } from './teams';

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * Gives each PNM to one ring by mean score, shares them evenly within it, and passes those sets
 * round the ring. Pairs that a rule forbids leave gaps, which are filled from anywhere.
 */
export function solveAsCycle(problem: Problem, fitOf: FitOf): Seating {
  const { plan } = problem;
  const seating = new Seating(plan, problem.dontPairs);
  const rings = ringsIn(problem);
  const starts = new Map(
    rings.flatMap((ring) =>
      ring.map((id, index) => [
        id,
        { ring, route: routeFrom(ring, index, plan.settings.rotations) },
      ]),
    ),
  );
  const routeOf = (memberId: string) => starts.get(memberId)?.route ?? [];
  const ringOf = (memberId: string) => starts.get(memberId)?.ring ?? [];

  /** The actives on the route whom locks and "don't pair" let this PNM meet in their turn. */
  const stops = (pnmId: string, start: string) =>
    routeOf(start).filter((memberId, index) => {
      const lock = seating.pairOf(index + 1, pnmId);
      return lock ? lock.memberId === memberId : seating.mayMeet(pnmId, memberId);
    });

  const share = (pnmIds: readonly string[], memberIds: Ring, worthOf: Assignment['worthOf']) =>
    assign({ pnmIds, memberIds, worthOf, limit: plan.limit, loadOf: () => 0 });

  const teamWorth = (pnmId: string, start: string): Worth | null => {
    const [count, ring] = [stops(pnmId, start).length, ringOf(start)];
    return count > 0 ? [count, meanScore(pnmId, ring)] : null;
  };
  const means = new Map(rings.map((ring) => [ring, new Map<string, number>()]));
  const meanScore = (pnmId: string, ring: Ring): number => {
    const known = means.get(ring);
    const mean =
      known?.get(pnmId) ?? Math.round(sum(ring.map((id) => fitOf(pnmId, id)[1])) / ring.length);
    known?.set(pnmId, mean);
    return mean;
  };

  const routeWorth = (pnmId: string, start: string): Worth | null => {
    const fits = stops(pnmId, start).map((memberId) => fitOf(pnmId, memberId));
    if (fits.length === 0) return null;
    const score = Math.round(sum(fits.map((fit) => fit[1])) / plan.settings.rotations);
    return [fits.length, sum(fits.map((fit) => fit[0])), score];
  };

  const byRing =
    rings.length > 1
      ? groupBy(share(plan.pnmIds, plan.memberIds, teamWorth), ({ memberId }) => ringOf(memberId))
      : undefined;
  const firstPairs = rings.flatMap((ring) => {
    const pnmIds = byRing ? (byRing.get(ring) ?? []).map(({ pnmId }) => pnmId) : plan.pnmIds;
    return share(pnmIds, ring, routeWorth);
  });
  for (const { pnmId, memberId: start } of firstPairs) {
    routeOf(start).forEach((memberId, index) =>
      seating.offer({ rotation: index + 1, pnmId, memberId }),
    );
  }
  fillGaps(seating, problem, fitOf);
  return seating;
}
