import type { Attendance } from '../attendance/schema';
import { groupBy } from '../common/lists';
import { forEachSharer, inPlay } from '../matching/people';
import { scoreOf } from '../matching/score';
import type { Member } from '../members/schema';
import type { Pnm } from '../pnms/schema';

const BEST_MATCHES = 3;

export type RatingsByPnm = Iterable<
  readonly [pnmId: string, ratings: readonly { raterId: string; stars: number }[]]
>;

/** All that the ranker learns of a PNM: no name, phone, email or photo. Null is "unknown". */
export interface Candidate {
  id: string;
  gpa: number | null;
  eventsAttended: number;
  interestMatch: number | null;
}

export interface RankerInput {
  candidates: Candidate[];
  /** On every PNM, since each one tells how harsh its rater is. */
  ratings: RatingsByPnm;
  /** Events at which anyone was checked in. */
  eventsHeld: number;
}

/** The mean of the PNM's three best scores with members who list interests. */
function interestMatch(pnm: Pnm, members: readonly Member[]): number | null {
  if (pnm.interests.length === 0 || members.length === 0) return null;
  let best: number[] = [];
  forEachSharer(pnm, members, (count, all) => {
    const score = scoreOf(count, all);
    if (score > (best[BEST_MATCHES - 1] ?? 0))
      best = [...best, score].sort((a, b) => b - a).slice(0, BEST_MATCHES);
  });
  return best.reduce((sum, score) => sum + score, 0) / Math.min(BEST_MATCHES, members.length);
}

interface Records {
  members: readonly Member[];
  ratings: RatingsByPnm;
  attendance: readonly Pick<Attendance, 'eventId' | 'pnmId'>[];
}

export function rankerInput(
  pnms: readonly Pnm[],
  { members, ratings, attendance }: Records,
): RankerInput {
  const listing = inPlay({ members, pnms }).members.filter(({ interests }) => interests.length > 0);
  const checkIns = groupBy(attendance, ({ pnmId }) => pnmId);
  return {
    candidates: pnms.map((pnm) => ({
      id: pnm.id,
      gpa: pnm.gpa,
      eventsAttended: checkIns.get(pnm.id)?.length ?? 0,
      interestMatch: interestMatch(pnm, listing),
    })),
    ratings,
    eventsHeld: new Set(attendance.map(({ eventId }) => eventId)).size,
  };
}
