import { z } from 'zod/v3';
import { DELIVERABLE_STATUSES, programSchema, trendSchema } from '@domain/model';
import { edited, type Overlay, overlayMilestoneRow, withoutDeleted } from './overlay';
import { milestoneRowSchema, programFrameSchema, QUEUEABLE } from './parts';

const shareSchema = z.object({ all: z.number(), mine: z.number() });

export const overviewSchema = z.object({
  program: programFrameSchema,
  details: programSchema.extend(QUEUEABLE),
  milestones: z.array(milestoneRowSchema),
  deleted_gates: z.array(z.object({ id: z.string(), name: z.string(), deleted_at: z.string() })).default([]),
  next_milestone_id: z.string().nullable(),
  /** The next gate's. */
  trend: trendSchema.default([]),
  deliverables: z.record(z.enum(DELIVERABLE_STATUSES), z.number()),
  overdue: shareSchema,
  approvals: shareSchema,
  decisions: z.number(),
  members: z.number(),
  /** Counted for leads only. */
  unassigned: z.number(),
});

export type Share = z.output<typeof shareSchema>;
export type OverviewRead = z.output<typeof overviewSchema>;

export const overlayOverview: Overlay<OverviewRead> = (data, change) => ({
  ...data,
  details: edited(data.details, change),
  milestones: withoutDeleted(data.milestones, change).map((milestone) => overlayMilestoneRow(milestone, change)),
});
