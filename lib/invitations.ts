// Inviting one person or many: what a pasted list comes to, and the message that the lead passes on.
import { MAX_INVITEES } from '@domain/fields';
import { name as nameRule } from '@domain/input/text';
import { hasLeft } from '@domain/seats';
import { readInvitees } from './import/invitees';
import { inSubject, type Message } from './mail';
import type { Member } from './reads/members';
import type { ProgramFrame } from './reads/parts';
import { webAddress } from './settings';

const MAX_LIST_LENGTH = 400 * MAX_INVITEES;

export type InviteList = {
  fresh: { email: string; name: string | null }[];
  /** Members, and people who are invited already. */
  there: Member[];
  unread: string[];
  /** Why the list cannot be sent as it is. */
  problem: string | null;
};

function problemWith({ fresh, there, unread }: Omit<InviteList, 'problem'>): string | null {
  if (unread.length > 0) return 'Correct or remove what is not an address like name@company.com';
  if (fresh.length > MAX_INVITEES) return `Invite at most ${MAX_INVITEES} at once`;
  if (fresh.length > 0) return null;
  if (there.length > 1) return 'All of them are members or invited already';
  if (!there[0]) return 'Enter an e-mail address';
  return `This person is already ${there[0].status === 'active' ? 'a member' : 'invited'}`;
}

export function inviteList(text: string, members: readonly Member[]): InviteList {
  if (text.length > MAX_LIST_LENGTH)
    return { fresh: [], there: [], unread: [], problem: 'This list is too long. Paste it in parts.' };
  const { people, unread } = readInvitees(text);
  const present = new Map(members.filter((member) => !hasLeft(member)).map((member) => [member.email, member]));
  const sorted = {
    fresh: people
      .filter(({ email }) => !present.has(email))
      .map(({ email, name }) => ({ email, name: nameRule.safeParse(name).data ?? null })),
    there: people.flatMap(({ email }) => present.get(email) ?? []),
    unread,
  };
  return { ...sorted, problem: problemWith(sorted) };
}

/** The addresses on a list that have an invitation to accept. */
export const toBeTold = ({ fresh, there }: InviteList): string[] =>
  [...fresh, ...there.filter(({ status }) => status === 'invited')].map(({ email }) => email);

export const invitationFor = ({ me, name }: ProgramFrame, addresses: readonly string[]): Message => ({
  subject: `${inSubject(me.name)} invited you to “${inSubject(name)}” on Readymile`,
  body: `Open this link, sign in with a code sent to ${addresses.length === 1 ? addresses[0] : 'your e-mail address'}, and accept the invitation:\n${webAddress('/')}`,
});
