// What an edit form decides, apart from how it is drawn.
import { changedValues, compareEdits, isEmpty, pickValues } from '@domain/changes';
import type { Intent } from '@domain/commands';
import { type Consent, type Consequences, consentProblem, NO_CONSEQUENCES } from '@domain/consent';
import { without } from '@domain/lists';
import type { FieldValues, Id } from '@domain/model';
import { CHANGED_BY_SOMEONE_ELSE, type Refusal } from '@domain/refusal';
import type { About, Edit } from './outbox/entry';
import { type Change, previewOf } from './reads/overlay';
import { type Base, type Drafts, subjectOfDraft } from './storage/drafts';
import type { NewWork, SaveOutcome } from './writer';

/** `base` is what the input stands on, `newest` what untouched fields show, and `input` what differs from that. */
export type Footing<Changes = FieldValues> = { base: Base; newest: FieldValues; input: Partial<Changes> };

/**
 * For a form that was begun on one state of an item, now that the screen has it as `current`. Only a change to a
 * touched field is left for "Changed by someone else".
 */
export function footingOf<Typed extends FieldValues>(
  begun: Base | undefined,
  current: Base,
  typed: Typed,
): Footing<Typed> {
  if (begun && begun.version > current.version)
    return { base: begun, newest: begun.values, input: changedValues(begun.values, typed) };
  const input = changedValues(current.values, typed);
  const clashing =
    begun && begun.version < current.version ? compareEdits(begun.values, typed, current.values).both.flat() : [];
  if (!begun || clashing.length === 0) return { base: current, newest: current.values, input };
  // Their Complete would lock the form at 100%, and hide a typed percentage.
  const tied = pickValues(begun.values, without(clashing, Object.keys(typed)));
  return { base: begun, newest: { ...current.values, ...tied }, input };
}

/** The draft of a form that holds `values`. A field stands on the value that it showed when it was first touched. */
export function draftOf(
  { base, newest }: Footing,
  typedBefore: FieldValues,
  values: FieldValues,
): { base: Base; values: FieldValues } {
  const typed = changedValues(newest, values);
  const newlyTouched = without(Object.keys(typed), Object.keys(typedBefore));
  return { values: typed, base: { ...base, values: { ...base.values, ...pickValues(newest, newlyTouched) } } };
}

/** Moves drafts on to an edit that this device has saved, so that they never take it for someone else's. */
export function followOwnEdit(drafts: Drafts, { work, version }: Change): void {
  if (!('changes' in work) || version === null) return;
  for (const [key, { base }] of drafts.state.getState()) {
    if (subjectOfDraft(key) === work.target && base?.version === work.version)
      drafts.type(key, { base: { version, values: { ...base.values, ...work.changes } } });
  }
}

/** An item as a screen has it, and how it is edited. */
export type Editable<Changes> = {
  about: About;
  item: { id: Id; version: number };
  /** All of the item's editable values as they are now, also those that the form does not show. */
  values: FieldValues;
  work(edit: { target: Id; version: number; changes: Changes }): Intent<Edit>;
  check?(changes: Changes): Refusal | null;
  /** What the edit would take away, as far as the screen knows. */
  consequences?(change: Change): Consequences;
};

export type Attempt<Changes> = { from: Base; changes: Changes; given: Consent };

export const consequencesOf = <Changes>(
  { item, work, consequences }: Editable<Changes>,
  changes: Changes,
): Consequences =>
  consequences?.(previewOf(work({ target: item.id, version: item.version, changes }))) ?? NO_CONSEQUENCES;

/** Saves an edit, unless the screen can already tell that the server would refuse it. */
export async function submitEdit<Changes extends FieldValues>(
  editable: Editable<Changes>,
  { from, changes, given }: Attempt<Changes>,
  save: (entry: NewWork) => Promise<SaveOutcome>,
): Promise<SaveOutcome | 'unchanged'> {
  const { about, item, values, work, check } = editable;
  if (isEmpty(changes)) return 'unchanged';
  if (from.version < item.version && !isEmpty(changedValues(values, from.values))) {
    const theirs = { version: item.version, values, by: null, at: null };
    return { kind: 'conflict', message: CHANGED_BY_SOMEONE_ELSE, theirs };
  }
  const edit = work({ target: item.id, version: Math.max(from.version, item.version), changes });
  return (
    check?.(changes) ??
    consentProblem(given, consequencesOf(editable, changes)) ??
    save({ about, base: from.values, work: { ...edit, ...given } })
  );
}
