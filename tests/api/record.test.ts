// Nothing is taken away unseen, and the record tells what happened.
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { agreeingTo, havingSeen } from '@domain/consent';
import { edit, inDays, newProgram, rating, sql, verdict } from '../support/world';

let program, lead, owner, sponsor, rater;

beforeAll(async () => {
  program = await newProgram();
  ({ lead } = program);
  [owner, sponsor, rater] = await Promise.all(['Owner', 'Sponsor', 'Data lead'].map((name) => program.join(name)));
});

const REJECTION = { author: 'Sponsor', value: 'Rejected', comment: 'Credit notes are missing.' };
const OBJECTION = { author: 'Data lead', value: 'NotReady', comment: 'Balances differ.' };
const REASON = 'Moved to wave 2.';

const look = (kind, target) => lead.read(kind, { target });
const deletion = (kind, target) => ({ type: `${kind}.delete`, target });
const takenBy = async (person, intent) => (await person.attempt(intent)).refusal?.consequences?.taken;
const reviewed = (kind, given = {}) =>
  program[kind]({ approver_ids: [sponsor.seat], ...(kind === 'deliverable' && { owner_id: owner.seat }), ...given });
const listed = async (list) => (await lead.read('worklist', { target: program.id, list })).rows.map(({ id }) => id);
const myList = async (person, list) => (await person.read('my_list', { list })).rows.map(({ id }) => id);
const notices = (person, kind, item) =>
  sql`select from notifications where user_id = ${person.session.user.id} and kind = ${kind} and item_id = ${item}`;
const logged = ({ history }) => history.rows.flatMap(({ changes }) => changes);

async function rated(value, given = {}, by = rater) {
  const gate = await program.milestone();
  const assertion = await program.assertion({ assignee_ids: [by.seat], ...given }, gate);
  await by.run(rating(assertion, value));
  return { gate, assertion };
}

async function lastRecord(gate) {
  const [{ id }] = (await look('milestone', gate)).records;
  return look('gate_record', id);
}

describe('nothing is taken away unseen', () => {
  test.each([
    ['deliverable', 'its hours change', { actual_effort_h: 5 }],
    ['deliverable', 'the approver is dropped', { approver_ids: [] }],
    ['deliverable', 'it is deleted', null],
    ['decision', 'its rationale changes', { rationale: 'Cheaper' }],
    ['decision', 'the approver is dropped', { approver_ids: [] }],
    ['decision', 'it is deleted', null],
  ] as const)('B1: an unseen rejection of a %s stops the save when %s', async (kind, _, changes) => {
    const target = await reviewed(kind);
    await sponsor.run(verdict(target, 'Rejected', 1, kind));
    const before = await look(kind, target);
    const author = changes && 'actual_effort_h' in changes ? owner : lead;
    expect(await takenBy(author, changes ? edit(kind, target, changes) : deletion(kind, target))).toMatchObject([
      REJECTION,
    ]);
    expect(await look(kind, target)).toEqual(before);
  });

  test('B1: having seen an approval does not cover the rejection that replaced it', async () => {
    const target = await reviewed('deliverable');
    const hours = edit('deliverable', target, { actual_effort_h: 5 });
    await sponsor.run(verdict(target));
    const { consequences } = (await owner.attempt(hours)).refusal;
    await sponsor.run({ ...verdict(target, 'Rejected'), replaces: 1 });
    expect(await takenBy(owner, { ...hours, ...agreeingTo(consequences, REASON) })).toMatchObject([REJECTION]);
  });

  test.each(['NotReady', 'Concerns', 'Ready'])('B3: dropping a seat stops at an unseen %s', async (value) => {
    const { gate, assertion } = await rated(value);
    const intents = [
      edit('assertion', assertion, { assignee_ids: [] }),
      deletion('assertion', assertion),
      deletion('milestone', gate),
    ];
    for (const intent of intents)
      expect(await takenBy(lead, { ...intent, reason: REASON })).toMatchObject([{ author: 'Data lead', value }]);
    expect((await program.standing(gate)).breakdown[value]).toBe(1);
  });

  test('B5: a late Approve cannot replace the Reject that followed it', async () => {
    const target = await reviewed('deliverable');
    await sponsor.run(verdict(target, 'Rejected'));
    expect((await sponsor.attempt({ ...verdict(target), replaces: 0 })).status).toBe(409);
    expect((await look('deliverable', target)).deliverable.status).toBe('Rejected');
  });
});

describe('the record', () => {
  test.each([
    ['dropping their seat', (assertion) => edit('assertion', assertion, { assignee_ids: [lead.seat] })],
    ['deleting their assertion', (assertion) => deletion('assertion', assertion)],
  ])('C1: %s sets an objector’s answer aside', async (_, removal) => {
    const { gate, assertion } = await rated('NotReady', { assignee_ids: [rater.seat, lead.seat] });
    for (const target of [assertion, await program.assertion({}, gate)]) await lead.run(rating(target));
    const { consequences } = (await lead.attempt(removal(assertion))).refusal;
    const unexplained = await lead.attempt({ ...removal(assertion), ...havingSeen(consequences), reason: ' ' });
    expect(unexplained.refusal.message).toMatch(/^Give a reason/);
    await lead.insist(removal(assertion), REASON);

    const setAside = [{ ...OBJECTION, title: 'Users are trained', by: 'Program lead', reason: REASON }];
    const read = await rater.read('milestone', { target: gate });
    expect(read).toMatchObject({ milestone: { readiness_pct: 100 }, set_aside: setAside });
    const history = await rater.read('history', { kind: 'milestone', target: gate });
    expect(logged({ history }).map(({ new_value }) => new_value)).toEqual(
      expect.arrayContaining([REASON, 'NotReady', OBJECTION.comment]),
    );
    expect(await notices(rater, 'set_aside', gate)).toHaveLength(1);
    expect((await lead.attempt(await program.passing(gate, ''))).refusal).toMatchObject({ field: 'reason' });
    await lead.run(await program.passing(gate));
    expect((await lastRecord(gate)).details.set_aside).toMatchObject(setAside);
  });

  test('C2: a Ready on other words is marked, waits in My Work until the gate passes, and is recorded with them', async () => {
    const { gate, assertion } = await rated('Ready', { statement: 'A plan is drafted' });
    await lead.run(edit('assertion', assertion, { statement: 'All 4,000 users are trained' }));
    expect(await myList(rater, 'assessments')).toContain(assertion);
    expect((await program.standing(gate)).readiness_pct).toBe(100);
    await lead.run(await program.passing(gate));
    expect(await myList(rater, 'assessments')).not.toContain(assertion);
    expect((await lastRecord(gate)).answers).toMatchObject([
      {
        statement: 'All 4,000 users are trained',
        seats: [{ value: 'Ready', rated_on: { statement: 'A plan is drafted' } }],
      },
    ]);
  });

  test('C2: the parent’s words, the guidance and the evidence each mark a rating, old against new', async () => {
    const [deliverable, unlinked, decision] = await Promise.all(
      ['deliverable', 'deliverable', 'decision'].map((kind) => reviewed(kind)),
    );
    const parent = await program.assertion({
      statement: 'Training',
      linked_deliverable_ids: [deliverable, unlinked],
      linked_decision_ids: [decision],
    });
    const sub = await program.sub(parent, { assignee_ids: [rater.seat] });
    const steps: [() => Promise<unknown>, ...unknown[]][] = [
      [() => lead.run(edit('assertion', parent, { statement: 'Support' })), 'section', 'Training', 'Support'],
      [() => lead.run(edit('assertion', sub, { guidance: 'Ask each site.' })), 'guidance', '', 'Ask each site.'],
      [() => sponsor.run(verdict(decision, 'Rejected', 1, 'decision')), 'status', 'Proposed', 'Rejected'],
      [
        () => lead.insist(edit('decision', decision, { chosen_option: 'Classroom' })),
        'chosen_option',
        'Remote',
        'Classroom',
      ],
      [() => lead.run(edit('assertion', parent, { linked_deliverable_ids: [deliverable] }, 2)), 'unlinked', null, null],
      [() => sponsor.run(verdict(deliverable, 'Rejected')), 'status', 'NotStarted', 'Rejected'],
      [() => lead.insist(deletion('deliverable', deliverable)), 'deleted', null, null],
    ];
    let version = 0;
    for (const [index, [step, cause, old_value, new_value]] of steps.entries()) {
      ({ version } = await rater.run(rating(sub, 'Ready', version, index + 1)));
      expect(await myList(rater, 'assessments')).not.toContain(sub);
      await step();
      expect((await look('assertion', sub)).basis_changes).toMatchObject([
        { assertion_id: sub, cause, old_value, new_value },
      ]);
      expect(await myList(rater, 'assessments')).toContain(sub);
    }
  });

  test('C3: a Passed gate keeps its name and date, and a deleted one its records', async () => {
    const { gate } = await rated('Ready');
    const { version } = await lead.run(await program.passing(gate));
    const [record, [{ id }]] = [await lastRecord(gate), (await look('milestone', gate)).records];
    for (const changes of [{ name: 'Pilot' }, { gate_date: inDays(-30) }])
      expect((await lead.attempt(edit('milestone', gate, changes, version))).refusal.kind).toBe('frozen');

    await lead.run({ type: 'milestone.reopen', target: gate, reason: REASON });
    expect((await lead.attempt(deletion('milestone', gate))).refusal).toMatchObject({ field: 'reason' });
    await lead.insist({ ...deletion('milestone', gate), reason: REASON });
    const { milestones, deleted_gates } = await look('overview', program.id);
    expect([milestones, deleted_gates].map((gates) => gates.some((one) => one.id === gate))).toEqual([false, true]);
    expect((await look('milestone', gate)).records.map(({ action }) => action)).toEqual([
      'deleted',
      'reopened',
      'passed',
    ]);
    expect(await look('gate_record', id)).toEqual(record);
  });

  test.each([
    ['deliverable', 'title'],
    ['deliverable', 'description'],
    ['deliverable', 'approval_guidance'],
    ['decision', 'approval_guidance'],
  ] as const)('C4: rewriting an Approved %s’s %s resets the verdicts and asks again', async (kind, field) => {
    const target = await reviewed(kind);
    await sponsor.run(verdict(target, 'Approved', 1, kind));
    await sql`delete from notifications where item_id = ${target}`;
    await lead.insist(edit(kind, target, { [field]: 'Train all 4,000 staff' }));
    const read = await look(kind, target);
    expect([read[kind].status, read.approvals[0].verdict]).toEqual([
      kind === 'decision' ? 'Proposed' : 'NotStarted',
      'Pending',
    ]);
    expect(await notices(sponsor, 'approval', target)).toHaveLength(1);
  });

  test.each([false, true])(
    'C5: dropping the only approver sets their rejection aside (reset before: %s)',
    async (reset) => {
      const gate = await program.milestone();
      const target = await reviewed('deliverable', { milestone_id: gate });
      await sponsor.run(verdict(target, 'Rejected'));
      if (reset) await owner.insist(edit('deliverable', target, { result: 'Mended' }));
      await lead.insist(edit('deliverable', target, { approver_ids: [] }, reset ? 2 : 1), REASON);
      for (const read of [await look('deliverable', target), await look('milestone', gate)])
        expect(read.set_aside).toMatchObject([{ ...REJECTION, reason: REASON }]);
      expect(await notices(sponsor, 'set_aside', target)).toHaveLength(1);
    },
  );

  test('C5: a rejection that goes with deleted evidence stays on the gate that rested on it', async () => {
    const target = await reviewed('deliverable', { milestone_id: null });
    const { gate } = await rated('Ready', { linked_deliverable_ids: [target] });
    await sponsor.run(verdict(target, 'Rejected'));
    await lead.insist(deletion('deliverable', target));
    expect((await look('milestone', gate)).set_aside).toMatchObject([REJECTION]);
  });

  test('C6: a leaver’s finished answers stand unflagged, and their open points are flagged', async () => {
    const leaver = await program.join('Leaver');
    const [approved, rejected, pending] = await Promise.all(
      [1, 2, 3].map(() => reviewed('deliverable', { approver_ids: [leaver.seat] })),
    );
    await Promise.all([leaver.run(verdict(approved)), leaver.run(verdict(rejected, 'Rejected'))]);
    const [ready, concerns, objection] = await Promise.all(
      ['Ready', 'Concerns', 'NotReady'].map((value) => rated(value, {}, leaver)),
    );
    await lead.run({ type: 'member.remove', target: leaver.seat });

    const flagged = await listed('unassigned');
    const all = [approved, ready.assertion, concerns.assertion, rejected, pending, objection.assertion];
    expect(all.map((id) => flagged.includes(id))).toEqual([false, false, false, true, true, true]);
    expect((await look('deliverable', approved)).deliverable.status).toBe('Approved');
    expect((await program.standing(ready.gate)).readiness_pct).toBe(100);
  });

  test('C7: work that is approved early stays in Overdue, My Work and the reminders', async () => {
    const [late, soon] = await Promise.all(
      [-7, 2].map((days) => reviewed('deliverable', { target_date: inDays(days) })),
    );
    for (const target of [late, soon]) {
      await owner.run(edit('deliverable', target, { working_status: 'AtRisk', pct_complete: 20 }));
      await sponsor.run(verdict(target, 'Approved', 2));
    }
    await sql`select store_reminders(${program.id})`;
    expect(await listed('overdue')).toContain(late);
    expect(await myList(owner, 'commitments')).toContain(late);
    expect(await notices(owner, 'due_soon', soon)).toHaveLength(1);
  });

  test('C8: a decision has the date of the approval that holds', async () => {
    const target = await reviewed('decision');
    const date = async () => (await look('decision', target)).decision.decision_date;
    await sponsor.run(verdict(target, 'Approved', 1, 'decision'));
    await sql`update decisions set decision_date = decision_date - 1 where id = ${target}`;
    await lead.insist(edit('decision', target, { chosen_option: 'Classroom' }));
    expect(await date()).toBeNull();
    await sponsor.run(verdict(target, 'Approved', 2, 'decision'));
    expect(await date()).toBe(inDays(0));
  });
});

describe('saying what happened', () => {
  const settle = async (person, command) => (await person.client.rpc('settle_command', { command })).data.result;

  test('D1: a command that races its own voiding is saved exactly when the server says so', async () => {
    const target = await reviewed('deliverable');
    let version = 1;
    for (const delay of [0, 2, 5, 10, 20, 50]) {
      const id = randomUUID();
      const [reply, result] = await Promise.all([
        owner.attempt(edit('deliverable', target, { result: id }, version), id),
        new Promise((resolve) => setTimeout(resolve, delay)).then(() => settle(owner, id)),
      ]);
      const { deliverable } = await look('deliverable', target);
      expect([reply.ok, deliverable.result === id]).toEqual([result !== null, result !== null]);
      ({ version } = deliverable);
    }
  });

  test('D1: a comment whose id was voided is not stored when it arrives', async () => {
    const [id, deliverable_id] = [randomUUID(), await reviewed('deliverable')];
    expect(await settle(owner, id)).toBeNull();
    const row = { id, deliverable_id, program_id: program.id, membership_id: owner.seat, body: 'Late' };
    expect((await owner.client.from('comments').insert(row)).error.code).toBe('RM002');
  });

  test('D3: the same verdict and comment again are logged once', async () => {
    const target = await reviewed('deliverable');
    for (const replaces of [0, 0, 1]) await sponsor.run({ ...verdict(target), replaces });
    expect(logged(await look('deliverable', target)).filter(({ field }) => field === 'verdict')).toHaveLength(1);
  });

  test('D5: 80% on an item that stays Complete is refused with the reason, and In progress on a Rejected one is stored', async () => {
    const target = await reviewed('deliverable');
    await owner.run(edit('deliverable', target, { working_status: 'Complete' }));
    expect((await owner.attempt(edit('deliverable', target, { pct_complete: 80 }, 2))).refusal.message).toMatch(
      /^Complete means 100%/,
    );
    await sponsor.run(verdict(target, 'Rejected', 2));
    await owner.insist(edit('deliverable', target, { working_status: 'InProgress' }, 2));
    expect((await look('deliverable', target)).deliverable.status).toBe('InProgress');
  });
});
