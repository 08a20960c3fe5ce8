import type { FitOf } from './fit';
import type { Couple, DraftPair, Pair, Plan } from './schema';
import { rotationsUpTo, Seating } from './seating';

/** A PNM in need of a place: the one left over, or one who would give up `vacates` for `heir`. */
interface Mover {
  pnmId: string;
  vacates?: DraftPair;
  heir?: Mover;
}

function shift(seating: Seating, mover: Mover, to: Omit<Pair, 'pnmId'>): void {
  if (mover.vacates) seating.remove(mover.vacates);
  seating.offer({ ...to, pnmId: mover.pnmId, locked: false });
  if (mover.vacates && mover.heir) shift(seating, mover.heir, mover.vacates);
}

/**
 * Where the only free places are with actives whom a PNM can't have, moves the fewest others to
 * free one that they can. The search is breadth first, so the first chain found is the shortest.
 */
export function makeRoom(seating: Seating, plan: Plan, rotation: number, fitOf: FitOf): void {
  // An active who led to no free place for one PNM leads to none for the next.
  let hopeful = plan.memberIds;
  for (const leftOver of plan.pnmIds.filter((pnmId) => !seating.pairOf(rotation, pnmId))) {
    const unseen = new Set(hopeful);
    const queue: Mover[] = [{ pnmId: leftOver }];
    for (const mover of queue) {
      const options = [...unseen].filter((memberId) => seating.mayMeet(mover.pnmId, memberId));
      const [free] = options
        .filter((memberId) => seating.hasRoom(rotation, memberId))
        .sort((a, b) => fitOf(mover.pnmId, b)[1] - fitOf(mover.pnmId, a)[1]);
      if (free) {
        shift(seating, mover, { rotation, memberId: free });
        break;
      }
      for (const memberId of options) {
        unseen.delete(memberId);
        for (const pair of seating.pairsWith(rotation, memberId)) {
          if (!pair.locked) queue.push({ pnmId: pair.pnmId, vacates: pair, heir: mover });
        }
      }
    }
    if (!seating.pairOf(rotation, leftOver)) hopeful = [...unseen];
  }
}

/** Whether a repair would pair anyone more. It needs no solver, so a phone can ask. */
export function hasFillableGap(plan: Plan, dontPairs: readonly Couple[]): boolean {
  const seating = new Seating(plan, dontPairs);
  const before = seating.pairs().length;
  for (const rotation of rotationsUpTo(plan.settings.rotations)) {
    makeRoom(seating, plan, rotation, () => [0, 0, 0]);
  }
  return seating.pairs().length > before;
}
