import { serverForFile } from '@chapter/backend/testing/suite';
import { expect, test } from 'vitest';
import { signedInDevice } from '../testing/signed-in';

const server = await serverForFile();

async function chatting(role = 'active') {
  const chapter = await server.newChapter();
  const device = await signedInDevice(server, chapter[role]);
  const channels = await chapter.admin.get('/channels');
  return {
    ...chapter,
    device,
    idOf: (name) => channels.find((channel) => channel.name === name).id,
    say: (channelId, text, more) =>
      device.client.queue('sendMessage', { channelId, text, ...more }),
    messagesIn: (id) => chapter.admin.get(`/channels/${id}/messages`),
  };
}

test('a message goes over the socket', async () => {
  const { device, admin, idOf, say, messagesIn } = await chatting();
  // Hearing someone else's shows that the socket is ready.
  await admin.post('/messages', { channelId: idOf('all'), text: 'One' });
  await device.until(() => device.tables().messages.size === 1);
  await say(idOf('all'), 'Two');
  await device.flushed();
  expect(device.requests).not.toContain('POST /messages');
  expect([...device.tables().messages.values()]).toEqual(await messagesIn(idOf('all')));
});

test('offline messages about a new PNM survive a restart and arrive once, in order', async () => {
  const { device, idOf, say, messagesIn } = await chatting('exec');
  await device.client.save();
  device.goOffline();
  const pnmId = await device.client.queue('addPnm', { firstName: 'Ava', lastName: 'Stone' });
  await say(pnmId, 'First');
  await say(pnmId, 'Second');
  await say(idOf('all'), 'Meet her', { mentionPnmId: pnmId });
  await device.reopen();
  expect(device.tables().channels.get(pnmId).name).toBe('Ava Stone');
  expect([...device.tables().messages.values()].map(({ position }) => position)).toEqual([1, 2, 1]);

  await device.goOnline();
  await device.flushed();
  expect((await messagesIn(pnmId)).map(({ text }) => text)).toEqual(['First', 'Second']);
  expect(await messagesIn(idOf('all'))).toMatchObject([{ mentionPnmId: pnmId }]);
  expect(device.tables().messages.size).toBe(3);
});

test('a message to a channel deleted meanwhile waits under Not sent with its text', async () => {
  const { device, admin, say } = await chatting();
  const { id } = await admin.post('/channels', { name: 'decor' });
  await device.client.refresh();
  device.goOffline();
  await say(id, 'Balloons?');
  await admin.delete(`/channels/${id}`);
  await device.goOnline();
  await device.until(() => device.connection().notSent === 1);
  expect(device.state().outbox).toMatchObject([
    { description: 'Message in #decor', text: 'Balloons?' },
  ]);
  expect(device.tables().messages.size).toBe(0);
});

test("an active's announcement and an overlong message are refused before they queue", async () => {
  const { device, idOf, say } = await chatting();
  await expect(say(idOf('announcements'), 'Hi')).rejects.toThrow('Only execs post announcements');
  await expect(say(idOf('all'), 'x'.repeat(4001))).rejects.toThrow(/4,?000/);
  expect(device.state().outbox).toEqual([]);
});
