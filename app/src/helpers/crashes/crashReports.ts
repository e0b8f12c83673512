import type * as SentrySdk from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { scrubReport } from './crashScrubbing';

let sentry: typeof SentrySdk | undefined;

export function startCrashReports(): void {
  const config = Constants.expoConfig;
  const dsn: unknown = config?.extra?.sentryDsn;
  if (typeof dsn !== 'string') return;
  // Loaded here, so that a build with no DSN does not spend its start on it.
  sentry = require('@sentry/react-native') as typeof SentrySdk;
  sentry.init({
    dsn,
    release: `hunting-federation@${config?.version}`,
    // The native SDKs keep reports on disk for later, and theirs skip `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) =>
      defaults.filter(({ name }) => name !== 'Breadcrumbs'),
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    beforeSend: scrubReport,
  });
}

export function reportCrash(error: unknown): void {
  sentry?.captureException(error);
}
