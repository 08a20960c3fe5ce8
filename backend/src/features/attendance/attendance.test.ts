import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

async function atTheDoor(eventFields = {}) {
  const chapter = await server.newChapter();
  const visit = {
    eventId: (await chapter.addEvent(eventFields)).id,
    pnmId: (await chapter.addPnm()).id,
  };
  return {
    ...chapter,
    visit,
    came: () => chapter.admin.get(`/events/${visit.eventId}/attendance`),
  };
}

test('two members who check in one PNM at once get the same record', async () => {
  const { exec, active, visit, came } = await atTheDoor();
  const [first, second] = await Promise.all(
    [exec, active].map((who) => who.post('/attendance', visit)),
  );
  expect(second).toEqual(first);
  expect(await came()).toEqual([first]);
});

test('a check-in that was queued keeps the time of the tap', async () => {
  const { active, visit } = await atTheDoor();
  const checkedInAt = new Date(Date.now() - 3_600_000).toISOString();
  expect(await active.post('/attendance', { ...visit, checkedInAt })).toMatchObject({
    checkedInAt,
    checkedInBy: active.id,
  });
});

test('neither a full room nor a cut stops a check-in', async () => {
  const { active, addPnm, visit, came } = await atTheDoor({ capacity: 1 });
  await active.post('/attendance', visit);
  await active.post('/attendance', { ...visit, pnmId: (await addPnm({ stage: 'Cut' })).id });
  expect(await came()).toHaveLength(2);
});

test('anyone can undo a check-in, twice, and a late retry does not bring it back', async () => {
  const { exec, active, visit, came } = await atTheDoor();
  const queued = { ...visit, clientId: 'tap-at-the-door' };
  await exec.post('/attendance', queued);
  const undo = () => active.delete(`/events/${visit.eventId}/attendance/${visit.pnmId}`);
  await undo();
  await undo();
  await exec.send('POST', '/attendance', queued);
  expect(await came()).toEqual([]);
});
