// A1: whatever is done in one program with the ids of another, the other is neither read nor changed.
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { COMMANDS } from '@domain/commands';
import { TABLE_OF } from '@domain/decide/tables';
import { ITEM_TYPES } from '@domain/model';
import { seededRandom } from '@/dev/random';
import { anyCommand, rowsOf, setAt } from '../support/anyCommand';
import { furnish } from '../support/furnish';
import { edit, newPerson, newProgram, rounds, sql, times, verdict } from '../support/world';

const SEED = Number(process.env.SEED ?? 1);
const SECRET = 'confidential';
const WORDED = 'name display_name title statement guidance question description comment body reason'.split(' ');
const CHOSEN_BY_CALLERS = ['milestones', 'assertions', 'deliverables', 'decisions', 'activities'];

let theirs, theirItems, theirRows, theirIds, stranger;

const idsIn = ({ command_receipts: _receipts, ...rows }) =>
  [
    ...new Set(
      Object.values(rows)
        .flat()
        .map(({ id }) => id),
    ),
  ].filter((id) => typeof id === 'string');

beforeAll(async () => {
  [theirs, stranger] = await Promise.all([newProgram(), newPerson()]);
  theirItems = await furnish(theirs, [theirs.lead.seat]);
  await theirs.lead.run(verdict(theirItems.deliverable));
  await theirs.lead.run(verdict(theirItems.decision, 'Approved', 1, 'decision'));
  const columns = await sql`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name in ${sql(WORDED)} and table_name in ${sql(Object.keys(await rowsOf(theirs.id)))}`;
  for (const { table_name: table, column_name: column } of columns)
    await sql`update ${sql(table)} set ${sql(column)} = ${SECRET} where ${sql(table === 'programs' ? 'id' : 'program_id')} = ${theirs.id}`;
  theirRows = await rowsOf(theirs.id);
  theirIds = idsIn(theirRows);
});

/** Copies a row under each of their items' ids, as callers could in release 0.1.0. */
async function addClashes(program) {
  for (const table of CHOSEN_BY_CALLERS) {
    const [{ columns }] = await sql`
      select string_agg(quote_ident(column_name), ',') as columns from information_schema.columns
      where (table_schema, table_name, is_generated, is_identity) = ('public', ${table}, 'NEVER', 'NO') and column_name <> 'id'`;
    await sql.unsafe(
      `insert into ${table} (id, ${columns}) select clash, ${columns}
       from (select * from ${table} where program_id = $1 limit 1) r, unnest($2::uuid[]) clash on conflict do nothing`,
      [program.id, CHOSEN_BY_CALLERS.map((other) => theirItems[ITEM_TYPES.find((type) => TABLE_OF[type] === other)])],
    );
  }
}

async function strangersProgram(clashing) {
  const program = await newProgram({}, stranger);
  await furnish(program, [program.lead.seat]);
  if (clashing) {
    // An id can be in a table only once, so the earlier program gives its clashes up.
    for (const table of ['deliverables', 'decisions'])
      await sql`update ${sql(table)} set milestone_id = null where milestone_id in ${sql(theirIds)} and program_id <> ${theirs.id}`;
    for (const table of CHOSEN_BY_CALLERS)
      await sql`delete from ${sql(table)} where id in ${sql(theirIds)} and program_id <> ${theirs.id}`;
    await addClashes(program);
  }
  return program;
}

function expectNothingOfTheirs(reply, request, ownIds) {
  const text = JSON.stringify(reply);
  const leaked = [SECRET, ...theirIds.filter((id) => !ownIds.includes(id))].filter((sign) => text.includes(sign));
  expect(leaked, JSON.stringify(request)).toEqual([]);
}

/** Sends a command, and agrees to whatever it takes away. */
async function send(program, rows, { id, ...intent }) {
  const first = await program.lead.attempt(intent, id);
  const shown = first.refusal?.consequences?.taken.map(({ key }) => key);
  const reply = shown ? await program.lead.attempt({ ...intent, shown, accept_approval: true }, id) : first;
  expect(reply.status, JSON.stringify(intent)).toBeLessThan(500);
  expectNothingOfTheirs([first, reply], intent, idsIn(rows));
  return reply.ok;
}

test('every id of theirs, in every place of every command, reads and changes nothing of theirs', async () => {
  const taken = new Set();
  const pending = COMMANDS.entries();
  async function lane() {
    for (const [index, definition] of pending) {
      const random = seededRandom(SEED + index);
      const program = await strangersProgram(false);
      let rows = await rowsOf(program.id);
      const ids = theirIds.map((id) => [random.below(1e6), id]).sort(([a], [b]) => a - b);
      for (const [, id] of ids.slice(0, rounds(ids.length))) {
        const make = () =>
          anyCommand(random, rows, { definition, full: true, by: program.lead.seat, strayId: () => id });
        for (let place = 0, made; place < (made = make()).places.length; place++) {
          setAt(made.command, made.places[place], id);
          if (!(await send(program, rows, made.command))) continue;
          taken.add(definition.type);
          // Otherwise their id, as the command's own, would only ever get this first result again.
          await sql`delete from command_receipts where id = ${id}`;
          rows = await rowsOf(program.id);
        }
      }
    }
  }
  await Promise.all(times(3, lane));
  expect(await rowsOf(theirs.id)).toEqual(theirRows);
  expect(taken.size).toBeGreaterThan(COMMANDS.length / 2);
}, 600_000);

test('with clashing ids already stored, random commands read and change nothing of theirs', async () => {
  const random = seededRandom(SEED);
  let takenOnClashes = 0;
  for (let round = 0; round < rounds(8); round++) {
    const program = await strangersProgram(true);
    for (let step = 0; step < 80; step++) {
      const rows = await rowsOf(program.id);
      const { command } = anyCommand(random, rows, { by: program.lead.seat });
      if (command.archived) continue;
      if ((await send(program, rows, command)) && theirIds.includes(command.target)) takenOnClashes += 1;
    }
    expect(await rowsOf(theirs.id)).toEqual(theirRows);
  }
  expect(takenOnClashes).toBeGreaterThan(rounds(50));
}, 600_000);

test('no function that members may call tells anything of theirs, also to someone who is in both programs', async () => {
  const program = await strangersProgram(true);
  const inBoth = await program.join(theirs.lead);
  const ownIds = idsIn(await rowsOf(program.id));
  const functions = await sql`
    select proname as name, proargnames as args, array(select unnest(proargtypes)::regtype::text) as types from pg_proc
    where pronamespace = 'public'::regnamespace and provolatile = 's' and has_function_privilege('authenticated', oid, 'execute')`;
  const wanted = { ...Object.fromEntries(Object.values(TABLE_OF).map((table) => [table, theirIds])), family: true };
  const words = [...ITEM_TYPES, 'overdue', 'approvals', 'unassigned', 'decisions', 'commitments', 'assessments'];
  const targets = [
    program.id,
    ...new Set([...Object.values(theirItems), ...theirIds.slice(0, rounds(theirIds.length))]),
  ];

  function callsOf({ args, types }, id) {
    const choices = {
      uuid: [id],
      text: words,
      jsonb: [
        { milestone: theirItems.milestone },
        ...ITEM_TYPES.flatMap((kind) =>
          ['gate', 'dependants', 'holdings'].map((more) => ({
            id,
            kind,
            target: id,
            needs: { ...wanted, [more]: true },
          })),
        ).slice(0, types.includes('uuid') ? 0 : undefined),
      ],
    };
    return types.reduce(
      (calls, type, index) =>
        ['after', 'search'].includes(args[index]) || !choices[type]
          ? calls
          : calls.flatMap((call) => choices[type].map((value) => ({ ...call, [args[index]]: value }))),
      [{}],
    );
  }

  let answered = 0;
  for (const described of functions) {
    const calls = new Map(targets.flatMap((id) => callsOf(described, id)).map((call) => [JSON.stringify(call), call]));
    const pending = calls.values();
    async function lane() {
      for (const call of pending) {
        const { data } = await stranger.client.rpc(described.name, call);
        expectNothingOfTheirs(data, [described.name, call], ownIds);
        if (data?.data?.program?.id !== program.id) continue;
        answered += 1;
        expectNothingOfTheirs(
          (await inBoth.client.rpc(described.name, call)).data.data,
          [described.name, call],
          ownIds,
        );
      }
    }
    await Promise.all(times(4, lane));
  }
  expect(answered).toBeGreaterThan(20);
}, 600_000);

test('an owner cannot drop their approver through a decision with their deliverable’s id', async () => {
  const program = await strangersProgram(true);
  const target = theirItems.deliverable;
  await program.lead.insist(edit('decision', target, { approver_ids: [program.lead.seat] }));
  await program.lead.run(verdict(target, 'Rejected', 2, 'decision'));
  await program.lead.insist(edit('decision', target, { approver_ids: [] }, 2));
  expect(await theirs.lead.read('deliverable', { target })).toMatchObject({
    deliverable: { status: 'Approved' },
    approvals: [{ verdict: 'Approved' }],
  });
  const chosen = randomUUID();
  expect(
    (
      await program.lead.run(
        {
          type: 'milestone.create',
          target: program.id,
          fields: { name: 'Pilot', gate_date: '2030-01-01', sort_order: 0 },
        },
        chosen,
      )
    ).id,
  ).not.toBe(chosen);
});
