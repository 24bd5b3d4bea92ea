// What a report says. The gate now and a record take the same shape, so one layout serves both.
import { dayIn } from '@domain/days';
import { familiesOf, type Family, isOpen, pooledSeats } from '@domain/gate';
import type { Id, Timestamp } from '@domain/model';
import { type Score, scoreOf } from '@domain/readiness';
import {
  type RecordAction,
  type RecordDetails,
  type RecordedAssertion,
  type RecordSummary,
  type Standing,
  standingOf,
} from '@domain/record';
import { inWordOrder } from '@domain/words';
import { isolate } from '../../bidi';
import { counted, formatDay, holderOf, nameOf } from '../../format';
import type { OutputData } from '../../reads/outputs';
import { fileName } from '../fileName';
import { clockIn } from '../zonedTime';

export type NamedSeat = RecordedAssertion['seats'][number] & { assertion_id: Id; holder: string };
export type Section = Family<Omit<RecordedAssertion, 'seats'>, NamedSeat> & Score;
type RecordedFollowUp = RecordDetails['follow_ups'][number];
export type Terms = Pick<RecordedFollowUp, 'title' | 'owner' | 'target_date'>;
export type ReportedFollowUp = RecordedFollowUp & { asPassed?: Terms };

export type Report = Score & {
  /** What its file is called. */
  name: string;
  /** "As passed on 10 Feb 2027, 14:05 (Europe/Berlin)". */
  asOf: string;
  details: RecordDetails;
  sections: Section[];
  /** Conditions first, then by date. */
  followUps: ReportedFollowUp[];
  /** The record that is reported, or the one that closed the gate. An open gate has none. */
  decision: RecordSummary | undefined;
  /** Newest first, the decision included. */
  records: RecordSummary[];
  /** What the reader must know is missing. */
  caveat: string | null;
  /** "10 Feb 2027, 14:05", in the program's zone. */
  timeOf(at: Timestamp): string;
};

type Occasion = Pick<Report, 'decision' | 'records' | 'caveat'> & {
  words: string;
  at: Timestamp;
  asPassed?: Map<Id, Terms>;
};

const OCCASIONS: Record<RecordAction, string> = {
  passed: 'As passed',
  reopened: 'As reopened',
  deleted: 'As deleted',
  no_go: 'As reviewed',
  rehearsal: 'As rehearsed',
};

const FIRST_RELEASE =
  'This record is from Readymile 0.1.0, which kept no evidence, trend or marks, and nothing that was set aside. Each statement is worded as it was when the record was made.';

function sectionsOf(answers: RecordedAssertion[]): Section[] {
  const seats = answers.flatMap(({ id, seats: own }) =>
    own.map((seat): NamedSeat => {
      const { membership_id, person } = seat;
      const people = person ? { [membership_id]: { ...person, name: isolate(person.name) } } : {};
      return { ...seat, assertion_id: id, holder: holderOf(people, membership_id, undefined, seat) };
    }),
  );
  return familiesOf(answers, seats).map((family) => ({ ...family, ...scoreOf(pooledSeats([family])) }));
}

function reportOf(standing: Standing, { words, at, asPassed, ...occasion }: Occasion): Report {
  const { details, answers, state, readiness_pct, breakdown } = standing;
  const clock = clockIn(details.time_zone);
  function timeOf(instant: Timestamp): string {
    const { day, time } = clock(instant);
    return `${formatDay(day)}, ${time.slice(0, 'HH:mm'.length)}`;
  }
  const placeOf = (followUp: RecordedFollowUp): string =>
    `${followUp.is_condition ? 0 : 1} ${followUp.target_date} ${followUp.title}`;
  return {
    ...occasion,
    state,
    readiness_pct,
    breakdown,
    details,
    timeOf,
    name: fileName(details.name, 'report', clock(at).day),
    asOf: `${words} on ${timeOf(at)} (${details.time_zone})`,
    sections: sectionsOf(answers),
    followUps: details.follow_ups
      .map((followUp) => ({ ...followUp, asPassed: asPassed?.get(followUp.deliverable_id) }))
      .sort((a, b) => inWordOrder(placeOf(a), placeOf(b))),
  };
}

export function reportOfRecord({ records, answers, details }: OutputData['record_report']): Report {
  const [decision] = records;
  const caveat = details.evidence ? null : FIRST_RELEASE;
  return reportOf(
    { ...decision, answers, details },
    { words: OCCASIONS[decision.action], at: decision.at, decision, records, caveat },
  );
}

/** `unsent` counts the changes on this device that the server does not have. */
export function reportOfGate(gate: OutputData['gate_report'], unsent: number): Report {
  const { program, people, records, now } = gate;
  const decision = isOpen(gate.milestone) ? undefined : records[0];
  // The trend of a frozen gate ends on the day of its decision.
  const standing = standingOf(gate, dayIn(program.time_zone, Date.parse(decision?.at ?? now)));
  const asPassed = new Map<Id, Terms>();
  for (const { deliverable_id, condition } of gate.follow_ups) {
    if (condition)
      asPassed.set(deliverable_id, { ...condition, owner: condition.owner_id && nameOf(people, condition.owner_id) });
  }
  const caveat =
    unsent > 0
      ? `Not in this report: ${counted(unsent, 'change')} that ${isolate(program.me.name)} had not yet saved to the server.`
      : null;
  return reportOf(standing, { words: 'As it stood', at: now, asPassed, decision, records, caveat });
}
