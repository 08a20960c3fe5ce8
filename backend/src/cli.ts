import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildBackend } from './app';
import { readSettings } from './settings';

const settings = readSettings(process.env);
if (settings.database.kind === 'sqlite')
  mkdirSync(dirname(settings.database.file), { recursive: true, mode: 0o700 });

const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const { app } = await buildBackend({ ...settings, webRoot });
console.log(`${await app.listen({ port: settings.port, host: settings.host })}/app/`);
