import { randomUUID } from 'node:crypto';
import { hasReached } from '@chapter/domain/sync/cursor';
import { describe, expect, test } from 'vitest';
import { openSocket, Replica } from '../../testing/replica';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();

/** Copies one task many times in a single write. */
const addManyTasks = async ({ chapter, addTask }, count) => {
  const task = await addTask();
  const copies = Array.from({ length: count - 1 }, () => ({ ...task, id: randomUUID() }));
  await server.services.write({ chapterId: chapter.id, apply: (tx) => tx.save('tasks', copies) });
};

describe('GET /sync', () => {
  test('gives only what changed, up to the cursor that the write answered with', async () => {
    const { admin, addPnm } = await server.newChapter();
    const [kept, gone] = [await addPnm(), await addPnm()];
    const { cursor } = await admin.get('/sync');
    await admin.delete(`/pnms/${gone.id}`);
    const { body, headers } = await admin.send('PATCH', `/pnms/${kept.id}`, { major: 'Art' });

    expect(await admin.get(`/sync?cursor=${cursor}`)).toEqual({
      cursor: headers['x-cursor'],
      reset: false,
      more: false,
      changes: [
        { collection: 'pnms', id: gone.id, row: null },
        { collection: 'pnms', id: kept.id, row: body },
      ],
    });
  });

  test("replaces everything for nonsense, another member's cursor or a changed role", async () => {
    const { admin, exec, active } = await server.newChapter();
    const { cursor } = await exec.get('/sync');
    const resets = async (person, held) => (await person.get(`/sync?cursor=${held}`)).reset;
    expect([
      await resets(exec, cursor),
      await resets(exec, 'nonsense'),
      await resets(exec, `${cursor}000`),
      await resets(active, cursor),
    ]).toEqual([false, true, true, true]);
    await admin.patch(`/members/${exec.id}`, { role: 'active' });
    expect(await resets(exec, cursor)).toBe(true);
  });

  test('pages a large delta, and loses nothing that changes between pages', async () => {
    const chapter = await server.newChapter();
    await addManyTasks(chapter, 6000);
    const first = await chapter.active.get('/sync');
    expect(first).toMatchObject({ reset: true, more: true });
    const cache = Object.assign(new Replica(chapter.active), { cursor: first.cursor });
    cache.apply(first.changes);

    await chapter.admin.delete(`/tasks/${cache.list('tasks')[0].id}`);
    expect((await cache.pull()).list('tasks')).toHaveLength(5999);
  });
});

describe('the socket', () => {
  test('frames chain from cursor to cursor, and add up to a snapshot', async () => {
    const { admin, active, addPnm, addTask } = await server.newChapter();
    const cache = await Replica.of(active);
    const { frames, ofType } = await openSocket(server, active);
    expect(frames).toEqual([{ type: 'ready', data: { cursor: cache.cursor } }]);

    await Promise.all(
      Array.from({ length: 40 }, async (_, index) =>
        index % 2 ? addTask() : admin.post('/notes', { pnmId: (await addPnm()).id, rating: 4 }),
      ),
    );
    const snapshot = await Replica.of(active);
    await expect.poll(() => hasReached(frames.at(-1).data.cursor, snapshot.cursor)).toBe(true);

    for (const { data } of frames.slice(1)) {
      expect(data.from).toBe(cache.cursor);
      cache.apply(data.changes);
      cache.cursor = data.cursor;
    }
    expect(cache.rows).toEqual(snapshot.rows);
    expect(
      ofType('task.updated').flatMap(({ data }) =>
        data.changes.map(({ collection }) => collection),
      ),
    ).toEqual(Array(20).fill('tasks'));
  });

  test('says "pull" for a large change and for a new role', async () => {
    const chapter = await server.newChapter();
    const { frames } = await openSocket(server, chapter.active);
    const pulls = () => frames.slice(1).filter(({ data }) => !data.changes).length;
    await addManyTasks(chapter, 1000);
    await expect.poll(pulls).toBe(1);
    await chapter.admin.patch(`/members/${chapter.active.id}`, { role: 'exec' });
    await expect.poll(pulls).toBe(2);
  });

  test("carries nothing of another chapter's", async () => {
    const [ours, theirs] = [await server.newChapter(), await server.newChapter()];
    const { frames } = await openSocket(server, ours.active);
    await theirs.addTask();
    const { id } = await ours.addTask();
    await expect
      .poll(() => frames.flatMap(({ data }) => data.changes ?? []).map((change) => change.id))
      .toEqual([id]);
  });

  test('closes for a bad token, no chapter, a malformed frame and an oversized one', async () => {
    const { active } = await server.newChapter();
    expect(await (await openSocket(server, { accessToken: 'bad' })).closed).toBe(4401);
    expect(await (await openSocket(server, await server.signUp())).closed).toBe(4403);
    for (const [text, code] of [
      ['{', 1008],
      ['{"type":"other"}', 1008],
      ['x'.repeat(70_000), 1009],
    ]) {
      const { socket, closed } = await openSocket(server, active);
      socket.send(text);
      expect(await closed).toBe(code);
    }
  });
});
