// What a change leaves behind: entries in the log, and notices to the people whom it concerns.
import { changedValues } from '../changes.ts';
import type { DetailType, FieldValue, FieldValues, Id, ItemType } from '../model.ts';
import type { NotificationKind } from '../push.ts';
import type { LogEntry, Planner, Subject } from './planner.ts';
import type { Rows, TABLE_OF } from './tables.ts';

type About<Type extends ItemType> = Subject & { item_type: Type };

const own = <Type extends ItemType>(item_type: Type, id: Id, title: string): About<Type> => ({
  item_type,
  item_id: id,
  history_id: id,
  milestone_id: null,
  title,
});

export const about: { [Type in ItemType]: (row: Rows[(typeof TABLE_OF)[Type]]) => About<Type> } = {
  program: ({ id, name }) => own('program', id, name),
  membership: ({ id }) => own('membership', id, ''),
  milestone: ({ id, name }) => ({ ...own('milestone', id, name), milestone_id: id }),
  assertion: ({ id, statement, milestone_id, parent_assertion_id }) => ({
    ...own('assertion', id, statement),
    history_id: parent_assertion_id ?? id,
    milestone_id,
  }),
  deliverable: ({ id, title }) => own('deliverable', id, title),
  decision: ({ id, question }) => own('decision', id, question),
  activity: ({ id, name, deliverable_id }) => ({ ...own('activity', id, name), history_id: deliverable_id }),
};

const logText = (value: FieldValue | undefined): string | null =>
  value === null || value === undefined ? null : typeof value === 'string' ? value : JSON.stringify(value);

/** Logs each field that differs. */
export function logChanges(plan: Planner, subject: Subject, before: FieldValues, after: FieldValues): void {
  const changes = Object.entries(changedValues(before, after)).map<LogEntry['changes'][number]>(([field, value]) => [
    field,
    logText(before[field]),
    logText(value),
  ]);
  if (changes.length > 0) plan.log.push({ ...subject, changes });
}

/** An import leaves the first values out: they would be most of its work, and a later change logs what it replaces. */
export const logCreation = (plan: Planner, subject: Subject, values: FieldValues): void =>
  logChanges(plan, subject, {}, { created: true, ...(!plan.previewed && values) });

export const logDeletion = (plan: Planner, subject: Subject): void =>
  logChanges(plan, subject, { deleted: subject.title }, { deleted: null });

export function notify(
  plan: Planner,
  kind: NotificationKind,
  people: readonly (Id | null | undefined)[],
  { item_type, item_id, milestone_id, title }: About<DetailType>,
  once_key?: string,
): void {
  for (const membership_id of new Set(people)) {
    if (membership_id) plan.notices.push({ membership_id, kind, item_type, item_id, milestone_id, title, once_key });
  }
}
