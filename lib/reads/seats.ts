// Assertions with their seats, as the Milestone and Assertion reads both hold them.
import type { Assertion, Id, Milestone, People, Seat } from '@domain/model';
import { type PooledSeats, scoreOf } from '@domain/readiness';
import type { Routes } from '@/constants/routes';
import { type Change, edited, edits, type ProgramFrame, type Queueable, timeOf, withMe } from './parts';

export type SeatRow = Queueable<Seat>;
export type AssertionRow = Queueable<Assertion>;

export type Seating = {
  program: ProgramFrame;
  milestone: Queueable<Milestone>;
  assertions: AssertionRow[];
  seats: SeatRow[];
  people: People;
};

/** A milestone with the score of the seats on screen. A Passed one keeps its own. */
export const rescored = (milestone: Seating['milestone'], seats: PooledSeats): Seating['milestone'] =>
  milestone.state === 'Passed' ? milestone : { ...milestone, ...scoreOf(seats) };

export const isFrozen = ({ program, milestone }: Seating): boolean => program.archived || milestone.state === 'Passed';

/** The address of an assertion: its family's screen, with itself in front. */
export const addressOf = ({
  id,
  parent_assertion_id,
}: Pick<Assertion, 'id' | 'parent_assertion_id'>): Routes['Assertion'] =>
  parent_assertion_id ? { id: parent_assertion_id, focus: id } : { id };

const unrated = (assertion_id: Id, membership_id: Id): Seat => ({
  assertion_id,
  membership_id,
  value: null,
  comment: null,
  seen: null,
  updated_at: null,
  version: 0,
});

export function overlaySeating<Data extends Seating>(data: Data, change: Change): Data {
  const { work, about, version } = change;
  const { program, milestone, seats } = data;
  const seatOf = (member: Id): SeatRow | undefined =>
    seats.find((seat) => seat.assertion_id === work.target && seat.membership_id === member);
  if (edits(change, milestone)) return { ...data, milestone: edited(milestone, change) };
  // Queued work on a Passed gate is going to be refused, and must not move its frozen score meanwhile.
  if (about.milestone_id !== milestone.id || milestone.state === 'Passed') return data;

  if (work.type === 'assertion.rate') {
    const mine = seatOf(program.me.id);
    if (mine && version !== null && mine.version >= version) return data;
    const rated: SeatRow = {
      ...(mine ?? unrated(work.target, program.me.id)),
      value: work.value,
      comment: work.comment || null,
      seen: work.seen,
      updated_at: timeOf(change),
      ...(version === null ? { queued: true } : { version }),
    };
    // A rating's version is the gate's next revision. When nothing else came between, this copy has seen it all.
    const seats_revision = version === milestone.seats_revision + 1 ? version : milestone.seats_revision;
    return {
      ...data,
      milestone: { ...milestone, seats_revision },
      people: withMe(data.people, program),
      seats: mine ? seats.map((seat) => (seat === mine ? rated : seat)) : [...seats, rated],
    };
  }

  const assertion = data.assertions.find((row) => edits(change, row));
  if (work.type !== 'assertion.update' || !assertion) return data;
  const { assignee_ids, statement = assertion.statement } = work.changes;
  const statement_version = assertion.statement_version + (statement === assertion.statement ? 0 : 1);
  return {
    ...data,
    assertions: data.assertions.map((row) => edited(row, change, { ...work.changes, statement_version })),
    seats: assignee_ids
      ? [
          ...seats.filter((seat) => seat.assertion_id !== assertion.id),
          ...assignee_ids.map((member) => seatOf(member) ?? unrated(assertion.id, member)),
        ]
      : seats,
  };
}
