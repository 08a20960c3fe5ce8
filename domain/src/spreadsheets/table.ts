import { Refusal } from '../api/refusal';

export const MAX_ROWS = 5000;
export const MAX_COLUMNS = 200;
export const MAX_BYTES = 10 * 1024 * 1024;

/** How far down a header is looked for, and how many rows are read to guess what a column holds. */
export const SAMPLE_ROWS = 60;

export interface TableRow {
  /** As the spreadsheet program shows it, counting from 1. */
  number: number;
  cells: string[];
}

/** A sheet's rows as trimmed text, without the empty rows or the empty cells that end a row. */
export type Table = TableRow[];

export const unreadable = (message: string): Refusal =>
  new Refusal(400, 'unreadable_file', message);

const tooLarge = (message: string) => new Refusal(413, 'too_large', message);

export const tooManyBytes = (): Refusal =>
  tooLarge('That file holds more than 10 MB. Save just the sheet of PNMs as CSV, or split it');

export const tooManyRows = (): Refusal =>
  tooLarge('That sheet has more than 5,000 rows. Split it and import each part');

export const tooManyColumns = (): Refusal =>
  tooLarge(`That sheet has more than ${MAX_COLUMNS} columns. Delete those you don't need`);

export const tooManyCells = (): Refusal =>
  tooLarge(
    `That workbook reaches far past 5,000 rows or ${MAX_COLUMNS} columns. Copy the PNMs to a new one`,
  );

/** Null for an empty row. */
export function tableRow(number: number, typed: readonly string[]): TableRow | null {
  const cells = typed.map((cell) => cell.trim());
  while (cells.at(-1) === '') cells.pop();
  return cells.length > 0 ? { number, cells } : null;
}

export const widthOf = (table: Table): number =>
  table.reduce((width, { cells }) => Math.max(width, cells.length), 0);

/** The filled cells of one column. */
export const valuesIn = (table: Table, column: number): string[] =>
  table.flatMap(({ cells }) => cells[column] || []);

/** "A" for 0, "AA" for 26. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));
