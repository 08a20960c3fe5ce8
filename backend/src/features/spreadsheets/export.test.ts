import { isPlaceholder } from '@chapter/domain/spreadsheets/cells';
import { IMPORTED_FIELDS } from '@chapter/domain/spreadsheets/fill';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { importFile } from '../../../testing/spreadsheets';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

const download = async (person, format) =>
  (await person.send('GET', `/pnms/export?format=${format}`)).bytes;

test('a formula stays text in both formats', async () => {
  const { admin, addPnm } = await server.newChapter();
  await addPnm({ firstName: '=1+1', phone: '+1 202 555 0101', major: 'a;=1+1' });

  const csv = await admin.send('GET', '/pnms/export');
  expect(csv.headers['content-disposition']).toBe('attachment; filename="pnms.csv"');
  expect(csv.body).toMatch(/^\ufeffFirst name,/);
  expect(csv.body).toContain(`'=1+1,Rivers,,,'+1 202 555 0101,,"a;=1+1"`);

  const xml = Object.values(unzipSync(await download(admin, 'xlsx'))).map((part) =>
    strFromU8(part),
  );
  expect(xml.join('')).toContain('>=1+1</t>');
  expect(xml.join('')).not.toContain('<f>');
});

test('the list is exported as filtered and in its order', async () => {
  const { admin, addPnm } = await server.newChapter();
  const ava = await addPnm({ firstName: 'Ava', pointPersonId: admin.id });
  const zoe = await addPnm({ firstName: 'Zoë' });
  await addPnm();
  const csv = await admin.post('/pnms/export', { pnmIds: [zoe.id, ava.id] });
  expect(Papa.parse(csv.trim(), { header: true }).data).toMatchObject([
    { 'First name': 'Zoë', Stage: 'New' },
    { 'First name': 'Ava', 'Point person': 'Avery Quinn' },
  ]);
});

const PIECES = [
  ...`=+-@'",;|\t\n\\<>&#% `,
  ...['=SUM(A1)', "'=", '_x0041_', '&amp;', ']]>', 'Zoë', '李', '🥾', '007', '1e5', 'TRUE'],
  ...['Email', 'Total', 'First name', 'n/a', '__proto__', 'constructor', 'sep=', 'van', 'JR'],
];
const hostile = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 4 })
  .map((pieces) => pieces.join(''))
  .filter((text) => text.trim() !== '');
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const meant = hostile.filter((text) => !isPlaceholder(text.trim()));

const profile = fc.record({
  firstName: hostile,
  lastName: hostile,
  phone: maybe(fc.constantFrom('+1 202 555 0101', '2025550101', '+44 20 7946 0958')),
  hometown: maybe(meant),
  major: maybe(meant),
  gradYear: maybe(fc.integer({ min: 1990, max: 2099 })),
  gpa: maybe(fc.integer({ min: 0, max: 400 }).map((hundredths) => hundredths / 100)),
  stage: fc.constantFrom('New', 'Invited back', 'Cut'),
  interests: fc.subarray(['Hiking', 'R&B', 'Dungeons and Dragons', 'competitive yo-yo']),
  tags: fc.array(hostile, { maxLength: 3 }),
  details: fc.uniqueArray(fc.record({ label: hostile, value: hostile }), { maxLength: 3 }),
});

// Details share a column whatever their label's case, and come back in the order of the columns.
const comparable = (pnms) =>
  pnms
    .sort((a, b) => a.email.localeCompare(b.email))
    .map((pnm) => ({
      ...Object.fromEntries([...IMPORTED_FIELDS, 'stage'].map((field) => [field, pnm[field]])),
      details: pnm.details.map(({ label, value }) => [label.toLowerCase(), value]).sort(),
    }));

test.each(['csv', 'xlsx'])('whatever is exported as %s imports as the same people', (format) =>
  fc.assert(
    fc.asyncProperty(fc.array(profile, { minLength: 1, maxLength: 8 }), async (profiles) => {
      const [from, to] = [await server.newChapter(), await server.newChapter()];
      for (const [at, fields] of profiles.entries()) {
        await from.addPnm({ ...fields, email: `+pnm${at}@example.edu`, pnmNumber: `00${at}` });
      }
      const file = await download(from.admin, format);
      await importFile(to.admin, file);
      expect(comparable(await to.admin.get('/pnms'))).toEqual(
        comparable(await from.admin.get('/pnms')),
      );
      expect(await importFile(from.admin, file)).toMatchObject({ unchanged: profiles.length });
    }),
    { seed: 20270106, numRuns: 40 },
  ),
);
