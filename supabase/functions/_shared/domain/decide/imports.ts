// An import carries out its preview, row by row, through the rules for a single item.
import { z } from 'zod/v3';
import { approverIds } from '../approvals.ts';
import { changedValues, isEmpty } from '../changes.ts';
import { assertionFields, deliverableFields, id, MAX_INVITEES, newDeliverableFields } from '../fields.ts';
import { email, MAX_LENGTH, optionalText, type Rule } from '../input/text.ts';
import { GATE_LIMITS, MAX_IMPORT_ROWS } from '../limits.ts';
import { type FieldValue, type FieldValues, type Id } from '../model.ts';
import { refuse, Refused } from '../refusal.ts';
import { approvalsOf } from './approvers.ts';
import { createAssertion, currentValues, NO_LISTS, updateAssertion } from './assertions.ts';
import { openMilestone, referencesIn } from './checks.ts';
import { command } from './define.ts';
import { createDeliverable, updateDeliverable } from './deliverables.ts';
import { inviteMember } from './members.ts';
import type { Planner, Subject } from './planner.ts';
import type { RowSet } from './rowSet.ts';
import type { Needs } from './snapshot.ts';
import { about, logChanges } from './trail.ts';

const rowKey = z.string().max(40);

// The rule checks each value, where it can name the row.
const isFlat = (value: unknown): boolean => [value].flat().every((part) => part === null || typeof part !== 'object');

const rowSchema = z
  .object({
    key: rowKey,
    /** The item to change. Without one, the row is new. */
    item: id.optional(),
    /** For a new sub-assertion: its parent's id, or the key of an earlier new row. */
    parent: rowKey.optional(),
    /** People are ids, or addresses from `invite`. Assignees and approvers join those who are there. */
    values: z.record(z.custom<FieldValue | undefined>(isFlat)),
  })
  .strict();

type Row = z.output<typeof rowSchema>;

const listIn = (value: FieldValue | undefined): readonly string[] => (Array.isArray(value) ? value : []);
const seatsIn = (rows: Row[]): number =>
  rows.reduce((sum, { values }) => sum + listIn(values.assignee_ids).length + listIn(values.approver_ids).length, 0);

const INPUT = {
  target: id,
  /** Of the items on which the preview was worked out, as `read_import` gave it. */
  digest: z.string().max(64),
  invite: z.array(email).max(MAX_INVITEES, `Invite at most ${MAX_INVITEES} people at once.`),
  rows: z
    .array(rowSchema)
    // Each row of the file may take its reference from another item.
    .max(2 * MAX_IMPORT_ROWS, 'This has too many rows. Import it in parts.')
    .refine((rows) => seatsIn(rows) <= GATE_LIMITS.assessments.most, 'One import fills at most 25,000 seats.'),
};

const reference = optionalText(MAX_LENGTH.reference).optional();
const section = optionalText(MAX_LENGTH.section).optional();
const newAssertion = assertionFields.extend({ reference });
const assertionChanges = newAssertion.partial();
const deliverableChanges = deliverableFields.partial().extend({ reference, section });
const newDeliverable = deliverableChanges.extend(newDeliverableFields.shape);

const BLANK_ASSERTION = { guidance: '', ...NO_LISTS };
const BLANK_DELIVERABLE = {
  description: '',
  milestone_id: null,
  owner_id: null,
  planned_effort_h: 0,
  approver_ids: [],
  approval_guidance: '',
};

const idsAmong = (names: (string | undefined)[] = []): Id[] =>
  [...new Set(names)].flatMap((name) => id.safeParse(name).data ?? []);

function namedIn({ rows, invite }: { rows: Row[]; invite: string[] }): Needs {
  const { memberships, milestones } = referencesIn(...rows.map(({ values }) => values));
  return { memberships: idsAmong(memberships), milestones: idsAmong(milestones), emails: invite };
}

/** Checks rows against a form's fields. Most of a column's values repeat, and each is checked only once. */
function checkerOf<Fields extends z.AnyZodObject>({ shape }: Fields): (values: FieldValues) => z.output<Fields> {
  const columns = Object.entries<Rule<FieldValue | undefined>>(shape).map(([field, rule]) => {
    const known = new Map<string, z.SafeParseReturnType<unknown, FieldValue | undefined>>();
    return (values: FieldValues) => {
      const written = JSON.stringify(values[field]);
      const parsed = known.get(written) ?? rule.safeParse(values[field]);
      known.set(written, parsed);
      if (parsed.error) refuse('invalid', parsed.error.issues.map(({ message }) => message).join('. '));
      return parsed.data === undefined ? [] : [[field, parsed.data]];
    };
  });
  return (values) => {
    if (Object.keys(values).some((field) => !Object.hasOwn(shape, field)))
      refuse('invalid', 'This row has a value that an import cannot set');
    return Object.fromEntries(columns.flatMap((entryIn) => entryIn(values)));
  };
}

/** Where an item stands in the sheet is nothing that people edit, so its version stays and no edit of theirs clashes. */
function place<Item extends { id: Id }>(
  plan: Planner,
  set: RowSet<Item>,
  subject: Subject,
  values: Partial<NoInfer<Item>> & FieldValues,
): void {
  const item = set.get(subject.item_id);
  const changes = changedValues(Object(item), values);
  if (isEmpty(changes)) return;
  logChanges(plan, subject, Object(item), changes);
  set.update(item.id, { ...item, ...changes });
}

/** Tries every row, so that the refusal names all that are at fault. */
function importRows(
  plan: Planner,
  gate: Id | null,
  { digest, invite, rows }: z.output<z.ZodObject<typeof INPUT>>,
  save: (row: Row) => void,
): void {
  const invited = new Map(invite.map((to) => [to, inviteMember(plan, { email: to, role: 'stakeholder' }).id]));
  const memberOf = (person: string): Id => invited.get(person) ?? person;

  plan.previewed = { gate, digest };
  const faults = rows.flatMap((row) => {
    const values = { ...row.values };
    if (typeof values.owner_id === 'string') values.owner_id = memberOf(values.owner_id);
    for (const field of ['assignee_ids', 'approver_ids']) values[field] &&= listIn(values[field]).map(memberOf);
    try {
      save({ ...row, values });
      return [];
    } catch (error) {
      if (error instanceof Refused) return { key: row.key, message: error.message };
      throw error;
    }
  });
  if (faults.length > 0) refuse('invalid', 'Some rows cannot be saved.', { rows: faults });

  for (const entry of plan.log) entry.detail = { ...entry.detail, imported: true };
}

const checklist = command('checklist.import', INPUT, {
  by: 'lead',
  needs: (input) => ({
    ...namedIn(input),
    target: 'milestone',
    assertions: idsAmong(input.rows.map(({ item, parent }) => item ?? parent)),
    family: true,
  }),
  rule(input, plan) {
    const gate = openMilestone(plan, input.target);
    const [checkNew, checkChanges] = [checkerOf(newAssertion), checkerOf(assertionChanges)];
    const made = new Map<string, Id>();
    importRows(plan, gate.id, input, ({ key, item, parent, values }) => {
      const named = item ?? (parent && (made.get(parent) ?? parent));
      const known = plan.assertions.find(named);
      if (named && known?.milestone_id !== gate.id)
        refuse('gone', `${item ? 'This assertion' : 'Its section'} is not in the gate.`);
      if (item && known) {
        const assignee_ids = [...currentValues(plan, known).assignee_ids, ...listIn(values.assignee_ids)];
        const { reference, ...changes } = checkChanges({ ...values, assignee_ids });
        place(plan, plan.assertions, about.assertion(updateAssertion(plan, item, changes)), { reference });
      } else {
        const fields = checkNew({ ...BLANK_ASSERTION, ...values });
        made.set(key, createAssertion(plan, gate.id, known ?? null, fields).id);
      }
    });
    return gate;
  },
});

const deliverables = command('plan.import', INPUT, {
  by: 'lead',
  needs: (input) => ({
    ...namedIn(input),
    target: 'program',
    deliverables: input.rows.flatMap(({ item }) => item ?? []),
    dependants: true,
  }),
  rule(input, plan) {
    const [checkNew, checkChanges] = [checkerOf(newDeliverable), checkerOf(deliverableChanges)];
    importRows(plan, null, input, ({ item, values }) => {
      if (item) {
        const approver_ids = [...approverIds(approvalsOf(plan, 'deliverable', item)), ...listIn(values.approver_ids)];
        const { reference, section, ...changes } = checkChanges({ ...values, approver_ids });
        const subject = about.deliverable(updateDeliverable(plan, item, changes));
        place(plan, plan.deliverables, subject, { reference, section });
      } else {
        createDeliverable(plan, checkNew({ ...BLANK_DELIVERABLE, ...values }));
      }
    });
    return plan.program;
  },
});

export const IMPORT_COMMANDS = [checklist, deliverables] as const;
