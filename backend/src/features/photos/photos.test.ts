import sharp from 'sharp';
import { expect, test } from 'vitest';
import { givePhoto, JPEG, picture } from '../../../testing/photos';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const statusOf = async (person, { photoUrl }) => (await person.send('GET', photoUrl)).status;

test('a photo is turned upright, shrunk and stripped, and has a square thumbnail', async () => {
  const { exec, active, addPnm } = await server.newChapter();
  const sideways = picture(2048, 1024)
    .withExif({ IFD0: { Make: 'Telltale' } })
    .withMetadata({ orientation: 6 });
  expect((await sideways.jpeg().toBuffer()).includes('Telltale')).toBe(true);
  const { photoUrl } = await givePhoto(exec, await addPnm(), sideways);

  const full = await active.send('GET', photoUrl);
  expect(full.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': expect.stringMatching(/^private/),
    vary: expect.stringContaining('Authorization'),
  });
  const metadata = await sharp(full.bytes).metadata();
  expect(metadata).toMatchObject({ width: 512, height: 1024 });
  expect(metadata.exif).toBeUndefined();

  const thumbnail = await active.send('GET', `${photoUrl}?size=thumbnail`);
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ width: 240, height: 240 });
});

test.each(['png', 'webp'])('a %s file is taken too', async (format) => {
  const { exec, addPnm } = await server.newChapter();
  const file = await picture().toFormat(format).toBuffer();
  const type = { 'content-type': `image/${format}` };
  const pnm = await exec.ok('PUT', `/pnms/${(await addPnm()).id}/photo`, file, type);
  expect(await statusOf(exec, pnm)).toBe(200);
});

const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

test.each([
  ['an empty file', () => Buffer.alloc(0), /couldn't be read/],
  ['text', () => Buffer.from('not a photo'), /couldn't be read/],
  ['a drawing', () => Buffer.from(svg), /couldn't be read/],
  [
    'half a file',
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    /couldn't be read/,
  ],
  ['too many pixels', () => picture(8000, 6400).jpeg().toBuffer(), /at most 50 megapixels/],
  ['too many bytes', () => Buffer.alloc(10 * 2 ** 20 + 1), /too large/],
])('%s is refused, and the earlier photo stays', async (_name, file, message) => {
  const { exec, addPnm } = await server.newChapter();
  const pnm = await givePhoto(exec, await addPnm());
  const reply = await exec.send('PUT', `/pnms/${pnm.id}/photo`, await file(), JPEG);
  expect(reply.body.error.message).toMatch(message);
  expect(await statusOf(exec, pnm)).toBe(200);
});

test.each([
  ['replaced', (exec, pnm) => givePhoto(exec, pnm)],
  ['removed', (exec, pnm) => exec.delete(`/pnms/${pnm.id}/photo`)],
  ['deleted with its PNM', (exec, pnm) => exec.delete(`/pnms/${pnm.id}`)],
])('a photo that was %s is gone', async (_name, change) => {
  const { exec, addPnm } = await server.newChapter();
  const pnm = await givePhoto(exec, await addPnm());
  await change(exec, pnm);
  expect(await statusOf(exec, pnm)).toBe(404);
});

test.each([
  ['their own', true, {}, 'survivor'],
  ["the other's if picked", true, { photoUrl: 'other' }, 'other'],
  ["the other's if they have none", false, {}, 'other'],
])('after a merge the survivor has %s', async (_name, hasOwn, picks, winner) => {
  const { chapter, exec, addPnm } = await server.newChapter();
  const pair = {
    survivor: hasOwn ? await givePhoto(exec, await addPnm()) : await addPnm(),
    other: await givePhoto(exec, await addPnm()),
  };
  const { id } = pair.survivor;
  await exec.post(`/pnms/${id}/merge`, { otherId: pair.other.id, picks });

  // Late writes to the merged-away profile neither replace nor remove it.
  await givePhoto(exec, pair.other);
  const merged = await exec.delete(`/pnms/${pair.other.id}/photo`);
  expect(merged.photoUrl).toBe(pair[winner].photoUrl);
  expect(await statusOf(exec, merged)).toBe(200);
  const stored = server.services.db.selectFrom('photos').where('chapterId', '=', chapter.id);
  expect(await stored.select('pnmId').execute()).toEqual([{ pnmId: id }]);
});
