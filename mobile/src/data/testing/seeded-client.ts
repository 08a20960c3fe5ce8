import { Refusal } from '@chapter/domain/api/refusal';
import type { Chapter } from '@chapter/domain/chapters/schema';
import type { Role } from '@chapter/domain/members/roles';
import type { Member } from '@chapter/domain/members/schema';
import type { CollectionName, Rows } from '@chapter/domain/sync/collections';
import { createClient } from '../client';
import { ignore } from '../timing';
import { memoryStorage, memoryTokenStore } from './memory';
import { MY_ID, sampleChapter, sampleId, sampleMember } from './samples';
import { FIXED_TOKENS } from './sign-in-stand-in';

export interface SeenCall {
  method: string;
  path: string;
  body: unknown;
}

export interface Seed {
  role?: Role;
  me?: Partial<Member>;
  chapter?: Partial<Chapter>;
  rows?: { [Name in CollectionName]?: Rows[Name][] };
  /** Stops short of membership, for the screens that come before it. */
  phase?: 'signedOut' | 'noChapter';
  /** The answer to a call, or a Refusal. Without one the call fails as it would offline. */
  answer?(call: SeenCall): unknown;
}

class SilentSocket {
  onopen = null;
  onmessage = null;
  onclose = null;
  onerror = null;
  send = ignore;
  close = ignore;
}

/**
 * The real client holding the given rows, for screen tests. No timer fires and no row changes on
 * the server's side, so queued writes stay pending. `calls` lists what the screen sent.
 */
export async function seededClient(seed: Seed = {}) {
  const me = sampleMember({ id: MY_ID, role: seed.role ?? 'admin', ...seed.me });
  const chapter = sampleChapter(seed.chapter);
  const user = { id: me.userId, email: 'morgan@example.edu', displayName: me.displayName };
  const rows = { ...seed.rows, chapters: [chapter], members: [me, ...(seed.rows?.members ?? [])] };
  const changes = Object.entries(rows).flatMap(([collection, list]) =>
    list.map((row) => ({ collection, id: row.id, row })),
  );
  const calls: SeenCall[] = [];

  function answer(call: SeenCall): unknown {
    if (call.path === '/me') return { user, member: seed.phase ? null : me, chapter };
    if (call.path === '/sync') return { cursor: 'seed.1', reset: true, changes, more: false };
    calls.push(call);
    return seed.answer?.(call);
  }

  const client = createClient({
    serverUrl: 'http://localhost',
    WebSocket: SilentSocket,
    storage: memoryStorage(),
    tokenStore: memoryTokenStore(),
    newId: sampleId,
    clock: { now: () => Date.now(), after: () => ignore },
    random: () => 0,
    async fetch(url, { method = 'GET', body }) {
      const sent = typeof body === 'string' ? JSON.parse(body) : body;
      const reply = await answer({ method, path: new URL(url).pathname, body: sent });
      if (reply === undefined) throw new Error('No network');
      return new Response(JSON.stringify(reply), {
        status: reply instanceof Refusal ? reply.status : 200,
      });
    },
  });
  await client.start();
  if (seed.phase !== 'signedOut') {
    await client.adoptTokens(FIXED_TOKENS);
    await client.refresh();
  }
  return Object.assign(client, { calls });
}
