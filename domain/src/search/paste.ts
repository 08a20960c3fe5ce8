import { isSuffix, splitName } from '../capture/names';
import { tidyLine } from '../common/fields';
import { groupBy, uniqueBy } from '../common/lists';
import { duplicateIndex, MAX_PER_CLUE } from '../duplicates/find';
import { foldName, keysOf, numberKey, phoneKey, type Person } from '../duplicates/keys';

export interface PastedSelection<Row> {
  /** Each once, in the order pasted. */
  found: Row[];
  /** Entries that fit several people or only resemble someone. None of these is selected. */
  ambiguous: { text: string; candidates: Row[] }[];
  notFound: string[];
}

interface Outcome<Row> {
  text: string;
  sure: boolean;
  people: Row[];
}

// The place in a numbered list is no PNM number: "1. 112" must not select PNM 1.
const BULLET = /^(?:[-*•–] ?|\d{1,4}[.)] (?=\p{L}|#|\d+(?: \D|$)))/u;
const DECORATION = /["“”\u2600-\u27bf\u2b50\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff]/g;
const SEPARATOR = / (?:and|&) |\||(?<=\d)\/(?=\d)/gi;
const EMAIL = /[^\s<>(),;]{1,64}@[^\s<>(),;]{1,255}/;
const NUMBER_LABEL = /\b(?:pnm|no\.|number) ?(?=#|\d)|# (?=\d)/gi;
const isNumber = (word: string) => /\d/.test(word) && !word.includes('@') && !isSuffix(word);
const wordsIn = (text: string) => text.split(/[\s()]+/).filter((word) => /[^-–:,#]/.test(word));

function resolverFor<Row extends Person>(pnms: readonly Row[]) {
  const index = duplicateIndex(pnms);
  const byNumber = groupBy(pnms, (pnm) => keysOf(pnm).number ?? '');
  const byFirstName = groupBy(pnms, (pnm) => foldName(pnm.firstName));
  const byLastName = groupBy(pnms, (pnm) => foldName(pnm.lastName));
  const sharing = (person: Person) => index.find(person).map((match) => match.person);

  function named(text: string): Omit<Outcome<Row>, 'text'> {
    const matches = index.find(splitName(text));
    const exact = matches.filter(({ certainty }) => certainty === 'same');
    if (exact.length > 0) return { sure: true, people: exact.map(({ person }) => person) };
    const part = foldName(text);
    const people = [byFirstName, byLastName].flatMap(
      (group) => group.get(part)?.slice(0, MAX_PER_CLUE) ?? [],
    );
    return { sure: false, people: [...matches.map(({ person }) => person), ...people] };
  }

  return (text: string): Outcome<Row> => {
    if (text.includes('@'))
      return { text, sure: true, people: sharing({ email: EMAIL.exec(text)?.[0] }) };
    if (isPhone(text)) {
      const people = sharing({ phone: text });
      if (people.length > 0) return { text, sure: true, people };
    }
    const words = wordsIn(text.replace(NUMBER_LABEL, ''));
    const number = numberKey(
      words
        .filter(isNumber)
        .join('')
        .replace(/:|\.0+$/g, ''),
    );
    const name = words.filter((word) => !isNumber(word)).join(' ');
    const numbered = (number && byNumber.get(number)?.slice(0, MAX_PER_CLUE)) || [];
    if (!name) return { text, sure: true, people: numbered };

    const byName = named(name);
    if (numbered.length === 0) return { text, ...byName };
    const both = numbered.filter((person) => byName.people.includes(person));
    if (both.length > 0) return { text, sure: true, people: both };
    return { text, sure: false, people: [...numbered, ...byName.people] };
  };
}

const isPhone = (text: string) =>
  phoneKey(text) !== null &&
  /^(?:\+[\d ().-]+|1?[ .-]?\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4})$/.test(text);

/** A spreadsheet's row is one person. Its later cells, such as a class year, are nobody's number. */
function personInRow(cells: string[], names: string[]): string {
  const [first = '', second = ''] = names;
  const name = /[ @]/.test(first) || second.includes('@') ? [first] : [first, second];
  return tidyLine([...cells.slice(0, 1).filter((cell) => cell !== first), ...name].join(' '));
}

/** A line is one person ("112, Stone, Ava") or a list of them ("112, 113, Ava Stone"). */
function entriesOf(line: string): string[] {
  const cells = line
    .split(/[\t,;]/)
    .map(tidyLine)
    .filter(Boolean);
  const names = cells.filter((cell) => wordsIn(cell).some((word) => !isNumber(word)));
  const numbers = wordsIn(cells.join(' ')).filter(isNumber);
  const wholeNames = names.filter((name) => name.includes(' ') || name.includes('@'));
  const nameParts = names.filter((name) => !isSuffix(name));
  const isOnePerson =
    names.length > 0 && numbers.length <= 1 && nameParts.length <= 2 && wholeNames.length < 2;
  if (isOnePerson) return [tidyLine(line)];
  const isRow = line.includes('\t') && names.length > 0 && wholeNames.length < cells.length;
  if (isRow) return [personInRow(cells, names)];
  if (line.includes(';')) return line.split(';').flatMap(entriesOf);
  return cells.flatMap((cell) => {
    const words = wordsIn(cell.replace(NUMBER_LABEL, ''));
    return words.every(isNumber) && !isPhone(cell) ? words : [cell];
  });
}

/** Finds the PNMs in a pasted list of PNM numbers, names, emails or phones. It never guesses. */
export function selectByPaste<Row extends Person>(
  text: string,
  pnms: readonly Row[],
): PastedSelection<Row> {
  const resolve = resolverFor(pnms);
  const outcomes = text
    .split(/[\r\n]+/)
    .map((line) => line.replace(DECORATION, '').trim().replace(BULLET, '').replace(SEPARATOR, ','))
    .flatMap((line) => {
      const entries = entriesOf(line).map(resolve);
      // "van den Berg, Mary Kate" looks like a list of two until it is looked up.
      const whole = entries.length === 2 ? resolve(tidyLine(line)) : null;
      const isOne = whole?.sure && whole.people.length > 0 && entries.some(({ sure }) => !sure);
      return isOne ? [whole] : entries;
    });

  const found = new Set<Row>();
  const ambiguous: PastedSelection<Row>['ambiguous'] = [];
  const notFound: string[] = [];
  for (const { text, sure, people } of uniqueBy(outcomes, (outcome) => outcome.text)) {
    const [only, ...others] = people;
    if (!only) notFound.push(text);
    else if (sure && others.length === 0) found.add(only);
    else ambiguous.push({ text, candidates: [...new Set(people)] });
  }
  return { found: [...found], ambiguous, notFound };
}
