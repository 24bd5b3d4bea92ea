import { z } from 'zod/v3';
import { holdingSchema } from '@domain/handOver';
import { membershipSchema } from '@domain/model';
import { choicesSchema } from './choices';
import type { Overlay } from './overlay';
import { programFrameSchema } from './parts';

const memberSchema = membershipSchema
  .pick({ id: true, name: true, role: true, status: true })
  .extend({ email: z.string() });

const giverSchema = memberSchema.pick({ id: true, name: true });

export const membersSchema = z.object({
  program: programFrameSchema,
  members: z.array(memberSchema),
  leavers: z.array(giverSchema).default([]),
});

export const holdingsSchema = choicesSchema.omit({ people: true }).extend({ rows: z.array(holdingSchema) });

export type Member = z.output<typeof memberSchema>;
/** Someone whose work is handed over. */
export type Giver = z.output<typeof giverSchema>;

export const overlayMembers: Overlay<z.output<typeof membersSchema>> = (data, { work }) => ({
  ...data,
  members: data.members
    .filter(({ id }) => work.type !== 'member.remove' || work.target !== id)
    .map((member) =>
      work.type === 'member.set_role' && work.target === member.id ? { ...member, role: work.role } : member,
    ),
});
