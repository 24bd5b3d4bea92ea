import { changedValues } from '../changes.ts';
import { count, id, milestoneFields, valuesOf } from '../fields.ts';
import { scoreOf } from '../readiness.ts';
import { liveMilestone, openMilestone, present, requireReason, requireVersion } from './checks.ts';
import { command } from './define.ts';
import { currentStanding, writeRecord } from './records.ts';
import { revise } from './revise.ts';
import { tellRaters } from './steering.ts';
import { about, logCreation, logDeletion } from './trail.ts';

const create = command(
  'milestone.create',
  { target: id, fields: milestoneFields },
  {
    by: 'lead',
    needs: () => ({ target: 'program' }),
    rule({ fields }, plan) {
      const start = { confirm_asked_at: null, deleted_at: null, version: 1, seats_revision: 0, scored_revision: 0 };
      const milestone = plan.milestones.insert({ ...fields, ...scoreOf([]), ...start });
      logCreation(plan, about.milestone(milestone), fields);
      return milestone;
    },
  },
);

const update = command(
  'milestone.update',
  { target: id, version: count, changes: milestoneFields.partial() },
  {
    by: 'lead',
    needs: ({ changes }) => ({ target: 'milestone', gate: changes.gate_date !== undefined }),
    rule({ target, version, changes }, plan) {
      const milestone = liveMilestone(plan, target);
      const before = valuesOf(milestoneFields, milestone);
      const { name, gate_date } = changedValues(before, changes);
      if (name ?? gate_date) openMilestone(plan, target);
      requireVersion(plan, version, milestone.version, before);
      const after = revise(plan, plan.milestones, about.milestone({ ...milestone, ...changes }), changes);
      if (gate_date) tellRaters(plan, 'gate_moved', after);
      return after;
    },
  },
);

/** A gate that anyone ever answered stays readable. */
const remove = command(
  'milestone.delete',
  { target: id },
  {
    by: 'lead',
    needs: () => ({ target: 'milestone', gate: true }),
    rule({ target, reason }, plan) {
      const milestone = openMilestone(plan, target);
      const { was_rated, was_contested } = present(plan.past);
      plan.unlinks.push(
        { item_type: 'deliverable', field: 'milestone_id', id: target },
        { item_type: 'decision', field: 'milestone_id', id: target },
      );
      if (!was_rated && !was_contested) {
        plan.milestones.remove([milestone]);
        logDeletion(plan, about.milestone(milestone));
        return milestone;
      }
      const why = requireReason(
        reason,
        was_contested ? 'Give a reason for deleting a gate that has a record or was contested' : null,
      );
      writeRecord(plan, target, 'deleted', why, currentStanding(plan, target));
      return plan.milestones.update(target, { deleted_at: plan.now, version: milestone.version + 1 });
    },
  },
);

/** Every commit is followed by scoring its program's stale gates, so this needs to write nothing. */
const rescore = command(
  'milestone.rescore',
  { target: id },
  {
    by: 'member',
    inArchive: true,
    needs: () => ({ target: 'milestone' }),
    rule: ({ target }, plan) => plan.milestones.get(target),
  },
);

export const MILESTONE_COMMANDS = [create, update, remove, rescore] as const;
