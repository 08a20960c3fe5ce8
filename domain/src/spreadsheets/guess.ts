import { majorsByForm } from '../capture/majors';
import { isParticle, isSecondGivenName } from '../capture/names';
import { fold } from '../common/fold';
import { givenNamesFor } from '../duplicates/nicknames';
import { knownInterest } from '../interests/reader';
import { wordsOf } from '../search/words';
import { isClassStanding, isNameLike, looksLike, mostly } from './shapes';
import { valuesIn, type Table } from './table';
import type { Target } from './targets';

const isPlace = (cell: string) => /^[\p{L} .'’-]+, ?(?:[A-Z]{2}|D\.C\.)$/u.test(cell);
const isDecimal = (cell: string) => /^\d[.,]\d/.test(cell);
const isFullYear = (cell: string) => /^(?:\D*20[1-4]\d(?:\.0+)?|['‘’]\d\d)$/.test(cell);

/** "Ava Stone" or "Stone, Ava", and not "Mary Kate" or "van den Berg". */
export function isWholeName(cell: string): boolean {
  const [first = '', ...others] = cell.split(/\s+/);
  if (cell.includes(',')) return true;
  return others.length > 0 && !isParticle(first) && !others.every(isSecondGivenName);
}

const isMajor = (cell: string) => majorsByForm().has(wordsOf(cell.slice(0, 100)).join(' '));
const isInterests = (cell: string) =>
  mostly(cell.slice(0, 200).split(/[,;/&\n]/), (item) => knownInterest(item) !== null);

const allDiffer = (cells: string[]) => new Set(cells).size > cells.length * 0.8;

/** The field that a column with no header holds, going by its values. Names are found apart. */
export function guessTarget(cells: string[]): Target | null {
  if (looksLike('email', cells)) return 'email';
  if (looksLike('phone', cells)) return 'phone';
  if (mostly(cells, isFullYear) && new Set(cells).size <= 8) return 'gradYear';
  if (looksLike('gpa', cells) && cells.some(isDecimal)) return 'gpa';
  if (looksLike('pnmNumber', cells) && allDiffer(cells)) return 'pnmNumber';
  if (mostly(cells, isPlace)) return 'hometown';
  // A lone "Art" or "Hunter" is more likely a name.
  if (cells.length > 1 && mostly(cells, isMajor)) return 'major';
  if (cells.length > 1 && mostly(cells, isInterests)) return 'interests';
  return null;
}

const isGivenName = (name: string) =>
  isSecondGivenName(name) || givenNamesFor(name).some((given) => given !== name);

/** The rows where a column holds a known first name, or starts the email as in "ava" or "astone". */
function firstNameEvidence(sample: Table, first: number, last: number): number {
  return sample.filter(({ cells }) => {
    const [name = '', surname = ''] = [first, last].map((column) => fold(cells[column] ?? ''));
    const email = fold(cells.find((cell) => cell.includes('@')) ?? '');
    const startsEmail = email.startsWith(name) || email.startsWith(name.charAt(0) + surname);
    return name !== '' && surname !== '' && (isGivenName(name) || startsEmail);
  }).length;
}

/** The name column, or the two of them, among columns that hold nothing else. */
export function guessNames(sample: Table, free: readonly number[]): Map<number, Target> {
  const [left, right] = free.filter((column) => {
    const cells = valuesIn(sample, column);
    return (
      cells.length * 2 >= sample.length &&
      mostly(cells, (cell) => isNameLike(cell) && !isClassStanding(cell))
    );
  });
  if (left === undefined) return new Map();
  if (right === undefined || mostly(valuesIn(sample, left), isWholeName)) {
    return new Map([[left, 'fullName']]);
  }
  // Some last names are first names too, so one such row doesn't turn the columns round.
  const lead = firstNameEvidence(sample, right, left) - firstNameEvidence(sample, left, right);
  const [first, last] = lead > 1 ? [right, left] : [left, right];
  return new Map([
    [first, 'firstName'],
    [last, 'lastName'],
  ]);
}
