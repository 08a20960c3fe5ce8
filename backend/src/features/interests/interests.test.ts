import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

test('people who type an interest in different words match', async () => {
  const { admin, exec, active, addPnm } = await server.newChapter();
  const likes = (member, interests) => member.patch(`/members/${member.id}`, { interests });
  await likes(active, ['bball & lifting', 'Competitive Yo-Yo']);
  await likes(exec, ['gym, golf, chess, baking']);
  await likes(admin, ['idk']);
  const { id } = await addPnm({
    interests: ['hoops', 'I love working out 💪', 'competitive yo-yo'],
  });

  expect(await active.get(`/pnms/${id}/matches`)).toMatchObject({
    matches: [{ memberId: active.id, score: 1 }],
    alsoInCommon: [{ memberId: exec.id, score: 1 / 6, shared: ['Gym'] }],
  });
});

test('a merge changes everyone who lists the interest, and holds for later input until it is ended', async () => {
  const { exec, active, addPnm } = await server.newChapter();
  const { id } = await addPnm({ interests: ['Pickleball', 'Tennis'] });
  await active.patch(`/members/${active.id}`, { interests: ['Pickleball'] });
  const later = async () => (await addPnm({ interests: ['pickleball'] })).interests;

  await exec.post('/interests/merges', { from: 'Pickleball', to: 'Tennis' });
  expect([
    (await exec.get(`/pnms/${id}`)).interests,
    (await active.get('/me')).member.interests,
    await later(),
  ]).toEqual([['Tennis'], ['Tennis'], ['Tennis']]);

  await exec.delete('/interests/merges', { from: 'Pickleball' });
  expect(await later()).toEqual(['Pickleball']);
});

test("an accepted suggestion joins the profile, and the note's words stay", async () => {
  const { exec, active, addPnm } = await server.newChapter();
  const { id } = await addPnm();
  await active.post('/notes', {
    pnmId: id,
    text: 'Chatty',
    suggestedInterests: ['hoops, chess, golf'],
  });
  const pnm = await exec.post(`/pnms/${id}/suggested-interests`, {
    accept: ['Basketball'],
    dismiss: ['Chess'],
  });
  expect(pnm.interests).toEqual(['Basketball']);
  expect(await exec.get(`/pnms/${id}/notes`)).toMatchObject([
    { text: 'Chatty', suggestedInterests: ['Golf'] },
  ]);
});
