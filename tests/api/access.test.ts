// Every command, read function and table, tried as every kind of caller.
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { COMMANDS as DEFINITIONS } from '@domain/commands';
import { actorOf } from '@/dev/actor';
import { localClient } from '@/dev/localSupabase';
import { furnish } from '../support/furnish';
import {
  edit,
  FIELDS,
  followUp,
  inDays,
  newEmail,
  newPerson,
  newProgram,
  rating,
  sql,
  verdict,
} from '../support/world';

// `holder` is a stakeholder who owns, rates and approves the items. `outsider` leads another program.
const CALLERS = ['signedOut', 'outsider', 'invitee', 'removed', 'stakeholder', 'holder', 'lead'];
const SIGNED_IN = CALLERS.slice(1);
const MEMBERS = ['stakeholder', 'holder', 'lead'];
const HOLDER_OR_LEAD = ['holder', 'lead'];
const LEAD = ['lead'];

let program, other, who, items, foreign;

/** Items on which the invitee and the removed member hold seats too, so that only their status keeps them out. */
async function freshItems() {
  await program.join(who.removed, 'lead');
  const fresh = await furnish(program, [who.holder.seat, who.invitee.seat, who.removed.seat]);
  await who.lead.run({ type: 'member.remove', target: who.removed.seat });
  return fresh;
}

beforeAll(async () => {
  [program, other] = await Promise.all([newProgram(), newProgram()]);
  who = {
    signedOut: actorOf(localClient(), { user: {} }, 'Nobody'),
    outsider: other.lead,
    invitee: await program.invite(await newPerson(), 'lead'),
    removed: await program.invite(await newPerson(), 'lead'),
    stakeholder: await program.join(),
    holder: await program.join(),
    lead: program.lead,
  };
  items = await freshItems();
  foreign = await furnish(other, [other.lead.seat]);
});

const create = (entity, under) => (ids) => ({ target: ids[under], fields: FIELDS[entity] });
const change = (entity, changes) => (ids) => edit(entity, ids[entity], changes);
const on =
  (entity, rest = {}) =>
  (ids) => ({ target: ids[entity], ...rest });

const importing = (entity) => async (ids) => {
  const gate = entity === 'milestone' ? ids.milestone : null;
  const [{ digest }] = await sql`select private.import_digest(${ids.program}, ${gate}) as digest`;
  return { target: ids[entity], digest, invite: [], rows: [] };
};

const COMMANDS = [
  ['program.create', SIGNED_IN, () => ({ fields: FIELDS.program })],
  ['program.update', LEAD, change('program', { description: 'Changed' })],
  ['program.archive', LEAD, on('program', { archived: false })],
  ['member.invite', LEAD, (ids) => ({ target: ids.program, fields: { email: newEmail(), role: 'lead' } })],
  ['program.push', MEMBERS, on('program')],
  ['member.invite_many', LEAD, on('program', { role: 'lead', people: [{ email: newEmail(), name: null }] })],
  [
    'member.hand_over',
    LEAD,
    (ids) => ({ target: ids.member, receiver_id: ids.lead, milestone_id: null, with_objections: false }),
  ],
  ['assertion.assign_section', LEAD, (ids) => ({ target: ids.assertion, assignee_ids: [ids.member] })],
  ['milestone.reorder', LEAD, (ids) => ({ target: ids.milestone, assertion_ids: [ids.assertion] })],
  ['member.set_role', LEAD, on('member', { role: 'lead' })],
  ['member.remove', LEAD, on('member')],
  ['member.respond', [], on('member', { accept: true })],
  ['milestone.create', LEAD, create('milestone', 'program')],
  ['milestone.update', LEAD, change('milestone', { name: 'Changed' })],
  ['milestone.delete', LEAD, on('milestone')],
  ['milestone.pass', LEAD, on('milestone', { seats_revision: 1, reason: 'Agreed' })],
  ['milestone.reopen', LEAD, on('passed', { reason: 'New facts' })],
  ['milestone.review', LEAD, on('milestone', { seats_revision: 1, kind: 'no_go', reason: 'Not yet' })],
  ['milestone.remind', LEAD, (ids) => ({ target: ids.milestone, member_ids: [ids.member] })],
  ['assertion.follow_up', LEAD, (ids) => followUp(ids.contested, ids.lead)],
  ['milestone.rescore', MEMBERS, on('milestone')],
  ['assertion.create', LEAD, create('assertion', 'milestone')],
  ['assertion.create_sub', LEAD, create('assertion', 'assertion')],
  ['assertion.update', LEAD, change('assertion', { statement: 'Changed' })],
  ['assertion.delete', LEAD, on('assertion')],
  ['assertion.rate', HOLDER_OR_LEAD, (ids) => rating(ids.assertion)],
  ['deliverable.create', LEAD, create('deliverable', 'program')],
  ['deliverable.update', HOLDER_OR_LEAD, change('deliverable', { result: 'Changed' })],
  ['deliverable.update', LEAD, change('deliverable', { title: 'Changed' })],
  ['deliverable.update', LEAD, change('deliverable', { approver_ids: [] })],
  ['deliverable.delete', LEAD, on('deliverable')],
  ['checklist.import', LEAD, importing('milestone')],
  ['plan.import', LEAD, importing('program')],
  ['activity.create', LEAD, create('activity', 'deliverable')],
  ['activity.update', HOLDER_OR_LEAD, change('activity', { status: 'Done' })],
  ['activity.update', LEAD, change('activity', { name: 'Changed' })],
  ['activity.delete', LEAD, on('activity')],
  ['decision.create', LEAD, create('decision', 'program')],
  ['decision.update', LEAD, change('decision', { rationale: 'Changed' })],
  ['decision.delete', LEAD, on('decision')],
  ['approval.decide', ['holder'], (ids) => verdict(ids.deliverable)],
  ['approval.decide', ['holder'], (ids) => verdict(ids.decision, 'Approved', 1, 'decision')],
];

const commits = async () =>
  (await sql`select count(*) from command_receipts where program_id in (${program.id}, ${other.id})`)[0].count;

describe('commands', () => {
  test('the table covers every command', () => {
    expect(new Set(COMMANDS.map(([type]) => type))).toEqual(new Set(DEFINITIONS.map(({ type }) => type)));
  });

  test.each(COMMANDS)('%s is for %j', async (type, allowed, body) => {
    const before = await commits();
    for (const caller of CALLERS.filter((name) => !allowed.includes(name))) {
      const isTold = MEMBERS.includes(caller) && type !== 'member.respond';
      const { status } = await who[caller].attempt({ type, ...(await body(items)) });
      expect({ caller, status }).toEqual({ caller, status: caller === 'signedOut' ? 401 : isTold ? 403 : 410 });
    }
    if (type !== 'program.create')
      expect((await who.lead.attempt({ type, ...(await body(foreign)) })).status).toBe(410);
    expect(await commits()).toBe(before);

    for (const caller of allowed) {
      expect(await who[caller].attempt({ type, ...(await body(await freshItems())) })).toMatchObject({ ok: true });
    }
  });

  test.each([
    ['assertion', 'milestone', 'assignee_ids', 'member'],
    ['assertion', 'milestone', 'linked_deliverable_ids', 'deliverable'],
    ['assertion', 'milestone', 'linked_decision_ids', 'decision'],
    ['deliverable', 'program', 'owner_id', 'member'],
    ['deliverable', 'program', 'approver_ids', 'member'],
    ['deliverable', 'program', 'milestone_id', 'milestone'],
    ['activity', 'deliverable', 'responsible_id', 'member'],
    ['decision', 'program', 'approver_ids', 'member'],
    ['decision', 'program', 'milestone_id', 'milestone'],
  ])('%s under our %s: it takes no %s from another program', async (entity, under, field, kind) => {
    const value = { [field]: field.endsWith('s') ? [foreign[kind]] : foreign[kind] };
    const creation = { type: `${entity}.create`, target: items[under], fields: { ...FIELDS[entity], ...value } };
    for (const intent of [creation, edit(entity, items[entity], value)]) {
      expect((await who.lead.attempt(intent)).refusal).toMatchObject({ kind: 'invalid', field });
    }
  });

  test('an id that is another program’s row neither overwrites nor joins it', async () => {
    const made = await who.outsider.run({ type: 'program.create', fields: FIELDS.program }, program.id);
    expect(made.id).not.toBe(program.id);
    expect(await who.outsider.read('overview', { target: program.id })).toBeNull();
  });

  test('an archived program takes no command that changes its content', async () => {
    await other.lead.run({ type: 'program.archive', target: other.id, archived: true });
    const exempt = [
      'program.create',
      'program.archive',
      'member.respond',
      'member.remove',
      'member.set_role',
      'milestone.rescore',
    ];
    for (const [type, , body] of COMMANDS.filter(([name]) => !exempt.includes(name))) {
      expect((await other.lead.attempt({ type, ...(await body(foreign)) })).refusal?.kind, type).toBe('frozen');
    }
    await expect(other.comment(other.lead, { deliverable_id: foreign.deliverable }, 'Late')).rejects.toThrow('42501');
    await other.lead.run({ type: 'program.archive', target: other.id, archived: false });
  });
});

const READS = {
  overview: on('program'),
  members: on('program'),
  holdings: on('member'),
  choices: on('program'),
  link_choices: on('program', { kind: 'deliverable' }),
  worklist: on('program', { list: 'approvals' }),
  deliverables: on('program'),
  milestone: on('milestone'),
  my_gate: on('milestone'),
  details: on('program'),
  gate_record: on('record'),
  assertion: on('assertion'),
  deliverable: on('deliverable'),
  decision: on('decision'),
  comments: on('deliverable'),
  history: on('deliverable'),
  gate_report: on('milestone'),
  record_report: on('record'),
  gate_export: on('milestone'),
  deliverables_export: on('program'),
  import: on('milestone', { kind: 'checklist' }),
};

const OWN_READS = {
  programs: [MEMBERS, 'program'],
  my_work: [MEMBERS, 'program'],
  my_list: [['holder'], 'urgent', { list: 'approvals' }],
  notifications: [['holder'], 'assertion'],
  profile: [['holder'], 'address'],
};

async function thoseWho(succeeds) {
  const results = await Promise.all(CALLERS.map((caller) => succeeds(who[caller])));
  return CALLERS.filter((_, index) => results[index]);
}

describe('functions', () => {
  test('only the listed ones can be called', async () => {
    const callable = async (role) =>
      (
        await sql`select proname from pg_proc where pronamespace = 'public'::regnamespace and has_function_privilege(${role}, oid, 'execute')`
      )
        .map(({ proname }) => proname)
        .sort();
    const reads = Object.keys({ ...READS, ...OWN_READS }).map((name) => `read_${name}`);
    expect(await callable('authenticated')).toEqual(
      [...reads, 'load_snapshot', 'settle_command', 'delete_my_account', 'register_device', 'revoke_device'].sort(),
    );
    expect(await callable('anon')).toEqual(['revoke_device']);
    expect(
      await thoseWho(async ({ client }) => (await client.rpc('commit_plan', { plan: {} })).error?.code !== '42501'),
    ).toEqual([]);
  });

  test.each(Object.keys(READS))('read_%s answers members only', async (name) => {
    const answers =
      (ids) =>
      async ({ client }) =>
        (await client.rpc(`read_${name}`, READS[name](ids))).data?.data;
    expect(await thoseWho(answers(items))).toEqual(MEMBERS);
    expect(await thoseWho(answers(foreign))).toEqual(['outsider']);
  });

  test.each(Object.keys(OWN_READS))('read_%s shows people only what is theirs', async (name) => {
    const [allowed, kind, args] = OWN_READS[name];
    const urgent = await program.deliverable({
      approver_ids: [who.holder.seat, who.invitee.seat],
      target_date: inDays(0),
    });
    await who.lead.run(edit('deliverable', urgent, { working_status: 'Complete' }));
    const id = { ...(await freshItems()), urgent, address: who.holder.email }[kind];
    expect(
      await thoseWho(async ({ client }) => JSON.stringify((await client.rpc(`read_${name}`, args)).data).includes(id)),
    ).toEqual(allowed);
  });

  test('an invitee sees the program’s name and who invited them', async () => {
    const { invitations } = await who.invitee.read('programs');
    expect(invitations).toEqual([
      { id: who.invitee.seat, program_name: 'ERP Rollout', invited_by: 'Program lead', role: 'lead' },
    ]);
  });

  test.each(['program', 'membership', 'milestone', 'assertion', 'deliverable', 'decision', 'activity'])(
    'load_snapshot describes a %s to members only',
    async (kind) => {
      const request = { id: randomUUID(), kind, target: items[kind] ?? who.invitee.seat, needs: { gate: true } };
      expect(
        await thoseWho(async ({ client }) => (await client.rpc('load_snapshot', { request })).data?.rows?.programs),
      ).toEqual(MEMBERS);
    },
  );
});

const SHARED_TABLES = `programs memberships milestones gate_records assertions assessments assertion_links
  deliverables activities decisions approvals comments change_logs basis_changes follow_ups trend_points`.split(/\s+/);
const TABLES = {
  ...Object.fromEntries(SHARED_TABLES.map((table) => [table, MEMBERS])),
  profiles: ['holder'],
  notifications: ['holder'],
  command_receipts: [],
  notice_keys: [],
  push_devices: [],
};

describe('tables', () => {
  beforeAll(() => who.lead.run({ type: 'milestone.remind', target: items.milestone, member_ids: [who.holder.seat] }));
  beforeAll(() =>
    who.holder.client.rpc('register_device', { token: randomUUID(), platform: 'ios', secret: randomUUID() }).then(),
  );

  test('each is listed here and has row-level security', async () => {
    const tables = await sql`select tablename, rowsecurity from pg_tables where schemaname = 'public'`;
    expect(tables.map(({ tablename }) => tablename).sort()).toEqual(Object.keys(TABLES).sort());
    expect(tables.filter(({ rowsecurity }) => !rowsecurity)).toEqual([]);
  });

  test.each(Object.entries(TABLES))('%s is read by %j and changed directly by nobody', async (table, readers) => {
    const [column, value] = SHARED_TABLES.includes(table)
      ? [table === 'programs' ? 'id' : 'program_id', program.id]
      : ['user_id', who.holder.session.user.id];
    const stored = async () =>
      (await sql`select to_jsonb(t) as r from ${sql(table)} t where ${sql(column)} = ${value} order by 1`).map(
        ({ r }) => r,
      );
    const before = await stored();
    expect(before).not.toEqual([]);

    expect(
      await thoseWho(async ({ client }) => (await client.from(table).select().eq(column, value)).data?.length),
    ).toEqual(readers);
    for (const write of [
      (rows) => rows.insert({ [column]: value }),
      (rows) => rows.update({ [column]: value }).eq(column, value),
      (rows) => rows.delete().eq(column, value),
    ]) {
      expect(await thoseWho(async ({ client }) => (await write(client.from(table))).error?.code !== '42501')).toEqual(
        [],
      );
    }
    expect(await stored()).toEqual(before);
  });

  test('members comment in their own name, on their own program’s items', async () => {
    const comments =
      (more) =>
      async ({ client, seat = who.lead.seat }) => {
        const row = {
          id: randomUUID(),
          program_id: program.id,
          membership_id: seat,
          deliverable_id: items.deliverable,
          body: 'Hello',
        };
        return !(await client.from('comments').insert({ ...row, ...more })).error;
      };
    expect(await thoseWho(comments({}))).toEqual(MEMBERS);
    expect(await thoseWho(comments({ membership_id: who.lead.seat }))).toEqual(LEAD);
    for (const forged of [
      { deliverable_id: foreign.deliverable },
      { program_id: other.id },
      { created_at: '2020-01-01' },
      { body: ' \n' },
      { body: 'x'.repeat(2001) },
    ]) {
      expect(await thoseWho(comments(forged))).toEqual([]);
    }
  });

  test('a profile is renamed by its owner alone', async () => {
    const renames = async ({ client }) =>
      (
        await client
          .from('profiles')
          .update({ display_name: 'Renamed' })
          .eq('user_id', who.holder.session.user.id)
          .select('id')
      ).data?.length;
    expect(await thoseWho(renames)).toEqual(['holder']);
    expect((await who.lead.read('choices', { target: program.id })).people[who.holder.seat].name).toBe('Renamed');
  });
});
