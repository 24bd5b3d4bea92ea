// What a decided command asks `commit_plan` to do. Guards, locks and gates all follow from the rule's writes.
import { isEmpty } from '../changes.ts';
import { GATE_LIMITS } from '../limits.ts';
import { groupBy } from '../lists.ts';
import type { Id } from '../model.ts';
import type { Refusal, Result } from '../refusal.ts';
import { present } from './checks.ts';
import type { LogEntry, Notice, Planner, Unlink } from './planner.ts';
import type { RowChange, RowSet } from './rowSet.ts';
import type { Snapshot } from './snapshot.ts';
import { GUARDING, type Rows, type RowSets, type Table, TABLE_OF, TABLES } from './tables.ts';

/** One table's share. Each guard is a row to lock, and the values that it must still have. */
export type Step = {
  table: Table;
  guards: { id: Id; match: object }[];
  inserts: object[];
  updates: { id: Id; changes: object }[];
  deletes: Id[];
};

/** What only the commit can tell, under its locks: that a gate has at most so many rows, or that a digest still holds. */
type Condition = { gate: Id | null; refusal: Refusal } & ({ table: Table; most: number } | { digest: string });

export type Plan = {
  command_id: Id;
  /** A plan that creates the program has no revision. */
  program: { id: Id; revision: number | null };
  actor: { id: Id; user_id: Id };
  exclusive: boolean;
  conditions: Condition[];
  steps: Step[];
  unlinks: Unlink[];
  gates: Id[];
  log: (LogEntry & { is_edit: boolean })[];
  notices: Notice[];
  result: Result;
};

/** Holds what a table's writes rest on, and says what else they call for. */
function guardWrites<T extends Table>(table: T, sets: RowSets): { exclusive: boolean; gates: Id[] } {
  const { holds, exclusive, gate } = GUARDING[table];
  const set: RowSet<Rows[T]> = sets[table];
  const changes = set.changes();
  for (const change of changes) {
    set.hold(change.row.id);
    holds(change, sets);
  }
  return { exclusive: changes.some(exclusive), gates: changes.flatMap(({ row }) => gate(row) ?? []) };
}

function stepFor<T extends Table>(table: T, sets: RowSets): Step {
  const set: RowSet<Rows[T]> = sets[table];
  const step: Step = { table, guards: [], inserts: [], updates: [], deletes: [] };
  for (const [id, columns] of set.held) {
    const row = present(set.loaded.get(id));
    const match = Object.fromEntries([...GUARDING[table].stamps, ...columns].map((column) => [column, row[column]]));
    step.guards.push({ id, match });
  }
  for (const { row, before, after } of set.changes()) {
    if (!before) step.inserts.push(row);
    else if (!after) step.deletes.push(row.id);
    else {
      const differing = Object.entries(after).filter(([column, value]) => value !== before[column as keyof Rows[T]]);
      if (!isEmpty(differing)) step.updates.push({ id: row.id, changes: Object.fromEntries(differing) });
    }
  }
  return step;
}

const OVERTAKEN: Refusal = { kind: 'conflict', message: 'Someone changed this after your preview was made.' };

/** Only growth needs room, so a gate that is already past a limit can still be worked on. */
function roomNeeded(sets: RowSets): Condition[] {
  return (['assertions', 'assessments'] as const).flatMap((table) => {
    const { most, message } = GATE_LIMITS[table];
    const changes: RowChange<{ milestone_id: Id }>[] = sets[table].changes();
    return [...groupBy(changes, ({ row }) => row.milestone_id)].flatMap<Condition>(([gate, inGate]) => {
      const growth = inGate.filter(({ after }) => after).length - inGate.filter(({ before }) => before).length;
      return growth > 0 ? { gate, table, most: most - growth, refusal: { kind: 'invalid', message } } : [];
    });
  });
}

export function planOf(command_id: Id, snapshot: Snapshot, planner: Planner, { id, version }: Result): Plan {
  const { user, unlinks, notices, previewed } = planner;
  const calls = TABLES.map((table) => guardWrites(table, planner));

  function isEdit({ item_type, item_id }: LogEntry): boolean {
    const set = planner[TABLE_OF[item_type]];
    return set.find(item_id)?.version !== set.loaded.get(item_id)?.version;
  }

  return {
    command_id,
    program: snapshot.program ?? { id: present(planner.programs.all()[0]).id, revision: null },
    actor: { id: snapshot.me ?? present(planner.memberships.where('user_id', user.id)[0]).id, user_id: user.id },
    exclusive: previewed !== null || unlinks.length > 0 || calls.some(({ exclusive }) => exclusive),
    conditions: [...(previewed ? [{ ...previewed, refusal: OVERTAKEN }] : []), ...roomNeeded(planner)],
    steps: TABLES.map((table) => stepFor(table, planner)).filter(
      (step) => step.guards.length + step.inserts.length > 0,
    ),
    unlinks,
    gates: [...new Set([...calls.flatMap(({ gates }) => gates), ...planner.unsettled])],
    log: planner.log.map((entry) => ({ ...entry, is_edit: isEdit(entry) })),
    notices,
    result: { id, version },
  };
}
