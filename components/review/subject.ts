import { changedValues } from '@domain/changes';
import { decisionValues } from '@domain/decision';
import { storedValues } from '@domain/deliverable';
import type { ApprovableType, Approval, Decision, Deliverable, FieldValues } from '@domain/model';
import { type FieldName, inFieldOrder } from '@/constants/fields';
import type { DecisionRead } from '@/lib/reads/decision';
import type { DeliverableRead } from '@/lib/reads/deliverable';
import type { Queueable } from '@/lib/reads/parts';
import type { Review } from '@/lib/reads/review';

/** A deliverable or a decision, as the parts that they share see it. */
export type Subject = Review & {
  type: ApprovableType;
  item: Queueable<Deliverable | Decision>;
  title: string;
  values: FieldValues;
  /** The viewer's seat among the approvers. */
  mine: Approval | undefined;
};

export function subjectOf(data: DeliverableRead | DecisionRead): Subject {
  const { approvals, program } = data;
  const mine = approvals.find((seat) => seat.approver_id === program.me.id);
  if ('decision' in data) {
    const item = data.decision;
    return {
      ...data,
      mine,
      item,
      type: 'decision',
      title: item.question,
      values: { ...decisionValues(item, approvals), ...(item.dated_by_approval && { decision_date: null }) },
    };
  }
  const item = data.deliverable;
  return { ...data, mine, item, type: 'deliverable', title: item.title, values: storedValues(item, approvals) };
}

/** The fields that differ from what someone saw. A decision date that approval fills or clears is no news. */
export const changedSince = (seen: FieldValues, now: FieldValues): FieldName[] =>
  inFieldOrder(Object.keys(changedValues(now, seen))).filter(
    (field) => field !== 'decision_date' || now[field] !== null,
  );
