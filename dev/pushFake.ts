import type { Id } from '@domain/model';
import type { NotificationKind, PushGateway, PushPayload } from '@domain/push';

type Sent = { userId: Id; kind: NotificationKind; payload: PushPayload };

/** A gateway that keeps what it is asked to send in memory. */
export function pushFake(): Pick<PushGateway, 'send'> & { sent: Sent[] } {
  const sent: Sent[] = [];
  return { sent, send: async (userId, kind, payload) => sent.push({ userId, kind, payload }) > 0 };
}
