import { readFile } from 'node:fs/promises';
import { fillChapter } from '../backend/src/demo/chapter';
import { givePhoto } from '@chapter/backend/testing/photos';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  rush: [
    async ({ server }, use) => {
      const rush = await fillChapter(server.app, { pnms: 500, members: 150, notes: 500 });
      await use({ ...rush, api: server.caller(rush.admin.accessToken) });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const nameOf = (pnm) => `${pnm.firstName} ${pnm.lastName}`;

async function listTool(page, name) {
  await button(page, 'List tools').click();
  await button(page.getByRole('dialog'), name).click();
}

test('the face grid hides a name until the photo is tapped', async ({ rush, open }) => {
  const pnm = await givePhoto(
    rush.api,
    await rush.api.post('/pnms', { firstName: 'Ines', lastName: 'Quill' }),
  );
  const page = await open(rush.active, 'pnms');
  await button(page, 'Show faces').click();
  await page.getByRole('checkbox', { name: 'Hide names' }).click();
  await page.getByPlaceholder('Search PNMs').fill(nameOf(pnm));
  await expect(button(page, 'Show name')).toHaveCount(1);
  await expect(button(page, 'Show name').locator('img')).toBeVisible();
  await button(page, 'Show name').click();
  await expect(button(page, nameOf(pnm)).locator('img')).toBeVisible();
});

test('the list is exported as filtered', async ({ rush, open }) => {
  const listed = (await rush.api.get('/pnms')).filter(({ stage }) => stage === 'Met');
  const page = await open(rush.exec, 'pnms?stage=Met');
  await listTool(page, /^Export/);
  await page.getByRole('radio', { name: 'CSV' }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.trim().split('\r\n')).toHaveLength(listed.length + 1);
});

test('a vote starts from a selection', async ({ rush, open }) => {
  const page = await open(rush.admin, 'pnms');
  await listTool(page, /^Select PNMs/);
  const rows = page.getByRole('checkbox').filter({ hasText: /#\d+/ });
  await rows.nth(0).click();
  await rows.nth(1).click();
  await button(page, 'Start vote').click();
  await expect(page.getByText('Vote on 2 PNMs')).toBeVisible();
  await button(page, 'Open vote').click();
  await expect(page).toHaveURL(/votes/);
});

test('a note offers the interests that it mentions', async ({ rush, open }) => {
  const pnm = await rush.api.post('/pnms', { firstName: 'Odalys', lastName: 'Brandt' });
  const page = await open(rush.active, `pnms/${pnm.id}`);
  await page.getByLabel('Your note').fill('Plays guitar, hates golf');
  await expect(button(page, 'Guitar')).toBeVisible();
  await button(page, 'Suggest interests').click();
  await button(page, 'Add note').click();
  await expect
    .poll(() => rush.api.get(`/pnms/${pnm.id}/notes`))
    .toMatchObject([{ suggestedInterests: ['Guitar'] }]);
});

test('search narrows to one kind of result', async ({ rush, open }) => {
  const page = await open(rush.active, 'search');
  await page.getByPlaceholder('Search the chapter').fill('ma');
  await page.getByRole('checkbox', { name: /^Members/ }).click();
  await expect(page.getByRole('heading', { name: /^Members/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^PNMs/ })).toBeHidden();
});
