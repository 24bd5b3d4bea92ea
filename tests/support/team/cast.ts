// The people of a simulated program, and what they work on.
import { FIELDS } from '@/dev/fields';

export const NAMES = ['lead', 'owner', 'sponsor', 'controller', 'trainer', 'tester'];
export const APPROVERS = ['sponsor', 'controller'];
export const RATERS = ['trainer', 'tester'];

/** Makes a gate with an assertion, which has a deliverable and a decision as its evidence. `run` acts as the lead. */
export async function newItems(run, program, seats) {
  const add = async (kind, target, given) =>
    (await run({ type: `${kind}.create`, target, fields: { ...FIELDS[kind], ...given } })).id;
  const milestone = await add('milestone', program, {});
  const reviewed = { milestone_id: milestone, approver_ids: APPROVERS.map((name) => seats[name]).sort() };
  const deliverable = await add('deliverable', program, { ...reviewed, owner_id: seats.owner });
  const decision = await add('decision', program, reviewed);
  const assertion = await add('assertion', milestone, {
    assignee_ids: RATERS.map((name) => seats[name]).sort(),
    linked_deliverable_ids: [deliverable],
    linked_decision_ids: [decision],
  });
  return { program, milestone, deliverable, decision, assertion };
}
