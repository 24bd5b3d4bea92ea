import { z } from 'zod/v3';
import { ITEM_TYPES } from '@domain/model';
import { SLICE, type Slice } from './parts';

const optionalText = z.string().nullable().default(null);

const loggedChangeSchema = z.object({
  item_type: z.enum(ITEM_TYPES),
  item_id: optionalText,
  /** What the item was called. For a rating, the statement that it was given on. */
  title: optionalText,
  /** The member whose seat it is about. */
  seat_id: optionalText,
  field: z.string(),
  old_value: optionalText,
  new_value: optionalText,
  detail: z
    .object({
      guidance: z.string(),
      section: z.string().nullable(),
      comment: z.string().nullable(),
      given_at: z.string(),
      record_id: z.string(),
      imported: z.boolean(),
      readiness_pct: z.number().nullable(),
    })
    .partial()
    .nullable()
    .default(null),
  /** The names of the milestones that the values stand for. */
  names: z.record(z.object({ name: z.string() })).nullable(),
});

/** One command's changes. `more` counts the items that it changed besides. */
const saveSchema = z.object({
  id: z.string(),
  membership_id: z.string(),
  at: z.string(),
  changes: z.array(loggedChangeSchema),
  more: z.number().default(0),
});

export const NO_HISTORY: Slice<never> = { rows: [], people: {}, next: null };

/** Newest first. */
export const historySchema = z.object({ ...SLICE, rows: z.array(saveSchema) }).default(NO_HISTORY);

export type LoggedChange = z.output<typeof loggedChangeSchema>;
export type Save = z.output<typeof saveSchema>;
