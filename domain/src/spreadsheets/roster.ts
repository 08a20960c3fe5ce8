import { mapInSteps, type Steps } from '../common/steps';
import { cluesOf } from '../duplicates/clues';
import { describeLikeness, duplicateIndex, MAX_PER_CLUE } from '../duplicates/find';
import { foldName, keysOf, perRow } from '../duplicates/keys';
import { fullName, type Pnm } from '../pnms/schema';
import type { Entry } from './entry';

/** Someone a row can be: a stored PNM, or one that an earlier row adds. */
export interface Known {
  /** The id of a stored PNM. One added by a row is "row-12", which is the same in every preview. */
  key: string;
  pnm: Pnm;
  before: Pnm | null;
  /** The first row that was about them. */
  row: number | null;
}

export interface Likeness {
  known: Known;
  reason: string;
}

export type Match =
  | { kind: 'same'; known: Known }
  /** Nothing happens to the row until the user says who it is. */
  | { kind: 'unclear'; why: string; likenesses: Likeness[] }
  | { kind: 'new'; likenesses: Likeness[] };

const IDENTIFIERS = ['number', 'phone', 'email'] as const;
const MOST_OFFERED = 3;

/** "Austin" and "Austin, TX" don't tell two people apart; "Portland, OR" and "Portland, ME" do. */
const placeOf = perRow(({ hometown }: Pnm | Entry) => (hometown ? `${foldName(hometown)} ` : ''));

function agreements(entry: Entry, pnm: Pnm): number {
  const [ours, theirs] = [keysOf(entry), keysOf(pnm)];
  return IDENTIFIERS.filter((key) => ours[key] !== null && ours[key] === theirs[key]).length;
}

const couldBeOnePlace = (a: string, b: string) => a.startsWith(b) || b.startsWith(a);

/** Which identifiers someone has, a bit for each. */
const identifiersOf = (person: Pnm | Entry) =>
  IDENTIFIERS.reduce((bits, key, bit) => (keysOf(person)[key] ? bits | (1 << bit) : bits), 0);

const EVERY_COMBINATION = Array.from({ length: 2 ** IDENTIFIERS.length }, (_, bits) => bits);

/** Tells the PNMs that some row could be or resemble from the rest, whom an import needn't index. */
export function* sieveFor(entries: readonly Entry[]): Steps<(pnm: Pnm) => boolean> {
  const sought = new Set<string>();
  yield* mapInSteps(entries, (entry) => cluesOf(entry).forEach((clue) => sought.add(clue.sought)));
  return (pnm) => cluesOf(pnm).some(({ filed }) => sought.has(filed));
}

const filesOf = perRow((person: Pnm | Entry) => {
  const keys = keysOf(person);
  const { name, number } = keys;
  const exact = IDENTIFIERS.filter((key) => keys[key]).map(
    (key) => `${name}\n${key}\n${keys[key]}`,
  );
  return { name: `name\n${name}`, number: number ? `number\n${number}` : '', exact };
});

function allFilesOf(person: Pnm | Entry): string[] {
  const { name, number, exact } = filesOf(person);
  return [`${name}\n${identifiersOf(person)}`, ...exact, ...(number ? [number] : [])];
}

/** The chapter's PNMs as the import has left them so far, indexed to say who a row is. */
export function rosterOf() {
  const everyone = new Map<string, Known>();
  const files = new Map<string, Set<Known>>();
  const lookalikes = duplicateIndex<Pnm | Entry>();
  const describes = new Map<Pnm | Entry, Known>();
  const filed = (file: string) => [...(files.get(file) ?? [])];

  /**
   * Adds someone, or files them anew under what a row has changed. A new PNM has the same keys as
   * the row that it is made from, and that row's are already worked out.
   */
  function put(known: Known, pnm: Pnm, madeFrom?: Entry): void {
    if (everyone.has(pnm.id))
      for (const file of allFilesOf(known.pnm)) files.get(file)?.delete(known);
    known.pnm = pnm;
    everyone.set(pnm.id, known);
    const person = madeFrom ?? pnm;
    for (const file of allFilesOf(person))
      files.set(file, (files.get(file) ?? new Set()).add(known));
    lookalikes.add(person);
    describes.set(person, known);
  }

  function likenessesOf(entry: Entry): Likeness[] {
    const found = new Map<Known, string>();
    for (const duplicate of lookalikes.find(entry)) {
      const known = describes.get(duplicate.person);
      if (known && !found.has(known)) found.set(known, describeLikeness(duplicate));
    }
    return Array.from(found, ([known, reason]) => ({ known, reason })).slice(0, MOST_OFFERED);
  }

  const unclear = (why: string, among: Known[], reason: string): Match => ({
    kind: 'unclear',
    why,
    likenesses: among.slice(0, MAX_PER_CLUE).map((known) => ({ known, reason })),
  });

  function namesakesOf(entry: Entry): Known[] {
    const { name, exact } = filesOf(entry);
    const agreeing = [...new Set(exact.flatMap(filed))];
    if (agreeing.length === 0) {
      // None is equal, so any identifier that both have would be a conflict.
      return EVERY_COMBINATION.filter((bits) => (bits & identifiersOf(entry)) === 0)
        .flatMap((bits) => filed(`${name}\n${bits}`))
        .filter(({ pnm }) => couldBeOnePlace(placeOf(pnm), placeOf(entry)));
    }
    const most = Math.max(...agreeing.map(({ pnm }) => agreements(entry, pnm)));
    return agreeing.filter(({ pnm }) => agreements(entry, pnm) === most);
  }

  function match(entry: Entry): Match {
    const hasName = keysOf(entry).name !== null;
    const namesakes = hasName ? namesakesOf(entry) : [];
    if (namesakes.length > 1) {
      return unclear(`${namesakes.length} PNMs have this name`, namesakes, 'Same name');
    }
    if (namesakes[0]) return { kind: 'same', known: namesakes[0] };

    const holders = filed(filesOf(entry).number);
    const part = foldName(entry.firstName || entry.lastName);
    const [holder] = holders;
    if (!hasName && holder && holders.length === 1) {
      const parts = [holder.pnm.firstName, holder.pnm.lastName].map(foldName);
      if (part === '' || parts.includes(part)) return { kind: 'same', known: holder };
    }
    // A number that repeats within the file is a typo or a count per group, and loses nobody.
    const rivals = hasName ? holders.filter(({ before }) => before?.pnmNumber) : holders;
    if (rivals.length > 0) {
      const whose =
        rivals.length > 1 ? 'several PNMs' : rivals.map(({ pnm }) => fullName(pnm)).join();
      return unclear(`Number ${entry.pnmNumber} belongs to ${whose}`, rivals, 'Same PNM number');
    }
    return { kind: 'new', likenesses: hasName ? likenessesOf(entry) : [] };
  }

  /** Another PNM who has the number that this row would give to `known`. */
  const otherHolder = (entry: Entry, known: Known): Known | undefined =>
    filed(filesOf(entry).number).find((holder) => holder !== known);

  const putStored = (pnm: Pnm) => put({ key: pnm.id, pnm, before: pnm, row: null }, pnm);

  return { put, putStored, match, otherHolder, everyone };
}
