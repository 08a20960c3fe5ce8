import { fileURLToPath } from 'node:url';
import { startServer, type TestChapter, type TestServer } from '@chapter/backend/testing/server';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { PHONE } from './browser';
import { signedInAs } from './session';

export const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

interface Fixtures {
  /** A fresh chapter with an admin, an exec and an active, each able to call the API. */
  chapter: TestChapter;
  /** Opens a path under /app/ on a device of its own, signed in as `person` unless that is null. */
  open(
    person: { refreshToken: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startServer({ webRoot: WEB_ROOT });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  chapter: async ({ server }, use) => use(await server.newChapter()),

  open: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (person, path = '', options = {}) => {
      const storageState = person ? signedInAs(server.url, person) : undefined;
      const context = await browser.newContext({
        ...PHONE,
        baseURL: `${server.url}/app/`,
        storageState,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => crashes.push(failure.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
