// The shape of a gate: assertions, their sub-assertions and their seats.
import type { AssertionValues } from './fields.ts';
import { groupBy } from './lists.ts';
import type { Assertion, Id, Milestone, Seat } from './model.ts';
import type { PooledSeats } from './readiness.ts';

type Node = Pick<Assertion, 'id' | 'parent_assertion_id'>;
type Rated = Pick<Seat, 'assertion_id' | 'value'>;

export type Seated<A, S> = A & { seats: S[] };
/** A top-level assertion, its sub-assertions, and the seats of them all. */
export type Family<A, S> = { top: Seated<A, S>; subs: Seated<A, S>[]; pool: S[] };

/** A gate that is Passed or deleted is frozen. */
export const isOpen = ({ state, deleted_at }: Pick<Milestone, 'state' | 'deleted_at'>): boolean =>
  state !== 'Passed' && deleted_at === null;

export function familiesOf<A extends Node, S extends Rated>(
  assertions: readonly A[],
  seats: readonly S[],
): Family<A, S>[] {
  const seatsOf = groupBy(seats, (seat) => seat.assertion_id);
  const seated = assertions.map((assertion) => ({ ...assertion, seats: seatsOf.get(assertion.id) ?? [] }));
  const childrenOf = groupBy<Seated<A, S>, Id | null>(seated, (assertion) => assertion.parent_assertion_id);
  return (childrenOf.get(null) ?? []).map((top) => {
    const subs = childrenOf.get(top.id) ?? [];
    return { top, subs, pool: [top, ...subs].flatMap((assertion) => assertion.seats) };
  });
}

export const pooledSeats = (families: readonly { pool: Rated[] }[]): PooledSeats =>
  families.map(({ pool }) => pool.map((seat) => seat.value));

/** The assertions of a family that nobody was asked to rate. A parent is covered by its sub-assertions. */
export const seatless = <A, S>({ top, subs }: Family<A, S>): Seated<A, S>[] =>
  (subs.length > 0 ? subs : [top]).filter((assertion) => assertion.seats.length === 0);

export const assertionValues = (
  assertion: Omit<AssertionValues, 'assignee_ids'>,
  seats: readonly Pick<Seat, 'membership_id'>[],
): AssertionValues => ({
  statement: assertion.statement,
  guidance: assertion.guidance,
  assignee_ids: seats.map((seat) => seat.membership_id).sort(),
  linked_deliverable_ids: assertion.linked_deliverable_ids,
  linked_decision_ids: assertion.linked_decision_ids,
});
