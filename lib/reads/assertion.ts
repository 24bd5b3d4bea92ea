import { z } from 'zod/v3';
import { basisChangeSchema, type Id } from '@domain/model';
import { awaitsAnswer } from '@domain/seats';
import { commentsSchema, withComment } from './comments';
import { type Change, type Overlay, withoutDeleted } from './overlay';
import { type Ahead, aheadSchema } from './parts';
import { overlaySeating, type Seating, seatingSchema, seatOf, type SeatRow } from './seats';
import {
  decisionSummarySchema,
  deliverableSummarySchema,
  overlayDecisionSummary,
  overlayDeliverableSummary,
} from './summaries';

/** `assertions` is one top-level assertion with its sub-assertions. */
export const assertionReadSchema = seatingSchema.extend({
  top_id: z.string(),
  ahead: aheadSchema,
  basis_changes: z.array(basisChangeSchema).default([]),
  deliverables: z.array(deliverableSummarySchema.required({ baseline_date: true })),
  decisions: z.array(decisionSummarySchema),
  comments: commentsSchema,
  /** The parts that are not known, when this was worked out from a read of the whole gate. */
  lacks: z.array(z.enum(['comments', 'history'])).optional(),
});

export type AssertionRead = z.output<typeof assertionReadSchema>;

export const mySeat = (data: AssertionRead, id: Id): SeatRow | undefined => seatOf(data, id, data.program.me.id);

/** Those of a read's assertions that wait for the viewer to answer or to confirm. */
export function awaitedAmong({ assertions, seats, program }: Seating): Ahead['rows'] {
  const mine = new Map(
    seats.filter((seat) => seat.membership_id === program.me.id).map((seat) => [seat.assertion_id, seat]),
  );
  return assertions.flatMap((assertion) => {
    const { id, parent_assertion_id } = assertion;
    const seat = mine.get(id);
    return seat && awaitsAnswer(seat, assertion) ? { id: parent_assertion_id ?? id, focus: id } : [];
  });
}

/** What waits for the viewer in this family, then next in its gate. `ahead.beyond` counts what follows those. */
export const awaited = (data: AssertionRead): Ahead['rows'] => [...awaitedAmong(data), ...data.ahead.rows];

/** What the screen opens on: the sub-assertion asked for, the first that waits for the viewer, or a parent with seats. */
export const firstInFront = (data: AssertionRead, asked: Id): Id | undefined =>
  asked === data.top_id
    ? (awaitedAmong(data)[0]?.focus ?? data.seats.find((seat) => seat.assertion_id === asked)?.assertion_id)
    : asked;

export const overlayEvidence = <Data extends Pick<AssertionRead, 'deliverables' | 'decisions'>>(
  data: Data,
  change: Change,
): Data => ({
  ...data,
  deliverables: withoutDeleted(data.deliverables, change).map((row) => overlayDeliverableSummary(row, change)),
  decisions: withoutDeleted(data.decisions, change).map((row) => overlayDecisionSummary(row, change)),
});

function aheadAfter({ ahead, milestone, top_id }: AssertionRead, { work, about, standings }: Change): Ahead {
  const isSettled = ({ id, focus }: Ahead['rows'][number]): boolean =>
    (work.type === 'assertion.rate' && work.target === focus) ||
    (work.type === 'assertion.delete' && [id, focus].includes(work.target));
  const rows = ahead.rows.filter((row) => !isSettled(row));
  // Ratings use up the few rows that a reply names, so the newest copy of the gate supplies the next.
  const copies = ahead.beyond > 0 && about?.milestone_id === milestone.id ? [...(standings?.() ?? [])] : [];
  const refilled = copies.sort((a, b) => b.revision - a.revision)[0]?.aheadOf(top_id);
  return refilled && refilled.rows.length >= rows.length ? refilled : { ...ahead, rows };
}

export const overlayAssertion: Overlay<AssertionRead> = (data, change) => ({
  ...overlayEvidence(overlaySeating(data, change), change),
  ahead: aheadAfter(data, change),
  comments: withComment(data.comments, data.top_id, change),
});
