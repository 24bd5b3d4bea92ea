import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { standingOf } from '@/lib/reads/gateCopy';
import { gateOf, overlayMilestone } from '@/lib/reads/milestone';
import { previewOf } from '@/lib/reads/overlay';
import { edit, inDays, newProgram, rating, rounds, sql, times } from '../support/world';

async function seated() {
  const program = await newProgram();
  const rater = await program.join();
  return { program, lead: program.lead, rater, assertion: await program.assertion({ assignee_ids: [rater.seat] }) };
}

test('fifty simultaneous raters all succeed, and the stored score and the trend are exact', async () => {
  const program = await newProgram();
  const raters = await Promise.all(times(50, (index) => program.join(`Rater ${index}`)));
  const assertion = await program.assertion({ assignee_ids: raters.map(({ seat }) => seat) });
  const replies = await Promise.all(
    raters.map((rater, index) => rater.attempt(rating(assertion, index < 37 ? 'Ready' : 'Concerns'))),
  );
  expect(replies.filter(({ ok }) => !ok)).toEqual([]);
  expect(await program.standing()).toMatchObject({
    readiness_pct: 87,
    state: 'Ready',
    breakdown: { Ready: 37, Concerns: 13, Unrated: 0 },
  });
  expect((await program.lead.read('milestone', { target: program.gate })).trend.at(-1).readiness_pct).toBe(87);
});

test('a repeated command acts once, at the same moment or after a newer one', async () => {
  const { program, rater, assertion } = await seated();
  const id = randomUUID();
  const [first, ...repeats] = await Promise.all(times(6, () => rater.run(rating(assertion), id)));
  await rater.run(rating(assertion, 'NotReady', first.version));
  expect([...repeats, await rater.run(rating(assertion), id)]).toEqual(times(6, () => first));
  expect(await program.standing()).toMatchObject({ readiness_pct: 0, state: 'NotReady' });
  expect(await sql`select from change_logs where item_id = ${assertion} and field = 'value'`).toHaveLength(2);
});

test('a rating racing Passed is in the frozen record or refused', async () => {
  const { program, lead, rater } = await seated();
  for (let round = 0; round < rounds(30); round++) {
    const gate = await program.milestone();
    const assertion = await program.assertion({ assignee_ids: [rater.seat] }, gate);
    const passing = await program.passing(gate);
    const late = new Promise((resolve) => setTimeout(resolve, round % 10));
    const [passed, rated] = await Promise.all([
      lead.attempt(passing),
      late.then(() => rater.attempt(rating(assertion))),
    ]);
    if (!passed.ok) expect(passed.refusal.kind).toBe('conflict');
    if (!passed.ok) await lead.run(await program.passing(gate));

    const { records, milestone, seats } = await lead.read('milestone', { target: gate });
    const { answers } = await lead.read('gate_record', { target: records[0].id });
    expect([answers[0].seats[0].value, seats[0].value, milestone.readiness_pct, rated.refusal?.kind]).toEqual(
      rated.ok ? ['Ready', 'Ready', 100, undefined] : [null, null, 0, 'frozen'],
    );
  }
});

test('a gate with more than 1,000 ratings counts them all, and its read packs them without loss', async () => {
  const { program, lead, rater, assertion } = await seated();
  const members = await sql`
    insert into memberships (program_id, email, role, status)
    select ${program.id}, n || '@bulk.example', 'stakeholder', 'invited' from generate_series(1, 400) n returning id`;
  for (let sub = 0; sub < 3; sub++) await program.sub(assertion, { assignee_ids: members.map(({ id }) => id) });
  await sql`update assessments set value = 'Ready' where milestone_id = ${program.gate} and membership_id <> ${rater.seat}`;
  await rater.run(rating(assertion, 'NotReady'));
  expect(await program.standing()).toMatchObject({ state: 'NotReady', breakdown: { Ready: 1200, NotReady: 1 } });

  const read = await lead.read('milestone', { target: program.gate });
  const { seats: rows } = await lead.read('assertion', { target: assertion });
  const sorted = (seats) => seats.map((seat) => JSON.stringify({ ...seat, updated_at: null })).sort();
  expect(sorted(gateOf(read).seats)).toEqual(sorted(rows));
  expect(JSON.stringify([read.seats, read.packed]).length).toBeLessThan(JSON.stringify(rows).length / 4);
  expect((await rater.read('milestone', { target: program.gate })).seats).toMatchObject([{ value: 'NotReady' }]);

  const work = edit('assertion', assertion, { assignee_ids: [rater.seat, lead.seat] });
  const queued = gateOf(overlayMilestone(read, previewOf(work)));
  await lead.run(work);
  expect(queued.milestone.breakdown).toEqual((await program.standing()).breakdown);
});

test('both reads of a gate hold enough to work out the stored score', async () => {
  const { program, lead, rater, assertion } = await seated();
  const second = await program.assertion();
  const subs = [await program.sub(second, { assignee_ids: [rater.seat, lead.seat] }), await program.sub(second)];
  await program.assertion();
  await rater.run(rating(subs[0], 'Concerns'));
  await lead.run(rating(assertion));
  const stored = await program.standing();
  expect(stored.readiness_pct).toBe(25);
  for (const person of [lead, rater]) {
    expect(gateOf(await person.read('milestone', { target: program.gate })).milestone).toEqual(stored);
    expect(stored).toMatchObject(standingOf(await person.read('my_gate', { target: program.gate })).score);
  }
});

test('a seat that is taken away stops counting, and is rated afresh when given again', async () => {
  const { program, lead, rater, assertion } = await seated();
  const { version } = await rater.run(rating(assertion));
  await lead.insist(edit('assertion', assertion, { assignee_ids: [] }));
  await lead.run(edit('assertion', assertion, { assignee_ids: [rater.seat] }, 2));
  expect(await program.standing()).toMatchObject({ readiness_pct: 0, state: 'Open' });

  await rater.run(rating(assertion, 'NotReady'));
  expect((await rater.attempt(rating(assertion, 'Ready', version))).refusal).toMatchObject({
    kind: 'conflict',
    theirs: { values: { value: 'NotReady' } },
  });
  await lead.insist({ type: 'assertion.delete', target: assertion });
  expect(await program.standing()).toMatchObject({ readiness_pct: null, state: 'Open' });
  expect(await sql`select from change_logs where item_id = ${assertion} and field = 'value'`).toHaveLength(2);
});

test('Passed freezes the gate but not its comments, and reopening keeps the record', async () => {
  const { program, lead, rater, assertion } = await seated();
  await rater.run(rating(assertion, 'Concerns'));
  expect((await lead.attempt(await program.passing(program.gate, ' '))).refusal).toMatchObject({ field: 'reason' });
  await lead.run(await program.passing());

  const changes = [
    rating(assertion),
    edit('assertion', assertion, { guidance: 'x' }),
    { type: 'assertion.delete', target: assertion },
    { type: 'milestone.delete', target: program.gate },
  ];
  for (const intent of changes) expect((await lead.attempt(intent)).refusal.kind).toBe('frozen');
  await program.comment(rater, { assertion_id: assertion }, 'Still open to comment');

  await lead.run({ type: 'milestone.reopen', target: program.gate, reason: 'New facts' });
  const { milestone, records } = await lead.read('milestone', { target: program.gate });
  expect(milestone).toMatchObject({ state: 'NotReady', readiness_pct: 50 });
  expect(records).toMatchObject([{ action: 'reopened' }, { action: 'passed', readiness_pct: 50, by: 'Program lead' }]);
});

test.each(['a retry', 'a rescore'])('%s repairs a score that a crash left stale', async (cure) => {
  const { program, rater, assertion } = await seated();
  const id = randomUUID();
  await rater.run(rating(assertion), id);
  await sql`update milestones set scored_revision = 0, readiness_pct = 0, state = 'Open' where id = ${program.gate}`;
  const stale = async () => (await rater.client.rpc('read_programs')).data.stale_milestone_ids;
  expect(await stale(), 'E7: nobody is asked to rescore while the function may still be at it').toEqual([]);
  await sql`update milestones set seats_changed_at = now() - interval '1 minute' where id = ${program.gate}`;
  expect(await stale()).toEqual([program.gate]);
  await (cure === 'a retry'
    ? rater.run(rating(assertion), id)
    : rater.run({ type: 'milestone.rescore', target: program.gate }));
  expect(await program.standing()).toMatchObject({ readiness_pct: 100, state: 'Ready' });
});

test('the next milestone is the earliest that is not Passed, even if late', async () => {
  const { program, lead } = await seated();
  const second = await program.milestone({ gate_date: inDays(-5), sort_order: 2 });
  const first = await program.milestone({ gate_date: inDays(-5), sort_order: 1 });
  expect((await lead.read('programs')).programs[0].next_milestone.id).toBe(first);
  await lead.run(await program.passing(first));
  expect((await lead.read('overview', { target: program.id })).next_milestone_id).toBe(second);
});

test.each([
  [false, 200],
  [true, 409],
])('a lead’s own rating counts as seen; with another in between (%s), passing answers %i', async (between, status) => {
  const { lead, assertion, join, passing } = await newProgram();
  const colleague = await join();
  const work = rating(await assertion({ assignee_ids: [lead.seat, colleague.seat] }));
  const unseated = await assertion();
  const asSeen = await passing();
  if (between) await colleague.run(work);
  await lead.run(work);
  await lead.run(rating(unseated));
  expect((await lead.attempt(asSeen)).status).toBe(status);
});
