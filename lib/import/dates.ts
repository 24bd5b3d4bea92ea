// A deliverable needs a target date, and one that is being set lies at most a year back.
import { targetDateProblem } from '@domain/deliverable';
import type { Day } from '@domain/model';
import { formatDay } from '../format';
import type { ImportRow } from './model';

/** The lead's one choice for all rows without a usable date. */
export type DateChoice = 'leaveOut' | { date: Day; keepOldAsBaseline: boolean };

function dateProblem({ role, values, problems }: ImportRow, today: Day): string | null {
  const date = values.target_date;
  if (role !== 'item' || problems.some(({ field }) => field === 'target_date')) return null;
  if (date === undefined) return 'This row has no target date.';
  return targetDateProblem(date, today) ? `${formatDay(date)} is over a year ago.` : null;
}

function afterChoice(row: ImportRow, choice: DateChoice): ImportRow {
  if (choice === 'leaveOut') return { ...row, role: 'leftOut', problems: [], notes: ['It needs a date.'] };
  const old = row.values.target_date;
  const baseline = choice.keepOldAsBaseline && old ? { baseline_date: old } : {};
  return { ...row, values: { ...baseline, ...row.values, target_date: choice.date } };
}

/** A date that cannot be set leaves the stored one alone, so that the same file changes nothing the second time. */
function besideStored(row: ImportRow, stored: Day, problem: string): ImportRow {
  const { target_date = stored, ...values } = row.values;
  if (target_date === stored) return row;
  return { ...row, values, notes: [...row.notes, `${problem} The target date stays ${formatDay(stored)}.`] };
}

/**
 * Applies the choice to a plan's rows, or marks those that need one.
 * `storedDateOf` gives the target date of the deliverable that a row stands for. Such a row needs no choice.
 */
export const settleDates = (
  rows: readonly ImportRow[],
  today: Day,
  choice?: DateChoice,
  storedDateOf?: (row: ImportRow) => Day | undefined,
): ImportRow[] =>
  rows.map((written) => {
    const stored = storedDateOf?.(written);
    const problem = dateProblem(written, today);
    if (!problem) return written;
    if (stored) return besideStored(written, stored, problem);
    const row = choice ? afterChoice(written, choice) : written;
    const message = dateProblem(row, today);
    return message ? { ...row, problems: [...row.problems, { field: 'target_date', message, fix: 'dates' }] } : row;
  });
