import { meaningsOf } from './headers';
import { hasShape, isContact, mostly } from './shapes';
import type { Table } from './table';

const NAME_THEN_MORE = /^\p{L}[\p{L}'’.-]* .*(?:[\d@#]|\b(?:from|likes|loves|major)\b)/u;

/** A name with more after it in the same cell, as in "Ava Stone 202-555-0101 from Austin". */
export const isWholeLine = (cell: string): boolean => NAME_THEN_MORE.test(cell.slice(0, 200));

/**
 * Whether commas are a person's punctuation and not the edges of cells.
 * `split` is the text cut at its commas, and `lines` is the same text uncut.
 */
export function isTypedByHand(split: Table, lines: Table): boolean {
  const texts = lines.map(({ cells }) => cells.join(''));
  // Programs put no space after a comma, and quote the cells that hold one.
  if (texts.some((text) => /^"|, ?"|,,|,$/.test(text))) return false;
  if (
    !mostly(
      texts.filter((text) => text.includes(',')),
      (text) => text.includes(', '),
    )
  )
    return false;

  const header = split.find(
    ({ cells }) =>
      cells.every((cell) => !isContact(cell)) &&
      cells.some((cell) => meaningsOf(cell).some(({ target }) => target.endsWith('Name'))),
  );
  if (header) return header.cells.length === 1;

  const firstCells = split.map(({ cells }) => cells[0] ?? '');
  if (mostly(firstCells, (cell) => hasShape('pnmNumber', cell))) return false;
  const widths = new Set(split.map(({ cells }) => cells.length));
  return widths.size > 1 || widths.has(2) || firstCells.some(isWholeLine);
}

const PLACE_IN_LIST = /^ *(\d{1,4})[.)] +/;

/** Takes the "1.", "2.", "3." off a numbered list, or they would pass for PNM numbers. */
export function withoutNumbering(text: string): string {
  // A quoted cell may hold a numbered list of its own.
  if (!/^ *1[.)] /m.test(text) || /(?:^|[,;\t])"/m.test(text)) return text;
  const lines = text.split('\n');
  const places = lines.flatMap((line) => PLACE_IN_LIST.exec(line)?.[1] ?? []);
  const countsUp = places.every((place, at) => Number(place) === at + 1);
  return countsUp ? lines.map((line) => line.replace(PLACE_IN_LIST, '')).join('\n') : text;
}
