// What a rule works on: the snapshot's rows, to read and change, and the log entries and notices that go with them.
import type { DetailType, Id, ItemType, Membership } from '../model.ts';
import type { NotificationKind } from '../push.ts';
import { RowSet } from './rowSet.ts';
import type { Snapshot } from './snapshot.ts';
import { type Rows, type RowSets, TABLES } from './tables.ts';

/** An item, as the log and notifications name it. */
export type Subject = {
  item_type: ItemType;
  item_id: Id;
  /** The item whose screen shows it: an activity's deliverable, a sub-assertion's parent, or else itself. */
  history_id: Id;
  /** The gate whose history shows it too. */
  milestone_id: Id | null;
  title: string;
  /** The member whose seat an entry is about. */
  seat_id?: Id;
};

export type LogEntry = Subject & {
  changes: [field: string, before: string | null, after: string | null][];
  detail?: object;
};

export type Notice = Pick<Subject, 'item_id' | 'milestone_id' | 'title'> & {
  membership_id: Id;
  kind: NotificationKind;
  item_type: DetailType;
  /** Of notices with the same key, a person gets only the first. */
  once_key?: string;
};

/** Clears a reference wherever it stands in the program, raising each item's version and logging the change. */
export type Unlink = { item_type: 'deliverable' | 'decision' | 'activity'; field: string; id: Id };

export type Planner = RowSets &
  Pick<Snapshot, 'user' | 'now' | 'today' | 'is_my_invitation' | 'holdings' | 'last_save' | 'past'> & {
    /** Both refuse the command unless its author is an active member. */
    readonly me: Membership;
    readonly program: Rows['programs'];
    log: LogEntry[];
    notices: Notice[];
    unlinks: Unlink[];
    /** Gates whose standing changed although none of their rows did. */
    unsettled: Set<Id>;
    /** Set by an import: the digest that the items of its gate or program must still have. */
    previewed: { gate: Id | null; digest: string } | null;
  };

export function plannerOn(snapshot: Snapshot, newId: () => Id): Planner {
  const { rows, me, program, ...facts } = snapshot;
  const sets = Object.fromEntries<unknown>(
    TABLES.map((table) => [table, new RowSet<{ id: Id }>(rows[table] ?? [], newId)]),
  ) as RowSets;
  return {
    ...facts,
    ...sets,
    get me() {
      return sets.memberships.get(me);
    },
    get program() {
      return sets.programs.get(program?.id);
    },
    log: [],
    notices: [],
    unlinks: [],
    unsettled: new Set(),
    previewed: null,
  };
}
