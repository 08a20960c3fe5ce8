// Compresses the web build once, so that the server only has to send it.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT } from './shell.mjs';

const dist = join(ROOT, 'mobile/dist');
const files = (await readdir(dist, { recursive: true })).filter((file) => /\.(js|ttf)$/.test(file));

await Promise.all(
  files.map(async (file) => {
    const bytes = await readFile(join(dist, file));
    await writeFile(join(dist, `${file}.gz`), await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(join(dist, `${file}.br`), await promisify(brotliCompress)(bytes));
  }),
);
