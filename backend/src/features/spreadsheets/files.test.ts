import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { importFile, rosterFile, sendImport } from '../../../testing/spreadsheets';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const EXPECTED = JSON.parse(String(rosterFile('expected.json')));
const ROWS = Papa.parse(String(rosterFile('clean.csv')).trim()).data;

const byName = (people) => people.sort((a, b) => a.lastName.localeCompare(b.lastName));

async function imported(content, options?) {
  const { admin } = await server.newChapter();
  const report = await importFile(admin, content, options);
  return { admin, report, people: byName(await admin.get('/pnms')) };
}

function expectTheRoster(people) {
  const compared = people.map((pnm) => ({
    ...pnm,
    phone: pnm.phone?.replace(/\D/g, '').slice(-10) ?? null,
  }));
  expect(compared).toMatchObject(byName(EXPECTED));
}

const workbook = (...tabs) =>
  writeXlsxFile(tabs.map((data, at) => ({ data, sheet: `Tab ${at + 1}` }))).toBuffer();

const withPart = (name, edit) => {
  const parts = unzipSync(rosterFile('workbook.xlsx'));
  return zipSync({ ...parts, [name]: strToU8(edit(String(Buffer.from(parts[name])))) });
};

describe('one roster, as chapters save it', () => {
  test.each(['clean.csv', 'excel-windows.csv', 'google-form.csv', 'pasted.tsv', 'workbook.xlsx'])(
    '%s needs no mapping, and adds nobody the second time',
    async (name) => {
      const { admin, report, people } = await imported(rosterFile(name));
      expect(report).toMatchObject({ created: 6, updated: 0, unchanged: 0, skipped: 0 });
      expectTheRoster(people);
      expect(await importFile(admin, rosterFile(name))).toMatchObject({ created: 0, unchanged: 6 });
    },
  );

  test("the council's list has no header, and gives numbers to people already there", async () => {
    const { admin } = await imported(rosterFile('clean.csv'));
    expect(await importFile(admin, rosterFile('council-list.csv'))).toMatchObject({ updated: 6 });
    const people = await admin.get('/pnms');
    expect(people.find(({ firstName }) => firstName === 'Jamie').pnmNumber).toBe('101');
    expectTheRoster(byName(people));
  });

  const csv = (rows, delimiter = ',') => Papa.unparse(rows, { delimiter });
  test.each([
    ['pipes', () => csv(ROWS, '|')],
    ['semicolons under a title with commas', () => `Rush, spring, by Sam\n\n${csv(ROWS, ';')}`],
    ["Excel's sep= line", () => `sep=;\r\n${csv(ROWS, ';')}`],
    ['UTF-16 with tabs', () => iconv.encode(csv(ROWS, '\t'), 'utf16le', { addBOM: true })],
    ['Windows-1252', () => iconv.encode(csv(ROWS), 'windows-1252')],
    ['old Mac line ends', () => csv(ROWS).replaceAll('\r\n', '\r')],
    ['the columns reversed', () => csv(ROWS.map((row) => row.toReversed()))],
    ['an empty first column', () => csv(ROWS.map((row) => ['', ...row]))],
    ['no header', () => csv(ROWS.slice(1))],
    ['no header, reversed', () => csv(ROWS.slice(1).map((row) => row.toReversed()))],
    ['the header sorted into the middle', () => csv([ROWS[1], ROWS[0], ...ROWS.slice(2)])],
    ['a second tab, offset', () => workbook([['Notes']], [[], ...ROWS.map((r) => [null, ...r])])],
  ])('with %s', async (_, save) => expectTheRoster((await imported(await save())).people));

  test('another tab can be chosen', async () => {
    const file = await workbook(ROWS, [['Name'], ['Hunter Banks']]);
    const { report } = await imported(file, { sheet: 1 });
    expect(report).toMatchObject({ sheets: ['Tab 1', 'Tab 2'], sheet: 1, created: 1 });
  });
});

test.each([
  ['Rivers, Jamie\nStone, Mary Kate'],
  ['Name\nRivers, Jamie\nStone, Mary Kate'],
  ['jamie rivers\nmary kate stone'],
  ['1. Jamie Rivers\n2. Mary Kate Stone'],
  ['Jamie,Rivers\nMary Kate,Stone'],
  ['101, Jamie, Rivers\n102, Mary Kate, Stone'],
  ['Jamie Rivers, jamie@example.edu\nMary Kate Stone, mk@example.edu'],
  ['Spring 2027 rush\nJamie Rivers\nMary Kate Stone'],
])('pasted text %j', async (text) => {
  expect((await imported(undefined, { text })).people).toMatchObject([
    { firstName: 'Jamie', lastName: 'Rivers' },
    { firstName: 'Mary Kate', lastName: 'Stone' },
  ]);
});

test('the places in a numbered list are no PNM numbers, and other numbers are', async () => {
  const listed = await imported(undefined, { text: 'Rush\n1. Emma Abbot\n\n2) Ava Stone' });
  expect(listed.people).toMatchObject([
    { firstName: 'Emma', pnmNumber: null, details: [] },
    { firstName: 'Ava', pnmNumber: null, details: [] },
  ]);
  const numbered = await imported(undefined, { text: '112. Emma Abbot\n114. Ava Stone' });
  expect(numbered.people).toMatchObject([{ pnmNumber: '112' }, { pnmNumber: '114' }]);
});

test('pasted lines of free text are read like the one line', async () => {
  const text = `Jamie Rivers 202-555-0143 '30 from Austin, TX, econ major, hoops
    Ava van den Berg, class of 2029, likes hiking and baking`;
  expect((await imported(undefined, { text })).people).toMatchObject([
    { lastName: 'Rivers', phone: '202-555-0143', hometown: 'Austin, TX', major: 'Economics' },
    { lastName: 'van den Berg', gradYear: 2029, interests: ['Hiking', 'Baking'] },
  ]);
});

describe('a refusal names its cause and stores nothing', async () => {
  const { admin } = await server.newChapter();
  const people = (count) => Array.from({ length: count }, (_, at) => `Ava,Stone${at}\n`).join('');
  const SHEET = 'xl/worksheets/sheet2.xml';

  test.each([
    ['a PDF', () => '%PDF-1.7\n', 400, /PDF.*CSV or XLSX/],
    ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, /\.xls\).*CSV or XLSX/],
    ['a Numbers file', () => zipSync({ 'Index/Document.iwa': strToU8('x') }), 400, /Numbers/],
    ['a web page', () => '<html><table>', 400, /web page/],
    ['an empty file', () => '\n ,,\n', 400, /empty/],
    ['half a workbook', () => rosterFile('workbook.xlsx').subarray(0, 3000), 400, /damaged|ZIP/],
    ['an open quote', () => 'First,Last\nAva,Stone\n"Sam,Lee\nMia,Cho', 400, /Row 3.*quotation/],
    ['5,001 rows', () => `First,Last\n${people(5001)}`, 413, /5,000 rows/],
    ['200,000 rows', () => people(200_000), 413, /5,000 rows/],
    ['201 columns', () => `First,Last${',x'.repeat(199)}\nAva,Stone`, 413, /200 columns/],
    ['over 10 MB', () => 'x'.repeat(10 * 2 ** 20 + 1), 413, /10 MB/],
    ['over 10 MB unzipped', () => withPart(SHEET, (xml) => xml + ' '.repeat(11e6)), 413, /10 MB/],
    [
      'a cell in the far corner',
      () => withPart(SHEET, (xml) => xml.replace('r="I9"', 'r="XFD1048576"')),
      413,
      /reaches far past/,
    ],
    [
      'one long text in many cells',
      () => workbook(Array(400).fill(['x'.repeat(30_000)])),
      413,
      /10 MB/,
    ],
    ['no file', () => undefined, 400, /multipart field "file"/],
  ])('%s', async (_, content, status, message) => {
    const reply = await sendImport(admin, await content());
    expect(reply.body.error?.message).toMatch(message);
    expect(reply.status).toBe(status);
    expect(await admin.get('/pnms')).toEqual([]);
  });

  test.each([
    [{ mapping: 'not json' }, /mapping must be JSON/],
    [{ mapping: ['shoe size'] }, /mapping must list/],
    [{ mapping: ['email', 'email'] }, /Only one column/],
    [{ sheet: 3 }, /no such tab/],
  ])('the options %j', async (options, message) => {
    const reply = await sendImport(admin, rosterFile('clean.csv'), options);
    expect(reply).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringMatching(message) } },
    });
  });

  test('a JSON body', async () => {
    expect((await admin.send('POST', '/pnms/import', { file: 'x' })).status).toBe(400);
  });
});
