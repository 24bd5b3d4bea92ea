// What the outbox keeps on disk. Every later release must still open format 1.
import { z } from 'zod/v3';
import type { CommandOf, CommandType } from '@domain/commands';
import type { DetailType, FieldValues, Id } from '@domain/model';
import type { Refusal } from '@domain/refusal';
import { fieldValuesSchema } from '../storage/drafts';

export type Edit = CommandOf<Extract<CommandType, `${string}.update`>>;

export type NewComment = {
  id: Id;
  type: 'comment.add';
  target: Id;
  parent_type: Exclude<DetailType, 'milestone'>;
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
  /** Own earlier work on the same item that was still unsent when this was saved. */
  follows: z.array(z.string()),
  refusal: z.custom<Refusal>((refusal) => refusalOutline.safeParse(refusal).success).optional(),
});

/** Replaces an entry once it is sent, so that what follows it can build on the version that it produced. */
const receiptSchema = z.object({ format: z.literal(1), at: z.number(), produced: z.number() });

export const storedSchema = z.union([receiptSchema, entrySchema]);

export type Entry = z.output<typeof entrySchema>;
export type Receipt = z.output<typeof receiptSchema>;

/** What the person entered. */
export function inputOf(work: Work): FieldValues {
  if (work.type === 'comment.add') return { comment: work.body };
  return work.type === 'assertion.rate' ? { value: work.value, comment: work.comment } : work.changes;
}

/** An entry that lost a conflict, put on top of the version that won, with the changes that its author still wants. */
export function overTheirs(entry: Entry, changes?: FieldValues): Entry {
  const { work, refusal } = entry;
  if (!refusal?.theirs || work.type === 'comment.add') return entry;
  const { version, values } = refusal.theirs;
  if (work.type === 'assertion.rate') return { ...entry, work: { ...work, version } };
  return { ...entry, base: values, work: { ...work, version, changes: changes ?? {} } };
}
