import { compareText } from '../common/lists';
import type { Member } from '../members/schema';
import type { Pnm } from '../pnms/schema';
import { forEachSharer, holdersAmong, inPlay, type People } from './people';
import { isMatch, jaccard } from './score';
import { traitsOf } from './traits';

export interface RankedActive {
  member: Member;
  /** The PNMs with a score of 0.2 and up, the best first. */
  matched: Pnm[];
  /** The sum of the member's scores with every PNM there. */
  totalScore: number;
  /** The member's interests that PNMs there have too, the most widely held first. */
  shared: string[];
}

/** Sums of fractions that are equal can differ in their last digits. */
const SAME_TOTAL = 1e-9;

function standing(member: Member, pnms: readonly Pnm[]): RankedActive {
  const mine = traitsOf(member);
  // Scores are few small fractions, so sorting them is far less work than sorting the PNMs.
  const byScore = new Map<number, Pnm[]>();
  let totalScore = 0;
  forEachSharer(member, pnms, (count, theirs, pnm) => {
    const score = jaccard(count, mine, theirs);
    totalScore += score;
    if (!isMatch(count, mine, theirs)) return;
    const equals = byScore.get(score);
    if (equals) equals.push(pnm);
    else byScore.set(score, [pnm]);
  });
  const tiers = [...byScore].sort(([a], [b]) => b - a).map(([, equals]) => equals);
  const matched = ([] as Pnm[]).concat(...tiers);
  const shared = [...mine.interests]
    .map(([key, name]) => ({ name, holders: holdersAmong(pnms).get(key)?.length ?? 0 }))
    .filter(({ holders }) => holders > 0)
    .sort((a, b) => b.holders - a.holders)
    .map(({ name }) => name);
  return { member, matched, totalScore, shared };
}

/** Every member, by how many of the PNMs they match and then by total score. */
export function rankActives(people: People): RankedActive[] {
  const { members, pnms } = inPlay(people);
  return members
    .map((member) => standing(member, pnms))
    .sort(
      (a, b) =>
        b.matched.length - a.matched.length ||
        Math.round((b.totalScore - a.totalScore) / SAME_TOTAL) ||
        compareText(a.member.displayName, b.member.displayName),
    );
}
