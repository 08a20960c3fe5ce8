import { expect, test } from 'vitest';
import { installation, runCommand, startProcess } from '../../../testing/process';
import { Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const signIn = (at, { email }, password) =>
  at.caller().send('POST', '/auth/login', { email, password });

test('changing the password needs the current one, and ends the other sessions', async () => {
  const user = await server.signUp();
  const laptop = server.caller((await signIn(server, user, user.password)).body.accessToken);
  const change = (currentPassword) =>
    user.send('PUT', '/me/password', { currentPassword, password: 'a new password' });
  expect(await change('')).toMatchObject({
    status: 400,
    body: { error: { fields: { currentPassword: expect.any(String) } } },
  });
  await change(user.password);

  const replies = [
    user.send('GET', '/me'),
    laptop.send('GET', '/me'),
    signIn(server, user, user.password),
    signIn(server, user, 'a new password'),
  ];
  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 401, 401, 200]);
});

test("the operator's link sets a password once, voids other links and ends every session", async () => {
  const settings = await installation();
  const running = await startProcess(settings);
  const user = await running.signUp();
  const link = async () =>
    /code=(\S+)/.exec(
      (await runCommand(settings, 'reset-password', user.email.toUpperCase())).stdout,
    )[1];
  const reset = async (code) =>
    (
      await running
        .caller()
        .send('POST', '/auth/reset-password', { code, password: 'a new password' })
    ).status;
  const [used, other] = [await link(), await link()];

  expect([await reset(used), await reset(used), await reset(other)]).toEqual([200, 400, 400]);
  expect([
    (await user.send('GET', '/me')).status,
    (await signIn(running, user, 'a new password')).status,
  ]).toEqual([401, 200]);
  expect(await runCommand(settings, 'reset-password', 'nobody@example.edu')).toMatchObject({
    status: 1,
  });
});

test('deleting an account keeps its notes under no name, and the last admin must hand over first', async () => {
  const { admin, active, addPnm } = await server.newChapter();
  await active.post('/notes', { pnmId: (await addPnm()).id, text: 'Kind' });
  const remove = (user, currentPassword = user.password) =>
    user.send('DELETE', '/me', { currentPassword });
  expect([
    (await remove(active, 'wrong')).status,
    (await remove(admin)).status,
    (await remove(active)).status,
  ]).toEqual([400, 409, 200]);

  const cache = await Replica.of(admin);
  expect(cache.list('notes')).toHaveLength(1);
  expect(JSON.stringify([...cache.rows])).not.toContain(active.displayName);
  expect((await signIn(server, active, active.password)).status).toBe(401);
});

test("the only member's account takes the chapter with it", async () => {
  const user = await server.signUp();
  const { inviteCode } = await user.post('/chapters', {
    name: 'Solo',
    orgType: 'fraternity',
    school: 'Example State',
    term: 'Fall',
  });
  await user.delete('/me', { currentPassword: user.password });
  expect(
    (await (await server.signUp()).send('POST', '/chapters/join', { inviteCode })).status,
  ).toBe(404);
});
