import { captureException, captureMessage, init } from '@sentry/react-native';
import type { Id } from '@domain/model';
import { scrub } from './scrub';

export function start(dsn: string, userId: () => Id | null | undefined): void {
  init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => scrub(event, userId()),
  });
}

export const captureError = (error: unknown): void => void captureException(error);

export const captureFailedCall = (call: string, status: number): void =>
  void captureMessage(`${call} failed with status ${status}`, { level: 'error', fingerprint: [call, String(status)] });
