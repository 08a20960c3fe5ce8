import * as z from 'zod';
import { uniqueBy } from '../common/lists';
import { jaccard, sharedKeys } from './score';
import { sameHometown, sameMajor, traitsOf, type Person, type Traits } from './traits';

/** Everything that two people could talk about. */
export const commonGround = z.object({
  score: z.number(),
  shared: z.array(z.string()),
  /** Different interests of one family, the first person's first: ["Rock", "Jazz"]. */
  related: z.array(z.tuple([z.string(), z.string()])),
  hometown: z.string().nullable(),
  major: z.string().nullable(),
});
export type CommonGround = z.infer<typeof commonGround>;

/** An interest that both have is already shared, so it relates to nothing. */
export function relatedKeys(a: Traits, b: Traits): [string, string][] {
  const pairs: [string, string][] = [];
  for (const [family, keys] of a.families) {
    const theirs = b.families.get(family)?.find((key) => !a.interests.has(key));
    const mine = theirs && keys.find((key) => !b.interests.has(key));
    if (mine) pairs.push([mine, theirs]);
  }
  return pairs.length > 1 ? uniqueBy(pairs, ([mine]) => mine) : pairs;
}

export function commonGroundOf(person: Person, other: Person): CommonGround {
  const [a, b] = [traitsOf(person), traitsOf(other)];
  const nameOf = (key: string) => a.interests.get(key) ?? b.interests.get(key) ?? key;
  const shared = sharedKeys(a, b).map(nameOf);
  return {
    score: jaccard(shared.length, a, b),
    shared,
    related: relatedKeys(a, b).map(([mine, theirs]) => [nameOf(mine), nameOf(theirs)]),
    hometown: sameHometown(a, b) ? person.hometown : null,
    major: sameMajor(a, b) ? person.major : null,
  };
}

/** How many of related interests, hometown and major the two have in common: 0 to 3. */
export const otherLinks = (a: Traits, b: Traits): number =>
  Number(relatedKeys(a, b).length > 0) + Number(sameHometown(a, b)) + Number(sameMajor(a, b));

/** Short phrases, the strongest link first. Empty where nothing is known in common. */
export function talkingPoints({ shared, related, hometown, major }: CommonGround): string[] {
  return [
    ...(shared.length > 0 ? [`Both like ${shared.join(', ')}`] : []),
    ...(hometown ? [`Both from ${hometown}`] : []),
    ...(major ? [`Both study ${major}`] : []),
    ...related.map(([mine, theirs]) => `${mine} is close to ${theirs}`),
  ];
}
