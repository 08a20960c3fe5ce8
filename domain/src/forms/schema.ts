import * as z from 'zod';
import { line, ownId, requiredLine } from '../common/fields';
import { collection, EXECS } from '../sync/collection';

export const FIELD_TYPES = [
  'short text',
  'long text',
  'choice',
  'multi-choice',
  'number',
  'email',
  'phone',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const MAX_FIELDS = 50;
const MAX_OPTIONS = 50;
export const MAX_RESPONSES = 5000;

const formField = z.object({
  /** Names the answer. A key that is a PNM field, such as `major`, fills that field. */
  key: z.string(),
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: z.array(z.string()),
  /** Makes the answer a detail of the profile, which every member sees. */
  showOnProfile: z.boolean(),
});
export type FormField = z.infer<typeof formField>;

export const interestForm = z.object({
  id: z.string(),
  chapterId: z.string(),
  title: z.string(),
  fields: z.array(formField),
  published: z.boolean(),
  publicSlug: z.string(),
  autoCreatePnm: z.boolean(),
  createdAt: z.string(),
});
export type InterestForm = z.infer<typeof interestForm>;

export const formResponse = z.object({
  id: z.string(),
  formId: z.string(),
  /** By the field's key. A blank answer is left out. */
  answers: z.record(z.string(), z.union([z.string(), z.number(), z.array(z.string())])),
  submittedAt: z.string(),
  pnmId: z.string().nullable(),
});
export type FormResponse = z.infer<typeof formResponse>;
export type Answers = FormResponse['answers'];
export type Answer = Answers[string];

export const formCollections = {
  forms: collection('form', interestForm),
  formResponses: collection('response', formResponse, () => EXECS),
};

export const hasOptions = (type: FieldType): boolean =>
  type === 'choice' || type === 'multi-choice';

const newField = z
  .object({
    key: z
      .string('A key is required')
      .regex(
        /^[a-z\d][\w-]{0,63}$/i,
        'A key has up to 64 letters, digits, hyphens and underscores',
      ),
    label: requiredLine('Question', 200),
    type: z.enum(FIELD_TYPES, `The type must be one of: ${FIELD_TYPES.join(', ')}`),
    required: z.boolean().default(false),
    options: z
      .array(line('An option', 100), 'Options must be a list')
      .transform((options) => [...new Set(options.filter(Boolean))])
      .refine(({ length }) => length <= MAX_OPTIONS, `Offer at most ${MAX_OPTIONS} options`)
      .default([]),
    showOnProfile: z.boolean().default(false),
  })
  .refine(({ type, options }) => !hasOptions(type) || options.length > 0, {
    path: ['options'],
    error: 'Add at least one option',
  })
  .transform((field) => (hasOptions(field.type) ? field : { ...field, options: [] }));

const fields = z
  .array(newField, 'Fields must be a list')
  .min(1, 'Add at least one question')
  .max(MAX_FIELDS, `Ask at most ${MAX_FIELDS} questions`)
  .refine(
    (list) => new Set(list.map(({ key }) => key)).size === list.length,
    'Each question needs a key of its own',
  );

const title = requiredLine('Title', 120);

export const formEdit = z
  .object({ title, fields, published: z.boolean(), autoCreatePnm: z.boolean() })
  .partial();

export const newForm = formEdit.extend({ id: ownId, title });

export const newResponse = z.object({
  answers: z.record(z.string(), z.unknown(), 'Send the answers as an object'),
});
