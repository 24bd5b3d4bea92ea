// Everything that takes time in a simulation. Things happen one at a time, in an order that the seed decides.
import { setImmediate } from 'node:timers/promises';
import { Failure } from '@/lib/failure';

const FATES = ['slowRequests', 'lateRequests', 'lostRequests', 'doubledRequests', 'slowReplies', 'lostReplies'];

export function createNetwork(random, count) {
  const due = [];
  const delayed = [];
  const timers = new Set<() => void>();
  const takeDelayed = () => delayed.splice(random.below(delayed.length), 1)[0];

  const network = {
    faulty: true,
    now: 1e12,

    /** `serve` is what the server does. A late request reaches it after its sender has given up. */
    call(serve) {
      const fate = network.faulty && random.chance(0.4) ? count(random.pick(FATES)) : null;
      return new Promise((resolve, reject) => {
        const fail = () => reject(new Failure(random.chance(0.7) ? 'offline' : 'server'));
        async function arrive() {
          if (fate === 'doubledRequests') await serve();
          const reply = await serve();
          if (fate === 'lostReplies') fail();
          else if (fate === 'slowReplies') delayed.push(() => resolve(reply));
          else resolve(reply);
        }
        if (fate === 'lostRequests' || fate === 'lateRequests') due.push(fail);
        if (fate === 'slowRequests' || fate === 'lateRequests') delayed.push(arrive);
        else if (fate !== 'lostRequests') due.push(arrive);
      });
    },

    /** Someone reads a question, and the world may move on. */
    think: () => new Promise((resolve) => (random.chance(0.4) ? delayed : due).push(resolve)),

    /** Lets something that was delayed happen in the middle of a command. */
    async interrupt() {
      if (delayed.length === 0 || !random.chance(0.3)) return;
      count('races');
      await takeDelayed()();
    },

    after(_ms, run) {
      timers.add(run);
      return () => timers.delete(run);
    },

    async runDue() {
      for (await setImmediate(); due.length > 0; await setImmediate()) await due.shift()();
    },

    /** Says whether anything was waiting for time to pass. */
    async passTime() {
      network.now += random.below(30_000);
      const fired = [...timers].filter(() => !network.faulty || random.chance(0.25));
      for (const run of fired) timers.delete(run);
      due.push(...fired);
      while (delayed.length > 0 && (!network.faulty || random.chance(0.35))) due.push(takeDelayed());
      const waited = due.length > 0;
      await network.runDue();
      return waited;
    },
  };
  return network;
}
