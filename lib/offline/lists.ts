// A list's cursors move whenever its rows do. So all that follows its first page is kept as one entry, under a key
// without a cursor, and each page that arrives is fitted into it.
import type { Id } from '@domain/model';
import type { ReadArgs } from '../reads/catalog';
import type { Slice } from '../reads/parts';
import { ALL_MY_LISTS } from '../reads/work';
import { type Answered, cacheKey, type Kept, type Shelf, type Stamp } from './shelf';

const LISTS = ['my_list', 'notifications', 'worklist', 'deliverables', 'comments', 'history'] as const;

type ListName = (typeof LISTS)[number];
type List = { name: ListName; args: ReadArgs[ListName] };
type Row = { id: Id };

export const restArgs = <Args extends object>(args: Args): Args & { after: string } => ({ ...args, after: 'rest' });

const isList = <Read extends Pick<Answered, 'name'>>(read: Read): read is Read & List =>
  LISTS.some((name) => name === read.name);

export const isLaterPage = <Read extends Pick<Answered, 'name'>>(
  read: Read,
): read is Read & List & { args: { after: string } } => isList(read) && Boolean(read.args.after);

/** The lists that begin in a reply. */
function firstPagesIn(read: Answered): (List & { page: Slice<Row> })[] {
  const { name, args, data } = read;
  if (!data) return [];
  switch (name) {
    case 'my_work':
      return ALL_MY_LISTS.map((list) => ({ name: 'my_list', args: { list }, page: data[list] }));
    case 'milestone':
      return [{ name: 'history', args: { ...args, kind: name }, page: data.history }];
    case 'assertion':
    case 'deliverable':
    case 'decision': {
      const about = { target: 'top_id' in data ? data.top_id : args.target, kind: name };
      return (['comments', 'history'] as const).map((list) => ({ name: list, args: about, page: data[list] }));
    }
    default:
      return isList(read) && read.data ? [{ name: read.name, args: read.args, page: read.data }] : [];
  }
}

/** What follows a page in an older copy of its list. Nothing does if they have no row in common. */
function following(page: Slice<Row>, older: Omit<Slice<Row>, 'people'>): Omit<Slice<Row>, 'people'> {
  const places = new Map(older.rows.map(({ id }, place) => [id, place]));
  const last = page.rows.flatMap(({ id }) => places.get(id) ?? []).at(-1);
  const onPage = new Set(page.rows.map(({ id }) => id));
  const rows = page.next && last !== undefined ? older.rows.slice(last).filter(({ id }) => !onPage.has(id)) : [];
  return { rows, next: rows.length > 0 ? older.next : page.next };
}

export interface Lists {
  /** Every kept row after the first page, unless the cursor points past them. */
  rest(list: List): Kept<ListName> | undefined;
  addPage(list: List, page: Slice<Row>, stamp: Stamp): void;
  /** Called before a reply replaces the kept one, so that the rows which it pushes off a first page stay. */
  makeWayFor(read: Answered, stamp: Stamp): void;
}

export function listsOn(shelf: Shelf): Lists {
  // The row before each cursor that this run of the app has been given.
  const rowBefore = new Map<string, Id | undefined>();
  const restOf = ({ name, args }: List): Kept<ListName> | undefined => shelf.get(name, restArgs(args));

  return {
    rest(list) {
      const rest = restOf(list);
      return rest?.data?.next === list.args.after ? undefined : rest;
    },

    addPage({ name, args }, page, stamp) {
      const older: Slice<Row> = restOf({ name, args })?.data ?? { rows: [], people: {}, next: null };
      const previous = older.next === args.after ? older.rows.at(-1)?.id : rowBefore.get(cacheKey(name, args));
      const start = older.rows.findIndex(({ id }) => id === previous) + 1;
      const earlier = older.rows.slice(0, start).filter(({ id }) => !page.rows.some((row) => row.id === id));
      const { rows: later, next } = following(page, { ...older, rows: older.rows.slice(start) });
      const people = { ...older.people, ...page.people };
      shelf.put(name, restArgs(args), { ...page, rows: [...earlier, ...page.rows, ...later], people, next }, stamp);
      if (page.next) rowBefore.set(cacheKey(name, { ...args, after: page.next }), page.rows.at(-1)?.id);
    },

    makeWayFor(read, stamp) {
      firstPagesIn(read).forEach(({ page, ...list }, index) => {
        const rest = restOf(list);
        if (!rest?.data) return;
        const replaced = firstPagesIn({ ...read, data: shelf.get(read.name, read.args)?.data } as Answered)[index]
          ?.page;
        const kept = following(page, { ...rest.data, rows: [...(replaced?.rows ?? []), ...rest.data.rows] });
        if (
          kept.rows[0] === rest.data.rows[0] &&
          kept.rows.length === rest.data.rows.length &&
          kept.next === rest.data.next
        )
          return;
        const people = { ...rest.data.people, ...replaced?.people };
        shelf.put(list.name, restArgs(list.args), { ...rest.data, ...kept, people }, { ...stamp, at: rest.at });
      });
    },
  };
}
