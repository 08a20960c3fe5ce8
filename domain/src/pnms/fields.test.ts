import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { describe, expect, it } from 'vitest';
import { email, gpa, gradYear, phone, pnmNumber } from './fields';

const errorOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('GPA', () => {
  it.each([
    ['3,4', 3.4],
    ['2.999999', 3],
    [2.999999, 3],
    ['3.005', 3.01],
    [' 4 ', 4],
    ['0', 0],
    ['', null],
    [null, null],
  ])('reads %j as %j', (typed, stored) => expect(gpa.parse(typed)).toBe(stored));
  it.each(['4.5', 4.5, '201', -1, '-1', '.', '3.4.5', '1e0', 'good', true])('refuses %j', (typed) =>
    expect(errorOf(gpa, typed)).toBe('GPA must be 0.00–4.00'),
  );
});

describe('phone', () => {
  it.each(['2025550101', '+1 (202) 555-0101', '555-555-0101', '202.555.0101', '+44 20 7946 0958'])(
    'keeps %s as typed',
    (typed) => expect(phone.parse(typed)).toBe(typed),
  );
  it('drops the direction marks around a copied number', () =>
    expect(phone.parse('\u202d+1 (202) 555-0101\u202c')).toBe('+1 (202) 555-0101'));
  it('stores a blank as null', () => expect(phone.parse('  ')).toBeNull());
  it.each(['555-0101', '1.20256E+10', 'ask her', '20255501011234'])('refuses %s', (typed) =>
    expect(errorOf(phone, typed)).toBe('Enter a phone number with its area code'),
  );
});

describe('email', () => {
  it.each([
    ['AVA@Example.edu ', 'ava@example.edu'],
    ["o'dell+rush@mail.example.edu", "o'dell+rush@mail.example.edu"],
    ['', null],
  ])('reads %j as %j', (typed, stored) => expect(email.parse(typed)).toBe(stored));
  it.each(['ava', 'ava@', 'ava@example', 'ava@example.e', 'ava stone@example.edu'])(
    'refuses %s',
    (typed) => expect(errorOf(email, typed)).toBe('Enter an email like name@school.edu'),
  );
});

describe('graduation year', () => {
  it.each([
    ['2030', 2030],
    ["'30", 2030],
    ['’29', 2029],
    ['28', 2028],
    [2031, 2031],
    ['', null],
  ])('reads %j as %j', (typed, stored) => expect(gradYear.parse(typed)).toBe(stored));
  it.each(['Freshman', '203', 2030.5, 30, '20300'])('refuses %j', (typed) =>
    expect(errorOf(gradYear, typed)).toBe('Graduation year must be a year like 2030'),
  );
});

it('stores a PNM number without its sign', () =>
  expect(['# 112', '007', '#'].map((typed) => pnmNumber.parse(typed))).toEqual([
    '112',
    '007',
    null,
  ]));

it('takes ten digits as a phone number exactly when the library finds them possible', () => {
  for (let area = 0; area < 1000; area++) {
    for (const rest of ['555-0101', '0000000', '123 4567']) {
      const typed = `(${String(area).padStart(3, '0')}) ${rest}`;
      expect(phone.safeParse(typed).success, typed).toBe(isPossiblePhoneNumber(typed, 'US'));
    }
  }
});
