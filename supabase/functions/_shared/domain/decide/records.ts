import type { Id } from '../model.ts';
import { type RecordAction, type Standing, standingOf } from '../record.ts';
import { approvalsOf } from './approvers.ts';
import { present } from './checks.ts';
import type { Planner } from './planner.ts';
import { about } from './trail.ts';

/** The gate as the plan has it so far. It needs the whole gate loaded. */
export function currentStanding(plan: Planner, gate: Id): Standing {
  const evidence = (['deliverable', 'decision'] as const).flatMap((type) =>
    plan[`${type}s`]
      .all()
      .filter(({ id }) => plan.assertion_links.where(`${type}_id`, id).length > 0)
      .map((item) => ({ item, approvals: approvalsOf(plan, type, item.id) })),
  );
  const whole = {
    ...present(plan.past),
    program: plan.program,
    milestone: plan.milestones.get(gate),
    people: Object.fromEntries(plan.memberships.all().map(({ id, name, status }) => [id, { name, status }])),
    assertions: plan.assertions.where('milestone_id', gate),
    seats: plan.assessments.where('milestone_id', gate),
    basis_changes: plan.basis_changes.all(),
    evidence,
    follow_ups: plan.follow_ups
      .where('milestone_id', gate)
      .map((followUp) => ({ ...followUp, deliverable: plan.deliverables.get(followUp.deliverable_id) })),
  };
  return standingOf(whole, plan.today);
}

export function writeRecord(plan: Planner, gate: Id, action: RecordAction, reason: string, standing: Standing): void {
  const { id: membership_id, name: by } = plan.me;
  const { id } = plan.gate_records.insert({ ...standing, milestone_id: gate, membership_id, by, action, reason });
  plan.log.push({
    ...about.milestone(plan.milestones.get(gate)),
    changes: [['record', null, action]],
    detail: { record_id: id, comment: reason, readiness_pct: standing.readiness_pct },
  });
}
