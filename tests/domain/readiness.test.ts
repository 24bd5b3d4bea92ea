import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { deliverableShifts } from '@domain/basis';
import { familiesOf, pooledSeats, seatless } from '@domain/gate';
import { pathToReady, scoreOf } from '@domain/readiness';
import { stepsToReady } from '@domain/steps';
import cases from './readiness.json';

function milestoneReadiness(seats) {
  const { readiness_pct: pct, state } = scoreOf(seats);
  return { pct, state, stepsToReady: pathToReady(seats)?.turns.length ?? null };
}

const seat = fc.constantFrom('Ready', 'Concerns', 'NotReady', null);
const gates = (pools, seats) => fc.array(fc.array(seat, { maxLength: seats }), { minLength: 1, maxLength: pools });

test.each(cases)('$name', ({ seats, pct, state, stepsToReady }) => {
  expect(milestoneReadiness(seats)).toEqual({ pct, state, stepsToReady });
});

test('the steps to Ready are the fewest that any choice of seats needs', () => {
  fc.assert(
    fc.property(gates(3, 3), (seats) => {
      let fewest = null;
      for (let chosen = 0; chosen < 2 ** seats.flat().length; chosen++) {
        let bit = 0;
        const turned = seats.map((pool) => pool.map((value) => ((chosen >> bit++) & 1 ? 'Ready' : value)));
        const steps = chosen.toString(2).replaceAll('0', '').length;
        if (milestoneReadiness(turned).state === 'Ready') fewest = Math.min(fewest ?? steps, steps);
      }
      expect(milestoneReadiness(seats).stepsToReady).toBe(fewest);
    }),
  );
});

/** Sections, each a list of assertions with the first as their parent, each a list of ratings. Member 0 has left. */
function gateFrom(sections) {
  const assertions = sections.flatMap((rows, s) =>
    rows.map((values, r) => ({ id: `${s}.${r}`, parent_assertion_id: r ? `${s}.0` : null, values })),
  );
  const seats = assertions.flatMap(({ id, values }) =>
    values.map((value, member) => ({ assertion_id: id, membership_id: String(member), value })),
  );
  return { assertions, seats, steps: stepsToReady(familiesOf(assertions, seats), { 0: { status: 'removed' } }) };
}

test('doing exactly the listed steps gives each promised figure, and Ready with the last and no sooner', () => {
  const section = fc.array(fc.array(seat, { maxLength: 3 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.array(section, { minLength: 1, maxLength: 6 }), (sections) => {
      const { assertions, seats, steps } = gateFrom(sections);
      const score = () => scoreOf(pooledSeats(familiesOf(assertions, seats)));
      for (const step of steps) {
        expect(score().state).not.toBe('Ready');
        if (step.seats.length === 0) seats.push({ assertion_id: step.assertion.id, value: 'Ready' });
        for (const { membership_id } of step.seats)
          seats.find((one) => one.assertion_id === step.assertion.id && one.membership_id === membership_id).value =
            'Ready';
        expect(score().readiness_pct).toBe(step.pct);
      }
      expect(score().state).toBe('Ready');
    }),
  );
});

test('a leaver’s concern is a step only where Ready is out of reach without it', () => {
  const listed = (sections) => gateFrom(sections).steps.map(({ assertion, pct }) => [assertion.id, pct]);
  expect(listed([[['Concerns']], [['Ready', 'Concerns']], [['Ready']]])).toEqual([['1.0', 83]]);
  expect(listed([[['Concerns']], [['Ready']]])).toEqual([['0.0', 100]]);
});

test('order and repetition of seats change neither score nor state', () => {
  fc.assert(
    fc.property(gates(10, 10), (seats) => {
      const { pct, state } = milestoneReadiness(seats);
      expect(milestoneReadiness(seats.map((pool) => [...pool, ...pool, ...pool].reverse()).reverse())).toMatchObject({
        pct,
        state,
      });
    }),
  );
});

test('pools of 300 different sizes stay exact', () => {
  const seats = Array.from({ length: 300 }, (_, size) => Array(size + 1).fill(size < 177 ? 'Ready' : 'Concerns'));
  expect(milestoneReadiness(seats)).toEqual({ pct: 80, state: 'Ready', stepsToReady: 0 });
});

test('a parent is covered by its sub-assertions, and every other seatless assertion is Unassigned', () => {
  const tree = [
    ['parent', null],
    ['seated', 'parent'],
    ['bare sub', 'parent'],
    ['bare top', null],
  ];
  const families = familiesOf(
    tree.map(([id, parent_assertion_id]) => ({ id, parent_assertion_id })),
    [{ assertion_id: 'seated', value: null }],
  );
  expect(families.flatMap(seatless).map(({ id }) => id)).toEqual(['bare sub', 'bare top']);
});

test.each([
  [{ target_date: '2027-02-02' }, true],
  [{ target_date: '2027-01-31' }, false],
  [{ status: 'AtRisk' }, true],
  [{ status: 'Rejected' }, true],
  [{ status: 'Complete' }, false],
])('%j is a setback: %s', (change, expected) => {
  const before = { target_date: '2027-02-01', status: 'InProgress' };
  expect(deliverableShifts(before, { ...before, ...change }).length > 0).toBe(expected);
});
