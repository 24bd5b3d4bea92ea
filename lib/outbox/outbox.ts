import type { StoreApi } from 'zustand/vanilla';
import type { Id } from '@domain/model';
import type { Refusal, Result } from '@domain/refusal';
import { Failure } from '../failure';
import type { Ports } from '../ports';
import type { Folder } from '../storage/disk';
import { type Entry, isInDoubt } from './entry';
import { openLedger, type OutboxState } from './ledger';
import { entriesOf, entryIn, rebased, sameAim, spentReceipts } from './queue';
import { needsNoAnswer, overTheirs, superseded } from './revise';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

export interface Outbox {
  state: StoreApi<OutboxState>;
  /** Resolves once the work is on disk. Its id becomes the entry's key. */
  add(entry: Pick<Entry, 'work' | 'about' | 'base'>): Promise<void>;
  /** Sends an entry again, as it was or with its work revised. */
  retry(entry: Entry): Promise<void>;
  /** Says what became of the work. While that is unknown, the entry stays and is reported on later. */
  discard(key: Id): Promise<'discarded' | 'saved' | 'unknown'>;
  /** Tries to send now, without waiting out the back-off. */
  flush(): void;
  /** Resolves when the sending under way has emptied the queue or met a failure. */
  idle(): Promise<void>;
  /** Takes in what another tab wrote. */
  reload(): Promise<void>;
  close(): void;
}

/** `exclusively` lets one browser tab send at a time. */
export async function openOutbox(
  folder: Folder,
  { send, settle, absorb, report, isOnline, newId, clock }: Ports,
  exclusively: (work: () => Promise<void>) => Promise<void>,
): Promise<Outbox> {
  const { state, change, write, drop } = await openLedger(folder, absorb);
  let sending = Promise.resolve();
  let passQueued = false;
  let cancelRetry = (): void => {};
  let closed = false;

  const reload = (): Promise<void> => change(async () => {});
  const sendAnew = (entry: Entry): Promise<void> =>
    write({ ...entry, work: { ...entry.work, id: newId() }, refusal: undefined, unsent: true });

  async function accept(entry: Entry, { version: produced }: Result): Promise<void> {
    const { key, at } = entry;
    const work = rebased(state.getState(), entry);
    await absorb({ ...entry, work, version: produced });
    await change(async (queue) => {
      const unsaved = entriesOf(queue).filter((other) => !isInDoubt(other) && sameAim(other.work, work));
      for (const older of unsaved.filter((other) => other.at < at)) {
        const rest = superseded(older, entry, produced);
        await (rest ? write(rest) : folder.remove([older.key]));
      }
      const on = 'version' in work ? { type: work.type, target: work.target, version: work.version } : undefined;
      await write({ key, format: 1, at: clock.now(), produced, on });
    }, key);
  }

  const park = ({ key }: Entry, refusal: Refusal): Promise<void> =>
    change(async (queue) => {
      const entry = entryIn(queue, key);
      if (entry?.withdrawn) await drop(queue, key);
      else if (entry)
        await (needsNoAnswer(entry, refusal)
          ? sendAnew(overTheirs({ ...entry, refusal }))
          : write({ ...entry, refusal }));
    });

  async function withdraw(entry: Entry): Promise<boolean> {
    const result = await settle(entry.work.id);
    await (result ? accept(entry, result) : change((queue) => drop(queue, entry.key)));
    return result !== null;
  }

  async function sendOne({ key, unsent }: Entry): Promise<void> {
    if (!isOnline()) throw new Failure('offline');
    await change(async (queue) => {
      const stored = entryIn(queue, key);
      if (stored?.unsent) await write({ ...stored, unsent: false });
    });
    const entry = state.getState().waiting.find((waiting) => waiting.key === key);
    if (!entry) return;
    if (entry.withdrawn) return report(entry.about.title, await withdraw(entry));

    const reply = await send(rebased(state.getState(), entry));
    // After a refusal, an earlier copy may still be on its way, and meet other data than this one did.
    const result = reply.ok ? reply.result : unsent ? null : await settle(entry.work.id);
    const discardedMeanwhile = entryIn(state.getState(), key)?.withdrawn;
    if (result) await accept(entry, result);
    else if (!reply.ok) await park(entry, reply.refusal);
    if (discardedMeanwhile) report(entry.about.title, result !== null);
  }

  async function sendAll(): Promise<void> {
    passQueued = false;
    cancelRetry();
    await reload();
    for (let next; !closed && (next = state.getState().waiting[0]);) await sendOne(next);
    await change((queue) => folder.remove(spentReceipts(queue, clock.now())));
  }

  function backOff(error: unknown): void {
    const { waiting, stuck } = state.getState();
    if (closed || !waiting[0]) return;
    const tries = (stuck?.tries ?? 0) + 1;
    state.setState({ stuck: { key: waiting[0].key, error, tries } });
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
      const follows = state.getState().waiting.flatMap(({ work, key }) => (sameAim(work, entry.work) ? key : []));
      return change((queue) => {
        const at = Math.max(clock.now(), ...entriesOf(queue).map((earlier) => earlier.at + 1));
        return write({ ...entry, key: entry.work.id, format: 1, at, follows, unsent: true });
      }).then(flush);
    },
    retry: (entry) =>
      change(async (queue) => {
        if (entryIn(queue, entry.key)?.refusal) await sendAnew(entry);
      }).then(flush),
    async discard(key) {
      await change(async (queue) => {
        const entry = entryIn(queue, key);
        if (entry && isInDoubt(entry)) await write({ ...entry, withdrawn: true });
        else if (!queue.receipts.has(key)) await drop(queue, key);
      });
      const doubted = entryIn(state.getState(), key);
      // Without a reply it stays withdrawn, and the next pass asks again.
      if (doubted) await withdraw(doubted).catch(() => {});
      flush();
      if (state.getState().receipts.has(key)) return 'saved';
      return entryIn(state.getState(), key) ? 'unknown' : 'discarded';
    },
    flush,
    idle: () => sending,
    reload,
    close() {
      closed = true;
      cancelRetry();
    },
  };
}
