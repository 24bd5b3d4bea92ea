import { z } from 'zod/v3';
import {
  activityFields,
  assertionFields,
  decisionFields,
  deliverableFields,
  id,
  invitationFields,
  milestoneFields,
  newDeliverableFields,
  programFields,
  reasonFields,
  remarkFields,
} from './fields.ts';
import { RATINGS, ROLES } from './model.ts';
import type { Refusal } from './refusal.ts';

const count = z
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

// `id` names the command, and whatever it creates. `target` is the row it acts on, or creates something under.
const aimed = z.object({ id, target: id }).strict();
const versioned = aimed.extend({ version: count });
const type = z.literal;

/** Says that the lead knows that dropping an approver approves the item. */
const acceptApproval = z.boolean().optional();

const commandSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ id, type: type('program.create'), fields: programFields }).strict(),
    versioned.extend({ type: type('program.update'), changes: programFields.partial() }),
    aimed.extend({ type: type('program.archive'), archived: z.boolean() }),

    aimed.extend({ type: type('member.invite'), fields: invitationFields }),
    aimed.extend({ type: type('member.respond'), accept: z.boolean() }),
    aimed.extend({ type: type('member.set_role'), role: z.enum(ROLES) }),
    aimed.extend({ type: type('member.remove') }),

    aimed.extend({ type: type('milestone.create'), fields: milestoneFields }),
    versioned.extend({ type: type('milestone.update'), changes: milestoneFields.partial() }),
    aimed.extend({ type: type('milestone.delete') }),
    aimed.extend({ type: type('milestone.pass'), seats_revision: count, ...reasonFields.shape }),
    aimed.extend({ type: type('milestone.reopen'), ...reasonFields.shape }),
    aimed.extend({ type: type('milestone.rescore') }),

    aimed.extend({ type: type('assertion.create'), fields: assertionFields }),
    aimed.extend({ type: type('assertion.create_sub'), fields: assertionFields }),
    versioned.extend({ type: type('assertion.update'), changes: assertionFields.partial() }),
    aimed.extend({ type: type('assertion.delete') }),
    versioned.extend({
      type: type('assertion.rate'),
      value: z.enum(RATINGS, { message: 'Choose an assessment' }),
      ...remarkFields.shape,
      seen: z.object({ statement: count, evidence: z.record(id, count) }).strict(),
    }),

    aimed.extend({ type: type('deliverable.create'), fields: newDeliverableFields }),
    versioned.extend({
      type: type('deliverable.update'),
      changes: deliverableFields.partial(),
      accept_approval: acceptApproval,
    }),
    aimed.extend({ type: type('deliverable.delete') }),

    aimed.extend({ type: type('activity.create'), fields: activityFields }),
    versioned.extend({ type: type('activity.update'), changes: activityFields.partial() }),
    aimed.extend({ type: type('activity.delete') }),

    aimed.extend({ type: type('decision.create'), fields: decisionFields }),
    versioned.extend({
      type: type('decision.update'),
      changes: decisionFields.partial(),
      accept_approval: acceptApproval,
    }),
    aimed.extend({ type: type('decision.delete') }),

    versioned.extend({
      type: type('approval.decide'),
      item_type: z.enum(['deliverable', 'decision']),
      verdict: z.enum(['Approved', 'Rejected']),
      ...remarkFields.shape,
    }),
  ],
  { errorMap: () => ({ message: 'This is not a command that the server knows.' }) },
);

export const COMMAND_TYPES = commandSchema.options.map((option) => option.shape.type.value);

export type Command = z.output<typeof commandSchema>;
export type CommandType = Command['type'];
export type CommandOf<Type extends CommandType> = Extract<Command, { type: Type }>;
/** A command before it is given its id. */
export type Intent<Of = Command> = Of extends unknown ? Omit<Of, 'id'> : never;

const lacksComment = (command: Command): boolean =>
  ((command.type === 'assertion.rate' && command.value !== 'Ready') ||
    (command.type === 'approval.decide' && command.verdict === 'Rejected')) &&
  command.comment === '';

export function parseCommand(input: unknown): { command: Command } | { refusal: Refusal } {
  const parsed = commandSchema.safeParse(input);
  if (parsed.success) {
    return lacksComment(parsed.data)
      ? { refusal: { kind: 'invalid', message: 'Comment required', field: 'comment' } }
      : { command: parsed.data };
  }
  const [issue] = parsed.error.issues;
  const field = issue?.path.find((step) => step !== 'fields' && step !== 'changes');
  return { refusal: { kind: 'invalid', message: issue?.message ?? 'This is not valid.', field: field?.toString() } };
}

const ANY_ID = '00000000-0000-0000-0000-000000000000';

/** What the server would refuse about a command before looking at any data, or null. */
export function problemWith(intent: Intent): Refusal | null {
  const parsed = parseCommand({ ...intent, id: ANY_ID });
  return 'refusal' in parsed ? parsed.refusal : null;
}
