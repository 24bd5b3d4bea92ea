import type { CommandOf } from '../commands.ts';
import { milestoneFields, valuesOf } from '../fields.ts';
import { present, requireLead, requireVersion, unpassedMilestone } from './checks.ts';
import { combine, creation, deletion, type Effects, guard, noChange, revision, unlink } from './plan.ts';
import type { Scene } from './situation.ts';

export function createMilestone({ id, fields }: CommandOf<'milestone.create'>, scene: Scene): Effects {
  requireLead(scene);
  return creation({ type: 'milestone', id }, fields, { program_id: scene.program.id });
}

export function updateMilestone(command: CommandOf<'milestone.update'>, scene: Scene): Effects {
  requireLead(scene);
  const milestone = present(scene.milestone);
  const before = valuesOf(milestoneFields, milestone);
  requireVersion(scene, command.version, milestone.version, before);
  return {
    ...revision({ type: 'milestone', id: milestone.id }, milestone.version, before, command.changes),
    guards: [guard('milestones', milestone, 'version')],
  };
}

export function deleteMilestone(_command: CommandOf<'milestone.delete'>, scene: Scene): Effects {
  requireLead(scene);
  const milestone = unpassedMilestone(scene);
  const { id, version, name } = milestone;
  return combine(
    {
      ...noChange(milestone),
      guards: [guard('milestones', milestone, 'version')],
      writes: [unlink('deliverable', 'milestone_id', id), unlink('decision', 'milestone_id', id)],
    },
    deletion({ type: 'milestone', id }, version, name),
  );
}

/** Any member may ask for a stale score to be worked out again. */
export function rescoreMilestone(_command: CommandOf<'milestone.rescore'>, scene: Scene): Effects {
  const milestone = present(scene.milestone);
  return { ...noChange(milestone), rescore: milestone.id };
}
