import { expect, test } from 'vitest';
import { installation, runCommand, startProcess } from '../../testing/process';
import { openSocket, Replica } from '../../testing/replica';

test('keeps its data and sessions across a clean stop, and logs no token or PNM', async () => {
  const settings = await installation();
  const first = await startProcess(settings);
  const { admin, addPnm } = await first.newChapter();
  const { duplicateIds, ...pnm } = await addPnm({ email: 'jamie@example.edu' });
  await admin.send('POST', '/pnms', { firstName: 'Jamie', gpa: 9 });
  const { closed } = await openSocket(first, admin);

  expect(await first.stop()).toBe(0);
  await closed;
  expect(first.output()).toContain(`${first.url}/app/`);
  expect(first.output()).not.toMatch(new RegExp(`jamie|${admin.accessToken}`, 'i'));
  expect(await (await startProcess(settings)).caller(admin.accessToken).get('/pnms')).toEqual([
    pnm,
  ]);
});

test('loses no acknowledged write when it is killed under load, and repeats none', async () => {
  const settings = await installation();
  const doomed = await startProcess(settings);
  const { active, addPnm } = await doomed.newChapter();
  const pnmId = (await addPnm()).id;
  const [sent, acknowledged] = [[], []];

  const writeUntilKilled = async () => {
    while (sent.length < 5000) {
      const note = { pnmId, text: `Note ${sent.length}`, clientId: `note-${sent.length}` };
      sent.push(note);
      acknowledged.push((await active.post('/notes', note)).text);
      if (acknowledged.length === 300) void doomed.stop('SIGKILL');
    }
  };
  await Promise.allSettled(Array.from({ length: 16 }, writeUntilKilled));
  expect(sent.length).toBeGreaterThan(acknowledged.length);

  const again = (await startProcess(settings)).caller(active.accessToken);
  const stored = async () => (await Replica.of(again)).list('notes').map(({ text }) => text);
  expect(await stored()).toEqual(expect.arrayContaining(acknowledged));
  await Promise.all(sent.map((note) => again.post('/notes', note)));
  expect((await stored()).sort()).toEqual(sent.map(({ text }) => text).sort());
});

test('the demo prints sign-ins that open a filled chapter, and stores nothing', async () => {
  const settings = await installation();
  const demo = await startProcess(settings, { args: ['--demo'] });
  await expect.poll(demo.output).toContain('/app/');
  const signIns = [...demo.output().matchAll(/(\w+) +(\S+@\S+) +password: (\S+)/g)];
  expect(signIns.map(([, role]) => role)).toEqual(['admin', 'exec', 'active']);

  const real = await startProcess(settings);
  for (const [, role, email, password] of signIns) {
    const person = demo.caller(
      (await demo.caller().post('/auth/login', { email, password })).accessToken,
    );
    expect((await person.get('/me')).member.role).toBe(role);
    expect((await person.get('/pnms')).length).toBeGreaterThan(50);
    expect((await real.caller().send('POST', '/auth/login', { email, password })).status).toBe(401);
  }
});

test('explains a bad setting, a port in use and an unknown command', async () => {
  const settings = await installation();
  const { port } = new URL((await startProcess(settings)).url);
  const failure = (text) => ({ status: 1, stderr: expect.stringContaining(text) });
  expect(await runCommand({ ...settings, PORT: 'eighty' })).toMatchObject(failure('PORT'));
  expect(await runCommand({ ...settings, PORT: port })).toMatchObject(failure('is in use'));
  expect(await runCommand(settings, 'backup')).toMatchObject(failure('Usage'));
  expect(await runCommand(settings, '--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('restore FILE'),
  });
});
