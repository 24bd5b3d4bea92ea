// What a decided command asks `commit_plan` to do, and the pieces that it is built from.
import { changedValues, isEmpty } from '../changes.ts';
import type { DetailType, FieldValue, FieldValues, Id, ItemType, NotificationKind } from '../model.ts';
import type { Result } from '../refusal.ts';

export const TABLES = {
  program: 'programs',
  membership: 'memberships',
  milestone: 'milestones',
  assertion: 'assertions',
  deliverable: 'deliverables',
  decision: 'decisions',
  activity: 'activities',
} as const satisfies Record<ItemType, string>;

type Table = (typeof TABLES)[ItemType] | 'assessments' | 'assertion_links' | 'approvals' | 'gate_records';

export type Write =
  | { op: 'insert'; table: Table; rows: object[] }
  | { op: 'update'; table: Table; ids: Id[]; set: object }
  | { op: 'delete'; table: Table; ids: Id[] }
  | { op: 'unlink'; table: Table; item_type: ItemType; field: string; old_value: Id };

/** A row to lock, and the values that it must still have. Otherwise the command is decided again. */
export type Guard = { table: Table; id: Id; match: object };

export type LogEntry = {
  item_type: ItemType;
  item_id: Id;
  history_id: Id;
  field: string;
  old_value: string | null;
  new_value: string | null;
  subject: string | null;
};

export type Notice = { membership_id: Id; kind: NotificationKind; item_type: DetailType; item_id: Id; title: string };

export type Effects = {
  result: Result;
  /** Set by whatever takes a right or a row away: no other command of the program runs beside it. */
  exclusive?: boolean;
  /** In locking order: milestone, then item. */
  guards?: Guard[];
  writes?: Write[];
  log?: LogEntry[];
  notices?: Notice[];
  /** The milestone whose score this may move. */
  rescore?: Id | null;
};

export type Plan = Required<Effects> & {
  command_id: Id;
  program: { id: Id; revision: number | null };
  actor: { id: Id; user_id: Id };
  is_edit: boolean;
};

/** An item as the log names it. */
export type Logged = { type: ItemType; id: Id; history_id?: Id; subject?: string };
type Row = { id: Id };

const idsOf = (rows: readonly Row[]): Id[] => rows.map((row) => row.id);

export const insert = (table: Table, rows: object[]): Write[] =>
  rows.length > 0 ? [{ op: 'insert', table, rows }] : [];

export const update = (table: Table, rows: readonly Row[], set: object): Write[] =>
  rows.length > 0 ? [{ op: 'update', table, ids: idsOf(rows), set }] : [];

export const remove = (table: Table, rows: readonly Row[]): Write[] =>
  rows.length > 0 ? [{ op: 'delete', table, ids: idsOf(rows) }] : [];

/** Clears a reference wherever it stands, raising each item's version and logging the change. */
export const unlink = (type: ItemType, field: string, id: Id): Write => ({
  op: 'unlink',
  table: TABLES[type],
  item_type: type,
  field,
  old_value: id,
});

export const guard = <R extends Row>(table: Table, row: R, ...fields: (keyof R)[]): Guard => ({
  table,
  id: row.id,
  match: Object.fromEntries(fields.map((field) => [field, row[field]])),
});

const logText = (value: FieldValue | undefined): string | null =>
  value === null || value === undefined ? null : typeof value === 'string' ? value : JSON.stringify(value);

/** One entry for each field that differs. */
export const logChanges = (item: Logged, before: FieldValues, after: FieldValues): LogEntry[] =>
  Object.entries(changedValues(before, after)).map(([field, value]) => ({
    item_type: item.type,
    item_id: item.id,
    history_id: item.history_id ?? item.id,
    field,
    old_value: logText(before[field]),
    new_value: logText(value),
    subject: item.subject ?? null,
  }));

export const notify = (
  kind: NotificationKind,
  people: readonly (Id | null | undefined)[],
  item: { type: DetailType; id: Id },
  title: string,
): Notice[] =>
  people.flatMap((id) => (id ? [{ membership_id: id, kind, item_type: item.type, item_id: item.id, title }] : []));

/** Adds further effects after a command's main ones. */
export const combine = (main: Effects, ...others: Partial<Effects>[]): Effects =>
  others.reduce<Effects>(
    (all, next) => ({
      ...all,
      ...next,
      guards: [...(all.guards ?? []), ...(next.guards ?? [])],
      writes: [...(all.writes ?? []), ...(next.writes ?? [])],
      log: [...(all.log ?? []), ...(next.log ?? [])],
      notices: [...(all.notices ?? []), ...(next.notices ?? [])],
    }),
    main,
  );

/** Inserts an item and logs its first values. `unlogged` holds columns that are no part of its history. */
export const creation = (item: Logged, values: FieldValues, unlogged: object): Effects => ({
  result: { id: item.id, version: 1 },
  writes: insert(TABLES[item.type], [{ id: item.id, ...values, ...unlogged }]),
  log: logChanges(item, {}, { created: true, ...values }),
});

/** Writes and logs the values that differ, under a new version. With none, it does nothing. */
export function revision(
  item: Logged,
  version: number,
  before: FieldValues,
  after: FieldValues,
  unlogged = {},
): Effects {
  const changes = changedValues(before, after);
  if (isEmpty(changes) && isEmpty(unlogged)) return { result: { id: item.id, version } };
  return {
    result: { id: item.id, version: version + 1 },
    writes: update(TABLES[item.type], [item], { ...changes, ...unlogged, version: version + 1 }),
    log: logChanges(item, before, changes),
  };
}

export const deletion = (item: Logged, version: number, title: string): Effects => ({
  result: { id: item.id, version },
  exclusive: true,
  writes: remove(TABLES[item.type], [item]),
  log: logChanges(item, { deleted: title }, { deleted: null }),
});

export const noChange = ({ id, version }: Result): Effects => ({ result: { id, version } });
