import { useState } from 'react';
import type { People } from '@domain/model';
import type { ReadArgs, ReadData } from '@/lib/reads/catalog';
import type { Slice } from '@/lib/reads/parts';
import { type Read, useRead } from './useRead';

/** The rows of a paged list so far, and the means to get more. */
export type Rows<Row> = Pick<Read<unknown>, 'hasMore' | 'loadMore' | 'fetching' | 'error'> & {
  rows: Row[];
  people: People;
};

export function rowsOf<Row extends { id: string }>(read: Omit<Read<Slice<Row>>, 'data'>): Rows<Row> {
  const { pages, hasMore, loadMore, fetching, error } = read;
  // A row that moved between two requests can be on two pages.
  const byId = new Map(pages.flatMap((page) => page.rows).map((row) => [row.id, row]));
  const people: People = Object.assign({}, ...pages.map((page) => page.people));
  return { rows: [...byId.values()], people, hasMore, loadMore, fetching, error };
}

type Continued = 'comments' | 'history' | 'my_list';
type RowOf<Name extends Continued> = ReadData[Name]['rows'][number];

/** Continues a list whose first page came with the screen's own read. */
export function useRows<Name extends Continued>(
  name: Name,
  args: ReadArgs[Name],
  first: Slice<RowOf<Name>>,
): Rows<RowOf<Name>> {
  const [asked, setAsked] = useState(false);
  const rest: Read<Slice<RowOf<Name>>> = useRead(
    name,
    { ...args, after: first.next },
    { enabled: asked && first.next !== null },
  );
  const start = (): void => (asked ? void rest.refresh() : setAsked(true));
  return rowsOf({
    ...rest,
    pages: [first, ...rest.pages],
    ...(rest.data === undefined && { hasMore: first.next !== null, loadMore: start }),
  });
}
