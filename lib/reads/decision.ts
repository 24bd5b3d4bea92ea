import { editDecision } from '@domain/decision';
import type { Decision } from '@domain/model';
import { withComment } from './comments';
import { edited, edits, type Overlay, type Queueable, timeOf } from './parts';
import { reseated, type Review } from './review';

export type DecisionRead = Review & { decision: Queueable<Decision> };

export const overlayDecision: Overlay<DecisionRead> = (data, change) => {
  const { decision, approvals } = data;
  if (change.work.type !== 'decision.update' || !edits(change, decision)) {
    return { ...data, comments: withComment(data.comments, decision.id, change) };
  }
  const { values, status, seating } = editDecision(decision, approvals, change.work.changes);
  return {
    ...data,
    decision: edited(decision, change, { ...values, status }),
    approvals: reseated(approvals, seating, timeOf(change)),
  };
};
