import { randomUUID } from 'expo-crypto';
import { type Intent, problemWith } from '@domain/commands';
import type { Id } from '@domain/model';
import type { Refusal, Reply } from '@domain/refusal';
import type { Api } from './api';
import { connection } from './connection';
import { Failure, failedWith } from './failure';
import type { Entry, Work } from './outbox/entry';
import type { Outbox } from './outbox/outbox';
import type { Reader } from './reader';

// On a bad signal a form stops waiting for its reply, and the edit carries on as Queued.
const FORM_WAIT_MS = 5_000;

export type NewWork = Pick<Entry, 'about' | 'base'> & { work: Intent<Work> };

/** The three ways in which the app writes. Each throws a Failure when nothing could be saved. */
export interface Writer {
  /** Ratings and comments: done once they are on disk. */
  queue(entry: NewWork): Promise<void>;
  /** Edit forms: waits for the reply while the server can be reached, so that a refusal meets the kept input. */
  save(entry: NewWork): Promise<'saved' | 'queued' | Refusal>;
  /** Online-only commands. `onDone` runs before the screen reloads, so that a deleted item's screen can close first. */
  run(intent: Intent, onDone?: () => void): Promise<Reply>;
}

export function createWriter(api: Api, outbox: Outbox, reader: Reader): Writer {
  // A command whose reply was lost keeps its id when it is tried again, and so acts once.
  const unanswered = new Map<string, Id>();

  const enqueue = (id: Id, entry: NewWork): Promise<void> => outbox.add({ ...entry, work: { ...entry.work, id } });

  async function afterQueuedWork(target: Id): Promise<void> {
    const blocked = (): boolean =>
      outbox.state
        .getState()
        .waiting.some(({ work, about }) => [work.target, ...Object.values(about)].includes(target));
    if (!blocked()) return;
    outbox.flush();
    await outbox.idle();
    if (blocked()) throw outbox.state.getState().stuck?.error ?? new Failure('offline');
  }

  return {
    queue: (entry) => enqueue(randomUUID(), entry),

    async save(entry) {
      const id = randomUUID();
      await enqueue(id, entry);
      if (!connection.getState().online) return 'queued';
      await Promise.race([outbox.idle(), new Promise((resolve) => setTimeout(resolve, FORM_WAIT_MS))]);

      const { receipts, parked, stuck } = outbox.state.getState();
      if (receipts.has(id)) return 'saved';
      const refusal = parked.find(({ work }) => work.id === id)?.refusal;
      if (!refusal && !(stuck?.id === id && failedWith(stuck.error, 'server'))) return 'queued';
      // The form still holds the input, and its draft is on disk.
      await outbox.discard(id);
      if (!refusal) throw new Failure('server');
      return refusal;
    },

    async run(intent, onDone) {
      const refusal = problemWith(intent);
      if (refusal) return { ok: false, refusal };
      if ('target' in intent) await afterQueuedWork(intent.target);

      const key = JSON.stringify(intent);
      const id = unanswered.get(key) ?? randomUUID();
      unanswered.set(key, id);
      const reply = await api.send({ ...intent, id });
      // After any other answered command, the same words are a new wish and not a retry.
      if (intent.type === 'milestone.rescore') unanswered.delete(key);
      else unanswered.clear();
      if (reply.ok) onDone?.();
      await reader.refresh();
      return reply;
    },
  };
}
