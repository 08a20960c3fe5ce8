// npm runs this after an install, and before it packs the package or installs it from git.
import { buildBackend, buildWebApp, install } from './up-to-date.mjs';

if (process.env.npm_command !== 'pack') install({ alreadyDone: true });
install();
buildBackend();
buildWebApp();
