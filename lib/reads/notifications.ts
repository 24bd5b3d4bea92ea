import { z } from 'zod/v3';
import { NOTIFICATION_TITLES, type NotificationKind, pushTarget } from '@domain/push';
import { SLICE } from './parts';

const notificationSchema = z.object({
  id: z.string(),
  /** What it opens. Null when that is gone. */
  item_type: pushTarget.shape.item_type.nullable(),
  item_id: z.string().nullable(),
  /** How many notices it stands for. */
  count: z.number().default(1),
  /** Why an answer was set aside. */
  reason: z.string().nullable().default(null),
  kind: z.custom<NotificationKind>((kind) => Object.hasOwn(NOTIFICATION_TITLES, kind)),
  title: z.string(),
  program_name: z.string(),
  created_at: z.string(),
  read_at: z.string().nullable(),
});

export const notificationsSchema = z.object({ ...SLICE, rows: z.array(notificationSchema) });

export type Notification = z.output<typeof notificationSchema>;
