import { once } from 'node:events';
import { delta } from '@chapter/domain/sync/delta';
import { serverFrame } from '@chapter/domain/sync/frames';
import { WebSocket } from 'ws';
import type { Person, TestServer } from './server';

/** What a phone would hold, kept by the sync protocol alone. */
export class Replica {
  rows = new Map();
  cursor = '';

  constructor(private readonly person: Person) {}

  static of = (person: Person) => new Replica(person).pull();

  apply(changes) {
    for (const { collection, id, row } of changes) {
      if (row) this.rows.set(`${collection}/${id}`, row);
      else this.rows.delete(`${collection}/${id}`);
    }
  }

  async pull(): Promise<this> {
    const page = delta.parse(await this.person.get(`/sync?cursor=${this.cursor}`));
    if (page.reset) this.rows.clear();
    this.apply(page.changes);
    this.cursor = page.cursor;
    return page.more ? this.pull() : this;
  }

  list(collection: string) {
    return [...this.rows].filter(([key]) => key.startsWith(`${collection}/`)).map(([, row]) => row);
  }
}

/** A socket that has sent `auth`. It keeps every frame it gets, and its close code. */
export async function openSocket(
  server: Pick<TestServer, 'url'>,
  { accessToken }: Pick<Person, 'accessToken'>,
) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const frames = [];
  const send = (type, data) => socket.send(JSON.stringify({ type, data }));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  socket.on('message', (bytes) => frames.push(serverFrame.parse(JSON.parse(String(bytes)))));
  await once(socket, 'open');
  send('auth', { accessToken });
  await Promise.race([once(socket, 'message'), closed]);
  return {
    socket,
    frames,
    send,
    closed,
    ofType: (type) => frames.filter((frame) => frame.type === type),
  };
}
