import { z } from 'zod/v3';
import { programSchema, ROLES } from '@domain/model';
import { edited, type Overlay, overlayMilestoneRow } from './overlay';
import { milestoneRowSchema, QUEUEABLE } from './parts';

const role = z.enum(ROLES);

export const programsSchema = z.object({
  programs: z.array(programSchema.extend({ role, next_milestone: milestoneRowSchema.nullable(), ...QUEUEABLE })),
  invitations: z.array(z.object({ id: z.string(), program_name: z.string(), invited_by: z.string(), role })),
});

export type ProgramsRead = z.output<typeof programsSchema>;
export type ProgramSummary = ProgramsRead['programs'][number];
export type Invitation = ProgramsRead['invitations'][number];

export const overlayPrograms: Overlay<ProgramsRead> = ({ programs, invitations }, change) => ({
  programs: programs.map((program) => ({
    ...edited(program, change),
    next_milestone: program.next_milestone && overlayMilestoneRow(program.next_milestone, change),
  })),
  invitations: invitations.filter(({ id }) => change.work.type !== 'member.respond' || change.work.target !== id),
});
