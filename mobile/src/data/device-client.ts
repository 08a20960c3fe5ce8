import { newId } from '../device/ids';
import { watchForeground, watchNetwork } from '../device/network';
import { serverUrl } from '../device/server-url';
import { storage } from '../device/storage';
import { tokenStore } from '../device/token-store';
import { createClient, type Client } from './client';
import { systemClock } from './platform';
import { ignore } from './timing';

/** The client for this phone or browser. Call it once: it lives as long as the app. */
export function startDeviceClient(): { client: Client; started: Promise<void> } {
  const client = createClient({
    serverUrl,
    storage,
    tokenStore,
    newId,
    WebSocket,
    fetch: (url, init) => fetch(url, init),
    clock: systemClock,
    random: Math.random,
  });
  const wake = () => void client.refresh().catch(ignore);
  const started = client.start().then(() => {
    watchNetwork((connected) => (connected ? wake() : client.networkLost()));
    watchForeground((inFront) => (inFront ? wake() : void client.save()));
  });
  return { client, started };
}
