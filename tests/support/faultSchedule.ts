// One seeded life story of a phone: two accounts save work through the real outbox while everything around it fails.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { seededRandom } from '@/dev/random';
import { Failure } from '@/lib/failure';
import { openOutbox } from '@/lib/outbox/outbox';
import { openFolder } from '@/lib/storage/disk';
import { memoryDisk } from './disk';

const STEPS = 14;
const FAILURES = ['offline', 'server', 'signed-out'];

const textOf = (work) => work.body ?? work.comment ?? work.changes.result;

function newWork(random, { ids, versions }, text) {
  const on = (target) => ({ id: randomUUID(), target, version: versions.get(target) });
  return random.pick([
    { ...on(ids.deliverable), type: 'deliverable.update', changes: { result: text } },
    {
      ...on(ids.assertion),
      type: 'assertion.rate',
      value: 'Concerns',
      comment: text,
      seen: { statement: 1, evidence: {} },
    },
    {
      id: randomUUID(),
      target: ids.deliverable,
      type: 'comment.add',
      parent_type: 'deliverable',
      program_id: ids.program,
      membership_id: ids.seat,
      body: text,
    },
  ]);
}

/** Starts the app. It can die before or after any call to the disk, the cache or the server, and then never resumes. */
function launch(phone, account) {
  const { random, tally } = phone;
  const life = { account, dead: false, timers: new Set() };
  const ended = new Promise((resolve) => (life.end = resolve));
  life.unlessKilled = (work) => Promise.race([work, ended]);
  const fault = (name, odds) => phone.faulty && random.chance(odds) && ++tally[name];

  async function mayDie() {
    if (!life.dead && fault('kills', 0.008)) life.dead = true;
    if (life.dead) await new Promise(() => life.end());
  }

  async function around(step) {
    await mayDie();
    const result = await step();
    await mayDie();
    return result;
  }

  async function send(work) {
    assert(
      account.saved.some(({ text }) => text === textOf(work)),
      'sent under another account',
    );
    if (fault('failures', 0.25)) throw new Failure(random.pick(FAILURES));
    const replying = account.send(work);
    phone.inFlight.push(replying);
    const reply = await replying;
    if (fault('lostReplies', 0.15)) throw new Failure(random.pick(FAILURES));
    return reply;
  }

  function absorb({ work, version }) {
    account.absorbed.add(textOf(work));
    if (work.type !== 'comment.add')
      account.versions.set(work.target, Math.max(version, account.versions.get(work.target)));
  }

  const disk = memoryDisk({ stored: phone.stored, around, fits: () => !fault('fullDisks', 0.08) });
  const ports = {
    send: (work) => around(() => send(work)),
    settle: (id) => around(() => account.settle(id)),
    absorb: (change) => around(() => absorb(change)),
    isOnline: () => true,
    newId: randomUUID,
    clock: {
      now: () => phone.now,
      after(_ms, run) {
        life.timers.add(run);
        return () => life.timers.delete(run);
      },
    },
  };
  const opening = openOutbox(
    openFolder(disk, account.userId, 'outbox', () => !life.signedOut),
    ports,
    (work) => work(),
  );
  return life.unlessKilled(opening).then((outbox) => {
    if (!outbox) return launch(phone, account);
    outbox.flush();
    return Object.assign(life, { outbox });
  });
}

async function verify(phone, account) {
  const { outbox } = await launch(phone, account);
  await outbox.idle();
  const { waiting, parked, unreadable } = outbox.state.getState();
  assert.deepEqual([...waiting, ...unreadable], []);

  const all = await account.applied();
  const applied = all.filter((text) => !text.startsWith('colleague'));
  const saved = account.saved.map(({ text }) => text);
  // Refused edits of one item are folded into one, where the later text of a field stands for the earlier.
  const lastKept = Math.max(...parked.map(({ work }) => saved.indexOf(textOf(work))));
  const kept = account.saved
    .filter(
      ({ text, type }, index) =>
        index <= lastKept && !applied.includes(text) && parked.some(({ work }) => work.type === type),
    )
    .map(({ text }) => text);
  assert.deepEqual(
    applied,
    saved.filter((text) => applied.includes(text)),
    'doubled or reordered',
  );

  const firstOfColleague = all.findIndex((text) => text.startsWith('colleague'));
  for (const { text, type, shownAsQueued } of account.saved) {
    const isEdit = type === 'deliverable.update';
    if (shownAsQueued) assert(applied.includes(text) !== kept.includes(text), `${text} was lost`);
    if (applied.includes(text)) assert(account.absorbed.has(text), `${text} left the disk before it reached the cache`);
    if (kept.includes(text)) assert(isEdit && firstOfColleague >= 0, `${text} conflicted with its author's own work`);
    if (isEdit && firstOfColleague >= 0)
      assert(all.indexOf(text) < firstOfColleague, `${text} overwrote a colleague's edit`);
  }
  phone.tally.applied += applied.length;
  phone.tally.parked += kept.length;
}

/** Throws when work is lost, doubled or reordered. Returns how often each thing happened. */
export async function runSchedule(seed, servers) {
  const random = seededRandom(seed);
  const tally = { kills: 0, failures: 0, lostReplies: 0, fullDisks: 0, switches: 0, applied: 0, parked: 0 };
  const phone = { random, tally, stored: new Map(), inFlight: [], now: 1e12, faulty: true };
  const accounts = servers.map((server) => ({
    ...server,
    saved: [],
    absorbed: new Set(),
    versions: new Map([
      [server.ids.deliverable, 1],
      [server.ids.assertion, 0],
    ]),
  }));

  let life = await launch(phone, accounts[0]);
  for (let step = 0; step < STEPS; step++) {
    if (life.dead) life = await launch(phone, life.account);
    const { account, outbox } = life;
    // The clock also runs backwards, as after a correction.
    phone.now += random.below(100_000) - 30_000;

    if (random.chance(0.08)) {
      tally.switches += 1;
      life.signedOut = true;
      outbox.close();
      life = await launch(
        phone,
        accounts.find((other) => other !== account),
      );
    } else if (random.chance(0.03)) {
      await account.colleagueEdits();
    } else if (random.chance(0.65)) {
      const text = `${account.userId} ${step}`;
      const work = newWork(random, account, text);
      const record = { text, type: work.type, shownAsQueued: false };
      const about = { program_id: account.ids.program, milestone_id: null, item_id: work.target, title: text };
      account.saved.push(record);
      await life.unlessKilled(
        outbox.add({ work, about }).then(
          () => (record.shownAsQueued = true),
          (error) => assert.equal(error.kind, 'disk'),
        ),
      );
    } else {
      for (const run of [...life.timers]) run();
      await life.unlessKilled(outbox.idle());
    }
  }

  life.dead = true;
  phone.faulty = false;
  await Promise.all(phone.inFlight);
  for (const account of accounts)
    await verify(phone, account).catch((cause) => assert.fail(`Schedule ${seed}: ${cause.message}`));
  return tally;
}
