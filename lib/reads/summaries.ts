// The short copies of deliverables and decisions that lists hold. With their votes, the full rules apply to them too.
import type { z } from 'zod/v3';
import { type Vote, votesAfterVerdict } from '@domain/approvals';
import { decisionStatus, editDecision } from '@domain/decision';
import { deliverableStatus, editDeliverable, type Progress } from '@domain/deliverable';
import { type Decision, decisionSchema, deliverableSchema, type Id } from '@domain/model';
import { type Change, edited, edits } from './overlay';
import { QUEUEABLE, votesSchema } from './parts';
import { verdictOn } from './review';

export const deliverableSummarySchema = deliverableSchema
  .pick({
    id: true,
    title: true,
    owner_id: true,
    baseline_date: true,
    target_date: true,
    status: true,
    working_status: true,
    pct_complete: true,
    version: true,
  })
  .partial({ baseline_date: true })
  .extend({ votes: votesSchema, ...QUEUEABLE });

export const decisionSummarySchema = decisionSchema
  .pick({ id: true, question: true, chosen_option: true, status: true, version: true })
  .extend({ votes: votesSchema, ...QUEUEABLE });

export type DeliverableSummary = z.output<typeof deliverableSummarySchema>;

type Voted = { id: Id; version: number; votes: Vote[] };

export function overlayDeliverableSummary<Row extends Voted & Progress>(row: Row, change: Change): Row {
  if (change.work.type === 'deliverable.update' && edits(change, row)) {
    const { item, votes } = editDeliverable(row, row.votes, change.work.changes);
    return edited(row, change, { ...item, votes });
  }
  const given = verdictOn(row, change);
  const votes = given && votesAfterVerdict(row.votes, given.by, given.verdict);
  return votes ? { ...row, votes, status: deliverableStatus(row, votes) } : row;
}

export function overlayDecisionSummary<Row extends Voted & Pick<Decision, 'chosen_option' | 'status'>>(
  row: Row,
  change: Change,
): Row {
  if (change.work.type === 'decision.update' && edits(change, row)) {
    const { item, votes } = editDecision(row, row.votes, change.work.changes);
    return edited(row, change, { ...item, votes });
  }
  const given = verdictOn(row, change);
  const votes = given && votesAfterVerdict(row.votes, given.by, given.verdict);
  return votes ? { ...row, votes, status: decisionStatus(row, votes) } : row;
}
