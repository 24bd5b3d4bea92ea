import { progressAfter } from '@domain/deliverable';
import type { Deliverable } from '@domain/model';
import { type Change, edited, type Overlay, type Page, type ProgramFrame, type Queueable } from './parts';

type Progress = Pick<Deliverable, 'id' | 'version' | 'status' | 'working_status' | 'pct_complete'>;

export type DeliverableSummary = Queueable<Progress & Pick<Deliverable, 'title' | 'owner_id' | 'target_date'>>;
export type DeliverablesRead = Page<DeliverableSummary> & { program: ProgramFrame };

/** A list's short copy of a deliverable with an edit applied. */
export const editedSummary = <Row extends Progress>(row: Row, change: Change): Queueable<Row> =>
  change.work.type === 'deliverable.update'
    ? edited(row, change, { ...change.work.changes, ...progressAfter(row, change.work.changes) })
    : row;

export const overlayDeliverables: Overlay<DeliverablesRead> = (data, change) => ({
  ...data,
  rows: data.rows.map((row) => editedSummary(row, change)),
});
