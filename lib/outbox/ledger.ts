import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Id } from '@domain/model';
import type { Ports } from '../ports';
import type { Folder } from '../storage/disk';
import type { Entry, Receipt, Stored } from './entry';
import { entriesOf, type Queue, readQueue, rebased } from './queue';
import { folded, nextToFold, startingWithout } from './revise';

/** `stuck` says why the first waiting entry has not gone yet. */
export type OutboxState = Queue & { stuck: { key: Id; error: unknown; tries: number } | null };

export interface Ledger {
  state: StoreApi<OutboxState>;
  /** Runs one change of the folder at a time, on the folder as it is. `absorbed` is already in the cache. */
  change(step: (queue: Queue) => Promise<void>, absorbed?: Id): Promise<void>;
  write(entry: Entry | (Receipt & { key: Id })): Promise<void>;
  /** Takes work away that the server does not have. */
  drop(queue: Queue, key: Id): Promise<void>;
}

/** The outbox's folder. The disk is the truth: each step reads it first, so the app may die between any two writes. */
export async function openLedger(folder: Folder, absorb: Ports['absorb']): Promise<Ledger> {
  const known = new Map<string, Stored | null>();
  const read = async (): Promise<Queue> => readQueue(await folder.entries(), known);
  const write: Ledger['write'] = ({ key, ...value }) => {
    const text = JSON.stringify(value);
    known.set(text, JSON.parse(text));
    return folder.write(key, text);
  };
  const stored = await read();
  const state = createStore<OutboxState>(() => ({ ...stored, stuck: null }));
  let diskWork = Promise.resolve();

  async function readFolded(): Promise<Queue> {
    const queue = await read();
    const pair = nextToFold(queue);
    if (!pair) return queue;
    await write(folded(...pair));
    await folder.remove([pair[1].key]);
    return readFolded();
  }

  return {
    state,
    write,
    change(step, absorbed) {
      const done = diskWork.then(async () => {
        await step(await readFolded());
        const queue = await readFolded();
        for (const entry of entriesOf(state.getState())) {
          const sentElsewhere = entry.key !== absorbed && queue.receipts.get(entry.key);
          if (sentElsewhere) await absorb({ ...entry, work: rebased(queue, entry), version: sentElsewhere.produced });
        }
        state.setState(({ stuck }) => ({ ...queue, stuck: stuck?.key === queue.waiting[0]?.key ? stuck : null }));
      });
      diskWork = done.catch(() => {});
      return done;
    },
    async drop(queue, key) {
      const entries = entriesOf(queue);
      for (const dropped of entries.filter((entry) => entry.key === key)) {
        for (const later of entries.filter(({ follows }) => follows.includes(key)))
          await write(startingWithout(later, dropped));
      }
      await folder.remove([key]);
    },
  };
}
