import { newlyPending, pendingIds, votesAfterEdit } from '../approvals.ts';
import { deliverableShifts } from '../basis.ts';
import { changedValues, isEmpty } from '../changes.ts';
import { isAgainst } from '../consent.ts';
import {
  deliverableValues,
  editDeliverable,
  isCommitmentField,
  isFinished,
  mayEditCommitment,
  percentProblem,
  storedValues,
  targetDateProblem,
} from '../deliverable.ts';
import {
  count,
  deliverableFields,
  type DeliverableValues,
  id,
  newDeliverableFields,
  type NewDeliverableValues,
} from '../fields.ts';
import { isOpen } from '../gate.ts';
import type { Deliverable, Id } from '../model.ts';
import { refuse } from '../refusal.ts';
import { approvalsOf, deleteApprovable, saveApprovers } from './approvers.ts';
import { shiftDependants } from './basisChanges.ts';
import { check, referencesIn, requireKnown, requireLead, requireVersion } from './checks.ts';
import { command } from './define.ts';
import type { Planner } from './planner.ts';
import { about, logChanges, logCreation, notify } from './trail.ts';

/** Asks whoever raised the point that a finished follow-up answers, while they still hold it. */
function askToRateAgain(plan: Planner, deliverable: Id): void {
  for (const { assertion_id, membership_id } of plan.follow_ups.where('deliverable_id', deliverable)) {
    const seat = plan.assessments
      .where('assertion_id', assertion_id)
      .find((one) => one.membership_id === membership_id);
    if (!seat || !isAgainst(seat) || !isOpen(plan.milestones.get(seat.milestone_id))) continue;
    plan.assessments.update(seat.id, { asked_again: 'follow_up' });
    notify(plan, 'rate_again', [membership_id], about.assertion(plan.assertions.get(assertion_id)));
  }
}

/** What follows from a deliverable's new state, whether an edit or a verdict brought it about. */
export function deliverableMoved(plan: Planner, before: Deliverable, after: Deliverable): void {
  shiftDependants(plan, 'deliverable', after.id, deliverableShifts(before, after));
  if (after.status === 'Approved' && before.status !== 'Approved')
    notify(plan, 'approved', [after.owner_id], about.deliverable(after));
  if (isFinished(after) && !isFinished(before)) askToRateAgain(plan, after.id);
}

/** Unless they are given, the baseline is the first target date and work starts from nothing. */
export function createDeliverable(
  plan: Planner,
  fields: NewDeliverableValues & Partial<DeliverableValues>,
): Deliverable {
  requireKnown(plan, {}, fields);
  check(targetDateProblem(fields.target_date, plan.today));
  const { approver_ids, working_status = 'NotStarted', pct_complete = 0, ...entered } = fields;
  const progress = {
    working_status,
    status: working_status,
    pct_complete: working_status === 'Complete' ? 100 : pct_complete,
  };
  const values = { baseline_date: fields.target_date, actual_effort_h: 0, result: '', ...entered, ...progress };

  const deliverable = plan.deliverables.insert({ reference: '', section: '', ...values, version: 1 });
  const subject = about.deliverable(deliverable);
  logCreation(plan, subject, values);
  saveApprovers(plan, subject, { votes: votesAfterEdit([], false, approver_ids), substanceChanged: false });
  notify(plan, 'assignment', [fields.owner_id], subject);
  notify(plan, 'approval', approver_ids, subject);
  return deliverable;
}

/** Needs the deliverable's dependants loaded. */
export function updateDeliverable(plan: Planner, target: Id, given: Partial<DeliverableValues>): Deliverable {
  const deliverable = plan.deliverables.get(target);
  const approvals = approvalsOf(plan, 'deliverable', target);
  check(percentProblem(deliverable, given));
  const edit = editDeliverable(deliverable, approvals, given);
  const before = { ...storedValues(deliverable, approvals), status: deliverable.status };
  const changes = changedValues(before, { ...storedValues(edit.item, edit.votes), status: edit.item.status });
  if (isEmpty(changes)) return deliverable;
  requireKnown(plan, before, changes);
  check(targetDateProblem(changes.target_date, plan.today));

  const { approver_ids: _approvers, ...columns } = changes;
  const updated = plan.deliverables.update(target, { ...columns, version: deliverable.version + 1 });
  const subject = about.deliverable(updated);
  logChanges(plan, subject, before, columns);
  saveApprovers(plan, subject, edit);
  notify(plan, 'assignment', [changes.owner_id], subject);
  if (changes.status === 'Complete' && given.working_status) notify(plan, 'complete', pendingIds(edit.votes), subject);
  else notify(plan, 'approval', newlyPending(approvals, edit.votes), subject);
  deliverableMoved(plan, deliverable, updated);
  return updated;
}

const create = command(
  'deliverable.create',
  { target: id, fields: newDeliverableFields },
  {
    by: 'lead',
    needs: ({ fields }) => ({ target: 'program', ...referencesIn(fields) }),
    rule: ({ fields }, plan) => createDeliverable(plan, fields),
  },
);

const update = command(
  'deliverable.update',
  { target: id, version: count, changes: deliverableFields.partial() },
  {
    by: 'member',
    needs: ({ changes }) => ({ target: 'deliverable', dependants: true, ...referencesIn(changes) }),
    rule({ target, version, changes }, plan) {
      const deliverable = plan.deliverables.get(target);
      if (!mayEditCommitment(plan.me, deliverable)) refuse('forbidden', 'Only the owner or a lead can update this.');
      if (!Object.keys(changes).every(isCommitmentField)) requireLead(plan);
      requireVersion(
        plan,
        version,
        deliverable.version,
        deliverableValues(deliverable, approvalsOf(plan, 'deliverable', target)),
      );
      return updateDeliverable(plan, target, changes);
    },
  },
);

const remove = command(
  'deliverable.delete',
  { target: id },
  {
    by: 'lead',
    needs: () => ({ target: 'deliverable', dependants: true }),
    rule({ target }, plan) {
      const deliverable = plan.deliverables.get(target);
      const followUps = plan.follow_ups.where('deliverable_id', target);
      if (followUps.some(({ condition }) => condition))
        refuse('frozen', 'A gate was passed on this condition, so it cannot be deleted.');
      plan.follow_ups.remove(followUps);
      deleteApprovable(plan, about.deliverable(deliverable));
      return deliverable;
    },
  },
);

export const DELIVERABLE_COMMANDS = [create, update, remove] as const;
