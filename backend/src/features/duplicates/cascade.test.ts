import { expect, test } from 'vitest';
import { givePhoto } from '../../../testing/photos';
import { Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

/** A PNM from a form, with a row in every feature that hangs on one. */
async function busyPnm() {
  const chapter = await server.newChapter();
  const { admin, active, addEvent, addTask } = chapter;
  const form = await admin.post('/forms', { title: 'Rush', published: true, autoCreatePnm: true });
  const answers = { firstName: 'Jamie', lastName: 'Rivers' };
  const { pnmId } = await server.caller().post(`/forms/${form.id}/responses`, { answers });
  const { photoUrl } = await givePhoto(admin, { id: pnmId });
  const event = await addEvent({ expectedPnmIds: [pnmId] });
  await addTask({ pnmId });
  await active.post('/notes', { pnmId, rating: 4 });
  await active.post('/attendance', { eventId: event.id, pnmId });
  await active.post('/messages', { channelId: pnmId, text: 'Met at the door', clientId: 'm1' });
  await admin.patch(`/pnms/${pnmId}/bid-stage`, { bidStage: 'Offered' });
  await admin.post(`/events/${event.id}/pairing`, { pnmIds: [pnmId] });
  await admin.post(`/events/${event.id}/pairing/publish`);
  const vote = await admin.post('/votes', { pnmIds: [pnmId], purpose: 'select', quorum: 1 });
  await admin.post(`/votes/${vote.id}/ballots`, { pnmId, choice: 'yes' });
  await admin.post(`/votes/${vote.id}/close`);
  return { ...chapter, pnmId, photoUrl, vote, phone: await Replica.of(admin) };
}

const collectionsNaming = (phone, id) =>
  new Set(
    [...phone.rows]
      .filter(([, row]) => JSON.stringify(row).includes(id))
      .map(([key]) => key.split('/')[0]),
  );

const FOLLOWING = [
  ...['pnms', 'notes', 'attendance', 'events', 'tasks', 'stageChanges', 'bidEvents'],
  ...['channels', 'messages', 'formResponses', 'pairingDrafts', 'pairingPlans'],
];

test('deleting a PNM leaves no ballot, thread, response, bid, photo or pairing', async () => {
  const { admin, pnmId, photoUrl, phone } = await busyPnm();
  expect(collectionsNaming(phone, pnmId)).toEqual(new Set([...FOLLOWING, 'votes', 'ballots']));

  await admin.delete(`/pnms/${pnmId}`);

  expect(collectionsNaming(await phone.pull(), pnmId)).toEqual(new Set());
  expect((await admin.send('GET', photoUrl)).status).toBe(404);
});

test('a merge moves them to the survivor, and deleting the survivor takes the old ballots', async () => {
  const { admin, addPnm, pnmId, photoUrl, vote, phone } = await busyPnm();
  const { id } = await addPnm();
  const closed = await admin.get(`/votes/${vote.id}`);

  await admin.post(`/pnms/${id}/merge`, { otherId: pnmId });

  expect(collectionsNaming(await phone.pull(), id)).toEqual(new Set(FOLLOWING));
  expect(collectionsNaming(phone, pnmId)).toEqual(new Set(['pnms', 'votes', 'ballots']));
  expect(await admin.get(`/votes/${vote.id}`)).toEqual(closed);
  expect((await admin.send('GET', photoUrl)).status).toBe(200);

  await admin.delete(`/pnms/${id}`);

  expect(collectionsNaming(await phone.pull(), id)).toEqual(new Set());
  expect(collectionsNaming(phone, pnmId)).toEqual(new Set());
  expect((await admin.send('GET', photoUrl)).status).toBe(404);
});
