import type { Endpoint } from '@chapter/domain/api/endpoint';
import { invalid } from '@chapter/domain/api/refusal';
import * as z from 'zod';
import { OfflineError } from './errors';
import { asJson, type Call, type Http } from './http';
import type { Outbox } from './outbox';
import type { Transport } from './queued/kind';
import type { Socket } from './socket';

export const UPLOAD_TIMEOUT_MS = 120_000;

/** How the item with this clientId reaches the backend. */
export function createTransport(send: Http, socket: Socket, outbox: Outbox, clientId: string) {
  async function call(endpoint: Endpoint, parts: Call): Promise<string> {
    // The row itself comes by sync, and the repeat of a write whose row is gone answers only an id.
    const { cursor } = await send(endpoint, { ...parts, clientId }, asJson(z.unknown()));
    if (cursor === null) throw new OfflineError();
    return cursor;
  }

  const transport: Transport = {
    call,
    async upload(endpoint, parts, type) {
      const base64 = await outbox.attachment(clientId);
      if (base64 === null) throw invalid('file', 'The file is no longer on this device');
      const upload = { bytes: z.util.base64ToUint8Array(base64), type };
      return call(endpoint, { ...parts, upload, timeoutMs: UPLOAD_TIMEOUT_MS });
    },
    message: (endpoint: Endpoint, body: unknown) =>
      socket.isLive()
        ? socket.sendMessage({ ...(body as object), clientId })
        : call(endpoint, { body }),
  };
  return transport;
}
