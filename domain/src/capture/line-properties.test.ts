import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readLine } from './line';
import { blankReading } from './reading';

const now = '2027-01-06T12:00:00Z';
const seeded = { seed: 20270106, numRuns: 1500 };
const oneOf = (field, forms) =>
  fc.constantFrom(
    ...Object.entries(forms).map(([typed, value]) => ({ typed, fields: { [field]: value } })),
  );
const asTyped = (field, forms) =>
  oneOf(field, Object.fromEntries(forms.map((form) => [form, form])));

const name = fc
  .tuple(
    fc.constantFrom(
      'Jamie',
      'Mary Kate',
      'Zoë',
      'DeShawn',
      'Hunter',
      'Priya',
      'Austin',
      'Wei',
      'Grace',
      'Madison',
    ),
    fc.constantFrom(
      'Rivers',
      'O’Dell',
      'van den Berg',
      'McAllister-Ruiz Jr.',
      'Banks',
      'Nguyen',
      'Baker',
      'Lee',
    ),
  )
  .map(([firstName, lastName]) => ({
    typed: `${firstName} ${lastName}`,
    fields: { firstName, lastName },
  }));

const others = fc
  .tuple(
    asTyped('phone', [
      '2025550143',
      '202-555-0143',
      '(202) 555 0143',
      '+1 202.555.0143',
      '+44 20 7946 0958',
    ]),
    oneOf('email', {
      'K.R@Example.edu': 'k.r@example.edu',
      'golf2030@example.com': 'golf2030@example.com',
      'kit at example dot edu': 'kit@example.edu',
    }),
    oneOf('gradYear', { "'30": '2030', '’28': '2028', 'class of 2029': '2029', 2031: '2031' }),
    oneOf('gpa', { 3.4: '3.40', 'GPA 4': '4.00', '2.75 gpa': '2.75', 'gpa: 3,9': '3.90' }),
    oneOf('pnmNumber', { '#112': '112', 'PNM 7': '7' }),
    oneOf('hometown', {
      'from Austin, TX': 'Austin, TX',
      'from round rock texas': 'Round Rock, TX',
      'Boise ID': 'Boise, ID',
      'from Chicago': 'Chicago',
    }),
    oneOf('major', {
      'econ major': 'Economics',
      'studying poli sci': 'Political Science',
      nursing: 'Nursing',
      'major: Art History': 'Art History',
    }),
    oneOf('interests', {
      'hoops, guitar': ['Basketball', 'Guitar'],
      'likes hiking and baking': ['Hiking', 'Baking'],
      golf: ['Golf'],
    }),
  )
  .chain((parts) => fc.shuffledSubarray(parts));

function readsBack(parts, separator) {
  const line = parts.map(({ typed }) => typed).join(separator);
  expect(readLine(line, { now }), line).toEqual(
    Object.assign(blankReading(), ...parts.map(({ fields }) => fields)),
  );
}

it('reads separated fields in any order', () =>
  fc.assert(
    fc.property(
      name,
      others,
      fc.nat(8),
      fc.constantFrom(', ', '; ', '\n'),
      (person, parts, at, separator) => readsBack(parts.toSpliced(at, 0, person), separator),
    ),
    seeded,
  ));

it('reads fields in any order after the name, with only spaces between', () =>
  fc.assert(
    fc.property(name, others, (person, parts) => readsBack([person, ...parts], ' ')),
    seeded,
  ));

it('loses no word, wherever it stands', () =>
  fc.assert(
    fc.property(
      name,
      others,
      fc.nat(),
      fc.constantFrom('zxqv', 'Blorft', 'k9x', '李'),
      (person, parts, at, stray) => {
        const words = [person, ...parts].flatMap(({ typed }) => typed.split(' '));
        const line = words.toSpliced(at % (words.length + 1), 0, stray).join(' ');
        expect(JSON.stringify(readLine(line, { now })).toLowerCase(), line).toContain(
          stray.toLowerCase(),
        );
      },
    ),
    seeded,
  ));

it('holds on to the name at every keystroke after it', () =>
  fc.assert(
    fc.property(name, others, (person, parts) => {
      const rest = parts.map(({ typed }) => `, ${typed}`).join('');
      for (let length = 0; length <= rest.length; length++) {
        const line = person.typed + rest.slice(0, length);
        expect(readLine(line, { now }), line).toMatchObject(person.fields);
      }
    }),
    { ...seeded, numRuns: 100 },
  ));

it('gives a whole reading for any text', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      'from',
      'likes',
      'major',
      'and',
      'gpa',
      ',',
      '@',
      '#',
      '(',
      '3.',
      'TX',
      'van',
      'Jr.',
      'constructor',
      '__proto__',
    ),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      expect(Object.keys(readLine(pieces.join(' '), { now }))).toEqual(Object.keys(blankReading()));
    }),
    seeded,
  );
});

it.each([
  'a',
  '1',
  '1 ',
  'a.',
  'a@',
  'a at ',
  'a dot ',
  'van ',
  'from ',
  '(',
  ', ',
  'Aa ',
  'one ',
  '*a',
  '🏀',
])('finishes on a megabyte of %j', (unit) => {
  const { details } = readLine(unit.repeat(1e6 / unit.length), { now });
  expect(details.at(-1).value.length).toBeGreaterThan(990_000);
});
