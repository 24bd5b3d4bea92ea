import { beforeAll, expect, test } from 'vitest';
import { handOver } from '@domain/handOver';
import { gateOf } from '@/lib/reads/milestone';
import { edit, newEmail, newProgram, rating, times, verdict } from '../support/world';

let program, lead;

beforeAll(async () => {
  program = await newProgram();
  ({ lead } = program);
});

const handing = (from, to, more) => ({
  type: 'member.hand_over',
  target: from.seat,
  receiver_id: to.seat,
  milestone_id: null,
  with_objections: false,
  ...more,
});
const holdings = async ({ seat }) => (await lead.read('holdings', { target: seat })).rows;
const titles = (rows) => rows.map(({ role, title }) => `${role}: ${title}`).sort();
const pair = () => Promise.all([program.join('Giver'), program.join('Receiver')]);

test('a hand-over moves what is open, skips where the receiver sits, and leaves the answers given', async () => {
  const [from, to] = await pair();
  const [here, elsewhere] = [await program.milestone(), await program.milestone()];
  const assertion = (statement, seats, gate = here) => program.assertion({ statement, assignee_ids: seats }, gate);
  const deliverable = (title, more) => program.deliverable({ title, milestone_id: here, ...more });
  await assertion('Open', [from.seat]);
  await assertion('Shared', [from.seat, to.seat]);
  await assertion('Elsewhere', [from.seat], elsewhere);
  await from.run(rating(await assertion('Objected', [from.seat]), 'NotReady'));
  await program.activity(await deliverable('Owned', { owner_id: from.seat, approver_ids: [from.seat] }), {
    responsible_id: from.seat,
  });
  await from.run(
    edit('deliverable', await deliverable('Finished', { owner_id: from.seat }), { working_status: 'Complete' }),
  );
  await from.run(verdict(await deliverable('Approved', { approver_ids: [from.seat] })));
  await program.decision({ milestone_id: here, approver_ids: [from.seat] });

  const terms = handing(from, to, { milestone_id: here, with_objections: true });
  const preview = handOver(await holdings(from), terms);
  await lead.run(terms);

  const moved = ['approver: Classroom or remote?', 'approver: Owned', 'owner: Extract', 'owner: Owned', 'rater: Open'];
  expect([titles(preview.moved), titles(await holdings(to)), titles(preview.skipped)]).toEqual([
    moved,
    [...moved, 'rater: Shared'],
    ['rater: Shared'],
  ]);
  expect(titles(await holdings(from))).toEqual(['rater: Elsewhere', 'rater: Shared']);
  expect((await program.standing(here)).breakdown.NotReady).toBe(1);
});

test('a leaver’s objections in three gates are shown, set aside, and leave all three scores right', async () => {
  const [from, to] = await pair();
  const gates = await Promise.all(times(3, () => program.milestone()));
  for (const [index, gate] of gates.entries()) {
    await from.run(rating(await program.assertion({ assignee_ids: [from.seat] }, gate), 'NotReady'));
    for (let ready = 0; ready < index * 2; ready++)
      await from.run(rating(await program.assertion({ assignee_ids: [from.seat] }, gate)));
  }
  const owned = await program.deliverable({ owner_id: from.seat, approver_ids: [from.seat], milestone_id: null });
  await from.run(verdict(owned, 'Rejected'));
  await lead.run({ type: 'member.remove', target: from.seat });

  await lead.run(handing(from, to));
  expect((await lead.read('deliverable', { target: owned })).deliverable).toMatchObject({
    owner_id: to.seat,
    status: 'Rejected',
  });
  const terms = handing(from, to, { with_objections: true });
  expect((await lead.attempt(terms)).refusal.consequences.taken.map(({ fate }) => fate)).toEqual(
    times(4, () => 'set_aside'),
  );
  await lead.insist(terms, 'A successor looks again.');

  const reads = await Promise.all(gates.map((target) => lead.read('milestone', { target })));
  expect(reads.map(({ milestone }) => [milestone.readiness_pct, milestone.state])).toEqual([
    [0, 'Open'],
    [67, 'NotReady'],
    [80, 'Ready'],
  ]);
  for (const read of reads) {
    expect(gateOf(read).milestone).toEqual(read.milestone);
    expect(read.set_aside).toMatchObject([
      { author: expect.stringContaining('Giver'), reason: 'A successor looks again.' },
    ]);
  }
});

test('leads find a leaver, also one whose account is deleted, until nothing is left to hand over', async () => {
  const [from, to] = await pair();
  const leavers = async (reader) => (await reader.read('members', { target: program.id })).leavers.map(({ id }) => id);
  await program.deliverable({ owner_id: from.seat });
  await from.client.rpc('delete_my_account');
  expect([await leavers(lead), await leavers(to)]).toEqual([[from.seat], []]);
  await lead.run(handing(from, to));
  expect(await leavers(lead)).toEqual([]);
});

test('nothing is handed to its own holder, or to someone who has left', async () => {
  const [from, to] = await pair();
  await lead.run({ type: 'member.remove', target: to.seat });
  for (const receiver of [from, to])
    expect((await lead.attempt(handing(from, receiver))).refusal.field).toBe('receiver_id');
});

test('a section is assigned whole, and nobody loses a seat or an answer', async () => {
  const [first, second] = await pair();
  const target = await program.assertion({}, await program.milestone());
  await first.run(rating(await program.sub(target, { assignee_ids: [first.seat] })));
  await program.sub(target);
  await lead.run({ type: 'assertion.assign_section', target, assignee_ids: [second.seat] });
  const { seats } = await lead.read('assertion', { target });
  expect(seats.map((seat) => `${seat.membership_id === first.seat} ${seat.value}`).sort()).toEqual([
    'false null',
    'false null',
    'true Ready',
  ]);
});

test('assertions take a new order, which marks no rating, unless one was added meanwhile', async () => {
  const target = await program.milestone();
  const ids = [];
  for (const statement of ['A', 'B', 'C']) ids.push(await program.assertion({ statement }, target));
  await lead.run(rating(ids[0]));
  const reordering = { type: 'milestone.reorder', target, assertion_ids: [ids[2], ids[0], ids[1]], seen: ids };
  await lead.run(reordering);
  expect((await lead.attempt({ ...reordering, assertion_ids: ids })).refusal.message).toMatch(
    /^Someone else reordered/,
  );
  await program.assertion({ statement: 'D' }, target);

  const gate = gateOf(await lead.read('milestone', { target }));
  expect([gate.assertions.map(({ statement }) => statement).join(''), gate.placed[0].changed]).toEqual(['CABD', false]);
  expect((await lead.attempt(reordering)).status).toBe(409);
  expect((await lead.attempt({ ...reordering, assertion_ids: [...ids, ids[0]] })).status).toBe(409);
});

test('many are invited at once under their names, and those who are there already stay as they are', async () => {
  const [named, bare] = [newEmail(), newEmail()];
  const people = [
    { email: named, name: 'Zoë Müller' },
    { email: bare, name: null },
    { email: named.toUpperCase(), name: null },
    { email: lead.email, name: 'Someone' },
  ];
  await lead.run({ type: 'member.invite_many', target: program.id, role: 'stakeholder', people });
  const { members } = await lead.read('members', { target: program.id });
  const found = [named, bare, lead.email].flatMap((email) => members.filter((member) => member.email === email));
  expect(found.map(({ name, role, status }) => `${name} ${role} ${status}`)).toEqual([
    'Zoë Müller stakeholder invited',
    `${bare} stakeholder invited`,
    'Program lead lead active',
  ]);
});
