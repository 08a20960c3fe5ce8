import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite';
import { floodGuard } from './flood-guard';

const SCRIPT = `_expo/index-${'a'.repeat(32)}.js`;
const webRoot = mkdtempSync(join(tmpdir(), 'chapter-web-'));
mkdirSync(join(webRoot, '_expo'));
writeFileSync(join(webRoot, 'index.html'), '<p>The app</p>');
writeFileSync(join(webRoot, SCRIPT), 'start()');
afterAll(() => rmSync(webRoot, { recursive: true }));

const server = await serverForFile({ webRoot });
const { admin } = await server.newChapter();
const visitor = server.caller();
const JSON_TYPE = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', '{"title":', 400],
  ['no body', '', 400],
  ['a list', '[]', 400],
  ['a prototype key', '{"title":"x","__proto__":{}}', 400],
  ['an overlong clientId', JSON.stringify({ title: 'x', clientId: 'x'.repeat(65) }), 400],
  ['deep nesting', `{"title":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
  ['more than a megabyte', JSON.stringify({ title: 'x'.repeat(1_100_000) }), 413],
])('refuses %s in the usual shape', async (_name, payload, status) => {
  expect(await admin.send('POST', '/tasks', payload, JSON_TYPE)).toMatchObject({
    status,
    body: { error: { code: expect.any(String), message: expect.any(String) } },
  });
});

test.each(['/pnms/missing', '/pnms/%00', '/pnms/a%27%20or%201=1', '/nothing'])(
  '%s is not found',
  async (path) => {
    expect(await admin.send('GET', path)).toMatchObject({
      status: 404,
      body: { error: { code: 'not_found' } },
    });
  },
);

test('keeps text as text, without the characters that a database or a screen cannot hold', async () => {
  const { title } = await admin.post('/tasks', { title: "\u202d<b>'; drop table tasks --\0 🎉" });
  expect(title).toBe("<b>'; drop table tasks -- 🎉");
});

test('takes a DELETE that is labelled JSON and has no body', async () => {
  const { id } = await admin.post('/tasks', { title: 'x' });
  expect((await admin.send('DELETE', `/tasks/${id}`, '', JSON_TYPE)).status).toBe(200);
});

test('sends security headers, and keeps answers out of caches', async () => {
  expect((await admin.send('GET', '/pnms')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("script-src 'self'"),
  });
});

test('serves the app at every screen URL, and caches only hashed files', async () => {
  for (const path of ['/', '/app'])
    expect((await visitor.send('GET', path)).headers.location).toBe('/app/');
  for (const path of ['/app/', '/app/pnms/123?x=1']) {
    expect(await visitor.send('GET', path)).toMatchObject({
      status: 200,
      body: '<p>The app</p>',
      headers: { 'cache-control': 'no-cache' },
    });
  }
  expect((await visitor.send('GET', `/app/${SCRIPT}`)).headers['cache-control']).toContain(
    'immutable',
  );
  expect((await visitor.send('GET', '/app/_expo/older.js')).status).toBe(404);
});

test('describes every route in OpenAPI', async () => {
  const { paths } = await visitor.get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.api.endpoints.length);
  expect(paths['/notes'].post.requestBody.content['application/json'].schema.required).toEqual([
    'pnmId',
  ]);
  expect(await visitor.get('/health')).toEqual({ status: 'ok' });
});

test("the flood guard stops one user's calls for the rest of the minute, and no one else's", () => {
  let now = 0;
  const count = floodGuard(() => new Date(now));
  for (let call = 0; call < 60_000; call++) count('runaway');
  expect(() => count('runaway')).toThrow('Too many');
  expect(() => count('other')).not.toThrow();
  now = 60_000;
  expect(() => count('runaway')).not.toThrow();
});
