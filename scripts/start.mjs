import { buildBackend, buildWebApp, install } from './up-to-date.mjs';

install();
buildBackend();
buildWebApp();
await import('../backend/dist/cli.js');
