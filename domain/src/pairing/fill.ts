import { assign, type Assignment } from './assign';
import type { FitOf, Problem } from './fit';
import type { DraftPair, Pair, Plan } from './schema';
import { rotationsUpTo, type Seating } from './seating';
import { ringsIn } from './teams';

/** Pairs the PNMs who have nobody in this rotation as well as can be, moving no one else. */
export function fillRotation(
  seating: Seating,
  { pnmIds, memberIds }: Plan,
  rotation: number,
  worthOf: Assignment['worthOf'],
): void {
  const couples = assign({
    pnmIds: pnmIds.filter((pnmId) => !seating.pairOf(rotation, pnmId)),
    memberIds: memberIds.filter((memberId) => seating.hasRoom(rotation, memberId)),
    limit: seating.limit,
    loadOf: (memberId) => seating.pairsWith(rotation, memberId).size,
    worthOf: (pnmId, memberId) =>
      seating.mayMeet(pnmId, memberId) ? worthOf(pnmId, memberId) : null,
  });
  for (const couple of couples) seating.offer({ ...couple, rotation });
}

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
function makeRoom(seating: Seating, plan: Plan, rotation: number, fitOf: FitOf): void {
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

/** Pairs everyone who can be, changing only the pairs it must. Teams keep their bump order. */
export function fillGaps(seating: Seating, problem: Problem, fitOf: FitOf): void {
  const { plan } = problem;
  const rings = plan.settings.useTeams ? ringsIn(problem) : [];
  const bumps = new Map(rings.flatMap((ring) => ring.map((id, index) => [id, ring.at(index - 1)])));
  for (const rotation of rotationsUpTo(plan.settings.rotations)) {
    fillRotation(seating, plan, rotation, (pnmId, memberId) => {
      const last = seating.pairOf(rotation - 1, pnmId);
      return [Number(!!last && bumps.get(memberId) === last.memberId), ...fitOf(pnmId, memberId)];
    });
    makeRoom(seating, plan, rotation, fitOf);
  }
}
