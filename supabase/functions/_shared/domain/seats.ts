// Who may answer, whose answer is awaited, and which seats need someone else.
import { changedSinceRated } from './basis.ts';
import type { Approval, Assertion, Id, Membership, Person, Seat } from './model.ts';

export const unratedSeat = (assertion_id: Id, membership_id: Id): Seat => ({
  assertion_id,
  membership_id,
  value: null,
  comment: null,
  basis_revision: 0,
  asked_again: null,
  updated_at: null,
  version: 0,
});

/** A lead who rates without a seat takes one. */
export const mayRate = (me: Pick<Membership, 'role'>, seat: Seat | undefined): boolean =>
  seat !== undefined || me.role === 'lead';

/** Whether a seat of an open gate is in its holder's My Work: unanswered, or to be confirmed. */
export const awaitsAnswer = (seat: Seat, assertion: Pick<Assertion, 'basis_revision'>): boolean =>
  seat.value === null || seat.asked_again !== null || changedSinceRated(seat, assertion);

export const hasLeft = (person: Pick<Person, 'status'> | null | undefined): boolean =>
  person?.status === 'removed' || person?.status === 'declined';

/** A leaver's approval, Ready or Concerns stands. Any other seat of theirs is Unassigned. */
export function needsSuccessor(
  seat: Pick<Seat, 'value'> | Pick<Approval, 'verdict'>,
  holder: Pick<Person, 'status'> | null | undefined,
): boolean {
  const stands = 'verdict' in seat ? seat.verdict === 'Approved' : seat.value === 'Ready' || seat.value === 'Concerns';
  return hasLeft(holder) && !stands;
}
