import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on a retry is still listed, as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
