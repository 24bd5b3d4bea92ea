import { groupBy } from '@domain/lists';
import { cacheKey, type Reader } from './reader';
import { detailTypeOf, MY_LISTS, type WorkRow } from './reads/work';
import { type Cache, CACHE_BUDGET_BYTES } from './storage/cache';

// The open screen gets the network first.
const START_DELAY_MS = 2_000;
const FRESH_FOR_MS = 10 * 60_000;
// The other half is for screens that people open themselves.
const BUDGET_BYTES = CACHE_BUDGET_BYTES / 2;
// More rows than this could not fit in the budget.
const MAX_ROWS_PER_LIST = 400;

/** Keeps My Work and the details behind it on disk, soonest first. */
export function startPrefetching(reader: Reader, cache: Cache): { soon(): void; stop(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let round = 0;
  // The rows, each with its version, whose details were fetched since the app started.
  const fetched = new Set<string>();

  async function myRows(): Promise<WorkRow[]> {
    const work = await reader.preload('my_work', {});
    const all: WorkRow[] = [];
    for (const list of MY_LISTS) {
      const rows = [...(work?.[list].rows ?? [])];
      for (let after = work?.[list].next; after && rows.length < MAX_ROWS_PER_LIST;) {
        const page = await reader.preload('my_list', { list, after });
        rows.push(...(page?.rows ?? []));
        after = page?.next;
      }
      all.push(...rows);
    }
    return all.sort((a, b) => (a.date ?? '9').localeCompare(b.date ?? '9'));
  }

  async function prefetch(thisRound: number): Promise<void> {
    const rows = await myRows();
    const favoured = new Set([cacheKey('my_work', {}), cacheKey('programs', {})]);
    cache.favour(favoured);
    let bytes = 0;
    for (const [target, group] of groupBy(rows, (row) => row.item_id)) {
      if (!group[0] || round !== thisRound || bytes > BUDGET_BYTES) return;
      const name = detailTypeOf(group[0]);
      const key = cacheKey(name, { target });
      const versions = group.map((row) => `${row.id} ${row.version}`);
      const isFresh = Date.now() - (cache.get(key)?.at ?? 0) < FRESH_FOR_MS;
      favoured.add(key);
      if (!isFresh || versions.some((version) => !fetched.has(version))) await reader.preload(name, { target });
      for (const version of versions) fetched.add(version);
      bytes += cache.get(key)?.bytes ?? 0;
    }
  }

  function startIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      startIn(FRESH_FOR_MS);
      // A failure ends the round. Reconnecting starts the next.
      prefetch(++round).catch(() => {});
    }, delay);
  }

  const soon = (): void => startIn(START_DELAY_MS);
  const unsubscribe = reader.account.subscribe((now, before) => {
    if (now && before && now.work_count > before.work_count) soon();
  });
  soon();

  return {
    soon,
    stop() {
      round += 1;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
