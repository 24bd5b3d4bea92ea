import type { CommandOf, Intent } from '@domain/commands';
import type { ApprovableType, Id, Rating } from '@domain/model';

export const rating = (target: Id, value: Rating = 'Ready', version = 0): Intent => ({
  type: 'assertion.rate',
  target,
  version,
  value,
  comment: value === 'Ready' ? '' : 'Balances differ.',
  seen: { statement: 1, evidence: {} },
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
