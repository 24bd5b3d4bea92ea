// Verdicts, as deliverables and decisions share them.
import { without } from './lists.ts';
import type { Approval, Id, Verdict } from './model.ts';

type Vote = Pick<Approval, 'approver_id' | 'verdict'>;

/** What the verdicts make of an item, or null while they leave it in its working status. */
export function outcomeOf(verdicts: readonly Verdict[]): 'Approved' | 'Rejected' | null {
  if (verdicts.includes('Rejected')) return 'Rejected';
  return verdicts.length > 0 && verdicts.every((verdict) => verdict === 'Approved') ? 'Approved' : null;
}

export const approverIds = (approvals: readonly Vote[]): Id[] => approvals.map((seat) => seat.approver_id).sort();

export type Reseating<Seat extends Vote = Approval> = {
  added: Id[];
  dropped: Seat[];
  /** Verdicts that return to Pending. */
  reset: Seat[];
  cause: NonNullable<Approval['reset_cause']>;
  outcome: ReturnType<typeof outcomeOf>;
};

/** What an edit does to an item's approvers. */
export function reseat<Seat extends Vote>(
  approvals: readonly Seat[],
  nextIds: readonly Id[],
  substanceChanged: boolean,
): Reseating<Seat> {
  const kept = approvals.filter((seat) => nextIds.includes(seat.approver_id));
  const dropped = without(approvals, kept);
  const added = without(nextIds, approverIds(approvals));
  // Without the second cause, a lead could overturn a rejection by dropping its author.
  const resets = substanceChanged || dropped.some((seat) => seat.verdict === 'Rejected');
  const verdicts = [...kept.map((seat) => seat.verdict), ...added.map((): Verdict => 'Pending')];
  return {
    added,
    dropped,
    reset: resets ? kept.filter((seat) => seat.verdict !== 'Pending') : [],
    cause: substanceChanged ? 'edit' : 'rejecter_dropped',
    outcome: resets ? null : outcomeOf(verdicts),
  };
}
