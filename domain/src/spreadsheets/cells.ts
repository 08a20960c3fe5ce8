import { tidyLine } from '../common/fields';
import * as fields from '../pnms/fields';
import type { Pnm } from '../pnms/schema';
import type { ValueField } from './targets';

const PLACEHOLDER =
  /^(?:n\/?a|n\.a\.|none|null|nan|unknown|tb[ad]|no|#(?:n\/a|name\?|[a-z/0]+!)|[-–—_.?]+)$/i;
const SHORTENED_NUMBER = /^\d(?:[.,]\d+)?e\+?\d+$/i;

/** What people type to say that a cell is empty, or the error that a formula left there. */
export const isPlaceholder = (cell: string): boolean => PLACEHOLDER.test(cell);

/** Undoes number formatting, as in "2030.0" and "2,030.00". */
const plainDigits = (cell: string) =>
  cell
    .replace(/^(\d+|\d{1,3}(?:,\d{3})+)[.,]00?$/, '$1')
    .replace(/^\d{1,3}(?:,\d{3})+$/, (grouped) => grouped.replace(/,/g, ''));

const withoutExponent = (cell: string) =>
  /^\d\.\d+e\+0[0-2]$/i.test(cell) ? String(Number(cell)) : cell;

const asciiDigits = (cell: string) => cell.replace(/[０-９．]/g, (wide) => wide.normalize('NFKC'));

const TERM = /^(?:class of|c\/o|spring|summer|fall|autumn|winter|may|june?|aug\w*|dec\w*)\.?,? ?/i;
const DATE = /^(?:(\d{4})-\d\d-\d\d\b.*|(?:\d\d?\/){1,2}(\d{4}))$/;

const UNWRAP: Partial<Record<ValueField, (cell: string) => string>> = {
  pnmNumber: (cell) => plainDigits(withoutExponent(cell)),
  email: (cell) => cell.replace(/^mailto:/i, '').replace(/^[^<]*<([^<>]+)>$/, '$1'),
  phone: (cell) => plainDigits(cell.replace(/^(?:'|tel:)| ?\(?(?:cell|mobile)\)?$/gi, '')),
  gradYear: (cell) =>
    plainDigits(cell)
      .replace(TERM, '')
      .replace(DATE, '$1$2')
      .replace(/^(\d)[ .’'](\d{3})$/, '$1$2'),
  gpa: (cell) =>
    withoutExponent(cell)
      .replace(/ ?\(?(?:uw|unweighted)\)?$/i, '')
      .replace(/ ?(?:\/|out of) ?4(?:[.,]0+)?$/i, ''),
};

export type CellReading<Field extends ValueField> = { value: Pnm[Field] } | { problem: string };

/** Reads a cell by the rules of the PNM form, once a spreadsheet's decoration is off. */
export function readCell<Field extends ValueField>(field: Field, cell: string): CellReading<Field> {
  const typed = isPlaceholder(cell) ? '' : asciiDigits(tidyLine(cell));
  // Its digits could pass for a real number, but the last of them are gone.
  if (field === 'phone' && SHORTENED_NUMBER.test(typed)) {
    return { problem: 'The spreadsheet rounded this number. Format its column as text' };
  }
  const { data, error } = fields[field].safeParse(UNWRAP[field]?.(typed) ?? typed);
  return error ? { problem: error.issues[0]?.message ?? '' } : { value: data as Pnm[Field] };
}

const QUOTED_OR_BARE_TAG = /"((?:[^"]|"")+)"|[^,;\s][^,;\n]*/g;

/** A tag that holds a separator is quoted, so that it comes back whole. */
export const writeTags = (tags: readonly string[]): string =>
  tags.map((tag) => (/[,;"]/.test(tag) ? `"${tag.replace(/"/g, '""')}"` : tag)).join(', ');

export const readTags = (cell: string): string[] =>
  Array.from(cell.matchAll(QUOTED_OR_BARE_TAG), ([bare, quoted]) =>
    tidyLine(quoted?.replace(/""/g, '"') ?? bare),
  );

/** Text that a spreadsheet program would run, or that already looks like such text guarded. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** CSV has no cell types, so a leading apostrophe is what keeps `=1+1` text. */
export const guardFormula = (cell: string): string => (FORMULA.test(cell) ? `'${cell}` : cell);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
