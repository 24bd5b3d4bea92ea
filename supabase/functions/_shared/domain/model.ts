// The rows as they are stored and read. Each schema yields its type. A field that a release adds needs a default, so
// that what an earlier one cached still fits.
import { z } from 'zod/v3';

export type Id = string;
/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** An instant in ISO 8601. */
export type Timestamp = string;

export const ROLES = ['stakeholder', 'lead'] as const;
export const RATINGS = ['Ready', 'Concerns', 'NotReady'] as const;
export const GIVEN_VERDICTS = ['Approved', 'Rejected'] as const;
export const SCORED_STATES = ['Open', 'Ready', 'NotReady'] as const;
export const WORKING_STATUSES = ['NotStarted', 'InProgress', 'AtRisk', 'Complete'] as const;
export const DELIVERABLE_STATUSES = [...WORKING_STATUSES, ...GIVEN_VERDICTS] as const;
export const DECISION_STATUSES = ['Open', 'Proposed', ...GIVEN_VERDICTS] as const;
export const ACTIVITY_STATUSES = ['NotStarted', 'InProgress', 'Done'] as const;
export const APPROVABLE_TYPES = ['deliverable', 'decision'] as const;
/** The kinds of item on which people hold seats. */
export const SEATED_TYPES = ['assertion', ...APPROVABLE_TYPES] as const;
/** The kinds of item that have a screen of their own. */
export const DETAIL_TYPES = ['milestone', ...SEATED_TYPES] as const;
export const ITEM_TYPES = [...DETAIL_TYPES, 'program', 'membership', 'activity'] as const;

export type Role = (typeof ROLES)[number];
export type Rating = (typeof RATINGS)[number];
export type GivenVerdict = (typeof GIVEN_VERDICTS)[number];
export type Verdict = GivenVerdict | 'Pending';
export type ScoredState = (typeof SCORED_STATES)[number];
export type MilestoneState = ScoredState | 'Passed';
export type WorkingStatus = (typeof WORKING_STATUSES)[number];
export type DeliverableStatus = (typeof DELIVERABLE_STATUSES)[number];
export type DecisionStatus = (typeof DECISION_STATUSES)[number];
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];
export type ApprovableType = (typeof APPROVABLE_TYPES)[number];
export type SeatedType = (typeof SEATED_TYPES)[number];
export type DetailType = (typeof DETAIL_TYPES)[number];
export type ItemType = (typeof ITEM_TYPES)[number];

export type FieldValue = string | number | boolean | null | readonly string[];
export type FieldValues = Partial<Record<string, FieldValue>>;

const text = z.string();
const id = text;
const day = text;
const timestamp = text;
const number = z.number();

export const fieldValuesSchema = z.record(
  z.union([text, number, z.boolean(), z.null(), z.array(text).readonly()]).optional(),
);

export const programSchema = z.object({
  id,
  name: text,
  description: text,
  time_zone: text,
  archived: z.boolean(),
  version: number,
});

export const personSchema = z.object({ name: text, status: z.enum(['invited', 'active', 'declined', 'removed']) });
/** Memberships by id. */
export const peopleSchema = z.record(personSchema.optional());

export const membershipSchema = personSchema.extend({
  id,
  user_id: id.nullable(),
  /** Null once the account is deleted. */
  email: text.nullable(),
  display_name: text.nullable(),
  role: z.enum(ROLES),
  invited_by: id.nullable(),
  invited_at: timestamp,
  version: number,
});

export const breakdownSchema = z.object({ Ready: number, Concerns: number, NotReady: number, Unrated: number });

export const milestoneSchema = z.object({
  id,
  name: text,
  gate_date: day,
  sort_order: number.default(0),
  state: z.enum([...SCORED_STATES, 'Passed']),
  readiness_pct: number.nullable(),
  breakdown: breakdownSchema,
  /** When a lead last asked everyone to confirm their answers. */
  confirm_asked_at: timestamp.nullable().default(null),
  deleted_at: timestamp.nullable().default(null),
  version: number,
  /** Counts the changes to its assertions and seats. */
  seats_revision: number.default(0),
});

/** A gate's score at the end of each day on which it changed, oldest first. */
export const trendSchema = z.array(z.object({ day, readiness_pct: number.nullable() }));

export const assertionSchema = z.object({
  id,
  parent_assertion_id: id.nullable(),
  statement: text,
  guidance: text,
  linked_deliverable_ids: z.array(id),
  linked_decision_ids: z.array(id),
  /** Counts the changes to what its ratings rest on. */
  basis_revision: number,
  version: number,
});

/** One change to an assertion's wording or evidence. `title` names the evidence. */
export const basisChangeSchema = z.object({
  assertion_id: id,
  revision: number,
  cause: z.enum([
    'statement',
    'guidance',
    'section',
    'target_date',
    'status',
    'chosen_option',
    'unlinked',
    'deleted',
    // Release 0.1.0 counted a deliverable's setbacks without saying what they were.
    'setback',
  ]),
  title: text.nullable(),
  old_value: text.nullable(),
  new_value: text.nullable(),
});

/** A member's place on an assertion, with their rating once they give it. */
export const seatSchema = z.object({
  assertion_id: id,
  membership_id: id,
  value: z.enum(RATINGS).nullable(),
  comment: text.nullable(),
  /** The assertion's basis revision that the rater was shown. */
  basis_revision: number,
  /** Why the rater is asked for this rating again. It counts meanwhile. */
  asked_again: z.enum(['confirm', 'follow_up']).nullable().default(null),
  updated_at: timestamp.nullable(),
  version: number,
});

export const deliverableSchema = z.object({
  id,
  milestone_id: id.nullable(),
  /** Where it stands in the spreadsheet that it was imported from. */
  reference: text.default(''),
  section: text.default(''),
  title: text,
  description: text,
  owner_id: id.nullable(),
  approval_guidance: text,
  baseline_date: day,
  target_date: day,
  planned_effort_h: number,
  actual_effort_h: number,
  result: text,
  working_status: z.enum(WORKING_STATUSES),
  status: z.enum(DELIVERABLE_STATUSES),
  pct_complete: number,
  version: number,
});

export const activitySchema = z.object({
  id,
  deliverable_id: id,
  name: text,
  responsible_id: id.nullable(),
  start_date: day,
  end_date: day,
  status: z.enum(ACTIVITY_STATUSES),
  version: number,
});

export const decisionSchema = z.object({
  id,
  milestone_id: id.nullable(),
  question: text,
  options: z.array(text),
  chosen_option: text.nullable(),
  rationale: text,
  decision_date: day.nullable(),
  /** Whether approval filled the date, which then goes with the approval. */
  dated_by_approval: z.boolean().default(false),
  approval_guidance: text,
  status: z.enum(DECISION_STATUSES),
  version: number,
});

/** A member's place among an item's approvers. */
export const approvalSchema = z.object({
  id,
  approver_id: id,
  verdict: z.enum(['Pending', ...GIVEN_VERDICTS]),
  comment: text.nullable(),
  decided_at: timestamp.nullable(),
  /** With the item as it stood then. It outlives a reset. */
  last_verdict: z
    .object({
      verdict: z.enum(GIVEN_VERDICTS),
      comment: text.nullable().default(null),
      at: timestamp,
      values: fieldValuesSchema,
    })
    .nullable(),
  reset_at: timestamp.nullable(),
  reset_cause: z.enum(['edit', 'rejecter_dropped']).nullable(),
  /** Counts the approver's own verdicts. */
  version: number.default(0),
});

/** Ties a deliverable to the objection or concern that it answers. `membership_id` raised the point. */
export const followUpSchema = z.object({
  deliverable_id: id,
  assertion_id: id,
  membership_id: id,
  /** Set while the gate is Passed on this condition: the deliverable as it was then. */
  condition: z.object({ title: text, owner_id: id.nullable(), target_date: day }).nullable(),
});

/** An objection, concern or rejection that someone else removed. `title` is the wording that it was given on. */
export const setAsideSchema = z.object({
  id,
  item_type: z.enum(SEATED_TYPES),
  item_id: id,
  title: text,
  author: text,
  value: z.enum(['NotReady', 'Concerns', 'Rejected']),
  comment: text.nullable(),
  given_at: timestamp,
  by: text,
  /** Empty where release 0.1.0 asked for none. */
  reason: text,
  at: timestamp,
});

export type Program = z.output<typeof programSchema>;
export type Person = z.output<typeof personSchema>;
export type People = z.output<typeof peopleSchema>;
export type MemberStatus = Person['status'];
export type Membership = z.output<typeof membershipSchema>;
export type Breakdown = z.output<typeof breakdownSchema>;
export type Milestone = z.output<typeof milestoneSchema>;
export type Trend = z.output<typeof trendSchema>;
export type Assertion = z.output<typeof assertionSchema>;
export type BasisChange = z.output<typeof basisChangeSchema>;
export type Seat = z.output<typeof seatSchema>;
export type Deliverable = z.output<typeof deliverableSchema>;
export type Activity = z.output<typeof activitySchema>;
export type Decision = z.output<typeof decisionSchema>;
export type Approval = z.output<typeof approvalSchema>;
export type FollowUp = z.output<typeof followUpSchema>;
export type SetAside = z.output<typeof setAsideSchema>;
