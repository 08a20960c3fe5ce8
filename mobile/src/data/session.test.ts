import { serverForFile } from '@chapter/backend/testing/suite';
import { expect, test } from 'vitest';
import { addTask, listTasks } from '@chapter/domain/tasks/endpoints';
import { signedInDevice } from './testing/signed-in';

const server = await serverForFile();
const storedKeys = (device) => [...device.disk.storage.entries.keys()];

async function withUnsentNote() {
  const chapter = await server.newChapter();
  const pnm = await chapter.addPnm();
  const device = await signedInDevice(server, chapter.active);
  await device.client.save();
  device.goOffline();
  await device.client.queue('addNote', { pnmId: pnm.id, text: 'Private' });
  return { ...chapter, device, notes: () => chapter.admin.get(`/pnms/${pnm.id}/notes`) };
}

test('a new user creates a chapter, and another joins it', async () => {
  const first = await signedInDevice(server, await server.signUp());
  expect(first.session().phase).toBe('noChapter');
  const fields = { name: 'Alpha Test', orgType: 'sorority', school: 'State', term: 'Fall' };
  const { inviteCode } = await first.client.createChapter(fields);
  await first.until(() => first.session().phase === 'member');
  const second = await signedInDevice(server, await server.signUp());
  await second.client.joinChapter({ inviteCode });
  await second.until(() => second.session().phase === 'member');
  await first.until(() => first.tables().members.size === 2);
});

test('five requests that meet an expired token share one refresh', async () => {
  const device = await signedInDevice(server, (await server.newChapter()).admin);
  server.skip(16 * 60_000);
  await Promise.all([1, 2, 3, 4, 5].map(() => device.client.call(listTasks, {})));
  expect(device.requests.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
  expect(device.session().phase).toBe('member');
});

test('a call resolves with its change in the tables, or says that the device is offline', async () => {
  const device = await signedInDevice(server, (await server.newChapter()).admin);
  const add = () => device.client.call(addTask, { body: { title: 'Order food' } });
  const task = await add();
  expect(device.tables().tasks.get(task.id)).toEqual(task);
  device.goOffline();
  await expect(add()).rejects.toThrow("You're offline");
});

test("after a session ends, the next user neither sees nor sends the first's queue", async () => {
  const { device, active, notes } = await withUnsentNote();
  const { tokens } = JSON.parse(await device.disk.tokenStore.read());
  await active.post('/auth/logout', { refreshToken: tokens.refreshToken });
  await device.goOnline();
  await device.until(() => device.session().phase === 'signedOut');

  await device.client.signIn((await server.newChapter()).admin);
  await device.client.refresh();
  expect([device.tables().pnms.size, device.state().outbox, await notes()]).toEqual([0, [], []]);
  await device.client.signOut();
  expect(storedKeys(device)).toEqual([expect.stringContaining('/outbox/')]);

  await device.client.signIn(active);
  await device.flushed();
  expect(await notes()).toMatchObject([{ text: 'Private', authorId: active.id }]);
});

test('signing out leaves nothing on the device, even offline', async () => {
  const { device } = await withUnsentNote();
  device.client.setValue('draft', 'Half a thought');
  await device.reopen();
  expect(device.state().stored.get('draft')).toBe('Half a thought');
  await device.client.signOut();
  expect([storedKeys(device), await device.disk.tokenStore.read()]).toEqual([[], null]);
});

test('a member who was removed loses their copy and their queue', async () => {
  const { device, admin, active, notes } = await withUnsentNote();
  await admin.delete(`/members/${active.id}`);
  await device.goOnline();
  await device.until(() => device.session().phase === 'noChapter' && !storedKeys(device).length);
  expect([device.tables().pnms.size, await notes()]).toEqual([0, []]);
});

test('a write accepted under a new role retires, though its cursor is of another view', async () => {
  const { device, admin, active, notes } = await withUnsentNote();
  await admin.patch(`/members/${active.id}`, { role: 'exec' });
  await device.goOnline();
  await device.flushed();
  expect(device.tables().members.get(active.id).role).toBe('exec');
  expect([...device.tables().notes.values()]).toEqual(await notes());
});
