import { isPossiblePhoneNumber } from 'libphonenumber-js';
import * as z from 'zod';
import {
  email as anyEmail,
  line,
  nullableLine,
  requiredLine,
  text,
  tidyLine,
} from '../common/fields';

const PHONE_MESSAGE = 'Enter a phone number with its area code';
const GPA_MESSAGE = 'GPA must be 0.00–4.00';
const YEAR_MESSAGE = 'Graduation year must be a year like 2030';

export const MAX_TAGS = 30;
export const MAX_DETAILS = 60;

/** Most numbers are written like this, and the library takes long to agree that they will do. */
const TEN_DIGITS = /^(?:[2-9]\d\d|\([2-9]\d\d\))[ .-]?\d{3}[ .-]?\d{4}$/;

/** Kept as typed. Possible and not "valid", because made-up area codes such as 555 get typed. */
export const phone = nullableLine('Phone', 40).refine(
  (typed) => typed === null || TEN_DIGITS.test(typed) || isPossiblePhoneNumber(typed, 'US'),
  PHONE_MESSAGE,
);

export const email = nullableLine('Email', 254).pipe(anyEmail.nullable());

/** A number as a program sends it or as a person types it; blank is null. */
const typedNumber = (message: string, read: (typed: string) => number) =>
  z.union([z.number(), z.string(), z.null()], message).transform((value) => {
    if (typeof value !== 'string') return value;
    const typed = tidyLine(value);
    return typed === '' ? null : read(typed);
  });

const readDecimal = (typed: string) =>
  /^\d*(?:[.,]\d*)?$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;

export const gpa = typedNumber(GPA_MESSAGE, readDecimal).pipe(
  z
    .number(GPA_MESSAGE)
    .min(0, GPA_MESSAGE)
    .max(4, GPA_MESSAGE)
    // toFixed first, because 3.005 × 100 is 300.4999… in floating point.
    .transform((value) => Math.round(Number((value * 100).toFixed(6))) / 100)
    .nullable(),
);

function readYear(typed: string): number {
  const digits = /^['‘’]?(\d{2}|\d{4})$/.exec(typed)?.[1];
  return Number(digits?.padStart(4, '20'));
}

export const gradYear = typedNumber(YEAR_MESSAGE, readYear).pipe(
  z.int(YEAR_MESSAGE).min(1990, YEAR_MESSAGE).max(2099, YEAR_MESSAGE).nullable(),
);

export const pnmNumber = nullableLine('PNM number', 20).transform(
  (typed) => typed?.replace(/^#\s*/, '') || null,
);

export const tags = z
  .array(line('A tag', 40), 'Tags must be a list')
  .max(MAX_TAGS, `Use at most ${MAX_TAGS} tags`)
  .transform((list) => list.filter(Boolean));

export const details = z
  .array(z.object({ label: requiredLine('Label', 200), value: text('A detail', 2000) }))
  .max(MAX_DETAILS, `Keep at most ${MAX_DETAILS} details`);

export const firstName = requiredLine('First name', 80);
export const lastName = requiredLine('Last name', 80);
export const hometown = nullableLine('Hometown', 100);
export const major = nullableLine('Major', 100);
