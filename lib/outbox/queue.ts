import { without } from '@domain/lists';
import type { Id } from '@domain/model';
import type { Change } from '../reads/overlay';
import { parseStored } from '../storage/parseStored';
import { type Entry, isInDoubt, type Receipt, type Stored, storedSchema, type Work } from './entry';

/** The outbox folder, read and sorted. */
export type Queue = {
  /** In sending order. What may already be saved comes first, so that retried work cannot overtake it. */
  waiting: Entry[];
  /** Refused work. */
  parked: Entry[];
  receipts: ReadonlyMap<Id, Receipt>;
  /** Left on disk and never sent. */
  unreadable: { key: string; text: string }[];
};

/** `known` keeps the value of each stored text from one reading to the next, so that a long queue is checked once. */
export function readQueue(stored: readonly [key: string, text: string][], known: Map<string, Stored | null>): Queue {
  const entries: Entry[] = [];
  const receipts = new Map<Id, Receipt>();
  const unreadable: Queue['unreadable'] = [];
  for (const [key, text] of stored) {
    const value = known.get(text) ?? parseStored(storedSchema, text);
    known.set(text, value);
    if (!value) unreadable.push({ key, text });
    else if ('work' in value) entries.push({ ...value, key });
    else receipts.set(key, value);
  }

  for (const text of without([...known.keys()], stored.flat())) known.delete(text);

  entries.sort((a, b) => a.at - b.at);
  return {
    waiting: [...entries.filter(isInDoubt), ...entries.filter(({ unsent, refusal }) => unsent && !refusal)],
    parked: entries.filter((entry) => entry.refusal),
    receipts,
    unreadable,
  };
}

export const entriesOf = ({ waiting, parked }: Queue): Entry[] => [...parked, ...waiting];

export const entryIn = (queue: Queue, key: Id): Entry | undefined =>
  entriesOf(queue).find((entry) => entry.key === key);

/** What screens show as Queued. */
export const queuedChanges = (waiting: readonly Entry[]): Change[] =>
  waiting
    .filter(({ withdrawn }) => !withdrawn)
    .sort((a, b) => a.at - b.at)
    .map((entry) => ({ ...entry, version: null }));

type Aim = { type: string; target: Id };

/** Whether one piece of work builds on another. Comments build on nothing. */
export const sameAim = (a: Aim, b: Aim): boolean =>
  a.type !== 'comment.add' && a.type === b.type && a.target === b.target;

/** Where this device's own saves have taken an item from a version. It never passes a colleague's. */
export function ownVersion(receipts: Queue['receipts'], aim: Aim, version: number): number {
  const step = [...receipts.values()].find(
    ({ on, produced }) => on && sameAim(on, aim) && on.version === version && produced > version,
  );
  return step ? ownVersion(receipts, aim, step.produced) : version;
}

/** The work as it is sent, or as it was once it is saved. */
export function rebased({ receipts }: Queue, { key, work, follows }: Entry): Work {
  if (work.type === 'comment.add') return work;
  // A rating replaces the whole of the one before it. A receipt of release 0.1.0 does not say what it was made on.
  const followed = follows
    .flatMap((earlier) => receipts.get(earlier) ?? [])
    .filter(({ on }) => !on || work.type === 'assertion.rate');
  const start = Math.max(work.version, ...followed.map(({ produced }) => produced));
  return { ...work, version: receipts.get(key)?.on?.version ?? ownVersion(receipts, work, start) };
}

// Long enough for another tab to see that the entry was sent.
const RECEIPT_KEPT_MS = 60_000;

export function spentReceipts(queue: Queue, now: number): Id[] {
  const isNeeded = (key: Id, { on }: Receipt): boolean =>
    entriesOf(queue).some(({ work, follows }) => follows.includes(key) || (on && sameAim(on, work)));
  return [...queue.receipts]
    .filter(([key, receipt]) => now - receipt.at > RECEIPT_KEPT_MS && !isNeeded(key, receipt))
    .map(([key]) => key);
}
