import type { Id } from '@domain/model';
import { parseStored } from '../storage/parseStored';
import { type Entry, type Receipt, storedSchema, type Work } from './entry';

/** The outbox folder, read and sorted. */
export type Queue = {
  /** In sending order. */
  waiting: Entry[];
  /** Refused work, and later work on the same item. */
  parked: Entry[];
  receipts: ReadonlyMap<Id, Receipt>;
  /** Left on disk and never sent. */
  unreadable: { id: string; text: string }[];
};

export function readQueue(stored: readonly [id: string, text: string][]): Queue {
  const entries: Entry[] = [];
  const receipts = new Map<Id, Receipt>();
  const unreadable: Queue['unreadable'] = [];
  for (const [id, text] of stored) {
    const value = parseStored(storedSchema, text);
    if (!value) unreadable.push({ id, text });
    else if ('work' in value) entries.push(value);
    else receipts.set(id, value);
  }

  entries.sort((a, b) => a.at - b.at);
  const refused = new Set(entries.filter((entry) => entry.refusal).map((entry) => entry.work.id));
  const isParked = (entry: Entry): boolean => [entry.work.id, ...entry.follows].some((id) => refused.has(id));
  return {
    waiting: entries.filter((entry) => !isParked(entry)),
    parked: entries.filter(isParked),
    receipts,
    unreadable,
  };
}

/** The waiting work that new work builds on. Comments build on nothing. */
export const predecessors = ({ waiting }: Queue, { type, target }: Work): Id[] =>
  waiting.flatMap(({ work }) =>
    type !== 'comment.add' && work.type === type && work.target === target ? [work.id] : [],
  );

/** The work as it is sent: on the version that its own predecessors produced, and so never on a colleague's. */
export function rebased({ receipts }: Queue, { work, follows }: Entry): Work {
  if (work.type === 'comment.add') return work;
  return { ...work, version: Math.max(work.version, ...follows.map((id) => receipts.get(id)?.produced ?? 0)) };
}

// Long enough for another tab to see that the entry was sent.
const RECEIPT_KEPT_MS = 60_000;

export function spentReceipts({ waiting, parked, receipts }: Queue, now: number): Id[] {
  const needed = new Set([...waiting, ...parked].flatMap((entry) => entry.follows));
  return [...receipts].filter(([id, { at }]) => !needed.has(id) && now - at > RECEIPT_KEPT_MS).map(([id]) => id);
}
