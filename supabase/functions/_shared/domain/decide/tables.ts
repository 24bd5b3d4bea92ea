// The tables that commands write, and what each write must find unchanged.
import type {
  Activity,
  Approval,
  Assertion,
  BasisChange,
  Decision,
  Deliverable,
  FollowUp,
  Id,
  ItemType,
  Membership,
  Milestone,
  Program,
  Seat,
} from '../model.ts';
import type { RecordSummary, Standing } from '../record.ts';
import type { RowChange, RowSet } from './rowSet.ts';

type InGate = { id: Id; milestone_id: Id };
type OnItem = { id: Id; deliverable_id: Id | null; decision_id: Id | null };

/** No row names its program: the commit adds it to every insert and every condition. */
export type Rows = {
  programs: Program & { created_by: Id };
  memberships: Membership;
  milestones: Milestone & { scored_revision: number };
  deliverables: Deliverable;
  decisions: Decision;
  activities: Activity;
  /** They are loaded in the order of `position`, which a new one gets from the database. */
  assertions: InGate &
    Omit<Assertion, 'linked_deliverable_ids' | 'linked_decision_ids'> & { reference: string; position?: number };
  assessments: InGate & Seat & { user_id: Id | null };
  assertion_links: OnItem & { assertion_id: Id };
  /** `counted` is set on the changes from before 0.2.0: each deliverable's count of setbacks after it. */
  basis_changes: BasisChange & { id: Id; counted: Record<Id, number> | null };
  approvals: OnItem & Approval;
  follow_ups: InGate & FollowUp;
  gate_records: InGate & Omit<RecordSummary, 'at'> & Standing & { membership_id: Id };
};

export type Table = keyof Rows;
export type RowSets = { [T in Table]: RowSet<Rows[T]> };

export const TABLE_OF = {
  program: 'programs',
  membership: 'memberships',
  milestone: 'milestones',
  assertion: 'assertions',
  deliverable: 'deliverables',
  decision: 'decisions',
  activity: 'activities',
} as const satisfies Record<ItemType, Table>;

type Guarding<Row> = {
  /** The columns that tell whether someone else wrote the row since it was loaded. */
  stamps: (keyof Row)[];
  /** Holds the other rows that a write to this table was decided on. */
  holds(change: RowChange<Row>, sets: RowSets): void;
  /** Whether the write takes a right or an item away. No other command of the program then runs beside it. */
  exclusive(change: RowChange<Row>): boolean;
  /** The gate whose score or standing the write may move. */
  gate(row: Row): Id | null;
};

const nothing = (): void => {};
const never = (): boolean => false;
const none = (): null => null;
const whenDeleted = ({ after }: RowChange<unknown>): boolean => !after;
const itsGate = (row: InGate): Id => row.milestone_id;

// An item's status follows from all of its verdicts, so they are held together.
function holdWithApprovals(item: Partial<OnItem>, sets: RowSets): void {
  for (const type of ['deliverable', 'decision'] as const) {
    const id = item[`${type}_id`];
    if (!id) continue;
    sets[TABLE_OF[type]].hold(id);
    for (const approval of sets.approvals.where(`${type}_id`, id)) sets.approvals.hold(approval.id);
  }
}

/** In the order of locking and of inserting. */
export const GUARDING: { [T in Table]: Guarding<Rows[T]> } = {
  programs: { stamps: ['version'], holds: nothing, exclusive: ({ before }) => before !== undefined, gate: none },
  memberships: {
    stamps: ['version'],
    holds: nothing,
    exclusive: ({ before }) => before?.status === 'active',
    gate: none,
  },
  milestones: {
    stamps: ['version'],
    holds: ({ row, after }, sets) => after ?? sets.milestones.hold(row.id, 'seats_revision'),
    exclusive: whenDeleted,
    gate: none,
  },
  deliverables: {
    stamps: ['version'],
    holds: ({ row }, sets) => holdWithApprovals({ deliverable_id: row.id }, sets),
    exclusive: whenDeleted,
    gate: none,
  },
  decisions: {
    stamps: ['version'],
    holds: ({ row }, sets) => holdWithApprovals({ decision_id: row.id }, sets),
    exclusive: whenDeleted,
    gate: none,
  },
  activities: {
    stamps: ['version'],
    holds: ({ row }, sets) => sets.deliverables.hold(row.deliverable_id),
    exclusive: whenDeleted,
    gate: none,
  },
  assertions: {
    stamps: ['version', 'basis_revision'],
    // A deletion takes along whatever was added under the assertion meanwhile, so it needs the gate to stand still.
    holds: ({ row, after }, sets) => sets.milestones.hold(row.milestone_id, after ? 'version' : 'seats_revision'),
    exclusive: whenDeleted,
    gate: itsGate,
  },
  assessments: {
    stamps: ['version', 'asked_again'],
    // Passing raises the milestone's version. Other people's ratings do not, so raters never collide.
    holds: ({ row }, sets) => sets.milestones.hold(row.milestone_id),
    exclusive: never,
    gate: itsGate,
  },
  assertion_links: {
    stamps: [],
    holds: ({ row }, sets) => sets.assertions.hold(row.assertion_id),
    exclusive: never,
    gate: none,
  },
  basis_changes: {
    stamps: [],
    holds: ({ row }, sets) => sets.assertions.hold(row.assertion_id),
    exclusive: never,
    gate: none,
  },
  approvals: {
    stamps: ['version'],
    holds: ({ row }, sets) => holdWithApprovals(row, sets),
    exclusive: never,
    gate: none,
  },
  follow_ups: {
    stamps: ['condition'],
    holds: ({ row }, sets) => sets.milestones.hold(row.milestone_id),
    exclusive: never,
    gate: none,
  },
  gate_records: {
    stamps: [],
    holds: ({ row }, sets) => sets.milestones.hold(row.milestone_id, 'seats_revision'),
    exclusive: never,
    gate: none,
  },
};

export const TABLES = Object.keys(GUARDING) as Table[];
