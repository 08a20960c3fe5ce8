import { tidyLine } from '../common/fields';
import { fold, PLAIN_WORDS } from '../common/fold';

type Typed = string | null | undefined;

/** What tells one person from another: a stored PNM, a spreadsheet row or a half-filled form. */
export interface Person {
  id?: string | undefined;
  firstName?: Typed;
  lastName?: Typed;
  phone?: Typed;
  email?: Typed;
  pnmNumber?: Typed;
}

const SHORTEST_PHONE = 7;

/** A name as it is compared: "O’Dell-Ruiz, Jr." is "odell ruiz jr". */
export function foldName(name: Typed): string {
  if (!name) return '';
  if (PLAIN_WORDS.test(name)) return name.toLowerCase();
  return fold(
    tidyLine(name)
      .replace(/[.´]/g, '')
      .replace(/[-‐‑–,]/g, ' '),
  );
}

/** The whole name, wherever it was split. Null until both parts are there. */
export function nameKey({ firstName, lastName }: Person): string | null {
  const first = foldName(firstName);
  const last = foldName(lastName);
  return first && last ? `${first} ${last}` : null;
}

/** Also drops the "(0)" of "+44 (0)20 …", which is not dialled either. */
export const withoutExtension = (phone: string): string =>
  phone
    .normalize('NFKC')
    .replace(/(\d\s?,?\s?)(?:x|ext|#).*/is, '$1')
    .replace('(0)', '');

/** The digits to dial, without an extension, the US country code or the prefix for abroad. */
export function phoneKey(phone: Typed): string | null {
  const digits = withoutExtension(phone ?? '')
    .replace(/\D/g, '')
    .replace(/^(?:011|00)(?=\d{9})/, '')
    .replace(/^1(?=\d{10}$)/, '');
  return digits.length < SHORTEST_PHONE ? null : digits;
}

export const emailKey = (email: Typed): string | null =>
  tidyLine(email ?? '').toLowerCase() || null;

/** "#007" and "7" are one number, because spreadsheets drop leading zeros. */
export const numberKey = (pnmNumber: Typed): string | null =>
  foldName(pnmNumber)
    .replace(/[# ]/g, '')
    .replace(/^0+(?=\d)/, '') || null;

/** Remembers what is worked out from a row. A changed row is a new object, so none goes stale. */
export function perRow<Row extends object, Value>(derive: (row: Row) => Value) {
  const known = new WeakMap<Row, Value>();
  return (row: Row): Value => {
    let value = known.get(row);
    if (value === undefined) known.set(row, (value = derive(row)));
    return value;
  };
}

export const keysOf = perRow((person: Person) => ({
  name: nameKey(person),
  phone: phoneKey(person.phone),
  email: emailKey(person.email),
  number: numberKey(person.pnmNumber),
}));
