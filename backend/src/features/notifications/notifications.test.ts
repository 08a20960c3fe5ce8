import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

const statesOf = async (person) =>
  (await person.get('/sync')).changes
    .filter(({ collection }) => collection === 'notificationStates')
    .map(({ row }) => row);

test("each edit keeps the rest, and only the member's own devices get the row", async () => {
  const { active, admin } = await server.newChapter();
  await active.patch('/notifications', { switches: { message: false } });
  await active.patch('/notifications', { seenIds: ['task:1'] });
  await active.patch('/notifications', { switches: { vote: false } });
  expect(await statesOf(active)).toMatchObject([
    { switches: { message: false, vote: false }, seenIds: ['task:1'] },
  ]);
  expect(await statesOf(admin)).toEqual([]);
});
