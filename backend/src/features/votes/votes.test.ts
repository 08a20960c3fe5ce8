import { expect, test } from 'vitest';
import { openSocket, Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';
import { tick } from './timer';

const server = await serverForFile();

async function voteOnOne(terms = {}) {
  const chapter = await server.newChapter();
  const { admin, addPnm } = chapter;
  const pnm = await addPnm();
  const vote = await admin.post('/votes', {
    pnmIds: [pnm.id],
    purpose: 'select',
    quorum: 1,
    ...terms,
  });
  return {
    ...chapter,
    pnm,
    vote,
    cast: (member, choice) =>
      member.send('POST', `/votes/${vote.id}/ballots`, { pnmId: pnm.id, choice }),
    close: () => admin.post(`/votes/${vote.id}/close`),
    stage: async () => (await admin.get(`/pnms/${pnm.id}`)).stage,
  };
}

test('a member has one ballot for each PNM, changeable until the close', async () => {
  const { active, pnm, cast, close, stage } = await voteOnOne({ purpose: 'cut' });
  await cast(active, 'no');
  await cast(active, 'yes');
  expect(await close()).toMatchObject({
    passPercent: 66,
    tallies: { [pnm.id]: { yes: 1, no: 0, abstain: 0 } },
    outcome: { [pnm.id]: 'pass' },
  });
  expect(await stage()).toBe('Cut');
  expect(await cast(active, 'no')).toMatchObject({
    status: 409,
    body: { error: { code: 'vote_closed' } },
  });
});

test('leaving and joining again buys no second ballot', async () => {
  const { chapter, active, pnm, cast, close } = await voteOnOne();
  await cast(active, 'yes');
  await active.delete(`/members/${active.id}`);
  await active.post('/chapters/join', { inviteCode: chapter.inviteCode });
  await cast(active, 'yes');
  expect((await close()).turnout).toEqual({ [pnm.id]: 1 });
});

test('before the close, even the admin learns only the turnout, and never a ballot', async () => {
  const { admin, exec, active, pnm, vote, cast, close } = await voteOnOne();
  const { frames, ofType } = await openSocket(server, admin);
  const cache = await Replica.of(admin);
  await Promise.all([cast(active, 'no'), cast(exec, 'abstain')]);

  const hidden = { turnout: { [pnm.id]: 2 }, tallies: null, outcome: {} };
  expect(await admin.get(`/votes/${vote.id}`)).toMatchObject(hidden);
  await expect.poll(() => frames.at(-1).data.changes?.[0].row).toMatchObject(hidden);
  expect(
    JSON.stringify([frames, [...(await cache.pull()).rows], await admin.get('/votes')]),
  ).not.toMatch(/abstain|choice/);

  await close();
  await expect.poll(() => ofType('vote.closed')).toHaveLength(1);
  expect((await cache.pull()).list('ballots')).toEqual([]);
  expect((await Replica.of(active)).list('ballots')).toMatchObject([
    { memberId: active.id, choice: 'no' },
  ]);
});

test('live results show totals while the vote is open', async () => {
  const { active, pnm, vote, cast } = await voteOnOne({ liveResults: true });
  await cast(active, 'yes');
  expect((await active.get(`/votes/${vote.id}`)).tallies).toEqual({
    [pnm.id]: { yes: 1, no: 0, abstain: 0 },
  });
});

test('the timer closes a vote, and together with the admin moves the PNM one stage', async () => {
  const closesAt = () => new Date(server.services.clock().getTime() + 60_000).toISOString();
  const [alone, together] = [
    await voteOnOne({ closesAt: closesAt() }),
    await voteOnOne({ closesAt: closesAt() }),
  ];
  await Promise.all([alone, together].map(({ cast, active }) => cast(active, 'yes')));

  server.skip(61_000);
  const [late] = await Promise.all([
    together.cast(together.exec, 'no'),
    together.close(),
    tick(server.services),
    tick(server.services),
  ]);
  expect(late.status).toBe(409);
  expect([await alone.stage(), await together.stage()]).toEqual(['Met', 'Met']);
});

test('a stage renamed during the vote still counts as the opening one', async () => {
  const { admin, active, cast, close, stage } = await voteOnOne();
  await admin.put('/chapter/pnm-stages', {
    stages: [{ name: 'Lead', was: 'New' }, { name: 'Met' }, { name: 'Cut' }],
  });
  await cast(active, 'yes');
  await close();
  expect(await stage()).toBe('Met');
});

test('refuses a second open vote on a PNM, a past closing time and a quorum of 0', async () => {
  const { admin, pnm, addPnm } = await voteOnOne();
  const terms = { pnmIds: [(await addPnm()).id], purpose: 'cut', quorum: 1 };
  const status = async (changed) =>
    (await admin.send('POST', '/votes', { ...terms, ...changed })).status;
  expect([
    await status({ pnmIds: [pnm.id] }),
    await status({ closesAt: '2020-01-01T00:00:00Z' }),
    await status({ quorum: 0 }),
    await status({}),
  ]).toEqual([409, 400, 400, 200]);
});

test("deleting a PNM removes everyone's ballots on them, and a vote that was theirs alone", async () => {
  const { admin, active, pnm, cast } = await voteOnOne();
  await cast(active, 'yes');
  const cache = await Replica.of(active);
  await admin.delete(`/pnms/${pnm.id}`);
  await cache.pull();
  expect([cache.list('ballots'), cache.list('votes')]).toEqual([[], []]);
});
