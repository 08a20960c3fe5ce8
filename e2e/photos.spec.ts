import { givePhoto, picture } from '@chapter/backend/testing/photos';
import { expect, test } from './support/fixtures';

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const photoOn = (page) => page.locator('img[src^="data:image/jpeg"]:visible').first();
const photoUrls = async ({ admin }) => (await admin.get('/pnms')).map((pnm) => pnm.photoUrl);

async function choose(page, button, buffer?) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  buffer ??= await picture(1600, 1200).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'face.jpg', mimeType: 'image/jpeg', buffer });
}

const keptThumbnails = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('chapter-recruitment'));
    const keys = await result(database.transaction('entries').objectStore('entries').getAllKeys());
    return keys.filter((key) => key.includes('/thumbnails/'));
  });

test('a photo added offline shows at once, and reaches the others later', async ({
  chapter,
  open,
}) => {
  const page = await open(chapter.exec, 'pnms/new');
  await page.getByRole('textbox', { name: 'Type, dictate or paste' }).fill('Jamie Rivers');
  await page.context().setOffline(true);
  await tap(page, 'Add photo');
  await choose(page, 'Choose from library');
  await expect(photoOn(page)).toBeVisible();
  await tap(page, 'Save');
  await expect(page).toHaveURL(/pnms\/[\da-f-]{36}$/);
  await expect(photoOn(page)).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => photoUrls(chapter)).toEqual([expect.stringMatching(/^\/photos\//)]);
  await expect(photoOn(await open(chapter.active, page.url()))).toBeVisible();
});

test('a thumbnail once seen needs no server, and goes with the membership', async ({
  chapter,
  open,
}) => {
  const { id } = await givePhoto(chapter.admin, await chapter.addPnm());
  const page = await open(chapter.exec, `pnms/${id}/edit`, { serviceWorkers: 'block' });
  await expect(photoOn(page)).toBeVisible();
  await expect.poll(() => keptThumbnails(page)).toHaveLength(1);
  await page.route('**/photos/*', (route) => route.abort());
  await page.reload();
  await expect(photoOn(page)).toBeVisible();

  await chapter.admin.delete(`/members/${chapter.exec.id}`);
  await expect.poll(() => keptThumbnails(page)).toEqual([]);
});

test('a photo can be removed', async ({ chapter, open }) => {
  const { id } = await givePhoto(chapter.admin, await chapter.addPnm());
  const page = await open(chapter.exec, `pnms/${id}/edit`);
  await tap(page, 'Change photo');
  await tap(page, 'Remove photo');
  await tap(page, 'Save');
  await expect.poll(() => photoUrls(chapter)).toEqual([null]);
});

test('the queue follows the door, and refuses a file that is no photo', async ({
  chapter,
  open,
}) => {
  const [event, pnm] = [await chapter.addEvent(), await chapter.addPnm()];
  const page = await open(chapter.exec, `photos?eventId=${event.id}`);
  await expect(page.getByText('Nobody needs a photo')).toBeVisible();
  await chapter.active.post('/attendance', { eventId: event.id, pnmId: pnm.id });

  await choose(page, 'Choose a photo of Jamie Rivers', Buffer.from('not a photo'));
  await expect(page.getByText("That photo couldn't be read")).toBeVisible();
  await choose(page, 'Take a photo of Jamie Rivers');
  await expect(page.getByText('Nobody needs a photo')).toBeVisible();
  await expect.poll(() => photoUrls(chapter)).toEqual([expect.any(String)]);
});
