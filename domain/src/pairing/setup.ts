import { invalid } from '../api/refusal';
import { editList, groupBy } from '../common/lists';
import type { People } from '../matching/people';
import { checkPlanSize } from './limits';
import type { Couple, Pair, PeopleChange, Plan, PlanRequest, PlanSettings } from './schema';
import { Seating } from './seating';

export type Roll = Pick<Plan, 'memberIds' | 'pnmIds'>;

export const rollOf = ({ members, pnms }: People): Roll => ({
  memberIds: members.map(({ id }) => id),
  pnmIds: pnms.map(({ id }) => id),
});

const idsOn = ({ memberIds, pnmIds }: Roll): string[] => [...memberIds, ...pnmIds];

export const evenLimit = ({ memberIds, pnmIds }: Roll): number =>
  Math.max(1, Math.ceil(pnmIds.length / Math.max(1, memberIds.length)));

/** How many PNMs the limit leaves without a place in each rotation. */
export const placesShort = ({ memberIds, pnmIds, limit }: Plan): number =>
  memberIds.length > 0 ? Math.max(0, pnmIds.length - memberIds.length * limit) : 0;

const heaviestLoad = (pairs: readonly Pair[]): number =>
  [...groupBy(pairs, ({ rotation, memberId }) => `${rotation} ${memberId}`).values()].reduce(
    (most, { length }) => Math.max(most, length),
    0,
  );

/** The plan with only the people who pass the test, and only the pairs among them. */
export function keepPeople<Kept extends Plan>(plan: Kept, stays: (id: string) => boolean): Kept {
  return {
    ...plan,
    memberIds: plan.memberIds.filter(stays),
    pnmIds: plan.pnmIds.filter(stays),
    pairs: plan.pairs.filter(({ pnmId, memberId }) => stays(pnmId) && stays(memberId)),
  };
}

/** Drops whoever was cut or has left since the plan was made, and what a "don't pair" now forbids. */
export function upToDate<Kept extends Plan>(
  plan: Kept,
  inPlay: Roll,
  dontPairs: readonly Couple[],
): Kept {
  const known = new Set(idsOn(inPlay));
  const kept = keepPeople(plan, (id) => known.has(id));
  return { ...kept, pairs: new Seating(kept, dontPairs).pairs() };
}

/** A plan ready to be solved: its people, its settings, and the earlier plan's locks. */
export function startPlan(request: PlanRequest, listed: Roll, earlier?: Plan): Plan {
  const settings: PlanSettings = {
    rotations: request.rotations ?? 1,
    maxPerActive: request.maxPerActive ?? null,
    faces: request.faces ?? 'new',
    useTeams: request.useTeams ?? false,
  };
  const absent = { remove: earlier?.absentIds };
  const roll = {
    memberIds: request.memberIds ?? editList(listed.memberIds, absent),
    pnmIds: request.pnmIds ?? editList(listed.pnmIds, absent),
  };
  checkPlanSize(roll.pnmIds.length, roll.memberIds.length, settings.rotations);

  const present = new Set(idsOn(roll));
  const pairs = (earlier?.pairs ?? []).filter(
    ({ locked, rotation, pnmId, memberId }) =>
      locked && rotation <= settings.rotations && present.has(pnmId) && present.has(memberId),
  );
  const lockedLoad = heaviestLoad(pairs);
  const limit = settings.maxPerActive ?? Math.max(evenLimit(roll), lockedLoad);
  if (lockedLoad > limit) {
    throw invalid(
      'maxPerActive',
      `An active has ${lockedLoad} locked PNMs. Unlock some, or allow ${lockedLoad}`,
    );
  }
  const absentIds = (earlier?.absentIds ?? []).filter((id) => !present.has(id));
  return { ...roll, settings, limit, absentIds, pairs };
}

/** A plan ready to be repaired. A limit that was worked out can rise, but never forces a move. */
export function changePeople(
  plan: Plan,
  { arrivedIds = [], absentIds = [] }: PeopleChange,
  { inPlay, listed }: { inPlay: Roll; listed: Roll },
): Plan {
  const [arrived, absent] = [new Set(arrivedIds), new Set(absentIds)];
  const withArrivals = (kind: keyof Roll) =>
    editList(plan[kind], { add: inPlay[kind].filter((id) => arrived.has(id)) });
  const changed = keepPeople(
    { ...plan, memberIds: withArrivals('memberIds'), pnmIds: withArrivals('pnmIds') },
    (id) => !absent.has(id),
  );
  checkPlanSize(changed.pnmIds.length, changed.memberIds.length, plan.settings.rotations);
  return {
    ...changed,
    limit: plan.settings.maxPerActive ?? Math.max(evenLimit(changed), heaviestLoad(changed.pairs)),
    // Someone who isn't listed needs no mark, and is offered as a walk-in on turning up.
    absentIds: editList(plan.absentIds, {
      add: idsOn(listed).filter((id) => absent.has(id)),
      remove: arrivedIds,
    }),
  };
}

/** How the event's lists have moved away from the plan. */
export function driftFrom(plan: Plan, listed: Roll): Required<PeopleChange> {
  return {
    arrivedIds: editList(idsOn(listed), { remove: [...idsOn(plan), ...plan.absentIds] }),
    absentIds: editList(idsOn(plan), { remove: idsOn(listed) }),
  };
}
