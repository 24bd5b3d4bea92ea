import { approverIds, reseat, type Reseating } from './approvals.ts';
import { changedValues } from './changes.ts';
import { addDays } from './days.ts';
import { commitmentFields, deliverableFields, type DeliverableValues, valuesOf } from './fields.ts';
import type { Activity, Approval, Day, Deliverable, DeliverableStatus, Membership, WorkingStatus } from './model.ts';
import type { Refusal } from './refusal.ts';

type Me = Pick<Membership, 'id' | 'role'>;
type Owned = Pick<Deliverable, 'owner_id'>;

export const isCommitmentField = (field: string): boolean => field in commitmentFields.shape;

export const mayEditCommitment = (me: Me, deliverable: Owned): boolean =>
  me.role === 'lead' || me.id === deliverable.owner_id;

export const mayUpdateActivity = (me: Me, deliverable: Owned, activity: Pick<Activity, 'responsible_id'>): boolean =>
  mayEditCommitment(me, deliverable) || me.id === activity.responsible_id;

/** Checked only for a date that is being set, so that old items stay editable. */
export const targetDateProblem = (targetDate: Day | undefined, today: Day): Refusal | null =>
  targetDate !== undefined && targetDate < addDays(today, -365)
    ? { kind: 'invalid', field: 'target_date', message: 'Pick a date no more than 365 days ago' }
    : null;

export const activityDatesProblem = (dates: Pick<Activity, 'start_date' | 'end_date'>): Refusal | null =>
  dates.end_date < dates.start_date
    ? { kind: 'invalid', field: 'end_date', message: 'The end date must be on or after the start date' }
    : null;

type Progress = Pick<Deliverable, 'status' | 'working_status' | 'pct_complete'>;

/** Work on a Rejected item resumes as InProgress. */
const resumedStatus = ({ status, working_status }: Progress): WorkingStatus =>
  status === 'Rejected' ? 'InProgress' : working_status;

/** How far along an item is after a change to its commitment, which leaves no verdict standing. */
export function progressAfter(item: Progress, changes: Partial<DeliverableValues>): Progress {
  const { status, pct_complete } = item;
  if (!Object.keys(changes).some(isCommitmentField))
    return { status, working_status: item.working_status, pct_complete };
  const next = changes.working_status ?? resumedStatus(item);
  return {
    status: next,
    working_status: next,
    pct_complete: next === 'Complete' ? 100 : (changes.pct_complete ?? pct_complete),
  };
}

/** The editable values as they are stored. */
export const storedValues = (deliverable: Deliverable, approvals: readonly Approval[]): DeliverableValues =>
  valuesOf(deliverableFields, { ...deliverable, approver_ids: approverIds(approvals) });

/** The values that an edit starts from. */
export const deliverableValues = (deliverable: Deliverable, approvals: readonly Approval[]): DeliverableValues => ({
  ...storedValues(deliverable, approvals),
  working_status: resumedStatus(deliverable),
});

export type DeliverableEdit = { values: DeliverableValues; status: DeliverableStatus; seating: Reseating };

/** A deliverable after an edit. The server commits this, and the app previews it. */
export function editDeliverable(
  deliverable: Deliverable,
  approvals: readonly Approval[],
  changes: Partial<DeliverableValues>,
): DeliverableEdit {
  const start = deliverableValues(deliverable, approvals);
  const { pct_complete } = progressAfter(deliverable, changes);
  const changed = changedValues(start, { ...changes, pct_complete });
  const values = { ...start, ...changed, working_status: progressAfter(deliverable, changed).working_status };
  const seating = reseat(approvals, values.approver_ids, Object.keys(changed).some(isCommitmentField));
  return { values, seating, status: seating.outcome ?? values.working_status };
}
