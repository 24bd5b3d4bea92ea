import { z } from 'zod/v3';
import { id } from './fields.ts';
import { type Id, SEATED_TYPES } from './model.ts';

/** One seat or commitment of a member. `is_against` marks a leaver's objection or rejection. */
export const holdingSchema = z.object({
  role: z.enum(['rater', 'approver', 'owner']),
  item_type: z.enum([...SEATED_TYPES, 'activity']),
  item_id: z.string(),
  title: z.string(),
  milestone_id: z.string().nullable(),
  is_against: z.boolean(),
  /** The others who hold the same kind of seat on the item. */
  seated: z.array(z.string()),
});

export type Holding = z.output<typeof holdingSchema>;

export const handOverFields = z.object({
  receiver_id: z.string({ message: 'Choose who takes it over' }).pipe(id),
  milestone_id: id.nullable(),
  with_objections: z.boolean(),
});

/** Without a milestone, the whole program is meant. */
export type HandOverTerms = { receiver_id: Id | null; milestone_id: Id | null; with_objections: boolean };

/** What moves, and what is skipped because the receiver already sits there. */
export function handOver(
  holdings: readonly Holding[],
  { receiver_id, milestone_id, with_objections }: HandOverTerms,
): { moved: Holding[]; skipped: Holding[] } {
  const meant = holdings.filter(
    (held) => (!milestone_id || held.milestone_id === milestone_id) && (with_objections || !held.is_against),
  );
  const isTaken = ({ seated }: Holding): boolean => receiver_id !== null && seated.includes(receiver_id);
  return { moved: meant.filter((held) => !isTaken(held)), skipped: meant.filter(isTaken) };
}
