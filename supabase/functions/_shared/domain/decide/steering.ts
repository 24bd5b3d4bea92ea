// Running a gate: reminding, reviewing, passing and reopening.
import { z } from 'zod/v3';
import { count, id, idSet } from '../fields.ts';
import type { Id } from '../model.ts';
import type { NotificationKind } from '../push.ts';
import { reasonToPass, REVIEW_KINDS, type Standing } from '../record.ts';
import { refuse } from '../refusal.ts';
import { awaitsAnswer, hasLeft } from '../seats.ts';
import { liveMilestone, openMilestone, requireReason } from './checks.ts';
import { command } from './define.ts';
import type { Planner } from './planner.ts';
import { currentStanding, writeRecord } from './records.ts';
import { revise } from './revise.ts';
import type { Rows } from './tables.ts';
import { about, logChanges, notify } from './trail.ts';

type Gate = Rows['milestones'];

const wholeGate = () => ({ target: 'milestone', gate: true }) as const;
const askToConfirm = z.boolean().optional();

export function tellRaters(plan: Planner, kind: NotificationKind, gate: Gate): void {
  const raters = plan.assessments.where('milestone_id', gate.id).map((seat) => seat.membership_id);
  notify(plan, kind, raters, about.milestone(gate));
}

/** A leaver's answer is marked too, so that it never passes for confirmed. */
function askEveryone(plan: Planner, gate: Gate): void {
  const rated = plan.assessments.where('milestone_id', gate.id).filter((seat) => seat.value !== null);
  for (const seat of rated) plan.assessments.update(seat.id, { asked_again: seat.asked_again ?? 'confirm' });
  plan.milestones.update(gate.id, { confirm_asked_at: plan.now });
  logChanges(plan, about.milestone(gate), {}, { asked_to_confirm: rated.length });
  notify(
    plan,
    'confirm',
    rated.map((seat) => seat.membership_id),
    about.milestone(gate),
  );
}

/** A record is of the gate that its author was looking at, with their own ratings that were still on their way. */
function gateAsSeen(plan: Planner, target: Id, seatsRevision: number): Gate {
  const gate = openMilestone(plan, target);
  // A rating moves the gate on by one revision, and has that revision as its version.
  const ownSince = plan.assessments
    .where('milestone_id', target)
    .filter((seat) => seat.membership_id === plan.me.id && seat.value !== null && seat.version > seatsRevision);
  if (seatsRevision + ownSince.length !== gate.seats_revision)
    refuse('conflict', 'Ratings changed since you looked. Check them, then confirm again.');
  return gate;
}

function setState(plan: Planner, gate: Gate, { readiness_pct, breakdown }: Standing, state: Gate['state']): Gate {
  plan.milestones.update(gate.id, { readiness_pct, breakdown, scored_revision: gate.seats_revision });
  return revise(plan, plan.milestones, about.milestone(gate), { state });
}

const remind = command(
  'milestone.remind',
  { target: id, member_ids: z.array(id).min(1, 'Choose whom to remind') },
  {
    by: 'lead',
    needs: wholeGate,
    rule({ target, member_ids }, plan) {
      const gate = openMilestone(plan, target);
      const awaited = plan.assessments
        .where('milestone_id', target)
        .filter((seat) => awaitsAnswer(seat, plan.assertions.get(seat.assertion_id)));
      const chosen = new Set(member_ids);
      const people = [...new Set(awaited.map((seat) => seat.membership_id))].filter(
        (member) => chosen.has(member) && !hasLeft(plan.memberships.get(member)),
      );
      for (const seat_id of people)
        logChanges(plan, { ...about.milestone(gate), seat_id }, {}, { reminded: people.length });
      notify(plan, 'reminder', people, about.milestone(gate), `reminder ${gate.id} ${plan.today}`);
      return gate;
    },
  },
);

const review = command(
  'milestone.review',
  { target: id, seats_revision: count, kind: z.enum(REVIEW_KINDS), ask_to_confirm: askToConfirm },
  {
    by: 'lead',
    needs: wholeGate,
    rule({ target, seats_revision, kind, reason, ask_to_confirm }, plan) {
      const gate = gateAsSeen(plan, target, seats_revision);
      writeRecord(
        plan,
        target,
        kind,
        requireReason(reason, 'Write a note on the review'),
        currentStanding(plan, target),
      );
      if (ask_to_confirm) askEveryone(plan, gate);
      return gate;
    },
  },
);

const pass = command(
  'milestone.pass',
  { target: id, seats_revision: count, condition_ids: idSet.optional() },
  {
    by: 'lead',
    needs: wholeGate,
    rule({ target, seats_revision, reason, condition_ids = [] }, plan) {
      const gate = gateAsSeen(plan, target, seats_revision);
      for (const deliverable of condition_ids) {
        const [followUp] = plan.follow_ups.where('deliverable_id', deliverable);
        if (followUp?.milestone_id !== target) {
          refuse('invalid', 'A condition must be a follow-up of this gate', { field: 'condition_ids' });
        }
        const { title, owner_id, target_date } = plan.deliverables.get(deliverable);
        plan.follow_ups.update(followUp.id, { condition: { title, owner_id, target_date } });
      }
      const standing = currentStanding(plan, target);
      writeRecord(
        plan,
        target,
        'passed',
        requireReason(reason, reasonToPass(standing.state, standing.details.set_aside)),
        standing,
      );
      tellRaters(plan, 'gate_passed', gate);
      return setState(plan, gate, standing, 'Passed');
    },
  },
);

const reopen = command(
  'milestone.reopen',
  { target: id, ask_to_confirm: askToConfirm },
  {
    by: 'lead',
    needs: wholeGate,
    rule({ target, reason, ask_to_confirm }, plan) {
      const gate = liveMilestone(plan, target);
      if (gate.state !== 'Passed') refuse('conflict', 'This milestone is already open.');
      const standing = currentStanding(plan, target);
      // The answers are those of the record before it.
      writeRecord(plan, target, 'reopened', requireReason(reason, 'Give a reason for reopening'), {
        ...standing,
        answers: [],
      });
      for (const followUp of plan.follow_ups.where('milestone_id', target))
        plan.follow_ups.update(followUp.id, { condition: null });
      if (ask_to_confirm) askEveryone(plan, gate);
      tellRaters(plan, 'gate_reopened', gate);
      return setState(plan, gate, standing, standing.state);
    },
  },
);

export const STEERING_COMMANDS = [remind, review, pass, reopen] as const;
