import { expect, it } from 'vitest';
import { Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const jamie = { firstName: 'Jamie', lastName: 'Rivers' };

it('refuses a GPA of 4.5 beside its field, and starts a PNM in the first stage', async () => {
  const { exec } = await server.newChapter();
  const refused = await exec.send('POST', '/pnms', { ...jamie, gpa: 4.5 });
  expect(refused.body.error.fields).toEqual({ gpa: 'GPA must be 0.00–4.00' });
  await exec.post('/pnms', { ...jamie, gpa: 3.4 });
  expect(await exec.get('/pnms')).toMatchObject([{ gpa: 3.4, stage: 'New', source: 'manual' }]);
});

it('names a duplicate without blocking it, and never matches blanks', async () => {
  const { addPnm } = await server.newChapter();
  const first = await addPnm({ email: 'ava@example.edu' });
  const second = await addPnm({ firstName: 'Ava', email: 'AVA@Example.edu ' });
  const third = await addPnm({ firstName: 'Sam' });
  expect([second.duplicateIds, third.duplicateIds]).toEqual([[first.id], []]);
});

it('keeps both of two edits to different fields, and both added tags', async () => {
  const { addPnm, admin, exec } = await server.newChapter();
  const path = `/pnms/${(await addPnm({ phone: '202-555-0143' })).id}`;
  await admin.patch(path, { hometown: 'Austin', addTags: ['Legacy'] });
  expect(await exec.patch(path, { major: 'Biology', addTags: ['Athlete'] })).toMatchObject({
    phone: '202-555-0143',
    hometown: 'Austin',
    major: 'Biology',
    tags: ['Legacy', 'Athlete'],
  });
});

it('logs a bulk move only for those whom it moves', async () => {
  const { addPnm, exec } = await server.newChapter();
  const [fresh, met] = [await addPnm(), await addPnm({ stage: 'Met' })];
  await exec.post('/pnms/bulk', { pnmIds: [fresh.id, met.id], stage: 'Met' });
  expect((await Replica.of(exec)).list('stageChanges')).toMatchObject([
    { pnmId: fresh.id, fromStage: 'New', toStage: 'Met', byMemberId: exec.id },
  ]);
});

it('moves nobody when a bulk move names an unknown stage or a deleted PNM', async () => {
  const { addPnm, exec } = await server.newChapter();
  const [kept, gone] = [await addPnm(), await addPnm()];
  await exec.delete(`/pnms/${gone.id}`);
  const status = async (body) => (await exec.send('POST', '/pnms/bulk', body)).status;
  expect(await status({ pnmIds: [kept.id], stage: 'Nowhere' })).toBe(400);
  expect(await status({ pnmIds: [kept.id, gone.id], stage: 'Met' })).toBe(404);
  expect(await exec.get('/pnms')).toMatchObject([{ stage: 'New' }]);
});

it('frees the PNMs of a point person who is removed', async () => {
  const { addPnm, admin, active } = await server.newChapter();
  const { id } = await addPnm({ pointPersonId: active.id });
  await admin.delete(`/members/${active.id}`);
  expect((await admin.get(`/pnms/${id}`)).pointPersonId).toBeNull();
});

it("deletes a PNM's notes, check-ins and history, and unlinks their tasks", async () => {
  const { addPnm, addEvent, addTask, exec } = await server.newChapter();
  const { id: pnmId } = await addPnm();
  await exec.post('/notes', { pnmId, rating: 4 });
  await exec.post('/attendance', { pnmId, eventId: (await addEvent()).id });
  await exec.patch(`/pnms/${pnmId}`, { stage: 'Met' });
  await addTask({ pnmId });
  await exec.delete(`/pnms/${pnmId}`);

  const phone = await Replica.of(exec);
  const gone = ['pnms', 'notes', 'attendance', 'stageChanges'];
  expect(gone.flatMap((collection) => phone.list(collection))).toEqual([]);
  expect(phone.list('tasks')).toMatchObject([{ pnmId: null }]);
});
