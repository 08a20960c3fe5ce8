import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startServerWithProvider } from '../../../testing/identity-provider';
import { serverForFile } from '../../../testing/suite';

const server = await startServerWithProvider();
const plain = await serverForFile();
afterAll(server.close);
const visitor = server.caller();

/** Follows redirects with cookies, as a browser does, until one leads back to the app. */
async function signInAtProvider(person, returnTo = 'phone') {
  server.provider.person = person;
  const { url, secret } = await visitor.post('/auth/providers/campus/start', { returnTo });
  const cookies = [];
  let address = new URL(url);
  while (!/(\/app\/|:\/\/)social/.test(address.href)) {
    const { headers } = await fetch(address, {
      redirect: 'manual',
      headers: { cookie: cookies.join('; ') },
    });
    cookies.unshift(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    address = new URL(headers.get('location'), address);
  }
  return { secret, code: address.searchParams.get('code'), address: address.href };
}

const someone = () => ({
  sub: randomUUID(),
  email: `${randomUUID()}@example.edu`,
  name: 'Sam Lee',
});
const finish = (body) => visitor.send('POST', '/auth/providers/finish', body);
const userOf = async (flow) =>
  (await server.caller((await finish(flow)).body.accessToken).get('/me')).user;

test('lists providers only where some are set up', async () => {
  expect(await visitor.get('/auth/providers')).toEqual([{ id: 'campus', label: 'Campus' }]);
  expect(await plain.caller().get('/auth/providers')).toEqual([]);
});

test('the same identity reaches the same account from phone and web, even with a new email', async () => {
  const person = someone();
  const onPhone = await signInAtProvider(person);
  const onWeb = await signInAtProvider({ ...person, email: 'new@example.edu' }, 'web');
  expect([onPhone.address, onWeb.address].map((address) => address.split('?')[0])).toEqual([
    'chapterrecruitment://social',
    `${server.url}/app/social`,
  ]);
  const user = await userOf(onPhone);
  expect(user).toMatchObject({ email: person.email, displayName: 'Sam Lee' });
  expect(await userOf(onWeb)).toEqual(user);
});

test('an identity is not joined to an account that has its email', async () => {
  const { email } = await server.signUp();
  expect(await finish(await signInAtProvider({ ...someone(), email }))).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('already has an account') } },
  });
});

test("a code works once, and only with its own flow's secret", async () => {
  const [first, second] = [await signInAtProvider(someone()), await signInAtProvider(someone())];
  expect((await finish({ code: first.code, secret: second.secret })).status).toBe(400);
  expect([(await finish(second)).status, (await finish(second)).status]).toEqual([200, 400]);
});
