import { expect, it } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

async function withPnm() {
  const chapter = await server.newChapter();
  const { id: pnmId } = await chapter.addPnm();
  const average = async () => (await chapter.active.get(`/pnms/${pnmId}`)).avgRating;
  return { ...chapter, pnmId, average };
}

it('keeps the average in step as ratings come, change and go', async () => {
  const { active, exec, pnmId, average } = await withPnm();
  await active.post('/notes', { pnmId, text: 'No rating' });
  expect(await average()).toBeNull();
  const four = await active.post('/notes', { pnmId, rating: 4 });
  const five = await exec.post('/notes', { pnmId, rating: 5, text: 'Kind' });
  expect(await average()).toBe(4.5);
  await exec.patch(`/notes/${five.id}`, { rating: null });
  expect(await average()).toBe(4);
  await active.delete(`/notes/${four.id}`);
  expect(await average()).toBeNull();
});

it.each([
  [{ text: '  ' }, { text: 'Write a note or give a rating' }],
  [{ rating: 6 }, { rating: 'A rating is a whole number from 1 to 5' }],
  [{ text: 'x'.repeat(2001) }, { text: 'A note can have at most 2000 characters' }],
])('refuses a bad note beside its field (%#)', async (content, fields) => {
  const { active, pnmId } = await withPnm();
  const { body } = await active.send('POST', '/notes', { pnmId, ...content });
  expect(body.error.fields).toEqual(fields);
});

it('refuses an edit that would leave a note empty', async () => {
  const { active, pnmId, average } = await withPnm();
  const { id } = await active.post('/notes', { pnmId, rating: 2 });
  expect((await active.send('PATCH', `/notes/${id}`, { rating: null })).status).toBe(400);
  expect(await average()).toBe(2);
});

it('files a note written offline at the time it was written', async () => {
  const { active, pnmId } = await withPnm();
  await active.post('/notes', { pnmId, text: 'Second' });
  await active.post('/notes', { pnmId, text: 'First', createdAt: '2020-01-06T19:00:00Z' });
  expect(await active.get(`/pnms/${pnmId}/notes`)).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
  ]);
});

it('reads suggested interests without changing the profile', async () => {
  const { active, pnmId } = await withPnm();
  const note = await active.post('/notes', { pnmId, suggestedInterests: ['hoops'] });
  expect(note.suggestedInterests).toEqual(['Basketball']);
  expect((await active.get(`/pnms/${pnmId}`)).interests).toEqual([]);
});
