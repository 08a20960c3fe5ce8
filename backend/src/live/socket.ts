import { SOCKET_PATH } from '@chapter/domain/sync/frames';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { serveSocket } from './connection';
import { Hub } from './hub';

const MAX_FRAME_BYTES = 64 * 1024;
const HEARTBEAT_MS = 20_000;

export async function serveSockets(
  app: FastifyInstance,
  api: Api,
  services: Services,
): Promise<void> {
  const hub = new Hub(services.db, services.bus, (error) => app.log.error(error));
  const unanswered = new WeakSet<WebSocket>();

  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    socket.on('pong', () => unanswered.delete(socket));
    serveSocket(socket, hub, api, services);
  });

  services.every(HEARTBEAT_MS, async () => {
    for (const socket of app.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
    hub.recheckAll();
  });
}
