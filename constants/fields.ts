export type FieldKind =
  'text' | 'day' | 'hours' | 'number' | 'state' | 'person' | 'people' | 'milestone' | 'list' | 'links';

/** How each stored field is named and shown, in forms, history and comparisons alike. */
export const FIELDS = {
  name: { label: 'Name', kind: 'text' },
  title: { label: 'Title', kind: 'text' },
  statement: { label: 'Statement', kind: 'text' },
  question: { label: 'Question', kind: 'text' },
  reference: { label: 'Reference', kind: 'text' },
  section: { label: 'Section', kind: 'text' },
  description: { label: 'Description', kind: 'text' },
  guidance: { label: 'Guidance', kind: 'text' },
  time_zone: { label: 'Time zone', kind: 'text' },
  email: { label: 'E-mail', kind: 'text' },
  role: { label: 'Role', kind: 'state' },
  gate_date: { label: 'Gate date', kind: 'day' },
  sort_order: { label: 'Order', kind: 'number' },
  milestone_id: { label: 'Milestone', kind: 'milestone' },
  owner_id: { label: 'Owner', kind: 'person' },
  responsible_id: { label: 'Responsible', kind: 'person' },
  receiver_id: { label: 'Receiver', kind: 'person' },
  assignee_ids: { label: 'Assignees', kind: 'people' },
  approver_ids: { label: 'Approvers', kind: 'people' },
  approval_guidance: { label: 'Approval guidance', kind: 'text' },
  linked_deliverable_ids: { label: 'Linked deliverables', kind: 'links' },
  linked_decision_ids: { label: 'Linked decisions', kind: 'links' },
  baseline_date: { label: 'Baseline date', kind: 'day' },
  target_date: { label: 'Target date', kind: 'day' },
  start_date: { label: 'Start date', kind: 'day' },
  end_date: { label: 'End date', kind: 'day' },
  working_status: { label: 'Status', kind: 'state' },
  status: { label: 'Status', kind: 'state' },
  pct_complete: { label: '% complete', kind: 'number' },
  planned_effort_h: { label: 'Planned effort', kind: 'hours' },
  actual_effort_h: { label: 'Actual effort', kind: 'hours' },
  result: { label: 'Result', kind: 'text' },
  options: { label: 'Options', kind: 'list' },
  chosen_option: { label: 'Chosen option', kind: 'text' },
  rationale: { label: 'Rationale', kind: 'text' },
  decision_date: { label: 'Decision date', kind: 'day' },
  value: { label: 'Assessment', kind: 'state' },
  comment: { label: 'Comment', kind: 'text' },
  reason: { label: 'Reason', kind: 'text' },
  display_name: { label: 'Your name', kind: 'text' },
  password: { label: 'Password', kind: 'text' },
  code: { label: 'Code', kind: 'text' },
} as const satisfies Record<string, { label: string; kind: FieldKind }>;

export type FieldName = keyof typeof FIELDS;

const isField = (name: string): name is FieldName => Object.hasOwn(FIELDS, name);

/** The known fields among some names, in the order in which they are shown. */
export const inFieldOrder = (names: readonly string[]): FieldName[] =>
  Object.keys(FIELDS)
    .filter(isField)
    .filter((field) => names.includes(field));
