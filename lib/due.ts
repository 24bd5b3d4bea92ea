// What is due for a gate. `private.due` puts the rows in order by the same rules.
import { pendingIds } from '@domain/approvals';
import { isFinished } from '@domain/deliverable';
import type { Day } from '@domain/model';
import { formatDay, holderOf, joined, listed, nameOf } from './format';
import type { DueItem } from './reads/milestone';
import type { Seating } from './reads/seats';
import type { DeliverableSummary } from './reads/summaries';
import { lateness } from './schedule';

const isDone = (item: DueItem): boolean =>
  item.kind === 'deliverable' ? isFinished(item) : item.status === 'Proposed' || item.status === 'Approved';

/** It waits for work, or for a verdict. */
export const isOutstanding = (item: DueItem): boolean => !isDone(item) || pendingIds(item.votes).length > 0;

export function troubleOf(item: DueItem, today: Day, gate: Day): string | null {
  const due = item.kind === 'deliverable' && !isDone(item) && item.target_date;
  if (item.status === 'Rejected') return 'rejected';
  if (due && due < today) return 'overdue';
  if (item.status === 'AtRisk') return 'at risk';
  return due && due > gate ? 'due after the gate' : null;
}

/** "Data lead · 4 days overdue". */
export const ownerAndDate = (item: DeliverableSummary, { people, program }: Seating, today: Day): string =>
  joined(
    holderOf(people, item.owner_id, program.me.id, isFinished(item) ? { verdict: 'Approved' } : undefined),
    lateness(item.target_date, item, today)?.label ?? `due ${formatDay(item.target_date, today)}`,
  );

export function dueInWords(item: DueItem, gate: Seating, today: Day): string {
  const awaited = (isDone(item) && item.status !== 'Rejected' ? pendingIds(item.votes) : []).map((id) =>
    id === gate.program.me.id ? 'you' : nameOf(gate.people, id),
  );
  return joined(
    item.is_evidence && 'Evidence',
    item.kind === 'decision' ? 'Decision' : ownerAndDate(item, gate, today),
    item.kind === 'deliverable' && !isDone(item) && item.target_date > gate.milestone.gate_date && 'after the gate',
    awaited.length > 0 && `waits for ${listed(awaited)}`,
  );
}
