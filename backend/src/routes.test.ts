import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { Replica } from '../testing/replica';
import { EVERY_ROLE, type Sample } from '../testing/sample';
import { serverForFile } from '../testing/suite';
import { nameOf } from './http/input';

// With the clock held still, no timer writes between two looks at the data.
const server = await serverForFile({ frozen: true });
const samples: Sample[] = Object.values(
  import.meta.glob('../testing/samples/*.ts', { eager: true, import: 'samples' }),
).flat();
const declared = new Map(server.api.endpoints.map((endpoint) => [nameOf(endpoint), endpoint]));
const routesFor = (wanted) =>
  [...declared].filter(([, { access }]) => wanted(access)).map(([name]) => name);

/** Allowed and refused calls share this set-up, so a refusal can't pass for the wrong reason. */
async function prepare(sample: Sample, role: string) {
  const chapter = await server.newChapter();
  const call = (await sample.call?.(chapter, chapter[role])) ?? {};
  const [method, pattern] = sample.route.split(' ');
  const ids = [...(call.ids ?? [])];
  const query = new URLSearchParams({ ...call.query, clientId: randomUUID() });
  const path = pattern.replace(/:\w+/g, () => ids.shift());
  const version = async () => (await Replica.of(chapter.admin)).cursor;
  return {
    chapter,
    version,
    namesOurRows: /[\da-f]{8}-[\da-f]{4}/.test(JSON.stringify([call.ids, call.body])),
    sendAs: (person) => person.send(method, `${path}?${query}`, call.body, call.headers),
    /** As the admin and with no `clientId`, so that each call is applied. */
    sendWith: (fields) =>
      chapter.admin.send(method, path, { ...call.body, ...fields }, call.headers),
  };
}

test('every route for members has a sample', () => {
  expect(new Set(samples.map(({ route }) => route))).toEqual(
    new Set(routesFor((access) => !['public', 'account'].includes(access))),
  );
});

test.each(routesFor((access) => access === 'account'))('%s refuses a stranger', async (route) => {
  const [method, path] = route.split(' ');
  expect((await server.caller().send(method, path)).status).toBe(401);
});

describe.each(samples.map((sample) => [`${sample.route} ${sample.note ?? ''}`, sample]))(
  '%s',
  (_name, sample) => {
    test.each(sample.roles)(
      'serves an %s, and every cache plus its delta equals a snapshot',
      async (role) => {
        const { chapter, sendAs, version } = await prepare(sample, role);
        const caches = await Promise.all(EVERY_ROLE.map((viewer) => Replica.of(chapter[viewer])));

        const reply = await sendAs(chapter[role]);
        expect(reply.status, JSON.stringify(reply.body)).toBe(200);
        if (typeof reply.body === 'object') declared.get(sample.route).answer.parse(reply.body);

        for (const [index, viewer] of EVERY_ROLE.entries()) {
          if (!(await chapter[viewer].get('/me')).member) continue;
          expect((await caches[index].pull()).rows).toEqual(
            (await Replica.of(chapter[viewer])).rows,
          );
        }
        if (sample.repeatable === false) return;
        const before = await version();
        expect(await sendAs(chapter[role])).toMatchObject({ status: 200, body: reply.body });
        expect(await version()).toBe(before);
      },
    );

    test.each(EVERY_ROLE.filter((role) => !sample.roles.includes(role)))(
      'refuses an %s',
      async (role) => {
        const { chapter, sendAs, version } = await prepare(sample, role);
        const before = await version();
        expect(await sendAs(chapter[role])).toMatchObject({
          status: 403,
          body: { error: { code: 'forbidden' } },
        });
        expect(await version()).toBe(before);
      },
    );

    test('gives nothing to a stranger, a user with no chapter or another chapter', async () => {
      const { chapter, sendAs, version, namesOurRows } = await prepare(sample, 'admin');
      const before = await version();
      expect((await sendAs(server.caller())).status).toBe(401);
      expect((await sendAs(await server.signUp())).status).toBe(403);

      const foreign = await sendAs((await server.newChapter()).admin);
      expect(foreign.status).toBe(namesOurRows ? 404 : 200);
      expect(JSON.stringify(foreign.body)).not.toContain(chapter.chapter.id);
      expect(await version()).toBe(before);
    });
  },
);

test.each(
  samples.filter(({ route }) => /^POST \/[\w-]+$/.test(route) && route !== 'POST /ai-sort'),
)('$route keeps the id that the caller chose', async (sample) => {
  const id = randomUUID();
  const { sendWith } = await prepare(sample, 'admin');
  expect(await sendWith({ id })).toMatchObject({ status: 200, body: { id } });
});

// Values that one database stores and the other rejects, or that mean something to an object.
const ODD_VALUES = [null, '', 'a\u0000b', '\ud800', '__proto__', 2 ** 31, 1.5, [], ['a\u0000'], {}];

test.each(samples.filter(({ route }) => declared.get(route).body?.shape))(
  '$route accepts or refuses an odd value in any field, and never fails',
  async (sample) => {
    const { sendWith } = await prepare(sample, 'admin');
    for (const field of Object.keys(declared.get(sample.route).body.shape)) {
      for (const value of ODD_VALUES) {
        const { status } = await sendWith({ [field]: value });
        expect(status, JSON.stringify({ [field]: value })).toBeLessThan(500);
      }
    }
  },
);
