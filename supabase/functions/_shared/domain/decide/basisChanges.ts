// Keeps each change to what ratings rest on, which marks the earlier ratings as changed since rated.
import { type Shift, type Wording, wordingAt } from '../basis.ts';
import type { ApprovableType, Id } from '../model.ts';
import type { Planner } from './planner.ts';
import type { Rows } from './tables.ts';

export function shiftBasis(plan: Planner, assertions: readonly Id[], shifts: readonly Shift[]): void {
  for (const assertion_id of new Set(assertions)) {
    for (const shift of shifts) {
      const revision = plan.assertions.get(assertion_id).basis_revision + 1;
      plan.assertions.update(assertion_id, { basis_revision: revision });
      plan.basis_changes.insert({ ...shift, assertion_id, revision, counted: null });
    }
  }
}

export const subIdsOf = (plan: Planner, id: Id): Id[] =>
  plan.assertions.where('parent_assertion_id', id).map((sub) => sub.id);

/** For every assertion that has this item as evidence, itself or through its parent. */
export function shiftDependants(plan: Planner, type: ApprovableType, id: Id, shifts: readonly Shift[]): void {
  const linking = plan.assertion_links.where(`${type}_id`, id).map((link) => link.assertion_id);
  shiftBasis(plan, [...linking, ...linking.flatMap((parent) => subIdsOf(plan, parent))], shifts);
}

export const wordingRated = (plan: Planner, assertion: Rows['assertions'], revision: number): Wording =>
  wordingAt(
    revision,
    assertion,
    plan.assertions.find(assertion.parent_assertion_id),
    plan.basis_changes.where('assertion_id', assertion.id),
  );
