import { approverIds, outcomeOf, type Vote, votesAfterEdit } from './approvals.ts';
import { changedValues } from './changes.ts';
import { addDays } from './days.ts';
import { commitmentFields, deliverableFields, type DeliverableValues, valuesOf } from './fields.ts';
import type { Activity, Day, Deliverable, DeliverableStatus, Membership, WorkingStatus } from './model.ts';
import type { Refusal } from './refusal.ts';

type Me = Pick<Membership, 'id' | 'role'>;
type Owned = Pick<Deliverable, 'owner_id'>;
export type Progress = Pick<Deliverable, 'status' | 'working_status' | 'pct_complete'>;

/** What was promised. With the commitment, it is what approvers vouch for. */
const PROMISE = ['title', 'description', 'approval_guidance'];

export const isCommitmentField = (field: string): boolean => field in commitmentFields.shape;

export const mayEditCommitment = (me: Me, deliverable: Owned): boolean =>
  me.role === 'lead' || me.id === deliverable.owner_id;

export const mayUpdateActivity = (me: Me, deliverable: Owned, activity: Pick<Activity, 'responsible_id'>): boolean =>
  mayEditCommitment(me, deliverable) || me.id === activity.responsible_id;

/** For a deliverable or an activity. */
export const isFinished = ({
  status,
  pct_complete,
}: {
  status: string | null;
  pct_complete?: number | null;
}): boolean => status === 'Done' || status === 'Complete' || (status === 'Approved' && pct_complete === 100);

/** Checked only for a date that is being set, so that old items stay editable. */
export const targetDateProblem = (targetDate: Day | undefined, today: Day): Refusal | null =>
  targetDate !== undefined && targetDate < addDays(today, -365)
    ? { kind: 'invalid', field: 'target_date', message: 'Pick a date no more than 365 days ago' }
    : null;

export const activityDatesProblem = (dates: Pick<Activity, 'start_date' | 'end_date'>): Refusal | null =>
  dates.end_date < dates.start_date
    ? { kind: 'invalid', field: 'end_date', message: 'The end date must be on or after the start date' }
    : null;

/** Work on a Rejected item resumes as InProgress. */
const resumedStatus = ({ status, working_status }: Progress): WorkingStatus =>
  status === 'Rejected' ? 'InProgress' : working_status;

/** Setting Complete forces 100%. A lower figure for an item that stays Complete would be lost, so it is refused. */
export const percentProblem = (item: Progress, changes: Partial<DeliverableValues>): Refusal | null =>
  !changes.working_status && resumedStatus(item) === 'Complete' && (changes.pct_complete ?? 100) < 100
    ? { kind: 'invalid', field: 'working_status', message: 'Complete means 100%. Choose another status to save less.' }
    : null;

export const deliverableStatus = (item: Pick<Progress, 'working_status'>, votes: readonly Vote[]): DeliverableStatus =>
  outcomeOf(votes) ?? item.working_status;

/** The editable values as they are stored. */
export const storedValues = (deliverable: Deliverable, votes: readonly Vote[]): DeliverableValues =>
  valuesOf(deliverableFields, { ...deliverable, approver_ids: approverIds(votes) });

/** The values that an edit starts from. */
export const deliverableValues = (deliverable: Deliverable, votes: readonly Vote[]): DeliverableValues => ({
  ...storedValues(deliverable, votes),
  working_status: resumedStatus(deliverable),
});

/** An item and its votes after an edit. */
export type Edited<Item> = { item: Item; votes: Vote[]; substanceChanged: boolean };

/** The server commits this, and the app previews it, also on a list's short copy of the item. */
export function editDeliverable<Item extends Progress>(
  item: Item,
  votesBefore: readonly Vote[],
  { approver_ids, ...changes }: Partial<DeliverableValues>,
): Edited<Item> {
  const working_status = changes.working_status ?? resumedStatus(item);
  const pct_complete = working_status === 'Complete' ? 100 : changes.pct_complete;
  // On a Rejected item, a status is news when it differs from the stored one or from the one that the form shows.
  const changed = {
    ...changedValues(item, { ...changes, pct_complete }),
    ...changedValues({ working_status: resumedStatus(item) }, { working_status }),
  };
  const committed = Object.keys(changed).some(isCommitmentField);
  const substanceChanged = committed || PROMISE.some((field) => field in changed);
  const votes = votesAfterEdit(votesBefore, substanceChanged, approver_ids);
  const next = { ...item, ...changed, ...(committed && { working_status }) };
  return { item: { ...next, status: deliverableStatus(next, votes) }, votes, substanceChanged };
}
