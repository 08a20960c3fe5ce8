import { compareText } from '../common/lists';
import type { Member } from '../members/schema';
import type { Pnm } from '../pnms/schema';
import { commonGroundOf, otherLinks, type CommonGround } from './common-ground';
import { holdersAmong, inPlay, type People } from './people';
import { isMatch, jaccard, sharedKeys } from './score';
import { traitsOf, type Person } from './traits';

const MAX_MATCHES = 10;

export interface Match<Other> extends CommonGround {
  person: Other;
}

export interface Matches<Other> {
  /** A score of 0.2 and up, best first. */
  matches: Match<Other>[];
  /** Weaker overlaps, then those with only related interests, a hometown or a major. */
  alsoInCommon: Match<Other>[];
}

interface Overlap<Other> {
  person: Other;
  score: number;
  sharedCount: number;
  commonness: number;
}

const byOverlap = (a: Overlap<Person>, b: Overlap<Person>) =>
  b.score - a.score || b.sharedCount - a.sharedCount || a.commonness - b.commonness;

/** Other links cost more to find than overlaps, so only those who can make the list are checked. */
function best<Other extends Person>(subject: Person, overlaps: Overlap<Other>[]): Match<Other>[] {
  const last = overlaps.sort(byOverlap)[MAX_MATCHES - 1];
  const mine = traitsOf(subject);
  return overlaps
    .filter((overlap) => !last || byOverlap(overlap, last) <= 0)
    .map((overlap) => ({ overlap, links: otherLinks(mine, traitsOf(overlap.person)) }))
    .filter(({ overlap, links }) => overlap.sharedCount > 0 || links > 0)
    .sort(
      (a, b) =>
        byOverlap(a.overlap, b.overlap) ||
        b.links - a.links ||
        compareText(a.overlap.person.id, b.overlap.person.id),
    )
    .slice(0, MAX_MATCHES)
    .map(({ overlap: { person } }) => ({ person, ...commonGroundOf(subject, person) }));
}

function rank<Other extends Person>(
  subject: Person,
  others: readonly Other[],
  { members, pnms }: People,
): Matches<Other> {
  const mine = traitsOf(subject);
  const [memberHolders, pnmHolders] = [holdersAmong(members), holdersAmong(pnms)];
  const holderCount = (key: string) =>
    (memberHolders.get(key)?.length ?? 0) + (pnmHolders.get(key)?.length ?? 0);

  const strong: Overlap<Other>[] = [];
  const weak: Overlap<Other>[] = [];
  for (const person of others) {
    const theirs = traitsOf(person);
    const keys = sharedKeys(mine, theirs);
    (isMatch(keys.length, mine, theirs) ? strong : weak).push({
      person,
      score: jaccard(keys.length, mine, theirs),
      sharedCount: keys.length,
      commonness: keys.reduce((sum, key) => sum + holderCount(key), 0),
    });
  }
  return { matches: best(subject, strong), alsoInCommon: best(subject, weak) };
}

/** Ties go to more shared interests, then to those that fewer people in the chapter have. */
export function matchesForPnm(pnm: Pnm, chapter: People): Matches<Member> {
  const people = inPlay(chapter);
  return rank(pnm, people.members, people);
}

export function matchesForMember(member: Member, chapter: People): Matches<Pnm> {
  const people = inPlay(chapter);
  return rank(member, people.pnms, people);
}
