import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { localBus, type Bus, type Signal } from './bus';

/** Every serving process holds one connection under this name. */
export const LISTENER_NAME = 'chapter-recruitment server';

const CHANNEL = 'chapter_moved';
const RECONNECT_MS = 1000;

/** Shares signals between processes. The sockets' heartbeat covers any lost while it reconnects. */
export async function postgresBus(url: string): Promise<Bus> {
  const local = localBus();
  const self = randomUUID();
  const unsent = new Set<string>();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let sending = false;
  const ignore = () => undefined;

  async function listen(): Promise<void> {
    client = new pg.Client({ connectionString: url, application_name: LISTENER_NAME });
    client.on('error', ignore).once('end', () => {
      if (!closed) retry = setTimeout(() => listen().catch(ignore), RECONNECT_MS).unref();
    });
    client.on('notification', ({ payload = '{}' }) => {
      const { sender, signal } = JSON.parse(payload) as { sender: string; signal: Signal };
      if (sender !== self) local.publish(signal);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async function send(): Promise<void> {
    sending = true;
    for (const payload of unsent) {
      unsent.delete(payload);
      await client.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(ignore);
    }
    sending = false;
  }

  await listen();
  return {
    subscribe: local.subscribe,
    publish(signal) {
      local.publish(signal);
      unsent.add(JSON.stringify({ sender: self, signal }));
      if (!sending) void send();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([local.close(), client.end()]);
    },
  };
}
