import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { enrol } from '@/dev/actor';
import { localClient } from '@/dev/localSupabase';
import { newEmail, newPerson, newProgram, rating, rounds, sql, verdict } from '../support/world';

const respond = (member, accept) => member.attempt({ type: 'member.respond', target: member.seat, accept });

test('removing an owner, objector and pending approver flags all three and changes no outcome', async () => {
  const program = await newProgram();
  const { lead, id: target } = program;
  const leaver = await program.join();
  const owned = await program.deliverable({ owner_id: leaver.seat });
  const awaited = await program.deliverable({ owner_id: lead.seat, approver_ids: [lead.seat, leaver.seat] });
  const activity = await program.activity(awaited, { responsible_id: leaver.seat });
  const assertion = await program.assertion({ assignee_ids: [leaver.seat] });
  await lead.run(verdict(awaited));
  await leaver.run(rating(assertion, 'NotReady'));
  const before = await program.standing();
  expect((await lead.read('overview', { target })).unassigned).toBe(0);

  await lead.run({ type: 'member.remove', target: leaver.seat });

  const flagged = await lead.read('worklist', { target, list: 'unassigned' });
  expect(flagged.rows.map(({ id }) => id).sort()).toEqual([owned, awaited, activity, assertion].sort());
  expect((await lead.read('overview', { target })).unassigned).toBe(4);
  expect(await program.standing()).toEqual(before);
  expect(await lead.read('deliverable', { target: awaited })).toMatchObject({
    deliverable: { status: 'NotStarted' },
    people: { [leaver.seat]: { name: 'Data lead', status: 'removed' } },
  });
  expect((await leaver.client.rpc('read_overview', { target })).data).toMatchObject({ data: null, program_ids: [] });
});

test('two leads demoting or removing each other at the same moment leave one lead', async () => {
  const [first, second] = await Promise.all([newPerson(), newPerson()]);
  for (let round = 0; round < rounds(20); round++) {
    const program = await newProgram({}, first);
    const leads = [program.lead, await program.join(second, 'lead')];
    const against = ({ seat: target }) =>
      round % 2 ? { type: 'member.remove', target } : { type: 'member.set_role', target, role: 'stakeholder' };
    const replies = await Promise.all([leads[0].attempt(against(leads[1])), leads[1].attempt(against(leads[0]))]);
    expect(
      await sql`select from memberships where program_id = ${program.id} and role = 'lead' and status = 'active'`,
    ).toHaveLength(1);

    const survivor = leads[replies.findIndex(({ ok }) => ok)];
    await survivor.run({ type: 'member.invite', target: program.id, fields: { email: newEmail(), role: 'lead' } });
    expect((await survivor.attempt(against(survivor))).refusal.message).toContain('needs a lead');
  }
});

test('an invitation in any letter case waits for the account, and repeating it changes nothing', async () => {
  const program = await newProgram();
  const email = newEmail();
  const invited = await Promise.all(
    [email, ` ${email.toUpperCase()} `].map((typed) => program.invite({ email: typed })),
  );
  expect(invited[0].seat).toBe(invited[1].seat);
  const person = { ...(await enrol(email, 'Late joiner')), seat: invited[0].seat };

  expect((await respond(person, false)).ok).toBe(true);
  expect((await respond(person, true)).status).toBe(410);
  await program.join(person);
  await program.invite(person, 'lead');
  expect((await person.read('programs')).programs).toMatchObject([{ id: program.id, role: 'stakeholder' }]);
});

test('neither metadata nor a profile can claim an invitation', async () => {
  const program = await newProgram();
  const email = newEmail();
  const { seat } = await program.invite({ email });
  const claimant = { ...(await newPerson()), seat };
  await claimant.client.auth.updateUser({ data: { email } });
  await claimant.client.auth.refreshSession();
  expect(
    (await claimant.client.from('profiles').update({ email }).eq('user_id', claimant.session.user.id)).error.code,
  ).toBe('42501');
  expect((await respond(claimant, true)).status).toBe(410);
});

test('a membership never passes to the next holder of its address', async () => {
  const program = await newProgram();
  const earlier = await program.join();
  await earlier.run({ type: 'member.remove', target: earlier.seat });
  await sql`delete from auth.users where id = ${earlier.session.user.id}`;
  const later = await program.join(await enrol(earlier.email, 'Successor'));
  expect(later.seat).not.toBe(earlier.seat);
});

test('a password that someone else registered does not survive the owner’s first code', async () => {
  const login = { email: newEmail(), password: randomUUID() };
  expect((await localClient().auth.signUp(login)).error).toBeNull();
  // Two mails to one address must lie a second apart.
  await new Promise((resolve) => setTimeout(resolve, 1100));
  await enrol(login.email, 'Real owner');
  expect((await localClient().auth.signInWithPassword(login)).error.code).toBe('invalid_credentials');
});
