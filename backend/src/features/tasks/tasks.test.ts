import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

test('any assignee completes or reopens, and completing twice keeps the first time', async () => {
  const { addTask, active, join } = await server.newChapter();
  const partner = await join();
  const path = `/tasks/${(await addTask({ assigneeIds: [active.id, partner.id] })).id}`;

  const { doneAt } = await active.patch(path, { status: 'done' });
  expect(doneAt).not.toBeNull();
  server.skip(60_000);
  expect(await partner.patch(path, { status: 'done' })).toMatchObject({ doneAt });
  expect(await partner.patch(path, { status: 'open' })).toMatchObject({
    status: 'open',
    doneAt: null,
  });
});

test('an active cannot hand a task on while completing it', async () => {
  const { addTask, active } = await server.newChapter();
  const task = await addTask({ assigneeIds: [active.id] });
  const { status } = await active.send('PATCH', `/tasks/${task.id}`, {
    status: 'done',
    assigneeIds: [],
  });
  expect(status).toBe(403);
  expect(await active.get('/tasks')).toEqual([task]);
});

test('a task outlives its event, its PNM and its assignee', async () => {
  const { addTask, addEvent, addPnm, admin, active } = await server.newChapter();
  const [event, pnm] = [await addEvent(), await addPnm()];
  const task = await addTask({ eventId: event.id, pnmId: pnm.id, assigneeIds: [active.id] });
  for (const path of [`/events/${event.id}`, `/pnms/${pnm.id}`, `/members/${active.id}`])
    await admin.delete(path);
  expect(await admin.get('/tasks')).toEqual([
    { ...task, eventId: null, pnmId: null, assigneeIds: [] },
  ]);
});
