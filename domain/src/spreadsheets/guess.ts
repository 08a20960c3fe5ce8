import { majorsByForm } from '../capture/majors';
import { knownInterest } from '../interests/reader';
import { wordsOf } from '../search/words';
import { looksLike, mostly } from './shapes';
import type { Target } from './targets';

const isPlace = (cell: string) => /^[\p{L} .'’-]+, ?(?:[A-Z]{2}|D\.C\.)$/u.test(cell);
const isDecimal = (cell: string) => /^\d[.,]\d/.test(cell);
const isFullYear = (cell: string) => /^(?:\D*20[1-4]\d(?:\.0+)?|['‘’]\d\d)$/.test(cell);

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
