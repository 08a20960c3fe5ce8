import { compareText } from '../common/lists';
import type { Member } from '../members/schema';
import type { Pnm } from '../pnms/schema';
import { commonGroundOf, otherLinks, type CommonGround } from './common-ground';
import { holdersAmong, inPlay, type People } from './people';
import { isMatch, jaccard, sharedKeys } from './score';
import { traitsOf, type Person } from './traits';

export const MAX_MATCHES = 10;

export interface Match<Other> extends CommonGround {
  person: Other;
}

export interface Matches<Other> {
  /** A score of 0.2 and up, best first. */
  matches: Match<Other>[];
  /** Weaker overlaps, then those with only related interests, a hometown or a major. */
  alsoInCommon: Match<Other>[];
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

  const ranked = others
    .map((person) => {
      const theirs = traitsOf(person);
      const keys = sharedKeys(mine, theirs);
      return {
        person,
        strong: isMatch(keys.length, mine, theirs),
        score: jaccard(keys.length, mine, theirs),
        sharedCount: keys.length,
        commonness: keys.reduce((sum, key) => sum + holderCount(key), 0),
        links: otherLinks(mine, theirs),
      };
    })
    .filter(({ sharedCount, links }) => sharedCount > 0 || links > 0)
    .sort(
      (a, b) =>
        b.score - a.score ||
        b.sharedCount - a.sharedCount ||
        a.commonness - b.commonness ||
        b.links - a.links ||
        compareText(a.person.id, b.person.id),
    );

  const best = (strong: boolean) =>
    ranked
      .filter((entry) => entry.strong === strong)
      .slice(0, MAX_MATCHES)
      .map(({ person }) => ({ person, ...commonGroundOf(subject, person) }));
  return { matches: best(true), alsoInCommon: best(false) };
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
