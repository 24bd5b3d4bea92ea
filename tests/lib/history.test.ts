import { expect, test, vi } from 'vitest';
import { happeningsIn, whenSaved } from '@/lib/history';
import { historySchema } from '@/lib/reads/history';

const people = { lead: { name: 'Program lead' }, hr: { name: 'HR lead' }, data: { name: 'Data lead' } };

function told(item_type, ...changes) {
  const rows = changes.map(([field, old_value, new_value, more]) => ({
    ...{ item_type, item_id: 'item', title: 'Kiosks are installed', names: null },
    ...{ field, old_value, new_value, ...more },
  }));
  const page = { rows: [{ id: '1', membership_id: 'lead', at: '', changes: rows }], people: {}, next: null };
  return happeningsIn(historySchema.parse(page).rows[0], people);
}

test('a changed answer shows its earlier comment, and a repeated one is a confirmation', () => {
  expect(told('assertion', ['value', 'NotReady', 'Ready'], ['comment', 'No power.', null])).toMatchObject([
    { headline: 'Program lead: Not ready → Ready', about: 'Kiosks are installed', earlier: 'No power.', notes: [] },
  ]);
  expect(told('assertion', ['value', 'Concerns', 'Concerns'], ['comment', 'Late.', 'Late.'])).toMatchObject([
    { headline: 'Program lead confirmed: Concerns', earlier: null, notes: ['“Late.”'] },
  ]);
});

test('what was set aside comes before the deletion that did it', () => {
  const setAside = ['set_aside', 'NotReady', 'Wave 2.', { seat_id: 'hr', detail: { comment: 'No power.' } }];
  expect(told('assertion', ['deleted', 'Kiosks are installed', null], setAside)).toMatchObject([
    {
      headline: 'Program lead set aside an objection',
      about: 'HR lead, on “Kiosks are installed”:',
      notes: ['“No power.”', 'Reason: Wave 2.'],
    },
    { headline: 'Program lead deleted an assertion' },
  ]);
});

test.each([
  ['no_go', 61, 'Review: No-go at 61%'],
  ['passed', 88, 'Passed at 88%'],
  ['reopened', null, 'Reopened'],
])('the record “%s” is told with its score, note and author', (action, readiness_pct, headline) => {
  const record = ['record', null, action, { detail: { readiness_pct, comment: 'Meet again.' } }];
  expect(told('milestone', record, ['asked_to_confirm', null, '3'])).toMatchObject([
    { headline, by: 'Program lead', notes: ['Meet again.', 'Everyone was asked to confirm their answers.'] },
  ]);
});

test('a reminder names a few people, and counts many', () => {
  const reminded = (count) =>
    told('milestone', ...['hr', 'data'].map((seat_id) => ['reminded', null, count, { seat_id }]));
  expect(reminded('2')).toMatchObject([{ headline: 'Program lead reminded HR lead and Data lead' }]);
  expect(reminded('300')).toMatchObject([{ headline: 'Program lead reminded 300 people' }]);
});

test('an edit lists its fields in order, its seats by name, and its options as a list', () => {
  expect(told('assertion', ['assignee_ids', '["hr"]', '["data"]'])).toMatchObject([
    { fields: [], notes: ['Assigned to: Data lead.', 'Taken from: HR lead.'] },
  ]);
  const reset = ['verdict', 'Approved', 'Pending', { seat_id: 'hr' }];
  expect(told('decision', ['options', '["A"]', '["A","B"]'], ['question', 'Why?', 'How?'], reset)).toMatchObject([
    {
      headline: 'Program lead changed this decision',
      fields: [{ field: 'question' }, { field: 'options', before: ['A'], after: ['A', 'B'] }],
      notes: ['Reset to Pending: HR lead.'],
    },
  ]);
});

test('a gate tells the hour for today and yesterday, and else the day', () => {
  vi.setSystemTime('2027-01-27T12:00');
  const stamps = ['2027-01-27T09:12', '2027-01-26T16:40', '2027-01-20T10:00', '2026-12-30T10:00'];
  expect(stamps.map((at) => whenSaved({ at }, true))).toEqual([
    'Today 09:12',
    'Yesterday 16:40',
    '20 Jan',
    '30 Dec 2026',
  ]);
  expect(whenSaved({ at: stamps[2] }, false)).toBe('20 Jan 2027, 10:00');
  vi.useRealTimers();
});
