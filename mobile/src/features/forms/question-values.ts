import type { FieldType, FormField } from '@chapter/domain/forms/schema';

/** A field as it is typed: one option on each line, so that an option may hold commas. */
export type Question = Omit<FormField, 'options'> & { options: string };

export const asQuestion = (field: FormField): Question => ({
  ...field,
  options: field.options.join('\n'),
});

export const asField = (typed: Question): FormField => ({
  ...typed,
  options: typed.options.split('\n'),
});

export const TYPE_NAMES: Record<FieldType, string> = {
  'short text': 'Short text',
  'long text': 'Long text',
  choice: 'Choice',
  'multi-choice': 'Multi-choice',
  number: 'Number',
  email: 'Email',
  phone: 'Phone',
};
