import { id } from '../fields.ts';
import { handOver, handOverFields, type Holding } from '../handOver.ts';
import type { Id } from '../model.ts';
import { refuse } from '../refusal.ts';
import { hasLeft } from '../seats.ts';
import { updateActivity } from './activities.ts';
import { updateAssertion } from './assertions.ts';
import { present } from './checks.ts';
import { updateDecision } from './decisions.ts';
import { command } from './define.ts';
import { updateDeliverable } from './deliverables.ts';
import type { Planner } from './planner.ts';

function move(plan: Planner, { role, item_type, item_id, seated }: Holding, to: Id): void {
  const holders = [...seated, to].sort();
  if (item_type === 'assertion') updateAssertion(plan, item_id, { assignee_ids: holders });
  else if (item_type === 'activity') updateActivity(plan, item_id, { responsible_id: to });
  else if (item_type === 'decision') updateDecision(plan, item_id, { approver_ids: holders });
  else updateDeliverable(plan, item_id, role === 'owner' ? { owner_id: to } : { approver_ids: holders });
}

const give = command(
  'member.hand_over',
  { target: id, ...handOverFields.shape },
  {
    by: 'lead',
    needs: ({ receiver_id, milestone_id }) => ({
      target: 'membership',
      holdings: true,
      memberships: [receiver_id],
      milestones: milestone_id ? [milestone_id] : [],
    }),
    rule(terms, plan) {
      const receiver = plan.memberships.find(terms.receiver_id);
      if (!receiver || hasLeft(receiver) || receiver.id === terms.target) {
        refuse('invalid', 'Choose another member of this program, or someone invited to it', { field: 'receiver_id' });
      }
      for (const holding of handOver(present(plan.holdings), terms).moved) move(plan, holding, receiver.id);
      return plan.memberships.get(terms.target);
    },
  },
);

export const HAND_OVER_COMMANDS = [give] as const;
