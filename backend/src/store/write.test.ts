import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Replica } from '../../testing/replica';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();

test('repeats sent together make one row, and all get it', async () => {
  const { active, addPnm } = await server.newChapter();
  const note = { pnmId: (await addPnm()).id, text: 'Kind', clientId: 'one' };
  const answers = await Promise.all(Array.from({ length: 8 }, () => active.post('/notes', note)));
  expect(await active.get(`/pnms/${note.pnmId}/notes`)).toEqual([answers[0]]);
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
});

test('a clientId belongs to one user and one request', async () => {
  const { active, exec, addPnm, addEvent } = await server.newChapter();
  const body = {
    pnmId: (await addPnm()).id,
    eventId: (await addEvent()).id,
    rating: 3,
    clientId: 'same',
  };
  expect((await active.post('/notes', body)).id).not.toBe((await exec.post('/notes', body)).id);
  expect(await active.send('POST', '/attendance', body)).toMatchObject({
    status: 409,
    body: { error: { code: 'client_id_reused' } },
  });
});

test('a late repeat neither undoes a later edit nor brings back a deleted row', async () => {
  const { admin, exec } = await server.newChapter();
  const create = () => exec.post('/pnms', { firstName: 'Sam', lastName: 'Lee', clientId: 'add' });
  const { id } = await create();
  const edit = () => exec.patch(`/pnms/${id}`, { major: 'Art', clientId: 'edit' });
  await edit();
  await admin.patch(`/pnms/${id}`, { major: 'Law' });
  expect((await edit()).major).toBe('Law');

  await admin.delete(`/pnms/${id}`);
  expect((await create()).id).toBe(id);
  expect(await admin.get('/pnms')).toEqual([]);
});

test('a write that fails halfway leaves nothing, and its neighbours in the commit stand', async () => {
  const { chapter, admin, addPnm } = await server.newChapter();
  const pnm = await addPnm();
  const write = (tag, fails) =>
    server.services.write({
      chapterId: chapter.id,
      async apply(tx) {
        await tx.update('pnms', {}, (row) => ({ ...row, tags: [...row.tags, tag] }));
        if (fails)
          await tx.db
            .insertInto('heads')
            .values({ chapterId: chapter.id, tag: '', version: 0 })
            .execute();
      },
    });
  const outcomes = await Promise.allSettled([
    write('a', false),
    write('b', true),
    write('c', false),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await Replica.of(admin)).rows.get(`pnms/${pnm.id}`).tags).toEqual(['a', 'c']);
});

test("an id chosen in one chapter cannot touch another's row", async () => {
  const [ours, theirs, id] = [await server.newChapter(), await server.newChapter(), randomUUID()];
  await ours.addTask({ id, title: 'Ours' });
  await theirs.addTask({ id, title: 'Theirs' });
  expect(await ours.admin.get('/tasks')).toMatchObject([{ title: 'Ours' }]);
  expect((await ours.admin.send('POST', '/tasks', { id, title: 'Again' })).status).toBe(409);
});

test('after a demotion a repeat still answers, and its clientId opens nothing else', async () => {
  const { admin, exec } = await server.newChapter();
  const add = (clientId) =>
    exec.send('POST', '/pnms', { firstName: 'Sam', lastName: 'Lee', clientId });
  const { body } = await add('made');
  await admin.patch(`/members/${exec.id}`, { role: 'active' });

  expect(await add('made')).toMatchObject({ status: 200, body });
  expect((await add('new')).status).toBe(403);
  expect((await exec.send('DELETE', `/pnms/${body.id}`, { clientId: 'made' })).status).toBe(409);
  expect(await admin.get('/pnms')).toHaveLength(1);
});

test('a write goes by the session and role as they are now, not as the last write found them', async () => {
  const { admin, active, addPnm } = await server.newChapter();
  const other = await server.newChapter();
  const note = async (pnm) =>
    (await active.send('POST', '/notes', { pnmId: pnm.id, rating: 4 })).status;
  const add = async () =>
    (await active.send('POST', '/pnms', { firstName: 'A', lastName: 'B' })).status;
  const [ours, theirs] = [await addPnm(), await other.addPnm()];

  expect([await note(ours), await add()]).toEqual([200, 403]);
  await admin.patch(`/members/${active.id}`, { role: 'exec' });
  expect(await add()).toBe(200);
  await admin.patch(`/members/${active.id}`, { role: 'active' });
  expect([await add(), await note(ours)]).toEqual([403, 200]);

  await admin.delete(`/members/${active.id}`);
  await active.post('/chapters/join', { inviteCode: other.chapter.inviteCode });
  expect([await note(theirs), await note(ours), await note(theirs)]).toEqual([200, 404, 200]);

  await active.post('/auth/logout', { refreshToken: active.refreshToken });
  expect((await active.send('POST', '/notes', {})).status).toBe(401);
  expect(await note(theirs)).toBe(401);
});
