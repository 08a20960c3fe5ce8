import { isPlaceholder, readCell } from './cells';
import type { Target, ValueField } from './targets';

const reads = (field: ValueField) => (cell: string) => {
  const reading = readCell(field, cell);
  return 'value' in reading && reading.value !== null;
};
const [readsAsEmail, readsAsPhone, readsAsYear] = [
  reads('email'),
  reads('phone'),
  reads('gradYear'),
];

const isText = (cell: string) => /\p{L}/u.test(cell) && !/^(?:yes|y|n|x|true|false)$/i.test(cell);

export const isClassStanding = (cell: string): boolean =>
  /^(?:fresh(?:m[ae]n)?|frosh|soph(?:omore)?|junior|senior|transfer|(?:first|second|\d\w\w)[ -]year)$/i.test(
    cell,
  );

export const isNameLike = (cell: string): boolean =>
  isText(cell) &&
  /^[\p{L}\p{M}][\p{L}\p{M}\s.,'’"“”()-]{0,80}$/u.test(cell) &&
  cell.split(/\s+/).length <= 6;

/** What the cells of a column look like when it holds each field. Any other field is text. */
const SHAPES: Partial<Record<Target, (cell: string) => boolean>> = {
  email: (cell) => cell.includes('@') && readsAsEmail(cell),
  // Dates and times have as many digits as a phone number.
  phone: (cell) => /\d{3}/.test(cell) && !/^\d{4}-\d\d-|[:/]\d/.test(cell) && readsAsPhone(cell),
  gradYear: (cell) => /\d{4}|\d.\d{3}|['‘’]\d\d|^[23]\d$/.test(cell) && readsAsYear(cell),
  gpa: (cell) => /^[0-5](?:[.,]\d+(?:E\+00)?)?(?: ?\/ ?4.*)?$/.test(cell),
  pnmNumber: (cell) => /^#? ?[a-z]{0,3}-?\d{1,7}(?:[.,]0+|\.\d+e\+0[0-2])?$/i.test(cell),
  fullName: isNameLike,
};

export const hasShape = (target: Target, cell: string): boolean => (SHAPES[target] ?? isText)(cell);

/** Whether over half of the cells that say something pass the test. */
export function mostly(cells: readonly string[], test: (cell: string) => boolean): boolean {
  const meant = cells.filter((cell) => !isPlaceholder(cell));
  return meant.filter(test).length * 2 > meant.length;
}

export const looksLike = (target: Target, cells: readonly string[]): boolean =>
  mostly(cells, (cell) => hasShape(target, cell));

export const isContact = (cell: string): boolean =>
  hasShape('email', cell) || hasShape('phone', cell);
