// What people may enter for each entity. Forms and the server both parse with these.
import { z } from 'zod/v3';
import { isAgainst } from './consent.ts';
import { day, optionalDay, timeZone } from './input/day.ts';
import { hours, percent, sortOrder } from './input/numbers.ts';
import { email, longText, MAX_LENGTH, name, optionalText, requiredText } from './input/text.ts';
import { ACTIVITY_STATUSES, type GivenVerdict, type Rating, ROLES, WORKING_STATUSES } from './model.ts';
import type { Refusal } from './refusal.ts';

export const MAX_SEATS = 500;
export const MAX_INVITEES = 500;
export const MAX_OPTIONS = 20;
const MAX_COMMENT = 2000;

export const id = z.string().uuid('This is not an id').toLowerCase();

/** A version or a revision. */
export const count = z
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

// Sorted, so that the same set never looks like a change.
export const idSet = z
  .array(id)
  .max(MAX_SEATS, `Choose at most ${MAX_SEATS}`)
  .transform((ids) => [...new Set(ids)].sort());

const options = z
  .array(optionalText(MAX_LENGTH.title))
  .transform((all) => all.filter((option) => option !== ''))
  .refine((all) => all.length <= MAX_OPTIONS, `Give at most ${MAX_OPTIONS} options`)
  .refine((all) => new Set(all.map((option) => option.toLowerCase())).size === all.length, 'Two options are the same');

export const programFields = z
  .object({ name: requiredText(80, 'Use at least 3 characters', 3), description: longText, time_zone: timeZone })
  .strict();

export const invitationFields = z.object({ email, role: z.enum(ROLES) }).strict();

export const milestoneFields = z.object({ name, gate_date: day, sort_order: sortOrder }).strict();

export const assertionFields = z
  .object({
    statement: requiredText(MAX_LENGTH.statement, 'Enter a statement'),
    guidance: longText,
    assignee_ids: idSet,
    linked_deliverable_ids: idSet,
    linked_decision_ids: idSet,
  })
  .strict();

/** The part of a deliverable that its owner keeps current. */
export const commitmentFields = z
  .object({
    target_date: day,
    working_status: z.enum(WORKING_STATUSES),
    pct_complete: percent,
    planned_effort_h: hours,
    actual_effort_h: hours,
    result: longText,
  })
  .strict();

/** The part of a deliverable that only leads change. */
export const briefFields = z.object({
  title: requiredText(MAX_LENGTH.title, 'Enter a title'),
  description: longText,
  milestone_id: id.nullable(),
  owner_id: id.nullable(),
  baseline_date: day,
  approver_ids: idSet,
  approval_guidance: longText,
});

export const deliverableFields = commitmentFields.extend(briefFields.shape);

/** The baseline starts as the first target date, and work starts from nothing. */
export const newDeliverableFields = deliverableFields.omit({
  baseline_date: true,
  working_status: true,
  pct_complete: true,
  actual_effort_h: true,
  result: true,
});

export const followUpFields = deliverableFields
  .pick({ title: true, target_date: true })
  .extend({ owner_id: z.string({ message: 'Choose an owner' }).pipe(id) });

/** The part of an activity that the people doing it keep current. */
export const activityProgressFields = z
  .object({ start_date: day, end_date: day, status: z.enum(ACTIVITY_STATUSES) })
  .strict();

export const activityFields = activityProgressFields.extend({ name, responsible_id: id.nullable() });

export const decisionFields = z
  .object({
    question: requiredText(MAX_LENGTH.statement, 'Enter the question'),
    options,
    chosen_option: optionalText(MAX_LENGTH.title)
      .nullable()
      .transform((option) => option || null),
    rationale: longText,
    decision_date: optionalDay,
    milestone_id: id.nullable(),
    approver_ids: idSet,
    approval_guidance: longText,
  })
  .strict();

export const commentFields = z.object({ comment: requiredText(MAX_COMMENT, 'Write a comment first') });

/** Why a gate is passed, reopened or deleted, or an answer is set aside. */
export const reasonFields = z.object({ reason: longText });

/** What goes with a rating or a verdict. */
export const remarkFields = z.object({ comment: optionalText(MAX_COMMENT) });

export const remarkProblem = (value: Rating | GivenVerdict, comment: string): Refusal | null =>
  comment === '' && isAgainst({ value }) ? { kind: 'invalid', message: 'Comment required', field: 'comment' } : null;

export type NewDeliverableValues = z.output<typeof newDeliverableFields>;
export type AssertionValues = z.output<typeof assertionFields>;
export type DeliverableValues = z.output<typeof deliverableFields>;
export type DecisionValues = z.output<typeof decisionFields>;

/** The values of a row that a set of fields covers. */
export const valuesOf = <Fields extends z.AnyZodObject>(fields: Fields, row: z.output<Fields>): z.output<Fields> =>
  Object.fromEntries(Object.keys(fields.shape).map((field) => [field, row[field]]));
