import type { z } from 'zod/v3';
import { changedValues } from '../changes.ts';
import { activityDatesProblem, mayUpdateActivity } from '../deliverable.ts';
import { activityFields, activityProgressFields, count, id, valuesOf } from '../fields.ts';
import type { Activity, Id } from '../model.ts';
import { refuse } from '../refusal.ts';
import { check, referencesIn, requireKnown, requireLead, requireVersion } from './checks.ts';
import { command } from './define.ts';
import type { Planner } from './planner.ts';
import { revise } from './revise.ts';
import { about, logCreation, logDeletion, notify } from './trail.ts';

const announce = (plan: Planner, person: Id | null | undefined, { deliverable_id, name }: Activity): void =>
  notify(plan, 'assignment', [person], { ...about.deliverable(plan.deliverables.get(deliverable_id)), title: name });

export function updateActivity(plan: Planner, target: Id, given: Partial<z.output<typeof activityFields>>): Activity {
  const activity = plan.activities.get(target);
  const changes = changedValues(activity, given);
  const after = { ...activity, ...changes };
  requireKnown(plan, activity, changes);
  check(activityDatesProblem(after));
  announce(plan, changes.responsible_id, after);
  return revise(plan, plan.activities, about.activity(after), changes);
}

const create = command(
  'activity.create',
  { target: id, fields: activityFields },
  {
    by: 'lead',
    needs: ({ fields }) => ({ target: 'deliverable', ...referencesIn(fields) }),
    rule({ target, fields }, plan) {
      requireKnown(plan, {}, fields);
      check(activityDatesProblem(fields));
      const activity = plan.activities.insert({ ...fields, deliverable_id: target, version: 1 });
      logCreation(plan, about.activity(activity), fields);
      announce(plan, fields.responsible_id, activity);
      return activity;
    },
  },
);

const update = command(
  'activity.update',
  { target: id, version: count, changes: activityFields.partial() },
  {
    by: 'member',
    needs: ({ changes }) => ({ target: 'activity', ...referencesIn(changes) }),
    rule({ target, version, changes: given }, plan) {
      const activity = plan.activities.get(target);
      if (!mayUpdateActivity(plan.me, plan.deliverables.get(activity.deliverable_id), activity)) {
        refuse('forbidden', 'Only the responsible person, the deliverable’s owner or a lead can update this.');
      }
      if (!Object.keys(given).every((field) => field in activityProgressFields.shape)) requireLead(plan);
      requireVersion(plan, version, activity.version, valuesOf(activityFields, activity));
      return updateActivity(plan, target, given);
    },
  },
);

const remove = command(
  'activity.delete',
  { target: id },
  {
    by: 'lead',
    needs: () => ({ target: 'activity' }),
    rule({ target }, plan) {
      const activity = plan.activities.get(target);
      plan.activities.remove([activity]);
      logDeletion(plan, about.activity(activity));
      return activity;
    },
  },
);

export const ACTIVITY_COMMANDS = [create, update, remove] as const;
