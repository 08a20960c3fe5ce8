import { isParticle, isSecondGivenName, splitName, type Name } from '../capture/names';
import { fold } from '../common/fold';
import { familiarity } from './common-names';
import { isClassStanding, isNameLike, mostly } from './shapes';
import { valuesIn, type Table } from './table';
import type { Target } from './targets';

/** "Ava Stone" or "Stone, Ava", and not "Mary Kate" or "van den Berg". */
export function isWholeName(cell: string): boolean {
  const [first = '', ...others] = cell.split(/\s+/);
  if (cell.includes(',')) return true;
  return others.length > 0 && !isParticle(first) && !others.every(isSecondGivenName);
}

/** The columns that a name might be in. */
type Reading = readonly [whole: number] | readonly [first: number, last: number];

function nameIn(cells: readonly string[], reading: Reading): Name {
  const [firstName = '', lastName] = reading.map((column) => (cells[column] ?? '').slice(0, 100));
  return lastName === undefined ? splitName(firstName) : { firstName, lastName };
}

/** An email like "ava…" or "astone" counts for less than a known name, as "stonea" occurs too. */
function evidenceFor(sample: Table, reading: Reading): number {
  return sample.reduce((points, { cells }) => {
    const name = nameIn(cells, reading);
    const [first, last] = [fold(name.firstName), fold(name.lastName)];
    if (first === '' || last === '') return points;
    const email = fold(cells.find((cell) => cell.includes('@')) ?? '');
    const startsEmail = email.startsWith(first) || email.startsWith(first.charAt(0) + last);
    return points + familiarity(name) + (startsEmail ? 0.5 : 0);
  }, 0);
}

/** The lead, in points a row, that a reading needs over a more usual one. */
const CLEAR_LEAD = 0.25;
const MOST_CONSIDERED = 4;

/** The name column, or the two of them, among columns that hold nothing else. */
export function guessNames(sample: Table, free: readonly number[]): Map<number, Target> {
  const columns = free
    .filter((column) => {
      const cells = valuesIn(sample, column);
      return (
        cells.length * 2 >= sample.length &&
        mostly(cells, (cell) => isNameLike(cell) && !isClassStanding(cell))
      );
    })
    .slice(0, MOST_CONSIDERED);

  // The most usual first: from the left, and the first name before the last.
  const [usual, ...others] = columns.flatMap((column, at): Reading[] => {
    const isWhole = columns.length === 1 || mostly(valuesIn(sample, column), isWholeName);
    const pairs = columns.slice(at + 1).flatMap((later): Reading[] => [
      [column, later],
      [later, column],
    ]);
    return isWhole ? [[column], ...pairs] : pairs;
  });
  if (!usual) return new Map();
  let best = { reading: usual, points: evidenceFor(sample, usual) };
  for (const reading of others) {
    const points = evidenceFor(sample, reading);
    if (points - best.points >= sample.length * CLEAR_LEAD) best = { reading, points };
  }

  const [first, last] = best.reading;
  if (last === undefined) return new Map([[first, 'fullName']]);
  return new Map([
    [first, 'firstName'],
    [last, 'lastName'],
  ]);
}
