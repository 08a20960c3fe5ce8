import { CURSOR_HEADER, type Endpoint } from '@chapter/domain/api/endpoint';
import { Refusal, refusalBody } from '@chapter/domain/api/refusal';
import type * as z from 'zod';
import { OfflineError, Throttled } from './errors';
import { parseJson } from './folder';
import type { Platform } from './platform';

export const TIMEOUT_MS = 15_000;

/** A multipart form, or bytes with their media type. */
export type Upload = FormData | { bytes: Uint8Array<ArrayBuffer>; type: string };

export interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  type: string;
}

export interface Call {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  upload?: Upload;
  clientId?: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export interface Reply<Answer> {
  answer: Answer;
  cursor: string | null;
}

/** Reads a successful response; undefined means that it isn't the backend's. */
export type Reader<Answer> = (response: Response) => Promise<Answer | undefined>;

export const asJson =
  <Schema extends z.ZodType>(schema: Schema): Reader<z.output<Schema>> =>
  async (response) =>
    parseJson(schema, await response.text());

export const asFile: Reader<Download> = async (response) => {
  const type = response.headers.get('content-type') ?? '';
  // A Wi-Fi login page must not be saved as the export.
  if (type.startsWith('text/html')) return undefined;
  return { type, bytes: new Uint8Array(await response.arrayBuffer()) };
};

function pathOf({ path }: Endpoint, { params = {}, query, body, clientId }: Call): string {
  const pairs = Object.entries({ ...(query as object), ...(body ? {} : { clientId }) })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ''));
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

function contentOf({ body, upload, clientId }: Call): { body?: BodyInit; type?: string } {
  if (upload)
    return 'type' in upload ? { body: upload.bytes, type: upload.type } : { body: upload };
  return body ? { body: JSON.stringify({ clientId, ...body }), type: 'application/json' } : {};
}

async function refusalOf(response: Response): Promise<Error> {
  const error = parseJson(refusalBody, await response.text())?.error;
  if (!error) return new OfflineError();
  const wait = Number(response.headers.get('retry-after'));
  const details = [response.status, error.code, error.message, error.fields] as const;
  return wait > 0
    ? Object.assign(new Throttled(...details), { retryAfterMs: wait * 1000 })
    : new Refusal(...details);
}

/** One request, which ends in the backend's answer, its Refusal or an OfflineError. */
export function createHttp(platform: Platform, setOnline: (online: boolean) => void) {
  return async <Answer>(endpoint: Endpoint, call: Call, read: Reader<Answer>) => {
    const { body, type } = contentOf(call);
    const timeout = new AbortController();
    const cancel = platform.clock.after(call.timeoutMs ?? TIMEOUT_MS, () => timeout.abort());
    try {
      const response = await platform.fetch(platform.serverUrl + pathOf(endpoint, call), {
        method: endpoint.method,
        headers: { ...call.headers, ...(type && { 'content-type': type }) },
        body,
        signal: timeout.signal,
      });
      if (!response.ok) throw await refusalOf(response);
      const answer = await read(response);
      if (answer === undefined) throw new OfflineError();
      setOnline(true);
      return { answer, cursor: response.headers.get(CURSOR_HEADER) } as Reply<Answer>;
    } catch (error) {
      setOnline(error instanceof Refusal);
      throw error instanceof Refusal ? error : new OfflineError();
    } finally {
      cancel();
    }
  };
}
export type Http = ReturnType<typeof createHttp>;
