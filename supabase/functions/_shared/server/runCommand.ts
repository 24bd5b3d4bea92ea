import type { Command } from '../domain/commands.ts';
import { decide } from '../domain/decide/decide.ts';
import { situationRequest } from '../domain/decide/situation.ts';
import { scoreOf } from '../domain/readiness.ts';
import type { Reply } from '../domain/refusal.ts';
import { deliver, type PushSender } from './deliver.ts';
import type { Store } from './store.ts';

export type Services = { store: Store; push: PushSender };

const MAX_ATTEMPTS = 25;
const JITTER_MS = 20;

/** Loads, decides and commits, and starts again when the rows moved in between. */
export async function runCommand(
  services: Services,
  token: string,
  command: Command,
): Promise<Reply | 'signed-out' | 'busy'> {
  const { store, push } = services;
  let duplicates = 0;

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const situation = await store.load(token, situationRequest(command));
    if (!situation) return 'signed-out';

    if (situation.receipt) {
      // The first run may have died between its commit and its score.
      const target = situation.receipt.rescored_milestone_id;
      if (target) await runCommand(services, token, { id: crypto.randomUUID(), type: 'milestone.rescore', target });
      return { ok: true, result: situation.receipt.result };
    }

    const decision = decide(command, situation);
    if ('refusal' in decision) return { ok: false, refusal: decision.refusal };

    const commit = await store.commit(decision.plan);
    if ('result' in commit) {
      deliver(push, commit.pushes);
      if (commit.gate) {
        const { seats, ...revision } = commit.gate;
        deliver(push, (await store.storeScore({ ...revision, ...scoreOf(seats) })).pushes);
      }
      return { ok: true, result: commit.result };
    }

    // One duplicate can be a race, which the next load sees. A second means that the id is another row's.
    if (commit.duplicate && ++duplicates > 1) {
      return { ok: false, refusal: { kind: 'invalid', message: 'This id is already in use.', field: 'id' } };
    }
    await new Promise((resolve) => setTimeout(resolve, Math.random() * JITTER_MS * attempt));
  }
  return 'busy';
}
