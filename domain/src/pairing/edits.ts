import { conflict } from '../api/refusal';
import { uniqueBy } from '../common/lists';
import { coupleKey } from '../matching/met';
import type { Couple, DraftPair, Pair, PairSwap, Plan } from './schema';
import { Seating } from './seating';

const stale = () => conflict('stale_plan', 'The plan has changed. Look again and retry');

export function lockPair(plan: Plan, wanted: DraftPair): Plan {
  const isWanted = (pair: Pair) =>
    pair.rotation === wanted.rotation && coupleKey(pair) === coupleKey(wanted);
  if (!plan.pairs.some(isWanted)) throw stale();
  const { locked } = wanted;
  return {
    ...plan,
    pairs: plan.pairs.map((pair) => (isWanted(pair) ? { ...pair, locked } : pair)),
  };
}

/** The hard rule that the swap would break, in words, or null where it breaks none. */
function swapObstacle(seating: Seating, swap: PairSwap): string | null {
  const { rotation, pnmId, memberId, forPnmId } = swap;
  const mine = seating.pairOf(rotation, pnmId);
  const theirs = forPnmId === undefined ? undefined : seating.pairOf(rotation, forPnmId);
  const made = [{ pnmId, memberId }];
  if (mine && theirs) made.push({ pnmId: theirs.pnmId, memberId: mine.memberId });

  if (mine?.locked || theirs?.locked) return 'Unlock the pair first';
  if (made.some((pair) => seating.isBarred(pair.pnmId, pair.memberId))) {
    return 'A "don\'t pair" rules that out';
  }
  if (made.some((pair) => seating.arePaired(pair.pnmId, pair.memberId))) {
    return 'They are already paired in this plan';
  }
  if (!theirs && !seating.hasRoom(rotation, memberId)) return 'That active has no room left';
  return null;
}

/** Every free place and every exchange that the hard rules allow a PNM in a rotation. */
export function swapsOpenTo(
  plan: Plan,
  rotation: number,
  pnmId: string,
  dontPairs: readonly Couple[],
): PairSwap[] {
  const seating = new Seating(plan, dontPairs);
  return plan.memberIds
    .flatMap((memberId): PairSwap[] => {
      const move = { rotation, pnmId, memberId };
      const theirs = [...seating.pairsWith(rotation, memberId)];
      return [move, ...theirs.map((pair) => ({ ...move, forPnmId: pair.pnmId }))];
    })
    .filter((swap) => !swapObstacle(seating, swap));
}

/** The chosen pair is locked, so that running the plan again keeps the chair's choice. */
export function swapPair(plan: Plan, swap: PairSwap, dontPairs: readonly Couple[]): Plan {
  const { rotation, pnmId, memberId, forPnmId } = swap;
  const seating = new Seating(plan, dontPairs);
  const mine = seating.pairOf(rotation, pnmId);
  const theirs = forPnmId === undefined ? undefined : seating.pairOf(rotation, forPnmId);
  const inPlan = plan.pnmIds.includes(pnmId) && plan.memberIds.includes(memberId);
  if (!inPlan || rotation > plan.settings.rotations) throw stale();
  if (forPnmId !== undefined && theirs?.memberId !== memberId) throw stale();
  const obstacle = swapObstacle(seating, swap);
  if (obstacle) throw conflict('breaks_rule', obstacle);

  if (mine) seating.remove(mine);
  if (theirs) seating.remove(theirs);
  seating.offer({ rotation, pnmId, memberId, locked: true });
  if (mine && theirs) seating.offer({ ...theirs, memberId: mine.memberId });
  return { ...plan, pairs: seating.pairs() };
}

/** After a merge the survivor keeps their own pairs, and inherits those that don't clash. */
export function mergePairs<Kept extends Pair>(
  pairs: readonly Kept[],
  fromId: string,
  intoId: string,
): Kept[] {
  const inherited = pairs
    .filter(({ pnmId }) => pnmId === fromId)
    .map((pair) => ({ ...pair, pnmId: intoId }));
  const all = [...pairs.filter(({ pnmId }) => pnmId !== fromId), ...inherited];
  return uniqueBy(
    uniqueBy(all, ({ rotation, pnmId }) => `${rotation} ${pnmId}`),
    coupleKey,
  );
}
