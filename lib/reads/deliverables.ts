import { z } from 'zod/v3';
import { choicesSchema } from './choices';
import { type Overlay, withoutDeleted, withRows } from './overlay';
import { PAGE, programFrameSchema } from './parts';
import { deliverableSummarySchema, overlayDeliverableSummary } from './summaries';

export const deliverablesSchema = z.object({
  ...PAGE,
  program: programFrameSchema,
  milestones: choicesSchema.shape.milestones.default([]),
  rows: z.array(deliverableSummarySchema),
});

export const overlayDeliverables: Overlay<z.output<typeof deliverablesSchema>> = (data, change) =>
  withRows(
    data,
    withoutDeleted(data.rows, change).map((row) => overlayDeliverableSummary(row, change)),
  );
