import { expect, test } from 'vitest';
import { checkAnswers } from './answers';
import { labelledAnswers, pnmFromAnswers } from './profile';
import { NAME_FIELDS, question } from './rules';
import { formEdit } from './schema';

const options = ['Film, TV and anime', 'Music'];
const ask = (key, type, more = {}) => ({ ...question(key, 'Question', type), options, ...more });

function errorsOf(fields, sent) {
  try {
    checkAnswers(fields, sent);
  } catch (refusal) {
    return refusal.fields;
  }
}

test.each([
  ['q', 'short text', '  two   words ', 'two words'],
  ['q', 'long text', 'one\ntwo', 'one\ntwo'],
  ['q', 'choice', 'Film, TV and anime', 'Film, TV and anime'],
  ['q', 'multi-choice', 'Film, TV and anime', ['Film, TV and anime']],
  ['q', 'multi-choice', ['Music', 'Music'], ['Music']],
  ['q', 'number', '-2.5', -2.5],
  ['q', 'number', 0, 0],
  ['q', 'email', 'Jamie@Example.edu', 'jamie@example.edu'],
  ['q', 'phone', '(202) 555-0101', '(202) 555-0101'],
  ['gpa', 'number', '3,5', 3.5],
  ['gradYear', 'number', "'30", 2030],
])('%s, a %s, reads %j', (key, type, sent, stored) => {
  expect(checkAnswers([ask(key, type)], { [key]: sent, extra: 'x' })).toEqual({ [key]: stored });
});

test.each([
  ['q', 'short text', { a: 1 }, 'Question must be text'],
  ['q', 'long text', 'x'.repeat(2001), 'Question can have at most 2000 characters'],
  ['q', 'choice', 'Film', 'Choose from the options listed'],
  ['q', 'multi-choice', ['Music', 'Golf'], 'Choose from the options listed'],
  ['q', 'number', '1,000', 'Enter a number, like 3 or 2.5'],
  ['q', 'email', 'jamie@', 'Enter an email like name@school.edu'],
  ['q', 'phone', '555', 'Enter a phone number with its area code'],
  ['gpa', 'number', 4.5, 'GPA must be 0.00–4.00'],
  ['gpa', 'short text', '4.5', 'GPA must be 0.00–4.00'],
  ['email', 'short text', 'none', 'Enter an email like name@school.edu'],
])('%s, a %s, refuses a bad answer (%#)', (key, type, sent, message) => {
  expect(errorsOf([ask(key, type)], { [key]: sent })).toEqual({ [key]: message });
});

test.each([undefined, null, ' \u200b', []])('%j is no answer', (sent) => {
  expect(checkAnswers([ask('q', 'multi-choice')], { q: sent })).toEqual({});
  expect(errorsOf([ask('q', 'number', { required: true })], { q: sent })).toEqual({
    q: 'Question is required',
  });
});

test('"constructor" is a key like any other', () => {
  const fields = [...NAME_FIELDS, ask('constructor', 'short text', { showOnProfile: true })];
  const answers = checkAnswers(fields, { firstName: 'Jamie', lastName: 'Rivers' });
  expect(pnmFromAnswers(fields, answers).details).toEqual([]);
  expect(labelledAnswers(fields, answers)).toHaveLength(2);
});

test('only PNM fields and marked answers reach the profile', () => {
  const fields = [
    ...NAME_FIELDS,
    ask('stage', 'short text'),
    ask('gpa', 'short text'),
    ask('instagram', 'short text', { label: 'Instagram', showOnProfile: true }),
  ];
  const name = { firstName: 'Jamie', lastName: 'Rivers' };
  const answers = { ...name, stage: 'Selected', gpa: '3.4', instagram: '@jamie' };
  expect(pnmFromAnswers(fields, answers)).toEqual({
    ...name,
    gpa: 3.4,
    details: [{ label: 'Instagram', value: '@jamie' }],
  });
});

test('answers to a removed question are still shown', () => {
  expect(labelledAnswers([], { major: 'Art', q: 'Yes' }).map(({ label }) => label)).toEqual([
    'Major',
    'A removed question',
  ]);
});

test.each([
  [[ask('q', 'choice', { options: [' '] })], 'Add at least one option'],
  [[ask('q', 'number'), ask('q', 'email')], 'Each question needs a key of its own'],
  [[ask('__proto__', 'number')], 'A key has up to 64 letters, digits, hyphens and underscores'],
])('a form is refused when it could not be answered (%#)', (fields, message) => {
  expect(formEdit.safeParse({ fields }).error.issues[0].message).toBe(message);
});
