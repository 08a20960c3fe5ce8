import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createDatabase } from './postgres';
import { peopleAt } from './people';

/** The built command, as users run it. */
export const CLI = fileURLToPath(new URL('../dist/cli.js', import.meta.url));

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'chapter-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for an installation of its own, on the database that this test run uses. */
export async function installation(cluster = process.env.TEST_CLUSTER_URL) {
  return {
    PORT: '0',
    DATA_DIR: scratchFolder(),
    DATABASE_URL: cluster ? await createDatabase(cluster) : '',
  };
}

export const runCommand = (settings, ...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: settings }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });

/** A server in a process of its own, which ends with the test. */
export async function startProcess(settings, { cli = CLI, args = [] } = {}) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: settings,
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  onTestFinished(() => stop('SIGKILL'));

  const [{ origin: url }] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error(output))),
  ]);
  const people = peopleAt(() => async ({ method, path, payload, headers }) => {
    const isJson = payload !== undefined && !Buffer.isBuffer(payload);
    const reply = await fetch(url + path, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      bytes: Buffer.from(await reply.arrayBuffer()),
    };
  });
  return { ...people, url, stop, output: () => output };
}
