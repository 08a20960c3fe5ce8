import { invalid } from '../api/refusal';
import { tidyLine } from '../common/fields';
import { fold } from '../common/fold';
import { isPlaceholder } from './cells';
import { recogniseColumns } from './columns';
import { exportMapping } from './export';
import { guessTarget } from './guess';
import { meaningsOf } from './headers';
import type { ImportOptions } from './schema';
import { isContact, looksLike } from './shapes';
import {
  MAX_COLUMNS,
  MAX_ROWS,
  SAMPLE_ROWS,
  tooManyColumns,
  tooManyRows,
  valuesIn,
  widthOf,
  type Table,
  type TableRow,
} from './table';
import { isWholeLine } from './typed-lines';
import { identifiesPeople, isRepeatable, TARGET_LABELS, type Target } from './targets';

/** Where the people are in a table, and what each column says about them. */
export interface Layout {
  headerRow: number | null;
  /** The rows at the top that hold a title or instructions. */
  titleRows: number[];
  headers: string[];
  mapping: Target[];
  body: Table;
  /** This app wrote the file, so its cells are taken exactly as they are. */
  isExport: boolean;
}

const HEADING_WORD =
  /\b(?:pnm|rush|lists?|sheet|updated|spring|fall|group|party|round|chapter|\d+)\b/g;

const NO_SURNAME = /\b(?:pnms|recruitment|rosters?|report|export(?:ed)?|generated)\b/;

/** A lone cell like "Spring 2027" or "Group 2". One such word could be a surname. */
export function isHeading({ cells }: TableRow): boolean {
  const [text, ...others] = cells.filter(Boolean);
  if (text === undefined || others.length > 0 || /@|\d{3}\D{0,2}\d{4}/.test(text)) return false;
  const words = fold(text.slice(0, 200));
  const cues = words.match(HEADING_WORD) ?? [];
  return (
    /^(?:sep=|# \D|```)/.test(words) ||
    NO_SURNAME.test(words) ||
    (cues.length > 1 && /\D/.test(cues.join('')) && !isWholeLine(words.replace(HEADING_WORD, '')))
  );
}

const isWords = (cell: string) => cell !== '' && !/[\d@]/.test(cell) && !isPlaceholder(cell);

/** How much a row looks like the header of the rows under it. Below 2 it is not one. */
function headerScore(row: TableRow, below: Table): number {
  const cells = row.cells.slice(0, MAX_COLUMNS);
  const meanings = cells.flatMap((cell) => meaningsOf(cell)[0] ?? []);
  if (cells.some(isContact) || (isHeading(row) && meanings.length === 0)) return 0;
  // A lone cell over several columns is a title, even if it says "PNMs".
  if (cells.length === 1 && below.every((other) => other.cells.length > 2)) return 0;
  const named = cells.map((cell, column) => {
    const [meaning] = meaningsOf(cell);
    if (!meaning) return 0;
    const { target, needsProof, strength } = meaning;
    // "No" over numbers is a header, but elsewhere it is someone's answer.
    const isSure = strength === 4 || looksLike(target, valuesIn(below, column));
    if (target.endsWith('Name') || (target === 'pnmNumber' && isSure)) return 2;
    return needsProof ? 0.5 : 1;
  });
  // Words above emails, phones or numbers are a header in any language.
  const misfits = cells.filter((cell, column) => {
    const target = isWords(cell) ? guessTarget(valuesIn(below, column)) : null;
    return target !== null && !['hometown', 'major', 'interests'].includes(target);
  });
  return named.reduce((sum: number, score) => sum + score, misfits.length);
}

const ROWS_OF_PROOF = 8;

function findHeader(table: Table): TableRow | undefined {
  const top = table.slice(0, SAMPLE_ROWS);
  let best: { row?: TableRow; score: number } = { score: 1.9 };
  for (const [index, row] of top.entries()) {
    // Below the first rows, only words that we know make a header: the rest are people.
    const isKnown = row.cells.slice(0, MAX_COLUMNS).some((cell) => meaningsOf(cell).length > 0);
    if (!isKnown && top.slice(0, index).some((above) => !isHeading(above))) continue;
    const score = headerScore(row, table.slice(index + 1, index + 1 + ROWS_OF_PROOF));
    if (score > best.score) best = { row, score };
    if (best.score >= 4) break;
  }
  return best.row;
}

function splitTitles(table: Table, header: TableRow | undefined) {
  // Sorting a sheet can leave people above its header.
  const isPerson = ({ cells }: TableRow) =>
    cells.filter(Boolean).length > 2 || (cells.length > 1 && cells.some(isContact));
  const firstPerson = table.findIndex((row) =>
    header ? row === header || isPerson(row) : !isHeading(row),
  );
  const titles = table.slice(0, Math.max(0, firstPerson));
  return { titles, body: table.slice(titles.length).filter((row) => row !== header) };
}

function chosenMapping(
  recognised: Target[],
  headers: string[],
  chosen: NonNullable<ImportOptions['mapping']>,
): Target[] {
  const byHeader = new Map(Object.entries(chosen).map(([header, to]) => [fold(header), to]));
  const given = headers.map((header, column) =>
    Array.isArray(chosen) ? chosen[column] : byHeader.get(fold(header)),
  );
  const twice = given.find((to, at) => to && !isRepeatable(to) && given.indexOf(to) < at);
  if (twice) throw invalid('mapping', `Only one column can be "${TARGET_LABELS[twice]}"`);
  return recognised.map(
    (target, column) =>
      given[column] ?? (given.includes(target) && !isRepeatable(target) ? 'detail' : target),
  );
}

export function layoutOf(
  table: Table,
  stages: readonly string[],
  { headerRow, mapping: chosen }: Pick<ImportOptions, 'headerRow' | 'mapping'> = {},
): Layout {
  const header =
    headerRow === undefined ? findHeader(table) : table.find(({ number }) => number === headerRow);
  const { titles, body } = splitTitles(table, header);
  const width = Math.max(widthOf(body), header?.cells.length ?? 0);
  if (body.length > MAX_ROWS) throw tooManyRows();
  if (width > MAX_COLUMNS) throw tooManyColumns();

  const headers = Array.from({ length: width }, (_, at) => tidyLine(header?.cells[at] ?? ''));
  const recognised = recogniseColumns(headers, body.slice(0, SAMPLE_ROWS), stages);
  return {
    headerRow: header?.number ?? null,
    titleRows: titles.map(({ number }) => number),
    headers,
    mapping: chosen ? chosenMapping(recognised, headers, chosen) : recognised,
    body,
    isExport: exportMapping(headers) !== null,
  };
}

function rosterScore(table: Table): number {
  const top = table
    .slice(0, SAMPLE_ROWS)
    .map((row) => ({ ...row, cells: row.cells.slice(0, MAX_COLUMNS) }));
  const { mapping, body, headerRow } = layoutOf(top, []);
  if (body.length === 0) return Math.min(table.length, 0.5);
  const fields = new Set(mapping.filter((target) => target !== 'detail')).size;
  return fields + (identifiesPeople(mapping) ? 2 : 0) + (headerRow === null ? 0 : 1);
}

/** Which of a workbook's tabs, or of the ways to split a text, looks most like a list of PNMs. */
export function bestTable(tables: readonly Table[]): number {
  const scores = tables.length > 1 ? tables.map(rosterScore) : [0];
  return scores.indexOf(Math.max(...scores));
}
