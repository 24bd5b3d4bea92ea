import type { Id } from '../domain/model.ts';
import type { NotificationKind, PushGateway, PushPayload } from '../domain/push.ts';

export type Push = PushPayload & { user_id: Id; kind: NotificationKind };
export type PushSender = Pick<PushGateway, 'send'>;

declare const EdgeRuntime: { waitUntil(work: Promise<unknown>): void } | undefined;

const AT_ONCE = 20;

/** Never rejects. A push that fails is logged, and the notification is still under the bell. */
export async function sendAll(sender: PushSender, pushes: readonly Push[]): Promise<void> {
  const queue = pushes.values();
  const lane = async (): Promise<void> => {
    for (const { user_id, kind, ...payload } of queue) await sender.send(user_id, kind, payload).catch(console.error);
  };
  await Promise.all(pushes.slice(0, AT_ONCE).map(lane));
}

/** Sends in the background, so that a relay that hangs never delays the action that caused the push. */
export function deliver(sender: PushSender, pushes: readonly Push[]): void {
  const sending = sendAll(sender, pushes);
  if (typeof EdgeRuntime !== 'undefined') EdgeRuntime.waitUntil(sending);
}
