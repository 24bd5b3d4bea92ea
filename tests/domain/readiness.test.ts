import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { deliverableShifts } from '@domain/basis';
import { familiesOf, seatless } from '@domain/gate';
import { milestoneReadiness } from '@domain/readiness';
import cases from './readiness.json';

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
