import { describe, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server';
import { importFile, rosterFile } from '../../../testing/spreadsheets';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const ROSTER = rosterFile('clean.csv');
const named = (people, name) => people.find(({ firstName }) => firstName === name);

test('a preview stores nothing, and says what the import then does', async () => {
  const { admin, addPnm } = await server.newChapter();
  const jamie = await addPnm();
  const preview = await importFile(admin, ROSTER, {}, '?preview=true');
  expect(preview).toMatchObject({ id: null, created: 5, updated: 1 });
  expect(preview.rows.map(({ pnmId }) => pnmId).filter(Boolean)).toEqual([jamie.id]);
  expect(preview.columns[0]).toEqual({
    header: 'First Name',
    target: 'firstName',
    examples: ['Jamie', 'Zoë', 'Ava'],
  });
  expect(await admin.get('/pnms')).toHaveLength(1);

  const { rows } = await importFile(admin, ROSTER);
  const withoutIds = (lines) => lines.map(({ pnmId, ...line }) => line);
  expect(withoutIds(rows)).toEqual(withoutIds(preview.rows));
});

test('two people importing one file at once create nobody twice', async () => {
  const { admin, exec } = await server.newChapter();
  await Promise.all([importFile(admin, ROSTER), importFile(exec, ROSTER)]);
  expect(await admin.get('/pnms')).toHaveLength(6);
});

test('nor do they in a chapter with more PNMs than the file has rows', async () => {
  const { admin, exec } = await server.newChapter();
  await importFile(admin, ROSTER);
  const short = 'Name\nNoor Haddad';
  await Promise.all([importFile(admin, short), importFile(exec, short)]);
  expect(await admin.get('/pnms')).toHaveLength(7);
});

test('a retry with the same clientId does not add a chosen namesake again', async () => {
  const { admin, addPnm } = await server.newChapter();
  await addPnm();
  const options = { clientId: 'once', choices: [{ row: 2, answer: 'new' }] };
  const first = await importFile(admin, ROSTER, options);
  expect(await importFile(admin, ROSTER, options)).toMatchObject({ id: first.id, created: 6 });
  expect(await admin.get('/pnms')).toHaveLength(7);
});

test('a failure part of the way through leaves nothing behind', async () => {
  const broken = await startServer();
  onTestFinished(broken.close);
  const { admin } = await broken.newChapter();
  await broken.services.db.schema.dropTable('importedRows').execute();
  broken.app.log.level = 'silent';
  await expect(importFile(admin, ROSTER)).rejects.toThrow('500');
  expect(await admin.get('/pnms')).toEqual([]);
  expect(await admin.get('/imports')).toEqual([]);
});

test('5,000 rows go in, and come out again', async () => {
  const { admin } = await server.newChapter();
  const rows = Array.from({ length: 5000 }, (_, at) => `Ava,Stone,ava${at}@example.edu`);
  const { id, created } = await importFile(admin, ['First,Last,Email', ...rows].join('\n'));
  expect(created).toBe(5000);
  expect(await admin.post(`/imports/${id}/undo`)).toMatchObject({ removed: 5000 });
});

test('everyone in the file joins an expected list, whether new or not', async () => {
  const { admin, addPnm, addEvent } = await server.newChapter();
  await addPnm();
  const other = await addPnm({ firstName: 'Hunter' });
  const event = await addEvent({ expectedPnmIds: [other.id] });
  const { id, rows } = await importFile(admin, ROSTER);
  const { expectedPnmIds } = await admin.post(`/imports/${id}/expected`, { eventId: event.id });
  expect(expectedPnmIds).toEqual([other.id, ...rows.map(({ pnmId }) => pnmId)]);
});

describe('undo', () => {
  test('removes the new, restores the changed, and happens once', async () => {
    const { admin, addPnm } = await server.newChapter();
    const { duplicateIds, updatedAt, ...jamie } = await addPnm({ gpa: 2, interests: ['Golf'] });
    const { id } = await importFile(admin, ROSTER, { choices: [{ row: 2, take: ['gpa'] }] });
    expect((await admin.get(`/pnms/${jamie.id}`)).gpa).toBe(3.4);

    expect(await admin.post(`/imports/${id}/undo`)).toEqual({ removed: 5, restored: 1, kept: [] });
    expect(await admin.get('/pnms')).toMatchObject([jamie]);
    expect((await admin.send('POST', `/imports/${id}/undo`)).status).toBe(409);
  });

  test('leaves and lists those who were touched since', async () => {
    const { admin, active, addEvent, addTask } = await server.newChapter();
    const { id } = await importFile(admin, ROSTER);
    const people = await admin.get('/pnms');
    const idOf = (name) => named(people, name).id;
    await admin.patch(`/pnms/${idOf('Jamie')}`, { major: 'History' });
    await admin.patch(`/pnms/${idOf('Sam')}`, { stage: 'Met' });
    await active.post('/notes', { pnmId: idOf('Zoë'), text: 'Funny' });
    await active.post('/attendance', { pnmId: idOf('Ava'), eventId: (await addEvent()).id });
    await addTask({ pnmId: idOf('Liam') });

    const { removed, kept } = await admin.post(`/imports/${id}/undo`);
    expect(removed).toBe(1);
    expect(kept.map(({ name }) => name.split(' ')[0]).sort()).toEqual([
      'Ava',
      'Jamie',
      'Liam',
      'Sam',
      'Zoë',
    ]);
    expect(await admin.get('/pnms')).toHaveLength(5);
  });

  test('steps back through several imports', async () => {
    const { admin } = await server.newChapter();
    const first = await importFile(admin, ROSTER);
    const second = await importFile(admin, rosterFile('council-list.csv'));
    expect(await admin.post(`/imports/${second.id}/undo`)).toMatchObject({ restored: 6 });
    expect(await admin.post(`/imports/${first.id}/undo`)).toMatchObject({ removed: 6 });
  });

  test("a deleted PNM's earlier values are forgotten", async () => {
    const { chapter, admin, addPnm } = await server.newChapter();
    const jamie = await addPnm({ phone: '202-555-0199', email: 'jamie@example.edu' });
    const { id } = await importFile(admin, ROSTER, { choices: [{ row: 2, take: ['phone'] }] });
    const stored = async () =>
      JSON.stringify(
        await server.services.db
          .selectFrom('importedRows')
          .selectAll()
          .where('chapterId', '=', chapter.id)
          .execute(),
      );
    expect(await stored()).toContain('555-0199');
    await admin.delete(`/pnms/${jamie.id}`);
    expect(await stored()).not.toContain('555-0199');
    expect(await admin.post(`/imports/${id}/undo`)).toEqual({ removed: 5, restored: 0, kept: [] });
  });
});
