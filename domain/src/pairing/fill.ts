import { assign, type Assignment } from './assign';
import type { FitOf, Problem } from './fit';
import { makeRoom } from './make-room';
import type { Plan } from './schema';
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
