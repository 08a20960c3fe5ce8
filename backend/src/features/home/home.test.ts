import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

const daysAway = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

test("the dashboard counts the chapter's rows and the caller's own tasks", async () => {
  const { admin, active, addPnm, addEvent, addTask } = await server.newChapter();
  const [offered, accepted] = [await addPnm(), await addPnm({ stage: 'Met' }), await addPnm()];
  await admin.patch(`/pnms/${offered.id}/bid-stage`, { bidStage: 'Offered' });
  await admin.patch(`/pnms/${accepted.id}/bid-stage`, { bidStage: 'Accepted' });
  await admin.post('/votes', { pnmIds: [offered.id], purpose: 'select', quorum: 1 });
  await addEvent({ startAt: daysAway(-0.1), endAt: daysAway(0.1) });
  await addEvent({ startAt: daysAway(9), endAt: daysAway(9.1) });
  await addTask({ assigneeIds: [active.id] });
  await addTask({ assigneeIds: [active.id, admin.id], status: 'done' });

  expect(await active.get('/dashboard?utcOffset=-300')).toEqual({
    stageCounts: { New: 2, Met: 1, 'Invited back': 0, 'Final round': 0, Selected: 0, Cut: 0 },
    eventsThisWeek: 1,
    myOpenTasks: 1,
    openVotes: 1,
    bidsOffered: 1,
    bidsAccepted: 1,
  });
  expect((await admin.get('/dashboard')).myOpenTasks).toBe(0);
});

test.each(['east', '900', '1.5'])('the offset %s is refused', async (offset) => {
  const { active } = await server.newChapter();
  const { status, body } = await active.send('GET', `/dashboard?utcOffset=${offset}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ['utcOffset']]);
});
