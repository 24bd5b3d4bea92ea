import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { deliverableFields } from '@domain/fields';
import { WORKING_STATUSES } from '@domain/model';
import { edit, inDays, newProgram, rounds, sql, verdict } from '../support/world';

const ROUNDS = rounds(30);
let program, lead, owner, approvers;

beforeAll(async () => {
  program = await newProgram();
  ({ lead } = program);
  [owner, ...approvers] = await Promise.all(['Owner', 'First', 'Second', 'Third'].map((name) => program.join(name)));
});

const seatsOf = (people) => people.map(({ seat }) => seat);
const withApprovers = (count) =>
  program.deliverable({ owner_id: owner.seat, approver_ids: seatsOf(approvers.slice(0, count)) });
const look = (target) => lead.read('deliverable', { target });
const change = (target, changes, version) => edit('deliverable', target, changes, version);
const verdictsOf = ({ approvals }) => Object.fromEntries(approvals.map((seat) => [seat.approver_id, seat.verdict]));

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ by: fc.nat(2), given: fc.constantFrom('Approved', 'Approved', 'Approved', 'Rejected') }),
  },
  fc.record({ listed: fc.subarray([0, 1, 2]) }),
  fc.record({ title: fc.constantFrom('A', 'B') }),
  fc.record({
    commitment: fc.record(
      {
        result: fc.constantFrom('', 'Half done'),
        working_status: fc.constantFrom(...WORKING_STATUSES),
        pct_complete: fc.constantFrom(0, 100),
        actual_effort_h: fc.constantFrom(0, 1.5),
        target_date: fc.constantFrom(inDays(10), inDays(20)),
      },
      { requiredKeys: [] },
    ),
  }),
);

/** Plays a step, and returns the verdicts that the rules say must stand after it. */
async function play({ by, given, listed, title, commitment }, { deliverable: item, approvals }, standing) {
  const { id, version } = item;
  const reset = Object.fromEntries(Object.keys(standing).map((seat) => [seat, 'Pending']));
  if (given) {
    const { seat } = approvers[by];
    const replaces = approvals.find((approval) => approval.approver_id === seat)?.version;
    expect((await approvers[by].attempt({ ...verdict(id, given, version), replaces })).ok).toBe(seat in standing);
    return seat in standing ? { ...standing, [seat]: given } : standing;
  }
  if (listed) {
    const seats = listed.map((index) => approvers[index].seat);
    await lead.insist(change(id, { approver_ids: seats }, version));
    const dropsRejecter = Object.keys(standing).some((seat) => standing[seat] === 'Rejected' && !seats.includes(seat));
    return Object.fromEntries(seats.map((seat) => [seat, (dropsRejecter ? reset : standing)[seat] ?? 'Pending']));
  }
  await (title ? lead : owner).insist(change(id, commitment ?? { title }, version));
  const shown = { ...item, ...(item.status === 'Rejected' && { working_status: 'InProgress' }) };
  const locked = (commitment?.working_status ?? shown.working_status) === 'Complete' && { pct_complete: 100 };
  return Object.entries({ ...(commitment ?? { title }), ...locked }).some(
    ([field, value]) => shown[field] !== value || item[field] !== value,
  )
    ? reset
    : standing;
}

test('Approved holds exactly when each approver has approved since the last reset, and the log replays', async () => {
  const statuses = new Set();
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 20 }), async (steps) => {
    const target = await withApprovers(2);
    let read = await look(target);
    let standing = verdictsOf(read);
    for (const next of steps) {
      standing = await play(next, read, standing);
      read = await look(target);
      const given = Object.values(standing);
      const approved = given.length > 0 && given.every((one) => one === 'Approved');
      expect(verdictsOf(read)).toEqual(standing);
      expect(read.deliverable.status).toBe(
        given.includes('Rejected') ? 'Rejected' : approved ? 'Approved' : read.deliverable.working_status,
      );
      statuses.add(read.deliverable.status);
    }

    const log = await sql`select field, new_value from change_logs where item_id = ${target} order by save_no, id`;
    const replayed = Object.fromEntries(log.map(({ field, new_value }) => [field, new_value]));
    for (const field of ['status', ...Object.keys(deliverableFields.shape).filter((name) => name !== 'approver_ids')]) {
      expect(replayed[field], field).toBe(String(read.deliverable[field]));
    }
  });
  await fc.assert(property, { numRuns: rounds(25) });
  expect(statuses.size).toBeGreaterThanOrEqual(rounds(6));
});

test('two approvers at once both succeed', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const target = await withApprovers(2);
    await Promise.all(approvers.slice(0, 2).map((approver) => approver.run(verdict(target))));
    expect((await look(target)).deliverable).toMatchObject({ status: 'Approved', version: 1 });
  }
});

test('of an approval and an edit that race, the later one is stopped', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const target = await withApprovers(1);
    const moves = [
      () => approvers[0].attempt(verdict(target)),
      () => owner.attempt(change(target, { result: 'Unseen' })),
    ];
    const replies = await Promise.all((round % 2 ? moves : moves.toReversed()).map((move) => move()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { status, result } = (await look(target)).deliverable;
    expect([status, result]).toEqual(replies[round % 2].ok ? ['NotStarted', 'Unseen'] : ['Approved', '']);
  }
});

test('of two saves on one version exactly one wins', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const target = await withApprovers(0);
    const replies = await Promise.all(
      [owner, lead].map((person) => person.attempt(change(target, { result: person.name }))),
    );
    const { result } = (await look(target)).deliverable;
    expect(replies.map(({ status }) => status)).toEqual(result === owner.name ? [200, 409] : [409, 200]);
    expect(replies.find(({ ok }) => !ok).refusal).toMatchObject({
      message: 'Changed by someone else',
      theirs: { by: result, values: { result } },
    });
  }
});

test('an item whose target is two years old can still be completed, which forces 100%', async () => {
  const target = await withApprovers(0);
  await sql`update deliverables set target_date = current_date - 730 where id = ${target}`;
  await owner.run(change(target, { working_status: 'Complete', pct_complete: 40, actual_effort_h: '1,5' }));
  expect((await look(target)).deliverable).toMatchObject({
    status: 'Complete',
    pct_complete: 100,
    actual_effort_h: 1.5,
  });
});

test('a save that changes nothing resets, logs and bumps nothing', async () => {
  const target = await withApprovers(1);
  await approvers[0].run(verdict(target));
  const before = await look(target);
  await owner.run(change(target, { result: '  ', planned_effort_h: '10,0' }));
  expect(await look(target)).toEqual(before);
});

test('dropping the last pending approver needs the lead’s word that this approves the item', async () => {
  const target = await withApprovers(2);
  await approvers[0].run(verdict(target));
  const drop = change(target, { approver_ids: [approvers[0].seat] });
  expect((await lead.attempt(drop)).refusal).toMatchObject({ consequences: { approves: ['Mock conversion'] } });
  await lead.run({ ...drop, accept_approval: true });
  expect((await look(target)).deliverable.status).toBe('Approved');
});

test('a decision goes from Open to Proposed to Approved, and a new rationale asks again', async () => {
  const target = await program.decision({ chosen_option: null, approver_ids: [approvers[0].seat] });
  const current = async () => (await lead.read('decision', { target })).decision;
  expect((await approvers[0].attempt(verdict(target, 'Approved', 1, 'decision'))).status).toBe(422);
  await lead.run(edit('decision', target, { chosen_option: 'Remote' }));
  await approvers[0].run(verdict(target, 'Approved', 2, 'decision'));
  await lead.run(edit('decision', target, { milestone_id: null }, 2));
  expect(await current()).toMatchObject({ status: 'Approved', decision_date: inDays(0) });
  await lead.insist(edit('decision', target, { rationale: 'Cheaper' }, 3));
  expect((await current()).status).toBe('Proposed');
});

test('deleting takes along what belongs to the item, and nothing else', async () => {
  const milestone = await program.milestone();
  const target = await program.deliverable({ milestone_id: milestone, approver_ids: [owner.seat] });
  const assertion = await program.assertion({ linked_deliverable_ids: [target] });
  await program.activity(target);
  await program.comment(owner, { deliverable_id: target }, 'A remark');

  await lead.run({ type: 'milestone.delete', target: milestone });
  const orphan = await look(target);
  expect([orphan.milestone, orphan.history.rows[0].changes]).toMatchObject([
    null,
    [{ field: 'milestone_id', old_value: milestone, new_value: null }],
  ]);

  await lead.run({ type: 'deliverable.delete', target });
  for (const table of ['activities', 'approvals', 'comments']) {
    expect(await sql`select from ${sql(table)} where deliverable_id = ${target}`).toHaveLength(0);
  }
  expect((await lead.read('assertion', { target: assertion })).assertions[0].linked_deliverable_ids).toEqual([]);
  expect(await sql`select from change_logs where item_id = ${target} and field in ('created', 'deleted')`).toHaveLength(
    2,
  );
});
