// Lists of things to do: a program's, and the viewer's own across programs.
import { z } from 'zod/v3';
import { isFinished } from '@domain/deliverable';
import {
  ACTIVITY_STATUSES,
  DECISION_STATUSES,
  DELIVERABLE_STATUSES,
  milestoneSchema,
  programSchema,
  RATINGS,
  seatSchema,
  WORKING_STATUSES,
} from '@domain/model';
import { type Change, edited, edits, type Overlay, withoutDeleted, withRows } from './overlay';
import { PAGE, type Page, programFrameSchema, QUEUEABLE, votesSchema } from './parts';
import { overlayDecisionSummary, overlayDeliverableSummary } from './summaries';

const optionalText = z.string().nullable().default(null);

const anyRow = z.object({
  id: z.string(),
  /** The item whose screen the row opens. */
  item_id: z.string(),
  program_id: z.string(),
  title: z.string(),
  person_id: z.string().nullable(),
  /** Its own date, or else its gate's. */
  date: z.string().nullable(),
  /** An assertion's or a decision's. */
  gate: milestoneSchema.pick({ name: true, gate_date: true }).nullable().default(null),
  version: z.number(),
  ...QUEUEABLE,
});

const workRowSchema = z.discriminatedUnion('kind', [
  anyRow.extend({
    kind: z.literal('deliverable'),
    status: z.enum(DELIVERABLE_STATUSES),
    working_status: z.enum(WORKING_STATUSES).default('InProgress'),
    pct_complete: z.number().default(0),
    votes: votesSchema,
    /** The name of the gate that was passed on this condition. */
    condition_of: optionalText,
  }),
  anyRow.extend({
    kind: z.literal('decision'),
    status: z.enum(DECISION_STATUSES),
    chosen_option: z.string().nullable().default(''),
    decision_date: optionalText,
    votes: votesSchema,
  }),
  anyRow.extend({ kind: z.literal('activity'), status: z.enum(ACTIVITY_STATUSES) }),
  anyRow.extend({
    kind: z.literal('assertion'),
    status: z.null(),
    milestone_id: optionalText,
    /** The statement above a sub-assertion. */
    section: optionalText,
    /** The viewer's rating, in their own lists. */
    answer: seatSchema
      .pick({ asked_again: true })
      .extend({ value: z.enum(RATINGS), changed: z.boolean() })
      .nullable()
      .default(null),
  }),
]);

/** What waits for the viewer, and so counts. */
export const MY_LISTS = ['commitments', 'assessments', 'approvals'] as const;
/** `raised` has the viewer's own open objections and concerns, which wait for others. */
export const ALL_MY_LISTS = [...MY_LISTS, 'raised'] as const;

const workPageSchema = z.object({ ...PAGE, rows: z.array(workRowSchema) });

export const worklistSchema = workPageSchema.extend({ program: programFrameSchema });

export const myListSchema = workPageSchema.extend({ list: z.enum(ALL_MY_LISTS) });

export const myWorkSchema = z.object({
  programs: z.record(programSchema.pick({ name: true, time_zone: true }).optional()),
  commitments: workPageSchema,
  assessments: workPageSchema,
  approvals: workPageSchema,
  raised: workPageSchema.default({ rows: [], total: 0, people: {}, next: null }),
});

export type WorkRow = z.output<typeof workRowSchema>;
export type MyList = (typeof ALL_MY_LISTS)[number];
export type ProgramList = 'overdue' | 'approvals' | 'unassigned' | 'decisions';
export type MyWorkRead = z.output<typeof myWorkSchema>;

export const detailTypeOf = ({ kind }: WorkRow): Exclude<WorkRow['kind'], 'activity'> =>
  kind === 'activity' ? 'deliverable' : kind;

/** The fields of an item that a row shows under another name. */
const SHOWN_AS: Partial<Record<string, keyof WorkRow>> = {
  name: 'title',
  question: 'title',
  statement: 'title',
  target_date: 'date',
  end_date: 'date',
  owner_id: 'person_id',
  responsible_id: 'person_id',
};

function overlayRow(row: WorkRow, change: Change): WorkRow {
  const { work, version } = change;
  if (row.kind === 'assertion' && work.type === 'assertion.rate' && work.target === row.id)
    return {
      ...row,
      answer: { value: work.value, asked_again: null, changed: false },
      ...(version === null && { queued: true }),
    };
  const changes = 'changes' in work && edits(change, row) ? Object.entries(work.changes) : [];
  const renamed = Object.fromEntries(
    changes.flatMap(([field, value]) => (field in SHOWN_AS ? [[SHOWN_AS[field], value]] : [])),
  );
  // The row does not know the gate that a decision moves to.
  if (changes.some(([field]) => field === 'milestone_id')) renamed.gate = null;
  if (row.kind === 'deliverable') return { ...overlayDeliverableSummary(row, change), ...renamed };
  return { ...(row.kind === 'decision' ? overlayDecisionSummary(row, change) : edited(row, change)), ...renamed };
}

export const overlayWorkPage = <Data extends Page<WorkRow>>(page: Data, change: Change): Data =>
  withRows(
    page,
    withoutDeleted(page.rows, change).map((row) => overlayRow(row, change)),
  );

/** Whether a change deals with a row of one of the viewer's lists. */
const SETTLES: Record<MyList, (row: WorkRow, change: Change) => boolean> = {
  commitments: isFinished,
  assessments: ({ id }, { work }) => work.type === 'assertion.rate' && work.target === id,
  raised: ({ id }, { work }) => work.type === 'assertion.rate' && work.target === id && work.value === 'Ready',
  approvals: (row, { work }) =>
    work.type === 'approval.decide' && work.target === row.id && work.version >= row.version,
};

/** A row that is dealt with stays listed as Queued until the server has the work. */
function overlayMine<Data extends Page<WorkRow>>(list: MyList, data: Data, change: Change): Data {
  const page = overlayWorkPage(data, change);
  const settled = (row: WorkRow): WorkRow[] => (change.version === null ? [{ ...row, queued: true }] : []);
  return withRows(
    page,
    page.rows.flatMap((row) => (SETTLES[list](row, change) ? settled(row) : row)),
  );
}

export const overlayMyList: Overlay<z.output<typeof myListSchema>> = (page, change) =>
  overlayMine(page.list, page, change);

export const overlayMyWork: Overlay<MyWorkRead> = (data, change) => ({
  ...data,
  ...Object.fromEntries(ALL_MY_LISTS.map((list) => [list, overlayMine(list, data[list], change)])),
});
