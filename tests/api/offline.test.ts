import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { succeeded } from '@/dev/actor';
import { Failure } from '@/lib/failure';
import { findDeliverables } from '@/lib/offline/deliverables';
import { withStandings } from '@/lib/offline/gates';
import { startPrefetching } from '@/lib/prefetch';
import { createReader } from '@/lib/reader';
import { awaited } from '@/lib/reads/assertion';
import { overlaid } from '@/lib/reads/catalog';
import { gateOf } from '@/lib/reads/milestone';
import { openCache } from '@/lib/storage/cache';
import { openFolder } from '@/lib/storage/disk';
import { androidDisk } from '../support/androidDisk';
import { addChecks } from '../support/crowdedGate';
import { allRows, titles } from '../support/paging';
import { edit, inDays, newEmail, newProgram, rating, rounds, times } from '../support/world';

let program, colleagues;

beforeAll(async () => {
  program = await newProgram();
  colleagues = [];
  for (let n = 0; n < 12; n++) colleagues.push((await program.invite({ email: newEmail() })).seat);
});

const ignore = () => {};

/** The app's reading side. `round` runs the background fetch that is due next, and `failing` names reads to fail once. */
async function deviceOf(person, disk = androidDisk(), online = true) {
  const [requests, failing] = [[], []];
  async function query(label, build) {
    if (!online) throw new Failure('offline');
    requests.push(label);
    if (failing[0] === label && failing.shift()) throw new Failure('server');
    return succeeded(await build(person.client)).data;
  }
  const cache = await openCache(openFolder(disk, 'user', 'cache', () => true));
  const reader = createReader({ query }, cache, ignore, ignore);
  let [timer, onTimer] = [undefined, ignore];
  function after(ms, run) {
    timer = { ms, run };
    onTimer();
    return ignore;
  }
  const { keeping } = startPrefetching(reader, cache, { after });

  return {
    ...reader,
    requests,
    failing,
    isRoundNear: () => timer.ms < 5000,
    async round() {
      await new Promise((resolve) => {
        onTimer = resolve;
        timer.run();
      });
      return keeping.getState();
    },
    shown(name, args, queued = []) {
      const data = reader.cached(name, args)?.data;
      return data && overlaid(name, data, withStandings(reader.shelf, queued));
    },
    save: async (change) => reader.absorb({ ...change, version: (await person.run(change.work)).version }),
    async restartedOffline() {
      await Promise.all(cache.keys().map(cache.isOnDisk));
      return deviceOf(person, disk, false);
    },
  };
}

const rated = (milestone_id, item_id, value = 'Ready') => ({
  work: { ...rating(item_id, value), id: randomUUID() },
  about: { milestone_id, item_id },
  at: Date.now(),
  version: null,
});

async function rater(count, others = [], guidance = '') {
  const [me, gate] = [await program.join(randomUUID()), await program.milestone()];
  return {
    me,
    gate,
    checks: await addChecks(program, gate, count, [me.seat, ...others], guidance),
    device: await deviceOf(me),
  };
}

function keptAssessments(device) {
  const { rows, next } = device.shown('my_work', {}).assessments;
  return [...rows, ...device.shown('my_list', { list: 'assessments', after: next }).rows].map(({ id }) => id);
}

test('E1: with 40 assessments and one rated, 39 are listed after a restart offline', async () => {
  const { gate, checks, device } = await rater(40);
  await device.round();
  await device.save(rated(gate, checks[0]));
  await device.load('my_work', {});
  const restarted = await device.restartedOffline();
  expect(keptAssessments(restarted)).toEqual(checks.slice(1));
  expect(await restarted.round()).toBe('all');
});

test('E1: a comment that a newer one pushes off the first page stays in its thread', async () => {
  const [device, target] = [await deviceOf(program.lead), await program.deliverable()];
  const say = (n) => program.comment(program.lead, { deliverable_id: target }, String(n));
  const older = (after) => ['comments', { target, kind: 'deliverable', after }];
  for (let n = 1; n <= 42; n++) await say(n);
  await device.load(...older((await device.load('deliverable', { target })).comments.next));
  await say(43);
  const { comments } = await device.load('deliverable', { target });

  const rest = device.shown(...older(comments.next));
  expect([...comments.rows, ...rest.rows].map(({ body }) => Number(body))).toEqual(times(41, (n) => 43 - n));
  expect(device.shown(...older(rest.next)), 'the two that were never loaded').toBeUndefined();
});

test('E2: work that arrives while other work is answered is fetched, and a 500 is tried again', async () => {
  const { me, gate, checks, device } = await rater(1);
  await program.deliverable({ owner_id: me.seat });
  expect([await device.round(), device.isRoundNear()]).toEqual(['all', false]);

  const assertion = await program.assertion({ assignee_ids: [me.seat] }, gate);
  await me.run(rating(checks[0]));
  await device.load('my_work', {});
  expect([device.account.getState().work_count, device.isRoundNear()]).toEqual([2, true]);

  const later = await program.deliverable({ owner_id: me.seat, target_date: inDays(300) });
  device.failing.push('read_my_gate');
  expect([await device.round(), device.isRoundNear()]).toEqual(['some', true]);
  expect(device.shown('deliverable', { target: later }).deliverable.id).toBe(later);
  expect(await device.round()).toBe('all');
  expect((await device.restartedOffline()).shown('assertion', { target: assertion }).top_id).toBe(assertion);
  expect(await (await deviceOf(me, androidDisk(3000))).round()).toBe('full');
});

test('E3: my assertion opens offline as the server gives it, and so does its evidence', async () => {
  const { me, gate, device } = await rater(2);
  const [{ lead }, objector] = [program, await program.join('Objector')];
  const [deliverable, decision] = [await program.deliverable(), await program.decision()];
  const top = await program.assertion({ assignee_ids: [lead.seat], linked_deliverable_ids: [deliverable] }, gate);
  const target = await program.sub(top, { assignee_ids: [me.seat, objector.seat], linked_decision_ids: [decision] });
  await objector.run(rating(target, 'NotReady'));
  await lead.insist(edit('assertion', target, { assignee_ids: [me.seat] }));
  await lead.run(rating(top, 'Concerns'));
  await program.comment(lead, { assertion_id: top }, 'See the log');

  async function served() {
    const { history: _history, people: _people, seats, ...rest } = await me.read('assertion', { target });
    return {
      ...rest,
      seats: expect.arrayContaining(seats.map(({ updated_at: _at, ...seat }) => expect.objectContaining(seat))),
    };
  }
  await device.load('milestone', { target: gate });
  const lacks = ['comments', 'history'];
  expect(device.shown('assertion', { target })).toMatchObject({ ...(await served()), comments: {}, lacks });
  await lead.insist(edit('assertion', top, { statement: 'All users are trained' }));
  await device.load('milestone', { target: gate });
  expect(device.shown('assertion', { target }), 'a Milestone does not say what changed').toBeUndefined();

  expect(await device.round()).toBe('all');
  const offline = await device.restartedOffline();
  const shown = offline.shown('assertion', { target });
  expect(shown).toMatchObject({ ...(await served()), lacks: ['history'] });
  expect([shown.set_aside.length, shown.basis_changes.length, shown.comments.total]).toEqual([1, 1, 1]);
  for (const [name, id] of Object.entries({ deliverable, decision }))
    expect(offline.shown(name, { target: id })).toEqual(await me.read(name, { target: id }));
});

test('several details at once are only those of the program that was named', async () => {
  const [other, id] = [await newProgram(), await program.deliverable()];
  expect((await other.lead.read('details', { target: other.id, deliverable: [id] })).deliverable).toEqual({
    [id]: null,
  });
});

test('E3: a loaded list is searched and filtered as the server does it, and counts the rows that it lacks', async () => {
  const { id: target, lead, gate, deliverable, manyDeliverables } = await newProgram({}, program.lead);
  await manyDeliverables(60);
  await deliverable({ title: 'Démo for Müller', owner_id: lead.seat, target_date: inDays(-2) });
  const done = await deliverable({ title: 'Owner’s demo', target_date: inDays(-1) });
  await lead.run(edit('deliverable', done, { working_status: 'Complete' }));
  const device = await deviceOf(lead);
  const found = (filters) => findDeliverables(device.shelf, { target, filters }, []);

  await device.load('deliverables', { target, filters: { mine: '1' } });
  expect([found({ q: 'demo' }), found({ q: 'demo', mine: '1' }).missing]).toEqual([undefined, 0]);
  const { next } = await device.load('deliverables', { target, filters: {} });
  expect(found({ q: 'demo' })).toMatchObject({ missing: 37, list: { total: 1 } });

  await device.load('deliverables', { target, filters: {}, after: next });
  const searches = [{ q: 'demo' }, { q: 'muller DEMO' }, { q: "owner's" }, { q: '1', soon: '1' }];
  const switches = [{ mine: '1' }, { soon: '1' }, { overdue: '1' }, { soon: '1', overdue: '1' }];
  for (const filters of [...searches, ...switches, { status: 'Complete' }, { milestone: gate }]) {
    const expected = titles(await allRows(lead, 'deliverables', { target, filters }));
    expect(expected).not.toEqual([]);
    expect([titles(found(filters).list.rows), found(filters).missing]).toEqual([expected, 0]);
  }
});

test('E4: queued, discarded and saved ratings give one score on every screen', async () => {
  const own = await newProgram();
  const { id, gate, lead } = own;
  const [first, second, third] = await addChecks(own, gate, 3, [lead.seat]);
  const reads = { milestone: { target: gate }, overview: { target: id }, programs: {}, assertion: { target: third } };
  const online = await deviceOf(lead);
  await online.round();
  for (const read of Object.entries(reads).slice(0, 3)) await online.load(...read);

  async function scores(queued) {
    const device = await online.restartedOffline();
    const [milestone, overview, { programs }, assertion] = Object.entries(reads).map((read) =>
      device.shown(...read, queued),
    );
    const rows = [gateOf(milestone).milestone, overview.milestones[0], programs[0].next_milestone, assertion.milestone];
    return [...new Set(rows.map((row) => `${row.readiness_pct}% ${row.state}, ${row.breakdown.Unrated} unrated`))];
  }
  const queue = [rated(gate, first), rated(gate, second, 'Concerns'), rated(gate, third)];
  expect(await scores(queue)).toEqual(['83% Ready, 0 unrated']);
  expect(await scores(queue.slice(1))).toEqual(['50% NotReady, 1 unrated']);
  await online.save(queue[0]);
  expect(await scores([])).toEqual(['33% NotReady, 2 unrated']);
  expect(await scores(queue.slice(1))).toEqual(['83% Ready, 0 unrated']);

  const objector = await own.join('Deputy', 'lead');
  await objector.run(rating(first, 'NotReady'));
  await online.load('overview', reads.overview);
  const [newer] = online.shown('overview', reads.overview, queue.slice(1)).milestones;
  expect(newer, 'an older copy of the gate hides no objection').toMatchObject({
    state: 'NotReady',
    breakdown: { NotReady: 1 },
  });
});

test('E5: 500 seats in one gate are kept in five requests, and can be answered in turn offline', async () => {
  const { me, gate, checks, device } = await rater(500, colleagues.slice(0, 3), 'Look at the log. '.repeat(55));
  expect([await device.round(), device.requests.length]).toEqual(['all', 5]);
  const reply = await device.load('assertion', { target: checks[0] });
  expect(JSON.stringify(reply).length).toBeLessThan(5000);
  expect(awaited(reply).length + reply.ahead.beyond).toBe(500);

  const offline = await device.restartedOffline();
  expect(keptAssessments(offline)).toEqual(checks);
  const nextOf = (target, queued) => offline.shown('assertion', { target }, queued).ahead;
  expect(checks.map((target) => nextOf(target).rows[0].id)).toEqual([...checks.slice(1), checks[0]]);
  expect(nextOf(checks[495])).toEqual((await me.read('assertion', { target: checks[495] })).ahead);
  const { rows, beyond } = nextOf(
    checks[0],
    checks.slice(0, 30).map((check) => rated(gate, check)),
  );
  expect([rows[0].id, rows.length + beyond]).toEqual([checks[30], 470]);

  await device.save(rated(gate, checks[0], 'NotReady'));
  device.requests.length = 0;
  expect([await device.round(), device.requests]).toEqual(['all', ['read_my_work']]);
});

test('E5: of more text than the device holds, the first assertions are kept and the rest counted', async () => {
  const { checks, device } = await rater(300, [], '語'.repeat(4000));
  await device.round();
  expect(await device.round()).toBe('full');
  const offline = await device.restartedOffline();
  const { rows, beyond } = offline.shown('assertion', { target: checks[150] }).ahead;
  expect([rows.length + beyond, offline.shown('assertion', { target: checks[299] })]).toEqual([299, undefined]);
});

test.skipIf(rounds(10) < 10)('E5, E6: the largest gate is kept, and its record comes in pages', async () => {
  const { lead } = program;
  const target = await program.milestone();
  for (const members of [colleagues, [lead.seat, ...colleagues]])
    await addChecks(program, target, 1000, members, 'Look at the log. '.repeat(40));
  const device = await deviceOf(lead);
  expect(JSON.stringify(await device.load('milestone', { target })).length).toBeGreaterThan(2_000_000);
  expect(gateOf((await device.restartedOffline()).shown('milestone', { target })).seats).toHaveLength(25_000);

  await lead.run(await program.passing(target));
  const [record] = (await lead.read('milestone', { target })).records;
  const first = await lead.read('gate_record', { target: record.id });
  const last = await lead.read('gate_record', { target: record.id, after: '1991' });
  expect([first.answers.flatMap(({ seats }) => seats).length, first.next]).toEqual([192, '17']);
  expect([last.answers.length, last.next]).toEqual([10, null]);
});
