import { z } from 'zod/v3';
import { verdictGiven, type Vote, votesAfterVerdict } from '../approvals.ts';
import { decisionShifts } from '../basis.ts';
import { dateAfter, decisionStatus, decisionValues } from '../decision.ts';
import { deliverableStatus, storedValues } from '../deliverable.ts';
import { count, id, remarkFields, remarkProblem } from '../fields.ts';
import { APPROVABLE_TYPES, type Decision, type Deliverable, GIVEN_VERDICTS } from '../model.ts';
import { refuse } from '../refusal.ts';
import { approvalsOf } from './approvers.ts';
import { shiftDependants } from './basisChanges.ts';
import { check } from './checks.ts';
import { command } from './define.ts';
import { deliverableMoved } from './deliverables.ts';
import type { Planner } from './planner.ts';
import { about, logChanges, notify } from './trail.ts';

function judgeDeliverable(plan: Planner, before: Deliverable, votes: Vote[]): void {
  const changes = { status: deliverableStatus(before, votes) };
  logChanges(plan, about.deliverable(before), before, changes);
  deliverableMoved(plan, before, plan.deliverables.update(before.id, changes));
}

function judgeDecision(plan: Planner, before: Decision, votes: Vote[]): void {
  const status = decisionStatus(before, votes);
  const after = plan.decisions.update(before.id, { status, ...dateAfter(before, { ...before, status }, plan.today) });
  logChanges(plan, about.decision(before), before, { status, decision_date: after.decision_date });
  shiftDependants(plan, 'decision', before.id, decisionShifts(before, after));
}

/** `version` is the item's that the approver saw, and `replaces` that of their own verdict before this one. */
const give = command(
  'approval.decide',
  {
    target: id,
    item_type: z.enum(APPROVABLE_TYPES),
    version: count,
    replaces: count.optional(),
    verdict: z.enum(GIVEN_VERDICTS),
    ...remarkFields.shape,
  },
  {
    by: 'member',
    needs: ({ item_type }) => ({ target: item_type, dependants: true }),
    rule(given, plan) {
      const { target, item_type, verdict, replaces = 0 } = given;
      check(remarkProblem(verdict, given.comment));
      const item = plan[`${item_type}s`].get(target);
      const approvals = approvalsOf(plan, item_type, target);
      const seat = approvals.find((approval) => approval.approver_id === plan.me.id);
      if (!seat) refuse('forbidden', 'Only a listed approver can approve or reject this.');
      if (item.status === 'Open') refuse('invalid', 'No option has been chosen yet, so there is nothing to approve.');
      if (given.version !== item.version) {
        refuse('conflict', 'This changed while you were reading it. Look at the changes, then decide again.');
      }

      const values = 'title' in item ? storedValues(item, approvals) : decisionValues(item, approvals);
      const answer = verdictGiven(given, values, plan.now);
      const repeats = seat.verdict === verdict && seat.comment === answer.comment;
      if (seat.verdict !== 'Pending' && seat.version !== replaces) {
        if (repeats) return { id: target, version: seat.version };
        refuse(
          'conflict',
          `You have ${seat.verdict.toLowerCase()} this since. Look at it again before you change that.`,
        );
      }

      const { version } = plan.approvals.update(seat.id, { ...answer, version: seat.version + 1 });
      if (repeats) return { id: target, version };

      const subject = 'title' in item ? about.deliverable(item) : about.decision(item);
      const earlier = seat.verdict === verdict ? {} : { verdict: seat.verdict };
      logChanges(plan, { ...subject, seat_id: plan.me.id }, earlier, { verdict, verdict_comment: answer.comment });
      const votes = votesAfterVerdict(approvals, plan.me.id, verdict);
      if ('title' in item) {
        if (verdict === 'Rejected') notify(plan, 'rejected', [item.owner_id], subject);
        judgeDeliverable(plan, item, votes);
      } else judgeDecision(plan, item, votes);
      return { id: target, version };
    },
  },
);

export const VERDICT_COMMANDS = [give] as const;
