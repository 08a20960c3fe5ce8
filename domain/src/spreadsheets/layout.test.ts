import { expect, test } from 'vitest';
import { layoutOf } from './layout';
import { tableRow } from './table';
import { retarget } from './targets';

const layout = (lines: string[], options?) =>
  layoutOf(
    lines.flatMap((line, at) => tableRow(at + 1, line.split('|')) ?? []),
    ['New', 'Met'],
    options,
  );

const SAMPLES = {
  email: 'ava@example.edu',
  phone: '(202) 555-0101',
  hometown: 'Austin',
  major: 'Biology',
  gradYear: '2030',
  gpa: '3.4',
  interests: 'golf',
  pnmNumber: '112',
  stage: 'met',
};

const HEADERS = {
  email: ['E-mail', 'School Email', 'email_address', 'What is your email?', 'Contact', 'Correo'],
  phone: ['Cell #', 'Phone Number', 'mobilePhone', 'Best number to text', 'Number', 'Tel.'],
  hometown: ['HOME TOWN', 'Where are you from?', 'Hometown (City, State)', 'City'],
  major: ['Major(s):', 'Intended major', 'What are you studying?', 'Major (or best guess)'],
  gradYear: ['Class of', 'GRAD YR', 'Year', 'Expected graduation', 'When do you graduate?'],
  gpa: ['G.P.A.', 'Cumulative GPA', 'High school GPA', 'GPA (4.0 scale)'],
  interests: ['Hobbies/Interests', 'What do you do for fun?', 'Activities', 'Interest 1'],
  pnmNumber: ['PNM #', '#', 'Council ID', 'Rush number', 'No.', 'PNM ID'],
  stage: ['Stage', 'Status'],
};

test.each(Object.entries(HEADERS).flatMap(([field, all]) => all.map((header) => [header, field])))(
  '"%s" is the %s',
  (header, field) =>
    expect(layout([`Name|${header}`, `Ava Stone|${SAMPLES[field]}`]).mapping).toEqual([
      'fullName',
      field,
    ]),
);

test.each([
  ['Parent Email', SAMPLES.email],
  ["Mother's cell", SAMPLES.phone],
  ['Phone (emergency contact)', SAMPLES.phone],
  ['Name of your high school', 'Central High'],
  ['Roommate name', 'Mia Cho'],
  ['Username', 'ava'],
  ['Year', 'Freshman'],
  ['Graduation year', 'Freshman'],
  ['High school graduation year', '2026'],
  ['Student ID', '2025550101'],
  ['Why are you interested?', 'Friends'],
  ['Interest level', 'High'],
  ['Can we email you?', 'Yes'],
  ['Status', 'Paid'],
  ['Timestamp', '2027-01-04 18:00'],
  ['__proto__', 'x'],
])('"%s" over "%s" is a detail', (header, value) =>
  expect(layout([`${header}|Name`, `${value}|Ava Stone`]).mapping).toEqual(['detail', 'fullName']),
);

test.each([
  ['Name|Last name', 'Ava|Stone', 'firstName lastName'],
  ['Surname|Given name', 'Stone|Ava', 'lastName firstName'],
  ['Preferred name|First|Last', 'Avie|Ava|Stone', 'detail firstName lastName'],
  ['Preferred name|Full name', 'Avie|Ava Stone', 'detail fullName'],
  ['Name (First)|Name (Last)', 'Ava|Stone', 'firstName lastName'],
  ['PNM|Weighted GPA|Unweighted GPA', 'Ava Stone|3.9|3.5', 'fullName detail gpa'],
  ['Name|City|State', 'Ava Stone|Austin|TX', 'fullName hometown hometown'],
  ['Name|Email|School email', 'Ava Stone||ava@example.edu', 'fullName detail email'],
  ['Email|Dorm', 'a@example.edu|East Hall', 'email detail'],
  ['Event name|Attendee name', 'Open House|Ava Stone', 'detail fullName'],
  ['Name of your dorm|Email', 'East Hall|a@example.edu', 'detail email'],
  ['Guest|Intended field of study|Sports played', 'Ava Stone|Bio|golf', 'fullName major interests'],
  ['Member last name|Member first name', 'Stone|Ava', 'lastName firstName'],
  [
    'Participant|Primary phone|Permanent city',
    'Ava Stone|2025550101|Reno',
    'fullName phone hometown',
  ],
  ['Name||Phone', 'Ava|Stone|2025550101', 'firstName lastName phone'],
  ['Name|Name', 'Stone|Ava', 'lastName firstName'],
  ['Your name|Your phone|PNM name', 'Kai Ng|2025550101|Ava Stone', 'detail detail fullName'],
  ['PNM name|Your phone', 'Ava Stone|2025550101', 'fullName phone'],
  ['PNM #|Party', '112|Blue', 'pnmNumber detail'],
  [
    'Vorname|Nachname|Post|Handy',
    'Ava|Stone|a@example.edu|202-555-0101',
    'firstName lastName email phone',
  ],
])('%s', (header, row, mapping) =>
  expect(layout([header, row])).toMatchObject({ headerRow: 1, mapping: mapping.split(' ') }),
);

test.each([
  [['Major|Banks|none', 'Ava|Stone|ava@example.edu'], 'firstName lastName email'],
  [['Ava Stone', 'Mia Cho|mia@example.edu'], 'fullName email'],
  [['Freshman|Ava Stone|3.4', 'Junior|Mia Cho|2.9'], 'detail fullName gpa'],
  [['Stone|Michael|7', 'Cho|Katie|8'], 'lastName firstName pnmNumber'],
  [['Nair|Priya|pnair@example.edu', 'Haddad|Omar|ohaddad@example.edu'], 'lastName firstName email'],
  [['Okonkwo|Harper', 'Lindqvist|Chloe', 'Tran|Sloane'], 'lastName firstName'],
  [['Johnson|Marguerite', 'Garcia|Itzel'], 'lastName firstName'],
  [['Taylor|James', 'Kennedy|Scott', 'Itzel|Thomas'], 'firstName lastName'],
  [['Emma|Grace|Walker', 'Noah|Robert|Chen'], 'firstName detail lastName'],
  [['Walker|Emma|Grace', 'Chen|Noah|Robert'], 'lastName firstName detail'],
  [['Blue|Emma|Walker', 'Gold|Noah|Chen'], 'detail firstName lastName'],
  [['Austin|Emma Walker', 'San Antonio|Noah Chen'], 'detail fullName'],
  [['Emma Walker|Austin', 'Noah Chen|Madison'], 'fullName detail'],
  [['Garcia Lopez|Sofia', 'Ruiz Vega|Diego'], 'lastName firstName'],
  [['Yes|Emma|Walker', 'No|Noah|Chen'], 'detail firstName lastName'],
  [['Mary Kate|Stone'], 'firstName lastName'],
  [['Peyton List', 'Ian Rush'], 'line'],
])('with no header, nobody is lost from %j', (lines, mapping) =>
  expect(layout(lines)).toMatchObject({
    headerRow: null,
    body: { length: lines.length },
    mapping: mapping.split(' '),
  }),
);

test('titles above the header are set apart', () => {
  const lines = ['PNMs', 'Updated by|Sam Lee', '', 'First|Last|GPA', 'Ava|Stone|3.4'];
  expect(layout(lines)).toMatchObject({ titleRows: [1, 2], headerRow: 4, body: [{ number: 5 }] });
});

test('the header row and the mapping can be corrected', () => {
  const lines = ['Name|Email|Other', 'Ava Stone|a@example.edu|x'];
  expect(layout(lines, { headerRow: null }).body).toHaveLength(2);
  expect(layout(lines, { mapping: { other: 'email' } }).mapping).toEqual([
    'fullName',
    'detail',
    'email',
  ]);
  expect(layout(lines, { mapping: ['fullName', 'ignore'] }).mapping[1]).toBe('ignore');
  expect(retarget(['email', 'tags', 'detail'], 2, 'email')).toEqual(['detail', 'tags', 'email']);
});
