// Usage: node scripts/export.mjs web|phones [more options for `expo export`]
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const [target, ...options] = process.argv.slice(2);

function expoExport(...args) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, 'export', ...args, ...options], {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Tells the service worker which files make up this release. */
function stampServiceWorker(dist) {
  const files = readdirSync(dist, { recursive: true })
    .filter((file) => statSync(path.join(dist, file)).isFile())
    .map((file) => file.split(path.sep).join('/'))
    .filter((file) => !/^(sw\.js|metadata\.json)$|\.map$/.test(file))
    .sort();
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(path.join(dist, file)));
  const release = JSON.stringify({ id: hash.digest('hex').slice(0, 16), files });
  const worker = path.join(dist, 'sw.js');
  writeFileSync(worker, `const RELEASE = ${release};\n${readFileSync(worker, 'utf8')}`);
}

if (target === 'web') {
  expoExport('--platform', 'web');
  stampServiceWorker(path.join(root, 'dist'));
} else {
  // Hermes' bytecode compiler isn't published for Linux on Arm.
  expoExport('-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', '.expo/phones');
}
