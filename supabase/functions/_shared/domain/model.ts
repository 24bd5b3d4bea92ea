export type Id = string;
/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** An instant in ISO 8601. */
export type Timestamp = string;

export const ROLES = ['stakeholder', 'lead'] as const;
export const RATINGS = ['Ready', 'Concerns', 'NotReady'] as const;
export const WORKING_STATUSES = ['NotStarted', 'InProgress', 'AtRisk', 'Complete'] as const;
export const DELIVERABLE_STATUSES = [...WORKING_STATUSES, 'Approved', 'Rejected'] as const;
export const ACTIVITY_STATUSES = ['NotStarted', 'InProgress', 'Done'] as const;

export type Role = (typeof ROLES)[number];
export type Rating = (typeof RATINGS)[number];
export type WorkingStatus = (typeof WORKING_STATUSES)[number];
export type DeliverableStatus = (typeof DELIVERABLE_STATUSES)[number];
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];
export type MemberStatus = 'invited' | 'active' | 'declined' | 'removed';
export type ScoredState = 'Open' | 'Ready' | 'NotReady';
export type MilestoneState = ScoredState | 'Passed';
export type DecisionStatus = 'Open' | 'Proposed' | 'Approved' | 'Rejected';
export type Verdict = 'Pending' | 'Approved' | 'Rejected';
export type ApprovableType = 'deliverable' | 'decision';
/** The kinds of item that have a screen of their own. */
export type DetailType = 'milestone' | 'assertion' | ApprovableType;
export type ItemType = DetailType | 'program' | 'membership' | 'activity';
export type NotificationKind = 'assignment' | 'approval' | 'due_soon' | 'not_ready';

export type Breakdown = Record<Rating | 'Unrated', number>;
export type FieldValue = string | number | boolean | null | readonly string[];
export type FieldValues = Partial<Record<string, FieldValue>>;

export type Person = { name: string; status: MemberStatus };
/** Memberships by id. */
export type People = Partial<Record<Id, Person>>;

export type Program = {
  id: Id;
  name: string;
  description: string;
  time_zone: string;
  archived: boolean;
  version: number;
  revision: number;
};

export type Membership = {
  id: Id;
  user_id: Id | null;
  email: string;
  display_name: string | null;
  role: Role;
  status: MemberStatus;
  invited_at: Timestamp;
  version: number;
};

export type Milestone = {
  id: Id;
  name: string;
  gate_date: Day;
  sort_order: number;
  state: MilestoneState;
  readiness_pct: number | null;
  breakdown: Breakdown;
  version: number;
  seats_revision: number;
  scored_revision: number;
};

export type Assertion = {
  id: Id;
  parent_assertion_id: Id | null;
  statement: string;
  guidance: string;
  linked_deliverable_ids: Id[];
  linked_decision_ids: Id[];
  statement_version: number;
  version: number;
};

/** What a rater had in front of them: the statement's version, and each linked deliverable's count of setbacks. */
export type Seen = { statement: number; evidence: Record<Id, number> };

/** A member's place on an assertion, with their answer once they give it. */
export type Seat = {
  assertion_id: Id;
  membership_id: Id;
  value: Rating | null;
  comment: string | null;
  seen: Seen | null;
  updated_at: Timestamp | null;
  version: number;
};

export type Deliverable = {
  id: Id;
  milestone_id: Id | null;
  title: string;
  description: string;
  owner_id: Id | null;
  approval_guidance: string;
  baseline_date: Day;
  target_date: Day;
  planned_effort_h: number;
  actual_effort_h: number;
  result: string;
  working_status: WorkingStatus;
  status: DeliverableStatus;
  pct_complete: number;
  setbacks: number;
  setback_at: Timestamp | null;
  version: number;
  revision: number;
};

export type Activity = {
  id: Id;
  deliverable_id: Id;
  name: string;
  responsible_id: Id | null;
  start_date: Day;
  end_date: Day;
  status: ActivityStatus;
  version: number;
};

export type Decision = {
  id: Id;
  milestone_id: Id | null;
  question: string;
  options: string[];
  chosen_option: string | null;
  rationale: string;
  decision_date: Day | null;
  approval_guidance: string;
  status: DecisionStatus;
  version: number;
  revision: number;
};

/** A member's place among an item's approvers. */
export type Approval = {
  id: Id;
  approver_id: Id;
  verdict: Verdict;
  comment: string | null;
  decided_at: Timestamp | null;
  /** Their latest verdict and the item as it stood then. It outlives a reset. */
  seen: { verdict: Exclude<Verdict, 'Pending'>; at: Timestamp; values: FieldValues } | null;
  reset_at: Timestamp | null;
  reset_cause: 'edit' | 'rejecter_dropped' | null;
};

/** One assertion in the record that passing a gate leaves. */
export type RecordedAnswers = Pick<Assertion, 'id' | 'parent_assertion_id' | 'statement'> & {
  seats: (Pick<Seat, 'membership_id' | 'value' | 'comment' | 'updated_at'> & { person: Person | null })[];
};
