import { randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { asRefusal } from '../../http/errors';
import { TooManyRequests } from '../../http/limits';
import type { Services } from '../../services';
import { Reader } from '../../store/reader';
import { RESEND_SCRIPT } from './assets';
import { ANSWER_PREFIX, type Typed } from './controls';
import type { Markup } from './markup';
import { eventAtDoor, publishedForm } from './queries';
import { submit } from './submit';
import { formPage, thanksPage, unavailablePage, type Visit } from './views';

interface PageRoute {
  Params: { slug: string };
  Querystring: { event?: unknown };
}

const postedForm = z.record(z.string(), z.union([z.string(), z.array(z.string())])).catch({});

function readPost(body: unknown): { typed: Typed; clientId: string } {
  const { clientId, ...posted } = postedForm.parse({ ...Object(body) });
  const answers = Object.entries(posted)
    .filter(([name]) => name.startsWith(ANSWER_PREFIX))
    .map(([name, value]) => [name.slice(ANSWER_PREFIX.length), value] as const);
  return { typed: new Map(answers), clientId: String(clientId || randomUUID()) };
}

const send = (reply: FastifyReply, page: Markup) =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.text);

/** The page that PNMs fill in. Give it a scope of its own, since the API takes no form posts. */
export async function servePublicPage(scope: FastifyInstance, services: Services): Promise<void> {
  await scope.register(formbody);

  async function visitOf({ params, query }: FastifyRequest<PageRoute>): Promise<Visit> {
    const form = await publishedForm(services.db, 'publicSlug', params.slug);
    const store = new Reader(services.db, form.chapterId, null);
    const event = await eventAtDoor(store, form, query.event, services.clock().toISOString());
    return { form, event, chapter: await store.chapter() };
  }

  scope.setErrorHandler((error, request, reply) => {
    const { status, message } = asRefusal(error, request.log);
    return send(reply.status(status), unavailablePage(message, readPost(request.body)));
  });

  scope.get('/f/resend.js', (_request, reply) => reply.type('text/javascript').send(RESEND_SCRIPT));

  scope.get<PageRoute>('/f/:slug', async (request, reply) =>
    send(reply, formPage(await visitOf(request), { typed: new Map(), clientId: randomUUID() })),
  );

  scope.post<PageRoute>('/f/:slug', async (request, reply) => {
    const visit = await visitOf(request);
    const { typed, clientId } = readPost(request.body);
    try {
      await submit(services, visit.form, {
        sent: Object.fromEntries(typed),
        address: request.ip,
        clientId,
        eventId: visit.event?.id,
      });
    } catch (error) {
      const refusal = asRefusal(error, request.log);
      if (refusal instanceof TooManyRequests)
        reply.header('retry-after', refusal.retryAfterSeconds);
      return send(reply.status(refusal.status), formPage(visit, { typed, clientId }, refusal));
    }
    return send(reply, thanksPage(visit));
  });
}
