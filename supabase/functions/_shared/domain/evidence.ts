// "Changed since rated": whether what a rater relied on has moved.
import type { Assertion, Deliverable, Seat, Seen } from './model.ts';

export type Evidence = Pick<Deliverable, 'id' | 'setbacks' | 'setback_at'>;
type Linking = Pick<Assertion, 'linked_deliverable_ids'>;
type Worded = Pick<Assertion, 'statement_version'>;
type Standing = Pick<Deliverable, 'target_date' | 'status'>;

export const isSetback = (before: Standing, after: Standing): boolean =>
  after.target_date > before.target_date ||
  (after.status !== before.status && (after.status === 'AtRisk' || after.status === 'Rejected'));

/** A rating rests on the deliverables linked to its assertion and to that assertion's parent. */
export function evidenceFor<E extends Evidence>(assertion: Linking, top: Linking, all: readonly E[]): E[] {
  const linked = new Set([...assertion.linked_deliverable_ids, ...top.linked_deliverable_ids]);
  return all.filter((deliverable) => linked.has(deliverable.id));
}

export const seenNow = (assertion: Worded, evidence: readonly Evidence[]): Seen => ({
  statement: assertion.statement_version,
  evidence: Object.fromEntries(evidence.map((deliverable) => [deliverable.id, deliverable.setbacks])),
});

/** What moved since a seat was rated, or null when nothing did. */
export function changedSinceRated<E extends Evidence>(
  { seen, updated_at }: Pick<Seat, 'seen' | 'updated_at'>,
  assertion: Worded,
  evidence: readonly E[],
): { statement: boolean; evidence: E[] } | null {
  if (!seen || !updated_at) return null;
  const statement = assertion.statement_version > seen.statement;
  const setBack = evidence.filter(({ id, setbacks, setback_at }) => {
    const setbacksSeen = seen.evidence[id];
    // A deliverable linked after the rating has no count to compare, so time decides.
    if (setbacksSeen === undefined) return setback_at !== null && Date.parse(setback_at) > Date.parse(updated_at);
    return setbacks > setbacksSeen;
  });
  return statement || setBack.length > 0 ? { statement, evidence: setBack } : null;
}
