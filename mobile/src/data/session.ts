import { getMe, signOut as endSession } from '@chapter/domain/accounts/endpoints';
import type { Tokens } from '@chapter/domain/accounts/schema';
import { createAuth, type Auth } from './auth';
import { messageOf } from './errors';
import { asJson, type Http } from './http';
import { createMembership, type Membership } from './membership';
import type { OutboxItem } from './outbox-item';
import type { Platform } from './platform';
import { createSavedSession, type Identity } from './saved-session';
import { sessionChanged, signedOut, type Store } from './store';
import { createBackoff, ignore, inTurn } from './timing';

const EXPIRED = 'Your session has ended. Sign in again';
const REMOVED = 'You are no longer a member of that chapter';

/** Who is signed in and which membership is open. Changes to either happen one at a time. */
export function createSession(
  platform: Platform,
  store: Store,
  http: Http,
  onRefused: (item: OutboxItem) => void,
) {
  const saved = createSavedSession(platform);
  const turn = inTurn();
  const backoff = createBackoff(platform.clock, platform.random);
  let auth: Auth | null = null;
  let membership: Membership | null = null;
  let lookups = 0;

  /** Late news about a session that has since ended is dropped. */
  const during = (owner: Auth, job: () => Promise<void>) =>
    turn(async () => (auth === owner ? job() : undefined));

  function authorize(tokens: Tokens): Auth {
    const own: Auth = createAuth(http, tokens, {
      onRenewed: (renewed) =>
        void during(own, () => saved.update(own.refreshToken, { tokens: renewed })),
      onExpired: () => void during(own, () => end(saved.wipeAllButOutbox, EXPIRED)).catch(ignore),
    });
    return (auth = own);
  }

  async function closeMembership() {
    const closing = membership;
    membership = null;
    await closing?.close();
  }

  async function open(owner: Auth, { user, memberId }: Identity) {
    if (memberId !== null && !membership) {
      const storage = saved.folderOf(user.id, memberId);
      const onLost = () => void identify().catch(ignore);
      const parts = { platform, store, auth: owner, memberId, storage, onRefused, onLost };
      const opening = createMembership(parts);
      await opening.load();
      membership = opening;
      store.dispatch(sessionChanged({ notice: null, error: null }));
    }
    store.dispatch(sessionChanged({ status: 'signedIn', user, memberId }));
  }

  async function end(wipe: (userId: string) => Promise<void>, notice: string | null) {
    const ending = auth;
    const { user } = store.getState().session;
    auth = null;
    backoff.reset();
    store.dispatch(signedOut(notice));
    await closeMembership();
    await Promise.all([ending && saved.end(ending.refreshToken), user && wipe(user.id)]);
  }

  async function become(owner: Auth, identity: Identity) {
    if (membership && membership.memberId !== identity.memberId) {
      store.dispatch(sessionChanged({ memberId: null, notice: REMOVED }));
      await closeMembership();
    }
    await saved.wipeFormerMemberships(identity);
    await saved.update(owner.refreshToken, { identity });
    const wasOpen = membership !== null;
    await open(owner, identity);
    if (!wasOpen) void membership?.refresh().catch(ignore);
  }

  /** Asks the backend who this is and which chapter they are in. */
  async function identify(): Promise<void> {
    const owner = auth;
    if (!owner) return;
    const lookup = ++lookups;
    try {
      const { answer } = await owner.send(getMe, {}, asJson(getMe.answer));
      const identity = { user: answer.user, memberId: answer.member?.id ?? null };
      backoff.reset();
      // A slow "no chapter" from before joining must not wipe the chapter just joined.
      await during(owner, async () => (lookup === lookups ? become(owner, identity) : undefined));
    } catch (error) {
      if (auth === owner) {
        store.dispatch(sessionChanged({ error: messageOf(error) }));
        backoff.retry(() => void identify().catch(ignore));
      }
      throw error;
    }
  }

  const refresh = () => (membership ? membership.refresh() : identify());

  return {
    auth: () => auth,
    membership: () => membership,
    identify,
    refresh,

    async start() {
      await turn(async () => {
        const found = await saved.read();
        if (!found) return void store.dispatch(signedOut(null));
        const owner = authorize(found.tokens);
        if (found.identity) await open(owner, found.identity);
        else store.dispatch(sessionChanged({ status: 'signedIn' }));
      });
      void refresh().catch(ignore);
    },

    async adoptTokens(tokens: Tokens) {
      await turn(async () => {
        if (auth) await end(saved.wipeAllButOutbox, null);
        await saved.begin(tokens);
        authorize(tokens);
      });
      // The account exists and the tokens are good, so a failure here is one of loading.
      await identify().catch(
        () => auth && store.dispatch(sessionChanged({ status: 'signedIn', notice: null })),
      );
    },

    signOut: () =>
      turn(async () => {
        const body = auth && { refreshToken: auth.refreshToken };
        if (body) void http(endSession, { body }, asJson(endSession.answer)).catch(ignore);
        await end(saved.wipeUser, null);
      }),

    /** Stops all work and leaves storage as it is, as closing the app does. */
    stop: () =>
      turn(async () => {
        auth = null;
        backoff.reset();
        await closeMembership();
      }),
  };
}
