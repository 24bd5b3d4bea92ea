// Verdicts, as deliverables and decisions share them.
import { without } from './lists.ts';
import type { Approval, FieldValues, GivenVerdict, Id, Timestamp } from './model.ts';

/** As much of an approval as decides an item's status. Lists carry no more. */
export type Vote = Pick<Approval, 'approver_id' | 'verdict'>;

/** What the verdicts make of an item, or null while they leave it in its working status. */
export function outcomeOf(votes: readonly Pick<Vote, 'verdict'>[]): GivenVerdict | null {
  if (votes.some(({ verdict }) => verdict === 'Rejected')) return 'Rejected';
  return votes.length > 0 && votes.every(({ verdict }) => verdict === 'Approved') ? 'Approved' : null;
}

export const approverIds = (votes: readonly Vote[]): Id[] => votes.map((vote) => vote.approver_id).sort();

/** The votes after an edit. */
export function votesAfterEdit(
  votes: readonly Vote[],
  substanceChanged: boolean,
  ids: readonly Id[] = approverIds(votes),
): Vote[] {
  // Without the second cause, a lead could overturn a rejection by dropping its author.
  const resets =
    substanceChanged || votes.some(({ approver_id, verdict }) => verdict === 'Rejected' && !ids.includes(approver_id));
  const standing = new Map(resets ? [] : votes.map(({ approver_id, verdict }) => [approver_id, verdict]));
  return ids.map((approver_id) => ({ approver_id, verdict: standing.get(approver_id) ?? 'Pending' }));
}

export const votesAfterVerdict = (votes: readonly Vote[], by: Id, given: GivenVerdict): Vote[] =>
  votes.map(({ approver_id, verdict }) => ({ approver_id, verdict: approver_id === by ? given : verdict }));

/** Those who are asked anew: added, or reset. */
export const newlyPending = (before: readonly Vote[], after: readonly Vote[]): Id[] =>
  without(pendingIds(after), pendingIds(before));

export const pendingIds = (votes: readonly Vote[]): Id[] =>
  approverIds(votes.filter(({ verdict }) => verdict === 'Pending'));

const PENDING = { verdict: 'Pending', comment: null, decided_at: null } as const;

/** The full approvals that go with the votes after an edit. A new one has its approver's id until it is stored. */
export function approvalsAfterEdit(
  approvals: readonly Approval[],
  { votes, substanceChanged }: { votes: readonly Vote[]; substanceChanged: boolean },
  at: Timestamp,
): Approval[] {
  const seats = new Map(approvals.map((seat) => [seat.approver_id, seat]));
  return votes.map(({ approver_id, verdict }) => {
    const seat = seats.get(approver_id);
    if (!seat) {
      return {
        id: approver_id,
        approver_id,
        ...PENDING,
        last_verdict: null,
        reset_at: null,
        reset_cause: null,
        version: 0,
      };
    }
    if (seat.verdict === verdict) return seat;
    return { ...seat, ...PENDING, reset_at: at, reset_cause: substanceChanged ? 'edit' : 'rejecter_dropped' };
  });
}

/** What a verdict writes to its seat. `values` are the item's as the approver saw them. */
export function verdictGiven(
  { verdict, comment: typed }: { verdict: GivenVerdict; comment: string },
  { approver_ids: _approvers, ...values }: FieldValues,
  at: Timestamp,
): Omit<Approval, 'id' | 'approver_id' | 'version'> {
  const comment = typed || null;
  const last_verdict = { verdict, comment, at, values };
  return { verdict, comment, decided_at: at, last_verdict, reset_at: null, reset_cause: null };
}
