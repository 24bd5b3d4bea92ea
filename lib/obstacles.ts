// Everything that a lead must weigh before passing a gate.
import { seatless } from '@domain/gate';
import { groupBy } from '@domain/lists';
import type { Breakdown, Day, Id, SetAside } from '@domain/model';
import { answeredIn } from '@domain/readiness';
import { awaitsAnswer, hasLeft, needsSuccessor } from '@domain/seats';
import { troubleOf } from './due';
import { counted, formatNumber } from './format';
import type { DueItem, Gate, PlacedSeat } from './reads/milestone';
import type { AssertionRow } from './reads/seats';

/** Someone who has seats to answer or to confirm. */
export type Awaited = { member: Id; seats: PlacedSeat[]; unanswered: number };

export type Obstacles = {
  objections: PlacedSeat[];
  concerns: PlacedSeat[];
  setAside: SetAside[];
  /** The sections that nobody has answered. */
  silent: AssertionRow[];
  /** A section in which nobody holds a seat stands for all its assertions. */
  unassigned: AssertionRow[];
  /** The seats that need a successor. */
  vacated: PlacedSeat[];
  changed: PlacedSeat[];
  troubled: DueItem[];
  /** Whoever has the most to do comes first. */
  awaited: Awaited[];
};

export function obstaclesOf({ milestone, families, placed, people, set_aside, due }: Gate, today: Day): Obstacles {
  const open = placed.filter(
    ({ seat, assertion }) => awaitsAnswer(seat, assertion) && !hasLeft(people[seat.membership_id]),
  );
  return {
    objections: placed.filter(({ seat }) => seat.value === 'NotReady'),
    concerns: placed.filter(({ seat }) => seat.value === 'Concerns'),
    setAside: set_aside,
    silent: families.filter(({ pool }) => pool.length > 0 && pool.every((seat) => !seat.value)).map(({ top }) => top),
    unassigned: families.flatMap((family) => (family.pool.length > 0 ? seatless(family) : family.top)),
    vacated: placed.filter(({ seat }) => needsSuccessor(seat, people[seat.membership_id])),
    changed: placed.filter(({ changed }) => changed),
    troubled: due.rows.filter((item) => troubleOf(item, today, milestone.gate_date)),
    awaited: [...groupBy(open, ({ seat }) => seat.membership_id)]
      .map(([member, seats]) => ({ member, seats, unanswered: seats.filter(({ seat }) => !seat.value).length }))
      .sort((a, b) => b.unanswered - a.unanswered || b.seats.length - a.seats.length),
  };
}

/** What to say of a gate that needs no step to be Ready. */
export const readyInWords = (obstacles: Obstacles): string =>
  Object.values(obstacles).every((list) => list.length === 0)
    ? 'Nothing blocks this gate: it is Ready.'
    : 'This gate is Ready by its score. The points above still stand.';

export const confirmedInWords = (breakdown: Breakdown, unconfirmed: number): string =>
  `${formatNumber(answeredIn(breakdown) - unconfirmed)} of ${counted(answeredIn(breakdown), 'answer')} confirmed`;

/** How many answers are confirmed, once a lead has asked for that. */
export const confirmationOf = ({ milestone, seats }: Gate): string | null =>
  milestone.confirm_asked_at && confirmedInWords(milestone.breakdown, seats.filter((seat) => seat.asked_again).length);
