// Shapes that several reads share.
import { z } from 'zod/v3';
import { approvalSchema, type Id, milestoneSchema, type People, peopleSchema, ROLES } from '@domain/model';
import type { About } from '../outbox/entry';

/** The program that a screen belongs to, with the viewer's place in it. */
export const programFrameSchema = z.object({
  id: z.string(),
  name: z.string(),
  time_zone: z.string(),
  archived: z.boolean(),
  me: z.object({ id: z.string(), role: z.enum(ROLES), name: z.string() }),
});

/** For a row that may hold work which the server does not have yet. */
export const QUEUEABLE = { queued: z.boolean().optional() };

export const votesSchema = z.array(approvalSchema.pick({ approver_id: true, verdict: true })).default([]);

/** `open_conditions` counts the unfinished conditions on which it was passed. */
export const milestoneRowSchema = milestoneSchema.extend({ open_conditions: z.number().default(0), ...QUEUEABLE });

/** The parts of a list besides its `rows`. `next` is the cursor of the following page. */
export const SLICE = { people: peopleSchema, next: z.string().nullable() };
export const PAGE = { ...SLICE, total: z.number() };

/** The next seats that wait for the viewer, going round a gate from one family. `beyond` counts the rest. */
export const aheadSchema = z.object({
  rows: z.array(z.object({ id: z.string(), focus: z.string() })),
  beyond: z.number(),
});

export type Ahead = z.output<typeof aheadSchema>;
export type ProgramFrame = z.output<typeof programFrameSchema>;
export type MilestoneRow = z.output<typeof milestoneRowSchema>;
export type Slice<Row> = { rows: Row[]; people: People; next: string | null };
export type Page<Row> = Slice<Row> & { total: number };
export type Queueable<Row> = Row & { queued?: boolean };

export const isLead = ({ me }: ProgramFrame): boolean => me.role === 'lead';

/** Whether the viewer may change the program's structure now. */
export const canManage = (program: ProgramFrame): boolean => isLead(program) && !program.archived;

/** Says which screen some work belongs to. */
export const aboutItem = (
  { program, milestone }: { program: ProgramFrame; milestone?: { id: Id } | null },
  item_id: Id,
  title: string,
): About => ({ program_id: program.id, milestone_id: milestone?.id ?? null, item_id, title });
