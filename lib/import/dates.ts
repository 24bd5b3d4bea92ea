// A deliverable needs a target date, and one that is being set lies at most a year back.
import { targetDateProblem } from '@domain/deliverable';
import type { Day } from '@domain/model';
import { formatDay } from '../format';
import type { ImportRow } from './model';

/** The lead's one choice for all rows without a usable date. */
export type DateChoice = 'leaveOut' | { date: Day; keepOldAsBaseline: boolean };

function dateProblem({ role, values, problems }: ImportRow, today: Day, stored: Day | undefined): string | null {
  const date = values.target_date ?? stored;
  if (role !== 'item' || problems.some(({ field }) => field === 'target_date')) return null;
  if (date === undefined) return 'This row has no target date.';
  return date !== stored && targetDateProblem(date, today) ? `${formatDay(date)} is over a year ago.` : null;
}

function afterChoice(row: ImportRow, choice: DateChoice): ImportRow {
  if (choice === 'leaveOut') return { ...row, role: 'leftOut', problems: [], notes: [] };
  const old = row.values.target_date;
  const baseline = choice.keepOldAsBaseline && old ? { baseline_date: old } : {};
  return { ...row, values: { ...baseline, ...row.values, target_date: choice.date } };
}

/**
 * Applies the choice to a plan's rows, or marks those that need one.
 * `storedDateOf` gives the target date of the deliverable that a row stands for: a row that leaves it alone needs none.
 */
export const settleDates = (
  rows: readonly ImportRow[],
  today: Day,
  choice?: DateChoice,
  storedDateOf?: (row: ImportRow) => Day | undefined,
): ImportRow[] =>
  rows.map((written) => {
    const stored = storedDateOf?.(written);
    const row = choice && dateProblem(written, today, stored) ? afterChoice(written, choice) : written;
    const message = dateProblem(row, today, stored);
    return message ? { ...row, problems: [...row.problems, { field: 'target_date', message, fix: 'dates' }] } : row;
  });
