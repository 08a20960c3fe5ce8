import { execFile } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { givePhoto } from '@chapter/backend/testing/photos';
import { scratchFolder, startProcess } from '@chapter/backend/testing/process';
import { expect, test } from 'vitest';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

// What `npm test` passes down describes this checkout, and would mislead an install elsewhere.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(config_local_prefix|package|lifecycle|command)|NODE_ENV|VITEST)/.test(name),
  ),
);
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

const SOURCES = {
  async 'npm pack'(folder) {
    await npm(ROOT, 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    );
  },
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

test.each(Object.keys(SOURCES))(
  'installed from %s, the command serves the whole product and keeps its data elsewhere',
  async (source) => {
    const [folder, HOME] = [scratchFolder(), scratchFolder()];
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await SOURCES[source](folder));

    const server = await startProcess(
      { PORT: '0', HOME },
      { cli: join(folder, 'node_modules/.bin/chapter-recruitment') },
    );
    const page = await server.caller().get('/app/pnms');
    expect((await fetch(server.url + /src="([^"]+)"/.exec(page)[1])).status).toBe(200);
    const files = JSON.parse(
      /const RELEASE = (.*);/.exec(await server.caller().get('/app/sw.js'))[1],
    ).files;
    for (const file of files)
      expect([file, (await fetch(`${server.url}/app/${file}`, { method: 'HEAD' })).status]).toEqual(
        [file, 200],
      );

    // These load the native modules, the file libraries and the solver's worker.
    const { admin, addPnm, addEvent } = await server.newChapter();
    await givePhoto(admin, await addPnm());
    const { bytes } = await admin.send('GET', '/pnms/export?format=xlsx');
    const body = new FormData();
    body.set('file', new Blob([bytes]), 'roster.xlsx');
    const imported = await fetch(`${server.url}/pnms/import`, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${admin.accessToken}` },
    });
    expect(await imported.json()).toMatchObject({ created: 0, unchanged: 1 });
    expect(
      (await admin.post(`/events/${(await addEvent()).id}/pairing`, { rotations: 1 })).pairs,
    ).toHaveLength(1);

    expect(existsSync(join(HOME, '.chapter-recruitment/chapter.db'))).toBe(true);
  },
  30 * 60_000,
);
