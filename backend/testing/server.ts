import { randomInt } from 'node:crypto';
import { buildBackend } from '../src/app';
import type { DatabaseLocation } from '../src/db/open';
import { readSettings } from '../src/settings';
import { peopleAt } from './people';
import { createDatabase } from './postgres';

export { PASSWORD } from './people';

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
  frozen?: boolean;
}

/** The real backend on an empty database, listening on loopback, with a clock that can be stepped. */
export async function startServer({ environment = {}, database, webRoot, frozen }: Options = {}) {
  const started = Date.now();
  let skipped = 0;
  const settings = {
    ...readSettings({ PORT: '0', ...environment }),
    database: database ?? (await emptyDatabase()),
    webRoot,
  };
  const backend = await buildBackend(settings, {
    clock: () => new Date((frozen ? started : Date.now()) + skipped),
    passwordCost: { N: 16, r: 1, p: 1 },
  });
  const url = await backend.app.listen({ port: settings.port, host: '127.0.0.1' });

  // Each person seems to come from an address of their own.
  const people = peopleAt(() => {
    const remoteAddress = `127.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;
    return async ({ path, ...request }) => {
      const reply = await backend.app.inject({ ...request, url: path, remoteAddress });
      return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
    };
  });

  return {
    ...backend,
    url,
    ...people,
    /** Moves the server's clock on. Access tokens last 15 minutes. */
    skip: (milliseconds: number) => void (skipped += milliseconds),
    close: () => backend.app.close(),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type TestChapter = Awaited<ReturnType<TestServer['newChapter']>>;
export type Person = ReturnType<TestServer['caller']>;
