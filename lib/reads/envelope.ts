import { z } from 'zod/v3';
import { ROLES } from '@domain/model';

export const invitationsSchema = z.array(
  z.object({ id: z.string(), program_name: z.string(), invited_by: z.string(), role: z.enum(ROLES) }),
);

/** What the app's frame shows on every screen. `profile` is null until the first sign-in has named it. */
export const accountSchema = z.object({
  profile: z.object({ display_name: z.string(), email: z.string(), push_enabled: z.boolean() }).nullable(),
  invitations: invitationsSchema.default([]),
  unread: z.number(),
  work_count: z.number(),
});

/** What comes with every read's `data`. */
export const envelopeSchema = z.object({
  program_ids: z.array(z.string()),
  stale_milestone_ids: z.array(z.string()),
  account: accountSchema,
});

export type Account = z.output<typeof accountSchema>;
export type Invitation = Account['invitations'][number];
export type Profile = NonNullable<Account['profile']>;
export type Envelope<Data> = z.output<typeof envelopeSchema> & { data: Data };
