// The writer with its outbox and courier, against the real rules.
import { randomUUID } from 'node:crypto';
import { setImmediate as quiet } from 'node:timers/promises';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { compareEdits, resolveEdits } from '@domain/changes';
import { agreeingTo } from '@domain/consent';
import { FIELDS, inDays } from '@/dev/fields';
import { rating, verdict } from '@/dev/intents';
import { draftOf, footingOf, submitEdit } from '@/lib/editing';
import { Failure } from '@/lib/failure';
import { overTheirs, withConsent } from '@/lib/outbox/revise';
import { startApp } from '../support/team/device';
import { editableOn } from '../support/team/habits';
import { memoryServers } from '../support/team/memoryServer';

let newServer, server, target;

beforeAll(async () => void (newServer = await memoryServers()));
beforeEach(() => {
  server = newServer();
  target = server.ids.deliverable;
});

const stored = async () => (await server.rows()).deliverables[0];
const acts = (name, intent) => server.send(name, { ...intent, id: randomUUID() });
const leadEdits = async (changes) =>
  acts('lead', { type: 'deliverable.update', target, version: (await stored()).version, changes });
const unknown = { kind: 'unknown' };

/** `next` says what becomes of the next request: it is `held` until `release`, `lost`, or `unanswered` though it arrives. */
async function phoneOf(name) {
  const phone = Object({ online: true, answers: true, told: [], stored: new Map(), screens: {} });
  const reach = (serve) =>
    phone.online && phone.answers ? serve() : Promise.reject(new Failure(phone.online ? 'server' : 'offline'));

  async function send(work) {
    const { next } = phone;
    phone.next = null;
    if (next === 'held') await new Promise((resolve) => (phone.release = () => (resolve(null), quiet())));
    const reply = next === 'lost' ? null : await server.send(name, work);
    if (next === 'lost' || next === 'unanswered') phone.answers = false;
    return reach(async () => reply);
  }

  async function restart() {
    phone.stop?.();
    const app = await startApp(phone, {
      send: (work) => reach(() => send(work)),
      settle: (id) => reach(() => server.settle(name, id)),
      read: (kind) => reach(() => server.read(name, kind, server.ids[kind])),
      report: (title, saved) => phone.told.push([title, saved]),
      isOnline: () => phone.online,
      clock: { now: Date.now, after: () => () => {} },
    });
    return Object.assign(phone, app);
  }

  const editable = () => editableOn('deliverable', phone.shows('deliverable'), 'Edit');
  const current = () => ({ version: editable().item.version, values: editable().values });
  const parked = () => phone.outbox.state.getState().parked;
  await (await restart()).refresh();
  return Object.assign(phone, {
    restart,
    current,
    parked,
    save: (changes, { isOpen = undefined, from = current() } = {}) =>
      submitEdit(editable(), { from, changes, given: {} }, (entry) => phone.writer.save(entry, isOpen)),
    queue: (work) => phone.writer.queue({ about: editable().about, work }).then(quiet),
    run: (intent, key = 'form') =>
      phone.writer.run(intent, { key, title: key, by: server.seats[name], program_id: null }),
    async reconnect() {
      Object.assign(phone, { online: true, answers: true });
      await phone.resume();
      await quiet();
    },
    reapply(yielded = []) {
      const [entry] = parked();
      const changes = resolveEdits(entry.base, entry.work.changes, entry.refusal.theirs.values, yielded);
      return phone.outbox.retry(overTheirs(entry, changes)).then(quiet);
    },
  });
}

/** The owner's phone, after its queued edits have met the lead's. */
async function inConflict(mine, theirs) {
  const phone = await phoneOf('owner');
  phone.online = false;
  for (const changes of mine) expect(await phone.save(changes)).toBe('queued');
  await leadEdits(theirs);
  await phone.reconnect();
  return phone;
}

describe('edits', () => {
  test('B1: a queued edit stops at a rejection, and goes once its author has agreed', async () => {
    const phone = await phoneOf('owner');
    phone.online = false;
    await phone.save({ actual_effort_h: 5 });
    await acts('sponsor', verdict(target, 'Rejected'));
    await phone.reconnect();
    const [entry] = phone.parked();
    expect(entry.refusal.consequences.taken).toMatchObject([
      { value: 'Rejected', comment: 'Credit notes are missing.' },
    ]);
    expect(await stored()).toMatchObject({ status: 'Rejected', actual_effort_h: 0 });
    await phone.outbox.retry(withConsent(entry, agreeingTo(entry.refusal.consequences, ''))).then(quiet);
    expect(await stored()).toMatchObject({ status: 'InProgress', actual_effort_h: 5 });
  });

  test('B2: Re-apply stops at the approvals given since the conflict', async () => {
    const phone = await inConflict([{ result: 'Mine' }], { result: 'Theirs' });
    for (const name of ['sponsor', 'controller']) await acts(name, verdict(target, 'Approved', 2));
    await phone.reapply();
    expect(phone.parked()[0].refusal.consequences.taken).toMatchObject([{ value: 'Approved' }, { value: 'Approved' }]);
    expect(await stored()).toMatchObject({ status: 'Approved', result: 'Theirs' });
  });

  test('B4: all queued edits of an item meet a conflict together, so no value is wrongly called kept', async () => {
    const theirs = { result: 'Theirs', target_date: inDays(30) };
    const phone = await inConflict([{ pct_complete: 40 }, { result: 'Mine', target_date: inDays(20) }], theirs);
    const [{ base, work, refusal }, ...others] = phone.parked();
    expect([compareEdits(base, work.changes, refusal.theirs.values), others]).toEqual([
      { both: [['result'], ['target_date']], onlyMine: ['pct_complete'], onlyTheirs: [] },
      [],
    ]);
    await phone.reapply(['target_date']);
    expect(await stored()).toMatchObject({ pct_complete: 40, result: 'Mine', target_date: inDays(30) });
  });

  test('B4: with 40% and then 45% queued, picking their 90% stores 90%', async () => {
    const phone = await inConflict([{ pct_complete: 40 }, { pct_complete: 45 }], { pct_complete: 90 });
    await phone.reapply(['pct_complete']);
    expect([(await stored()).pct_complete, phone.parked()]).toEqual([90, []]);
  });

  test.each([true, false])(
    'B4: after Re-apply, a stale screen cannot overwrite what was kept (online: %s)',
    async (online) => {
      const phone = await inConflict([{ pct_complete: 40 }], { pct_complete: 90, result: 'Theirs' });
      phone.online = online;
      await phone.reapply(online ? ['pct_complete'] : []);
      phone.online = false;
      await phone.save({ result: 'Mine' });
      await phone.reconnect();
      expect((await stored()).result).toBe('Theirs');
      expect(phone.parked()[0].refusal.theirs).toMatchObject({ values: { result: 'Theirs' } });
    },
  );

  test.each([
    ['an edit', 'unanswered', true],
    ['an edit', 'lost', false],
    ['a comment', 'unanswered', true],
    ['a comment', 'lost', false],
  ])('D1: discarding %s that is %s says that it is not known, and then the truth', async (what, fate, saved) => {
    const phone = await phoneOf('owner');
    phone.next = fate;
    await phone.queue(
      what === 'an edit'
        ? { type: 'deliverable.update', target, version: 1, changes: { result: 'Mine' } }
        : { type: 'comment.add', target, parent_type: 'deliverable', body: 'Mine' },
    );
    const [{ key, work }] = phone.outbox.state.getState().waiting;
    expect(await phone.outbox.discard(key)).toBe('unknown');
    await (await phone.restart()).reconnect();
    await server.send('owner', work);
    expect([phone.told, JSON.stringify(await server.rows()).includes('Mine')]).toEqual([[['Edit', saved]], saved]);
  });

  test('D1: work that is discarded while under way is reported on when its own reply comes', async () => {
    const phone = await phoneOf('owner');
    phone.next = 'held';
    await phone.queue({ type: 'deliverable.update', target, version: 1, changes: { result: 'Mine' } });
    phone.answers = false;
    expect(await phone.outbox.discard(phone.outbox.state.getState().waiting[0].key)).toBe('unknown');
    phone.answers = true;
    await phone.release();
    expect(phone.told).toEqual([['Edit', true]]);
  });

  test('D4: an edit that is refused after its form was closed stays under Needs attention', async () => {
    const phone = await phoneOf('owner');
    await leadEdits({ result: 'Theirs' });
    expect([(await phone.save({ result: 'Mine' })).kind, phone.parked()]).toEqual(['conflict', []]);
    expect(await phone.save({ result: 'Mine' }, { isOpen: () => false })).toBe('parked');
    expect(phone.parked()).toMatchObject([{ work: { changes: { result: 'Mine' } } }]);
  });

  test('D5: keeping my 80% against their Complete stores 80%', async () => {
    await leadEdits({ working_status: 'InProgress' });
    await (await inConflict([{ pct_complete: 80 }], { working_status: 'Complete' })).reapply();
    expect(await stored()).toMatchObject({ status: 'InProgress', pct_complete: 80 });
  });

  test('D5: their Complete does not hide the percentage in my open form', () => {
    const begun = { version: 1, values: { working_status: 'InProgress', pct_complete: 40 } };
    const current = { version: 2, values: { working_status: 'Complete', pct_complete: 100 } };
    expect(footingOf(begun, current, { pct_complete: 80 })).toMatchObject({
      base: begun,
      newest: { working_status: 'InProgress' },
    });
  });

  test('D6: saving again after a time-out is no conflict', async () => {
    const phone = await phoneOf('owner');
    phone.next = 'unanswered';
    await expect(phone.save({ result: 'First' })).rejects.toMatchObject(unknown);
    phone.answers = true;
    expect([await phone.save({ result: 'Second' }), (await stored()).result]).toEqual(['saved', 'Second']);
  });

  test('D6: input changed while a save was in doubt stands on that save', async () => {
    const [phone, key] = [await phoneOf('owner'), `commitment:${target}`];
    phone.next = 'unanswered';
    await expect(phone.save({ result: 'First' })).rejects.toMatchObject(unknown);
    phone.drafts.type(key, { base: phone.current(), values: { result: 'Second' } });
    await phone.reconnect();
    const { base, values } = phone.drafts.get(key);
    expect(footingOf(base, phone.current(), values)).toMatchObject({
      base: { version: 2 },
      input: { result: 'Second' },
    });
  });

  test('D6: an own edit that lands while a question is open is no conflict', async () => {
    const phone = await phoneOf('owner');
    phone.online = false;
    await phone.save({ result: 'First' });
    const asked = phone.current();
    await phone.reconnect();
    expect(await phone.save({ result: 'Second' }, { from: asked })).toBe('saved');
  });

  test('D6: discarding the first of two queued edits leaves no change that nobody made', async () => {
    const phone = await phoneOf('owner');
    phone.online = false;
    for (const changes of [{ result: 'First' }, { pct_complete: 45 }]) await phone.save(changes);
    expect(await phone.outbox.discard(phone.outbox.state.getState().waiting[0].key)).toBe('discarded');
    expect(phone.outbox.state.getState().waiting).toMatchObject([{ base: { result: '' } }]);
    await phone.reconnect();
    expect(await stored()).toMatchObject({ result: '', pct_complete: 45 });
  });

  test('D6: a newer rating takes the place of a refused one', async () => {
    const [phone, { assertion }] = [await phoneOf('trainer'), server.ids];
    const seat = (version, assignee_ids) =>
      acts('lead', { type: 'assertion.update', target: assertion, version, changes: { assignee_ids } });
    await seat(1, []);
    await phone.queue(rating(assertion, 'Ready'));
    expect(phone.parked()).toHaveLength(1);
    await seat(2, [server.seats.trainer]);
    await phone.queue(rating(assertion, 'NotReady'));
    expect([phone.parked(), (await server.rows()).assessments]).toMatchObject([[], [{ value: 'NotReady' }]]);
  });

  test('D6: refused work that is retried while a newer save is in doubt meets no conflict', async () => {
    const phone = await inConflict([{ result: 'Mine' }], { planned_effort_h: 20 });
    await phone.refresh();
    phone.next = 'unanswered';
    await phone.queue({ type: 'deliverable.update', target, version: 2, changes: { pct_complete: 45 } });
    await phone.reapply();
    await phone.reconnect();
    expect([phone.parked(), await stored()]).toMatchObject([[], { result: 'Mine', pct_complete: 45 }]);
  });

  test.each(['', 'Theirs'])(
    'D7: a draft shows a colleague’s date, and can set the old one again (their result: “%s”)',
    (result) => {
      const begun = { version: 1, values: { target_date: '2031-01-10', result: '' } };
      const current = { version: 2, values: { target_date: '2031-02-20', result } };
      const footing = footingOf(begun, current, { result: 'Mine' });
      expect(footing.newest.target_date).toBe('2031-02-20');
      const wanted = { result: 'Mine', target_date: '2031-01-10' };
      const draft = draftOf(footing, { result: 'Mine' }, wanted);
      const { base, input } = footingOf(draft.base, current, draft.values);
      expect(resolveEdits(base.values, input, current.values, [])).toEqual(wanted);
    },
  );
});

describe('online-only commands', () => {
  test('B5: Reject after an Approve that is still on its way holds', async () => {
    const phone = await phoneOf('sponsor');
    phone.next = 'held';
    const approving = phone.run(verdict(target), 'Approve');
    await quiet();
    await phone.run(verdict(target, 'Rejected'), 'Reject');
    await phone.release();
    expect([(await approving).ok, (await stored()).status, phone.told]).toEqual([
      false,
      'Rejected',
      [['Approve', false]],
    ]);
  });

  test('B5: Reject replaces an Approve whose reply was lost, and is not sent before that is known', async () => {
    const phone = await phoneOf('sponsor');
    phone.next = 'unanswered';
    await expect(phone.run(verdict(target), 'Approve')).rejects.toMatchObject(unknown);
    await expect(phone.run(verdict(target, 'Rejected'), 'Reject')).rejects.toMatchObject({ kind: 'server' });
    phone.answers = true;
    await phone.run(verdict(target, 'Rejected'), 'Reject');
    expect([(await stored()).status, phone.told]).toEqual(['Rejected', [['Approve', true]]]);
  });

  test('an approver who was dropped and added again can still change their verdict', async () => {
    const phone = await phoneOf('sponsor');
    for (const given of ['Rejected', 'Approved'] as const) await phone.run(verdict(target, given));
    const { consequences } = (await leadEdits({ approver_ids: [] })).refusal;
    await acts('lead', {
      type: 'deliverable.update',
      target,
      version: 1,
      changes: { approver_ids: [] },
      ...agreeingTo(consequences, ''),
    });
    await leadEdits({ approver_ids: [server.seats.sponsor] });
    for (const given of ['Approved', 'Rejected'] as const) await phone.run(verdict(target, given, 3));
    expect((await stored()).status).toBe('Rejected');
  });

  test('a verdict waits for its approver’s own queued edit, and is given on it', async () => {
    await leadEdits({ approver_ids: [server.seats.owner] });
    const phone = await phoneOf('owner');
    phone.online = false;
    await phone.save({ result: 'Done' });
    await expect(phone.run(verdict(target, 'Approved', 2))).rejects.toMatchObject({ kind: 'offline' });
    phone.online = true;
    await phone.run(verdict(target, 'Approved', 2));
    expect(await stored()).toMatchObject({ result: 'Done', status: 'Approved' });
  });

  test('a verdict is not sent when the queued edit that its screen showed is refused', async () => {
    await leadEdits({ approver_ids: [server.seats.owner, server.seats.sponsor] });
    const phone = await phoneOf('owner');
    phone.online = false;
    await phone.save({ result: 'Done' });
    await acts('sponsor', verdict(target, 'Approved', 2));
    phone.online = true;
    expect((await phone.run(verdict(target, 'Approved', 2))).refusal.message).toMatch(/^This was not sent/);
    expect(await stored()).toMatchObject({ result: '', status: 'NotStarted' });
  });

  test('D2: a deletion is sent with the answers that were shown, and counts as done when it is tried again', async () => {
    const phone = await phoneOf('lead');
    await acts('sponsor', verdict(target));
    const deletion = { type: 'deliverable.delete', target };
    const agreed = { ...deletion, ...agreeingTo((await phone.run(deletion)).refusal.consequences, '') };
    phone.next = 'unanswered';
    await expect(phone.run(agreed)).rejects.toMatchObject(unknown);
    phone.answers = true;
    expect([(await phone.run(agreed)).ok, await stored()]).toEqual([true, undefined]);
  });

  test('D2: a review whose reply was lost is recorded once', async () => {
    const phone = await phoneOf('lead');
    async function review(reason) {
      const [{ id, seats_revision }] = (await server.rows()).milestones;
      phone.drafts.type('form', { values: { reason } });
      return phone.run({ type: 'milestone.review', target: id, seats_revision, kind: 'no_go', reason });
    }
    phone.next = 'unanswered';
    await expect(review('Not yet')).rejects.toMatchObject(unknown);
    phone.answers = true;
    expect((await review('Not yet, sadly')).refusal.message).toMatch(/as you first sent it/);
    await acts('trainer', rating(server.ids.assertion));
    expect([(await review('Not yet')).ok, (await server.rows()).gate_records.length]).toEqual([true, 1]);
  });

  test.each([
    ['unanswered', true],
    ['lost', false],
  ])('D1: a cancelled verdict that is %s is reported truly after a restart', async (fate, saved) => {
    const phone = await phoneOf('sponsor');
    phone.next = fate;
    await expect(phone.run(verdict(target, 'Rejected'))).rejects.toMatchObject(unknown);
    const { command } = phone.drafts.get('form').sent;
    phone.drafts.forget('form');
    await (await phone.restart()).reconnect();
    await server.send('sponsor', command);
    expect([phone.told, (await stored()).status === 'Rejected', phone.stored.size]).toEqual([
      [['form', saved]],
      saved,
      0,
    ]);
  });

  test.each([
    ['unanswered', 'Pilot', true],
    ['unanswered', 'Cutover', false],
    ['unanswered', 'Cutover', true],
    ['lost', 'Cutover', false],
  ])('D2: a create that is %s and saved again as %s makes one item (restart: %s)', async (fate, second, restarts) => {
    const phone = await phoneOf('lead');
    function create(name) {
      phone.drafts.type('form', { values: { name } });
      return phone.run({ type: 'milestone.create', target: server.ids.program, fields: { ...FIELDS.milestone, name } });
    }
    phone.next = fate;
    await expect(create('Pilot')).rejects.toMatchObject(unknown);
    if (restarts) await phone.restart();
    phone.answers = true;
    await Promise.all([phone.courier.settleAll(), create(second)]);
    expect((await server.rows()).milestones.map(({ name }) => name)).toEqual(['Go-live', second]);
    expect(phone.drafts.get('form')).toBeUndefined();
  });
});
