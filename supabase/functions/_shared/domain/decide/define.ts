import { z } from 'zod/v3';
import { id } from '../fields.ts';
import { longText } from '../input/text.ts';
import type { ItemType } from '../model.ts';
import type { Result } from '../refusal.ts';
import type { Planner } from './planner.ts';
import type { Needs } from './snapshot.ts';

// `id` names the command alone, so that a repeat acts once. The rest is its author's consent.
const COMMON = {
  id,
  shown: z.array(z.string().max(100)).optional(),
  reason: longText.optional(),
  accept_approval: z.boolean().optional(),
};

type Parsed<Type extends string, Input extends z.ZodRawShape> = z.output<
  z.ZodObject<typeof COMMON & Input & { type: z.ZodLiteral<Type> }>
>;

type Behaviour<Command> = {
  /** Who may send it. The rule checks anything finer. */
  by: 'lead' | 'member' | 'anyone';
  inArchive?: true;
  /** The kind of its `target`, and the rows that the rule needs besides that one. */
  needs(command: Command): Needs & { target: ItemType | null };
  rule(command: Command, plan: Planner): Result;
};

export type Definition<Type, Command> = Behaviour<Command> & { type: Type; schema: z.ZodType<Command> };
export type AnyDefinition = Behaviour<unknown> & { type: string; schema: z.ZodTypeAny };

/** The one place that says what a command looks like, who may send it, what it needs and what it does. */
export function command<const Type extends string, Input extends z.ZodRawShape>(
  type: Type,
  input: Input,
  behaviour: Behaviour<Parsed<Type, Input>>,
): Definition<Type, Parsed<Type, Input>> {
  const schema: z.ZodTypeAny = z.object({ ...COMMON, ...input, type: z.literal(type) }).strict();
  return { ...behaviour, type, schema };
}
