import { changedValues } from '../changes.ts';
import type { CommandOf } from '../commands.ts';
import { activityDatesProblem, mayUpdateActivity } from '../deliverable.ts';
import { activityFields, activityProgressFields, valuesOf } from '../fields.ts';
import type { Activity, Id } from '../model.ts';
import { refuse } from '../refusal.ts';
import { check, present, requireKnown, requireLead, requireVersion } from './checks.ts';
import { creation, deletion, type Effects, guard, type Logged, type Notice, notify, revision } from './plan.ts';
import type { Scene } from './situation.ts';

type Named = Pick<Activity, 'id' | 'deliverable_id' | 'name'>;

const logged = ({ id, deliverable_id, name }: Named): Logged => ({
  type: 'activity',
  id,
  history_id: deliverable_id,
  subject: name,
});

const assigned = (person: Id | null | undefined, activity: Named): Notice[] =>
  notify('assignment', [person], { type: 'deliverable', id: activity.deliverable_id }, activity.name);

export function createActivity({ id, fields }: CommandOf<'activity.create'>, scene: Scene): Effects {
  requireLead(scene);
  requireKnown(scene, {}, fields);
  check(activityDatesProblem(fields));
  const deliverable_id = present(scene.deliverable).id;
  const activity = { id, deliverable_id, name: fields.name };
  return {
    ...creation(logged(activity), fields, { program_id: scene.program.id, deliverable_id }),
    notices: assigned(fields.responsible_id, activity),
  };
}

export function updateActivity(command: CommandOf<'activity.update'>, scene: Scene): Effects {
  const activity = present(scene.activity);
  const deliverable = present(scene.deliverable);
  if (!mayUpdateActivity(scene.me, deliverable, activity)) {
    refuse('forbidden', 'Only the responsible person, the deliverable’s owner or a lead can update this.');
  }
  if (!Object.keys(command.changes).every((field) => field in activityProgressFields.shape)) requireLead(scene);
  const before = valuesOf(activityFields, activity);
  requireVersion(scene, command.version, activity.version, before);

  const changes = changedValues(before, command.changes);
  const after = { ...activity, ...changes };
  requireKnown(scene, before, changes);
  check(activityDatesProblem(after));
  return {
    ...revision(logged(after), activity.version, before, changes),
    guards: [guard('deliverables', deliverable, 'owner_id'), guard('activities', activity, 'version')],
    notices: assigned(changes.responsible_id, after),
  };
}

export function deleteActivity(_command: CommandOf<'activity.delete'>, scene: Scene): Effects {
  requireLead(scene);
  const activity = present(scene.activity);
  return deletion(logged(activity), activity.version, activity.name);
}
