import type { Intent } from '@domain/commands';
import type { Id } from '@domain/model';
import { type Refusal, refuse, Refused, type Reply } from '@domain/refusal';
import type { Courier, Origin } from './courier';
import { Failure, failedWith } from './failure';
import type { Entry, Work } from './outbox/entry';
import type { Outbox } from './outbox/outbox';
import { entryIn, ownVersion } from './outbox/queue';
import type { Ports } from './ports';

// On a bad signal a form stops waiting for its reply, and the edit carries on as Queued.
const FORM_WAIT_MS = 5_000;

export type NewWork = Pick<Entry, 'about' | 'base'> & { work: Intent<Work> };

/** `parked` means that the edit is kept under Needs attention. */
export type SaveOutcome = 'saved' | 'queued' | 'parked' | Refusal;

/** The three ways in which the app writes. Each throws a Failure when it cannot say that the work is kept. */
export interface Writer {
  /** Ratings and comments: done once they are on disk. */
  queue(entry: NewWork): Promise<void>;
  /**
   * Edit forms: waits for the reply while the server can be reached, so that a refusal meets the kept input. Once the
   * form is no longer open, the edit is the outbox's to keep.
   */
  save(entry: NewWork, isOpen?: () => boolean): Promise<SaveOutcome>;
  /** Online-only commands. They go after the queued work on the same item. */
  run(intent: Intent, origin: Origin): Promise<Reply>;
}

/** `refresh` reloads what is on screen. */
export function createWriter(outbox: Outbox, courier: Courier, ports: Ports, refresh: () => Promise<void>): Writer {
  const enqueue = (id: Id, entry: NewWork): Promise<void> => outbox.add({ ...entry, work: { ...entry.work, id } });

  async function afterQueuedWork(target: Id): Promise<void> {
    const blocked = (): boolean =>
      outbox.state
        .getState()
        .waiting.some(({ work, about }) => [work.target, ...Object.values(about)].includes(target));
    if (!blocked()) return;
    const onScreen = outbox.state.getState().waiting.flatMap(({ key, work }) => (work.target === target ? key : []));
    outbox.flush();
    await outbox.idle();
    if (blocked()) throw outbox.state.getState().stuck?.error ?? new Failure('offline');
    if (outbox.state.getState().parked.some(({ key }) => onScreen.includes(key)))
      refuse('conflict', 'This was not sent, because your change before it needs attention.');
  }

  /** An approver has seen their own edits, also those that were still queued. */
  function onOwnEdits(intent: Intent): Intent {
    if (intent.type !== 'approval.decide') return intent;
    const aim = { type: `${intent.item_type}.update`, target: intent.target };
    return { ...intent, version: ownVersion(outbox.state.getState().receipts, aim, intent.version) };
  }

  return {
    queue: (entry) => enqueue(ports.newId(), entry),

    async save(entry, isOpen = () => true) {
      const key = ports.newId();
      await enqueue(key, entry);
      if (ports.isOnline())
        await Promise.race([outbox.idle(), new Promise<void>((resolve) => ports.clock.after(FORM_WAIT_MS, resolve))]);

      const queue = outbox.state.getState();
      const stored = entryIn(queue, key);
      if (!stored) return queue.receipts.has(key) ? 'saved' : 'parked';
      if (!isOpen()) return stored.refusal ? 'parked' : 'queued';
      if (!stored.refusal && !(queue.stuck?.key === key && failedWith(queue.stuck.error, 'server'))) return 'queued';
      // The form still holds the input, and its draft is on disk.
      const outcome = await outbox.discard(key);
      if (outcome === 'saved') return outcome;
      if (!stored.refusal) throw new Failure(outcome === 'unknown' ? outcome : 'server');
      return stored.refusal;
    },

    async run(intent, origin) {
      async function ready(): Promise<Intent> {
        if ('target' in intent) await afterQueuedWork(intent.target);
        return onOwnEdits(intent);
      }
      const reply = await courier.run(intent, origin, ready).catch((error: unknown): Reply => {
        if (error instanceof Refused) return { ok: false, refusal: error.refusal };
        throw error;
      });
      // Reloading a deleted item would take its form off the screen. After a conflict, the news must be on it.
      if (reply.ok) void refresh();
      else if (reply.refusal.kind !== 'gone') await refresh();
      return reply;
    },
  };
}
