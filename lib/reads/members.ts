import { z } from 'zod/v3';
import { holdingSchema } from '@domain/handOver';
import { membershipSchema } from '@domain/model';
import type { Overlay } from './overlay';
import { programFrameSchema } from './parts';

const memberSchema = membershipSchema
  .pick({ id: true, name: true, role: true, status: true })
  .extend({ email: z.string() });

export const membersSchema = z.object({ program: programFrameSchema, members: z.array(memberSchema) });

export const holdingsSchema = z.object({ program: programFrameSchema, rows: z.array(holdingSchema) });

export type Member = z.output<typeof memberSchema>;

export const overlayMembers: Overlay<z.output<typeof membersSchema>> = (data, { work }) => ({
  ...data,
  members: data.members
    .filter(({ id }) => work.type !== 'member.remove' || work.target !== id)
    .map((member) =>
      work.type === 'member.set_role' && work.target === member.id ? { ...member, role: work.role } : member,
    ),
});
