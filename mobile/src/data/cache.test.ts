import { createHash } from 'node:crypto';
import { serverForFile } from '@chapter/backend/testing/suite';
import { collections } from '@chapter/domain/sync/collections';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { planChunks, ROW_SHAPES } from './chunks';
import { sampleNote } from './testing/samples';
import { signedInDevice } from './testing/signed-in';

const server = await serverForFile();

async function cached() {
  const chapter = await server.newChapter();
  const pnm = await chapter.addPnm();
  for (let day = 10; day < 30; day++) {
    const createdAt = `2020-01-${day}T00:00:00Z`;
    await chapter.admin.post('/notes', { pnmId: pnm.id, text: `${day}`.repeat(900), createdAt });
  }
  const device = await signedInDevice(server, chapter.admin);
  await device.client.save();
  return { ...chapter, pnm, device, storage: device.disk.storage };
}

test('reopening offline draws everything from the cache', async () => {
  const { device } = await cached();
  const { confirmed } = device.state();
  device.goOffline();
  await device.reopen();
  expect(device.session().phase).toBe('member');
  expect(device.state().confirmed).toEqual(confirmed);
});

test('a change rewrites its own chunk, and then the cursor', async () => {
  const { device, storage, addEvent } = await cached();
  storage.written.length = 0;
  await addEvent();
  await device.client.refresh();
  await device.client.save();
  expect(storage.written.map((key) => key.split('/').at(-1))).toEqual(['events.1.0', 'index']);
});

test.each(['[{"id":', '[{"id":"half a row"}]'])(
  'a chunk damaged to %s costs a full pull and no queued write',
  async (damage) => {
    const { device, storage, pnm } = await cached();
    device.goOffline();
    await device.client.queue('addNote', { pnmId: pnm.id, text: 'Safe' });
    storage.entries.set(
      [...storage.entries.keys()].find((key) => key.includes('/notes.')),
      damage,
    );
    await device.reopen();
    await device.until(() => device.session().error === "You're offline");
    await device.goOnline();
    await device.flushed();
    expect(device.tables().notes.size).toBe(21);
  },
);

test('ROW_SHAPES is the digest of the schemas that cached rows follow', () => {
  const shapes = Object.entries(collections).map(([name, { row }]) => [
    name,
    z.toJSONSchema(row, { unrepresentable: 'any' }),
  ]);
  const digest = createHash('sha256').update(JSON.stringify(shapes)).digest('hex');
  expect(ROW_SHAPES).toBe(digest.slice(0, 12));
});

test("another release's rows are all checked: drawn if they fit, and dropped if not", async () => {
  const { device, storage } = await cached();
  const edit = (part, change) => {
    const key = [...storage.entries.keys()].find((stored) => stored.includes(part));
    storage.entries.set(key, JSON.stringify(change(JSON.parse(storage.entries.get(key)))));
  };
  device.goOffline();
  edit('/cache/index', (index) => ({ ...index, shapes: 'older' }));
  await device.reopen();
  expect(device.tables().notes.size).toBe(20);
  edit('/cache/index', (index) => ({ ...index, shapes: 'older' }));
  edit('/notes.', (notes) => [...notes, { id: 'last', stars: 3 }]);
  await device.reopen();
  expect(device.tables().notes.size).toBe(0);
});

test('on a full disk the oldest notes give way to the outbox, and come back by a pull', async () => {
  const { device, storage, pnm } = await cached();
  device.goOffline();
  storage.limit = storage.size();
  await device.client.queue('addNote', { pnmId: pnm.id, text: 'Safe' });
  await device.client.save();
  await device.reopen();
  const starts = [...device.tables().notes.values()].map(({ text }) => text.slice(0, 2));
  expect(starts.sort().join()).toBe('20,21,22,23,24,25,26,27,28,29,Sa');
  await device.goOnline();
  await device.flushed();
  expect(device.tables().notes.size).toBe(21);
});

test("a write that can't be stored says so and is not shown", async () => {
  const { device, storage, pnm } = await cached();
  storage.limit = 0;
  await expect(device.client.queue('addNote', { pnmId: pnm.id, text: 'No room' })).rejects.toThrow(
    'Free some space',
  );
  expect(device.tables().notes.size).toBe(20);
});

test('chunks stay small when rows are long, and one new row touches one', () => {
  const notes = Array.from({ length: 2000 }, () => sampleNote({ text: 'x'.repeat(2000) }));
  const table = new Map(notes.map((note) => [note.id, note]));
  const { count, entries } = planChunks('notes', table);
  expect(Math.max(...entries.map(([, text]) => text.length))).toBeLessThanOrEqual(250_000);
  expect(entries.flatMap(([, text]) => JSON.parse(text))).toHaveLength(2000);
  const added = sampleNote();
  expect(
    planChunks('notes', new Map(table).set(added.id, added), table, count).entries,
  ).toHaveLength(1);
});
