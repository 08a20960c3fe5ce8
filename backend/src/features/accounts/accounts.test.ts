import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { openSocket } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';
import { hashPassword, matchesPassword, PASSWORD_COST } from '../../auth/passwords';

const server = await serverForFile();
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

test('signs in whatever the case of the email, and the token names the user and no role', async () => {
  const { admin } = await server.newChapter();
  const { accessToken } = await server
    .caller()
    .post('/auth/login', { email: ` ${admin.email.toUpperCase()} `, password: admin.password });
  const { member } = await server.caller(accessToken).get('/me');
  expect(decodeJwt(accessToken)).toEqual({
    sub: member.userId,
    sid: expect.any(String),
    exp: expect.any(Number),
  });
});

test('a new user has no member and no chapter', async () => {
  const user = await server.signUp('Sam Lee');
  expect(await user.get('/me')).toEqual({
    user: { id: expect.any(String), email: user.email, displayName: 'Sam Lee' },
    member: null,
    chapter: null,
  });
});

test('refuses a taken email and a short password, beside their fields', async () => {
  const { email } = await server.signUp();
  const signUp = (fields) =>
    server.caller().send('POST', '/auth/register', {
      displayName: 'Sam',
      email,
      password: 'long enough',
      ...fields,
    });
  expect(await signUp({})).toMatchObject({
    status: 409,
    body: { error: { fields: { email: expect.any(String) } } },
  });
  expect(await signUp({ password: 'short' })).toMatchObject({
    status: 400,
    body: { error: { fields: { password: 'Use at least 8 characters' } } },
  });
});

test('a wrong password and an unknown email get the same refusal', async () => {
  const { email } = await server.signUp();
  const wrong = await server.caller().send('POST', '/auth/login', { email, password: 'bad' });
  const unknown = await server
    .caller()
    .send('POST', '/auth/login', { email: 'nobody@example.edu', password: 'bad' });
  expect(wrong.status).toBe(401);
  expect(unknown.body).toEqual(wrong.body);
});

test('limits failed sign-ins only, and not for the same account elsewhere', async () => {
  const { email, password } = await server.signUp();
  const house = server.caller();
  const signIn = (from, typed) => from.send('POST', '/auth/login', { email, password: typed });
  for (let turn = 0; turn < 15; turn++) expect((await signIn(house, password)).status).toBe(200);

  const guesses = await Promise.all(Array.from({ length: 12 }, () => signIn(house, 'bad')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(await signIn(house, password)).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.any(String) },
  });
  expect((await signIn(server.caller(), password)).status).toBe(200);

  server.skip(16 * MINUTE);
  expect((await signIn(house, password)).status).toBe(200);
});

test('an access token expires, and a session slides with use until it lies idle', async () => {
  const user = await server.signUp();
  const refresh = () =>
    server.caller().send('POST', '/auth/refresh', { refreshToken: user.refreshToken });
  await user.get('/me');
  for (let turn = 0; turn < 2; turn++) {
    server.skip(80 * DAY);
    expect((await user.send('GET', '/me')).status).toBe(401);
    const { body } = await refresh();
    expect(body.refreshToken).toBe(user.refreshToken);
    expect((await server.caller(body.accessToken).send('GET', '/me')).status).toBe(200);
  }
  server.skip(91 * DAY);
  expect((await refresh()).status).toBe(401);
});

test('signing out ends that session and its socket at once, and no other', async () => {
  const { active } = await server.newChapter();
  const laptop = await server
    .caller()
    .post('/auth/login', { email: active.email, password: active.password });
  const { closed } = await openSocket(server, active);

  await active.post('/auth/logout', { refreshToken: active.refreshToken });
  expect(await closed).toBe(4401);
  expect((await active.send('GET', '/pnms')).status).toBe(401);
  expect(
    (await active.send('POST', '/auth/refresh', { refreshToken: active.refreshToken })).status,
  ).toBe(401);
  expect(await server.caller(laptop.accessToken).get('/pnms')).toEqual([]);
});

test('stores neither a password nor a refresh token', async () => {
  const { password, refreshToken } = await server.signUp();
  const { db } = server.services;
  const stored = JSON.stringify(
    await Promise.all(
      ['users', 'sessions'].map((table) => db.selectFrom(table).selectAll().execute()),
    ),
  );
  expect(stored).not.toContain(password);
  expect(stored).not.toContain(refreshToken);
});

test('the real cost hashes and checks a password, however its accents were typed', async () => {
  const stored = await hashPassword('zoe\u0308 password', PASSWORD_COST);
  expect(await matchesPassword('zoë password', stored)).toBe(true);
  expect(await matchesPassword('zoe password', stored)).toBe(false);
});
