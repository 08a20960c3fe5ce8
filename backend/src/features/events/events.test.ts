import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

const rsvpsSeenBy = async (person) =>
  (await person.get('/sync')).changes
    .filter(({ collection }) => collection === 'rsvps')
    .map(({ row }) => row);

test('an event may pass midnight, is stored in UTC and may not end before it starts', async () => {
  const { addEvent, exec } = await server.newChapter();
  const event = await addEvent({
    startAt: '2027-01-06T20:30:00-05:00',
    endAt: '2027-01-07T00:30:00-05:00',
  });
  expect(event).toMatchObject({
    startAt: '2027-01-07T01:30:00.000Z',
    endAt: '2027-01-07T05:30:00.000Z',
  });

  const refused = await exec.send('PATCH', `/events/${event.id}`, { startAt: event.endAt });
  expect(JSON.stringify(refused.body)).toContain('The end must be after the start');
  expect(await exec.get(`/events/${event.id}`)).toEqual(event);
});

test('two execs who edit at once keep both changes', async () => {
  const { addEvent, addPnm, admin, exec } = await server.newChapter();
  const [event, first, second] = [await addEvent(), await addPnm(), await addPnm()];
  await Promise.all([
    admin.patch(`/events/${event.id}`, { location: 'Porch', addExpectedPnmIds: [first.id] }),
    exec.patch(`/events/${event.id}`, { capacity: 1, addExpectedPnmIds: [second.id] }),
  ]);
  const { expectedPnmIds, ...fields } = await exec.get(`/events/${event.id}`);
  expect(fields).toMatchObject({ location: 'Porch', capacity: 1 });
  expect(new Set(expectedPnmIds)).toEqual(new Set([first.id, second.id]));
});

test("another chapter's people can't be hosts or guests", async () => {
  const [{ addEvent, exec }, other] = [await server.newChapter(), await server.newChapter()];
  const path = `/events/${(await addEvent()).id}`;
  for (const body of [
    { hostIds: [other.exec.id] },
    { addExpectedPnmIds: [(await other.addPnm()).id] },
  ]) {
    expect((await exec.send('PATCH', path, body)).status).toBe(404);
  }
});

test('a member has one RSVP, and those who leave or are deleted drop off the event', async () => {
  const { addEvent, addPnm, admin, active } = await server.newChapter();
  const pnm = await addPnm();
  const { id } = await addEvent({ hostIds: [active.id, admin.id], expectedPnmIds: [pnm.id] });
  await active.put(`/events/${id}/rsvp`, { going: true });
  await active.put(`/events/${id}/rsvp`, { going: false });
  expect(await rsvpsSeenBy(admin)).toMatchObject([{ memberId: active.id, going: false }]);

  await admin.delete(`/members/${active.id}`);
  await admin.delete(`/pnms/${pnm.id}`);
  expect(await rsvpsSeenBy(admin)).toEqual([]);
  expect(await admin.get(`/events/${id}`)).toMatchObject({
    hostIds: [admin.id],
    expectedPnmIds: [],
  });
});
