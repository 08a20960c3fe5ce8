import Fastify, { type FastifyInstance } from 'fastify';
import { features } from './features';
import { Api } from './http/api';
import { openApiDocument } from './http/openapi';
import { registerPlugins } from './http/plugins';
import { serveWebApp } from './http/web-app';
import { serveSockets } from './live/socket';
import { openServices, type Overrides, type Services } from './services';
import type { Settings } from './settings';

const MAX_BODY_BYTES = 1024 * 1024;

export interface Backend {
  app: FastifyInstance;
  api: Api;
  services: Services;
}

/** The whole backend, ready to listen. */
export async function buildBackend(
  settings: Settings,
  overrides: Overrides = {},
): Promise<Backend> {
  const app = Fastify({
    logger: { level: 'warn' },
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy,
  });
  const reactions = features.map((feature) => feature.reactions ?? {});
  const services = await openServices(app, settings, reactions, overrides);
  const api = new Api(app, services);

  await registerPlugins(app);
  await serveSockets(app, api, services);
  for (const feature of features) await feature.routes?.(api, services);
  if (settings.webRoot) await serveWebApp(app, settings.webRoot);

  let document: object | undefined;
  app.get('/openapi.json', () => (document ??= openApiDocument(api.endpoints)));

  await app.ready();
  return { app, api, services };
}
