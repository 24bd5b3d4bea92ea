// What must hold after any command. The commands come from their schemas, so a new one is covered as it is added.
import { isDeepStrictEqual } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { COMMANDS } from '@domain/commands';
import { agreeingTo } from '@domain/consent';
import { seededRandom } from '@/dev/random';
import { anyCommand, rowsOf } from '../support/anyCommand';
import { furnish } from '../support/furnish';
import { edit, followUp, newProgram, rating, rounds, verdict } from '../support/world';

const TRIES = 4;
const TRIES_ON_ITEMS = 10;
/** Any other column of a deliverable or decision says what was promised or delivered. */
const BESIDE_THE_PROMISE =
  'status version updated_at owner_id milestone_id baseline_date reference section decision_date dated_by_approval'.split(
    ' ',
  );

const itemsIn = (rows) => [...rows.deliverables, ...rows.decisions];
const taken = new Set();
/** Each record as it read when it was new, and at each later look. */
const readings = new Map();
const rewrites = [];

beforeAll(async () => {
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const program = await newProgram();
  const { lead } = program;
  const member = await program.join();

  /** A gate whose records hold a marked answer, one set aside, a condition and approved evidence. */
  async function addRecords(rater) {
    const { milestone, assertion, decision } = await furnish(program, [lead.seat]);
    await lead.run(edit('assertion', assertion, { linked_decision_ids: [decision] }));
    await lead.run(rating(assertion, 'Concerns'));
    const { id: condition } = await lead.run(followUp(assertion, lead.seat));
    if (rater) {
      const dropped = await program.assertion({ assignee_ids: [rater.seat] }, milestone);
      await rater.run(rating(dropped, 'NotReady'));
      await lead.insist(edit('assertion', dropped, { assignee_ids: [] }));
    }
    await approveAll(await rowsOf(program.id));
    await lead.run({ ...(await program.passing(milestone)), condition_ids: [condition] });
    await lead.run({ type: 'milestone.reopen', target: milestone, reason: 'A second wave.' });
  }

  async function approveAll(rows) {
    const open = itemsIn(rows).flatMap((item) => {
      const seat = rows.approvals.find(({ item_id, approver_id }) => item_id === item.id && approver_id === lead.seat);
      return item.status === 'Approved' || !seat
        ? []
        : { ...verdict(item.id, 'Approved', item.version, seat.item_type), replaces: seat.version };
    });
    await Promise.all(open.map((intent) => lead.attempt(intent)));
    return open.length > 0 ? rowsOf(program.id) : rows;
  }

  async function readRecord({ id: target, milestone_id }) {
    const [{ program: _frame, ...record }, { records }] = await Promise.all([
      lead.read('gate_record', { target }),
      lead.read('milestone', { target: milestone_id }),
    ]);
    readings.set(target, [
      ...(readings.get(target) ?? []),
      { record, summary: records.find(({ id }) => id === target) },
    ]);
  }

  /** Null when it is refused. It spares the lead and the first gate, and prefers Approved items. */
  async function sendAny(definition, rows) {
    const approved = (items) => (items.some(isApproved) ? items.filter(isApproved) : items);
    const aims = {
      memberships: rows.memberships.filter(({ id }) => id !== lead.seat),
      milestones: rows.milestones.filter(({ id }) => id !== program.gate),
      deliverables: approved(rows.deliverables),
      decisions: approved(rows.decisions),
    };
    const { command } = anyCommand(random, { ...rows, ...aims }, { definition, by: lead.seat });
    const first = await lead.attempt(command);
    const asked = first.refusal?.consequences;
    const { ok } = asked ? await lead.attempt({ ...command, ...agreeingTo(asked, 'Agreed.') }) : first;
    return ok ? rowsOf(program.id) : null;
  }

  for (let round = 0; round < rounds(4); round++) {
    await addRecords(round === 0 && member);
    let rows = await rowsOf(program.id);
    await Promise.all(rows.gate_records.map(readRecord));
    const order = COMMANDS.map((definition) => ({
      definition,
      place: definition.type.endsWith('.delete') ? 1000 : random.below(1000),
    }));
    for (const { definition } of order.sort((a, b) => a.place - b.place)) {
      for (let tries = 0, most = TRIES; tries < most; tries++) {
        const after = await sendAny(definition, rows);
        if (!after) continue;
        taken.add(definition.type);
        const changed = changedItems(rows, after);
        rewrites.push(
          ...changed.filter(({ columns }) => columns.length > 0).map((item) => ({ ...item, by: definition.type })),
        );
        most = changed.length > 0 || most === TRIES_ON_ITEMS ? TRIES_ON_ITEMS : 0;
        await Promise.all(
          after.gate_records.filter(({ id }) => !readings.has(id) || random.chance(0.1)).map(readRecord),
        );
        if (after.programs[0].archived)
          await lead.run({ type: 'program.archive', target: program.id, archived: false });
        rows = await approveAll(after);
      }
    }
  }
  const { gate_records } = await rowsOf(program.id);
  expect(gate_records.map(({ id }) => id).sort()).toEqual([...readings.keys()].sort());
  await Promise.all(gate_records.map(readRecord));
}, 600_000);

const isApproved = ({ status }) => status === 'Approved';

const changedItems = (before, after) =>
  itemsIn(after).flatMap((item) => {
    const was = itemsIn(before).find(({ id }) => id === item.id);
    const all = Object.keys(was ?? {}).filter((column) => !isDeepStrictEqual(was[column], item[column]));
    const columns = all.filter((column) => !BESIDE_THE_PROMISE.includes(column));
    return all.length > 0 ? { columns, was: was.status, status: item.status } : [];
  });

test('most kinds of command were taken', () => {
  expect(taken.size).toBeGreaterThan(COMMANDS.length * 0.7);
});

test('a gate record reads the same whatever is done afterwards', () => {
  expect(readings.size).toBeGreaterThanOrEqual(3);
  for (const [first, ...later] of readings.values()) expect(later).toEqual([first, ...later.slice(1).fill(first)]);
});

test('no command changes what was promised or delivered and leaves the item Approved', () => {
  expect(rewrites.filter(isApproved)).toEqual([]);
  expect(rewrites.filter(({ was }) => was === 'Approved').length).toBeGreaterThanOrEqual(rounds(10));
});
