import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { buildBackend } from '../app';
import type { Settings } from '../settings';

const EVERY_INTERFACE = '0.0.0.0';
const SHUTDOWN_WAIT_MS = 10_000;

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((found) => (found?.family === 'IPv4' && !found.internal ? found.address : []));
  // Home and campus networks use these ranges, while Docker's bridges use 172.x.
  const address = addresses.find((found) => /^(192\.168|10)\./.test(found)) ?? addresses[0];
  if (!address)
    throw new Error('This computer is not on a network, so --lan has no address to serve');
  return address;
}

function shownHost(host: string): string {
  if (host === EVERY_INTERFACE || host === '::') return 'localhost';
  return host.includes(':') ? `[${host}]` : host;
}

export async function serve(settings: Settings, { lan = false, demo = false }): Promise<void> {
  const shown = lan ? lanAddress() : shownHost(settings.host);
  const demoModule = demo ? await import('../demo') : undefined;
  const backend = await (demoModule?.buildDemoBackend ?? buildBackend)(settings);
  const { app } = backend;
  const signIns = await demoModule?.fillDemo(backend);

  await app
    .listen({ port: settings.port, host: lan ? EVERY_INTERFACE : settings.host })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new Error(`Port ${settings.port} is in use. Set PORT to another`)
        : error;
    });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_WAIT_MS);
      void app.close().then(() => process.exit());
    });
  }

  const origin = `http://${shown}:${(app.server.address() as AddressInfo).port}`;
  const address = `${settings.publicUrl ?? origin}/app/`;
  if (lan)
    console.log(
      await (await import('qrcode')).default.toString(address, { type: 'terminal', small: true }),
    );
  const { database } = settings;
  console.log(
    signIns ?? `Data is kept in ${database.kind === 'sqlite' ? database.file : 'PostgreSQL'}`,
  );
  console.log(`Chapter Recruitment Manager is at ${address}`);
  process.send?.({ origin });
}
