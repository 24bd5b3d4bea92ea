import { z } from 'zod/v3';
import { decisionReadSchema } from './decision';
import { deliverableReadSchema } from './deliverable';
import { programFrameSchema } from './parts';

export const MAX_DETAILS = 25;

/** The reads of several items at once, by id. */
export const detailsSchema = z.object({
  program: programFrameSchema,
  deliverable: z.record(deliverableReadSchema.nullable()),
  decision: z.record(decisionReadSchema.nullable()),
});
