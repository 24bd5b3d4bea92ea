// Searching and filtering without the server, among the rows of a list that was loaded before.
import { addDays, dayIn } from '@domain/days';
import { isFinished } from '@domain/deliverable';
import type { Day, Id } from '@domain/model';
import { matchesSearch } from '@domain/words';
import type { DeliverableFilters } from '@/constants/routes';
import { overlaid, type ReadArgs, type ReadData } from '../reads/catalog';
import type { Change } from '../reads/overlay';
import { restArgs } from './lists';
import type { Shelf } from './shelf';

type List = ReadData['deliverables'];

/** `missing` counts the rows that could not be searched, because they are not on the device. */
export type Found = { list: List; missing: number };

/** The twin of `filtered_deliverables` in SQL. tests/api/offline.test.ts holds them equal. */
function passes(row: List['rows'][number], filters: DeliverableFilters, me: Id, today: Day): boolean {
  const { status, milestone, mine, soon, overdue, q } = filters;
  const isDue = row.target_date < today ? overdue : soon && row.target_date <= addDays(today, 14);
  return (
    (!(soon || overdue) || (Boolean(isDue) && !isFinished(row))) &&
    (!status || row.status === status) &&
    (!milestone || row.milestone_id === milestone) &&
    (!mine || row.owner_id === me) &&
    (!q || matchesSearch(row.title, q))
  );
}

/** Whether a list with the `wider` filters has every row that the others let through. */
const covers = (wider: DeliverableFilters, filters: DeliverableFilters): boolean =>
  (['status', 'milestone', 'mine'] as const).every((name) => !wider[name] || wider[name] === filters[name]) &&
  (!(wider.soon || wider.overdue) || (wider.soon === filters.soon && wider.overdue === filters.overdue)) &&
  matchesSearch(filters.q ?? '', wider.q ?? '');

export function findDeliverables(
  shelf: Shelf,
  { target, filters }: ReadArgs['deliverables'],
  queued: readonly Change[],
): Found | undefined {
  const searches = shelf.mentioning('deliverables', target).flatMap((args) => {
    const first = args.target === target && !args.after && covers(args.filters, filters);
    const page = first && shelf.get('deliverables', args)?.data;
    if (!page) return [];
    const rest = shelf.get('deliverables', restArgs(args))?.data;
    const joined = {
      ...page,
      rows: [...page.rows, ...(rest?.rows ?? [])],
      people: { ...rest?.people, ...page.people },
    };
    const whole = overlaid('deliverables', joined, queued);
    // Rows that release 0.1.0 kept do not name their milestone.
    const known = whole.rows.filter((row) => !filters.milestone || row.milestone_id !== undefined);
    const today = dayIn(page.program.time_zone, Date.now());
    const rows = known.filter((row) => passes(row, filters, page.program.me.id, today));
    return {
      list: { ...whole, rows, total: rows.length, next: null },
      missing: Math.max(0, whole.total - known.length),
    };
  });
  return searches.find(({ missing }) => missing === 0) ?? searches.sort((a, b) => b.list.total - a.list.total)[0];
}
