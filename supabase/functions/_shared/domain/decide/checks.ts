// Checks that several commands share. Each returns quietly or refuses.
import { without } from '../lists.ts';
import type { FieldValue, FieldValues, Milestone } from '../model.ts';
import { CHANGED_BY_SOMEONE_ELSE, GONE, type Refusal, refuse, Refused } from '../refusal.ts';
import type { Scene } from './situation.ts';

export const present = <Row>(row: Row | null | undefined): Row => row ?? refuse('gone', GONE);

export function check(problem: Refusal | null): void {
  if (problem) throw new Refused(problem);
}

export function requireLead({ me }: Scene): void {
  if (me.role !== 'lead') refuse('forbidden', 'Only a program lead can do this.');
}

export function requireVersion(scene: Scene, sent: number, version: number, values: FieldValues): void {
  if (sent === version) return;
  refuse('conflict', CHANGED_BY_SOMEONE_ELSE, { theirs: { version, values, by: null, at: null, ...scene.last_save } });
}

export function unpassedMilestone(scene: Scene): Milestone {
  const milestone = present(scene.milestone);
  if (milestone.state === 'Passed')
    refuse('frozen', 'This milestone is Passed, so it is frozen until a lead reopens it.');
  return milestone;
}

const NOT_A_MEMBER = ['people', 'Choose someone who is a member of this program or invited to it'] as const;
const REFERENCES: Record<string, readonly [keyof Scene['known'], string]> = {
  owner_id: NOT_A_MEMBER,
  responsible_id: NOT_A_MEMBER,
  assignee_ids: NOT_A_MEMBER,
  approver_ids: NOT_A_MEMBER,
  milestone_id: ['milestones', 'This milestone is not in the program'],
  linked_deliverable_ids: ['deliverables', 'A linked deliverable is not in the program'],
  linked_decision_ids: ['decisions', 'A linked decision is not in the program'],
};

const listOf = (value: FieldValue | undefined): unknown[] => [value ?? []].flat();

/** Newly named people and items must belong to the program. Those named before may stay. */
export function requireKnown(scene: Scene, before: FieldValues, after: FieldValues): void {
  for (const [field, [kind, message]] of Object.entries(REFERENCES)) {
    const unknown = without(listOf(after[field]), [...listOf(before[field]), ...scene.known[kind]]);
    if (unknown.length > 0) refuse('invalid', message, { field });
  }
}
