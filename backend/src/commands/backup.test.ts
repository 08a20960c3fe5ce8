import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { givePhoto } from '../../testing/photos';
import { installation, runCommand, scratchFolder, startProcess } from '../../testing/process';
import { Replica } from '../../testing/replica';

const signIn = async (server, { email, password }) =>
  server.caller((await server.caller().post('/auth/login', { email, password })).accessToken);

const withoutChapter = ({ rows }) => [...rows].filter(([key]) => !key.startsWith('chapters/'));

test('a backup made while serving restores everything, photos included, and outdates all access', async () => {
  const [settings, file] = [await installation(), join(scratchFolder(), 'backup.db')];
  const first = await startProcess(settings);
  const { chapter, admin, active, addPnm, addTask } = await first.newChapter();
  const { photoUrl, id: pnmId } = await givePhoto(admin, await addPnm({ gpa: 3.4 }));
  await Promise.all(
    Array.from({ length: 250 }, (_, index) =>
      active.post('/notes', { pnmId, text: `Zoë ${index}`, rating: 4 }),
    ),
  );
  const [before, photo] = [await Replica.of(admin), (await admin.send('GET', photoUrl)).bytes];

  expect(await runCommand(settings, 'backup', file)).toMatchObject({ status: 0 });
  await addTask({ title: 'After the backup' });
  expect(await runCommand(settings, 'restore', file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Stop the server'),
  });
  await first.stop();
  expect(await runCommand(settings, 'restore', file)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('is gone'),
  });

  const second = await startProcess(settings);
  expect((await second.caller(admin.accessToken).send('GET', '/me')).status).toBe(401);
  const again = await signIn(second, admin);
  expect(withoutChapter(await Replica.of(again))).toEqual(withoutChapter(before));
  expect((await again.send('GET', photoUrl)).bytes).toEqual(photo);
  expect((await again.get(`/sync?cursor=${before.cursor}`)).reset).toBe(true);
  expect((await again.get('/me')).chapter.inviteCode).not.toBe(chapter.inviteCode);

  // What the restore replaced is itself a backup, and opens on SQLite wherever it came from.
  const replaced = readdirSync(settings.DATA_DIR).find((name) => name.startsWith('before-restore'));
  const elsewhere = await installation('');
  await runCommand(elsewhere, 'restore', join(settings.DATA_DIR, replaced));
  expect(await (await signIn(await startProcess(elsewhere), admin)).get('/tasks')).toMatchObject([
    { title: 'After the backup' },
  ]);
}, 180_000);

test('refuses to overwrite a file, or to restore one that is not a backup', async () => {
  const [settings, file] = [await installation(), join(scratchFolder(), 'roster.csv')];
  const server = await startProcess(settings);
  const user = await server.signUp();
  await server.stop();
  for (const content of ['', 'First,Last\n'.repeat(100)]) {
    writeFileSync(file, content);
    expect(await runCommand(settings, 'backup', file)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('already exists'),
    });
    expect(await runCommand(settings, 'restore', file)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('is not a backup'),
    });
  }
  expect(
    (await (await startProcess(settings)).caller(user.accessToken).get('/me')).user.email,
  ).toBe(user.email);
});

test('names a missing backup or database, and creates nothing', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const file = join(settings.DATA_DIR, 'backup.db');
  for (const [command, argument, message] of [
    ['restore', file, 'There is no file at'],
    ['backup', file, 'There is no database at'],
    ['reset-password', 'riley@example.edu', 'There is no database at'],
  ]) {
    expect(await runCommand(settings, command, argument)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  }
  expect(readdirSync(settings.DATA_DIR)).toEqual([]);
});
