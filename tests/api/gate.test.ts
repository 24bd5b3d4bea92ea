import { beforeAll, expect, test } from 'vitest';
import { isOutstanding, troubleOf } from '@/lib/due';
import { confirmationOf, obstaclesOf, readyInWords } from '@/lib/obstacles';
import { gateOf } from '@/lib/reads/milestone';
import { awaitedInWords } from '@/lib/reminder';
import { edit, followUp, inDays, newEmail, newProgram, rating, sql, times, verdict } from '../support/world';

let program, lead, rater, owner;

beforeAll(async () => {
  program = await newProgram();
  [lead, rater, owner] = [program.lead, await program.join(), await program.join('Controller')];
});

const look = async (target, person = lead) => gateOf(await person.read('milestone', { target }));
const inMyWork = async (person, list, id) => (await person.read('my_work'))[list].rows.some((row) => row.id === id);

async function gateWith(...assignees) {
  const gate = await program.milestone();
  return [gate, await program.assertion({ assignee_ids: assignees.map(({ seat }) => seat) }, gate)];
}

test('the trend has a point for each day in the program’s zone, and its last is always the score', async () => {
  // These zones are 24 hours apart, so moving from one to the other crosses midnight at any hour.
  const [behind, ahead] = ['Pacific/Honolulu', 'Pacific/Kiritimati'];
  const own = await newProgram({ time_zone: behind }, lead);
  const assertion = await own.assertion({ assignee_ids: [own.lead.seat] });
  const trend = async () => (await lead.read('overview', { target: own.id })).trend.map(Object.values);

  const first = await lead.run(rating(assertion, 'Concerns'));
  await lead.run(edit('program', own.id, { time_zone: ahead }));
  const second = await lead.run(rating(assertion, 'Ready', first.version));
  expect(await trend()).toEqual([
    [inDays(0, behind), 50],
    [inDays(0, ahead), 100],
  ]);

  await lead.run(edit('program', own.id, { time_zone: behind }, 2));
  await lead.run(rating(assertion, 'NotReady', second.version));
  expect((await trend()).map(([, pct]) => pct)).toEqual([50, 0]);
});

test('a reminder is logged for those who are awaited, invitees too, and notifies once a day', async () => {
  const invitee = await program.invite({ email: newEmail() });
  const [gate, assertion] = await gateWith(rater, owner, invitee);
  await owner.run(rating(assertion));
  const remind = { type: 'milestone.remind', target: gate, member_ids: [rater.seat, owner.seat, invitee.seat] };
  await lead.run(remind);
  await lead.run(remind);

  const told = await sql`select user_id from notifications where item_id = ${gate} and kind = 'reminder'`;
  expect([...told]).toEqual([{ user_id: rater.session.user.id }]);
  const seen = await look(gate);
  expect(
    obstaclesOf(seen, inDays(0))
      .awaited.map((person) => awaitedInWords(seen, person, inDays(3)))
      .sort(),
  ).toEqual(['1 unanswered · has not accepted yet · reminded 3 days ago', '1 unanswered · reminded 3 days ago']);
  expect(seen.contacts).toMatchObject({
    [invitee.seat]: { email: invitee.email },
    [owner.seat]: { reminded_at: null },
  });
  expect((await look(gate, rater)).contacts[owner.seat].email).toBeNull();
});

test('after a review that asks, each rater has their answer to confirm, and the next record tells who did', async () => {
  const leaver = await program.join('HR lead');
  const [gate, assertion] = await gateWith(rater, owner, leaver);
  const [{ version }] = [
    await rater.run(rating(assertion)),
    await owner.run(rating(assertion)),
    await leaver.run(rating(assertion)),
  ];
  await lead.insist({ type: 'member.remove', target: leaver.seat });
  const review = async (more) => lead.run({ ...(await program.passing(gate)), type: 'milestone.review', ...more });
  await review({ kind: 'rehearsal', ask_to_confirm: true });
  for (const person of [rater, owner]) expect(await inMyWork(person, 'assessments', assertion)).toBe(true);
  expect(await program.standing(gate)).toMatchObject({ state: 'Ready', readiness_pct: 100 });

  await rater.run(rating(assertion, 'Ready', version));
  expect(await inMyWork(rater, 'assessments', assertion)).toBe(false);
  await review({ kind: 'no_go' });
  const seen = await look(gate);
  expect(confirmationOf(seen)).toBe('1 of 3 answers confirmed');
  const { unconfirmed, answers } = await lead.read('gate_record', { target: seen.records[0].id });
  expect(unconfirmed).toBe(2);
  expect(answers[0].seats.filter((seat) => !seat.unconfirmed)).toMatchObject([{ membership_id: rater.seat }]);
});

test('a condition is in its owner’s My Work, and the Overview counts it until it is finished', async () => {
  const [gate, assertion] = await gateWith(rater);
  expect((await lead.attempt(followUp(assertion, rater.seat))).refusal.kind).toBe('conflict');
  await rater.run(rating(assertion, 'Concerns'));
  const finish = (id, version) => owner.run(edit('deliverable', id, { working_status: 'Complete' }, version));
  await finish((await lead.run(followUp(assertion, rater.seat, owner.seat))).id);
  expect(await inMyWork(rater, 'assessments', assertion)).toBe(true);

  const { id } = await lead.run(followUp(assertion, rater.seat, owner.seat));
  const passing = await program.passing(gate);
  const stranger = await program.deliverable({ milestone_id: gate });
  expect((await lead.attempt({ ...passing, condition_ids: [stranger] })).refusal.field).toBe('condition_ids');
  await lead.run({ ...passing, condition_ids: [id] });
  const open = async () =>
    (await owner.read('overview', { target: program.id })).milestones.find((row) => row.id === gate).open_conditions;
  expect([await open(), await inMyWork(owner, 'commitments', id)]).toEqual([1, true]);
  expect((await lead.attempt({ type: 'deliverable.delete', target: id })).refusal.kind).toBe('frozen');

  await owner.run(edit('deliverable', id, { target_date: inDays(30) }));
  expect((await look(gate)).follow_ups.at(-1)).toMatchObject({
    condition: { target_date: inDays(20) },
    deliverable: { target_date: inDays(30) },
  });
  await finish(id, 2);
  expect([await open(), await inMyWork(owner, 'commitments', id)]).toEqual([0, false]);
});

test('what is due comes troubled first, as the app tells it, and a long list is counted', async () => {
  const gate = await program.milestone();
  const add = (title, days, more) =>
    program.deliverable({ title, milestone_id: gate, target_date: inDays(days), ...more });
  const approver_ids = [lead.seat];
  await lead.run(edit('deliverable', await add('Finished', -9), { working_status: 'Complete' }));
  await lead.run(edit('deliverable', await add('To approve', -8, { approver_ids }), { working_status: 'Complete' }));
  await lead.run(edit('deliverable', await add('Risky', 5), { working_status: 'AtRisk' }));
  await add('Late', -1);
  await add('Too late', 17);
  const evidence = await add('Evidence', 9, { milestone_id: null, approver_ids });
  await lead.run(verdict(evidence, 'Rejected'));
  await program.assertion({ linked_deliverable_ids: [evidence] }, gate);
  await program.decision({ question: 'Undecided', milestone_id: gate, chosen_option: null });
  await program.decision({ question: 'Decided', milestone_id: gate });

  const { rows } = (await look(gate)).due;
  expect(
    rows.map((row) => [row.title ?? row.question, troubleOf(row, inDays(0), inDays(16)) ?? isOutstanding(row)]),
  ).toEqual([
    ['Evidence', 'rejected'],
    ['Late', 'overdue'],
    ['Risky', 'at risk'],
    ['Too late', 'due after the gate'],
    ['To approve', true],
    ['Undecided', true],
    ['Finished', false],
    ['Decided', false],
  ]);
  expect(rows.filter((row) => row.is_evidence)).toMatchObject([{ id: evidence }]);

  await sql`
    insert into deliverables (id, program_id, milestone_id, title, baseline_date, target_date)
    select gen_random_uuid(), ${program.id}, ${gate}, 'Task', ${inDays(-2)}, ${inDays(-2)} from generate_series(1, 60)`;
  expect((await look(gate)).due.beyond).toEqual({ all: 18, open: 16, troubled: 14 });
});

test('“Nothing blocks this gate” is said of no Ready gate with anything to weigh', async () => {
  const gate = await program.milestone();
  const evidence = await program.deliverable({ approver_ids: [lead.seat] });
  const add = (more) => program.assertion({ assignee_ids: [rater.seat], ...more }, gate);
  const rated = await Promise.all(times(4, () => add()));
  for (const assertion of rated) await rater.run(rating(assertion));
  async function standsInTheWay() {
    const seen = await look(gate);
    const obstacles = obstaclesOf(seen, inDays(0));
    const kinds = Object.keys(obstacles).filter((kind) => obstacles[kind].length > 0);
    expect([seen.milestone.state, readyInWords(obstacles).startsWith('Nothing blocks')]).toEqual([
      'Ready',
      kinds.length === 0,
    ]);
    return kinds;
  }
  expect(await standsInTheWay()).toEqual([]);

  await lead.run(verdict(evidence, 'Rejected'));
  const fifth = await add({ linked_deliverable_ids: [evidence] });
  expect(await standsInTheWay()).toEqual(['silent', 'troubled', 'awaited']);
  await rater.run(rating(fifth, 'Concerns'));
  expect(await standsInTheWay()).toEqual(['concerns', 'troubled']);
  await lead.insist(edit('assertion', fifth, { assignee_ids: [], linked_deliverable_ids: [] }));
  await lead.run(edit('assertion', rated[0], { statement: 'All users are trained' }));
  expect(await standsInTheWay()).toEqual(['setAside', 'unassigned', 'changed', 'awaited']);
});
