import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { scrubReport } from './crash-scrub';

/** Starts the SDK, and returns the way to report an error that was caught. */
export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    release: Constants.expoConfig?.version,
    dist: Platform.OS,
    beforeSend: scrubReport,
    // The native SDKs send reports of their own, which don't pass through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
  return captureException;
}
