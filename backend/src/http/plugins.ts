import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import { CURSOR_HEADER } from '@chapter/domain/api/endpoint';
import { Refusal } from '@chapter/domain/api/refusal';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { refuse } from './errors';

/** They are the same for every reply, so helmet is asked once. */
function securityHeaders() {
  const reply = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', 'https://*.sentry.io'],
        // It would break plain HTTP on a chapter house's network.
        upgradeInsecureRequests: null,
      },
    },
  })(reply.req, reply, () => undefined);
  return reply.getHeaders();
}

/** What every request and reply passes through. */
export async function registerPlugins(app: FastifyInstance): Promise<void> {
  app.setErrorHandler((error, _request, reply) => refuse(reply, error));
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, new Refusal(404, 'not_found', 'There is no such route')),
  );

  // Clients often label a DELETE or a bare POST as JSON while sending no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );

  const secure = securityHeaders();
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(secure);
    done();
  });
  // Calls carry a bearer token and no cookie, so another origin gains nothing by making one.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [CURSOR_HEADER, 'retry-after'],
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
}
