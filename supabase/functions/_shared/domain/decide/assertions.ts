import { assertionShifts } from '../basis.ts';
import { changedValues, isEmpty } from '../changes.ts';
import { assertionFields, type AssertionValues, count, id, MAX_SEATS } from '../fields.ts';
import { assertionValues } from '../gate.ts';
import { without } from '../lists.ts';
import type { Id } from '../model.ts';
import { refuse } from '../refusal.ts';
import { unratedSeat } from '../seats.ts';
import { shiftBasis, subIdsOf } from './basisChanges.ts';
import { openMilestone, referencesIn, requireKnown, requireVersion } from './checks.ts';
import { command } from './define.ts';
import type { Planner } from './planner.ts';
import type { Rows } from './tables.ts';
import { about, logChanges, logCreation, logDeletion, notify } from './trail.ts';

type Assertion = Rows['assertions'];
type Lists = Pick<AssertionValues, 'assignee_ids' | 'linked_deliverable_ids' | 'linked_decision_ids'>;

export const NO_LISTS: Lists = { assignee_ids: [], linked_deliverable_ids: [], linked_decision_ids: [] };

export function currentValues(plan: Planner, assertion: Assertion): AssertionValues {
  const links = plan.assertion_links.where('assertion_id', assertion.id);
  const linked_deliverable_ids = links.flatMap((link) => link.deliverable_id ?? []).sort();
  const linked_decision_ids = links.flatMap((link) => link.decision_id ?? []).sort();
  const seats = plan.assessments.where('assertion_id', assertion.id);
  return assertionValues({ ...assertion, linked_deliverable_ids, linked_decision_ids }, seats);
}

function saveLists(plan: Planner, assertion: Assertion, before: Lists, values: Lists): void {
  const { id: assertion_id, milestone_id } = assertion;
  const { assignee_ids, linked_deliverable_ids, linked_decision_ids } = values;
  const after = { assignee_ids, linked_deliverable_ids, linked_decision_ids };
  requireKnown(plan, before, after);
  if (assignee_ids.length > MAX_SEATS)
    refuse('invalid', `An assertion has at most ${MAX_SEATS} assignees`, { field: 'assignee_ids' });
  if (linked_deliverable_ids.length + linked_decision_ids.length > MAX_SEATS) {
    refuse('invalid', `Link at most ${MAX_SEATS} items`, { field: 'linked_deliverable_ids' });
  }

  const { assessments: seats, assertion_links: links } = plan;
  const seated = without(assignee_ids, before.assignee_ids);
  seats.remove(seats.where('assertion_id', assertion_id).filter((seat) => !assignee_ids.includes(seat.membership_id)));
  for (const member of seated) seats.insert({ ...unratedSeat(assertion_id, member), milestone_id, user_id: null });

  for (const type of ['deliverable', 'decision'] as const) {
    const [was, is] = [before[`linked_${type}_ids`], after[`linked_${type}_ids`]];
    const unlinked: (Id | null)[] = without(was, is);
    links.remove(links.where('assertion_id', assertion_id).filter((link) => unlinked.includes(link[`${type}_id`])));
    for (const item of without(is, was)) {
      links.insert({ assertion_id, deliverable_id: null, decision_id: null, [`${type}_id`]: item });
    }
  }
  logChanges(plan, about.assertion(assertion), before, after);
  notify(plan, 'assignment', seated, about.assertion(assertion));
}

export function createAssertion(
  plan: Planner,
  gate: Id,
  parent: Assertion | null,
  { reference = '', ...fields }: AssertionValues & { reference?: string },
): Assertion {
  openMilestone(plan, gate);
  if (parent?.parent_assertion_id) refuse('invalid', 'A sub-assertion cannot have sub-assertions of its own.');
  const wording = { statement: fields.statement, guidance: fields.guidance };
  const place = { milestone_id: gate, parent_assertion_id: parent?.id ?? null, reference };
  const assertion = plan.assertions.insert({ ...wording, ...place, basis_revision: 1, version: 1 });
  logCreation(plan, about.assertion(assertion), wording);
  saveLists(plan, assertion, NO_LISTS, fields);
  return assertion;
}

/** Needs the assertion's family loaded, unless only its assignees change. */
export function updateAssertion(plan: Planner, target: Id, given: Partial<AssertionValues>): Assertion {
  const assertion = plan.assertions.get(target);
  openMilestone(plan, assertion.milestone_id);
  const before = currentValues(plan, assertion);
  const changes = changedValues(before, given);
  if (isEmpty(changes)) return assertion;

  const after = { ...before, ...changes };
  const { own, subs } = assertionShifts(before, after, (type, item) =>
    type === 'deliverable' ? plan.deliverables.get(item).title : plan.decisions.get(item).question,
  );
  shiftBasis(plan, [target], own);
  shiftBasis(plan, subIdsOf(plan, target), subs);

  const wording = { statement: after.statement, guidance: after.guidance };
  const updated = plan.assertions.update(target, { ...wording, version: assertion.version + 1 });
  logChanges(plan, about.assertion(updated), before, wording);
  saveLists(plan, updated, before, after);
  return updated;
}

const create = command(
  'assertion.create',
  { target: id, fields: assertionFields },
  {
    by: 'lead',
    needs: ({ fields }) => ({ target: 'milestone', ...referencesIn(fields) }),
    rule: ({ target, fields }, plan) => createAssertion(plan, target, null, fields),
  },
);

const createSub = command(
  'assertion.create_sub',
  { target: id, fields: assertionFields },
  {
    by: 'lead',
    needs: ({ fields }) => ({ target: 'assertion', ...referencesIn(fields) }),
    rule({ target, fields }, plan) {
      const parent = plan.assertions.get(target);
      return createAssertion(plan, parent.milestone_id, parent, fields);
    },
  },
);

const update = command(
  'assertion.update',
  { target: id, version: count, changes: assertionFields.partial() },
  {
    by: 'lead',
    needs: ({ changes }) => ({ target: 'assertion', family: true, ...referencesIn(changes) }),
    rule({ target, version, changes }, plan) {
      const assertion = plan.assertions.get(target);
      openMilestone(plan, assertion.milestone_id);
      requireVersion(plan, version, assertion.version, currentValues(plan, assertion));
      return updateAssertion(plan, target, changes);
    },
  },
);

const remove = command(
  'assertion.delete',
  { target: id },
  {
    by: 'lead',
    needs: () => ({ target: 'assertion', family: true }),
    rule({ target }, plan) {
      const top = plan.assertions.get(target);
      openMilestone(plan, top.milestone_id);
      for (const assertion of [top, ...plan.assertions.where('parent_assertion_id', target)]) {
        plan.assessments.remove(plan.assessments.where('assertion_id', assertion.id));
        plan.assertions.remove([assertion]);
        logDeletion(plan, about.assertion(assertion));
      }
      return top;
    },
  },
);

export const ASSERTION_COMMANDS = [create, createSub, update, remove] as const;
