// How entries change when they, or others on the same item, are refused, saved or discarded. Each can be done twice,
// because the app may die between the writes that carry it out.
import { changedValues, isEmpty, pickValues } from '@domain/changes';
import type { Consent } from '@domain/consent';
import { without } from '@domain/lists';
import type { FieldValues } from '@domain/model';
import { type Refusal, VOIDED } from '@domain/refusal';
import { type Entry, inputOf } from './entry';
import { entriesOf, type Queue, sameAim } from './queue';

/** Refused work on top of the version that won, with the changes that its author still wants. */
export function overTheirs(entry: Entry, changes = inputOf(entry.work)): Entry {
  const { work, refusal } = entry;
  if (!refusal?.theirs || work.type === 'comment.add') return entry;
  const { version, values } = refusal.theirs;
  if (work.type === 'assertion.rate') return { ...entry, work: { ...work, version } };
  return { ...entry, base: values, work: { ...work, version, changes } };
}

export const withConsent = (entry: Entry, consent: Consent): Entry => ({
  ...entry,
  work: { ...entry.work, ...consent },
});

/** Whether a refusal leaves its author nothing to decide: the id was spent, or the item has the values that they saw. */
export const needsNoAnswer = ({ base }: Entry, { theirs, message }: Refusal): boolean =>
  message === VOIDED.message ||
  (base !== undefined && theirs !== undefined && isEmpty(changedValues(theirs.values, base)));

/** A refused entry, and a later one that can only be resolved together with it. */
export function nextToFold(queue: Queue): [Entry, Entry] | undefined {
  for (const first of queue.parked) {
    const won = first.refusal?.theirs?.version ?? 0;
    const [later] = entriesOf(queue)
      .filter(({ work, at }) => at > first.at && sameAim(work, first.work))
      .filter(
        ({ work, follows, unsent, refusal }) =>
          follows.includes(first.key) || ((unsent || refusal) && 'version' in work && work.version < won),
      )
      .sort((a, b) => a.at - b.at);
    if (later) return [first, later];
  }
  return undefined;
}

export function folded(first: Entry, { work: later }: Entry): Entry {
  const { work } = first;
  if (work.type === 'assertion.rate' && later.type === 'assertion.rate')
    return { ...first, work: { ...later, version: work.version } };
  if (!('changes' in work && 'changes' in later)) return first;
  const changes: FieldValues = { ...work.changes, ...later.changes };
  const consent = {
    shown: [...new Set([...(work.shown ?? []), ...(later.shown ?? [])])],
    reason: later.reason || work.reason,
    accept_approval: later.accept_approval || work.accept_approval,
  };
  return { ...first, work: { ...work, ...consent, changes } };
}

/** What is left of a refused entry once its author has saved something newer on the same item. */
export function superseded(refused: Entry, newer: Entry, version: number): Entry | null {
  const { work, refusal } = refused;
  const saved = inputOf(newer.work);
  if (!('changes' in work)) return null;
  const changes = pickValues(work.changes, without(Object.keys(work.changes), Object.keys(saved)));
  if (isEmpty(changes)) return null;
  const theirs = refusal?.theirs && { ...refusal.theirs, version, values: { ...newer.base, ...saved } };
  return {
    ...refused,
    base: { ...refused.base, ...saved },
    work: { ...work, changes },
    refusal: refusal && { ...refusal, theirs },
  };
}

/** A later edit that started from one which is now discarded. */
export function startingWithout(later: Entry, { base, work }: Entry): Entry {
  return base ? { ...later, base: { ...later.base, ...pickValues(base, Object.keys(inputOf(work))) } } : later;
}
