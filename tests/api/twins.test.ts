// Where a rule must stand twice, in SQL or as an overlay, random commands hold the two equal.
import { beforeAll, expect, test } from 'vitest';
import { COMMANDS, parseCommand } from '@domain/commands';
import { agreeingTo } from '@domain/consent';
import { isFinished } from '@domain/deliverable';
import { familiesOf, isOpen, pooledSeats, seatless } from '@domain/gate';
import { scoreOf } from '@domain/readiness';
import { awaitsAnswer, needsSuccessor } from '@domain/seats';
import { seededRandom } from '@/dev/random';
import { awaited } from '@/lib/reads/assertion';
import { overlaid } from '@/lib/reads/catalog';
import { consequencesBetween } from '@/lib/reads/consequences';
import { familyIn, standingOf } from '@/lib/reads/gateCopy';
import { previewOf } from '@/lib/reads/overlay';
import { anyCommand, rowsOf } from '../support/anyCommand';
import { furnish } from '../support/furnish';
import { allRows } from '../support/paging';
import { newPerson, newProgram, rounds } from '../support/world';

const SEED = Number(process.env.SEED ?? 1);
const ANSWERS = ['assertion.rate', 'approval.decide'];
const named = (test) => COMMANDS.filter(({ type }) => test(type));
const idsOf = (rows) => [...new Set(rows.map(({ id }) => id))].sort();

let accounts;

beforeAll(async () => {
  accounts = await Promise.all(['Program lead', 'Deputy', 'Leaver'].map((name) => newPerson(name)));
});

async function busyProgram() {
  const program = await newProgram({}, accounts[0]);
  const people = [program.lead, await program.join(accounts[1], 'lead'), await program.join(accounts[2], 'lead')];
  const seats = people.map(({ seat }) => seat);
  const { assertion, decision } = await furnish(program, seats);
  await program.sub(assertion, { assignee_ids: seats.slice(1), linked_decision_ids: [decision] });
  for (const seat of seats) await program.deliverable({ owner_id: seats[0], approver_ids: [seat] });
  return { program, people };
}

async function expectListsToFollowTheRules({ id: target, lead }) {
  const rows = await rowsOf(target);
  const byId = (table) => (id) => rows[table].find((row) => row.id === id);
  const open = (row) => isOpen(byId('milestones')(row.milestone_id));
  const listed = async (name, args) =>
    idsOf((await allRows(lead, name, args)).filter(({ program_id }) => program_id === target));

  const mine = [...rows.deliverables, ...rows.activities].filter(
    (item) => (item.owner_id ?? item.responsible_id) === lead.seat,
  );
  expect(await listed('my_list', { list: 'commitments' })).toEqual(idsOf(mine.filter((item) => !isFinished(item))));

  const waiting = rows.assessments
    .filter(
      (seat) =>
        seat.membership_id === lead.seat && open(seat) && awaitsAnswer(seat, byId('assertions')(seat.assertion_id)),
    )
    .map((seat) => byId('assertions')(seat.assertion_id));
  expect(await listed('my_list', { list: 'assessments' })).toEqual(idsOf(waiting));

  const vacant = [...rows.assessments.filter(open), ...rows.approvals].filter((seat) =>
    needsSuccessor(seat, byId('memberships')(seat.membership_id ?? seat.approver_id)),
  );
  expect(await listed('worklist', { target, list: 'unassigned' })).toEqual(
    idsOf([
      ...[...rows.deliverables, ...rows.activities].filter((item) => !(item.owner_id ?? item.responsible_id)),
      ...vacant.map((seat) => ({ id: seat.assertion_id ?? seat.item_id })),
      ...familiesOf(rows.assertions.filter(open), rows.assessments).flatMap(seatless),
    ]),
  );

  for (const gate of rows.milestones.filter(isOpen)) {
    const assertions = rows.assertions.filter((assertion) => assertion.milestone_id === gate.id);
    const score = scoreOf(pooledSeats(familiesOf(assertions, rows.assessments)));
    expect(gate).toMatchObject(score);
    if (!assertions[0]) continue;
    const read = await lead.read('assertion', { target: assertions[0].id });
    const mine = await lead.read('my_gate', { target: gate.id });
    expect(standingOf(mine).score).toEqual(score);
    expect((familyIn(mine, read.top_id) ?? read).ahead).toEqual(read.ahead);
    expect(
      awaited(read)
        .map(({ focus }) => focus)
        .sort(),
    ).toEqual(idsOf(waiting.filter((one) => assertions.includes(one))));
  }
}

test('finished, awaited, Unassigned and the pooled score are the same in SQL and in the domain', async () => {
  const random = seededRandom(SEED);
  const kinds = [named((type) => ANSWERS.includes(type)), named((type) => !/^(member|program)/.test(type))];
  for (let round = 0; round < rounds(5); round++) {
    const { program, people } = await busyProgram();
    for (let step = 1; step <= 60; step++) {
      if (step === 30) await program.lead.run({ type: 'member.remove', target: people.pop().seat });
      const person = random.pick(people);
      const options = { definition: random.pick(random.pick(kinds)), by: person.seat };
      await person.insist(anyCommand(random, await rowsOf(program.id), options).command).catch(() => {});
      if (step % 6 === 0) await expectListsToFollowTheRules(program);
    }
    // Otherwise its work would be in the next round's My Work.
    await program.lead.run({ type: 'program.archive', target: program.id, archived: true });
  }
});

// No overlay claims these. They are the server's clock and ids, or follow from rows that the read does not hold.
const SERVERS_OWN = [
  'history',
  'records',
  'set_aside',
  'trend',
  'people',
  'evidence_for',
  'basis_changes',
  'ahead',
  'program',
];
const UNFORESEEN = ['updated_at', 'decided_at', 'reset_at', 'at', 'seats_revision', 'open_conditions'];

/** Every row in a read, by where it stands and whose it is, without what no overlay claims. */
function rowsIn(value, path = '', found = {}) {
  if (typeof value !== 'object' || value === null) return found;
  const key = value.approver_id ?? value.id ?? (value.assertion_id && `${value.assertion_id} ${value.membership_id}`);
  const here = key ? `${path} ${key}` : path;
  if (key && !('condition' in value))
    found[here] = JSON.parse(
      JSON.stringify(value, (name, part) =>
        UNFORESEEN.includes(name) || name === 'id' || name === 'next_milestone' ? undefined : part,
      ),
    );
  for (const [name, part] of Object.entries(value))
    if (!SERVERS_OWN.includes(name)) rowsIn(part, Array.isArray(value) ? here : `${here} ${name}`, found);
  return found;
}

/** What a command changes on rows other than its own. Their next read brings that. */
function withoutSideEffects(row, place, { target }) {
  const { basis_revision, state, readiness_pct, breakdown, date, ...rest } = row;
  if (!place.includes(target))
    return { version: row.version, status: row.status, value: row.value, verdict: row.verdict };
  if (row.answer) return { ...row, answer: row.answer.value };
  return row.kind === 'decision' ? { ...row, date: null, gate: null } : 'gate_date' in row ? { ...rest, state } : row;
}

test('each overlay gives the rows of the server’s next read, and names what the server takes away', async () => {
  const random = seededRandom(SEED);
  const kinds = [named((type) => ANSWERS.includes(type)), named((type) => type.endsWith('.update'))];
  const tally = { compared: 0, takenAway: 0 };
  for (let round = 0; round < rounds(4); round++) {
    const { program, people } = await busyProgram();
    for (let step = 0; step < 40; step++) {
      const person = random.pick(people);
      const rows = await rowsOf(program.id);
      const made = anyCommand(random, rows, { definition: random.pick(random.pick(kinds)), by: person.seat }).command;
      const assertion = rows.assertions.find(({ id }) => id === made.target) ?? random.pick(rows.assertions);
      if ('seen' in made) made.seen = assertion.basis_revision;
      const { command: work } = parseCommand(JSON.parse(JSON.stringify({ ...made, accept_approval: false })));
      if (!work) continue;

      const near = (table) => ({
        target: (rows[table].find(({ id }) => id === work.target) ?? random.pick(rows[table])).id,
      });
      const reads = [
        ['deliverable', near('deliverables')],
        ['decision', near('decisions')],
        ['assertion', { target: assertion.id }],
        ['milestone', { target: assertion.milestone_id }],
        ['overview', { target: program.id }],
        ['deliverables', { target: program.id, filters: {} }],
        ['worklist', { target: program.id, list: random.pick(['approvals', 'decisions']) }],
        ['my_work', {}],
        ['programs', {}],
      ];
      const readAll = () => Promise.all(reads.map((read) => person.read(...read)));
      const before = await readAll();

      let reply = await person.attempt(work, work.id);
      const asked = reply.refusal?.consequences;
      const own = reads.findIndex(([name]) => work.type === `${name}.update` && name !== 'milestone');
      if (own >= 0 && (asked || reply.ok)) {
        const told = ({ taken, approves }) => [taken.map(({ key, fate }) => `${key} ${fate}`).sort(), approves.length];
        const foreseen = consequencesBetween(before[own], overlaid(reads[own][0], before[own], [previewOf(work)]));
        expect(told(foreseen)).toEqual(told(asked ?? { taken: [], approves: [] }));
        tally.takenAway += foreseen.taken.length;
      }
      if (asked) reply = await person.attempt({ ...work, ...agreeingTo(asked, 'Agreed.') }, work.id);
      if (!reply.ok) continue;

      const about = { milestone_id: assertion.milestone_id, item_id: assertion.parent_assertion_id ?? assertion.id };
      const change = { work, about, by: person.seat, at: Date.now(), version: reply.result.version };
      for (const [index, next] of (await readAll()).entries()) {
        const [name] = reads[index];
        const [shown, served] = [rowsIn(overlaid(name, before[index], [change, change])), rowsIn(next)];
        if (index < 2)
          expect(
            Object.keys(shown)
              .filter((place) => !place.startsWith(' milestone'))
              .sort(),
          ).toEqual(
            Object.keys(served)
              .filter((place) => !place.startsWith(' milestone'))
              .sort(),
          );
        for (const place of Object.keys(shown).filter((one) => one in served)) {
          const where = `${name} ${reads[index][1].target}${place}`;
          const compare = (row) =>
            withoutSideEffects(row, index < 2 && !place.startsWith(' milestone') ? where : place, work);
          expect(compare(shown[place]), `${where} after ${JSON.stringify(work)}`).toEqual(compare(served[place]));
          tally.compared += 1;
        }
      }
    }
  }
  expect(tally.compared).toBeGreaterThan(500);
  expect(tally.takenAway).toBeGreaterThan(0);
});
