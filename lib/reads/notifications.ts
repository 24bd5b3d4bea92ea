import { z } from 'zod/v3';
import { NOTIFICATION_TITLES, type NotificationKind, pushTarget } from '@domain/push';
import { SLICE } from './parts';

const notificationSchema = pushTarget.extend({
  id: z.string(),
  kind: z.custom<NotificationKind>((kind) => Object.hasOwn(NOTIFICATION_TITLES, kind)),
  title: z.string(),
  program_name: z.string(),
  created_at: z.string(),
  read_at: z.string().nullable(),
});

export const notificationsSchema = z.object({ ...SLICE, rows: z.array(notificationSchema) });

export type Notification = z.output<typeof notificationSchema>;
