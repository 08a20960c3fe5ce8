import { importFile, rosterFile } from '@chapter/backend/testing/spreadsheets';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function chooseFile(page, name, buffer = rosterFile(name)) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function paste(page, text) {
  await page.getByLabel('Cells, or one person on each line').fill(text);
  await button(page, 'Preview').click();
}

/** Holds requests back until it is opened. */
function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, hold: (route) => opened.then(() => route.continue()) };
}

test('a workbook is imported, joins an expected list and is undone', async ({ chapter, open }) => {
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, 'import');
  await chooseFile(page, 'workbook.xlsx');
  await expect(button(page, 'New: 6')).toBeVisible();
  expect(await chapter.admin.get('/pnms')).toEqual([]);

  await button(page, 'Import 6 rows').click();
  await button(page, 'Expect them at an event').click();
  await page.getByRole('dialog').getByText('Open House').click();
  await expect(page.getByText('Now expected at Open House')).toBeVisible();
  const { expectedPnmIds } = await chapter.admin.get(`/events/${event.id}`);
  expect(expectedPnmIds).toHaveLength(6);

  await chapter.active.post('/notes', { pnmId: expectedPnmIds[0], rating: 5 });
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(page.getByRole('dialog')).toContainText(/5 PNMs removed.*Jamie Rivers/);
  await button(page, 'Done').click();
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
});

test('a column is remapped, a conflict settled and a near match answered', async ({
  chapter,
  open,
}) => {
  const jamie = await chapter.addPnm({ email: 'jamie@example.edu', phone: '202-555-0143' });
  const michael = await chapter.addPnm({ firstName: 'Michael', lastName: 'Cho' });
  const page = await open(chapter.exec, 'import');
  await paste(
    page,
    'Name\tEmail\tPhone\tDorm\nJamie Rivers\tjamie@example.edu\t202-555-0199\tEast\nMike Cho\t\t\tWest',
  );

  await page.getByRole('radio', { name: '4 columns' }).click();
  await button(page, 'Dorm: Keep as a detail').click();
  await button(page, 'Tags').click();
  await page.getByRole('radio', { name: '2 rows' }).click();

  await button(page, /^Jamie Rivers/).click();
  await page.getByRole('checkbox', { name: /202-555-0199/ }).click();
  await button(page, 'Done').click();
  await button(page, /^Mike Cho/).click();
  await page.getByRole('checkbox', { name: /Same person as Michael Cho/ }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Updated: 2')).toBeVisible();
  await button(page, 'Import 2 rows').click();

  await expect(page.getByText('Imported 2 rows')).toBeVisible();
  expect(await chapter.admin.get('/pnms')).toMatchObject([
    { id: jamie.id, phone: '202-555-0199', tags: ['East'] },
    { id: michael.id, firstName: 'Michael', tags: ['West'] },
  ]);
});

test("opened for an event, it fills that event's expected list, even after a lost reply", async ({
  chapter,
  open,
}) => {
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, `import?eventId=${event.id}`);
  await chooseFile(page, 'council-list.csv');
  await expect(page.getByText('will be expected at Open House')).toBeVisible();

  await page.route(
    /\/pnms\/import\?clientId/,
    async (route) => {
      const clientId = new URL(route.request().url()).search;
      await importFile(
        chapter.exec,
        rosterFile('council-list.csv'),
        { eventId: event.id },
        clientId,
      );
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Import 6 rows').click();
  await expect(page.getByText('Your choices are kept')).toBeVisible();
  await button(page, 'Import 6 rows').click();

  await expect(page.getByText('Imported 6 rows')).toBeVisible();
  expect(await chapter.admin.get('/imports')).toHaveLength(1);
  expect((await chapter.admin.get(`/events/${event.id}`)).expectedPnmIds).toHaveLength(6);
});

test('an earlier import is undone from the history', async ({ chapter, open }) => {
  await importFile(chapter.admin, rosterFile('clean.csv'));
  const page = await open(chapter.exec, 'import');
  await button(page, /^roster\.csv/).click();
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('6 PNMs removed')).toBeVisible();
});

test('a PDF is named, and pasted text survives being offline', async ({ chapter, open }) => {
  const page = await open(chapter.exec, 'import');
  await chooseFile(page, 'roster.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByText('That is a PDF')).toBeVisible();
  await button(page, 'Choose another').click();

  await page.context().setOffline(true);
  await paste(page, 'Jamie Rivers 202-555-0143\nAva Stone likes golf');
  await expect(button(page, 'Try again')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(button(page, 'New: 2')).toBeVisible();
});

test('a preview of 5,000 rows draws only those in view', async ({ chapter, open }) => {
  const rows = Array.from({ length: 5000 }, (_, at) => `Ava${at},Stone${at}`);
  const page = await open(chapter.exec, 'import');
  await chooseFile(page, 'big.csv', Buffer.from(['First,Last', ...rows].join('\n')));
  await expect(button(page, 'New: 5,000')).toBeVisible({ timeout: 60_000 });
  expect(await button(page, /Row \d+/).count()).toBeLessThan(100);
});

test('names with no header can be swapped, and the import shows each step', async ({
  chapter,
  open,
}) => {
  const page = await open(chapter.exec, 'import');
  const [saving, fetching] = [gate(), gate()];
  // With no socket, the new rows have to come by a request, which can be held back.
  await page.routeWebSocket('**/ws', () => undefined);
  await page.reload();
  await paste(page, 'Oyelaran\tTobi\nWhitfield\tDelphine');
  await button(page, 'Swap first and last').click();
  await expect(button(page, /^Tobi Oyelaran/)).toBeVisible();

  await page.route('**/pnms/import?*', saving.hold);
  await page.route('**/sync?*', fetching.hold);
  await button(page, 'Import 2 rows').click();
  await expect(page.getByText('Sending and saving 2 rows')).toBeVisible();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();

  saving.open();
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  expect(await chapter.admin.get('/pnms')).toHaveLength(2);

  fetching.open();
  await expect(page.getByText('Imported 2 rows')).toBeVisible();
});
