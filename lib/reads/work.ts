// Lists of things to do: a program's, and the viewer's own across programs.
import type { ActivityStatus, Day, DecisionStatus, DeliverableStatus, Id, Program } from '@domain/model';
import { type Change, edited, type Overlay, type Page, type ProgramFrame, type Queueable } from './parts';

export type WorkRow = Queueable<{
  kind: 'deliverable' | 'activity' | 'decision' | 'assertion';
  id: Id;
  /** The item whose screen the row opens. */
  item_id: Id;
  program_id: Id;
  title: string;
  person_id: Id | null;
  date: Day | null;
  status: DeliverableStatus | ActivityStatus | DecisionStatus | null;
  version: number;
}>;

export const MY_LISTS = ['commitments', 'assessments', 'approvals'] as const;

export type MyList = (typeof MY_LISTS)[number];
export type ProgramList = 'overdue' | 'approvals' | 'unassigned' | 'decisions';
export type WorklistRead = Page<WorkRow> & { program: ProgramFrame };
export type MyWorkRead = Record<MyList, Page<WorkRow>> & {
  programs: Partial<Record<Id, Pick<Program, 'name' | 'time_zone'>>>;
};

export const detailTypeOf = ({ kind }: WorkRow): Exclude<WorkRow['kind'], 'activity'> =>
  kind === 'activity' ? 'deliverable' : kind;

function shownChanges(row: WorkRow, { work }: Change): Partial<WorkRow> {
  switch (work.type) {
    case 'deliverable.update': {
      const { title = row.title, target_date = row.date, working_status = row.status } = work.changes;
      return { title, date: target_date, status: working_status };
    }
    case 'activity.update': {
      const { name = row.title, end_date = row.date, status = row.status } = work.changes;
      return { title: name, date: end_date, status };
    }
    case 'decision.update':
      return { title: work.changes.question ?? row.title };
    case 'assertion.update':
      return { title: work.changes.statement ?? row.title };
    default:
      return {};
  }
}

export const overlayWorkPage = <Data extends Page<WorkRow>>(page: Data, change: Change): Data => ({
  ...page,
  rows: page.rows.map((row) => edited(row, change, shownChanges(row, change))),
});

/** An assessment stays listed as Queued until the server has it. */
export const overlayMyList: Overlay<Page<WorkRow>> = (page, change) => {
  const { work, version } = change;
  const rated = work.type === 'assertion.rate' && page.rows.find((row) => row.id === work.target);
  if (!rated) return overlayWorkPage(page, change);
  if (version !== null) return { ...page, total: page.total - 1, rows: page.rows.filter((row) => row !== rated) };
  return { ...page, rows: page.rows.map((row) => (row === rated ? { ...row, queued: true } : row)) };
};

export const overlayMyWork: Overlay<MyWorkRead> = (data, change) => ({
  ...data,
  commitments: overlayMyList(data.commitments, change),
  assessments: overlayMyList(data.assessments, change),
  approvals: overlayMyList(data.approvals, change),
});
