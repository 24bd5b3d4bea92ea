// Checks that several commands share. Each returns quietly or refuses.
import { without } from '../lists.ts';
import type { FieldValue, FieldValues, Id } from '../model.ts';
import { CHANGED_BY_SOMEONE_ELSE, GONE, type Refusal, refuse, Refused } from '../refusal.ts';
import { hasLeft } from '../seats.ts';
import type { Planner } from './planner.ts';
import type { Needs } from './snapshot.ts';
import type { Rows } from './tables.ts';

export const present = <Value>(value: Value | null | undefined): Value => value ?? refuse('gone', GONE);

export function check(problem: Refusal | null): void {
  if (problem) throw new Refused(problem);
}

export function requireLead({ me }: Planner): void {
  if (me.role !== 'lead') refuse('forbidden', 'Only a program lead can do this.');
}

export function requireVersion(plan: Planner, sent: number, version: number, values: FieldValues): void {
  if (sent === version) return;
  refuse('conflict', CHANGED_BY_SOMEONE_ELSE, { theirs: { version, values, by: null, at: null, ...plan.last_save } });
}

export function requireReason(reason: string | undefined, message: string | null): string {
  if (message && !reason) refuse('invalid', message, { field: 'reason' });
  return reason ?? '';
}

export function liveMilestone(plan: Planner, id: Id): Rows['milestones'] {
  const milestone = plan.milestones.get(id);
  if (milestone.deleted_at) refuse('gone', 'This milestone was deleted.');
  return milestone;
}

export function openMilestone(plan: Planner, id: Id): Rows['milestones'] {
  const milestone = liveMilestone(plan, id);
  if (milestone.state === 'Passed')
    refuse('frozen', 'This milestone is Passed, so it is frozen until a lead reopens it.');
  return milestone;
}

const NOT_A_MEMBER = ['memberships', 'Choose someone who is a member of this program or invited to it'] as const;
/** The fields that name other rows. */
const REFERENCES = Object.entries({
  owner_id: NOT_A_MEMBER,
  responsible_id: NOT_A_MEMBER,
  assignee_ids: NOT_A_MEMBER,
  approver_ids: NOT_A_MEMBER,
  milestone_id: ['milestones', 'This milestone is not in the program'],
  linked_deliverable_ids: ['deliverables', 'A linked deliverable is not in the program'],
  linked_decision_ids: ['decisions', 'A linked decision is not in the program'],
} as const);

const idsIn = (value: FieldValue | undefined): Id[] => [value ?? []].flat().map(String);

/** The rows that `requireKnown` needs for these values. */
export function referencesIn(...all: FieldValues[]): Needs {
  const needs: Needs = {};
  for (const [field, [table]] of REFERENCES) {
    needs[table] = [...new Set([...(needs[table] ?? []), ...all.flatMap((values) => idsIn(values[field]))])];
  }
  return needs;
}

/** Newly named people and items must belong to the program. Those named before may stay. */
export function requireKnown(plan: Planner, before: FieldValues, after: FieldValues): void {
  for (const [field, [table, message]] of REFERENCES) {
    for (const id of without(idsIn(after[field]), idsIn(before[field]))) {
      const row = plan[table].find(id);
      const isGone = !row || ('role' in row && hasLeft(row)) || ('deleted_at' in row && row.deleted_at !== null);
      if (isGone) refuse('invalid', message, { field });
    }
  }
}
