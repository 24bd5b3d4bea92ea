// What the details of a deliverable and of a decision have in common.
import type { Reseating } from '@domain/approvals';
import type { Approval, Assertion, Id, ItemType, Milestone, People, Timestamp } from '@domain/model';
import type { CommentsPage } from './comments';
import type { ProgramFrame, Slice } from './parts';

export type LoggedChange = {
  item_type: ItemType;
  field: string;
  subject: string | null;
  old_value: string | null;
  new_value: string | null;
  /** The names of the milestones that the values stand for. */
  names: Record<Id, { name: string }> | null;
};

export type Save = { id: string; membership_id: Id; at: Timestamp; changes: LoggedChange[] };

export type Review = {
  program: ProgramFrame;
  milestone: Milestone | null;
  approvals: Approval[];
  people: People;
  evidence_for: (Pick<Assertion, 'id' | 'parent_assertion_id' | 'statement'> & { milestone_name: string })[];
  comments: CommentsPage;
  /** Newest first. */
  history: Slice<Save>;
};

const PENDING = { verdict: 'Pending', comment: null, decided_at: null } as const;

export const reseated = (
  approvals: Approval[],
  { added, dropped, reset, cause }: Reseating,
  at: Timestamp,
): Approval[] => [
  ...approvals
    .filter((seat) => !dropped.includes(seat))
    .map((seat) => (reset.includes(seat) ? { ...seat, ...PENDING, reset_at: at, reset_cause: cause } : seat)),
  ...added.map((id) => ({ id, approver_id: id, ...PENDING, seen: null, reset_at: null, reset_cause: null })),
];
