import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Id } from '@domain/model';
import type { Reply } from '@domain/refusal';
import type { Folder } from '../storage/disk';
import type { Entry, Receipt, Work } from './entry';
import { predecessors, type Queue, readQueue, rebased, spentReceipts } from './queue';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

export type OutboxPorts = {
  folder: Folder;
  /** Rejects when there was no answer, and the work is then sent again. */
  send(work: Work): Promise<Reply>;
  /** Puts accepted work into the cache. It may be called more than once for an entry. */
  absorb(entry: Entry, version: number): Promise<void>;
  /** Lets one browser tab send at a time. */
  exclusively(work: () => Promise<void>): Promise<void>;
  clock: { now(): number; after(ms: number, run: () => void): () => void };
};

/** `stuck` says why the first waiting entry has not gone yet. */
export type OutboxState = Queue & { stuck: { id: Id; error: unknown; tries: number } | null };

export interface Outbox {
  state: StoreApi<OutboxState>;
  /** Resolves once the work is on disk. */
  add(entry: Pick<Entry, 'work' | 'about' | 'base'>): Promise<void>;
  /** Sends an entry again, as it was or with its work revised. */
  retry(entry: Entry): Promise<void>;
  discard(id: Id): Promise<void>;
  /** Tries to send now, without waiting out the back-off. */
  flush(): void;
  /** Resolves when the sending under way has emptied the queue or met a failure. */
  idle(): Promise<void>;
  /** Takes in what another tab wrote. */
  reload(): Promise<void>;
  close(): void;
}

/** The disk is the truth: each step reads it first and ends in one write, so the app may die between any two. */
export async function openOutbox({ folder, send, absorb, exclusively, clock }: OutboxPorts): Promise<Outbox> {
  const stored = readQueue(await folder.entries());
  const state = createStore<OutboxState>(() => ({ ...stored, stuck: null }));
  let diskWork = Promise.resolve();
  let sending = Promise.resolve();
  let passQueued = false;
  let cancelRetry = (): void => {};
  let closed = false;

  const write = (id: Id, value: Entry | Receipt): Promise<void> => folder.write(id, JSON.stringify(value));

  /** Runs one change of the folder at a time, and shows the folder as it is afterwards. */
  function change(step: () => Promise<void>, absorbed?: Id): Promise<void> {
    const done = diskWork.then(async () => {
      await step();
      const queue = readQueue(await folder.entries());
      const { waiting, parked, stuck } = state.getState();
      for (const entry of [...waiting, ...parked]) {
        const sentElsewhere = entry.work.id !== absorbed && queue.receipts.get(entry.work.id);
        if (sentElsewhere) await absorb(entry, sentElsewhere.produced);
      }
      state.setState({ ...queue, stuck: stuck?.id === queue.waiting[0]?.work.id ? stuck : null });
    });
    diskWork = done.catch(() => {});
    return done;
  }

  const reload = (): Promise<void> => change(async () => {});

  async function sendOne(entry: Entry): Promise<void> {
    const { id } = entry.work;
    const reply = await send(rebased(state.getState(), entry));
    if (reply.ok) {
      await absorb(entry, reply.result.version);
      await change(() => write(id, { format: 1, at: clock.now(), produced: reply.result.version }), id);
    } else {
      await change(async () => {
        const discarded = !state.getState().waiting.some(({ work }) => work.id === id);
        if (!discarded) await write(id, { ...entry, refusal: reply.refusal });
      });
    }
  }

  async function sendAll(): Promise<void> {
    passQueued = false;
    cancelRetry();
    await reload();
    for (let next; !closed && (next = state.getState().waiting[0]);) await sendOne(next);
    await change(() => folder.remove(spentReceipts(state.getState(), clock.now())));
  }

  function backOff(error: unknown): void {
    const { waiting, stuck } = state.getState();
    if (closed || !waiting[0]) return;
    const tries = (stuck?.tries ?? 0) + 1;
    state.setState({ stuck: { id: waiting[0].work.id, error, tries } });
    cancelRetry = clock.after(Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), LONGEST_RETRY_MS), flush);
  }

  function flush(): void {
    if (closed || passQueued) return;
    passQueued = true;
    sending = sending.then(() => exclusively(sendAll)).catch(backOff);
  }

  return {
    state,
    add(entry) {
      const follows = predecessors(state.getState(), entry.work);
      return change(async () => {
        const { waiting, parked } = readQueue(await folder.entries());
        const at = Math.max(clock.now(), ...[...waiting, ...parked].map((earlier) => earlier.at + 1));
        await write(entry.work.id, { ...entry, format: 1, at, follows });
      }).then(flush);
    },
    retry: (entry) =>
      change(async () => {
        if (entry.refusal) await write(entry.work.id, { ...entry, refusal: undefined });
      }).then(flush),
    discard: (id) => change(() => folder.remove([id])).then(flush),
    flush,
    idle: () => sending,
    reload,
    close() {
      closed = true;
      cancelRetry();
    },
  };
}
