import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function postgresPrograms() {
  const debian = existsSync(DEBIAN_ROOT)
    ? readdirSync(DEBIAN_ROOT).map((version) => join(DEBIAN_ROOT, version, 'bin'))
    : [];
  return [...(process.env.PATH ?? '').split(delimiter), ...debian].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

/** A throwaway cluster that listens only on a socket in its own folder. */
export function startPostgres({ durable = false } = {}) {
  const programs = postgresPrograms();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb was not found');
  const folder = mkdtempSync(join(tmpdir(), 'chapter-pg-'));

  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
      stdio: 'ignore',
    });

  const options = `-k ${folder} -c listen_addresses= -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const control = (action) =>
    run('pg_ctl', '-w', '-m', 'fast', '-l', join(folder, 'log'), '-o', options, action);
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  control('start');
  return {
    url: `postgres://postgres@localhost/postgres?host=${folder}`,
    restart: () => control('restart'),
    stop() {
      control('stop');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database in a cluster and gives its URL. */
export async function createDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client({ connectionString: clusterUrl });
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(clusterUrl), { pathname: name }).href;
}
