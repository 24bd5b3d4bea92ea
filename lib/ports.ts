import type { Command } from '@domain/commands';
import type { Id } from '@domain/model';
import type { Reply, Result } from '@domain/refusal';
import type { NewComment } from './outbox/entry';
import type { Change } from './reads/overlay';

/** What the outbox and the writer need of the device and the server. */
export type Ports = {
  /** Rejects when no reply came, which leaves open whether the work was saved. */
  send(work: Command | NewComment): Promise<Reply>;
  /** The result of the work with this id, or null once the server has voided the id. It can reject too. */
  settle(id: Id): Promise<Result | null>;
  /** Puts saved work into the cache. It may be called more than once for the same work. */
  absorb(change: Change): Promise<void>;
  /** Tells the person what became of work whose outcome was not known at the time. */
  report(title: string, saved: boolean): void;
  isOnline(): boolean;
  newId(): Id;
  clock: { now(): number; after(ms: number, run: () => void): () => void };
};
