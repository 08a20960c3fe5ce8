import { tokens, user, type Tokens } from '@chapter/domain/accounts/schema';
import * as z from 'zod';
import { folder, parseJson, wipe } from './folder';
import type { Platform } from './platform';
import { ignore } from './timing';

const identity = z.object({ user, memberId: z.string().nullable() });
export type Identity = z.infer<typeof identity>;

/** One record, so that tokens can't be paired with another user's data or sent to another server. */
const record = z.object({
  version: z.literal(1),
  serverUrl: z.string(),
  tokens,
  identity: identity.nullable(),
});

/** What a device remembers of who is signed in, and where it keeps each membership's data. */
export function createSavedSession({ serverUrl, storage, tokenStore }: Platform) {
  const userFolder = (userId: string) => folder(folder(storage, serverUrl), userId);

  async function read() {
    const saved = parseJson(record, await tokenStore.read().catch(ignore));
    return saved?.serverUrl === serverUrl ? saved : undefined;
  }

  /** If this fails, the session still works until the app closes. */
  const write = (pair: Tokens, who: Identity | null) =>
    tokenStore
      .write(JSON.stringify({ version: 1, serverUrl, tokens: pair, identity: who }))
      .catch(ignore);

  /** Another tab may have signed out, or in as someone else, and that must stand. */
  async function readOwn(refreshToken: string) {
    const saved = await read();
    return saved?.tokens.refreshToken === refreshToken ? saved : undefined;
  }

  return {
    read,
    begin: (pair: Tokens) => write(pair, null),
    async update(refreshToken: string, change: { tokens?: Tokens; identity?: Identity }) {
      const saved = await readOwn(refreshToken);
      if (saved) await write(change.tokens ?? saved.tokens, change.identity ?? saved.identity);
    },
    async end(refreshToken: string) {
      if (await readOwn(refreshToken)) await tokenStore.remove();
    },
    folderOf: (userId: string, memberId: string) => folder(userFolder(userId), memberId),
    wipeUser: (userId: string) => wipe(userFolder(userId)),
    wipeAllButOutbox: (userId: string) =>
      wipe(userFolder(userId), (key) => key.split('/')[1] === 'outbox'),
    wipeFormerMemberships: ({ user: { id }, memberId }: Identity) =>
      wipe(userFolder(id), (key) => key.split('/')[0] === memberId).catch(ignore),
  };
}
