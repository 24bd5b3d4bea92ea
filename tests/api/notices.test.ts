// Every kind of notification: who gets it, who does not, once, and nobody with the switch off.
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { agreeingTo } from '@domain/consent';
import { NOTIFICATION_TITLES } from '@domain/push';
import { local, localClient } from '@/dev/localSupabase';
import { pushFake } from '@/dev/pushFake';
import { remindHandler } from '@/supabase/functions/_shared/server/remindHandler';
import { runCommand } from '@/supabase/functions/_shared/server/runCommand';
import { createStore } from '@/supabase/functions/_shared/server/store';
import { edit, FIELDS, followUp, inDays, newPerson, newProgram, rating, sql, times, verdict } from '../support/world';

const service = localClient(local().secretKey);
const push = pushFake();
const services = { store: createStore(localClient(), service), push };
let program, who;

beforeAll(async () => {
  program = await newProgram();
  const names = ['deputy', 'owner', 'approver', 'rater', 'silent', 'bystander'];
  const members = await Promise.all(
    names.map((name) => program.join(name, name === 'deputy' ? 'lead' : 'stakeholder')),
  );
  who = { lead: program.lead, ...Object.fromEntries(members.map((member) => [member.name, member])) };
});

const nameOf = (userId) => Object.keys(who).find((name) => who[name].session.user.id === userId);
const forgetAll = async () =>
  void (push.sent.splice(0), await sql`delete from notifications where program_id = ${program.id}`);
const unread = async (person) => (await person.read('notifications')).rows.filter((row) => !row.read_at);

/** Something to do twice: a command under one id, through the function's own code, so that its pushes can be seen. */
const act =
  (name, intent, id = randomUUID()) =>
  async () => {
    const run = (more) => runCommand(services, who[name].session.access_token, { id, ...intent, ...more });
    const { refusal } = await run();
    expect(refusal ? await run(agreeingTo(refusal.consequences, 'Moved to wave 2.')) : { ok: true }).toMatchObject({
      ok: true,
    });
  };

const dailyJob = () =>
  remindHandler(
    service,
    push,
    'secret',
  )(
    new Request('http://127.0.0.1/', {
      method: 'POST',
      headers: { 'X-Reminder-Secret': 'secret' },
      body: JSON.stringify({ program_id: program.id }),
    }),
  );

/** A gate on which `rater` has answered and `silent` has not. */
async function gate(value = 'Concerns', days = 30) {
  const id = await program.milestone({ gate_date: inDays(days) });
  const assertion = await program.assertion({ assignee_ids: [who.rater.seat, who.silent.seat] }, id);
  return { id, assertion, version: value ? (await who.rater.run(rating(assertion, value))).version : 0 };
}

const item = (more) => program.deliverable({ owner_id: who.owner.seat, approver_ids: [who.approver.seat], ...more });
const newItem = (fields) =>
  act('lead', { type: 'deliverable.create', target: program.id, fields: { ...FIELDS.deliverable, ...fields } });

const comment =
  (parent, id = randomUUID()) =>
  async () => {
    await who.lead.client
      .from('comments')
      .insert({ id, program_id: program.id, membership_id: who.lead.seat, body: 'Why?', ...parent });
    await act('lead', { type: 'program.push', target: program.id })();
  };

const CASES = [
  ['assignment', ['owner'], async () => newItem({ owner_id: who.owner.seat })],
  ['approval', ['approver'], async () => newItem({ approver_ids: [who.approver.seat, who.lead.seat] })],
  ['due_soon', ['owner'], () => item({ target_date: inDays(3) }).then(() => dailyJob)],
  ['not_ready', ['deputy', 'lead'], async () => act('rater', rating((await gate(null)).assertion, 'Concerns'))],
  ['objection', ['deputy', 'lead'], async () => act('silent', rating((await gate('NotReady')).assertion, 'NotReady'))],
  ['rejected', ['owner'], async () => act('approver', verdict(await item(), 'Rejected'))],
  ['approved', ['owner'], async () => act('approver', verdict(await item()))],
  [
    'approved',
    [],
    async () => act('approver', verdict(await item({ approver_ids: [who.approver.seat, who.lead.seat] }))),
  ],
  [
    'complete',
    ['approver'],
    async () => act('owner', edit('deliverable', await item(), { working_status: 'Complete' })),
  ],
  [
    'reminder',
    ['silent'],
    async () => {
      const intent = {
        type: 'milestone.remind',
        target: (await gate()).id,
        member_ids: Object.values(who).map(({ seat }) => seat),
      };
      return () => act('lead', intent)();
    },
  ],
  ['reminder', ['silent'], () => gate('Ready', 7).then(() => dailyJob)],
  ['reminder', ['silent'], () => gate('Ready', 3).then(() => dailyJob)],
  ['reminder', [], () => gate('Ready', 8).then(() => dailyJob)],
  [
    'confirm',
    ['rater'],
    async () =>
      act('lead', {
        ...(await program.passing((await gate()).id)),
        type: 'milestone.review',
        kind: 'no_go',
        ask_to_confirm: true,
      }),
  ],
  [
    'rate_again',
    ['rater'],
    async () => {
      const { id } = await who.lead.run(followUp((await gate()).assertion, who.rater.seat, who.owner.seat));
      return act('owner', edit('deliverable', id, { working_status: 'Complete' }));
    },
  ],
  ['set_aside', ['rater'], async () => act('lead', { type: 'assertion.delete', target: (await gate()).assertion })],
  [
    'gate_moved',
    ['rater', 'silent'],
    async () => act('lead', edit('milestone', (await gate()).id, { gate_date: inDays(40) })),
  ],
  ['gate_passed', ['rater', 'silent'], async () => act('lead', await program.passing((await gate()).id))],
  [
    'gate_reopened',
    ['rater', 'silent'],
    async () => {
      const { id: target } = await who.lead.run(await program.passing((await gate()).id));
      return act('lead', { type: 'milestone.reopen', target, reason: 'New facts' });
    },
  ],
  [
    'comment',
    ['approver', 'bystander', 'owner'],
    async () => {
      const parent = { deliverable_id: await item() };
      await program.comment(who.bystander, parent, 'Earlier');
      return comment(parent);
    },
  ],
  ['comment', ['rater', 'silent'], async () => comment({ assertion_id: (await gate()).assertion })],
];

test('the table covers every kind', () => {
  expect(new Set(CASES.map(([kind]) => kind))).toEqual(new Set(Object.keys(NOTIFICATION_TITLES)));
});

describe.each([false, true])('with the switch %s', (on) => {
  beforeAll(() =>
    sql`update profiles set push_enabled = ${on} where user_id in ${sql(Object.values(who).map(({ session }) => session.user.id))}`.then(
      () => {},
    ),
  );

  test.each(CASES)('%s goes to %j', async (kind, people, prepare) => {
    const cause = await prepare();
    await forgetAll();
    await cause();
    await cause();
    const stored =
      await sql`select user_id, kind, cardinality(item_ids) as count from notifications where program_id = ${program.id}`;
    // What the daily job passed over while the switch was off would otherwise come with its next run.
    await sql`update milestones set gate_date = gate_date + 100 where program_id = ${program.id}`;
    await sql`update deliverables set target_date = target_date + 100 where program_id = ${program.id}`;

    const expected = on ? people.map((name) => `${name} ${kind} 1`) : [];
    expect(stored.map((row) => `${nameOf(row.user_id)} ${row.kind} ${row.count}`).sort()).toEqual(expected);
    expect(push.sent.map((sent) => `${nameOf(sent.userId)} ${sent.kind} 1`).sort()).toEqual(expected);
  });
});

test('F8: 35 assignments are one row and one push, which shrinks as they are answered or deleted', async () => {
  const id = await program.milestone({ name: 'Wave 2' });
  const target = await program.assertion({}, id);
  const subs = await Promise.all(times(35, () => program.sub(target)));
  await forgetAll();
  await act('lead', { type: 'assertion.assign_section', target, assignee_ids: [who.rater.seat] })();
  expect(await unread(who.rater)).toMatchObject([{ kind: 'assignment', count: 35, item_id: id, title: 'Wave 2' }]);
  expect(push.sent).toMatchObject([{ payload: { item_type: 'milestone', item_id: id } }]);

  await who.rater.run(rating(subs[0]));
  await who.lead.run({ type: 'assertion.delete', target: subs[1] });
  const extra = await program.assertion({ statement: 'One more', assignee_ids: [who.rater.seat] }, id);
  expect(await unread(who.rater)).toMatchObject([{ count: 34 }]);
  await who.lead.insist({ type: 'assertion.delete', target });
  expect(await unread(who.rater)).toMatchObject([{ count: 1, item_id: extra, title: 'One more' }]);
});

test('a hand-over takes the seats of each gate out of the giver’s notifications alone', async () => {
  const team = await newProgram();
  const [giver, keeper] = await Promise.all([team.join('giver'), team.join('keeper')]);
  for (const target of [team.gate, await team.milestone()]) {
    await Promise.all(times(2, () => team.assertion({ assignee_ids: [giver.seat, keeper.seat] }, target)));
    await team.lead.run({ type: 'milestone.remind', target, member_ids: [giver.seat] });
  }
  expect(await unread(giver)).toHaveLength(4);
  const terms = { receiver_id: team.lead.seat, milestone_id: null, with_objections: false };
  await team.lead.run({ type: 'member.hand_over', target: giver.seat, ...terms });
  expect(await unread(giver)).toEqual([]);
  expect(await unread(keeper)).toMatchObject(times(2, () => ({ kind: 'assignment', count: 2 })));
});

test('F8: a rating that is flipped 20 times leaves one row, and none that says the Ready gate is not', async () => {
  const assertion = await program.assertion({ assignee_ids: [who.rater.seat] }, await program.milestone());
  await forgetAll();
  for (let flip = 0, version = 0; flip < 20; flip++)
    ({ version } = await who.rater.run(rating(assertion, flip % 2 ? 'Ready' : 'NotReady', version)));
  expect(await unread(who.lead)).toMatchObject([{ kind: 'objection', count: 10, item_id: assertion }]);
});

test('F8: a deleted item takes its notifications along, but its rejecter still learns why', async () => {
  await forgetAll();
  const target = await item({ milestone_id: null });
  await who.approver.run(verdict(target, 'Rejected'));
  await who.lead.insist({ type: 'deliverable.delete', target }, 'Out of scope.');
  expect(await unread(who.owner)).toEqual([]);
  expect(await unread(who.approver)).toMatchObject([
    { kind: 'set_aside', item_id: null, title: 'Mock conversion', reason: 'Out of scope.' },
  ]);
});

test('one command pushes once to someone whom it concerns in two ways', async () => {
  await forgetAll();
  await newItem({ owner_id: who.owner.seat, approver_ids: [who.owner.seat] })();
  expect([(await unread(who.owner)).length, push.sent.map(({ kind }) => kind)]).toEqual([2, ['assignment']]);
});

test('F3: work that was assigned before accepting is announced on accepting', async () => {
  const invitee = await program.invite(await newPerson());
  await program.assertion({ assignee_ids: [invitee.seat] });
  await program.decision({ approver_ids: [invitee.seat] });
  await program.deliverable({ owner_id: invitee.seat });
  await invitee.run({ type: 'member.respond', target: invitee.seat, accept: true });
  expect((await unread(invitee)).map(({ kind, title }) => `${kind}: ${title}`).sort()).toEqual([
    'approval: Classroom or remote?',
    'assignment: Mock conversion',
    'assignment: Users are trained',
  ]);
});
