import type { CommandOf } from '../commands.ts';
import { MAX_SEATS } from '../fields.ts';
import type { Assertion } from '../model.ts';
import { refuse } from '../refusal.ts';
import { present, unpassedMilestone } from './checks.ts';
import { combine, type Effects, guard, insert, logChanges, update } from './plan.ts';
import type { Scene } from './situation.ts';

/** A lead who rates without a seat takes one. That changes the assignees, and so the assertion's version. */
function takeSeat(scene: Scene, assertion: Assertion, answer: object): Partial<Effects> {
  if (scene.seats.length >= MAX_SEATS) refuse('invalid', `This assertion already has ${MAX_SEATS} assignees.`);
  const place = {
    program_id: scene.program.id,
    milestone_id: present(scene.milestone).id,
    assertion_id: assertion.id,
    membership_id: scene.me.id,
  };
  return {
    guards: [guard('assertions', assertion, 'version')],
    writes: [
      ...insert('assessments', [{ ...place, ...answer }]),
      ...update('assertions', [assertion], { version: assertion.version + 1 }),
    ],
  };
}

export function rateAssertion(command: CommandOf<'assertion.rate'>, scene: Scene): Effects {
  const { me } = scene;
  const assertion = present(scene.assertion);
  const seat = scene.seats.find((candidate) => candidate.membership_id === me.id);
  if (!seat && me.role !== 'lead') refuse('forbidden', 'This assertion is not assigned to you.');
  const milestone = unpassedMilestone(scene);

  const before = { value: seat?.value ?? null, comment: seat?.comment ?? null };
  if (seat?.value && seat.version !== command.version) {
    refuse('conflict', 'You gave a newer answer on another device.', {
      theirs: { version: seat.version, values: before, by: null, at: seat.updated_at },
    });
  }

  const after = { value: command.value, comment: command.comment || null };
  // The gate's revision only grows, so a seat that is taken away and given again never repeats a version.
  const version = Math.max(milestone.seats_revision, seat?.version ?? 0) + 1;
  const answer = { ...after, version, seen: command.seen, user_id: me.user_id, updated_at: scene.now };
  return combine(
    {
      result: { id: assertion.id, version },
      // Passing raises the milestone's version. Other people's ratings do not, so raters never collide.
      guards: [guard('milestones', milestone, 'version')],
      log: logChanges({ type: 'assertion', id: assertion.id, subject: me.id }, before, after),
      rescore: milestone.id,
    },
    seat
      ? { guards: [guard('assessments', seat, 'version')], writes: update('assessments', [seat], answer) }
      : takeSeat(scene, assertion, answer),
  );
}
