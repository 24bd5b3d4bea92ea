import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Id } from '@domain/model';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { withStandings } from '@/lib/offline/gates';
import type { Loaded } from '@/lib/offline/shelf';
import { queuedChanges } from '@/lib/outbox/queue';
import { overlaid, type ReadArgs, type ReadData, type ReadName } from '@/lib/reads/catalog';
import { useIsShown } from './useIsShown';

export type Read<Data> = {
  /** Undefined until it has been loaded once. Null when the item is gone. */
  data: Data | null | undefined;
  /** For a paged read, `data` and the pages loaded after it. */
  pages: Data[];
  /** Why the latest attempt failed. The data of an earlier one is still there. */
  error: Error | null;
  key: QueryKey;
  target: Id | undefined;
  /** Whether the server has answered since the screen opened. */
  isFresh: boolean;
  fetching: boolean;
  hasMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
};

type Options = { enabled?: boolean; keepPrevious?: boolean };

const neverNotify = () => (): void => {};

/** A screen's data: the cache at once, the server's on each focus, and queued work laid over both. */
export function useRead<Name extends ReadName>(
  name: Name,
  args: ReadArgs[Name],
  options: Options = {},
): Read<ReadData[Name]> {
  const { enabled = true, keepPrevious } = options;
  const { reader, outbox } = useWorkspace();
  // A covered screen follows neither the queue nor the server. It catches up when it is shown again.
  const shown = useIsShown();
  const waiting = useSyncExternalStore(
    shown ? outbox.state.subscribe : neverNotify,
    () => outbox.state.getState().waiting,
  );

  async function loadPage(after: string | null): Promise<Loaded<Name>> {
    if (after === null) return reader.load(name, args);
    const pageArgs = { ...args, after };
    return reader
      .load(name, pageArgs)
      .catch((error: unknown) => reader.cached(name, pageArgs)?.data ?? Promise.reject(error));
  }

  const key = [name, args];
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page && 'next' in page ? page.next : null),
    initialData() {
      const cached = reader.cached(name, args);
      return cached && { pages: [cached.data], pageParams: [null] };
    },
    initialDataUpdatedAt: () => reader.cached(name, args)?.at,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchOnMount: 'always',
    refetchOnWindowFocus: false,
    subscribed: shown,
    enabled,
  });

  const gates = useStore(reader.gates, (latest) => (waiting.length > 0 ? latest : reader.shelf));
  const loaded = enabled ? query.data?.pages : undefined;
  const pages = useMemo(
    () =>
      (loaded ?? []).flatMap((page) =>
        page ? [overlaid(name, page, withStandings(gates, queuedChanges(waiting)))] : [],
      ),
    [name, loaded, waiting, gates],
  );

  return {
    data: loaded && (pages[0] ?? null),
    pages,
    error: query.error,
    key,
    target: 'target' in args ? args.target : undefined,
    get isFresh() {
      return query.isFetchedAfterMount;
    },
    // Only a screen that reads this is drawn again for a reload that brings nothing new.
    get fetching() {
      return query.isFetching;
    },
    hasMore: query.hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage }),
    refresh: query.refetch,
  };
}
