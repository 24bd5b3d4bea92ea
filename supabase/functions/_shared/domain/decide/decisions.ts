import { approverIds, reseat } from '../approvals.ts';
import { changedValues, isEmpty } from '../changes.ts';
import type { CommandOf } from '../commands.ts';
import { choiceProblem, decisionDate, decisionValues, editDecision, statusBeforeVerdicts } from '../decision.ts';
import { requireAcceptedApproval, reseating } from './approvers.ts';
import { check, present, requireKnown, requireLead, requireVersion } from './checks.ts';
import { combine, creation, deletion, type Effects, guard, noChange, notify, revision } from './plan.ts';
import type { Scene } from './situation.ts';

export function createDecision({ id, fields }: CommandOf<'decision.create'>, scene: Scene): Effects {
  requireLead(scene);
  requireKnown(scene, {}, fields);
  check(choiceProblem(fields));

  const item = { type: 'decision', id } as const;
  const { approver_ids, ...entered } = fields;
  const status = statusBeforeVerdicts(fields);
  return combine(
    creation(item, { ...entered, status }, { program_id: scene.program.id }),
    reseating(item, reseat([], approver_ids, false), scene),
    { notices: notify('approval', status === 'Open' ? [] : approver_ids, item, fields.question) },
  );
}

export function updateDecision(command: CommandOf<'decision.update'>, scene: Scene): Effects {
  requireLead(scene);
  const decision = present(scene.decision);
  const { id, version } = decision;
  const current = decisionValues(decision, scene.approvals);
  requireVersion(scene, command.version, version, current);

  const { values, status, seating } = editDecision(decision, scene.approvals, command.changes);
  const before = { ...current, status: decision.status };
  const decision_date = decisionDate(values.decision_date, status, scene.today);
  const changes = changedValues(before, { ...values, status, decision_date });
  if (isEmpty(changes)) return noChange(decision);
  requireKnown(scene, before, changes);
  check(choiceProblem(values));
  requireAcceptedApproval(decision.status, status, command.accept_approval);

  const item = { type: 'decision', id } as const;
  const { approver_ids: _approvers, ...columns } = changes;
  const asked = decision.status === 'Open' ? values.approver_ids : [...seating.added, ...approverIds(seating.reset)];
  return combine(
    revision(item, version, before, columns, { revision: decision.revision + 1 }),
    { guards: [guard('decisions', decision, 'version', 'revision')] },
    reseating(item, seating, scene),
    { notices: notify('approval', status === 'Open' ? [] : asked, item, values.question) },
  );
}

export function deleteDecision(_command: CommandOf<'decision.delete'>, scene: Scene): Effects {
  requireLead(scene);
  const { id, version, question } = present(scene.decision);
  return deletion({ type: 'decision', id }, version, question);
}
