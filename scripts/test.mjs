import { run } from './shell.mjs';
import { buildBackend, buildWebApp, install } from './up-to-date.mjs';

install();

const { tsImport } = await import('tsx/esm/api');
const { postgresPrograms } = await tsImport('../backend/testing/postgres.ts', import.meta.url);
const { findChromium } = await tsImport('../e2e/support/browser.ts', import.meta.url);
const [hasPostgres, hasChromium] = [postgresPrograms(), findChromium()];

const missing = [!hasPostgres && 'PostgreSQL', !hasChromium && 'Chromium']
  .filter(Boolean)
  .join(' and ');
if (missing && process.env.CI) throw new Error(`CI skips nothing: install ${missing}`);

run('npm run lint');
run('npm run types');
buildBackend();
buildWebApp();
const projects = ['domain', 'sqlite', 'client', ...(hasPostgres ? ['postgres'] : [])];
run(`npx vitest run --reporter=dot ${projects.map((name) => `--project ${name}`).join(' ')}`);
run('npm test -w mobile');
run('npm run build:phones -w mobile');
if (hasChromium) run('npm test -w e2e');
run('npx vitest run --project package');

console.log(
  missing ? `\nPassed, but the tests that need ${missing} did not run.` : '\nEverything passed.',
);
