import { clientId, type Endpoint, type InputOf } from '@chapter/domain/api/endpoint';
import { notFound, parseOrRefuse } from '@chapter/domain/api/refusal';
import { ref } from '@chapter/domain/common/fields';
import * as z from 'zod';
import type { ReceiptKey } from '../store/receipts';

/** A call as it arrives, over HTTP or the socket. */
export interface RawCall {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const carriesClientId = z.object({ clientId: clientId.nullish() }).optional();

export function readInput<E extends Endpoint>(
  endpoint: E,
  { params, query, body }: RawCall,
): InputOf<E> {
  if (!Object.values(params ?? {}).every((id) => ref.safeParse(id).success)) throw notFound('item');
  return {
    params,
    query: endpoint.query && parseOrRefuse(endpoint.query, query ?? {}),
    body: endpoint.body && parseOrRefuse(endpoint.body, body ?? {}),
  } as InputOf<E>;
}

export const nameOf = ({ method, path }: Endpoint): string => `${method} ${path}`;

/** Undefined where the call carries no `clientId`. */
export function receiptKey(
  endpoint: Endpoint,
  owner: string,
  { params, query, body }: RawCall,
): ReceiptKey | undefined {
  const inBody = Buffer.isBuffer(body)
    ? undefined
    : parseOrRefuse(carriesClientId, body ?? undefined)?.clientId;
  const id = inBody ?? parseOrRefuse(carriesClientId, query)?.clientId;
  if (!id) return undefined;
  return {
    owner,
    clientId: id,
    operation: [nameOf(endpoint), ...Object.values(params ?? {})].join(' '),
  };
}
