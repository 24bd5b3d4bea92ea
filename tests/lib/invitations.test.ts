import { expect, test } from 'vitest';
import { times } from '@/dev/random';
import { inviteList, toBeTold } from '@/lib/invitations';

const members = ['active', 'invited', 'declined'].map((status) => ({ email: `${status}@test.example`, status }));

test('a list invites who is new or has declined, and its message also goes to those invited before', () => {
  const list = inviteList(`Ann Lee <ANN@test.example>; ${members.map(({ email }) => email).join('; ')}`, members);
  expect(list.fresh).toEqual([
    { email: 'ann@test.example', name: 'Ann Lee' },
    { email: 'declined@test.example', name: null },
  ]);
  expect(toBeTold(list)).toEqual(['ann@test.example', 'declined@test.example', 'invited@test.example']);
  expect(list.problem).toBeNull();
});

test.each([
  ['Enter an e-mail address', ' '],
  ['already a member', 'active@test.example'],
  ['All of them', 'active@test.example\ninvited@test.example'],
  ['Correct or remove', 'ann@test.example\nbob@test'],
  ['at most 500', times(501, (n) => `p${n}@test.example`).join('\n')],
  ['too long', 'x'.repeat(1e6)],
])('a list is refused with “%s”', (problem, text) => {
  expect(inviteList(text, members).problem).toContain(problem);
});
