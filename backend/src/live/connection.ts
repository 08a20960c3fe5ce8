import { parseOrRefuse, Refusal } from '@chapter/domain/api/refusal';
import {
  clientFrame,
  CLOSE_CODES,
  type ClientFrame,
  type ServerFrame,
} from '@chapter/domain/sync/frames';
import type { WebSocket } from 'ws';
import { findCaller } from '../auth/caller';
import type { Api } from '../http/api';
import { asRefusal } from '../http/errors';
import type { Services } from '../services';
import type { Hub } from './hub';
import { Subscriber } from './subscriber';

const AUTH_WAIT_MS = 10_000;
const MAX_WAITING_FRAMES = 500;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

/** Serves one socket: signs it in, then takes its frames in order. */
export function serveSocket(
  socket: WebSocket,
  hub: Hub,
  api: Api,
  { db, tokens, log }: Services,
): void {
  let subscriber: Subscriber | undefined;
  let turn = Promise.resolve();
  let waiting = 0;
  const send = (frame: ServerFrame) => socket.send(JSON.stringify(frame));
  const deadline = setTimeout(() => socket.close(CLOSE_CODES.unauthorized), AUTH_WAIT_MS);

  async function signIn(accessToken: string): Promise<void> {
    const { sessionId, membership } = await findCaller(db, await tokens.sessionOf(accessToken));
    if (!membership) return socket.close(CLOSE_CODES.noMembership);
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(deadline);
    subscriber = new Subscriber(socket, sessionId, membership.actor, membership.head);
    send({ type: 'ready', data: { cursor: subscriber.cursor } });
    hub.join(membership.head.chapterId, subscriber);
  }

  async function sendMessage(
    { sessionId, actor }: Subscriber,
    body: { clientId?: string },
  ): Promise<void> {
    const { clientId } = body;
    try {
      const { cursor } = await api.perform('POST /messages', {
        sessionId,
        memberId: actor.id,
        body,
      });
      send({ type: 'ack', data: { clientId, cursor } });
    } catch (error) {
      const refusal = asRefusal(error, log);
      send({
        type: 'ack',
        data: { clientId, error: { ...refusal.toJSON().error, status: refusal.status } },
      });
    }
  }

  async function take(frame: ClientFrame): Promise<void> {
    if (frame.type === 'ping') send({ type: 'pong', data: {} });
    else if (frame.type === 'auth') await (subscriber ? undefined : signIn(frame.data.accessToken));
    else if (subscriber) await sendMessage(subscriber, frame.data);
    else socket.close(CLOSE_CODES.unauthorized);
  }

  function closeFor(error: unknown): void {
    const { status } =
      error instanceof SyntaxError
        ? new Refusal(400, 'invalid', error.message)
        : asRefusal(error, log);
    socket.close(
      status === 401 ? CLOSE_CODES.unauthorized : status < 500 ? POLICY_VIOLATION : TRY_AGAIN_LATER,
    );
  }

  socket.once('close', () => clearTimeout(deadline));
  socket.on('message', (bytes) => {
    if (++waiting > MAX_WAITING_FRAMES) return socket.close(TRY_AGAIN_LATER);
    turn = turn
      .then(() => take(parseOrRefuse(clientFrame, JSON.parse(String(bytes)))))
      .catch(closeFor)
      .finally(() => waiting--);
  });
}
