import { defineConfig } from 'vitest/config';

const project = (name, folder, more) => ({
  extends: true,
  test: { name, include: [`${folder}/**/*.test.ts`], ...more },
});

export default defineConfig({
  resolve: { alias: { '@': new URL('mobile/src', import.meta.url).pathname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
    projects: [
      project('domain', 'domain'),
      project('sqlite', 'backend', { exclude: ['**/node_modules/**', '**/*.postgres.test.ts'] }),
      project('postgres', 'backend', { globalSetup: 'backend/testing/postgres-setup.ts' }),
      project('client', 'mobile/src'),
      project('package', 'e2e'),
    ],
  },
});
