import type { Id } from '@domain/model';
import type { Change } from '../reads/overlay';
import { parseStored } from '../storage/parseStored';
import { type Entry, type Receipt, storedSchema, type Work } from './entry';

/** The outbox folder, read and sorted. */
export type Queue = {
  /** In sending order. */
  waiting: Entry[];
  /** Refused work. */
  parked: Entry[];
  receipts: ReadonlyMap<Id, Receipt>;
  /** Left on disk and never sent. */
  unreadable: { key: string; text: string }[];
};

export function readQueue(stored: readonly [key: string, text: string][]): Queue {
  const entries: Entry[] = [];
  const receipts = new Map<Id, Receipt>();
  const unreadable: Queue['unreadable'] = [];
  for (const [key, text] of stored) {
    const value = parseStored(storedSchema, text);
    if (!value) unreadable.push({ key, text });
    else if ('work' in value) entries.push({ ...value, key });
    else receipts.set(key, value);
  }

  entries.sort((a, b) => a.at - b.at);
  return {
    waiting: entries.filter((entry) => !entry.refusal),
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
  waiting.filter(({ withdrawn }) => !withdrawn).map((entry) => ({ ...entry, version: null }));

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

/** The work as it is sent. */
export function rebased({ receipts }: Queue, { work, follows }: Entry): Work {
  if (work.type === 'comment.add') return work;
  const followed = Math.max(work.version, ...follows.map((key) => receipts.get(key)?.produced ?? 0));
  return { ...work, version: ownVersion(receipts, work, followed) };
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
