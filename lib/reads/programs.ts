import type { Id, Milestone, Program, Role } from '@domain/model';
import { edited, type Overlay, type Queueable } from './parts';

export type ProgramSummary = Queueable<Program> & { role: Role; next_milestone: Milestone | null };
export type Invitation = { id: Id; program_name: string; invited_by: string; role: Role };
export type ProgramsRead = { programs: ProgramSummary[]; invitations: Invitation[] };

export const overlayPrograms: Overlay<ProgramsRead> = (data, change) => ({
  ...data,
  programs: data.programs.map((program) => ({
    ...edited(program, change),
    next_milestone: program.next_milestone && edited(program.next_milestone, change),
  })),
});
