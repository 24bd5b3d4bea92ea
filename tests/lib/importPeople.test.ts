import { expect, test } from 'vitest';
import { readInvitees } from '@/lib/import/invitees';
import { matchMilestone, matchStatus } from '@/lib/import/matching';
import { directoryOf, matchPerson, splitPeople } from '@/lib/import/people';

const member = (id, display_name, status = 'active') => ({ id, display_name, status, email: `${id}@test.example` });
const directory = directoryOf([
  member('jane', 'Doe, Jane'),
  member('zoe', 'Zoë Müller'),
  member('hr', 'HR/Payroll; "EU" (lead)'),
  member('sam1', 'Sam Example'),
  member('sam2', 'Sam Example'),
  member('new', null, 'invited'),
  member('gone', 'Lee Left', 'removed'),
]);

test.each([
  ['Doe, Jane', ['jane']],
  ['Jane Doe; Muller, Zoe', ['jane', 'zoe']],
  ['zoe muller, Arun / Bex\nArun', ['zoe', '?arun', '?bex']],
  ['Sam Example; Lee Left', ['?sam example', '?lee left']],
  ['Sam Example <SAM2@test.example>, new@test.example', ['sam2', 'new']],
  ['Zoë Müller <other@test.example>', ['?other@test.example']],
  ['Zoë Müller, Sam Example <sam1@test.example>', ['zoe', 'sam1']],
  ['Arun, Sam Example <sam1@test.example>', ['?arun', 'sam1']],
  ['Doe, Jane <jane@test.example>; HR/Payroll; "EU" (lead) <hr@test.example>', ['jane', 'hr']],
  ['new@test.example <new@test.example>', ['new']],
])('the people in %j', (cell, people) => {
  expect(splitPeople(cell, directory).map((each) => matchPerson(each, directory)?.id ?? `?${each.key}`)).toEqual(
    people,
  );
});

test.each([
  ['To: Doe, Jane <J@test.example>; Roe, Rick <r@test.example>', []],
  ['"Doe, Jane" <j@test.example>, Rick <r@test.example>, j@test.example', []],
  ['Name\tE-mail\tTeam\r\nJane Doe\tj@test.example\tHR\r\nRick\tr@test.example\tIT\r\nNo Address\t\t', ['No Address']],
  ['Jane,j@test.example\nmailto:r@test.example\nsam@test', ['sam@test']],
  ['j@test.example, sam.test.example, r@test.example', ['sam.test.example']],
  ['j@test.example and r@test.example.', []],
])('the invitees in %j', (text, unread) => {
  expect(readInvitees(text)).toMatchObject({
    people: [{ email: 'j@test.example' }, { email: 'r@test.example' }],
    unread,
  });
});

test('a status is matched by the usual words, and never to a verdict', () => {
  expect(['To do', 'IN-PROGRESS', 'Blocked', '✅ Done', 'Approved', 'Not done', 'Amber'].map(matchStatus)).toEqual([
    'NotStarted',
    'InProgress',
    'AtRisk',
    'Complete',
    'verdict',
    null,
    null,
  ]);
});

test('a milestone is matched by a name that only one has', () => {
  const gates = [{ name: 'Go–live' }, { name: 'Pilot' }, { name: 'Pilot' }];
  expect(['go-live', 'Pilot', 'Go'].map((text) => matchMilestone(text, gates))).toEqual([gates[0], null, null]);
});
