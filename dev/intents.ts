import type { CommandOf, Intent } from '@domain/commands';
import type { ApprovableType, Id, Rating } from '@domain/model';
import { inDays } from './fields';

export const rating = (target: Id, value: Rating = 'Ready', version = 0, seen = 1): Intent => ({
  type: 'assertion.rate',
  target,
  version,
  value,
  comment: value === 'Ready' ? '' : 'Balances differ.',
  seen,
});

export const verdict = (
  target: Id,
  given: CommandOf<'approval.decide'>['verdict'] = 'Approved',
  version = 1,
  item_type: ApprovableType = 'deliverable',
): Intent => ({
  type: 'approval.decide',
  item_type,
  target,
  version,
  verdict: given,
  comment: given === 'Approved' ? '' : 'Credit notes are missing.',
});

export const followUp = (target: Id, raised_by: Id, owner_id = raised_by): Intent => ({
  type: 'assertion.follow_up',
  target,
  raised_by,
  fields: { title: 'Reconcile the ledgers', owner_id, target_date: inDays(20) },
});
