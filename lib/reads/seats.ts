// Assertions with their seats, as the Milestone and Assertion reads both hold them.
import { z } from 'zod/v3';
import { assertionShifts } from '@domain/basis';
import type { CommandOf } from '@domain/commands';
import { isOpen } from '@domain/gate';
import {
  type Assertion,
  assertionSchema,
  followUpSchema,
  type Id,
  peopleSchema,
  seatSchema,
  setAsideSchema,
} from '@domain/model';
import { type PooledSeats, scoreOf } from '@domain/readiness';
import { unratedSeat } from '@domain/seats';
import type { Routes } from '@/constants/routes';
import { historySchema } from './history';
import { type Change, edited, edits, overlayMilestoneRow, timeOf, withScore } from './overlay';
import { type MilestoneRow, milestoneRowSchema, programFrameSchema, QUEUEABLE } from './parts';
import { deliverableSummarySchema, overlayDeliverableSummary } from './summaries';

export const seatingSchema = z.object({
  program: programFrameSchema,
  milestone: milestoneRowSchema,
  assertions: z.array(assertionSchema.extend(QUEUEABLE)),
  seats: z.array(seatSchema.extend(QUEUEABLE)),
  people: peopleSchema,
  set_aside: z.array(setAsideSchema).default([]),
  follow_ups: z.array(followUpSchema.extend({ deliverable: deliverableSummarySchema })).default([]),
  history: historySchema,
});

export type Seating = Omit<z.output<typeof seatingSchema>, 'set_aside' | 'history'>;
export type SeatRow = Seating['seats'][number];
export type AssertionRow = Seating['assertions'][number];
export type FollowUpRow = Seating['follow_ups'][number];

/** A milestone with the score of the seats on screen. A Passed one keeps its own. */
export const rescored = (milestone: MilestoneRow, seats: PooledSeats): MilestoneRow =>
  milestone.state === 'Passed' ? milestone : { ...milestone, ...scoreOf(seats) };

export const isFrozen = ({ program, milestone }: Seating): boolean => program.archived || !isOpen(milestone);

export const seatOf = ({ seats }: Seating, assertion: Id, member: Id): SeatRow | undefined =>
  seats.find((seat) => seat.assertion_id === assertion && seat.membership_id === member);

/** The address of an assertion: its family's screen, with itself in front. */
export const addressOf = ({
  id,
  parent_assertion_id,
}: Pick<Assertion, 'id' | 'parent_assertion_id'>): Routes['Assertion'] =>
  parent_assertion_id ? { id: parent_assertion_id, focus: id } : { id };

function withRating(data: Seating, work: CommandOf<'assertion.rate'>, change: Change): Partial<Seating> {
  const {
    milestone,
    seats,
    program: { me },
  } = data;
  const { version } = change;
  const mine = seatOf(data, work.target, me.id);
  if (mine && version !== null && mine.version >= version) return {};
  const rated: SeatRow = {
    ...(mine ?? unratedSeat(work.target, me.id)),
    value: work.value,
    comment: work.comment || null,
    basis_revision: typeof work.seen === 'number' ? work.seen : work.seen.statement,
    asked_again: null,
    updated_at: timeOf(change),
    ...(version === null ? { queued: true } : { version }),
  };
  // A rating's version is the gate's next revision. When nothing else came between, this copy has seen it all.
  const seats_revision = version === milestone.seats_revision + 1 ? version : milestone.seats_revision;
  // Taking a seat changes the assignees, and so the assertion's version.
  const tookSeatOn = !mine && version !== null && work.target;
  return {
    milestone: { ...milestone, seats_revision },
    people: { ...data.people, [me.id]: { name: me.name, status: 'active' } },
    assertions: tookSeatOn
      ? data.assertions.map((row) => (row.id === tookSeatOn ? { ...row, version: row.version + 1 } : row))
      : data.assertions,
    seats: mine ? seats.map((seat) => (seat === mine ? rated : seat)) : [...seats, rated],
  };
}

function withEdit(data: Seating, { target, changes }: CommandOf<'assertion.update'>, change: Change): Partial<Seating> {
  const assertion = data.assertions.find((row) => edits(change, row));
  if (!assertion) return {};
  const { own, subs } = assertionShifts(assertion, { ...assertion, ...changes }, () => null);
  const { assignee_ids } = changes;
  return {
    assertions: data.assertions.map((row) =>
      row.parent_assertion_id === target
        ? { ...row, basis_revision: row.basis_revision + subs.length }
        : edited(row, change, { ...changes, basis_revision: row.basis_revision + own.length }),
    ),
    ...(assignee_ids && {
      seats: [
        ...data.seats.filter((seat) => seat.assertion_id !== target),
        ...assignee_ids.map((member) => seatOf(data, target, member) ?? unratedSeat(target, member)),
      ],
    }),
  };
}

function withoutFamily({ assertions, seats }: Seating, top: Id): Partial<Seating> {
  const gone = new Set([top, ...assertions.filter((row) => row.parent_assertion_id === top).map(({ id }) => id)]);
  return {
    assertions: assertions.filter(({ id }) => !gone.has(id)),
    seats: seats.filter((seat) => !gone.has(seat.assertion_id)),
  };
}

export function overlaySeating<Data extends Seating>(given: Data, change: Change): Data {
  const data = { ...given, milestone: withScore(given.milestone, change) };
  const { work, about } = change;
  // Queued work on a Passed gate is going to be refused, and must not move its frozen score meanwhile.
  if (isOpen(data.milestone)) {
    if (work.type === 'assertion.rate' && about?.milestone_id === data.milestone.id)
      return { ...data, ...withRating(data, work, change) };
    if (work.type === 'assertion.update') return { ...data, ...withEdit(data, work, change) };
    if (work.type === 'assertion.delete') return { ...data, ...withoutFamily(data, work.target) };
  }
  return {
    ...data,
    milestone: overlayMilestoneRow(data.milestone, change),
    follow_ups: data.follow_ups.map((row) => ({
      ...row,
      deliverable: overlayDeliverableSummary(row.deliverable, change),
    })),
  };
}
