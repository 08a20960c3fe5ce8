import * as z from 'zod';

/** The id of a stored row. Any plain token passes, so an unknown one answers 404 and not 400. */
export const ref = z.string('An id is required').regex(/^[\w-]{1,64}$/, 'That is not an id');

/** An id chosen by the phone, so that later queued writes can refer to the new row. */
export const ownId = z.uuid('An id must be a UUID').optional();

export const MAX_IDS = 5000;

export const refs = z
  .array(ref, 'Send a list of ids')
  .max(MAX_IDS, `Choose at most ${MAX_IDS} at a time`)
  .transform((ids) => [...new Set(ids)]);

/** The answer to a delete. */
export const removed = z.object({ id: z.string() });

/** A moment with its offset, stored in UTC so that stored times sort as text. */
export const instant = (label: string) =>
  z.iso
    .datetime({
      offset: true,
      error: `${label} must be a date and time, like 2027-01-06T19:00:00Z`,
    })
    .transform((value) => new Date(value).toISOString())
    .refine((stored) => /^\d/.test(stored), `${label} must be within the years 0 to 9999`);

// Control characters, and the invisible direction marks that phones wrap around copied text.
const INVISIBLE =
  /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export const tidyText = (value: string): string => value.replace(INVISIBLE, '').trim();

export const tidyLine = (value: string): string => tidyText(value).replace(/\s+/g, ' ');

const limited = (label: string, max: number, tidy: (value: string) => string) =>
  z
    .string({ error: ({ input }) => `${label} ${input == null ? 'is required' : 'must be text'}` })
    .overwrite(tidy)
    .max(max, `${label} can have at most ${max} characters`);

/** Text that may span lines or be empty. */
export const text = (label: string, max: number) => limited(label, max, tidyText);

/** One line that may be empty. */
export const line = (label: string, max: number) => limited(label, max, tidyLine);

export const requiredLine = (label: string, max: number) =>
  line(label, max).min(1, `${label} is required`);

/** One line, stored as null when blank. */
export const nullableLine = (label: string, max: number) =>
  line(label, max)
    .nullable()
    .transform((value) => value || null);

export const email = requiredLine('Email', 254)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an email like name@school.edu')
  .regex(/\.[^.@]{2,}$/, 'Enter an email like name@school.edu');
