import { compareText } from '../common/lists';
import type { Member } from '../members/schema';
import type { Pnm } from '../pnms/schema';
import { forEachSharer, holdersAmong, inPlay, type People } from './people';
import { reachesMatch, scoreOf } from './score';
import { traitsOf } from './traits';

export interface RankedActive {
  member: Member;
  /** How many PNMs have a score of 0.2 and up. */
  matchCount: number;
  /** Those PNMs, the best first. Only the member who is opened needs them. */
  matched(): Pnm[];
  /** The sum of the member's scores with every PNM there. */
  totalScore: number;
  /** The member's interests that PNMs there have too, the most widely held first. */
  shared: string[];
}

/** Sums of fractions that are equal can differ in their last digits. */
const SAME_TOTAL = 1e-9;

function matchedWith(member: Member, pnms: readonly Pnm[]): Pnm[] {
  const matches: { pnm: Pnm; score: number }[] = [];
  forEachSharer(member, pnms, (count, all, pnm) => {
    if (reachesMatch(count, all)) matches.push({ pnm, score: scoreOf(count, all) });
  });
  return matches.sort((a, b) => b.score - a.score).map(({ pnm }) => pnm);
}

function standing(member: Member, pnms: readonly Pnm[]): RankedActive {
  const totals = { matchCount: 0, totalScore: 0 };
  forEachSharer(member, pnms, (count, all) => {
    totals.totalScore += scoreOf(count, all);
    if (reachesMatch(count, all)) totals.matchCount += 1;
  });
  const shared = [...traitsOf(member).interests]
    .map(([key, name]) => ({ name, holders: holdersAmong(pnms).get(key)?.length ?? 0 }))
    .filter(({ holders }) => holders > 0)
    .sort((a, b) => b.holders - a.holders)
    .map(({ name }) => name);
  return { member, shared, matched: () => matchedWith(member, pnms), ...totals };
}

/** Every member, by how many of the PNMs they match and then by total score. */
export function rankActives(people: People): RankedActive[] {
  const { members, pnms } = inPlay(people);
  return members
    .map((member) => standing(member, pnms))
    .sort(
      (a, b) =>
        b.matchCount - a.matchCount ||
        Math.round((b.totalScore - a.totalScore) / SAME_TOTAL) ||
        compareText(a.member.displayName, b.member.displayName),
    );
}
