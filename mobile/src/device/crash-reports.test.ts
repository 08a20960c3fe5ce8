import { afterEach, expect, test, vi } from 'vitest';

const startSentry = vi.hoisted(() => vi.fn());
vi.mock('./crash-sentry', () => ({ startSentry }));

async function crashWith(dsn) {
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_SENTRY_DSN', dsn);
  const { startCrashReports, reportCrash } = await import('./crash-reports');
  startCrashReports();
  reportCrash('early');
  await vi.dynamicImportSettled();
}

afterEach(() => {
  vi.unstubAllEnvs();
  startSentry.mockReset();
});

test('without a DSN, Sentry never starts', async () => {
  await crashWith('');
  expect(startSentry).not.toHaveBeenCalled();
});

test('a crash from before Sentry has loaded is still reported', async () => {
  const capture = vi.fn();
  startSentry.mockReturnValue(capture);
  await crashWith('dsn');
  expect(capture.mock.calls).toEqual([['early']]);
});

test('a failure to start goes unnoticed', async () => {
  startSentry.mockImplementation(() => {
    throw new Error('Bad DSN');
  });
  await expect(crashWith('dsn')).resolves.toBeUndefined();
  expect(startSentry).toHaveBeenCalledWith('dsn');
});
