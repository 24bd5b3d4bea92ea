import { expect, test } from 'vitest';
import { answersInWords, formatField, holderOf, listed } from '@/lib/format';
import { lateness, margin, overrun, slip } from '@/lib/schedule';

test('a gate’s reason leads with its objections', () => {
  expect(answersInWords({ Ready: 16, Concerns: 4, NotReady: 1, Unrated: 5 })).toBe('1 objection · 21 of 26 answered');
  expect(answersInWords({ Ready: 1, Concerns: 2, NotReady: 0, Unrated: 0 })).toBe('2 concerns · 3 of 3 answered');
  expect(answersInWords({ Ready: 0, Concerns: 0, NotReady: 0, Unrated: 0 })).toBe('Nobody assigned yet');
});

test('people are named briefly, and a seat remembers who left it', () => {
  expect([['A'], ['A', 'B', 'C'], ['A', 'B', 'C', 'D']].map(listed)).toEqual(['A', 'A, B and C', 'A, B and 2 others']);
  expect(holderOf({ gone: { name: 'Controller', status: 'removed' } }, 'gone')).toBe('Unassigned (was Controller)');
});

test('G6: a Hebrew name or option keeps its place in an English line', () => {
  const kept = (text) => `\u200e\u2068${text}\u2069`;
  const people = { dana: { name: 'דנה', status: 'removed' }, sam: { name: 'Sam', status: 'active' } };
  expect(holderOf(people, 'dana')).toBe(`Unassigned (was ${kept('דנה')})`);
  expect(formatField('approver_ids', ['dana', 'sam'], people)).toBe(`${kept('דנה')}, Sam`);
  expect(formatField('options', ['כן', 'לא'], {})).toBe(`${kept('כן')}, ${kept('לא')}`);
});

test.each([
  [slip({ baseline_date: '2027-01-15', target_date: '2027-01-29' }), '14 days behind baseline'],
  [slip({ baseline_date: '2027-01-15', target_date: '2027-01-14' }), '1 day ahead of baseline'],
  [margin('2027-01-29', '2027-02-12'), '14 days to spare'],
  [margin('2027-02-12', '2027-02-12'), 'Lands on the gate day'],
  [margin('2027-02-14', '2027-02-12'), 'Lands after the gate, by 2 days'],
  [overrun(146.5, 120), '+22%'],
  [overrun(3, 0), 'Unplanned'],
  [overrun(0, 0), undefined],
  [lateness('2027-01-06', { status: 'Rejected' }, '2027-01-07'), '1 day overdue'],
  [lateness('2027-01-07', { status: 'InProgress' }, '2027-01-07'), undefined],
  [lateness('2027-01-01', { status: 'Complete' }, '2027-01-07'), undefined],
  [lateness('2027-01-01', { status: 'Approved', pct_complete: 100 }, '2027-01-07'), undefined],
  [lateness('2027-01-01', { status: 'Approved', pct_complete: 20 }, '2027-01-07'), '6 days overdue'],
])('%j reads %s', (look, label) => {
  expect(look?.label).toBe(label);
});
