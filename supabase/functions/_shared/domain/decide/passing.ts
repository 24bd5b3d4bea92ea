import type { CommandOf } from '../commands.ts';
import { familiesOf, pooledSeats } from '../gate.ts';
import type { Milestone, MilestoneState, RecordedAnswers } from '../model.ts';
import { type Score, scoreOf } from '../readiness.ts';
import { refuse } from '../refusal.ts';
import { present, requireLead, unpassedMilestone } from './checks.ts';
import { combine, type Effects, guard, insert, revision } from './plan.ts';
import type { Scene } from './situation.ts';

type Standing = { score: Score; answers: RecordedAnswers[] };

// Worked out from the seats, because the stored score may be a moment behind them.
function standingOf(scene: Scene): Standing {
  const { assertions, seats, people } = present(scene.gate);
  const families = familiesOf(assertions, seats);
  const answers = families
    .flatMap(({ top, subs }) => [top, ...subs])
    .map((assertion) => ({
      ...assertion,
      seats: assertion.seats.map(({ membership_id, value, comment, updated_at }) => ({
        membership_id,
        person: people[membership_id] ?? null,
        value,
        comment,
        updated_at,
      })),
    }));
  return { score: scoreOf(pooledSeats(families)), answers };
}

function moveGate(
  { id, reason }: CommandOf<'milestone.pass' | 'milestone.reopen'>,
  scene: Scene,
  milestone: Milestone,
  { score, answers }: Standing,
  state: MilestoneState,
): Effects {
  const record = {
    id,
    program_id: scene.program.id,
    milestone_id: milestone.id,
    membership_id: scene.me.id,
    action: state === 'Passed' ? 'passed' : 'reopened',
    reason,
    answers,
    ...score,
  };
  const stored = { ...score, state, scored_revision: milestone.seats_revision };
  return combine(
    revision({ type: 'milestone', id: milestone.id }, milestone.version, { state: milestone.state }, { state }, stored),
    { guards: [guard('milestones', milestone, 'version', 'seats_revision')], writes: insert('gate_records', [record]) },
  );
}

export function passMilestone(command: CommandOf<'milestone.pass'>, scene: Scene): Effects {
  requireLead(scene);
  const milestone = unpassedMilestone(scene);
  if (command.seats_revision !== milestone.seats_revision) {
    refuse('conflict', 'Ratings changed since you looked. Check them, then confirm again.');
  }
  const standing = standingOf(scene);
  if (standing.score.state !== 'Ready' && command.reason === '') {
    refuse('invalid', 'Give a reason for passing a gate that is not Ready', { field: 'reason' });
  }
  return moveGate(command, scene, milestone, standing, 'Passed');
}

export function reopenMilestone(command: CommandOf<'milestone.reopen'>, scene: Scene): Effects {
  requireLead(scene);
  const milestone = present(scene.milestone);
  if (milestone.state !== 'Passed') refuse('conflict', 'This milestone is already open.');
  if (command.reason === '') refuse('invalid', 'Give a reason for reopening', { field: 'reason' });
  const { score } = standingOf(scene);
  return moveGate(command, scene, milestone, { score, answers: [] }, score.state);
}
