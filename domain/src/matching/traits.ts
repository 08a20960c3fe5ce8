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

/** Far more than a chapter has, so that only a server with many chapters ever starts afresh. */
const MOST_KEYS_KEPT = 20_000;
const keysByName = new Map<string, string>();

/** Thousands of people share a few hundred interests. */
function keyOf(name: string): string {
  let key = keysByName.get(name);
  if (key === undefined) {
    if (keysByName.size === MOST_KEYS_KEPT) keysByName.clear();
    keysByName.set(name, (key = interestKey(name)));
  }
  return key;
}

function familiesIn(interests: ReadonlyMap<string, string>) {
  const families = new Map<string, string[]>();
  for (const [key, name] of interests) {
    for (const family of familiesOf(name)) {
      families.set(family, [...(families.get(family) ?? []), key]);
    }
  }
  return families;
}

function backgroundOf(person: Person) {
  const [town = '', region = ''] = (person.hometown ?? '').replaceAll('.', '').split(',').map(fold);
  const major = fold(person.major ?? '');
  return { town, region, major: NO_MAJOR.test(major) ? '' : major };
}

/**
 * A person's details in the form in which they are compared. Scores and groups need only the
 * interests, so the rest is worked out when first asked for.
 */
export class Traits {
  /** Each interest's name by its key. */
  readonly interests = new Map<string, string>();
  private knownFamilies: ReadonlyMap<string, readonly string[]> | undefined;
  private knownBackground: ReturnType<typeof backgroundOf> | undefined;

  constructor(private readonly person: Person) {
    for (const name of person.interests) this.interests.set(keyOf(name), name);
  }

  /** The keys of the person's interests in each family. */
  get families() {
    return (this.knownFamilies ??= familiesIn(this.interests));
  }

  get background() {
    return (this.knownBackground ??= backgroundOf(this.person));
  }
}

export const traitsOf = cachedPerObject((person: Person) => new Traits(person));

/** "tx" abbreviates "texas": the same first letter, and the rest in order. */
function abbreviates(short: string, long: string): boolean {
  let found = 0;
  for (const letter of long) if (letter === short[found]) found += 1;
  return short[0] === long[0] && found === short.length;
}

/** "Austin" is "Austin, TX" and "Austin, Texas"; "Portland, OR" is not "Portland, ME". */
export const sameHometown = ({ background: a }: Traits, { background: b }: Traits): boolean =>
  a.town !== '' &&
  a.town === b.town &&
  (!a.region || !b.region || abbreviates(a.region, b.region) || abbreviates(b.region, a.region));

export const sameMajor = ({ background: a }: Traits, { background: b }: Traits): boolean =>
  a.major !== '' && a.major === b.major;
