import { changedSinceRated, type Evidence, evidenceFor } from '@domain/evidence';
import { familiesOf, type Family, pooledSeats } from '@domain/gate';
import type { Id, RecordedAnswers, Timestamp } from '@domain/model';
import type { Score } from '@domain/readiness';
import type { ProgramFrame } from './parts';
import { type AssertionRow, rescored, type Seating, type SeatRow } from './seats';

export type GateRecord = Score & {
  id: Id;
  action: 'passed' | 'reopened';
  membership_id: Id;
  reason: string;
  at: Timestamp;
};

/** `records` is newest first. */
export type MilestoneRead = Seating & { evidence: Evidence[]; records: GateRecord[] };

export type GateRecordRead = { program: ProgramFrame; answers: RecordedAnswers[] };

export type GateFamily = Family<AssertionRow, SeatRow>;
/** A seat, with where it stands in the gate. */
export type PlacedSeat = { seat: SeatRow; assertion: AssertionRow; top: AssertionRow; changed: boolean };

/** A milestone's read, worked out for showing. `milestone` carries the score with queued ratings in it. */
export type Gate = MilestoneRead & { families: GateFamily[]; placed: PlacedSeat[] };

export function gateOf(data: MilestoneRead): Gate {
  const families = familiesOf(data.assertions, data.seats);
  const placed = families.flatMap(({ top, subs }) =>
    [top, ...subs].flatMap((assertion) => {
      const evidence = evidenceFor(assertion, top, data.evidence);
      return assertion.seats.map((seat) => ({
        seat,
        assertion,
        top,
        changed: changedSinceRated(seat, assertion, evidence) !== null,
      }));
    }),
  );
  return { ...data, families, placed, milestone: rescored(data.milestone, pooledSeats(families)) };
}
