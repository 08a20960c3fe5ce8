import { cluesOf, EXACT_REASONS, type DuplicateReason } from './clues';
import { keysOf, type Person } from './keys';

export interface Likeness {
  /** "same" shares a name, phone, email or PNM number; "maybe" has only a similar name. */
  certainty: 'same' | 'maybe';
  reasons: DuplicateReason[];
}

export interface Duplicate<Known> extends Likeness {
  person: Known;
}

export interface DuplicateIndex<Known> {
  /** The likeliest first. A candidate who is in the index does not find themselves. */
  find(candidate: Person): Duplicate<Known>[];
  add(person: Known): void;
}

/** Nobody reads more matches than this, and a shared placeholder email would give thousands. */
export const MAX_PER_CLUE = 10;

const isItself = (a: Person, b: Person) => a === b || (a.id !== undefined && a.id === b.id);

function sharedKeys(a: Person, b: Person): DuplicateReason[] {
  const [ours, theirs] = [keysOf(a), keysOf(b)];
  return EXACT_REASONS.filter((key) => ours[key] !== null && ours[key] === theirs[key]);
}

const weight = ({ certainty, reasons }: Likeness) => (certainty === 'same' ? reasons.length : 0);

export const byLikeness = (a: Likeness, b: Likeness): number => weight(b) - weight(a);

export function duplicateIndex<Known extends Person>(
  people: Iterable<Known> = [],
): DuplicateIndex<Known> {
  const files = new Map<string, Known[]>();

  function add(person: Known) {
    for (const { filed } of cluesOf(person)) {
      const file = files.get(filed);
      if (!file) files.set(filed, [person]);
      else if (file.length < MAX_PER_CLUE) file.push(person);
    }
  }

  function find(candidate: Person) {
    const found = new Map<Known, Duplicate<Known>>();
    for (const { sought, reason } of cluesOf(candidate)) {
      for (const person of files.get(sought) ?? []) {
        if (found.has(person) || isItself(person, candidate)) continue;
        const shared = sharedKeys(person, candidate);
        found.set(
          person,
          shared.length > 0
            ? { person, certainty: 'same', reasons: shared }
            : { person, certainty: 'maybe', reasons: [reason] },
        );
      }
    }
    return [...found.values()].sort(byLikeness);
  }

  for (const person of people) add(person);
  return { find, add };
}

/** Everyone else with the same email, phone or full name. */
export const duplicateIdsOf = (
  candidate: Person,
  people: readonly (Person & { id: string })[],
): string[] =>
  people
    .filter((person) => !isItself(person, candidate))
    .filter((person) => sharedKeys(person, candidate).some((key) => key !== 'number'))
    .map((person) => person.id);

const WORDING: Record<DuplicateReason, string> = {
  name: 'name',
  phone: 'phone',
  email: 'email',
  number: 'PNM number',
  nickname: 'Another form of the first name',
  spelling: 'Nearly the same spelling',
  swapped: 'First and last name swapped',
  surname: 'Same first name and part of the last name',
  initial: 'One name is the same and the other has its initial',
  sound: 'Sounds the same',
};

/** Why two profiles look alike, such as "Same name and phone". */
export function describeLikeness({ certainty, reasons }: Likeness) {
  const listed = reasons
    .map((reason) => WORDING[reason])
    .join(', ')
    .replace(/, (?=[^,]*$)/, ' and ');
  return certainty === 'same' ? `Same ${listed}` : listed;
}
