import type { Id } from '@domain/model';
import { settings } from '../settings';

type Reporter = typeof import('./sentry');

let reporter: Promise<Reporter | null> = Promise.resolve(null);

/** Sentry is loaded only when a DSN is set, and never holds the app up. */
export function startCrashReports(userId: () => Id | null | undefined): void {
  if (!settings.sentryDsn) return;
  reporter = import('./sentry')
    .then((sentry) => {
      sentry.start(settings.sentryDsn, userId);
      return sentry;
    })
    .catch(() => null);
}

export const reportError = (error: unknown): void => void reporter.then((sentry) => sentry?.captureError(error));

/** `call` is a name from the code, never anything typed. */
export const reportFailedCall = (call: string, status: number): void =>
  void reporter.then((sentry) => sentry?.captureFailedCall(call, status));
