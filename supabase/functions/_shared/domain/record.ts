// A gate record: the gate as it stood when a lead passed, reviewed, reopened or deleted it. It points at nothing that
// can change, so it holds names where other rows hold ids.
import { z } from 'zod/v3';
import { changedSinceRated, wordingAt } from './basis.ts';
import { familiesOf, pooledSeats } from './gate.ts';
import { groupBy } from './lists.ts';
import {
  APPROVABLE_TYPES,
  type Approval,
  approvalSchema,
  type Assertion,
  assertionSchema,
  type BasisChange,
  breakdownSchema,
  type Decision,
  DECISION_STATUSES,
  type Deliverable,
  DELIVERABLE_STATUSES,
  deliverableSchema,
  type FollowUp,
  followUpSchema,
  type Id,
  type Milestone,
  type MilestoneState,
  type People,
  personSchema,
  type Program,
  SCORED_STATES,
  type Seat,
  seatSchema,
  type SetAside,
  setAsideSchema,
  type Trend,
  trendSchema,
} from './model.ts';
import { type Score, scoreOf } from './readiness.ts';

export const REVIEW_KINDS = ['no_go', 'rehearsal'] as const;
export const RECORD_ACTIONS = ['passed', 'reopened', 'deleted', ...REVIEW_KINDS] as const;

export const recordSummarySchema = z.object({
  id: z.string(),
  action: z.enum(RECORD_ACTIONS),
  by: z.string().default('A lead'),
  reason: z.string(),
  state: z.enum(SCORED_STATES),
  readiness_pct: z.number().nullable(),
  breakdown: breakdownSchema,
  at: z.string(),
});

export const recordedAssertionSchema = assertionSchema
  .pick({ id: true, parent_assertion_id: true, statement: true })
  .extend({
    guidance: z.string().optional(),
    seats: z.array(
      seatSchema.pick({ membership_id: true, value: true, comment: true, updated_at: true }).extend({
        person: personSchema.nullable(),
        /** Set when it had changed since rated: the wording that was rated. */
        rated_on: z.object({ statement: z.string(), guidance: z.string(), section: z.string().nullable() }).optional(),
        /** Set when its author was asked again and had not answered. */
        unconfirmed: z.literal(true).optional(),
      }),
    ),
  });

export const recordDetailsSchema = z.object({
  program_name: z.string(),
  time_zone: z.string(),
  name: z.string(),
  gate_date: z.string(),
  confirm_asked_at: z.string().nullable(),
  trend: trendSchema,
  set_aside: z.array(setAsideSchema),
  follow_ups: z.array(
    followUpSchema
      .omit({ condition: true })
      .merge(deliverableSchema.pick({ title: true, target_date: true, status: true, pct_complete: true }))
      .extend({ owner: z.string().nullable(), is_condition: z.boolean() }),
  ),
  /** Null in a record of release 0.1.0, which kept none. */
  evidence: z
    .array(
      z.object({
        item_type: z.enum(APPROVABLE_TYPES),
        id: z.string(),
        title: z.string(),
        /** A deliverable's result, or a decision's chosen option. */
        outcome: z.string(),
        status: z.enum([...DELIVERABLE_STATUSES, ...DECISION_STATUSES]),
        pct_complete: z.number().nullable(),
        date: z.string().nullable(),
        verdicts: z.array(
          approvalSchema.pick({ verdict: true, comment: true, decided_at: true }).extend({ approver: z.string() }),
        ),
      }),
    )
    .nullable(),
});

export type RecordAction = (typeof RECORD_ACTIONS)[number];
export type RecordSummary = z.output<typeof recordSummarySchema>;
export type RecordedAssertion = z.output<typeof recordedAssertionSchema>;
export type RecordDetails = z.output<typeof recordDetailsSchema>;

export const isReview = (action: RecordAction): boolean => REVIEW_KINDS.some((kind) => kind === action);

/** Everything that a record is made from. Assertions are in the gate's order, and basis changes oldest first. */
export type WholeGate = {
  program: Pick<Program, 'name' | 'time_zone'>;
  milestone: Milestone;
  people: People;
  assertions: Omit<Assertion, 'linked_deliverable_ids' | 'linked_decision_ids'>[];
  seats: Seat[];
  basis_changes: BasisChange[];
  evidence: { item: Deliverable | Decision; approvals: Approval[] }[];
  follow_ups: (FollowUp & { deliverable: Deliverable })[];
  set_aside: SetAside[];
  trend: Trend;
};

export type Standing = Score & { answers: RecordedAssertion[]; details: RecordDetails };

/** The score is worked out from the seats, because the stored one may be a moment behind them. */
export function standingOf(gate: WholeGate, today: string): Standing {
  const { program, milestone, people } = gate;
  const families = familiesOf(gate.assertions, gate.seats);
  const changesOf = groupBy(gate.basis_changes, (change) => change.assertion_id);
  const score = scoreOf(pooledSeats(families));
  const nameOf = (id: Id): string => people[id]?.name ?? '';

  const answers = families.flatMap(({ top, subs }) =>
    [top, ...subs].map((assertion): RecordedAssertion => {
      const { id, parent_assertion_id, statement, guidance } = assertion;
      const parent = parent_assertion_id ? top : undefined;
      const seats = assertion.seats.map((seat) => ({
        membership_id: seat.membership_id,
        person: people[seat.membership_id] ?? null,
        value: seat.value,
        comment: seat.comment,
        updated_at: seat.updated_at,
        ...(changedSinceRated(seat, assertion) && {
          rated_on: wordingAt(seat.basis_revision, assertion, parent, changesOf.get(id) ?? []),
        }),
        ...(seat.asked_again && { unconfirmed: true as const }),
      }));
      return { id, parent_assertion_id, statement, guidance, seats };
    }),
  );

  const details: RecordDetails = {
    program_name: program.name,
    time_zone: program.time_zone,
    name: milestone.name,
    gate_date: milestone.gate_date,
    confirm_asked_at: milestone.confirm_asked_at,
    trend: [...gate.trend.filter(({ day }) => day < today), { day: today, readiness_pct: score.readiness_pct }],
    set_aside: gate.set_aside,
    follow_ups: gate.follow_ups.map(({ deliverable_id, assertion_id, membership_id, condition, deliverable }) => {
      const { title, owner_id, target_date, status, pct_complete } = deliverable;
      const link = { deliverable_id, assertion_id, membership_id, is_condition: condition !== null };
      return { ...link, title, owner: owner_id && nameOf(owner_id), target_date, status, pct_complete };
    }),
    evidence: gate.evidence.map(({ item, approvals }) => ({
      id: item.id,
      status: item.status,
      ...('title' in item
        ? {
            item_type: 'deliverable',
            title: item.title,
            outcome: item.result,
            pct_complete: item.pct_complete,
            date: item.target_date,
          }
        : {
            item_type: 'decision',
            title: item.question,
            outcome: item.chosen_option ?? '',
            pct_complete: null,
            date: item.decision_date,
          }),
      verdicts: approvals.map(({ approver_id, verdict, comment, decided_at }) => ({
        approver: nameOf(approver_id),
        verdict,
        comment,
        decided_at,
      })),
    })),
  };
  return { ...score, answers, details };
}

/** Why passing needs a reason, or null when it needs none. */
export function reasonToPass(state: MilestoneState, setAside: readonly SetAside[]): string | null {
  if (state !== 'Ready') return 'Give a reason for passing a gate that is not Ready';
  const overObjection = setAside.some(({ value }) => value === 'NotReady');
  return overObjection ? 'Give a reason for passing over an objection that was set aside' : null;
}
