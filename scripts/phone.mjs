// Serves the backend to the local network, and starts Expo's dev server pointed at it.
import { spawn } from 'node:child_process';
import { ROOT, run } from './shell.mjs';
import { buildBackend, buildWebApp, install } from './up-to-date.mjs';

install();
buildBackend();
buildWebApp();

const backend = spawn(
  process.execPath,
  ['backend/dist/cli.js', '--lan', ...process.argv.slice(2)],
  { cwd: ROOT, stdio: ['ignore', 'inherit', 'inherit', 'ipc'] },
);
backend.once('exit', (status) => process.exit(status ?? 1));
process.once('exit', () => backend.kill());

backend.once('message', ({ origin }) => {
  run('npm start -w mobile', {
    EXPO_PUBLIC_API_URL: origin,
    ALLOW_PLAIN_HTTP: '1',
    EXPO_NO_TELEMETRY: '1',
  });
  process.exit();
});
