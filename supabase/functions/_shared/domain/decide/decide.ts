import type { Command, CommandOf, CommandType } from '../commands.ts';
import { type Refusal, refuse, Refused } from '../refusal.ts';
import { createActivity, deleteActivity, updateActivity } from './activities.ts';
import { createAssertion, deleteAssertion, updateAssertion } from './assertions.ts';
import { present } from './checks.ts';
import { createDecision, deleteDecision, updateDecision } from './decisions.ts';
import { createDeliverable, deleteDeliverable, updateDeliverable } from './deliverables.ts';
import { inviteMember, removeMember, respondToInvitation, setRole } from './members.ts';
import { createMilestone, deleteMilestone, rescoreMilestone, updateMilestone } from './milestones.ts';
import { passMilestone, reopenMilestone } from './passing.ts';
import type { Effects, Plan } from './plan.ts';
import { archiveProgram, createProgram, updateProgram } from './programs.ts';
import { rateAssertion } from './ratings.ts';
import type { Scene, Situation } from './situation.ts';
import { giveVerdict } from './verdicts.ts';

type MemberCommandType = Exclude<CommandType, 'program.create' | 'member.respond'>;

const RULES: { [Type in MemberCommandType]: (command: CommandOf<Type>, scene: Scene) => Effects } = {
  'program.update': updateProgram,
  'program.archive': archiveProgram,
  'member.invite': inviteMember,
  'member.set_role': setRole,
  'member.remove': removeMember,
  'milestone.create': createMilestone,
  'milestone.update': updateMilestone,
  'milestone.delete': deleteMilestone,
  'milestone.pass': passMilestone,
  'milestone.reopen': reopenMilestone,
  'milestone.rescore': rescoreMilestone,
  'assertion.create': createAssertion,
  'assertion.create_sub': createAssertion,
  'assertion.update': updateAssertion,
  'assertion.delete': deleteAssertion,
  'assertion.rate': rateAssertion,
  'deliverable.create': createDeliverable,
  'deliverable.update': updateDeliverable,
  'deliverable.delete': deleteDeliverable,
  'activity.create': createActivity,
  'activity.update': updateActivity,
  'activity.delete': deleteActivity,
  'decision.create': createDecision,
  'decision.update': updateDecision,
  'decision.delete': deleteDecision,
  'approval.decide': giveVerdict,
};

function applyRule<Type extends MemberCommandType>(type: Type, command: CommandOf<Type>, scene: Scene): Effects {
  if (scene.program.archived && type !== 'program.archive' && type !== 'milestone.rescore') {
    refuse('frozen', 'This program is archived, so it is read-only until a lead restores it.');
  }
  return RULES[type](command, scene);
}

function planFor(command: Command, situation: Situation): Plan {
  const plan = ({ id, revision }: Plan['program'], actorId: string, effects: Effects): Plan => ({
    command_id: command.id,
    program: { id, revision },
    actor: { id: actorId, user_id: situation.user.id },
    is_edit: command.type !== 'assertion.rate' && command.type !== 'approval.decide',
    exclusive: false,
    guards: [],
    writes: [],
    log: [],
    notices: [],
    rescore: null,
    ...effects,
  });

  if (command.type === 'program.create') {
    return plan({ id: command.id, revision: null }, command.id, createProgram(command, situation.user));
  }
  if (command.type === 'member.respond') {
    const invitation = present(situation.invitation);
    return plan(invitation.program, invitation.id, respondToInvitation(command, situation));
  }
  const scene = present(situation.scene);
  return plan(scene.program, scene.me.id, applyRule(command.type, command, scene));
}

export function decide(command: Command, situation: Situation): { plan: Plan } | { refusal: Refusal } {
  try {
    return { plan: planFor(command, situation) };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}
