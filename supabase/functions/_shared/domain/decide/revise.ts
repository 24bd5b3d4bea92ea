import { changedValues, isEmpty } from '../changes.ts';
import type { FieldValues, Id } from '../model.ts';
import type { Planner, Subject } from './planner.ts';
import type { RowSet } from './rowSet.ts';
import { logChanges } from './trail.ts';

/** Writes and logs the values that differ, under a new version. With none, it does nothing. */
export function revise<Row extends { id: Id; version: number }>(
  plan: Planner,
  set: RowSet<Row>,
  subject: Subject,
  values: Partial<NoInfer<Row>> & FieldValues,
): Row {
  const row = set.get(subject.item_id);
  const before: FieldValues = Object(row);
  const changes = changedValues(before, values);
  if (isEmpty(changes)) return row;
  logChanges(plan, subject, before, changes);
  return set.update(row.id, { ...row, ...changes, version: row.version + 1 });
}
