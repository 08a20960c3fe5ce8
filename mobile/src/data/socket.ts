import { Refusal } from '@chapter/domain/api/refusal';
import {
  CLOSE_CODES,
  serverFrame,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@chapter/domain/sync/frames';
import type { Auth } from './auth';
import type { Context } from './context';
import { OfflineError } from './errors';
import { parseJson } from './folder';
import { TIMEOUT_MS } from './http';
import type { Cancel, Platform } from './platform';
import { onlineChanged } from './store';
import type { Frame } from './sync';
import { createBackoff, ignore } from './timing';

const QUIET_MS = 25_000;
const ANSWER_MS = 10_000;

type Ack = Extract<ServerFrame, { type: 'ack' }>['data'];

interface SocketEvents {
  onFrame(frame: Frame): void;
  onDropped(): void;
}

/** The one live connection: signs in, finds out when it has died, and comes back. */
export function createSocket(context: Context, auth: Auth, { onFrame, onDropped }: SocketEvents) {
  const { platform, lifetime, dispatch } = context;
  const backoff = createBackoff(lifetime, platform.random);
  const awaitingAck = new Map<string | undefined, (ack: Ack | null) => void>();
  let socket: InstanceType<Platform['WebSocket']> | null = null;
  let live = false;
  let cancelWatch: Cancel = ignore;

  const write = (frame: ClientFrame) => socket?.send(JSON.stringify(frame));

  function watch(ms: number, onSilence: () => void) {
    cancelWatch();
    cancelWatch = lifetime.after(ms, onSilence);
  }

  function ping() {
    write({ type: 'ping' });
    watch(ANSWER_MS, drop);
  }

  function close() {
    cancelWatch();
    if (socket) {
      // A dead socket can take minutes to report its close, so nothing waits for that.
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = null;
    live = false;
    awaitingAck.forEach((settle) => settle(null));
  }

  function drop() {
    close();
    backoff.retry(connect);
    onDropped();
  }

  function receive(text: string) {
    const frame = parseJson(serverFrame, text);
    if (!frame) return drop();
    watch(QUIET_MS, ping);
    if (frame.type === 'ready') {
      live = true;
      backoff.reset();
      onFrame({ from: frame.data.cursor, cursor: frame.data.cursor });
    } else if (frame.type === 'ack') awaitingAck.get(frame.data.clientId)?.(frame.data);
    else if (frame.type !== 'pong') onFrame(frame.data);
    dispatch(onlineChanged(true));
  }

  function connect() {
    if (socket || lifetime.ended) return;
    const accessToken = auth.accessToken();
    socket = new platform.WebSocket(platform.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    socket.onopen = () => write({ type: 'auth', data: { accessToken } });
    socket.onmessage = ({ data }) => receive(String(data));
    // A close follows every error.
    socket.onerror = ignore;
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODES.unauthorized) void auth.renew(accessToken).catch(ignore);
      drop();
    };
    watch(ANSWER_MS, drop);
  }

  /** Resolves with the cursor in the message's ack. */
  async function sendMessage(data: { clientId: string }): Promise<string> {
    const cancel = lifetime.after(TIMEOUT_MS, drop);
    const ack = await new Promise<Ack | null>((settle) => {
      awaitingAck.set(data.clientId, settle);
      write({ type: 'message.send', data });
    });
    cancel();
    awaitingAck.delete(data.clientId);
    if (ack?.error) throw new Refusal(ack.error.status, ack.error.code, ack.error.message);
    if (!ack?.cursor) throw new OfflineError();
    return ack.cursor;
  }

  return {
    connect,
    close,
    drop,
    sendMessage,
    isLive: () => live,
    /** A socket that looks open may have died while the app slept. */
    check: () => (live ? ping() : connect()),
  };
}
export type Socket = ReturnType<typeof createSocket>;
