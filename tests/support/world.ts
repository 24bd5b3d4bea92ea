// Each test makes its own accounts and program, and leaves other data alone.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import postgres from 'postgres';
import { enrol, succeeded } from '@/dev/actor';
import { FIELDS, inDays } from '@/dev/fields';
import { local } from '@/dev/localSupabase';
import { READS } from '@/lib/reads/catalog';
import { envelopeSchema } from '@/lib/reads/envelope';
import { OUTPUT_READS } from '@/lib/reads/outputs';

export { FIELDS, inDays };
export { followUp, rating, verdict } from '@/dev/intents';
export { times } from '@/dev/random';
export { rounds } from './rounds';

export const newEmail = () => `${randomUUID().slice(-12)}@test.example`;

/** Direct access, for bulk rows and for looking behind the API. */
export const sql = postgres(local().databaseUrl, { max: 2, idle_timeout: 1, onnotice() {} });

const plain = (value) => JSON.parse(JSON.stringify(value));

/** Every reply that a test reads must be exactly what its schema describes: no field more, and no default needed. */
export const strict = (actor) => ({
  ...actor,
  async read(name, args) {
    const { data, ...envelope } = succeeded(await actor.client.rpc(`read_${name}`, args)).data;
    assert.deepEqual(plain(envelopeSchema.parse(envelope)), plain(envelope));
    if (data) assert.deepEqual(plain((OUTPUT_READS[name] ?? READS[name].schema).parse(data)), plain(data));
    return data;
  },
});

export const newPerson = async (name = 'Tester', password = undefined) =>
  strict(await enrol(newEmail(), name, password));

export async function newLogin(name) {
  const password = randomUUID();
  return { ...(await newPerson(name, password)), password };
}

export const edit = (entity, target, changes, version = 1) => ({ type: `${entity}.update`, target, version, changes });

/** A program with one gate. A person's `seat` is their membership's id. */
export async function newProgram(fields = {}, founder = undefined) {
  const person = founder ?? (await newPerson('Program lead'));
  const { id } = await person.run({ type: 'program.create', fields: { ...FIELDS.program, ...fields } });
  const lead = { ...person, seat: id };
  const add = async (entity, target, given, type = `${entity}.create`) =>
    (await lead.run({ type, target, fields: { ...FIELDS[entity], ...given } })).id;
  const gate = await add('milestone', id, {});

  async function invite(invitee, role = 'stakeholder') {
    const { id: seat } = await lead.run({ type: 'member.invite', target: id, fields: { email: invitee.email, role } });
    return { ...invitee, seat };
  }

  return {
    id,
    gate,
    lead,
    invite,
    async join(who = 'Data lead', role = 'stakeholder') {
      const member = await invite(typeof who === 'string' ? await newPerson(who) : who, role);
      await member.run({ type: 'member.respond', target: member.seat, accept: true });
      return member;
    },
    milestone: (given = {}) => add('milestone', id, given),
    assertion: (given = {}, milestone = gate) => add('assertion', milestone, given),
    sub: (parent, given = {}) => add('assertion', parent, given, 'assertion.create_sub'),
    deliverable: (given = {}) => add('deliverable', id, { milestone_id: gate, ...given }),
    activity: (deliverable, given = {}) => add('activity', deliverable, given),
    decision: (given = {}) => add('decision', id, { milestone_id: gate, ...given }),
    async comment(member, parent, body) {
      succeeded(
        await member.client
          .from('comments')
          .insert({ id: randomUUID(), program_id: id, membership_id: member.seat, body, ...parent }),
      );
    },
    standing: async (target = gate) => (await lead.read('milestone', { target })).milestone,
    async passing(target = gate, reason = 'Agreed at the review.') {
      const { seats_revision } = (await lead.read('milestone', { target })).milestone;
      return { type: 'milestone.pass', target, seats_revision, reason };
    },
    manyDeliverables: (count, owner = null, description = '') => sql`
      insert into deliverables (id, program_id, title, description, owner_id, baseline_date, target_date)
      select gen_random_uuid(), ${id}, 'Task ' || n, ${description}, ${owner}, current_date, current_date + (n + 2) / 3 + n / ${count}
      from generate_series(1, ${count}::integer) n`,
  };
}
