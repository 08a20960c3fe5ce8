import { fold } from '../common/fold';
import { interestKey } from '../interests/reader';
import { familiesOf } from '../interests/related';

/** What matching reads from a member or a PNM. */
export interface Person {
  id: string;
  interests: readonly string[];
  hometown: string | null;
  major: string | null;
}

/** A person's details in the form in which they are compared. */
export interface Traits {
  /** Each interest's name by its key. */
  interests: ReadonlyMap<string, string>;
  /** The keys of the person's interests in each family. */
  families: ReadonlyMap<string, readonly string[]>;
  town: string;
  region: string;
  major: string;
}

const NO_MAJOR = /^(undecided|undeclared|none|n\/?a|tbd)$/;

/** Rows and lists are replaced, never changed, so what is worked out from one stays true. */
export function cachedPerObject<Source extends object, Result>(
  compute: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    let result = results.get(source);
    if (result === undefined) results.set(source, (result = compute(source)));
    return result;
  };
}

export const traitsOf = cachedPerObject((person: Person): Traits => {
  const interests = new Map(person.interests.map((name) => [interestKey(name), name]));
  const families = new Map<string, string[]>();
  for (const [key, name] of interests) {
    for (const family of familiesOf(name)) {
      families.set(family, [...(families.get(family) ?? []), key]);
    }
  }
  const [town = '', region = ''] = (person.hometown ?? '').replaceAll('.', '').split(',').map(fold);
  const major = fold(person.major ?? '');
  return { interests, families, town, region, major: NO_MAJOR.test(major) ? '' : major };
});

/** "tx" abbreviates "texas": the same first letter, and the rest in order. */
function abbreviates(short: string, long: string): boolean {
  let found = 0;
  for (const letter of long) if (letter === short[found]) found += 1;
  return short[0] === long[0] && found === short.length;
}

/** "Austin" is "Austin, TX" and "Austin, Texas"; "Portland, OR" is not "Portland, ME". */
export const sameHometown = (a: Traits, b: Traits): boolean =>
  a.town !== '' &&
  a.town === b.town &&
  (!a.region || !b.region || abbreviates(a.region, b.region) || abbreviates(b.region, a.region));

export const sameMajor = (a: Traits, b: Traits): boolean => a.major !== '' && a.major === b.major;
