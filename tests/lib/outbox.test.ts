import { expect, test } from 'vitest';
import { parseCommand } from '@domain/commands';
import { Failure } from '@/lib/failure';
import { openOutbox } from '@/lib/outbox/outbox';
import { openFolder } from '@/lib/storage/disk';
import { openDrafts } from '@/lib/storage/drafts';
import { memoryDisk } from '../support/disk';
import { runSchedule } from '../support/faultSchedule';
import { rounds } from '../support/rounds';
import format1 from './storedFormat1.json';

/** The server's contract: a repeated id returns the first result, and a stale version is refused. */
function modelServer(userId) {
  const versions = { deliverable: 1, assertion: 0 };
  const receipts = new Map();
  const applied = [];
  return {
    userId,
    ids: { deliverable: 'deliverable', assertion: 'assertion', program: 'program', seat: userId },
    applied: async () => applied,
    colleagueEdits: async () => applied.push(`colleague ${versions.deliverable++}`),
    settle: async (id) => receipts.get(id) ?? null,
    async send({ id, target, version, body, comment, changes }) {
      if (!receipts.has(id)) {
        if (!body && version !== versions[target])
          return { ok: false, refusal: { kind: 'conflict', message: 'Stale' } };
        applied.push(body ?? comment ?? changes.result);
        receipts.set(id, { id: target, version: body ? 1 : ++versions[target] });
      }
      return { ok: true, result: receipts.get(id) };
    },
  };
}

test('10,000 fault schedules lose, double and reorder nothing', async () => {
  const totals = {};
  for (let seed = 1; seed <= rounds(10_000); seed++) {
    const tally = await runSchedule(seed, [modelServer('first'), modelServer('second')]);
    for (const [name, count] of Object.entries(tally)) totals[name] = (totals[name] ?? 0) + count;
  }
  expect(Object.entries(totals).filter(([, count]) => count < rounds(2_000))).toEqual([]);
}, 600_000);

function storedBy(release) {
  const disk = memoryDisk({
    stored: new Map(Object.entries(release).map(([key, value]) => [key, JSON.stringify(value)])),
  });
  return { disk, folder: (name) => openFolder(disk, 'user', name, () => true) };
}

function outboxOn(folder, send, after = () => () => {}) {
  const ports = { send, absorb: async () => {}, isOnline: () => true, clock: { now: () => 0, after } };
  return openOutbox(folder('outbox'), ports, (work) => work());
}

test('work and drafts stored in format 1 open whole, and the server still takes the work', async () => {
  const { disk, folder } = storedBy(format1);
  disk.stored.set('readymile:user:outbox:torn', '{"format":1,"work":{"body":"half a');
  const sent = [];
  const outbox = await outboxOn(folder, async (work) => ({ ok: true, result: { version: sent.push(work) } }));
  outbox.flush();
  await outbox.idle();

  expect(sent).toMatchObject([
    { value: 'Concerns' },
    { body: 'A remark' },
    { changes: { pct_complete: 80 }, version: 4 },
  ]);
  expect([sent[0], sent[2]].map(parseCommand)).toEqual([{ command: sent[0] }, { command: sent[2] }]);
  expect(outbox.state.getState()).toMatchObject({
    parked: [{ work: { changes: { name: 'Cutover' } } }],
    unreadable: [{ key: 'torn' }],
  });
  expect(disk.stored.has('readymile:user:outbox:torn')).toBe(true);
  expect((await openDrafts(folder('drafts'))).get('commitment:item')).toMatchObject({
    values: { actual_effort_h: '1,' },
    base: { version: 3 },
  });
});

test('failing work is tried for ever, with a capped back-off', async () => {
  const delays = [];
  const outbox = await outboxOn(
    storedBy(format1).folder,
    () => Promise.reject(new Failure('server')),
    (ms) => (delays.push(ms), () => {}),
  );
  for (let round = 0; round < 8; round++) {
    outbox.flush();
    await outbox.idle();
  }
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000, 30_000]);
  expect(outbox.state.getState().waiting).toHaveLength(3);
});
