import { randomInt, randomUUID } from 'node:crypto';
import { buildBackend } from '../src/app';
import type { DatabaseLocation } from '../src/db/open';
import { readSettings } from '../src/settings';
import { createDatabase } from './postgres';

export const PASSWORD = 'correct horse';

export async function emptyDatabase(): Promise<DatabaseLocation> {
  const cluster = process.env.TEST_CLUSTER_URL;
  return cluster
    ? { kind: 'postgres', url: await createDatabase(cluster) }
    : { kind: 'sqlite', file: ':memory:' };
}

interface Options {
  environment?: Record<string, string>;
  database?: DatabaseLocation;
  webRoot?: string;
}

/** The real backend on an empty database, listening on loopback, with a clock that can be stepped. */
export async function startServer({ environment = {}, database, webRoot }: Options = {}) {
  let skipped = 0;
  const settings = {
    ...readSettings({ PORT: '0', ...environment }),
    database: database ?? (await emptyDatabase()),
    webRoot,
  };
  const backend = await buildBackend(settings, {
    clock: () => new Date(Date.now() + skipped),
    passwordCost: { N: 16, r: 1, p: 1 },
  });
  const url = await backend.app.listen({ port: settings.port, host: '127.0.0.1' });

  /** Calls the API as one person, who seems to come from an address of their own. */
  function caller(accessToken?: string) {
    const remoteAddress = `127.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;
    const person = {
      accessToken,
      /** Gives the status, headers, body and bytes, whatever they are. */
      async send(method, path, payload?, headers = {}) {
        const authorization = person.accessToken && {
          authorization: `Bearer ${person.accessToken}`,
        };
        const reply = await backend.app.inject({
          method,
          url: path,
          payload,
          remoteAddress,
          headers: { ...authorization, ...headers },
        });
        const body = String(reply.headers['content-type']).includes('json')
          ? reply.json()
          : reply.body;
        return { status: reply.statusCode, headers: reply.headers, body, bytes: reply.rawPayload };
      },
      /** Gives the body, and throws on a refusal. */
      async ok(method, path, payload?, headers?) {
        const { status, body } = await person.send(method, path, payload, headers);
        if (status >= 300)
          throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
        return body;
      },
      get: (path) => person.ok('GET', path),
      post: (path, body = {}) => person.ok('POST', path, body),
      put: (path, body = {}) => person.ok('PUT', path, body),
      patch: (path, body = {}) => person.ok('PATCH', path, body),
      delete: (path, body?) => person.ok('DELETE', path, body),
    };
    return person;
  }

  async function signUp(displayName = 'Riley Park') {
    const email = `${randomUUID()}@example.edu`;
    const person = caller();
    const tokens = await person.post('/auth/register', { displayName, email, password: PASSWORD });
    return Object.assign(person, tokens, { email, password: PASSWORD, displayName });
  }

  /** A chapter with a member in each role. A person's `id` is their member id. */
  async function newChapter() {
    const founder = await signUp('Avery Quinn');
    const chapter = await founder.post('/chapters', {
      name: 'Alpha Test',
      orgType: 'sorority',
      school: 'Example State',
      term: 'Spring 2027',
    });
    const admin = Object.assign(founder, { id: (await founder.get('/me')).member.id });

    async function join(displayName = 'Riley Park', role = 'active') {
      const person = await signUp(displayName);
      const { id } = await person.post('/chapters/join', { inviteCode: chapter.inviteCode });
      if (role !== 'active') await admin.patch(`/members/${id}`, { role });
      return Object.assign(person, { id });
    }

    return {
      chapter,
      admin,
      exec: await join('Elena Ortiz', 'exec'),
      active: await join('Casey Brooks'),
      join,
      addPnm: (fields = {}) =>
        admin.post('/pnms', { firstName: 'Jamie', lastName: 'Rivers', ...fields }),
      /** Starts now and lasts two hours, unless told otherwise. */
      addEvent: (fields = {}) =>
        admin.post('/events', {
          title: 'Open House',
          type: 'open house',
          startAt: new Date().toISOString(),
          endAt: new Date(Date.now() + 7_200_000).toISOString(),
          ...fields,
        }),
      addTask: (fields = {}) => admin.post('/tasks', { title: 'Print name tags', ...fields }),
    };
  }

  return {
    ...backend,
    url,
    caller,
    signUp,
    newChapter,
    /** Moves the server's clock on. Access tokens last 15 minutes. */
    skip: (milliseconds: number) => void (skipped += milliseconds),
    close: () => backend.app.close(),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type TestChapter = Awaited<ReturnType<TestServer['newChapter']>>;
export type Person = ReturnType<TestServer['caller']>;
