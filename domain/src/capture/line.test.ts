import { describe, expect, it } from 'vitest';
import { newPnm } from '../pnms/schema';
import { isSeveralPeople, MAX_LINE, readLine } from './line';
import { blankReading, LEFTOVER_LABEL } from './reading';
import { chapterVocabulary } from './suggestions';

const now = '2027-01-06T12:00:00Z';
const noted = (value) => ({ details: [{ label: LEFTOVER_LABEL, value }] });
const reads = (line, name, fields = {}) => {
  const [firstName, lastName] = name.split('|');
  expect(readLine(line, { now })).toEqual({ ...blankReading(), firstName, lastName, ...fields });
};

describe('a typed line', () => {
  it.each([
    ['jamie rivers', 'Jamie|Rivers', {}],
    [
      "Jamie Rivers 202-555-0143 jamie@example.edu '30 3.4 from Austin, TX, econ major, hoops, guitar",
      'Jamie|Rivers',
      {
        phone: '202-555-0143',
        email: 'jamie@example.edu',
        gradYear: '2030',
        gpa: '3.40',
        hometown: 'Austin, TX',
        major: 'Economics',
        interests: ['Basketball', 'Guitar'],
      },
    ],
    [
      'Ava van den Berg, class of 2029, likes hiking and baking',
      'Ava|van den Berg',
      { gradYear: '2029', interests: ['Hiking', 'Baking'] },
    ],
    ['Stone, Mary Kate #112', 'Mary Kate|Stone', { pnmNumber: '112' }],
    ['112 Maria Garcia Lopez', 'Maria|Garcia Lopez', { pnmNumber: '112' }],
    ['Garcia Lopez, Maria', 'Maria|Garcia Lopez', {}],
    [
      'DeShawn McAllister-Ruiz Jr. @deshawn.m',
      'DeShawn|McAllister-Ruiz Jr.',
      { details: [{ label: 'Handle', value: '@deshawn.m' }] },
    ],
    ['Jake', 'Jake|', {}],
    ['Jake econ major', 'Jake|', { major: 'Economics' }],
    ['jake s, cooking/baking', 'Jake|S', { interests: ['Cooking', 'Baking'] }],
    ['golf tennis Jamie Rivers', 'Jamie|Rivers', { interests: ['Golf', 'Tennis'] }],
    [
      'jamie rivers austin tx psych 2030',
      'Jamie|Rivers',
      { hometown: 'Austin, TX', major: 'Psychology', gradYear: '2030' },
    ],
    [
      'Wei Ma from Shanghai, China, math/cs double major',
      'Wei|Ma',
      { hometown: 'Shanghai, China', major: 'Mathematics and Computer Science' },
    ],
    [
      'Sam Lee from West Virginia, hoops, competitive yo-yo',
      'Sam|Lee',
      { hometown: 'West Virginia', interests: ['Basketball', 'Competitive yo-yo'] },
    ],
    [
      'Sam Lee #1 202 555 0143 3.85/4.0 c/o 29',
      'Sam|Lee',
      { pnmNumber: '1', phone: '202 555 0143', gpa: '3.85', gradYear: '2029' },
    ],
    ['', '|', {}],
  ])('%j', reads);
});

describe('a name that is also something else', () => {
  it.each([
    [
      'Hunter Banks (202) 555 0177 golf',
      'Hunter|Banks',
      { phone: '(202) 555 0177', interests: ['Golf'] },
    ],
    ['Austin Banks Dallas TX', 'Austin|Banks', { hometown: 'Dallas, TX' }],
    ['Art Baker music major', 'Art|Baker', { major: 'Music' }],
    ['Maya Love loves art', 'Maya|Love', { interests: ['Art'] }],
    ['Smith, Virginia', 'Virginia|Smith', {}],
    ['Mary Kate Houston', 'Mary Kate|Houston', {}],
    ['Georgia Washington, super nice', 'Georgia|Washington', noted('super nice')],
  ])('%j', reads);
});

describe('a dictated or pasted line', () => {
  it.each([
    [
      "Jamie Rivers jamie dot r at example dot edu GPA 3.4 she's a freshman from Austin Texas studying econ and likes yoga",
      'Jamie|Rivers',
      {
        email: 'jamie.r@example.edu',
        gpa: '3.40',
        hometown: 'Austin, TX',
        major: 'Economics',
        interests: ['Yoga'],
        details: [{ label: 'Year', value: 'Freshman' }],
      },
    ],
    [
      "This is Sam Lee. He's from Portland, OR and plays guitar. His number is 202 555 0101.",
      'Sam|Lee',
      { hometown: 'Portland, OR', interests: ['Guitar'], phone: '202 555 0101' },
    ],
    [
      'Name: Ava Stone\nPhone: \u202d+44 20 7946 0958\u202c\nEmail: AVA@Example.edu\nHometown: St. Louis, MO\nMajor: Puppetry\nGPA: 3,4',
      'Ava|Stone',
      {
        phone: '+44 20 7946 0958',
        email: 'ava@example.edu',
        hometown: 'St. Louis, MO',
        major: 'Puppetry',
        gpa: '3.40',
      },
    ],
    [
      'Ava\tStone\tava@example.edu\t2029',
      'Ava|Stone',
      { email: 'ava@example.edu', gradYear: '2029' },
    ],
    [
      'Ava Stone https://example.com/ava ig: ava.stone',
      'Ava|Stone',
      {
        details: [
          { label: 'Link', value: 'https://example.com/ava' },
          { label: 'Instagram', value: 'ava.stone' },
        ],
      },
    ],
  ])('%j', reads);
});

describe('what is not understood is kept', () => {
  it.each([
    [
      "Sam Lee knows Ava from camp, doesn't like golf",
      'Sam|Lee',
      noted("knows Ava from camp, doesn't like golf"),
    ],
    ['Sam Lee is in my class, no phone', 'Sam|Lee', noted('is in my class, no phone')],
    ["Sam Lee 6'2 nursing 🥾", 'Sam|Lee', { major: 'Nursing', ...noted("6'2, 🥾") }],
    [
      'Sam Lee 2025550143 2025550199',
      'Sam|Lee',
      { phone: '2025550143', details: [{ label: 'Other phone', value: '2025550199' }] },
    ],
  ])('%j', reads);

  it.each([
    ['Sam Lee 4.5', 'GPA must be 0.00–4.00'],
    ['Sam Lee gpa 201', 'GPA must be 0.00–4.00'],
    ['Sam Lee 555-0143', 'Enter a phone number with its area code'],
    ['Sam Lee sam@example', 'Enter an email like name@school.edu'],
    ['Jake', 'Last name is required'],
  ])('%j reaches its field and shows the error', (line, message) =>
    expect(newPnm.safeParse(readLine(line, { now })).error.issues[0].message).toBe(message),
  );

  it('keeps, unread, what is past the limit', () => {
    const tail = 'golf '.repeat(100_000).trim();
    reads('Sam Lee'.padEnd(MAX_LINE) + tail, 'Sam|Lee', noted(tail));
  });
});

it("knows the chapter's own words and merges", () => {
  const vocabulary = chapterVocabulary([
    { hometown: 'Tiny Falls', major: 'Turf Science', tags: [], interests: ['Zorb racing'] },
  ]);
  const merges = [{ from: 'Zorb racing', to: 'Zorbing' }];
  expect(
    readLine('sam lee tiny falls turf science zorb racing', { now, vocabulary, merges }),
  ).toMatchObject({
    hometown: 'Tiny Falls',
    major: 'Turf Science',
    interests: ['Zorbing'],
    details: [],
  });
});

it.each([
  ['Ava Stone\nSam Lee\n', true],
  ['First\tLast\nAva\tStone', true],
  ['Name,Phone\nAva Stone,2025550101\nSam Lee,2025550102', true],
  ['Ava Stone\n202 555 0101\nava@example.edu\nTiny Falls', false],
  ['Ava Stone\n', false],
])('tells whether %j is several people', (text, expected) =>
  expect(isSeveralPeople(text, { now })).toBe(expected),
);
