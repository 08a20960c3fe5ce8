import { hasOptions, type FieldType, type FormField } from '@chapter/domain/forms/schema';
import { markup, type Markup } from './markup';

/** Keeps a field whose key is "clientId" or "submit" from taking the place of the page's own. */
export const ANSWER_PREFIX = 'answers.';

/** What the visitor typed, by the field's key. */
export type Typed = ReadonlyMap<string, string | string[]>;

export interface ControlState {
  values: string[];
  error: string | undefined;
  focus: boolean;
}

// A number is typed as text, because a number input drops what it can't read.
const KEYBOARDS: Partial<Record<FieldType, Markup>> = {
  number: markup`inputmode="decimal"`,
  email: markup`type="email"`,
  phone: markup`type="tel"`,
};

const AUTOFILL = new Map([
  ['firstName', 'given-name'],
  ['lastName', 'family-name'],
  ['email', 'email'],
  ['phone', 'tel'],
]);

export function control(field: FormField, { values, error, focus }: ControlState): Markup {
  const { key, label, type, required, options } = field;
  const name = ANSWER_PREFIX + key;
  const errorId = `errors.${key}`;
  const title = markup`${label}${required && markup`<span aria-hidden="true"> *</span>`}`;
  const message = error && markup`<p class="error" id="${errorId}">${error}</p>`;
  const invalid = error && markup` aria-invalid="true" aria-describedby="${errorId}"`;
  const shared = markup`name="${name}"${invalid}${required && type !== 'multi-choice' && ' required'}`;

  if (hasOptions(type)) {
    const choices = options.map(
      (option, index) => markup`
        <label class="option"><input type="${type === 'choice' ? 'radio' : 'checkbox'}" ${shared}
          value="${option}"${values.includes(option) && ' checked'}${focus && index === 0 && ' autofocus'}>${option}</label>`,
    );
    return markup`<fieldset><legend>${title}</legend>${choices}${message}</fieldset>`;
  }

  const box = markup`id="${name}" ${shared}${focus && ' autofocus'}`;
  const input =
    type === 'long text'
      ? markup`<textarea ${box} rows="4">${values[0]}</textarea>`
      : markup`<input ${box} ${KEYBOARDS[type]} autocomplete="${AUTOFILL.get(key) ?? 'off'}" value="${values[0]}">`;
  return markup`<div><label for="${name}">${title}</label>${input}${message}</div>`;
}
