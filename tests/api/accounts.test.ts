import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { FIELDS, newEmail, newPerson, newProgram, rating, sql, times, verdict } from '../support/world';

const register = ({ client }) =>
  client.rpc('register_device', { token: randomUUID(), platform: 'ios', secret: randomUUID() });

/** A second lead who owns, rates and approves. */
async function withDeputy() {
  const program = await newProgram();
  const deputy = await program.join('Deputy', 'lead');
  const deliverable = await program.deliverable({ owner_id: deputy.seat, approver_ids: [deputy.seat] });
  await program.activity(deliverable, { responsible_id: deputy.seat });
  await program.assertion({ statement: 'Unanswered', assignee_ids: [deputy.seat] });
  await deputy.run(rating(await program.assertion({ assignee_ids: [deputy.seat] })));
  await register(deputy);
  return { program, lead: program.lead, deputy, deliverable, account: deputy.session.user.id };
}

test.each([
  ['leaves', ({ deputy }) => deputy.run({ type: 'member.remove', target: deputy.seat })],
  ['is deleted', ({ account }) => sql`delete from auth.users where id = ${account}`],
  ['is deleted softly', ({ account }) => sql`update auth.users set deleted_at = now() where id = ${account}`],
])('A2: when a lead %s, their live token reads and changes nothing, and their work is Unassigned', async (how, go) => {
  const scene = await withDeputy();
  const { program, lead, deputy, deliverable, account } = scene;
  const target = program.id;
  await go(scene);

  for (const intent of [
    verdict(deliverable, 'Approved', 2),
    { type: 'deliverable.delete', target: deliverable },
    { type: 'member.invite', target, fields: { email: newEmail(), role: 'lead' } },
  ])
    expect((await deputy.attempt(intent)).status).toBe(how === 'leaves' ? 410 : 401);
  expect(await deputy.read('overview', { target })).toBeNull();
  expect((await deputy.client.from('deliverables').select()).data).toEqual([]);

  const { rows } = await lead.read('worklist', { target, list: 'unassigned' });
  expect(rows.map(({ title }) => title).sort()).toEqual(['Extract', 'Mock conversion', 'Unanswered']);
  expect(await lead.read('deliverable', { target: deliverable })).toMatchObject({
    deliverable: { owner_id: null, version: 2 },
    people: { [deputy.seat]: { name: 'Deputy', status: 'removed' } },
  });
  expect(await program.standing()).toMatchObject({ readiness_pct: 50 });
  expect((await lead.attempt({ type: 'member.remove', target: lead.seat })).refusal.message).toContain('needs a lead');
  if (how === 'leaves') return;

  expect((await deputy.attempt({ type: 'program.create', fields: FIELDS.program })).status).toBe(401);
  await register(deputy);
  await deputy.client.from('profiles').insert({ display_name: 'Back again' });
  for (const table of ['profiles', 'push_devices', 'notifications'])
    expect(await sql`select from ${sql(table)} where user_id = ${account}`, table).toHaveLength(0);
  expect([...(await sql`select email from memberships where user_id = ${account}`)]).toEqual([{ email: null }]);
});

test('A3: a rating stores only a revision that its assertion has had', async () => {
  const { lead, gate, assertion } = await newProgram();
  const evidence = Object.fromEntries(times(3000, () => [randomUUID(), 1]));
  for (const seen of [2 ** 31 - 1, 0, { statement: 2 ** 31 - 1, evidence }])
    await lead.run({ ...rating(await assertion()), seen });
  const read = await lead.read('milestone', { target: gate });
  expect(read.seats.map((seat) => seat.basis_revision)).toEqual([1, 1, 1]);
  expect(JSON.stringify(read)).not.toContain(Object.keys(evidence)[0]);
});

test('A4: in an archived program, members can be removed and can leave', async () => {
  const program = await newProgram();
  const [removed, leaver] = await Promise.all([program.join(), program.join()]);
  await program.lead.run({ type: 'program.archive', target: program.id, archived: true });
  await program.lead.run({ type: 'member.remove', target: removed.seat });
  await leaver.run({ type: 'member.remove', target: leaver.seat });
  for (const person of [removed, leaver]) expect(await person.read('overview', { target: program.id })).toBeNull();
});

test('A5: one account’s invitations bury nobody else’s, and an account keeps its ten newest devices', async () => {
  const [person, stranger, wanted] = await Promise.all([
    newPerson(),
    newPerson('Stranger'),
    newProgram({ name: 'Wanted' }),
  ]);
  await wanted.invite(person);
  await Promise.all(
    times(12, async () => {
      const { id: target } = await stranger.run({ type: 'program.create', fields: FIELDS.program });
      await stranger.run({ type: 'member.invite', target, fields: { email: person.email, role: 'lead' } });
    }),
  );
  const { invitations } = await person.read('programs');
  expect([invitations.length, invitations[1].program_name]).toEqual([6, 'Wanted']);

  for (let device = 0; device < 12; device++) await register(person);
  expect(await sql`select from push_devices where user_id = ${person.session.user.id}`).toHaveLength(10);
});

test('A6: Members and Profile follow a changed address, and so does inviting again', async () => {
  const program = await newProgram();
  const person = await program.invite(await newPerson());
  await person.run({ type: 'member.respond', target: person.seat, accept: false });
  const email = newEmail();
  await sql`update auth.users set email = ${email} where id = ${person.session.user.id}`;

  const { members } = await program.lead.read('members', { target: program.id });
  expect(members.find(({ id }) => id === person.seat).email).toBe(email);
  expect((await person.client.rpc('read_profile')).data.account.profile.email).toBe(email);
  expect((await program.invite({ email })).seat).toBe(person.seat);
  expect((await person.read('programs')).invitations).toMatchObject([{ id: person.seat }]);
});

test('H3: an account is deleted from the app once no program with other members would be left without a lead', async () => {
  const { program, lead, deputy } = await withDeputy();
  const alone = await newProgram({ name: 'On my own' }, deputy);
  await program.join();
  const replies = await Promise.all([lead, deputy].map(({ client }) => client.rpc('delete_my_account')));
  expect(replies.map(({ data }) => data.needing_a_lead).sort()).toEqual([
    [],
    [{ id: program.id, name: 'ERP Rollout' }],
  ]);
  expect(
    await sql`select from auth.users where id in ${sql([lead, deputy].map(({ session }) => session.user.id))}`,
  ).toHaveLength(1);
  expect(await sql`select from programs where id in ${sql([program.id, alone.id])}`).toHaveLength(2);
});

test('H7: an account that the operator makes and confirms in a second statement keeps its password', async () => {
  const id = randomUUID();
  await sql`insert into auth.users (id, email, encrypted_password) values (${id}, ${newEmail()}, 'a hash')`;
  const confirmed =
    await sql`update auth.users set email_confirmed_at = now() where id = ${id} returning encrypted_password`;
  expect(confirmed[0].encrypted_password).toBe('a hash');
});
