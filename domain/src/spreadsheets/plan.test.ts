import { describe, expect, test } from 'vitest';
import { createdPnm } from '../pnms/edit';
import { withoutPause } from '../common/steps';
import { layoutOf } from './layout';
import { planImport } from './plan';
import { tableRow } from './table';

const chapter = { id: 'c', pnmStages: ['New', 'Met'], bidStages: ['None'], interestMerges: [] };
const now = '2027-01-06T19:00:00.000Z';

function plan(lines: string[], stored = [], choices = []) {
  const pnms = stored.map((fields, at) =>
    createdPnm({ firstName: 'Sam', lastName: 'Lee', ...fields }, { id: `stored-${at}` }, chapter),
  );
  const table = lines.flatMap((line, at) => tableRow(at + 1, line.split('|')) ?? []);
  let count = 0;
  const context = { chapter, pnms, memberId: 'm', now, newId: () => `new-${count++}` };
  const { rows, people } = withoutPause(
    planImport(layoutOf(table, chapter.pnmStages), context, choices),
  );
  return { rows, outcomes: rows.map(({ outcome }) => outcome), pnms: people.map(({ pnm }) => pnm) };
}

describe('who a row is', () => {
  const HEADER = 'Name|Email|Phone|Hometown|PNM #';
  test.each([
    ['SAM  LÉE', {}, 'unchanged'],
    ['Lee, Sam||+1 (202) 555-0101', { phone: '2025550101' }, 'unchanged'],
    ['Sam Lee||202-555-0102', { email: 'sam@example.edu' }, 'updated'],
    ['Sam Lee||202-555-0102', { phone: '2025550101' }, 'created'],
    ['Sam Lee|||Boise', { hometown: 'Austin, TX' }, 'created'],
    ['Sam Lee|||Austin', { hometown: 'Austin, TX' }, 'unchanged'],
    ['Sam Lee|||Boise|7', { hometown: 'Austin', pnmNumber: '007' }, 'unchanged'],
    ['|sam@example.edu|||7', { pnmNumber: '7' }, 'updated'],
    ['Sam||||7', { pnmNumber: '7' }, 'unchanged'],
    ['||||8', { pnmNumber: '7' }, 'skipped'],
    ['Mia Cho||||7', { pnmNumber: '7' }, 'skipped'],
  ])('%s beside %j is %s', (row, stored, outcome) =>
    expect(plan([HEADER, row], [stored]).outcomes).toEqual([outcome]),
  );

  test('a repeated row adds to the first', () => {
    const { outcomes, pnms, rows } = plan([
      'Name|Hobbies',
      'Sam Lee|golf',
      'Sam Lee|golf',
      'sam lee|hoops',
    ]);
    expect(outcomes).toEqual(['created', 'unchanged', 'updated']);
    expect(rows[1].reason).toBe('Same person as row 2');
    expect(pnms).toMatchObject([{ interests: ['Golf', 'Basketball'] }]);
  });

  test('two names with one email are two people, flagged', () => {
    const { outcomes, rows } = plan([
      HEADER,
      'Sam Lee|none@example.com',
      'Mia Cho|none@example.com',
    ]);
    expect(outcomes).toEqual(['created', 'created']);
    expect(rows[1].reason).toBe('Possible duplicate of Sam Lee: Same email');
  });

  test('a row that could be either namesake waits for an answer', () => {
    const [lines, twins] = [
      [HEADER, 'Sam Lee||||7'],
      [{ hometown: 'Boise' }, { hometown: 'Reno' }],
    ];
    expect(plan(lines, twins).rows).toMatchObject([
      {
        outcome: 'skipped',
        question: { answer: null, candidates: [{ about: 'Boise' }, { about: 'Reno' }] },
      },
    ]);
    expect(plan(lines, twins, [{ row: 2, answer: 'stored-1' }]).pnms).toMatchObject([
      { hometown: 'Reno', pnmNumber: '7' },
    ]);
    expect(plan(lines, twins, [{ row: 2, answer: 'new' }]).outcomes).toEqual(['created']);
    expect(plan(lines, twins, [{ row: 2, answer: 'gone' }]).outcomes).toEqual(['skipped']);
  });

  test('a near match is added unless the user says that it is the same person', () => {
    const lines = [HEADER, 'Samuel Lee|sam@example.edu'];
    expect(plan(lines, [{}]).rows).toMatchObject([
      { outcome: 'created', question: { text: 'Might be Sam Lee' } },
    ]);
    expect(plan(lines, [{}], [{ row: 2, answer: 'stored-0' }])).toMatchObject({
      rows: [{ outcome: 'updated', conflicts: [{ field: 'name', incoming: 'Samuel Lee' }] }],
      pnms: [{ firstName: 'Sam', email: 'sam@example.edu' }],
    });
  });

  test("another PNM's number is not handed out unasked", () => {
    const { rows, pnms } = plan(
      [HEADER, 'Sam Lee||||7'],
      [{}, { firstName: 'Mia', pnmNumber: '7' }],
    );
    expect(rows).toMatchObject([
      { notes: ['Mia Lee has the number 7'], conflicts: [{ incoming: '7' }] },
    ]);
    expect(pnms[0].pnmNumber).toBeNull();
  });
});

test('a stored value stays unless the new one is chosen', () => {
  const stored = [{ email: 'sam@example.edu', phone: '202-555-0101' }];
  const withPhone = (phone, choices?) =>
    plan(['Name|Email|Phone', `Sam Lee|sam@example.edu|${phone}`], stored, choices);
  expect(withPhone('')).toMatchObject({ pnms: stored, rows: [{ conflicts: [] }] });
  expect(withPhone('202-555-0102')).toMatchObject({
    pnms: stored,
    rows: [{ conflicts: [{ field: 'phone', stored: '202-555-0101', incoming: '202-555-0102' }] }],
  });
  expect(withPhone('202-555-0102', [{ row: 2, take: ['phone'] }]).pnms[0].phone).toBe(
    '202-555-0102',
  );
});

test.each([
  ['GPA', 'gpa', '4.3'],
  ['GPA', 'gpa', '4.3 (weighted)'],
  ['Phone', 'phone', '1.20256E+10'],
  ['Phone', 'phone', '2,02555E+09'],
  ['Email', 'email', 'ask her mom'],
  ['Class of', 'gradYear', '20300'],
])('%s: a %s of "%s" is kept as a detail, and the row says why', (header, field, value) => {
  const { rows, pnms } = plan([`Name|${header}`, `Sam Lee|${value}`]);
  expect(pnms).toMatchObject([{ [field]: null, details: [{ value }] }]);
  expect(rows[0].notes).toEqual([expect.stringContaining(value)]);
});

test.each([
  ['GPA', '3.4/4.0', { gpa: 3.4 }],
  ['GPA', '3.4E+00', { gpa: 3.4 }],
  ['GPA', '#DIV/0!', { gpa: null, details: [] }],
  ['Graduation', 'May 2030', { gradYear: 2030 }],
  ['Graduation', '5/15/2030', { gradYear: 2030 }],
  ['Class of', '2,030', { gradYear: 2030 }],
  ['Phone', '2025550101.0', { phone: '2025550101' }],
  ['Email', 'Sam Lee <SAM@example.edu>', { email: 'sam@example.edu' }],
  ['Stage', 'met', { stage: 'Met' }],
  ['Tags', 'legacy; "tall, very"', { tags: ['legacy', 'tall, very'] }],
])('%s "%s"', (header, value, pnm) =>
  expect(plan([`Name|${header}`, `Sam Lee|${value}`]).pnms).toMatchObject([pnm]),
);

test('a class standing among graduation years is a detail', () =>
  expect(
    plan(['Name|Year', 'Sam Lee|Freshman', 'Mia Cho|2029', 'Ava Stone|2030']).pnms,
  ).toMatchObject([
    { gradYear: null, details: [{ label: 'Year', value: 'Freshman' }] },
    { gradYear: 2029 },
    { gradYear: 2030 },
  ]));

test('every row that is not a person is skipped, with its number and the reason', () => {
  const { rows } = plan([
    'First|Last|Phone',
    'SAM|NULL|202-555-0101',
    '',
    '||202-555-0102',
    'Jake',
    'Group 2',
    'First|Last|Phone',
    'Total|4',
  ]);
  expect(rows.map(({ row, name, reason }) => [row, reason ?? name])).toEqual([
    [2, 'Sam Null'],
    [4, 'No name or PNM number'],
    [5, 'Needs a last name; an initial will do'],
    [6, 'A heading, not a person'],
    [7, 'Repeats the header'],
    [8, 'A total, not a person'],
  ]);
});

test('a short sheet meets the same people in a large chapter as in a small one', () => {
  const lines = ['Name|Phone|PNM #', 'Sam Lee', 'Mike Stone', 'Ava Cho|202-555-0101', '||7'];
  const stored = [
    {},
    { firstName: 'Michael', lastName: 'Stone' },
    { firstName: 'Zoe', lastName: 'Park', phone: '2025550101' },
    { firstName: 'Kai', lastName: 'Ng', pnmNumber: '7' },
  ];
  const strangers = ['Abara', 'Bloom', 'Castillo'].map((lastName) => ({ lastName }));
  const { rows } = plan(lines, stored);
  expect(rows.map(({ match, question }) => match?.name ?? question?.candidates[0].name)).toEqual([
    'Sam Lee',
    'Michael Stone',
    'Zoe Park',
    'Kai Ng',
  ]);
  expect(plan(lines, [...stored, ...strangers]).rows).toEqual(rows);
});

test('under a header that asks for the last name first, each name is read as it was typed', () => {
  const { pnms } = plan(['Name (last, first)', 'Walker Emma', 'Noah Chen', 'Stone, Ava']);
  expect(pnms.map(({ lastName }) => lastName)).toEqual(['Walker', 'Chen', 'Stone']);
});

test('a year among class standings, and a remark after a phone or a GPA, are read', () => {
  const { pnms } = plan([
    'Name|Class year|Phone|GPA',
    'Ava Stone|2030|202-555-0101 (cell)|3.9 UW',
    'Mia Cho|Soph',
    'Kai Ng|Freshman',
  ]);
  expect(pnms.slice(0, 2)).toMatchObject([
    { gradYear: 2030, phone: '202-555-0101', gpa: 3.9 },
    { gradYear: null, details: [{ label: 'Year', value: 'Soph' }] },
  ]);
});
