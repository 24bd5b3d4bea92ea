import { type Evidence, evidenceFor } from '@domain/evidence';
import type { Assertion, Decision, Deliverable, Id, Rating } from '@domain/model';
import type { PooledSeats } from '@domain/readiness';
import { type CommentsPage, withComment } from './comments';
import { type DeliverableSummary, editedSummary } from './deliverables';
import { edited, type Overlay, type Queueable } from './parts';
import { overlaySeating, type Seating, type SeatRow } from './seats';

export type LinkedDeliverable = DeliverableSummary & Evidence & Pick<Deliverable, 'baseline_date'>;
export type LinkedDecision = Queueable<Pick<Decision, 'id' | 'question' | 'chosen_option' | 'status' | 'version'>>;

/** A top-level assertion of the gate: where under it the viewer holds a seat, and everyone else's ratings. */
export type Pool = { id: Id; held: Id[]; others: (Rating | null)[] };

/**
 * `assertions` is one top-level assertion with its sub-assertions. `seats` has all of theirs, and the viewer's own
 * elsewhere in the gate. With `pools`, that is enough to move the gate's score without the server.
 */
export type AssertionRead = Seating & {
  top_id: Id;
  pools: Pool[];
  deliverables: LinkedDeliverable[];
  decisions: LinkedDecision[];
  comments: CommentsPage;
};

export const mySeat = ({ seats, program }: AssertionRead, id: Id): SeatRow | undefined =>
  seats.find((seat) => seat.assertion_id === id && seat.membership_id === program.me.id);

export const evidenceOf = (
  { assertions, top_id, deliverables }: AssertionRead,
  assertion: Assertion,
): LinkedDeliverable[] => evidenceFor(assertion, assertions.find(({ id }) => id === top_id) ?? assertion, deliverables);

export const gateSeats = ({ pools, seats, assertions, top_id }: AssertionRead): PooledSeats =>
  pools.map(({ id, held, others }) => {
    const inSeats = id === top_id ? assertions.map((assertion) => assertion.id) : held;
    return [...others, ...seats.filter((seat) => inSeats.includes(seat.assertion_id)).map((seat) => seat.value)];
  });

/** The viewer's unanswered assertions in this gate, in the gate's order. */
export function unanswered({ pools, seats, program }: AssertionRead): { id: Id; focus: Id }[] {
  const open = new Set(
    seats.filter((seat) => seat.membership_id === program.me.id && !seat.value).map((seat) => seat.assertion_id),
  );
  return pools.flatMap(({ id, held }) => held.filter((focus) => open.has(focus)).map((focus) => ({ id, focus })));
}

/** What the screen opens on: the sub-assertion asked for, or else the viewer's first unanswered one in the family. */
export const firstInFront = (data: AssertionRead, asked: Id): Id | undefined =>
  asked === data.top_id ? unanswered(data).find(({ id }) => id === asked)?.focus : asked;

export const overlayAssertion: Overlay<AssertionRead> = (data, change) => {
  const { work, about } = change;
  const takesSeatIn = (pool: Pool): boolean =>
    work.type === 'assertion.rate' && pool.id === about.item_id && !pool.held.includes(work.target);
  return {
    ...overlaySeating(data, change),
    pools: data.pools.map((pool) => (takesSeatIn(pool) ? { ...pool, held: [...pool.held, work.target] } : pool)),
    deliverables: data.deliverables.map((row) => editedSummary(row, change)),
    decisions: data.decisions.map((row) => edited(row, change)),
    comments: withComment(data.comments, data.top_id, change),
  };
};
