import { outcomeOf } from '../approvals.ts';
import type { CommandOf } from '../commands.ts';
import { decisionDate, decisionValues } from '../decision.ts';
import { storedValues } from '../deliverable.ts';
import type { Decision, Deliverable, FieldValues } from '../model.ts';
import { refuse } from '../refusal.ts';
import { present } from './checks.ts';
import { setback } from './deliverables.ts';
import { type Effects, guard, logChanges, TABLES, update } from './plan.ts';
import type { Scene } from './situation.ts';

type Outcome = ReturnType<typeof outcomeOf>;
type Judged = { row: Deliverable | Decision; values: FieldValues; changes: FieldValues; unlogged?: object };

function judgeDeliverable(scene: Scene, outcome: Outcome): Judged {
  const row = present(scene.deliverable);
  const changes = { status: outcome ?? row.working_status };
  return { row, values: storedValues(row, scene.approvals), changes, unlogged: setback(row, changes, scene.now) };
}

function judgeDecision(scene: Scene, outcome: Outcome): Judged {
  const row = present(scene.decision);
  if (row.status === 'Open') refuse('invalid', 'No option has been chosen yet, so there is nothing to approve.');
  const status = outcome ?? 'Proposed';
  const changes = { status, decision_date: decisionDate(row.decision_date, status, scene.today) };
  return { row, values: decisionValues(row, scene.approvals), changes };
}

export function giveVerdict(command: CommandOf<'approval.decide'>, scene: Scene): Effects {
  const { me, now, approvals } = scene;
  const { verdict, item_type: type } = command;
  const seat = approvals.find((approval) => approval.approver_id === me.id);
  if (!seat) refuse('forbidden', 'Only a listed approver can approve or reject this.');

  const outcome = outcomeOf(approvals.map((approval) => (approval === seat ? verdict : approval.verdict)));
  const { row, values, changes, unlogged } = (type === 'deliverable' ? judgeDeliverable : judgeDecision)(
    scene,
    outcome,
  );
  if (command.version !== row.version) {
    refuse('conflict', 'This changed while you were reading it. Look at the changes, then decide again.');
  }

  const item = { type, id: row.id };
  const comment = command.comment || null;
  // A repeated verdict is still logged, as it may be on a newer version or carry a new comment.
  const earlier = seat.verdict === verdict ? {} : { verdict: seat.verdict };
  const { approver_ids: _approvers, ...seenValues } = values;
  const seen = { verdict, at: now, values: seenValues };
  return {
    result: { id: row.id, version: row.version },
    guards: [guard(TABLES[type], row, 'version', 'revision')],
    writes: [
      ...update('approvals', [seat], { verdict, comment, decided_at: now, seen, reset_at: null, reset_cause: null }),
      ...update(TABLES[type], [row], { ...changes, ...unlogged, revision: row.revision + 1 }),
    ],
    log: [
      ...logChanges({ ...item, subject: me.id }, earlier, { verdict, verdict_comment: comment }),
      ...logChanges(item, row, changes),
    ],
  };
}
