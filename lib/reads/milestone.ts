import { z } from 'zod/v3';
import { changedSinceRated } from '@domain/basis';
import { familiesOf, type Family, pooledSeats } from '@domain/gate';
import { trendSchema } from '@domain/model';
import { recordDetailsSchema, recordedAssertionSchema, recordSummarySchema } from '@domain/record';
import type { Overlay } from './overlay';
import { programFrameSchema } from './parts';
import { type AssertionRow, overlaySeating, rescored, seatingSchema, type SeatRow } from './seats';

/** `records` is newest first. */
export const milestoneReadSchema = seatingSchema.extend({
  records: z.array(recordSummarySchema),
  trend: trendSchema.default([]),
});

export const gateRecordSchema = z.object({
  program: programFrameSchema,
  details: recordDetailsSchema.nullable().default(null),
  answers: z.array(recordedAssertionSchema),
  next: z.string().nullable().default(null),
});

export type MilestoneRead = z.output<typeof milestoneReadSchema>;

export type GateFamily = Family<AssertionRow, SeatRow>;
/** A seat, with where it stands in the gate. */
export type PlacedSeat = { seat: SeatRow; assertion: AssertionRow; top: AssertionRow; changed: boolean };

/** A milestone's read, worked out for showing. `milestone` carries the score with queued ratings in it. */
export type Gate = MilestoneRead & { families: GateFamily[]; placed: PlacedSeat[] };

export const overlayMilestone: Overlay<MilestoneRead> = overlaySeating;

export function gateOf(data: MilestoneRead): Gate {
  const families = familiesOf(data.assertions, data.seats);
  const placed = families.flatMap(({ top, subs }) =>
    [top, ...subs].flatMap((assertion) =>
      assertion.seats.map((seat) => ({ seat, assertion, top, changed: changedSinceRated(seat, assertion) })),
    ),
  );
  return { ...data, families, placed, milestone: rescored(data.milestone, pooledSeats(families)) };
}
