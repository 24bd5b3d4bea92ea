import { type Command, definitionOf } from '../commands.ts';
import type { Id } from '../model.ts';
import { type Refusal, refuse, Refused } from '../refusal.ts';
import { present, requireLead } from './checks.ts';
import { requireConsent } from './consequences.ts';
import { type Plan, planOf } from './plan.ts';
import { plannerOn } from './planner.ts';
import type { Snapshot, SnapshotRequest } from './snapshot.ts';
import { TABLE_OF } from './tables.ts';

export function snapshotRequest(command: Command): SnapshotRequest {
  const { target: kind, ...needs } = present(definitionOf(command.type)).needs(command);
  if (!kind || !('target' in command)) return { id: command.id, kind, target: null, needs };
  const { id, target } = command;
  return { id, kind, target, needs: { ...needs, [TABLE_OF[kind]]: [target, ...(needs[TABLE_OF[kind]] ?? [])] } };
}

/** Pure: `newId` gives the ids of new rows, so no caller chooses one. */
export function decide(command: Command, snapshot: Snapshot, newId: () => Id): { plan: Plan } | { refusal: Refusal } {
  const { by, inArchive, rule } = present(definitionOf(command.type));
  const planner = plannerOn(snapshot, newId);
  try {
    if (by !== 'anyone' && planner.program.archived && !inArchive) {
      refuse('frozen', 'This program is archived, so it is read-only until a lead restores it.');
    }
    if (by === 'lead') requireLead(planner);
    const result = rule(command, planner);
    requireConsent(command, planner);
    return { plan: planOf(command.id, snapshot, planner, result) };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}
