// Every command. The app takes only the types from here, and checks input with the schemas in fields.ts.
import type { z } from 'zod/v3';
import { ACTIVITY_COMMANDS } from './decide/activities.ts';
import { ASSERTION_COMMANDS } from './decide/assertions.ts';
import { DECISION_COMMANDS } from './decide/decisions.ts';
import type { AnyDefinition } from './decide/define.ts';
import { DELIVERABLE_COMMANDS } from './decide/deliverables.ts';
import { FOLLOW_UP_COMMANDS } from './decide/followUps.ts';
import { HAND_OVER_COMMANDS } from './decide/handOvers.ts';
import { IMPORT_COMMANDS } from './decide/imports.ts';
import { MEMBER_COMMANDS } from './decide/members.ts';
import { MILESTONE_COMMANDS } from './decide/milestones.ts';
import { PROGRAM_COMMANDS } from './decide/programs.ts';
import { RATING_COMMANDS } from './decide/ratings.ts';
import { SECTION_COMMANDS } from './decide/sections.ts';
import { STEERING_COMMANDS } from './decide/steering.ts';
import { VERDICT_COMMANDS } from './decide/verdicts.ts';
import type { Refusal } from './refusal.ts';

export const COMMANDS = [
  ...PROGRAM_COMMANDS,
  ...MEMBER_COMMANDS,
  ...HAND_OVER_COMMANDS,
  ...MILESTONE_COMMANDS,
  ...STEERING_COMMANDS,
  ...ASSERTION_COMMANDS,
  ...SECTION_COMMANDS,
  ...RATING_COMMANDS,
  ...FOLLOW_UP_COMMANDS,
  ...DELIVERABLE_COMMANDS,
  ...ACTIVITY_COMMANDS,
  ...DECISION_COMMANDS,
  ...VERDICT_COMMANDS,
  ...IMPORT_COMMANDS,
] as const;

export type Command = z.output<(typeof COMMANDS)[number]['schema']>;
export type CommandType = Command['type'];
export type CommandOf<Type extends CommandType> = Extract<Command, { type: Type }>;
/** A command before it is given its id. */
export type Intent<Of = Command> = Of extends unknown ? Omit<Of, 'id'> : never;

export const definitionOf = (type: unknown): AnyDefinition | undefined =>
  COMMANDS.find((definition) => definition.type === type);

export function parseCommand(input: unknown): { command: Command } | { refusal: Refusal } {
  const parsed = definitionOf(Object(input).type)?.schema.safeParse(input);
  if (parsed?.success) return { command: parsed.data };
  const issue = parsed?.error.issues[0];
  const field = issue?.path.find((step) => step !== 'fields' && step !== 'changes')?.toString();
  const message = issue?.message ?? 'This is not a command that the server knows.';
  return { refusal: { kind: 'invalid', message, field } };
}
