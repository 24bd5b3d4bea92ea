import type { DetailType, Id } from '@domain/model';

/** The deliverable list's filters, as they stand in the address. */
export type DeliverableFilters = {
  status?: string;
  milestone?: Id;
  mine?: string;
  soon?: string;
  overdue?: string;
  q?: string;
};

export type Routes = {
  Programs: undefined;
  MyWork: undefined;
  Profile: undefined;
  Notifications: undefined;
  Overview: { id: Id };
  Members: { id: Id };
  Deliverables: { id: Id } & DeliverableFilters;
  Decisions: { id: Id };
  Overdue: { id: Id };
  OpenApprovals: { id: Id };
  Unassigned: { id: Id };
  ImportPlan: { id: Id };
  Milestone: { id: Id };
  /** `from` opens the list of gates to copy from. */
  ImportChecklist: { id: Id; from?: 'gate' };
  /** `focus` is the sub-assertion to show first, and `rater` the member whose answer to bring into view. */
  Assertion: { id: Id; focus?: Id; rater?: Id };
  /** `focus` is the activity to bring into view. */
  Deliverable: { id: Id; focus?: Id };
  Decision: { id: Id };
  NotFound: undefined;
};

export const DETAIL_ROUTES = {
  milestone: 'Milestone',
  assertion: 'Assertion',
  deliverable: 'Deliverable',
  decision: 'Decision',
} as const satisfies Record<DetailType, keyof Routes>;
