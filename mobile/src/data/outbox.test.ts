import { serverForFile } from '@chapter/backend/testing/suite';
import { expect, test } from 'vitest';
import { createDevice } from './testing/device';
import { refusalReply, signedInDevice } from './testing/signed-in';

const server = await serverForFile();

async function atTheDoor() {
  const chapter = await server.newChapter();
  const [pnm, event] = [await chapter.addPnm(), await chapter.addEvent()];
  const device = await signedInDevice(server, chapter.exec);
  const note = (text, pnmId = pnm.id) => device.client.queue('addNote', { pnmId, text });
  const notesOn = async (id = pnm.id) =>
    (await chapter.admin.get(`/pnms/${id}/notes`)).map(({ text }) => text);
  return { ...chapter, pnm, event, device, note, notesOn };
}

const writes = (device) => device.requests.filter((route) => !/^GET|auth/.test(route));

test('two members who check in one PNM at once make one record and see no error', async () => {
  const { device, active, pnm, event } = await atTheDoor();
  const devices = [device, await signedInDevice(server, active)];
  await Promise.all(
    devices.map(({ client }) => client.queue('checkIn', { eventId: event.id, pnmId: pnm.id })),
  );
  for (const each of devices) {
    await each.flushed();
    expect(each.connection().notSent).toBe(0);
    expect([...each.tables().attendance.values()]).toEqual(
      await active.get(`/events/${event.id}/attendance`),
    );
    expect(each.tables().attendance.size).toBe(1);
  }
});

test('a PNM, check-in and note made offline survive a restart and arrive once, in order', async () => {
  const { device, admin, event, note, notesOn } = await atTheDoor();
  await device.client.save();
  device.goOffline();
  const pnmId = await device.client.queue('addPnm', { firstName: 'Ava', lastName: 'Stone' });
  await device.client.queue('checkIn', { eventId: event.id, pnmId });
  await note('Plays bass', pnmId);
  await device.reopen();
  expect(device.tables().pnms.get(pnmId).firstName).toBe('Ava');
  expect(device.connection().pending).toBe(3);

  await device.goOnline();
  await device.flushed();
  expect(writes(device)).toEqual(['POST /pnms', 'POST /attendance', 'POST /notes']);
  expect(await notesOn(pnmId)).toEqual(['Plays bass']);
  expect(await admin.get(`/events/${event.id}/attendance`)).toMatchObject([{ pnmId }]);
  await device.until(() => ![...device.disk.storage.entries.keys()].join().includes('/outbox/'));
});

test('edits and undos show offline as the server later stores them', async () => {
  const { device, pnm, event, addTask, note } = await atTheDoor();
  const task = await addTask();
  await device.client.refresh();
  device.goOffline();
  const { queue } = device.client;
  await queue('editNote', { id: await note('Kept'), rating: 4 });
  await queue('deleteNote', { id: await note('Dropped') });
  await queue('checkIn', { eventId: event.id, pnmId: pnm.id });
  await queue('undoCheckIn', { eventId: event.id, pnmId: pnm.id });
  await queue('setTaskStatus', { id: task.id, status: 'done' });
  await queue('editPnm', { id: pnm.id, gpa: '3,4', addTags: ['Legacy'] });
  const check = () => {
    const { notes, attendance, tasks, pnms } = device.tables();
    expect([...notes.values()]).toMatchObject([{ text: 'Kept', rating: 4 }]);
    expect(attendance.size).toBe(0);
    expect(tasks.get(task.id).status).toBe('done');
    expect(pnms.get(pnm.id)).toMatchObject({ gpa: 3.4, tags: ['Legacy'], avgRating: 4 });
  };
  check();
  await device.goOnline();
  await device.flushed();
  check();
});

test('bad input is refused beside its field and never queued', async () => {
  const { device, pnm } = await atTheDoor();
  const edit = (fields) => device.client.queue('editPnm', { id: pnm.id, ...fields });
  await expect(edit({ gpa: 4.5 })).rejects.toMatchObject({
    fields: { gpa: 'GPA must be 0.00–4.00' },
  });
  await expect(edit({ stage: 'Nowhere' })).rejects.toHaveProperty('fields.stage');
  expect(device.connection().pending).toBe(0);
});

test('a write whose reply was lost is retried and changes nothing more', async () => {
  const { device, note, notesOn } = await atTheDoor();
  device.tamper = async (route, forward) => {
    const reply = await forward();
    if (route === 'POST /notes' && writes(device).length === 1) throw new TypeError('Lost');
    return reply;
  };
  await note('Once');
  await device.flushed();
  expect(writes(device)).toHaveLength(2);
  expect(await notesOn()).toEqual(['Once']);
});

test('a note on a PNM deleted meanwhile waits under Not sent while the queue moves on', async () => {
  const { device, admin, pnm, note, notesOn } = await atTheDoor();
  const heard = [];
  device.client.onRefusal(({ refusal }) => heard.push(refusal));
  device.goOffline();
  await note('Too late');
  const other = await device.client.queue('addPnm', { firstName: 'Ava', lastName: 'Stone' });
  await note('Next', other);
  await admin.delete(`/pnms/${pnm.id}`);
  await device.goOnline();
  await device.flushed();
  expect(heard).toEqual(['That PNM no longer exists']);
  expect(await notesOn(other)).toEqual(['Next']);
  expect([...device.tables().pnms.keys()]).toEqual([other]);
  await device.reopen();
  expect(device.state().outbox.filter(({ refusal }) => refusal)).toMatchObject([
    { description: 'Note on Jamie Rivers', text: 'Too late' },
  ]);
});

test('a refused PNM takes its dependants with it, and Retry brings them back', async () => {
  const { device, admin, exec, note, notesOn } = await atTheDoor();
  device.goOffline();
  const pnmId = await device.client.queue('addPnm', { firstName: 'Ava', lastName: 'Stone' });
  await note('Plays bass', pnmId);
  await admin.patch(`/members/${exec.id}`, { role: 'active' });
  await device.goOnline();
  await device.flushed();
  expect([writes(device), device.connection().notSent]).toEqual([['POST /pnms'], 2]);

  await admin.patch(`/members/${exec.id}`, { role: 'exec' });
  await device.client.retry(device.state().outbox[1].clientId);
  await device.flushed();
  expect(await notesOn(pnmId)).toEqual(['Plays bass']);
});

test.each([
  ['a login page', () => new Response('<h1>Campus Wi-Fi</h1>')],
  ['a login page that says 403', () => new Response('<h1>Campus Wi-Fi</h1>', { status: 403 })],
  ["someone else's JSON", () => Response.json({ login: true })],
  ['408', () => refusalReply(408)],
  ['429', () => refusalReply(429, { 'retry-after': '2' })],
  ['503', () => refusalReply(503)],
])('%s neither loses a write nor signs anyone out', async (_, reply) => {
  const { device, note, notesOn } = await atTheDoor();
  device.tamper = async () => reply();
  await note('Patient');
  await device.until(() => writes(device).length > 1);
  expect(device.connection()).toMatchObject({ pending: 1, notSent: 0 });
  await device.goOnline();
  await device.flushed();
  expect(await notesOn()).toEqual(['Patient']);
});

test('an item that keeps getting 500 stops holding up the rest', async () => {
  const { device, note, notesOn } = await atTheDoor();
  device.tamper = async (_, forward, { body }) =>
    String(body).includes('Poison') ? refusalReply(500) : forward();
  await note('Poison');
  await note('Fine');
  await device.flushed();
  expect(writes(device)).toHaveLength(6);
  expect(device.connection().notSent).toBe(1);
  expect(await notesOn()).toEqual(['Fine']);
});

test("two tabs keep each other's items", async () => {
  const { device, pnm, note, notesOn } = await atTheDoor();
  await device.client.save();
  const tab = createDevice(server.url, device.disk);
  tab.goOffline();
  await tab.client.start();
  device.goOffline();
  await note('First tab');
  await tab.client.queue('addNote', { pnmId: pnm.id, text: 'Second tab' });
  await tab.client.stop();
  await device.goOnline();
  await device.flushed();
  expect((await notesOn()).sort()).toEqual(['First tab', 'Second tab']);
});
