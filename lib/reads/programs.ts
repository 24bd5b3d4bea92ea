import { z } from 'zod/v3';
import { programSchema, ROLES } from '@domain/model';
import { invitationsSchema } from './envelope';
import { edited, type Overlay, overlayMilestoneRow } from './overlay';
import { milestoneRowSchema, QUEUEABLE } from './parts';

export const programsSchema = z.object({
  programs: z.array(
    programSchema.extend({ role: z.enum(ROLES), next_milestone: milestoneRowSchema.nullable(), ...QUEUEABLE }),
  ),
  invitations: invitationsSchema,
});

export type ProgramsRead = z.output<typeof programsSchema>;
export type ProgramSummary = ProgramsRead['programs'][number];

export const overlayPrograms: Overlay<ProgramsRead> = ({ programs, invitations }, change) => ({
  programs: programs.map((program) => ({
    ...edited(program, change),
    next_milestone: program.next_milestone && overlayMilestoneRow(program.next_milestone, change),
  })),
  invitations: invitations.filter(({ id }) => change.work.type !== 'member.respond' || change.work.target !== id),
});
