import { z } from 'zod/v3';
import { id, invitationFields, MAX_INVITEES } from '../fields.ts';
import { email, name } from '../input/text.ts';
import { type Membership, ROLES } from '../model.ts';
import { GONE, refuse } from '../refusal.ts';
import { hasLeft } from '../seats.ts';
import { requireLead } from './checks.ts';
import { command } from './define.ts';
import type { Planner } from './planner.ts';
import { revise } from './revise.ts';
import { about, logCreation } from './trail.ts';

const change = (plan: Planner, member: Membership, values: Partial<Membership>): Membership =>
  revise(plan, plan.memberships, about.membership(member), values);

// Seats stay, so that nobody's going changes a score or approves an item.
function vacate(plan: Planner, member: Membership, status: 'declined' | 'removed'): Membership {
  plan.unlinks.push(
    { item_type: 'deliverable', field: 'owner_id', id: member.id },
    { item_type: 'activity', field: 'responsible_id', id: member.id },
  );
  return change(plan, member, { status });
}

function keepALead(plan: Planner, member: Membership): void {
  const leads = plan.memberships.where('role', 'lead').filter(({ status }) => status === 'active');
  if (leads.length === 1 && leads[0] === member) {
    refuse('invalid', 'A program needs a lead. Make someone else a lead first.', { field: 'role' });
  }
}

/** Needs the memberships at the address. For someone who is already there, it changes nothing. */
export function inviteMember(
  plan: Planner,
  fields: z.output<typeof invitationFields>,
  display_name: string | null = null,
): Membership {
  const known = plan.memberships.where('email', fields.email);
  const current = known.find((member) => !hasLeft(member));
  if (current) return current;

  const values = { ...fields, status: 'invited' } as const;
  const stamp = { invited_by: plan.me.id, invited_at: plan.now };
  const [earlier] = known.sort((a, b) => Date.parse(b.invited_at) - Date.parse(a.invited_at));
  if (earlier) return change(plan, plan.memberships.update(earlier.id, stamp), values);
  const unbound = { user_id: null, display_name, name: display_name ?? fields.email };
  const member = plan.memberships.insert({ ...values, ...stamp, ...unbound, version: 1 });
  logCreation(plan, about.membership(member), values);
  return member;
}

const invite = command(
  'member.invite',
  { target: id, fields: invitationFields },
  {
    by: 'lead',
    needs: ({ fields }) => ({ target: 'program', emails: [fields.email] }),
    rule: ({ fields }, plan) => inviteMember(plan, fields),
  },
);

/** A name stands for its invitee until they accept under their own. */
const inviteMany = command(
  'member.invite_many',
  {
    target: id,
    role: z.enum(ROLES),
    people: z
      .array(z.object({ email, name: name.nullable() }).strict())
      .min(1)
      .max(MAX_INVITEES, `Invite at most ${MAX_INVITEES} at once`),
  },
  {
    by: 'lead',
    needs: ({ people }) => ({ target: 'program', emails: people.map((person) => person.email) }),
    rule({ role, people }, plan) {
      for (const person of people) inviteMember(plan, { email: person.email, role }, person.name);
      return plan.program;
    },
  },
);

const respond = command(
  'member.respond',
  { target: id, accept: z.boolean() },
  {
    by: 'anyone',
    needs: () => ({ target: 'membership' }),
    rule({ target, accept }, plan) {
      if (!plan.is_my_invitation) refuse('gone', GONE);
      const { id: user_id, display_name } = plan.user;
      if (!accept) return vacate(plan, plan.memberships.update(target, { user_id }), 'declined');
      if (plan.memberships.where('user_id', user_id).some(({ status }) => status === 'active')) {
        refuse('invalid', 'You are already a member of this program.');
      }
      return change(plan, plan.memberships.update(target, { user_id, display_name }), { status: 'active' });
    },
  },
);

const setRole = command(
  'member.set_role',
  { target: id, role: z.enum(ROLES) },
  {
    by: 'lead',
    // The last lead of an archived program must be able to name another before leaving.
    inArchive: true,
    needs: () => ({ target: 'membership' }),
    rule({ target, role }, plan) {
      const member = plan.memberships.get(target);
      if (hasLeft(member)) refuse('gone', 'This person is no longer in the program.');
      if (role !== 'lead') keepALead(plan, member);
      return change(plan, member, { role });
    },
  },
);

/** Removing a member, withdrawing an invitation, and leaving. */
const remove = command(
  'member.remove',
  { target: id },
  {
    by: 'member',
    inArchive: true,
    needs: () => ({ target: 'membership' }),
    rule({ target }, plan) {
      const member = plan.memberships.get(target);
      if (member.id !== plan.me.id) requireLead(plan);
      if (hasLeft(member)) return member;
      keepALead(plan, member);
      return vacate(plan, member, 'removed');
    },
  },
);

export const MEMBER_COMMANDS = [invite, inviteMany, respond, setRole, remove] as const;
