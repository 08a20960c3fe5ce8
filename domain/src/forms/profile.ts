import * as z from 'zod';
import { parseOrRefuse } from '../api/refusal';
import { readInterests } from '../interests/reader';
import { MAX_INTERESTS, typedInterests } from '../interests/schema';
import * as pnm from '../pnms/fields';
import { newPnm, type NewPnm } from '../pnms/schema';
import type { Answer, Answers, FieldType, FormField } from './schema';

export interface ProfileField {
  label: string;
  /** The type that a question about it starts with. */
  type: FieldType;
  /** Takes an answer of any type, and gives the value for the profile. */
  schema: z.ZodType;
}

const answerText = (answer: Answer): string => [answer].flat().join(', ');

const one = (schema: z.ZodType) => z.preprocess(answerText, schema);
const many = (schema: z.ZodType) =>
  z.preprocess((answer: Answer) => [answer].flat().map(String), schema);

// One sentence can hold many interests, and the profile's limit applies once they are read.
const interests = typedInterests.refine((typed) => readInterests(typed).length <= MAX_INTERESTS, {
  error: `List at most ${MAX_INTERESTS} interests`,
  when: ({ issues }) => issues.length === 0,
});

/** What an answer may fill, by key. The stage and the point person are not a stranger's to set. */
export const PROFILE_FIELDS: ReadonlyMap<string, ProfileField> = new Map([
  ['firstName', { label: 'First name', type: 'short text', schema: one(pnm.firstName) }],
  ['lastName', { label: 'Last name', type: 'short text', schema: one(pnm.lastName) }],
  ['phone', { label: 'Phone', type: 'phone', schema: one(pnm.phone) }],
  ['email', { label: 'Email', type: 'email', schema: one(pnm.email) }],
  ['hometown', { label: 'Hometown', type: 'short text', schema: one(pnm.hometown) }],
  ['major', { label: 'Major', type: 'short text', schema: one(pnm.major) }],
  ['gradYear', { label: 'Graduation year', type: 'number', schema: one(pnm.gradYear) }],
  ['gpa', { label: 'GPA', type: 'number', schema: one(pnm.gpa) }],
  ['pnmNumber', { label: 'PNM number', type: 'short text', schema: one(pnm.pnmNumber) }],
  ['interests', { label: 'Interests', type: 'long text', schema: many(interests) }],
  ['tags', { label: 'Tags', type: 'multi-choice', schema: many(pnm.tags) }],
]);

const LONGEST_DETAIL = 2000;

/** The profile that checked answers describe. It refuses those that lack a name. */
export function pnmFromAnswers(fields: readonly FormField[], answers: Answers): NewPnm {
  const given = new Map(Object.entries(answers));
  const filled = [...given].flatMap(([key, answer]) => {
    const target = PROFILE_FIELDS.get(key);
    return target ? [[key, parseOrRefuse(target.schema, answer)]] : [];
  });
  const details = fields.flatMap(({ key, label, showOnProfile }) => {
    const answer = given.get(key);
    if (answer === undefined || !showOnProfile || PROFILE_FIELDS.has(key)) return [];
    return { label, value: answerText(answer).slice(0, LONGEST_DETAIL) };
  });
  return parseOrRefuse(newPnm, { ...Object.fromEntries(filled), details });
}

/** Null where either name is missing, so that no PNM can be made. */
export const nameIn = ({ firstName, lastName }: Answers): string | null =>
  firstName === undefined || lastName === undefined
    ? null
    : `${answerText(firstName)} ${answerText(lastName)}`;

/** Answers in the form's order, then those to questions that it no longer asks. */
export function labelledAnswers(fields: readonly FormField[], answers: Answers) {
  const given = new Map(Object.entries(answers));
  const labels = new Map(fields.map(({ key, label }) => [key, label]));
  return [...new Set([...labels.keys(), ...given.keys()])].flatMap((key) => {
    const answer = given.get(key);
    const label = labels.get(key) ?? PROFILE_FIELDS.get(key)?.label ?? 'A removed question';
    return answer === undefined ? [] : { key, label, text: [answer].flat().join('\n') };
  });
}
