import { z } from 'zod/v3';
import { basisChangeSchema, type Id, RATINGS } from '@domain/model';
import type { PooledSeats } from '@domain/readiness';
import { awaitsAnswer } from '@domain/seats';
import { commentsSchema, withComment } from './comments';
import { type Overlay, withoutDeleted } from './overlay';
import { overlaySeating, seatingSchema, seatOf, type SeatRow } from './seats';
import {
  decisionSummarySchema,
  deliverableSummarySchema,
  overlayDecisionSummary,
  overlayDeliverableSummary,
} from './summaries';

/** A top-level assertion of the gate: where under it the viewer holds a seat, and everyone else's ratings. */
const poolSchema = z.object({ id: z.string(), held: z.array(z.string()), others: z.array(z.enum(RATINGS).nullable()) });

/**
 * `assertions` is one top-level assertion with its sub-assertions. `seats` has all of theirs, and the viewer's own
 * elsewhere in the gate. With `pools`, that is enough to move the gate's score without the server.
 */
export const assertionReadSchema = seatingSchema.extend({
  top_id: z.string(),
  pools: z.array(poolSchema),
  /** The basis revision of each assertion that has changed since the viewer rated it. */
  moved_on: z.record(z.number()).default({}),
  basis_changes: z.array(basisChangeSchema).default([]),
  deliverables: z.array(deliverableSummarySchema.required({ baseline_date: true })),
  decisions: z.array(decisionSummarySchema),
  comments: commentsSchema,
});

export type AssertionRead = z.output<typeof assertionReadSchema>;

export const mySeat = (data: AssertionRead, id: Id): SeatRow | undefined => seatOf(data, id, data.program.me.id);

export const gateSeats = ({ pools, seats, assertions, top_id }: AssertionRead): PooledSeats =>
  pools.map(({ id, held, others }) => {
    const inSeats = id === top_id ? assertions.map((assertion) => assertion.id) : held;
    return [...others, ...seats.filter((seat) => inSeats.includes(seat.assertion_id)).map((seat) => seat.value)];
  });

/** The assertions of this gate that wait for the viewer to answer or to confirm, in the gate's order. */
export function awaited({ pools, seats, program, assertions, moved_on }: AssertionRead): { id: Id; focus: Id }[] {
  const waits = (seat: SeatRow): boolean =>
    seat.membership_id === program.me.id &&
    awaitsAnswer(
      seat,
      assertions.find(({ id }) => id === seat.assertion_id) ?? { basis_revision: moved_on[seat.assertion_id] ?? 0 },
    );
  const open = new Set(seats.filter(waits).map((seat) => seat.assertion_id));
  return pools.flatMap(({ id, held }) => held.filter((focus) => open.has(focus)).map((focus) => ({ id, focus })));
}

/** What the screen opens on: the sub-assertion asked for, the first that waits for the viewer, or a parent with seats. */
export const firstInFront = (data: AssertionRead, asked: Id): Id | undefined =>
  asked === data.top_id
    ? (awaited(data).find(({ id }) => id === asked)?.focus ??
      data.seats.find((seat) => seat.assertion_id === asked)?.assertion_id)
    : asked;

export const overlayAssertion: Overlay<AssertionRead> = (data, change) => {
  const { work, about } = change;
  return {
    ...overlaySeating(data, change),
    pools: withoutDeleted(data.pools, change).map((pool) =>
      work.type === 'assertion.rate' && pool.id === about?.item_id && !pool.held.includes(work.target)
        ? { ...pool, held: [...pool.held, work.target] }
        : pool,
    ),
    deliverables: withoutDeleted(data.deliverables, change).map((row) => overlayDeliverableSummary(row, change)),
    decisions: withoutDeleted(data.decisions, change).map((row) => overlayDecisionSummary(row, change)),
    comments: withComment(data.comments, data.top_id, change),
  };
};
