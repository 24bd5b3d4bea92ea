// What the outbox keeps on disk. Every later release must still open format 1.
import { z } from 'zod/v3';
import type { CommandOf, CommandType } from '@domain/commands';
import { type FieldValues, fieldValuesSchema, type Id, type SeatedType } from '@domain/model';
import type { Refusal } from '@domain/refusal';

export type Edit = CommandOf<Extract<CommandType, `${string}.update`>>;

export type NewComment = {
  id: Id;
  type: 'comment.add';
  target: Id;
  parent_type: SeatedType;
  program_id: Id;
  membership_id: Id;
  body: string;
};

/** What can be done without a connection. */
export type Work = Edit | CommandOf<'assertion.rate'> | NewComment;

const aboutSchema = z.object({
  program_id: z.string(),
  milestone_id: z.string().nullable(),
  /** The item whose screen shows the work: a sub-assertion's parent, an activity's deliverable. */
  item_id: z.string(),
  title: z.string(),
});

export type About = z.output<typeof aboutSchema>;

// Only the outline is checked. Whether the content is acceptable is for the server to say.
const workOutline = z
  .object({ id: z.string(), type: z.string(), target: z.string() })
  .and(
    z.union([
      z.object({ body: z.string() }),
      z.object({ version: z.number(), value: z.string(), comment: z.string() }),
      z.object({ version: z.number(), changes: fieldValuesSchema }),
    ]),
  );
const refusalOutline = z.object({ kind: z.string(), message: z.string() });

const entrySchema = z.object({
  format: z.literal(1),
  /** Milliseconds since 1970, raised where needed so that each entry comes after the last. */
  at: z.number(),
  work: z.custom<Work>((work) => workOutline.safeParse(work).success),
  about: aboutSchema,
  /** For an edit, the values that it started from. */
  base: fieldValuesSchema.optional(),
  /** The keys of own earlier work on the same item that was still waiting when this was saved. */
  follows: z.array(z.string()),
  /** Set until the work first leaves the device under its id. */
  unsent: z.boolean().optional(),
  /** Set when it was discarded after that, until the server has said whether it has it. */
  withdrawn: z.boolean().optional(),
  refusal: z.custom<Refusal>((refusal) => refusalOutline.safeParse(refusal).success).optional(),
});

/** Replaces an entry once it is saved, so that later work can build on the version that it produced. */
const receiptSchema = z.object({
  format: z.literal(1),
  at: z.number(),
  produced: z.number(),
  on: z.object({ type: z.string(), target: z.string(), version: z.number() }).optional(),
});

export const storedSchema = z.union([receiptSchema, entrySchema]);

/** `key` is its name on disk: the id that its work first had. Work that is revised gets a new id. */
export type Entry = z.output<typeof entrySchema> & { key: Id };
export type Stored = z.output<typeof storedSchema>;
export type Receipt = z.output<typeof receiptSchema>;

/** Whether the server may have it, or may still get it. */
export const isInDoubt = ({ unsent, refusal }: Entry): boolean => !unsent && !refusal;

/** What the person entered. */
export function inputOf(work: Work): FieldValues {
  if (work.type === 'comment.add') return { comment: work.body };
  return work.type === 'assertion.rate' ? { value: work.value, comment: work.comment } : work.changes;
}
