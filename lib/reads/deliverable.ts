import { editDeliverable } from '@domain/deliverable';
import type { Activity, Deliverable } from '@domain/model';
import { withComment } from './comments';
import { edited, edits, type Overlay, type Queueable, timeOf } from './parts';
import { reseated, type Review } from './review';

export type DeliverableRead = Review & { deliverable: Queueable<Deliverable>; activities: Queueable<Activity>[] };

export const overlayDeliverable: Overlay<DeliverableRead> = (data, change) => {
  const { deliverable, approvals } = data;
  if (change.work.type === 'deliverable.update' && edits(change, deliverable)) {
    const { values, status, seating } = editDeliverable(deliverable, approvals, change.work.changes);
    return {
      ...data,
      deliverable: edited(deliverable, change, { ...values, status }),
      approvals: reseated(approvals, seating, timeOf(change)),
    };
  }
  return {
    ...data,
    activities: data.activities.map((activity) => edited(activity, change)),
    comments: withComment(data.comments, deliverable.id, change),
  };
};
