import type { CommandOf } from '../commands.ts';
import type { FieldValues, Id, Membership } from '../model.ts';
import { refuse } from '../refusal.ts';
import { present, requireLead } from './checks.ts';
import { combine, creation, type Effects, guard, noChange, revision, unlink } from './plan.ts';
import type { Scene, Situation } from './situation.ts';

type Row = Pick<Membership, 'id' | 'version'> & FieldValues;

const change = (member: Row, values: FieldValues, unlogged = {}): Effects => ({
  ...revision({ type: 'membership', id: member.id }, member.version, member, values, unlogged),
  guards: [guard('memberships', member, 'version')],
});

// Seats stay, so that nobody's going changes a score or approves an item.
const vacate = (id: Id): Partial<Effects> => ({
  exclusive: true,
  writes: [unlink('deliverable', 'owner_id', id), unlink('activity', 'responsible_id', id)],
});

const isCurrent = ({ status }: Membership): boolean => status === 'active' || status === 'invited';

function keepALead(member: Membership, scene: Scene): void {
  if (member.role === 'lead' && member.status === 'active' && scene.active_leads <= 1) {
    refuse('invalid', 'A program needs a lead. Make someone else a lead first.', { field: 'role' });
  }
}

export function inviteMember({ id, fields }: CommandOf<'member.invite'>, scene: Scene): Effects {
  requireLead(scene);
  const { member, program, me, now } = scene;
  const values = { ...fields, status: 'invited' };
  const stamp = { invited_by: me.id, invited_at: now };
  if (!member) return creation({ type: 'membership', id }, values, { ...stamp, program_id: program.id });
  return isCurrent(member) ? noChange(member) : change(member, values, stamp);
}

export function respondToInvitation({ accept }: CommandOf<'member.respond'>, situation: Situation): Effects {
  const { id, version } = present(situation.invitation);
  const invited = { id, version, status: 'invited' };
  const { id: user_id, display_name } = situation.user;
  if (!accept) return combine(change(invited, { status: 'declined' }, { user_id }), vacate(id));
  if (situation.scene) refuse('invalid', 'You are already a member of this program.');
  return change(invited, { status: 'active' }, { user_id, display_name });
}

export function setRole({ role }: CommandOf<'member.set_role'>, scene: Scene): Effects {
  requireLead(scene);
  const member = present(scene.member);
  if (!isCurrent(member)) refuse('gone', 'This person is no longer in the program.');
  if (role !== 'lead') keepALead(member, scene);
  return { ...change(member, { role }), exclusive: true };
}

/** Removing a member, withdrawing an invitation, and leaving. */
export function removeMember(_command: CommandOf<'member.remove'>, scene: Scene): Effects {
  const member = present(scene.member);
  if (member.id !== scene.me.id) requireLead(scene);
  if (!isCurrent(member)) return noChange(member);
  keepALead(member, scene);
  return combine(change(member, { status: 'removed' }), vacate(member.id));
}
