// What the details of a deliverable and of a decision have in common.
import { z } from 'zod/v3';
import { verdictGiven } from '@domain/approvals';
import type { CommandOf } from '@domain/commands';
import {
  type Approval,
  approvalSchema,
  assertionSchema,
  type FieldValues,
  type Id,
  peopleSchema,
  setAsideSchema,
} from '@domain/model';
import { commentsSchema } from './comments';
import { historySchema } from './history';
import { type Change, timeOf } from './overlay';
import { milestoneRowSchema, programFrameSchema } from './parts';

export const reviewSchema = z.object({
  program: programFrameSchema,
  milestone: milestoneRowSchema.nullable(),
  approvals: z.array(approvalSchema),
  people: peopleSchema,
  /** The gates that the item belonged to when its verdicts were given. */
  earlier_gates: z.record(z.object({ name: z.string() })).default({}),
  set_aside: z.array(setAsideSchema).default([]),
  evidence_for: z.array(
    assertionSchema
      .pick({ id: true, parent_assertion_id: true, statement: true })
      .extend({ milestone_name: z.string() }),
  ),
  comments: commentsSchema,
  history: historySchema,
});

export type Review = z.output<typeof reviewSchema>;

/** The verdict that a change gives on this very version of an item. */
export function verdictOn(
  item: { id: Id; version: number },
  { work, by }: Change,
): (CommandOf<'approval.decide'> & { by: Id }) | null {
  return work.type === 'approval.decide' && by && work.target === item.id && work.version === item.version
    ? { ...work, by }
    : null;
}

export function withVerdict(
  approvals: Approval[],
  item: { id: Id; version: number },
  values: FieldValues,
  change: Change,
): Approval[] {
  const given = verdictOn(item, change);
  const version = change.version ?? 0;
  return approvals.map((seat) =>
    seat.approver_id === given?.by && seat.version < version
      ? { ...seat, ...verdictGiven(given, values, timeOf(change)), version }
      : seat,
  );
}
