import { z } from 'zod/v3';
import { approvalsAfterEdit } from '@domain/approvals';
import { deliverableStatus, editDeliverable, storedValues } from '@domain/deliverable';
import { activitySchema, deliverableSchema } from '@domain/model';
import { withComment } from './comments';
import { edited, edits, type Overlay, overlayMilestoneRow, timeOf, withoutDeleted } from './overlay';
import { QUEUEABLE } from './parts';
import { reviewSchema, verdictOn, withVerdict } from './review';

export const deliverableReadSchema = reviewSchema.extend({
  deliverable: deliverableSchema.extend(QUEUEABLE),
  activities: z.array(activitySchema.extend(QUEUEABLE)),
});

export type DeliverableRead = z.output<typeof deliverableReadSchema>;

export const overlayDeliverable: Overlay<DeliverableRead> = (data, change) => {
  const { deliverable, approvals, milestone } = data;
  if (change.work.type === 'deliverable.update' && edits(change, deliverable)) {
    const edit = editDeliverable(deliverable, approvals, change.work.changes);
    return {
      ...data,
      deliverable: edited(deliverable, change, edit.item),
      approvals: approvalsAfterEdit(approvals, edit, timeOf(change)),
    };
  }
  if (verdictOn(deliverable, change)) {
    const judged = withVerdict(approvals, deliverable, storedValues(deliverable, approvals), change);
    return {
      ...data,
      approvals: judged,
      deliverable: { ...deliverable, status: deliverableStatus(deliverable, judged) },
    };
  }
  return {
    ...data,
    milestone: milestone && overlayMilestoneRow(milestone, change),
    activities: withoutDeleted(data.activities, change).map((activity) => edited(activity, change)),
    comments: withComment(data.comments, deliverable.id, change),
  };
};
