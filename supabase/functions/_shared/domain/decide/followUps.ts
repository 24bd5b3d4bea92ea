import { isAgainst } from '../consent.ts';
import { followUpFields, id } from '../fields.ts';
import { refuse } from '../refusal.ts';
import { liveMilestone, referencesIn } from './checks.ts';
import { command } from './define.ts';
import { createDeliverable } from './deliverables.ts';
import { about, logChanges } from './trail.ts';

/** Makes an ordinary deliverable from the objection or concern of the member `raised_by`. */
const create = command(
  'assertion.follow_up',
  { target: id, raised_by: id, fields: followUpFields },
  {
    by: 'lead',
    needs: ({ fields }) => ({ target: 'assertion', ...referencesIn(fields) }),
    rule({ target, raised_by, fields }, plan) {
      const assertion = plan.assertions.get(target);
      const { id: milestone_id } = liveMilestone(plan, assertion.milestone_id);
      const seat = plan.assessments.where('assertion_id', target).find((one) => one.membership_id === raised_by);
      if (!seat || !isAgainst(seat)) refuse('conflict', 'This objection or concern no longer stands.');

      const description = `${plan.memberships.get(raised_by).name}, on “${assertion.statement}”:\n${seat.comment}`;
      const plain = { planned_effort_h: 0, approver_ids: [], approval_guidance: '' };
      const deliverable = createDeliverable(plan, { ...fields, ...plain, description, milestone_id });
      const link = { milestone_id, assertion_id: target, membership_id: raised_by };
      plan.follow_ups.insert({ ...link, deliverable_id: deliverable.id, condition: null });
      logChanges(plan, { ...about.assertion(assertion), seat_id: raised_by }, {}, { follow_up: fields.title });
      return deliverable;
    },
  },
);

export const FOLLOW_UP_COMMANDS = [create] as const;
