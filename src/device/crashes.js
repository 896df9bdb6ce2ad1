import * as Sentry from '@sentry/react-native';

/** With no DSN, nothing leaves the phone. Sentry sends in the background, so the app never waits for it. */
export function createCrashReporter(dsn) {
  if (!dsn) return { report: (error) => console.error(error) };
  // Breadcrumbs would hold request addresses, and so what agents search for.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { report: (error) => void Sentry.captureException(error) };
}
