import { WebSocket } from 'ws';
import { createClient, type Client } from '../client';
import type { Clock, Platform } from '../platform';
import { selectConnection, selectSession } from '../selectors';
import { ignore } from '../timing';
import { memoryStorage, memoryTokenStore } from './memory';

/** Real time that can also be skipped. */
function skippableClock() {
  const timers = new Set<{ due: number; fire(): void }>();
  let skipped = 0;
  const clock: Clock = {
    now: () => Date.now() + skipped,
    after(ms, run) {
      const cancel = () => {
        clearTimeout(real);
        timers.delete(timer);
      };
      const fire = () => {
        cancel();
        run();
      };
      const timer = { due: clock.now() + ms, fire };
      const real = setTimeout(fire, ms).unref();
      timers.add(timer);
      return cancel;
    },
  };
  function skip(ms: number) {
    skipped += ms;
    for (const timer of [...timers]) {
      if (timers.has(timer) && timer.due <= clock.now()) timer.fire();
    }
  }
  return { ...clock, skip };
}

/** Stands between the app and the server. `route` is like "POST /notes". */
export type Tamper = (
  route: string,
  forward: () => Promise<Response>,
  init: RequestInit,
) => Promise<Response>;

const untouched: Tamper = (_, forward) => forward();

/** A phone in memory, running the real client. Pass another's `disk` to get a second tab. */
export function createDevice(
  serverUrl: string,
  disk = { storage: memoryStorage(), tokenStore: memoryTokenStore() },
  overrides: Partial<Platform> = {},
) {
  const clock = skippableClock();
  const sockets = new Set<WebSocket>();
  let inFlight = 0;

  class DeviceSocket extends WebSocket {
    constructor(url: string) {
      super(url);
      sockets.add(this);
      this.once('close', () => sockets.delete(this));
      if (!device.connected) this.terminate();
    }
  }

  const launch = (): Client =>
    createClient({
      serverUrl,
      ...disk,
      clock,
      random: Math.random,
      newId: () => crypto.randomUUID(),
      WebSocket: DeviceSocket as unknown as Platform['WebSocket'],
      async fetch(url, init) {
        if (!device.connected) throw new TypeError('Network request failed');
        const route = `${init.method} ${new URL(url).pathname}`;
        device.requests.push(route);
        inFlight++;
        return device.tamper(route, () => fetch(url, init), init).finally(() => inFlight--);
      },
      ...overrides,
    });

  const device = {
    disk,
    clock,
    sockets,
    client: launch(),
    connected: true,
    tamper: untouched,
    requests: [] as string[],

    state: () => device.client.store.getState(),
    session: () => selectSession(device.state()),
    connection: () => selectConnection(device.state()),
    /** As screens see them, with pending writes laid over. */
    tables: () => device.client.selectView(device.state()).tables,

    goOffline() {
      device.connected = false;
      device.client.networkLost();
    },
    async goOnline() {
      device.connected = true;
      device.tamper = untouched;
      await device.client.refresh().catch(ignore);
    },
    /** Kills the app, with no chance to save, and opens it again. */
    async reopen() {
      await device.client.stop();
      device.client = launch();
      await device.client.start();
    },
    /** Waits for something to hold, skipping through the pauses between retries. */
    async until(holds: () => unknown) {
      for (const deadline = Date.now() + 30_000; !holds();) {
        if (Date.now() > deadline) throw new Error(`Never held: ${holds}`);
        await new Promise((resolve) => setTimeout(resolve, 10));
        if (inFlight === 0) clock.skip(100);
      }
    },
    flushed: (): Promise<void> => device.until(() => device.connection().pending === 0),
  };
  return device;
}
