import { register, signIn } from '@chapter/domain/accounts/endpoints';
import type { AnswerOf, CallOf, Endpoint } from '@chapter/domain/api/endpoint';
import { forbidden } from '@chapter/domain/api/refusal';
import { createChapter, joinChapter } from '@chapter/domain/chapters/endpoints';
import { folder } from './folder';
import { asFile, asJson, createHttp, type Call, type Reader, type Upload } from './http';
import type { OutboxItem } from './outbox-item';
import type { Platform } from './platform';
import type { KindName, PayloadOf } from './queued/kinds';
import { createSession } from './session';
import { createStore, onlineChanged, sessionChanged } from './store';
import { atMost, ignore } from './timing';
import { UPLOAD_TIMEOUT_MS } from './transport';
import { createViewSelector } from './view';

/** How long a write that succeeded waits to show up in the tables before it resolves anyway. */
const SETTLE_MS = 4000;

/** Pass the same `clientId` when the user tries again, and a lost reply can't make two rows. */
export interface CallOptions extends Pick<Call, 'timeoutMs' | 'clientId'> {
  /** Told once the backend has answered, while its changes may still be on their way here. */
  onAnswered?(): void;
}

type BodyOf<E extends Endpoint> = CallOf<E>['body'];

/** The app's whole data layer. It touches the outside world only through `platform`. */
export function createClient(platform: Platform) {
  const store = createStore();
  const refusalListeners = new Set<(item: OutboxItem) => void>();
  const http = createHttp(platform, (online) => store.dispatch(onlineChanged(online)));
  const session = createSession(platform, store, http, (item) =>
    refusalListeners.forEach((listener) => listener(item)),
  );

  let wasOnline = true;
  store.subscribe(() => {
    const { online } = store.getState().connection;
    const cameBack = online && !wasOnline;
    wasOnline = online;
    if (cameBack) session.membership()?.resume();
  });

  function membership() {
    const open = session.membership();
    if (!open) throw forbidden('Join a chapter first');
    return open;
  }

  function senderFor({ access }: Endpoint) {
    if (access === 'public') return http;
    if (access !== 'account') return membership().send;
    return session.auth()?.send ?? http;
  }

  async function request<Answer>(
    endpoint: Endpoint,
    parts: Call & CallOptions,
    read: Reader<Answer>,
  ) {
    const open = session.membership();
    const isWrite = endpoint.method !== 'GET' && endpoint.access !== 'public';
    const clientId = parts.clientId ?? (isWrite ? platform.newId() : undefined);
    const { answer, cursor } = await senderFor(endpoint)(endpoint, { ...parts, clientId }, read);
    parts.onAnswered?.();
    if (open && cursor) await atMost(platform.clock, SETTLE_MS, open.reach(cursor));
    return answer;
  }

  const answerOf = <E extends Endpoint>(endpoint: E, parts: Call & CallOptions) =>
    request(endpoint, parts, asJson(endpoint.answer)) as Promise<AnswerOf<E>>;

  /** Needs a connection. Throws a Refusal or an OfflineError. */
  const call = <E extends Endpoint>(endpoint: E, parts: CallOf<E>, options?: CallOptions) =>
    answerOf(endpoint, { ...parts, ...options });

  /** Looks up the membership even after a failure, as a lost reply may hide a success. */
  async function enter<Answer>(joining: Promise<Answer>) {
    const answer = await joining.finally(() => session.identify().catch(ignore));
    store.dispatch(sessionChanged({ notice: null }));
    await atMost(platform.clock, SETTLE_MS, session.refresh());
    return answer;
  }

  return {
    store,
    selectView: createViewSelector(),
    serverUrl: platform.serverUrl,
    newId: platform.newId,
    start: session.start,
    stop: session.stop,
    /** Pulls, reconnects and sends what is waiting. Rejects if the pull fails. */
    refresh: session.refresh,

    call,
    upload: <E extends Endpoint>(
      endpoint: E,
      parts: Omit<CallOf<E>, 'body'>,
      upload: Upload,
      options?: CallOptions,
    ) => answerOf(endpoint, { timeoutMs: UPLOAD_TIMEOUT_MS, ...parts, upload, ...options }),
    download: <E extends Endpoint>(endpoint: E, parts: CallOf<E>, options?: CallOptions) =>
      request(endpoint, { timeoutMs: UPLOAD_TIMEOUT_MS, ...parts, ...options }, asFile),
    authHeaders: (): Record<string, string> => ({
      ...session.auth()?.headers(),
      ...session.membership()?.headers,
    }),

    /** Stores a write, shows it and sends it when it can. Resolves with the id of its row. */
    async queue<Name extends KindName>(kind: Name, payload: PayloadOf<Name>, base64?: string) {
      const open = membership();
      const rowId = await open.outbox.add(kind, payload, base64);
      open.flush();
      return rowId;
    },
    /** The base64 that was queued with an item. */
    attachment: async (clientId: string) => membership().outbox.attachment(clientId),
    async retry(clientId: string) {
      const open = membership();
      await open.outbox.retry(clientId);
      open.flush();
    },
    discard: async (clientId: string) => membership().outbox.discard(clientId),
    onRefusal(listener: (item: OutboxItem) => void) {
      refusalListeners.add(listener);
      return () => void refusalListeners.delete(listener);
    },
    /** Storage of a feature's own, which signing out or being removed wipes. */
    folder: (name: string) => folder(membership().storage, name),
    setValue: (key: string, value: unknown) => session.membership()?.setValue(key, value),

    register: async (body: BodyOf<typeof register>) =>
      session.adoptTokens(await call(register, { body })),
    signIn: async (body: BodyOf<typeof signIn>) =>
      session.adoptTokens(await call(signIn, { body })),
    adoptTokens: session.adoptTokens,
    /** Wipes this user's data from the device, unsent items included: warn first. */
    signOut: session.signOut,
    createChapter: (body: BodyOf<typeof createChapter>) => enter(call(createChapter, { body })),
    joinChapter: (body: BodyOf<typeof joinChapter>) => enter(call(joinChapter, { body })),

    /** The device's word on the network is only a hint: the next request settles it. */
    networkLost() {
      store.dispatch(onlineChanged(false));
      session.membership()?.dropSocket();
    },
    /** For when the app leaves the foreground, after which it may be killed unannounced. */
    save: async () => session.membership()?.save(),
  };
}
export type Client = ReturnType<typeof createClient>;
