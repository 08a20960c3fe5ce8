import { expect, test } from 'vitest';
import { openSocket } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const setStages = (admin, ...stages) =>
  admin.send('PUT', '/chapter/bid-stages', {
    stages: stages.map(([name, was]) => ({ name, was })),
  });

test('logs each move once, and tells sockets', async () => {
  const { exec, active, addPnm } = await server.newChapter();
  const { id } = await addPnm();
  const { ofType } = await openSocket(server, active);
  for (const bidStage of ['Offered', 'Offered', 'Maybe'])
    await exec.send('PATCH', `/pnms/${id}/bid-stage`, { bidStage });
  expect(await active.get(`/pnms/${id}/bid-events`)).toMatchObject([
    { fromStage: 'Not offered', toStage: 'Offered', byMemberId: exec.id },
  ]);
  await expect.poll(() => ofType('bid.moved')).toHaveLength(1);
});

test('a rename carries its PNMs, history and meaning along', async () => {
  const { admin, addPnm } = await server.newChapter();
  const { id } = await addPnm();
  await admin.patch(`/pnms/${id}/bid-stage`, { bidStage: 'Accepted' });
  const { body } = await setStages(
    admin,
    ['Waiting', 'Not offered'],
    ['Offered'],
    ['Signed', 'Accepted'],
  );
  expect(body).toMatchObject({
    bidStages: ['Waiting', 'Offered', 'Signed'],
    offeredStage: 'Offered',
    acceptedStage: 'Signed',
  });
  expect((await admin.get(`/pnms/${id}`)).bidStage).toBe('Signed');
  expect(await admin.get(`/pnms/${id}/bid-events`)).toMatchObject([
    { fromStage: 'Waiting', toStage: 'Signed' },
  ]);
});

test('refuses to delete a stage that is in use or counted, or to put a counted one first', async () => {
  const { admin, addPnm } = await server.newChapter();
  await addPnm();
  expect((await setStages(admin, ['Later'], ['Offered'], ['Accepted'])).status).toBe(409);
  expect((await setStages(admin, ['Not offered'], ['Offered'])).status).toBe(400);
  expect((await setStages(admin, ['Offered'], ['Not offered'], ['Accepted'])).status).toBe(400);
});
