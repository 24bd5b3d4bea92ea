import { approverIds } from '@domain/approvals';
import { STATES } from '@/constants/states';
import { holderOf } from '../../format';
import { SHEET_NAMES } from '../../import/columns';
import type { OutputData } from '../../reads/outputs';
import { shownStatus } from '../../schedule';
import { importableColumns, peopleCell } from './importable';
import { type Table, tableOf, WIDTH } from './workbook';

type Data = OutputData['deliverables_export'];
type Row = Data['rows'][number];

export function deliverablesTable({ rows, people }: Data): Table {
  const verdicts = ({ votes }: Row): string =>
    votes
      .map((vote) => `${holderOf(people, vote.approver_id, undefined, vote)}: ${STATES[vote.verdict].label}`)
      .join('\n');

  return tableOf<Row>(
    SHEET_NAMES.plan,
    [
      ...importableColumns<Row>('plan', {
        reference: [WIDTH.short, ({ item }) => item.reference],
        section: [WIDTH.medium, ({ item }) => item.section],
        title: [WIDTH.text, ({ item }) => item.title],
        description: [WIDTH.text, ({ item }) => item.description],
        milestone: [WIDTH.medium, ({ milestone }) => milestone],
        owner: [WIDTH.name, ({ item }) => peopleCell(people, [item.owner_id])],
        approvers: [WIDTH.text, ({ votes }) => peopleCell(people, approverIds(votes))],
        approval_guidance: [WIDTH.text, ({ item }) => item.approval_guidance],
        baseline_date: [WIDTH.short, ({ item }) => ({ day: item.baseline_date })],
        target_date: [WIDTH.short, ({ item }) => ({ day: item.target_date })],
        status: [WIDTH.short, ({ item }) => STATES[shownStatus(item)].label],
        pct_complete: [WIDTH.short, ({ item }) => item.pct_complete],
        planned_effort_h: [WIDTH.short, ({ item }) => item.planned_effort_h],
        actual_effort_h: [WIDTH.short, ({ item }) => item.actual_effort_h],
        result: [WIDTH.text, ({ item }) => item.result],
      }),
      // By this last heading the import knows an export that was pasted or saved as .csv.
      ['Approval', WIDTH.name, verdicts],
    ],
    rows,
  );
}
