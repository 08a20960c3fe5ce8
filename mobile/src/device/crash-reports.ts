let started: Promise<(error: unknown) => void> | undefined;

const keepQuiet = () => undefined;

/** Fetches Sentry apart from the first load, and only in a build that has a DSN. */
export function startCrashReports() {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) {
    started = import('./crash-sentry').then((file) => file.startSentry(dsn)).catch(() => keepQuiet);
  }
}

/** For an error that the app caught. Sentry hears of uncaught ones by itself. */
export function reportCrash(error: unknown) {
  void started?.then((capture) => capture(error)).catch(keepQuiet);
}
