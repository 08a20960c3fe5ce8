#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { readSettings } from './settings';

declare const RELEASE_VERSION: string;

const HELP = `Usage: chapter-recruitment [command]

Commands:
  serve                 Serve the app and its API (the default)
    --lan               Serve the local network too, and show a QR code
    --demo              Use an invented chapter in a throwaway database
  backup FILE           Copy everything to FILE; safe while serving
  restore FILE          Replace everything with FILE; stop the server first
  reset-password EMAIL  Print a one-time link that sets a new password

  --help, --version

Settings, as environment variables:
  PORT          3000
  HOST          127.0.0.1
  DATA_DIR      ~/.chapter-recruitment
  DATABASE_URL  A postgres:// URL, to use PostgreSQL in place of SQLite
  PUBLIC_URL    The address that people reach the server at
  TRUST_PROXY   true, or the addresses of the proxies in front

Social sign-in and model summaries have settings too: see docs/hosting.md.`;

const COMMANDS_WITH_ARGUMENT = new Map([
  ['backup', async () => (await import('./commands/backup')).backup],
  ['restore', async () => (await import('./commands/restore')).restore],
  ['reset-password', async () => (await import('./commands/reset-password')).resetPassword],
]);

async function main(): Promise<void> {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { lan: flag, demo: flag, version: flag, help: { ...flag, short: 'h' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(RELEASE_VERSION);

  const [name = 'serve', argument, ...extra] = positionals;
  const settings = readSettings(process.env);
  if (name === 'serve' && argument === undefined) {
    const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
    return (await import('./commands/serve')).serve({ ...settings, webRoot }, values);
  }
  const command = await COMMANDS_WITH_ARGUMENT.get(name)?.();
  if (!command || !argument || extra.length > 0 || values.lan || values.demo) {
    throw new Error(`"${process.argv.slice(2).join(' ')}" is not a command.\n\n${HELP}`);
  }
  console.log(await command(settings, argument));
}

main().catch((error: unknown) => {
  // A refused connection to PostgreSQL is an AggregateError with no message of its own.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
});
