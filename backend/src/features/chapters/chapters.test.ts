import { COLLECTION_NAMES } from '@chapter/domain/sync/collections';
import { describe, expect, test } from 'vitest';
import { openSocket, Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const FIELDS = { name: 'Beta Test', orgType: 'fraternity', school: 'Example State', term: 'Fall' };

describe('entering', () => {
  test('joins by a code in any case, as an active', async () => {
    const { chapter, admin } = await server.newChapter();
    expect(chapter.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
    const member = await (
      await server.signUp()
    ).post('/chapters/join', { inviteCode: ` ${chapter.inviteCode.toLowerCase()}` });
    expect(member.role).toBe('active');
    expect(await admin.get('/members')).toContainEqual(member);
  });

  test('a renewed code replaces the old one, and guesses are limited', async () => {
    const { chapter, admin } = await server.newChapter();
    const { inviteCode } = await admin.post('/chapter/invite-code');
    const guesser = await server.signUp();
    const join = (user, code) => user.send('POST', '/chapters/join', { inviteCode: code });
    for (let turn = 0; turn < 10; turn++)
      expect((await join(guesser, chapter.inviteCode)).status).toBe(404);
    expect((await join(guesser, inviteCode)).status).toBe(429);
    expect((await join(await server.signUp(), inviteCode)).status).toBe(200);
  });

  test('an account is in one chapter, even when it asks twice at once', async () => {
    const user = await server.signUp();
    const replies = await Promise.all([1, 2].map(() => user.send('POST', '/chapters', FIELDS)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a repeated create answers with the same chapter', async () => {
    const user = await server.signUp();
    const create = () => user.post('/chapters', { ...FIELDS, clientId: 'first' });
    expect(await create()).toEqual(await create());
  });
});

describe('members', () => {
  test('the last admin can neither leave nor step down', async () => {
    const { admin, exec } = await server.newChapter();
    const refusal = { status: 409, body: { error: { code: 'last_admin' } } };
    expect(await admin.send('DELETE', `/members/${admin.id}`)).toMatchObject(refusal);
    expect(await admin.send('PATCH', `/members/${admin.id}`, { role: 'exec' })).toMatchObject(
      refusal,
    );

    await admin.patch(`/members/${exec.id}`, { role: 'admin' });
    await admin.delete(`/members/${admin.id}`);
    expect(await exec.send('DELETE', `/members/${exec.id}`)).toMatchObject(refusal);
  });

  test('two admins demoting each other at once leave one admin', async () => {
    const { admin, active, join } = await server.newChapter();
    const second = await join('Second Admin', 'admin');
    await Promise.all([
      admin.send('PATCH', `/members/${second.id}`, { role: 'active' }),
      second.send('PATCH', `/members/${admin.id}`, { role: 'active' }),
    ]);
    expect((await active.get('/members')).filter(({ role }) => role === 'admin')).toHaveLength(1);
  });

  test('a removed member loses access at once, and their notes keep an author', async () => {
    const { admin, active, addPnm } = await server.newChapter();
    const pnm = await addPnm({ pointPersonId: active.id });
    await active.post('/notes', { pnmId: pnm.id, rating: 4 });
    const { closed } = await openSocket(server, active);

    await admin.delete(`/members/${active.id}`);
    expect(await closed).toBe(4403);
    expect(await active.send('GET', '/sync')).toMatchObject({
      status: 403,
      body: { error: { code: 'no_membership' } },
    });
    expect(await admin.get(`/pnms/${pnm.id}`)).toMatchObject({ avgRating: 4, pointPersonId: null });
    expect(await admin.get('/members')).toHaveLength(2);
    expect((await Replica.of(admin)).rows.get(`members/${active.id}`).displayName).toBe(
      active.displayName,
    );
  });

  test('a removal replaces the invite code once, and leaving does not', async () => {
    const { chapter, admin, exec, active } = await server.newChapter();
    const currentCode = async () => (await admin.get('/me')).chapter.inviteCode;
    await exec.delete(`/members/${exec.id}`);
    expect(await currentCode()).toBe(chapter.inviteCode);

    const remove = () => admin.delete(`/members/${active.id}?clientId=removal`);
    await remove();
    const inviteCode = await currentCode();
    await remove();
    expect(await currentCode()).toBe(inviteCode);
    const rejoining = await active.send('POST', '/chapters/join', {
      inviteCode: chapter.inviteCode,
    });
    expect(rejoining.status).toBe(404);
    expect((await exec.post('/chapters/join', { inviteCode })).id).toBe(exec.id);
  });

  test('a write meant for a former membership lands nowhere', async () => {
    const { active } = await server.newChapter();
    await active.delete(`/members/${active.id}`);
    await active.post('/chapters', FIELDS);
    const reply = await active.send(
      'POST',
      '/pnms',
      { firstName: 'Sam', lastName: 'Lee' },
      { 'x-member-id': active.id },
    );
    expect(reply.status).toBe(403);
    expect(await active.get('/pnms')).toEqual([]);
  });
});

describe('stages', () => {
  const setStages = (admin, ...stages) =>
    admin.send('PUT', '/chapter/pnm-stages', {
      stages: stages.map(([name, was]) => ({ name, was })),
    });

  test('a rename, even a swap, carries its PNMs and history along', async () => {
    const { admin, addPnm } = await server.newChapter();
    const [stays, moves] = [await addPnm(), await addPnm()];
    await admin.patch(`/pnms/${moves.id}`, { stage: 'Met' });

    await setStages(admin, ['Met', 'New'], ['New', 'Met'], ['Cut']);
    const cache = await Replica.of(admin);
    expect([stays, moves].map(({ id }) => cache.rows.get(`pnms/${id}`).stage)).toEqual([
      'Met',
      'New',
    ]);
    expect(cache.list('stageChanges')).toMatchObject([
      { fromStage: 'Met', toStage: 'New', byMemberId: admin.id },
    ]);
  });

  test('a stage with PNMs in it cannot be deleted, and Cut never can', async () => {
    const { admin, addPnm } = await server.newChapter();
    await addPnm();
    expect(await setStages(admin, ['Met'], ['Cut'])).toMatchObject({
      status: 409,
      body: { error: { code: 'stage_in_use' } },
    });
    expect((await setStages(admin, ['New'], ['Released', 'Cut'])).status).toBe(400);
    expect((await setStages(admin, ['New'], ['new'], ['Cut'])).status).toBe(400);
  });
});

test('deleting a chapter leaves none of its rows, and frees its members', async () => {
  const { chapter, admin, active, addPnm, addEvent, addTask } = await server.newChapter();
  await Promise.all([addPnm(), addEvent(), addTask()]);
  const { closed } = await openSocket(server, active);

  await admin.delete('/chapter');
  expect(await closed).toBe(4403);
  expect((await active.get('/me')).chapter).toBeNull();
  for (const table of [...COLLECTION_NAMES, 'changes', 'receipts']) {
    expect(
      await server.services.db
        .selectFrom(table)
        .selectAll()
        .where('chapterId', '=', chapter.id)
        .execute(),
    ).toEqual([]);
  }
});
