import * as z from 'zod';
import { Refusal } from '../api/refusal';
import { email, line, text, tidyLine } from '../common/fields';
import { gpa, gradYear, phone } from '../pnms/fields';
import { PROFILE_FIELDS } from './profile';
import type { Answers, FormField } from './schema';

const NUMBER_MESSAGE = 'Enter a number, like 3 or 2.5';
const OPTION_MESSAGE = 'Choose from the options listed';

const number = z.union(
  [
    z.number(),
    z
      .string()
      .trim()
      .regex(/^-?(?:\d{1,15}|\d{0,15}\.\d{1,15})$/, NUMBER_MESSAGE)
      .transform(Number),
  ],
  NUMBER_MESSAGE,
);

function schemaOf({ key, label, type, options }: FormField): z.ZodType {
  const option = z
    .string(OPTION_MESSAGE)
    .overwrite(tidyLine)
    .refine((chosen) => options.includes(chosen), OPTION_MESSAGE);

  switch (type) {
    case 'short text':
      return line(label, 200);
    case 'long text':
      return text(label, 2000);
    case 'choice':
      return option;
    case 'multi-choice':
      // A page sends a single ticked box as text.
      return z.preprocess(
        (chosen) => [...new Set([chosen].flat())].slice(0, options.length + 1),
        z.array(option),
      );
    case 'number':
      // A GPA or a year is read as the app reads it, so that "3,5" and "'30" pass.
      return key === 'gpa' ? gpa : key === 'gradYear' ? gradYear : number;
    case 'email':
      return email;
    case 'phone':
      return phone;
  }
}

const isBlank = (value: unknown): boolean =>
  typeof value === 'string'
    ? tidyLine(value) === ''
    : value === undefined || value === null || (Array.isArray(value) && value.length === 0);

/** The answers as they are stored. A refusal has a message for each field at fault, by its key. */
export function checkAnswers(fields: readonly FormField[], sent: Record<string, unknown>): Answers {
  // Maps, because a key may be "constructor".
  const given = new Map(Object.entries(sent));
  const answers = new Map();
  const errors = new Map<string, string>();

  for (const field of fields) {
    const { key, label, required } = field;
    if (isBlank(given.get(key))) {
      if (required) errors.set(key, `${label} is required`);
      continue;
    }
    const read = schemaOf(field).safeParse(given.get(key));
    const error = read.error ?? PROFILE_FIELDS.get(key)?.schema.safeParse(read.data).error;
    const [issue] = error?.issues ?? [];
    if (issue) errors.set(key, issue.message);
    else answers.set(key, read.data);
  }

  const [first] = errors.values();
  if (first) throw new Refusal(400, 'invalid', first, Object.fromEntries(errors));
  return Object.fromEntries(answers);
}
