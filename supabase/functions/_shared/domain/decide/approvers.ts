// The effects on approvers that deliverables and decisions share.
import type { Reseating } from '../approvals.ts';
import type { ApprovableType, Id } from '../model.ts';
import { refuse } from '../refusal.ts';
import { type Effects, insert, logChanges, remove, update } from './plan.ts';
import type { Scene } from './situation.ts';

export function reseating(
  item: { type: ApprovableType; id: Id },
  { added, dropped, reset, cause }: Reseating,
  scene: Scene,
): Partial<Effects> {
  const place = { program_id: scene.program.id, [`${item.type}_id`]: item.id };
  const newSeats = added.map((approver_id) => ({ ...place, approver_id }));
  const pending = { verdict: 'Pending', comment: null, decided_at: null, reset_at: scene.now, reset_cause: cause };
  return {
    writes: [...remove('approvals', dropped), ...insert('approvals', newSeats), ...update('approvals', reset, pending)],
    log: [
      ...added.flatMap((approver) => logChanges(item, {}, { approver })),
      ...dropped.flatMap((seat) => logChanges(item, { approver: seat.approver_id }, { approver: null })),
      ...reset.flatMap(({ approver_id, verdict }) =>
        logChanges({ ...item, subject: approver_id }, { verdict }, { verdict: 'Pending' }),
      ),
    ],
  };
}

export function requireAcceptedApproval(before: string, after: string, accepted: boolean | undefined): void {
  if (after === 'Approved' && before !== 'Approved' && !accepted) {
    refuse('invalid', 'Everyone left has approved, so this would approve the item. Save again to confirm.', {
      field: 'approver_ids',
    });
  }
}
