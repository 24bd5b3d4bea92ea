import { approverIds, reseat } from '../approvals.ts';
import { changedValues, isEmpty } from '../changes.ts';
import type { CommandOf } from '../commands.ts';
import {
  deliverableValues,
  editDeliverable,
  isCommitmentField,
  mayEditCommitment,
  storedValues,
  targetDateProblem,
} from '../deliverable.ts';
import { isSetback } from '../evidence.ts';
import type { Deliverable, Timestamp } from '../model.ts';
import { refuse } from '../refusal.ts';
import { requireAcceptedApproval, reseating } from './approvers.ts';
import { check, present, requireKnown, requireLead, requireVersion } from './checks.ts';
import { combine, creation, deletion, type Effects, guard, noChange, notify, revision } from './plan.ts';
import type { Scene } from './situation.ts';

/** The columns that record a setback, when a change is one. */
export const setback = (before: Deliverable, after: Partial<Deliverable>, now: Timestamp): Partial<Deliverable> =>
  isSetback(before, { ...before, ...after }) ? { setbacks: before.setbacks + 1, setback_at: now } : {};

export function createDeliverable({ id, fields }: CommandOf<'deliverable.create'>, scene: Scene): Effects {
  requireLead(scene);
  requireKnown(scene, {}, fields);
  check(targetDateProblem(fields.target_date, scene.today));

  const item = { type: 'deliverable', id } as const;
  const { approver_ids, ...entered } = fields;
  const start = { working_status: 'NotStarted', status: 'NotStarted', pct_complete: 0, actual_effort_h: 0, result: '' };
  return combine(
    creation(item, { ...entered, ...start, baseline_date: fields.target_date }, { program_id: scene.program.id }),
    reseating(item, reseat([], approver_ids, false), scene),
    { notices: notify('assignment', [fields.owner_id], item, fields.title) },
    { notices: notify('approval', approver_ids, item, fields.title) },
  );
}

export function updateDeliverable(command: CommandOf<'deliverable.update'>, scene: Scene): Effects {
  const deliverable = present(scene.deliverable);
  const { id, version } = deliverable;
  if (!mayEditCommitment(scene.me, deliverable)) refuse('forbidden', 'Only the owner or a lead can update this.');
  if (!Object.keys(command.changes).every(isCommitmentField)) requireLead(scene);
  requireVersion(scene, command.version, version, deliverableValues(deliverable, scene.approvals));

  const { values, status, seating } = editDeliverable(deliverable, scene.approvals, command.changes);
  const before = { ...storedValues(deliverable, scene.approvals), status: deliverable.status };
  const changes = changedValues(before, { ...values, status });
  if (isEmpty(changes)) return noChange(deliverable);
  requireKnown(scene, before, changes);
  check(targetDateProblem(changes.target_date, scene.today));
  requireAcceptedApproval(deliverable.status, status, command.accept_approval);

  const item = { type: 'deliverable', id } as const;
  const { approver_ids: _approvers, ...columns } = changes;
  const unlogged = { revision: deliverable.revision + 1, ...setback(deliverable, columns, scene.now) };
  return combine(
    revision(item, version, before, columns, unlogged),
    { guards: [guard('deliverables', deliverable, 'version', 'revision')] },
    reseating(item, seating, scene),
    { notices: notify('assignment', [changes.owner_id], item, values.title) },
    { notices: notify('approval', [...seating.added, ...approverIds(seating.reset)], item, values.title) },
  );
}

export function deleteDeliverable(_command: CommandOf<'deliverable.delete'>, scene: Scene): Effects {
  requireLead(scene);
  const { id, version, title } = present(scene.deliverable);
  return deletion({ type: 'deliverable', id }, version, title);
}
