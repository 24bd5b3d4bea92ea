// What `load_snapshot` is asked for a command, and what it answers.
import type { Holding } from '../handOver.ts';
import type { Day, Id, ItemType, SetAside, Timestamp, Trend } from '../model.ts';
import type { Result, Theirs } from '../refusal.ts';
import type { Rows, Table, TABLE_OF } from './tables.ts';

/**
 * Rows by id. An id that is not of the target's program finds nothing. An assertion comes with its gate, parent, seats
 * and links, a deliverable or decision with its approvals, and an activity with its deliverable.
 */
export type Needs = Partial<Record<(typeof TABLE_OF)[ItemType], Id[]>> & {
  /** The memberships at these addresses. */
  emails?: string[];
  /** The sub-assertions and the evidence of the assertions. */
  family?: boolean;
  /** The assertions that rest on the deliverables and decisions, or that those follow up. */
  dependants?: boolean;
  /** Everything in the target milestone. */
  gate?: boolean;
  /** What the target member can hand over, with those items. */
  holdings?: boolean;
};

export type SnapshotRequest = { id: Id; kind: ItemType | null; target: Id | null; needs: Needs };

export type User = { id: Id; email: string | null; display_name: string | null };

export type Snapshot = {
  user: User;
  now: Timestamp;
  today: Day;
  /** Set when the command's id is spent. A null result means that it was voided. */
  receipt: { result: Result | null; stale_gate: Id | null } | null;
  /** Null unless the caller is an active member of the target's program, or the target is their invitation. */
  program: { id: Id; revision: number } | null;
  me: Id | null;
  is_my_invitation: boolean;
  rows: { [T in Table]?: Rows[T][] };
  holdings: Holding[] | null;
  last_save: Pick<Theirs, 'by' | 'at' | 'is_mine'> | null;
  /** What only the log and the trend know of a gate. `was_contested` covers records, objections and concerns. */
  past: { set_aside: SetAside[]; trend: Trend; was_rated: boolean; was_contested: boolean } | null;
};
