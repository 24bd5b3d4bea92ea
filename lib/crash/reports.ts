import type { Id } from '@domain/model';
import { settings } from '../settings';

type Reporter = typeof import('./sentry');

let reporter: Promise<Reporter> | undefined;
let currentUser = (): Id | null | undefined => null;

function withReporter(use: (sentry: Reporter) => void): void {
  if (!settings.sentryDsn) return;
  reporter ??= import('./sentry').then((sentry) => {
    sentry.start(settings.sentryDsn, () => currentUser());
    return sentry;
  });
  // Reporting never troubles the app. If Sentry did not load, the next report tries again.
  reporter.then(use).catch(() => (reporter = undefined));
}

export const reportError = (error: unknown): void => withReporter((sentry) => sentry.captureError(error));

/** `call` is a name from the code, never anything typed. */
export const reportFailedCall = (call: string, status: number): void =>
  withReporter((sentry) => sentry.captureFailedCall(call, status));

/** A phone starts Sentry at once. On the web it is a large download, so it waits for the first error. */
export function startCrashReports(userId: typeof currentUser): void {
  currentUser = userId;
  if (process.env.EXPO_OS !== 'web') return withReporter(() => {});
  window.addEventListener('error', ({ error }) => reportError(error));
  window.addEventListener('unhandledrejection', ({ reason }) => reportError(reason));
}
