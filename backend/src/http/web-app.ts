import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PREFIX = '/app';
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.gz|\.br)?$/;

/** Serves the app's web build. Every screen's URL gets the same page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  for (const path of ['/', PREFIX])
    app.get(path, (_request, reply) => reply.redirect(`${PREFIX}/`));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, path) =>
          response.setHeader(
            'cache-control',
            HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      web.setNotFoundHandler((request, reply) =>
        // A script from an older release must fail as missing, not arrive as a page.
        /^\/app\/(_expo|assets)\//.test(request.url)
          ? reply.status(404).send()
          : reply.status(200).sendFile('index.html'),
      );
    },
    { prefix: PREFIX },
  );
}
