// The web gets no push. Its notifications are under the bell.
import type { PushTarget, Registration } from '@domain/push';

export const deviceToken = async (): Promise<Registration> =>
  globalThis.Notification?.permission === 'denied' ? 'denied' : 'unavailable';

export const onNotificationTap =
  (_listener: (target: PushTarget) => void): (() => void) =>
  (): void => {};
