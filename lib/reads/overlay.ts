// The pieces from which the viewer's own work is laid over a read, before the server's next reply shows it.
import type { Command, Intent } from '@domain/commands';
import { isOpen } from '@domain/gate';
import type { Id, Timestamp } from '@domain/model';
import { type Score, scoredState } from '@domain/readiness';
import type { About, NewComment } from '../outbox/entry';
import type { Ahead, MilestoneRow, Page, Queueable } from './parts';

/** A gate as one of the device's copies has it, with the viewer's work in it. `revision` is the copy's. */
export type Standing = { revision: number; score: Score; aheadOf(top: Id): Ahead };

export type Change = {
  work: Command | NewComment;
  at: number;
  /** The one that the work produced, or null while it is queued. */
  version: number | null;
  about?: About;
  /** A verdict's approver. */
  by?: Id;
  /** Where the work leaves its gate, for reads that do not hold the gate's seats. The Milestone's comes first. */
  standings?(): Standing[];
};

export type Overlay<Data> = (data: Data, change: Change) => Data;

/** Work that is only being considered. */
export const previewOf = (intent: Intent): Change => ({ work: { ...intent, id: '' }, at: 0, version: null });

export const timeOf = (change: Change): Timestamp => new Date(change.at).toISOString();

type Versioned = { id: Id; version: number };

/** Whether a change is an edit of this row that the row does not hold yet. */
export const edits = ({ work, version }: Change, row: Versioned): boolean =>
  'changes' in work && work.target === row.id && (version === null || version > row.version);

/** A row with an edit applied. A copy that missed someone else's edit keeps its version, and so stays stale. */
export function edited<Row extends Versioned>(row: Row, change: Change, values?: object): Queueable<Row> {
  const { work, version } = change;
  if (!('changes' in work) || !edits(change, row)) return row;
  const stamp = version === null ? { queued: true } : { version: work.version === row.version ? version : row.version };
  const shown = Object.entries(values ?? work.changes).filter(([field]) => field in row);
  return { ...row, ...Object.fromEntries(shown), ...stamp };
}

export const withoutDeleted = <Row extends { id: Id }>(rows: Row[], { work }: Change): Row[] =>
  work.type.endsWith('.delete') && 'target' in work ? rows.filter(({ id }) => id !== work.target) : rows;

/** A page with other rows, which may be fewer. */
export const withRows = <Data extends Page<unknown>>(page: Data, rows: Data['rows']): Data => ({
  ...page,
  rows,
  total: page.total - page.rows.length + rows.length,
});

/** A row that is newer than every copy of its gate keeps the server's score, which may hold an objection that they lack. */
export function withScore(row: MilestoneRow, { about, standings }: Change): MilestoneRow {
  if (!standings || about?.milestone_id !== row.id || !isOpen(row)) return row;
  return { ...row, ...standings().find(({ revision }) => revision >= row.seats_revision)?.score };
}

export function overlayMilestoneRow(row: MilestoneRow, change: Change): MilestoneRow {
  const { work, version } = change;
  if (work.type !== 'milestone.pass' && work.type !== 'milestone.reopen') return withScore(edited(row, change), change);
  if (work.target !== row.id || version === null || version <= row.version) return row;
  return { ...row, state: work.type === 'milestone.pass' ? 'Passed' : scoredState(row) };
}
