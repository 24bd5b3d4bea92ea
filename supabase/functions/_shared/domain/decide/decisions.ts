import { newlyPending, votesAfterEdit } from '../approvals.ts';
import { decisionShifts } from '../basis.ts';
import { changedValues, isEmpty } from '../changes.ts';
import { choiceProblem, dateAfter, decisionStatus, decisionValues, editDecision } from '../decision.ts';
import { count, decisionFields, type DecisionValues, id } from '../fields.ts';
import type { Decision, Id } from '../model.ts';
import { approvalsOf, deleteApprovable, saveApprovers } from './approvers.ts';
import { shiftDependants } from './basisChanges.ts';
import { check, referencesIn, requireKnown, requireVersion } from './checks.ts';
import { command } from './define.ts';
import type { Planner } from './planner.ts';
import { about, logChanges, logCreation, notify } from './trail.ts';

/** Needs the decision's dependants loaded. */
export function updateDecision(plan: Planner, target: Id, given: Partial<DecisionValues>): Decision {
  const decision = plan.decisions.get(target);
  const approvals = approvalsOf(plan, 'decision', target);
  const edit = editDecision(decision, approvals, given);
  const next = { ...edit.item, ...dateAfter(decision, edit.item, plan.today) };
  const before = { ...decisionValues(decision, approvals), status: decision.status };
  const changes = changedValues(before, { ...decisionValues(next, edit.votes), status: next.status });
  if (isEmpty(changes)) return decision;
  requireKnown(plan, before, changes);
  check(choiceProblem(next));

  const { approver_ids: _approvers, ...columns } = changes;
  const updated = plan.decisions.update(target, { ...next, version: decision.version + 1 });
  const subject = about.decision(updated);
  logChanges(plan, subject, before, columns);
  saveApprovers(plan, subject, edit);
  // Nobody was asked while it was Open.
  const asked = newlyPending(decision.status === 'Open' ? [] : approvals, edit.votes);
  if (updated.status !== 'Open') notify(plan, 'approval', asked, subject);
  shiftDependants(plan, 'decision', target, decisionShifts(decision, updated));
  return updated;
}

const create = command(
  'decision.create',
  { target: id, fields: decisionFields },
  {
    by: 'lead',
    needs: ({ fields }) => ({ target: 'program', ...referencesIn(fields) }),
    rule({ fields }, plan) {
      requireKnown(plan, {}, fields);
      check(choiceProblem(fields));
      const { approver_ids, ...entered } = fields;
      const values = { ...entered, status: decisionStatus(fields, []) };
      const decision = plan.decisions.insert({ ...values, dated_by_approval: false, version: 1 });
      const subject = about.decision(decision);
      logCreation(plan, subject, values);
      saveApprovers(plan, subject, { votes: votesAfterEdit([], false, approver_ids), substanceChanged: false });
      if (decision.status !== 'Open') notify(plan, 'approval', approver_ids, subject);
      return decision;
    },
  },
);

const update = command(
  'decision.update',
  { target: id, version: count, changes: decisionFields.partial() },
  {
    by: 'lead',
    needs: ({ changes }) => ({ target: 'decision', dependants: true, ...referencesIn(changes) }),
    rule({ target, version, changes }, plan) {
      const decision = plan.decisions.get(target);
      requireVersion(plan, version, decision.version, decisionValues(decision, approvalsOf(plan, 'decision', target)));
      return updateDecision(plan, target, changes);
    },
  },
);

const remove = command(
  'decision.delete',
  { target: id },
  {
    by: 'lead',
    needs: () => ({ target: 'decision', dependants: true }),
    rule({ target }, plan) {
      const decision = plan.decisions.get(target);
      deleteApprovable(plan, about.decision(decision));
      return decision;
    },
  },
);

export const DECISION_COMMANDS = [create, update, remove] as const;
