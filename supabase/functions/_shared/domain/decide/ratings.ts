import { z } from 'zod/v3';
import { count, id, remarkFields, remarkProblem } from '../fields.ts';
import { RATINGS } from '../model.ts';
import { refuse } from '../refusal.ts';
import { mayRate } from '../seats.ts';
import { currentValues, updateAssertion } from './assertions.ts';
import { wordingRated } from './basisChanges.ts';
import { check, openMilestone, present } from './checks.ts';
import { command } from './define.ts';
import type { Planner } from './planner.ts';
import type { Rows } from './tables.ts';
import { about, notify } from './trail.ts';

/** The basis revision that the rater was shown. Work that 0.1.0 queued counts rewordings and setbacks apart. */
const seenSchema = z.union([count, z.object({ statement: count, evidence: z.record(id, count) }).strict()]);

/** Always a revision that the assertion has really had. */
function revisionSeen(plan: Planner, assertion: Rows['assertions'], seen: z.output<typeof seenSchema>): number {
  if (typeof seen === 'number') return Math.max(1, Math.min(seen, assertion.basis_revision));
  const missed = plan.basis_changes
    .where('assertion_id', assertion.id)
    .filter(({ revision }) => revision > seen.statement)
    .find(({ counted }) => !counted || Object.entries(counted).some(([item, n]) => (seen.evidence[item] ?? n) < n));
  return missed ? missed.revision - 1 : assertion.basis_revision;
}

/** `version` is that of the rater's own answer that this one replaces. */
const rate = command(
  'assertion.rate',
  {
    target: id,
    version: count,
    value: z.enum(RATINGS, { message: 'Choose an assessment' }),
    ...remarkFields.shape,
    seen: seenSchema,
  },
  {
    by: 'member',
    needs: () => ({ target: 'assertion' }),
    rule({ target, version: replaces, value, comment: typed, seen }, plan) {
      check(remarkProblem(value, typed));
      const { me } = plan;
      const assertion = plan.assertions.get(target);
      const mySeat = (): Rows['assessments'] | undefined =>
        plan.assessments.where('assertion_id', target).find((seat) => seat.membership_id === me.id);
      if (!mayRate(me, mySeat())) refuse('forbidden', 'This assertion is not assigned to you.');
      const milestone = openMilestone(plan, assertion.milestone_id);
      if (!mySeat()) {
        updateAssertion(plan, target, { assignee_ids: [...currentValues(plan, assertion).assignee_ids, me.id].sort() });
      }

      const seat = present(mySeat());
      if (seat.value && seat.version !== replaces) {
        const values = { value: seat.value, comment: seat.comment };
        refuse('conflict', 'You gave a newer answer on another device.', {
          theirs: { version: seat.version, values, by: null, at: seat.updated_at },
        });
      }

      const comment = typed || null;
      const basis_revision = revisionSeen(plan, assertion, seen);
      // The gate's revision only grows, so a seat that is taken away and given again never repeats a version.
      const version = Math.max(milestone.seats_revision, seat.version) + 1;
      const stamp = { user_id: me.user_id, updated_at: plan.now, version };
      plan.assessments.update(seat.id, { value, comment, basis_revision, asked_again: null, ...stamp });

      const { statement: title, ...detail } = wordingRated(plan, assertion, basis_revision);
      const subject = { ...about.assertion(assertion), title, seat_id: me.id };
      plan.log.push(
        { ...subject, changes: [['value', seat.value, value]], detail },
        { ...subject, changes: seat.comment || comment ? [['comment', seat.comment, comment]] : [] },
      );
      if (value === 'NotReady' && seat.value !== value) {
        notify(
          plan,
          'objection',
          plan.memberships.where('role', 'lead').map((lead) => lead.id),
          about.assertion(assertion),
        );
      }
      return { id: target, version };
    },
  },
);

export const RATING_COMMANDS = [rate] as const;
