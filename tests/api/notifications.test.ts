// The functions' own handlers, run here on the real database so that a gateway can be passed in.
import { randomUUID } from 'node:crypto';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { havingSeen } from '@domain/consent';
import { local, localClient } from '@/dev/localSupabase';
import { pushFake } from '@/dev/pushFake';
import { commandHandler } from '@/supabase/functions/_shared/server/commandHandler';
import { relayGateway } from '@/supabase/functions/_shared/server/relay';
import { remindHandler } from '@/supabase/functions/_shared/server/remindHandler';
import { createStore } from '@/supabase/functions/_shared/server/store';
import { listen } from '../support/listener';
import { edit, FIELDS, inDays, newPerson, newProgram, rating, sql, verdict } from '../support/world';

const service = localClient(local().secretKey);
const post = (headers, body = {}) =>
  new Request('http://127.0.0.1/', { method: 'POST', headers, body: JSON.stringify(body) });

afterEach(() => vi.restoreAllMocks());

async function setUp(push = pushFake()) {
  const program = await newProgram();
  const member = await program.join();
  const handle = commandHandler({ store: createStore(localClient(), service), push });
  async function act(person, intent, id = randomUUID()) {
    const reply = await (
      await handle(post({ Authorization: `Bearer ${person.session.access_token}` }, { id, ...intent }))
    ).json();
    expect(reply).toMatchObject({ ok: true });
    return reply.result;
  }
  const deliverable = (fields) => ({
    type: 'deliverable.create',
    target: program.id,
    fields: { ...FIELDS.deliverable, ...fields },
  });
  const remind = () =>
    remindHandler(service, push, 'the secret')(post({ 'X-Reminder-Secret': 'the secret' }, { program_id: program.id }));
  const kindsFor = (person) =>
    push.sent.filter(({ userId }) => userId === person.session.user.id).map(({ kind }) => kind);
  return { program, lead: program.lead, member, act, deliverable, remind, kindsFor };
}

const register = (person, token, secret = randomUUID()) =>
  person.client.rpc('register_device', { token, platform: 'ios', secret });

test('nobody hears of their own action, and a reset asks its approver again', async () => {
  const { program, lead, member, act, deliverable, kindsFor } = await setUp();
  const { id } = await act(lead, deliverable({ owner_id: lead.seat, approver_ids: [lead.seat, member.seat] }));
  await act(lead, rating(await program.assertion(), 'NotReady'));
  await act(member, verdict(id));
  const more = edit('deliverable', id, { result: 'More' });
  await act(lead, { ...more, ...havingSeen((await lead.attempt(more)).refusal.consequences) });
  await act(lead, edit('deliverable', id, { result: 'Still more' }, 2));
  expect([kindsFor(lead), kindsFor(member)]).toEqual([[], ['approval', 'approval']]);
});

test('reminders catch up after a missed day, come again for a new date, and stop in an archive', async () => {
  const { program, lead, member, remind, kindsFor } = await setUp();
  const due = (days) => program.deliverable({ owner_id: member.seat, target_date: inDays(days) });
  const reminders = async () => (await remind()) && kindsFor(member).length;
  const [missed, later] = [await due(1), await due(4), await due(-1)];
  await member.run(edit('deliverable', await due(2), { working_status: 'Complete' }));
  expect(await reminders()).toBe(1);
  await member.run(edit('deliverable', missed, { target_date: inDays(2) }));
  await program.activity(later, { responsible_id: member.seat, start_date: inDays(0), end_date: inDays(3) });
  expect(await reminders()).toBe(3);
  await due(3);
  await lead.run({ type: 'program.archive', target: program.id, archived: true });
  expect(await reminders()).toBe(3);
});

test.each([
  ['the secret', undefined],
  ['the secret', 'a guess'],
  [undefined, undefined],
  [undefined, 'undefined'],
  ['', ''],
])('with the secret %j, a caller who gives %j is refused', async (secret, given) => {
  const headers = given === undefined ? {} : { 'X-Reminder-Secret': given };
  expect((await remindHandler(service, pushFake(), secret)(post(headers))).status).toBe(401);
  expect((await service.functions.invoke('remind', { headers })).response.status).toBe(401);
});

test.each([200, 500, 'never'])(
  'a relay that answers %s gets the push, and the action does not depend on it',
  async (answer) => {
    vi.spyOn(console, 'error').mockReturnValue();
    const relay = await listen(answer);
    onTestFinished(relay.close);
    const { lead, member, act, deliverable } = await setUp(
      relayGateway(service, { url: relay.url, secret: 'relay secret' }),
    );
    const token = randomUUID();
    await register(member, token);

    const { id } = await act(lead, deliverable({ owner_id: member.seat }));

    await vi.waitFor(() => expect(relay.requests).toHaveLength(1), 9000);
    const [{ headers, body, isOpen }] = relay.requests;
    if (answer === 'never') expect(isOpen()).toBe(true);
    expect(headers.authorization).toBe('Bearer relay secret');
    expect(JSON.parse(body)).toEqual({
      devices: [{ token, platform: 'ios' }],
      title: 'Assigned to you',
      body: 'Mock conversion',
      data: { kind: 'assignment', item_type: 'deliverable', item_id: id },
    });
  },
);

test('a device token belongs to one account, and its secret revokes it without a session', async () => {
  const [first, second] = await Promise.all([newPerson(), newPerson()]);
  const [token, oldSecret, newSecret] = [randomUUID(), randomUUID(), randomUUID()];
  const holders = async () =>
    (await sql`select user_id from push_devices where token = ${token}`).map(({ user_id }) => user_id);
  await register(first, token, oldSecret);
  await register(second, token, newSecret);
  await localClient().rpc('revoke_device', { secret: oldSecret });
  expect(await holders()).toEqual([second.session.user.id]);
  await localClient().rpc('revoke_device', { secret: newSecret });
  expect(await holders()).toEqual([]);
});
