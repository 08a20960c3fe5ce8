import { compareText } from '../common/lists';
import type { RushEvent } from '../events/schema';
import { commonGroundOf, talkingPoints, type CommonGround } from '../matching/common-ground';
import { coupleKey } from '../matching/met';
import { inPlay, type People } from '../matching/people';
import type { Member } from '../members/schema';
import type { Pnm } from '../pnms/schema';
import type { Couple, Pair, Plan, PublishedPlan } from './schema';
import { rotationsUpTo, Seating } from './seating';

export const NOTHING_IN_COMMON = 'Nothing in common on file yet';

export type Explained<Kind extends Pair = Pair> = Kind & {
  pnm: Pnm;
  member: Member;
  ground: CommonGround;
  reason: string;
};

export const reasonFrom = (ground: CommonGround): string =>
  talkingPoints(ground).slice(0, 3).join(' · ') || NOTHING_IN_COMMON;

/** Each pair with its people and its reason. Cut PNMs and former members are left out. */
export function explainPairs<Kind extends Pair>(
  pairs: readonly Kind[],
  chapter: People,
): Explained<Kind>[] {
  const people = inPlay(chapter);
  const pnms = new Map(people.pnms.map((pnm) => [pnm.id, pnm]));
  const members = new Map(people.members.map((member) => [member.id, member]));
  return pairs.flatMap((pair) => {
    const [pnm, member] = [pnms.get(pair.pnmId), members.get(pair.memberId)];
    if (!pnm || !member) return [];
    const ground = commonGroundOf(pnm, member);
    return [{ pnm, member, ground, reason: reasonFrom(ground), ...pair }];
  });
}

export const UNPAIRED_REASONS = {
  noActives: 'There are no actives in the plan',
  waiting: 'An active has room. Fill the gaps to place them',
  metEveryone: 'Already meets every active in another rotation',
  barred: 'A "don\'t pair" rules out the actives who are left',
  full: 'Every active they could still meet is full',
} as const;

export interface Unpaired {
  rotation: number;
  pnmId: string;
  reason: string;
}

export function unpairedIn(plan: Plan, dontPairs: readonly Couple[]): Unpaired[] {
  const seating = new Seating(plan, dontPairs);
  const why = (pnmId: string, withRoom: string[]): keyof typeof UNPAIRED_REASONS => {
    const mayMeet = (memberId: string) => seating.mayMeet(pnmId, memberId);
    const isBarred = (memberId: string) => seating.isBarred(pnmId, memberId);
    if (plan.memberIds.length === 0) return 'noActives';
    if (withRoom.some(mayMeet)) return 'waiting';
    if (plan.memberIds.some(mayMeet)) return withRoom.some(isBarred) ? 'barred' : 'full';
    return plan.memberIds.some(isBarred) ? 'barred' : 'metEveryone';
  };
  return rotationsUpTo(plan.settings.rotations).flatMap((rotation) => {
    const withRoom = plan.memberIds.filter((memberId) => seating.hasRoom(rotation, memberId));
    return plan.pnmIds
      .filter((pnmId) => !seating.pairOf(rotation, pnmId))
      .map((pnmId) => ({ rotation, pnmId, reason: UNPAIRED_REASONS[why(pnmId, withRoom)] }));
  });
}

export function differsFromPublished(plan: Plan, published: PublishedPlan): boolean {
  const keyOf = (pair: Pair) => `${pair.rotation} ${coupleKey(pair)}`;
  const shown = new Set(published.pairs.map(keyOf));
  return shown.size !== plan.pairs.length || plan.pairs.some((pair) => !shown.has(keyOf(pair)));
}

/** A member's own pairs in rotation order, less any that a "don't pair" has ruled out since. */
export function pairsFor(
  memberId: string,
  { pairs }: PublishedPlan,
  dontPairs: readonly Couple[],
): Pair[] {
  const barred = new Set(dontPairs.map(coupleKey));
  return pairs
    .filter((pair) => pair.memberId === memberId && !barred.has(coupleKey(pair)))
    .sort((a, b) => a.rotation - b.rotation);
}

/** Notes are written on the way home, so an event's PNMs stay at hand for a while after it. */
const AFTERWARDS_MS = 12 * 3_600_000;
const SOON_MS = 3 * 3_600_000;

/** The event whose pairs a member needs now: one just ended, until the next is about to start. */
export function eventInHand(events: readonly RushEvent[], now: number): RushEvent | undefined {
  const byEnd = [...events].sort((a, b) => compareText(a.endAt, b.endAt));
  const startsSoon = ({ startAt }: RushEvent) => Date.parse(startAt) - now < SOON_MS;
  const next = byEnd.find(({ endAt }) => Date.parse(endAt) > now);
  const last = byEnd.filter(({ endAt }) => Date.parse(endAt) <= now).at(-1);
  const justEnded = last && now - Date.parse(last.endAt) < AFTERWARDS_MS;
  return justEnded && !(next && startsSoon(next)) ? last : next;
}
