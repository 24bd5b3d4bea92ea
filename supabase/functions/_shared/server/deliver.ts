import type { Id } from '../domain/model.ts';
import type { NotificationKind, PushGateway, PushPayload } from '../domain/push.ts';

export type Push = PushPayload & { user_id: Id; kind: NotificationKind };
export type PushSender = Pick<PushGateway, 'send'>;

/** `sent` counts the pushes that have gone out so far. `finished` never rejects. */
export type Delivery = { sent(): number; finished: Promise<unknown> };

declare const EdgeRuntime: { waitUntil(work: Promise<unknown>): void } | undefined;

const AT_ONCE = 20;

/**
 * Sends in the background, so that a relay that hangs never delays the action that caused the pushes. One that fails
 * is logged, and the notification is still under the bell.
 */
export function deliver(sender: PushSender, pushes: readonly Push[]): Delivery {
  const queue = pushes.values();
  let sent = 0;

  async function lane(): Promise<void> {
    for (const { user_id, kind, ...payload } of queue) {
      if (await sender.send(user_id, kind, payload).catch(console.error)) sent += 1;
    }
  }

  const finished = Promise.all(pushes.slice(0, AT_ONCE).map(lane));
  if (typeof EdgeRuntime !== 'undefined') EdgeRuntime.waitUntil(finished);
  return { sent: () => sent, finished };
}
