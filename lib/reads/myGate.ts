import { z } from 'zod/v3';
import { RATINGS, setAsideSchema } from '@domain/model';
import { assertionReadSchema, overlayEvidence } from './assertion';
import { commentsSchema, NO_COMMENTS, withComment } from './comments';
import type { Overlay } from './overlay';
import { overlayPacked, packedSeatsSchema } from './packedSeats';

/** The families of a gate in which the viewer holds a seat. `seats` are their own, and the others' are `packed`. */
export const myGateSchema = assertionReadSchema
  .omit({ top_id: true, ahead: true, set_aside: true, comments: true, history: true, lacks: true })
  .extend({
    packed: packedSeatsSchema,
    /** The ratings in each of the gate's other families. */
    other_pools: z.array(z.array(z.enum(RATINGS).nullable())),
    /** How many seats wait for the viewer in families that there was no room for. */
    left_out: z.number(),
    /** By top-level assertion, where it has any. */
    set_aside_on: z.record(z.array(setAsideSchema)),
    comments_on: z.record(commentsSchema),
  });

export type MyGateRead = z.output<typeof myGateSchema>;

export const overlayMyGate: Overlay<MyGateRead> = (data, change) => {
  const { work } = change;
  if (work.type !== 'comment.add' || work.parent_type !== 'assertion')
    return overlayEvidence(overlayPacked(data, change), change);
  const thread = withComment(data.comments_on[work.target] ?? NO_COMMENTS, work.target, change);
  return { ...data, comments_on: { ...data.comments_on, [work.target]: thread } };
};
