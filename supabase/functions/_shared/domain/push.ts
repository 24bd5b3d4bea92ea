import { z } from 'zod/v3';
import { DETAIL_TYPES, type Id } from './model.ts';

export const NOTIFICATION_TITLES = {
  assignment: 'Assigned to you',
  approval: 'Your approval is needed',
  due_soon: 'Due soon',
  not_ready: 'Gate not ready',
  objection: 'New objection',
  rejected: 'Rejected',
  approved: 'Approved',
  complete: 'Complete, and waiting for your verdict',
  reminder: 'Your answers are needed',
  confirm: 'Please confirm your answers',
  rate_again: 'Follow-up finished, please rate again',
  set_aside: 'Your answer was set aside',
  gate_moved: 'Gate moved',
  gate_passed: 'Gate passed',
  gate_reopened: 'Gate reopened',
  comment: 'New comment',
};

export type NotificationKind = keyof typeof NOTIFICATION_TITLES;

/** The item that a notification opens. */
export const pushTarget = z.object({
  item_type: z.enum(DETAIL_TYPES),
  item_id: z.string().uuid(),
});

export type PushTarget = z.output<typeof pushTarget>;
export type PushPayload = PushTarget & { title: string };
export type Registration = { token: string; platform: string } | 'denied' | 'unavailable';

/** The app registers and unregisters. The functions send. */
export interface PushGateway {
  register(userId: Id): Promise<Registration>;
  unregister(userId: Id): Promise<void>;
  /** False when there is nowhere to send it. */
  send(userId: Id, kind: NotificationKind, payload: PushPayload): Promise<boolean>;
}
