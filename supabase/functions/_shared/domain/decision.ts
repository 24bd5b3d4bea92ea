import { approverIds, reseat, type Reseating } from './approvals.ts';
import { changedValues } from './changes.ts';
import { decisionFields, type DecisionValues, valuesOf } from './fields.ts';
import type { Approval, Day, Decision, DecisionStatus } from './model.ts';
import type { Refusal } from './refusal.ts';

const SUBSTANCE = ['question', 'options', 'chosen_option', 'rationale'];

type Choice = Pick<Decision, 'options' | 'chosen_option'>;

export const choiceProblem = ({ options, chosen_option }: Choice): Refusal | null =>
  chosen_option === null || options.includes(chosen_option)
    ? null
    : { kind: 'invalid', field: 'chosen_option', message: 'Choose one of the options' };

export const statusBeforeVerdicts = ({ chosen_option }: Choice): DecisionStatus =>
  chosen_option === null ? 'Open' : 'Proposed';

/** Approval fills a blank decision date. */
export const decisionDate = (date: Day | null, status: DecisionStatus, today: Day): Day | null =>
  date ?? (status === 'Approved' ? today : null);

export const decisionValues = (decision: Decision, approvals: readonly Approval[]): DecisionValues =>
  valuesOf(decisionFields, { ...decision, approver_ids: approverIds(approvals) });

export type DecisionEdit = { values: DecisionValues; status: DecisionStatus; seating: Reseating };

/** A decision after an edit. The server commits this, and the app previews it. */
export function editDecision(
  decision: Decision,
  approvals: readonly Approval[],
  changes: Partial<DecisionValues>,
): DecisionEdit {
  const start = decisionValues(decision, approvals);
  const changed = changedValues(start, changes);
  const values = { ...start, ...changed };
  const seating = reseat(
    approvals,
    values.approver_ids,
    SUBSTANCE.some((field) => field in changed),
  );
  return { values, seating, status: seating.outcome ?? statusBeforeVerdicts(values) };
}
