// What a row does to the item that it stands for.
import { approvalsAfterEdit } from '@domain/approvals';
import { changedValues, isEmpty, pickValues } from '@domain/changes';
import { type Taken, takenAway, type Viewer } from '@domain/consent';
import { editDeliverable, isCommitmentField, percentProblem, storedValues } from '@domain/deliverable';
import { without } from '@domain/lists';
import type { Approval, FieldValues } from '@domain/model';
import { counted } from '../format';
import type { Item } from './items';
import { tidied } from './table';

export type Effect = {
  changes: FieldValues;
  /** The file's values for fields that someone set by hand. They are among the changes only if the lead takes them. */
  contested: FieldValues;
  /** The verdicts that it resets. */
  taken: Taken[];
  notes: string[];
  problem?: string;
};

const PROGRESS = ['working_status', 'pct_complete'];

/** A list of people only grows, and text does not differ by its line ends alone. */
export function differences({ values: stored }: Item, values: FieldValues): FieldValues {
  const merged = Object.entries(values).map(([field, value]) => {
    const held = stored[field];
    if (Array.isArray(held) && Array.isArray(value)) return [field, [...new Set([...held, ...value])].sort()];
    return [field, typeof held === 'string' && held !== value && tidied(held) === tidied(String(value)) ? held : value];
  });
  return changedValues(stored, Object.fromEntries(merged));
}

function setByHand({ by_hand, values }: Item, differing: FieldValues): string[] {
  // Complete means 100%, so one side's Complete cannot stand beside the other side's percentage.
  const isTied =
    [values, differing].some(({ working_status }) => working_status === 'Complete') &&
    PROGRESS.some((field) => by_hand.includes(field));
  return Object.keys(differing).filter((field) => by_hand.includes(field) || (isTied && PROGRESS.includes(field)));
}

function onDeliverable(
  deliverable: NonNullable<Item['deliverable']>,
  wanted: FieldValues,
  viewer: Viewer,
): Omit<Effect, 'contested'> {
  const { id: item_id, title, approvals, status, working_status } = deliverable;
  // An edit that names no status would resume a Rejected item as In progress.
  const resumes = status === 'Rejected' && Object.keys(wanted).some(isCommitmentField);
  const changes = resumes ? { working_status, ...wanted } : wanted;
  const edit = editDeliverable(deliverable, approvals, changes);
  const isIdle = isEmpty(changedValues(storedValues(deliverable, approvals), storedValues(edit.item, edit.votes)));
  return {
    changes: isIdle ? changedValues({}, pickValues(changes, ['reference', 'section'])) : changes,
    problem: percentProblem(deliverable, changes)?.message,
    notes: status === 'Approved' && edit.item.status !== status ? ['It will no longer be Approved.'] : [],
    taken: takenAway<never, Approval>(
      { approvals },
      { approvals: approvalsAfterEdit(approvals, edit, '') },
      { ...viewer, itemOf: () => ({ item_type: 'deliverable', item_id, title }) },
    ),
  };
}

function onAssertion({ own, subs }: NonNullable<Item['ratings']>, changes: FieldValues): Omit<Effect, 'contested'> {
  const marked = changes.statement ? own + subs : changes.guidance ? own : 0;
  const notes = marked > 0 ? [`${counted(marked, 'rating')} will be marked “changed since rated”.`] : [];
  return { changes, notes, taken: [] };
}

export function effectOf(item: Item, values: FieldValues, takesFile: boolean, viewer: Viewer): Effect {
  const differing = differences(item, values);
  const theirs = setByHand(item, differing);
  const changes = takesFile ? differing : pickValues(differing, without(Object.keys(differing), theirs));
  const unchanged = { changes, contested: pickValues(differing, theirs), taken: [], notes: [] };
  if (isEmpty(changes)) return unchanged;
  return {
    ...unchanged,
    ...(item.deliverable && onDeliverable(item.deliverable, changes, viewer)),
    ...(item.ratings && onAssertion(item.ratings, changes)),
  };
}
