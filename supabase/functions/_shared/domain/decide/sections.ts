// Commands over several assertions of one gate.
import { z } from 'zod/v3';
import { id, idSet } from '../fields.ts';
import { without } from '../lists.ts';
import { refuse } from '../refusal.ts';
import { currentValues, updateAssertion } from './assertions.ts';
import { openMilestone, present, referencesIn } from './checks.ts';
import { command } from './define.ts';

/** Gives people a seat on each sub-assertion, or on the assertion itself when it has none. Nobody loses one. */
const assign = command(
  'assertion.assign_section',
  { target: id, assignee_ids: idSet },
  {
    by: 'lead',
    needs: ({ assignee_ids }) => ({ target: 'assertion', family: true, ...referencesIn({ assignee_ids }) }),
    rule({ target, assignee_ids }, plan) {
      const subs = plan.assertions.where('parent_assertion_id', target);
      for (const assertion of subs.length > 0 ? subs : [plan.assertions.get(target)]) {
        const seated = currentValues(plan, assertion).assignee_ids;
        updateAssertion(plan, assertion.id, { assignee_ids: [...new Set([...seated, ...assignee_ids])].sort() });
      }
      return plan.assertions.get(target);
    },
  },
);

/**
 * `assertion_ids` are all the top-level assertions, or all the sub-assertions of one, in their new order. `seen` is the
 * order that the lead started from.
 */
const reorder = command(
  'milestone.reorder',
  { target: id, assertion_ids: z.array(id).min(1), seen: z.array(id).optional() },
  {
    by: 'lead',
    needs: ({ assertion_ids }) => ({ target: 'milestone', gate: true, assertions: assertion_ids }),
    rule({ target, assertion_ids, seen = [] }, plan) {
      const gate = openMilestone(plan, target);
      const first = plan.assertions.find(assertion_ids[0]);
      const siblings = first ? plan.assertions.where('parent_assertion_id', first.parent_assertion_id) : [];
      if (
        siblings.length !== assertion_ids.length ||
        without(
          siblings.map((one) => one.id),
          assertion_ids,
        ).length > 0
      ) {
        refuse('conflict', 'Someone added or deleted an assertion here meanwhile. Check the order, then save again.');
      }
      const places = new Map(siblings.map((one, index) => [one.id, index]));
      if (seen.flatMap((one) => places.get(one) ?? []).some((place, index, all) => place < (all[index - 1] ?? 0)))
        refuse('conflict', 'Someone else reordered these meanwhile. Save again to replace their order with yours.');
      for (const [index, assertion] of assertion_ids.entries())
        plan.assertions.update(assertion, { position: present(siblings[index]).position });
      return gate;
    },
  },
);

export const SECTION_COMMANDS = [assign, reorder] as const;
