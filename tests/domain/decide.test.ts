// The mechanism around the rules, on snapshots made by hand.
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCommand } from '@domain/commands';
import { decide, snapshotRequest } from '@domain/decide/decide';
import { RowSet } from '@domain/decide/rowSet';
import { unratedSeat } from '@domain/seats';
import { FIELDS } from '@/dev/fields';
import { rating, verdict } from '@/dev/intents';

const member = (id, role) => ({ id, user_id: id, name: id, role, status: 'active', version: 1 });
const gate = (id) => ({ id, name: id, state: 'Open', deleted_at: null, version: 2, seats_revision: 7 });
const assertion = (id, milestone_id) => ({
  id,
  milestone_id,
  parent_assertion_id: null,
  statement: id,
  guidance: '',
  basis_revision: 1,
  version: 1,
});
const approval = (id) => ({
  id,
  approver_id: id,
  deliverable_id: 'item',
  verdict: 'Pending',
  last_verdict: null,
  version: 0,
});

const SNAPSHOT = {
  user: { id: 'lead' },
  me: 'lead',
  now: '2027-01-09T10:00:00Z',
  today: '2027-01-09',
  program: { id: 'program', revision: 3 },
  rows: {
    programs: [{ id: 'program', archived: false, version: 1 }],
    memberships: [member('lead', 'lead'), member('other', 'stakeholder')],
    milestones: [gate('first'), gate('second')],
    assertions: [assertion('a', 'first'), assertion('b', 'second')],
    assessments: ['lead', 'other'].map((id) => ({ ...unratedSeat('a', id), id, milestone_id: 'first' })),
    assertion_links: ['a', 'b'].map((id) => ({ id, assertion_id: id, deliverable_id: 'item', decision_id: null })),
    deliverables: [
      { ...FIELDS.deliverable, id: 'item', status: 'NotStarted', working_status: 'NotStarted', version: 1 },
    ],
    approvals: [approval('lead'), approval('other')],
  },
};

const planFor = (intent) => decide({ id: 'command', ...intent }, SNAPSHOT, randomUUID).plan;
const guardsOf = ({ steps }) => steps.flatMap(({ table, guards }) => guards.map(({ id, match }) => [table, id, match]));

test('a rating holds its gate’s version and its own seat, so that raters never collide', () => {
  const plan = planFor(rating('a'));
  expect(guardsOf(plan)).toEqual([
    ['milestones', 'first', { version: 2 }],
    ['assessments', 'lead', { version: 0, asked_again: null }],
  ]);
  expect(plan).toMatchObject({ exclusive: false, gates: ['first'], result: { id: 'a', version: 8 } });
});

test('a verdict holds its item with all of its approvals, and a rejection reaches every gate that rests on it', () => {
  expect(guardsOf(planFor(verdict('item'))).map(([table, id]) => `${table} ${id}`)).toEqual([
    'deliverables item',
    'approvals lead',
    'approvals other',
  ]);
  expect(planFor(verdict('item', 'Rejected')).gates).toEqual(['first', 'second']);
});

test('a deletion runs alone, on a gate that stood still', () => {
  const plan = planFor({ type: 'assertion.delete', target: 'a' });
  expect(plan.exclusive).toBe(true);
  expect(guardsOf(plan)).toContainEqual(['milestones', 'first', { version: 2, seats_revision: 7 }]);
});

test('a command asks for its target and for the rows that its fields name', () => {
  const changes = { owner_id: 'owner', approver_ids: ['approver'], milestone_id: 'gate', result: 'not an id' };
  expect(snapshotRequest({ id: 'command', type: 'deliverable.update', target: 'item', changes })).toMatchObject({
    kind: 'deliverable',
    needs: { deliverables: ['item'], memberships: ['owner', 'approver'], milestones: ['gate'] },
  });
});

test('a row set finds by its indexes what a scan finds, through any changes', () => {
  const step = fc.record({ act: fc.constantFrom('insert', 'update', 'remove'), place: fc.nat(9), group: fc.nat(2) });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
      const set = new RowSet([{ id: 'loaded', group: 0 }], randomUUID);
      for (const { act, place, group } of steps) {
        const row = set.all()[place % set.all().length];
        if (act === 'insert' || !row) set.insert({ group });
        else if (act === 'update') set.update(row.id, { group });
        else set.remove([row]);
        expect(set.where('group', group)).toEqual(set.all().filter((one) => one.group === group));
      }
    }),
  );
});

test('a valid command with any JSON in one place is parsed or refused with that place named, and never throws', () => {
  const valid = { id: randomUUID(), type: 'deliverable.create', target: randomUUID(), fields: FIELDS.deliverable };
  let refused = 0;
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(valid.fields)), fc.jsonValue(), (field, value) => {
      const { command, refusal } = parseCommand({ ...valid, fields: { ...valid.fields, [field]: value } });
      if (command) expect(parseCommand(command)).toEqual({ command });
      else expect([++refused && refusal.kind, refusal.field]).toEqual(['invalid', field]);
    }),
  );
  expect(refused).toBeGreaterThan(100);
  for (const value of [null, 7, [], { type: 'constructor' }]) expect(parseCommand(value).refusal.kind).toBe('invalid');
});
