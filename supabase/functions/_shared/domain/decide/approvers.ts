// What deliverables and decisions share: their approvers, and being evidence.
import { approvalsAfterEdit, approverIds } from '../approvals.ts';
import { evidenceGone } from '../basis.ts';
import type { Edited } from '../deliverable.ts';
import type { ApprovableType, Id } from '../model.ts';
import { shiftDependants } from './basisChanges.ts';
import type { Planner, Subject } from './planner.ts';
import type { Rows } from './tables.ts';
import { logChanges, logDeletion } from './trail.ts';

type Approvable = Subject & { item_type: ApprovableType };

export const approvalsOf = (plan: Planner, type: ApprovableType, id: Id): Rows['approvals'][] =>
  plan.approvals.where(`${type}_id`, id);

/** Adds, drops and resets approvals, so that they match the votes after an edit. */
export function saveApprovers(plan: Planner, subject: Approvable, edit: Omit<Edited<unknown>, 'item'>): void {
  const { item_type, item_id } = subject;
  const before = approvalsOf(plan, item_type, item_id);
  const kept = approverIds(edit.votes);
  for (const seat of before.filter(({ approver_id }) => !kept.includes(approver_id))) {
    plan.approvals.remove([seat]);
    logChanges(plan, subject, { approver: seat.approver_id }, { approver: null });
  }
  for (const next of approvalsAfterEdit(before, edit, plan.now)) {
    const seat = before.find(({ approver_id }) => approver_id === next.approver_id);
    if (!seat) {
      plan.approvals.insert({ ...next, deliverable_id: null, decision_id: null, [`${item_type}_id`]: item_id });
      logChanges(plan, subject, {}, { approver: next.approver_id });
    } else if (seat !== next) {
      plan.approvals.update(seat.id, next);
      logChanges(plan, { ...subject, seat_id: seat.approver_id }, { verdict: seat.verdict }, { verdict: next.verdict });
    }
  }
}

export function deleteApprovable(plan: Planner, subject: Approvable): void {
  const { item_type, item_id, title } = subject;
  shiftDependants(plan, item_type, item_id, [evidenceGone('deleted', title)]);
  plan.approvals.remove(approvalsOf(plan, item_type, item_id));
  plan[`${item_type}s`].remove([{ id: item_id }]);
  logDeletion(plan, subject);
}
