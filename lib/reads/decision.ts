import type { z } from 'zod/v3';
import { approvalsAfterEdit } from '@domain/approvals';
import { dayIn } from '@domain/days';
import { dateAfter, decisionStatus, decisionValues, editDecision } from '@domain/decision';
import { type Decision, decisionSchema } from '@domain/model';
import { withComment } from './comments';
import { edited, edits, type Overlay, overlayMilestoneRow, timeOf } from './overlay';
import { QUEUEABLE } from './parts';
import { reviewSchema, verdictOn, withVerdict } from './review';

export const decisionReadSchema = reviewSchema.extend({ decision: decisionSchema.extend(QUEUEABLE) });

export type DecisionRead = z.output<typeof decisionReadSchema>;

export const overlayDecision: Overlay<DecisionRead> = (data, change) => {
  const { decision, approvals, milestone, program } = data;
  const dated = (next: Decision): Decision => ({
    ...next,
    ...dateAfter(decision, next, dayIn(program.time_zone, change.at)),
  });
  if (change.work.type === 'decision.update' && edits(change, decision)) {
    const edit = editDecision(decision, approvals, change.work.changes);
    return {
      ...data,
      decision: edited(decision, change, dated(edit.item)),
      approvals: approvalsAfterEdit(approvals, edit, timeOf(change)),
    };
  }
  if (verdictOn(decision, change)) {
    const judged = withVerdict(approvals, decision, decisionValues(decision, approvals), change);
    return { ...data, approvals: judged, decision: dated({ ...decision, status: decisionStatus(decision, judged) }) };
  }
  return {
    ...data,
    milestone: milestone && overlayMilestoneRow(milestone, change),
    comments: withComment(data.comments, decision.id, change),
  };
};
