import { approverIds, outcomeOf, type Vote, votesAfterEdit } from './approvals.ts';
import { changedValues } from './changes.ts';
import type { Edited } from './deliverable.ts';
import { decisionFields, type DecisionValues, valuesOf } from './fields.ts';
import type { Day, Decision, DecisionStatus } from './model.ts';
import type { Refusal } from './refusal.ts';

const SUBSTANCE = ['question', 'options', 'chosen_option', 'rationale', 'approval_guidance'];

type Chosen = Pick<Decision, 'chosen_option' | 'status'>;
type Dated = Pick<Decision, 'decision_date' | 'dated_by_approval'>;

export const choiceProblem = ({
  options,
  chosen_option,
}: Pick<Decision, 'options' | 'chosen_option'>): Refusal | null =>
  chosen_option === null || options.includes(chosen_option)
    ? null
    : { kind: 'invalid', field: 'chosen_option', message: 'Choose one of the options' };

export const decisionStatus = (item: Pick<Chosen, 'chosen_option'>, votes: readonly Vote[]): DecisionStatus =>
  item.chosen_option === null ? 'Open' : (outcomeOf(votes) ?? 'Proposed');

/** Approval fills a blank decision date, and takes it along when it goes. A date that someone typed stays. */
export function dateAfter(before: Decision, after: Decision, today: Day): Dated {
  const typed = after.decision_date !== before.decision_date || !before.dated_by_approval ? after.decision_date : null;
  if (typed !== null || after.status !== 'Approved') return { decision_date: typed, dated_by_approval: false };
  const stillHolds = before.status === 'Approved' && before.dated_by_approval;
  return { decision_date: stillHolds ? before.decision_date : today, dated_by_approval: true };
}

export const decisionValues = (decision: Decision, votes: readonly Vote[]): DecisionValues =>
  valuesOf(decisionFields, { ...decision, approver_ids: approverIds(votes) });

/** The server commits this, and the app previews it, also on a list's short copy of the item. */
export function editDecision<Item extends Chosen>(
  item: Item,
  votesBefore: readonly Vote[],
  { approver_ids, ...changes }: Partial<DecisionValues>,
): Edited<Item> {
  const changed = changedValues(item, changes);
  const substanceChanged = SUBSTANCE.some((field) => field in changed);
  const votes = votesAfterEdit(votesBefore, substanceChanged, approver_ids);
  const next = { ...item, ...changed };
  return { item: { ...next, status: decisionStatus(next, votes) }, votes, substanceChanged };
}
