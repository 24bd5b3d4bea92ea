import { z } from 'zod/v3';
import { changedSinceRated } from '@domain/basis';
import { isFinished } from '@domain/deliverable';
import { familiesOf, type Family, isOpen, pooledSeats } from '@domain/gate';
import { type Assertion, trendSchema } from '@domain/model';
import { recordDetailsSchema, recordedAssertionSchema, recordSummarySchema } from '@domain/record';
import type { Routes } from '@/constants/routes';
import { type Overlay, withoutDeleted } from './overlay';
import { overlayPacked, packedSeatsSchema, seatsOn } from './packedSeats';
import { canManage, programFrameSchema } from './parts';
import { addressOf, type AssertionRow, rescored, type Seating, seatingSchema, type SeatRow } from './seats';
import {
  decisionSummarySchema,
  deliverableSummarySchema,
  overlayDecisionSummary,
  overlayDeliverableSummary,
} from './summaries';

const dueItemSchema = z.discriminatedUnion('kind', [
  deliverableSummarySchema.extend({ kind: z.literal('deliverable'), is_evidence: z.boolean() }),
  decisionSummarySchema.extend({ kind: z.literal('decision'), is_evidence: z.boolean() }),
]);

/** `seats` lacks those that are `packed`. `gateOf` gives them all. */
export const milestoneReadSchema = seatingSchema.extend({
  packed: packedSeatsSchema.nullable().default(null),
  /** By seat holder. Only a lead gets their addresses. */
  contacts: z.record(z.object({ email: z.string().nullable(), reminded_at: z.string().nullable() })).default({}),
  /** Those in trouble first, then the open ones. `beyond` counts what a long list leaves out. */
  due: z
    .object({
      rows: z.array(dueItemSchema),
      beyond: z.object({ all: z.number(), open: z.number(), troubled: z.number() }),
    })
    .default({ rows: [], beyond: { all: 0, open: 0, troubled: 0 } }),
  /** Newest first. */
  records: z.array(recordSummarySchema),
  trend: trendSchema.default([]),
});

export const gateRecordSchema = z.object({
  program: programFrameSchema,
  details: recordDetailsSchema.nullable().default(null),
  /** Counted over all its pages. */
  unconfirmed: z.number().default(0),
  answers: z.array(recordedAssertionSchema),
  next: z.string().nullable().default(null),
});

export type MilestoneRead = z.output<typeof milestoneReadSchema>;
export type DueItem = z.output<typeof dueItemSchema>;

export type GateFamily = Family<AssertionRow, SeatRow>;
/** A seat, with where it stands in the gate. */
export type PlacedSeat = { seat: SeatRow; assertion: AssertionRow; top: AssertionRow; changed: boolean };

/** A milestone's read, worked out for showing. `milestone` carries the score with queued ratings in it. */
export type Gate = MilestoneRead & { packed: null; families: GateFamily[]; placed: PlacedSeat[] };

export const maySteer = ({ program, milestone }: Seating): boolean => canManage(program) && !milestone.deleted_at;

/** Whether the viewer may add, move and assign a gate's assertions now. */
export const mayRestructure = ({ program, milestone }: Seating): boolean => canManage(program) && isOpen(milestone);

/** An assertion that has seats opens in front, so that its answers are in view. */
export const addressIn = ({ seats }: Gate, assertion: Assertion): Routes['Assertion'] => ({
  ...addressOf(assertion),
  ...(seats.some((seat) => seat.assertion_id === assertion.id) && { focus: assertion.id }),
});

export const overlayMilestone: Overlay<MilestoneRead> = (data, change) => {
  const rows = withoutDeleted(data.due.rows, change).map((row) =>
    row.kind === 'deliverable' ? overlayDeliverableSummary(row, change) : overlayDecisionSummary(row, change),
  );
  return {
    ...overlayPacked(data, change),
    due: { ...data.due, rows },
  };
};

export function gateOf(data: MilestoneRead): Gate {
  const { assertions } = data;
  const seats = seatsOn(data, assertions);
  const families = familiesOf(assertions, seats);
  const placed: PlacedSeat[] = [];
  for (const { top, subs } of families)
    for (const assertion of [top, ...subs])
      for (const seat of assertion.seats)
        placed.push({ seat, assertion, top, changed: changedSinceRated(seat, assertion) });
  const conditions = data.follow_ups.filter(({ condition, deliverable }) => condition && !isFinished(deliverable));
  const milestone = { ...rescored(data.milestone, pooledSeats(families)), open_conditions: conditions.length };
  return { ...data, milestone, seats, packed: null, families, placed };
}
