import { z } from 'zod/v3';
import { choicesSchema } from './choices';
import { type Overlay, withoutDeleted, withRows } from './overlay';
import { PAGE, programFrameSchema } from './parts';
import { deliverableSummarySchema, overlayDeliverableSummary } from './summaries';

export const deliverablesSchema = z.object({
  ...PAGE,
  program: programFrameSchema,
  milestones: choicesSchema.shape.milestones.default([]),
  rows: z.array(deliverableSummarySchema.extend({ milestone_id: z.string().nullish() })),
});

export const overlayDeliverables: Overlay<z.output<typeof deliverablesSchema>> = (data, change) => {
  const { work } = change;
  const milestones = withoutDeleted(data.milestones, change).map(({ id, name }) => ({
    id,
    name: (work.type === 'milestone.update' && work.target === id && work.changes.name) || name,
  }));
  return withRows(
    { ...data, milestones },
    withoutDeleted(data.rows, change).map((row) => overlayDeliverableSummary(row, change)),
  );
};
