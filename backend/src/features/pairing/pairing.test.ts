import { expect, test } from 'vitest';
import { Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

/** Two PNMs and two hosts, each PNM sharing an interest with one host. */
async function party() {
  const chapter = await server.newChapter();
  const { admin, exec, active, addPnm, addEvent } = chapter;
  await admin.patch(`/members/${exec.id}`, { interests: ['Golf'] });
  await admin.patch(`/members/${active.id}`, { interests: ['Chess', 'Baking'] });
  const ava = await addPnm({ firstName: 'Ava', interests: ['golf'] });
  const zoe = await addPnm({ firstName: '=1+1', interests: ['chess'] });
  const event = await addEvent({ hostIds: [exec.id, active.id], expectedPnmIds: [ava.id, zoe.id] });
  return { ...chapter, ava, zoe, event, path: `/events/${event.id}/pairing` };
}

const partnersOf = (plan, pnm) =>
  plan.pairs.filter(({ pnmId }) => pnmId === pnm.id).map(({ memberId }) => memberId);

test('pairs those who are listed, with reasons, and keeps the draft from actives', async () => {
  const { admin, exec, active, ava, zoe, path, addPnm } = await party();
  await addPnm({ firstName: 'Unlisted' });
  const draft = await admin.post(path, { rotations: 3 });
  expect(draft.pairs).toHaveLength(4);
  expect(draft.pairs).toContainEqual({
    rotation: 1,
    pnmId: zoe.id,
    memberId: active.id,
    locked: false,
    score: 0.5,
    shared: ['Chess'],
    reason: 'Both like Chess',
  });
  expect(partnersOf(draft, ava)).toEqual([exec.id, active.id]);
  expect(draft.unpaired.map(({ rotation }) => rotation)).toEqual([3, 3]);
  const phone = await Replica.of(active);
  expect([phone.list('pairingDrafts'), phone.list('pairingPlans')]).toEqual([[], []]);

  await admin.post(`${path}/publish`);
  expect(partnersOf((await phone.pull()).list('pairingPlans')[0], ava)).toEqual([
    exec.id,
    active.id,
  ]);
});

test('a swap survives running again, and undo steps back through every change', async () => {
  const { admin, exec, active, ava, zoe, path } = await party();
  await admin.post(path);
  await admin.post(`${path}/swap`, {
    rotation: 1,
    pnmId: ava.id,
    memberId: active.id,
    forPnmId: zoe.id,
  });
  expect(partnersOf(await admin.post(path), ava)).toEqual([active.id]);
  await admin.post(`${path}/undo`);
  const first = await admin.post(`${path}/undo`);
  expect([partnersOf(first, ava), first.canUndo]).toEqual([[exec.id], false]);
  expect((await admin.send('POST', `${path}/undo`, {})).status).toBe(409);
});

test('a "don\'t pair" is kept, also by undo, and only its author and execs can see it', async () => {
  const { admin, exec, active, zoe, path, join } = await party();
  await admin.post(path);
  await admin.post(path);
  const mark = await active.post('/dont-pairs', { pnmId: zoe.id });
  expect(partnersOf(await admin.post(`${path}/undo`), zoe)).toEqual([]);
  expect(partnersOf(await admin.post(`${path}/repair`), zoe)).toEqual([exec.id]);
  expect(partnersOf(await admin.post(path, { rotations: 2 }), zoe)).toEqual([exec.id]);
  await admin.post(`${path}/publish`);

  await exec.post('/dont-pairs', { pnmId: zoe.id, memberId: active.id });
  expect(await active.get('/dont-pairs')).toEqual([mark]);
  expect(await admin.get('/dont-pairs')).toHaveLength(2);
  const other = await join();
  expect(JSON.stringify([...(await Replica.of(other)).rows])).not.toMatch(/don.?t.?pair/i);
  expect((await other.send('DELETE', `/dont-pairs/${mark.id}`)).status).toBe(404);
});

test('a walk-in and a no-show leave the other pairs alone', async () => {
  const { admin, exec, active, ava, zoe, event, path, addPnm } = await party();
  const { pairs } = await admin.post(path);
  const sam = await addPnm({ firstName: 'Sam', interests: ['baking'] });
  await admin.post('/attendance', { eventId: event.id, pnmId: sam.id });
  const grown = await admin.post(`${path}/repair`, { arrivedIds: [sam.id] });
  expect(grown).toMatchObject({
    limit: 2,
    pairs: [...pairs, { pnmId: sam.id, memberId: active.id }],
  });

  const shrunk = await admin.post(`${path}/repair`, { absentIds: [exec.id] });
  expect([ava, zoe, sam].flatMap((pnm) => partnersOf(shrunk, pnm))).toEqual(
    Array(3).fill(active.id),
  );
  expect((await admin.post(path)).memberIds).toEqual([active.id]);
});

test('of two plans solved from one draft, only one is saved', async () => {
  const { admin, exec, path } = await party();
  const replies = await Promise.all([admin, exec].map((person) => person.send('POST', path, {})));
  const saved = replies.filter(({ status }) => status === 200);
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(2 - saved.length);
  expect((await admin.get(path)).revision).toBe(saved.length);
});

test('bump teams hold their PNMs, and a member is on one team at most', async () => {
  const { admin, exec, active, ava, path, join } = await party();
  const [kai, lee] = [await join('Kai'), await join('Lee')];
  await admin.post('/bump-teams', { name: 'Blue', memberIds: [exec.id, kai.id] });
  const clash = await admin.send('POST', '/bump-teams', {
    name: 'Gold',
    memberIds: [kai.id, lee.id],
  });
  expect(clash.body.error.message).toBe('Someone you chose is already on Blue');
  const memberIds = [exec, active, kai, lee].map(({ id }) => id);
  const draft = await admin.post(path, { rotations: 2, useTeams: true, memberIds });
  expect(partnersOf(draft, ava).sort()).toEqual([exec.id, kai.id].sort());
});

test('plans follow a merge, a deletion, a departure and the end of the event', async () => {
  const { admin, exec, active, ava, zoe, event, path, addPnm } = await party();
  await admin.post('/bump-teams', { name: 'Blue', memberIds: [exec.id, active.id] });
  await admin.post('/dont-pairs', { pnmId: ava.id, memberId: active.id });
  await admin.post(path);
  await admin.post(`${path}/publish`);
  const survivor = await addPnm({ firstName: 'Ava' });
  await admin.post(`/pnms/${survivor.id}/merge`, { otherId: ava.id });
  expect(partnersOf(await admin.get(`${path}/published`), survivor)).toEqual([exec.id]);
  expect(await admin.get('/dont-pairs')).toMatchObject([{ pnmId: survivor.id }]);

  await admin.delete(`/pnms/${zoe.id}`);
  await admin.delete(`/members/${active.id}`);
  const phone = await Replica.of(admin);
  const stored = ['pairingDrafts', 'pairingPlans', 'dontPairs', 'bumpTeams'];
  const everything = () => stored.flatMap((name) => phone.list(name));
  for (const { id } of [ava, zoe, active]) expect(JSON.stringify(everything())).not.toContain(id);

  await admin.delete(`/events/${event.id}`);
  await phone.pull();
  expect(everything()).toMatchObject([{ name: 'Blue' }]);
});

test('a name in the CSV stays text', async () => {
  const { admin, path } = await party();
  await admin.post(path);
  expect(await admin.get(`${path}/export`)).toContain(
    "1,Casey Brooks,'=1+1 Rivers,,0.50,Both like Chess",
  );
});

test('refuses more than 1,000 PNMs, bad settings and an empty plan', async () => {
  const { admin, chapter, ava, path } = await party();
  const pnms = Array.from({ length: 1001 }, (_, index) => ({ ...ava, id: `pnm-${index}` }));
  await server.services.write({ chapterId: chapter.id, apply: (tx) => tx.save('pnms', pnms) });
  const refusal = async (body) => (await admin.send('POST', path, body)).body.error.message;
  expect(await refusal({ pnmIds: pnms.map(({ id }) => id) })).toMatch('at most 1,000 PNMs');
  expect(await refusal({ rotations: 13 })).toBe('Rotations must be a whole number from 1 to 12');
  expect(await refusal({ memberIds: ['nobody'] })).toBe('That member no longer exists');
  await admin.post(path, { memberIds: [] });
  expect((await admin.send('POST', `${path}/publish`, {})).body.error.code).toBe('empty_plan');
});
