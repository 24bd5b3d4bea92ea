import type { Command } from '../domain/commands.ts';
import { decide, snapshotRequest } from '../domain/decide/decide.ts';
import { groupBy } from '../domain/lists.ts';
import { scoreOf } from '../domain/readiness.ts';
import { type Reply, VOIDED } from '../domain/refusal.ts';
import { deliver, type PushSender } from './deliver.ts';
import type { Store } from './store.ts';

export type Services = { store: Store; push: PushSender };

const MAX_ATTEMPTS = 25;
const JITTER_MS = 20;

const newId = (): string => crypto.randomUUID();

/** Loads, decides and commits, and starts again when the rows moved in between. */
export async function runCommand(
  services: Services,
  token: string,
  command: Command,
): Promise<Reply | 'signed-out' | 'busy'> {
  const { store, push } = services;

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    if (attempt > 1) await new Promise((resolve) => setTimeout(resolve, Math.random() * JITTER_MS * attempt));
    const snapshot = await store.load(token, snapshotRequest(command));
    if (!snapshot) return 'signed-out';

    if (snapshot.receipt) {
      const { result, stale_gate: target } = snapshot.receipt;
      // The first run may have died between its commit and its score.
      if (target) await runCommand(services, token, { id: newId(), type: 'milestone.rescore', target });
      return result ? { ok: true, result } : { ok: false, refusal: VOIDED };
    }

    const decision = decide(command, snapshot, newId);
    if ('refusal' in decision) return { ok: false, refusal: decision.refusal };

    const { plan } = decision;
    const commit = await store.commit(plan);
    if ('stale' in commit) continue;
    if ('refusal' in commit) return { ok: false, refusal: commit.refusal };

    const scores = commit.gates.map(({ seats, ...revision }) => ({ ...revision, ...scoreOf(seats) }));
    const scored = scores.length > 0 ? await store.storeScores(plan.program.id, scores) : { pushes: [] };
    const byPerson = groupBy([...commit.pushes, ...scored.pushes], ({ user_id }) => user_id);
    const onePerPerson = [...byPerson.values()].flatMap((pushes) => pushes.slice(0, 1));
    deliver(push, onePerPerson);
    return { ok: true, result: plan.result };
  }
  return 'busy';
}
