import { z } from 'zod/v3';
import type { Id, NotificationKind } from './model.ts';

export const NOTIFICATION_TITLES: Record<NotificationKind, string> = {
  assignment: 'Assigned to you',
  approval: 'Your approval is needed',
  due_soon: 'Due soon',
  not_ready: 'Gate not ready',
};

/** The item that a notification opens. */
export const pushTarget = z.object({
  item_type: z.enum(['milestone', 'assertion', 'deliverable', 'decision']),
  item_id: z.string().uuid(),
});

export type PushTarget = z.output<typeof pushTarget>;
export type PushPayload = PushTarget & { title: string };
export type Registration = { token: string; platform: string } | 'denied' | 'unavailable';

/** The app registers and unregisters. The functions send. */
export interface PushGateway {
  register(userId: Id): Promise<Registration>;
  unregister(userId: Id): Promise<void>;
  send(userId: Id, kind: NotificationKind, payload: PushPayload): Promise<void>;
}
