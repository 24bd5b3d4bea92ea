import { groupBy } from '@domain/lists';
import type { Id } from '@domain/model';
import { failedWith } from '../failure';
import type { Reader } from '../reader';
import { MAX_DETAILS } from '../reads/details';
import { ALL_MY_LISTS, type MyList } from '../reads/work';
import { type Cache, CACHE_BUDGET_BYTES } from '../storage/cache';
import { allNeeded, evidenceNeeded, keptRows, LIST_KEYS, type Need, restKey, screensNeeded } from './myWork';
import { cacheKey } from './shelf';

export const FRESH_FOR_MS = 10 * 60_000;
// The rest is for screens that people open themselves.
const BUDGET_BYTES = CACHE_BUDGET_BYTES * 0.8;
// More rows than this would leave no room for the screens behind them.
const MAX_ROWS_PER_LIST = 2000;

const KEPT_FIRST = [cacheKey('programs', {}), ...LIST_KEYS];

const isDetail = ({ name }: Need): boolean => name === 'deliverable' || name === 'decision';

/** What one request can bring: a gate, or some deliverables and decisions of one program. */
function inBatches(needs: Need[]): Need[][] {
  const counts = new Map<Id, number>();
  const placed = needs.map((need) => {
    if (!isDetail(need)) return { need, batch: need.key };
    const earlier = counts.get(need.program) ?? 0;
    counts.set(need.program, earlier + 1);
    return { need, batch: `${need.program} ${Math.floor(earlier / MAX_DETAILS)}` };
  });
  return [...groupBy(placed, ({ batch }) => batch).values()].map((group) => group.map(({ need }) => need));
}

/**
 * A round fetches whatever the kept My Work needs and the device lacks or has had for long. It goes on past a request
 * that the server fails, and says whether there was none.
 */
export function createRound(
  { shelf, preload, queries }: Reader,
  cache: Cache,
  isStopped: () => boolean,
): () => Promise<boolean> {
  // By read, the marks that its rows had when this run of the app fetched it.
  const fetched = new Map<string, Set<string>>();

  const isFresh = (key: string): boolean => Date.now() - (cache.get(key)?.at ?? 0) < FRESH_FOR_MS;
  const isDue = ({ key, marks }: Need): boolean => !isFresh(key) || marks.some((mark) => !fetched.get(key)?.has(mark));

  async function fetchRest(list: MyList): Promise<void> {
    const { rows, isWhole } = keptRows(shelf, list);
    if (isFresh(restKey(list)) && (isWhole || rows.length >= MAX_ROWS_PER_LIST)) return;
    let after = shelf.get('my_work', {})?.data?.[list].next;
    for (let count = 0; after && count < MAX_ROWS_PER_LIST;) {
      const page = await preload('my_list', { list, after });
      count += page?.rows.length ?? 0;
      after = page?.next;
    }
  }

  async function fetchAll(batch: Need[]): Promise<void> {
    const [first] = batch;
    if (!first) return;
    const idsOf = (type: Need['name']): Id[] => batch.flatMap(({ name, target }) => (name === type ? target : []));
    const items = { deliverable: idsOf('deliverable'), decision: idsOf('decision') };
    await (isDetail(first)
      ? preload('details', { target: first.program, ...items })
      : preload(first.name, { target: first.target }));
    for (const { key, name, target, marks } of batch) {
      fetched.set(key, new Set(marks));
      // A copy in memory would otherwise hide the newer one on disk.
      queries.removeQueries({ queryKey: name === 'my_gate' ? ['assertion'] : [name, { target }], type: 'inactive' });
    }
  }

  return async () => {
    let succeeded = true;
    async function attempt(request: () => Promise<void>): Promise<void> {
      if (isStopped()) return;
      await request().catch((error: unknown) => {
        if (!failedWith(error, 'server')) throw error;
        succeeded = false;
      });
    }

    for (const list of ALL_MY_LISTS) await attempt(() => fetchRest(list));

    // A row that leaves My Work and comes back is news again.
    const current = new Set(allNeeded(shelf).flatMap(({ marks }) => marks));
    for (const [key, marks] of fetched) fetched.set(key, new Set([...marks].filter((mark) => current.has(mark))));

    const counted = new Set(KEPT_FIRST);
    const hasRoom = (): boolean =>
      [...counted].reduce((sum, key) => sum + (cache.get(key)?.bytes ?? 0), 0) < BUDGET_BYTES;
    for (const needed of [screensNeeded, evidenceNeeded]) {
      cache.favour(new Set([...KEPT_FIRST, ...allNeeded(shelf).map(({ key }) => key)]));
      for (const batch of inBatches(needed(shelf))) {
        if (hasRoom()) await attempt(() => fetchAll(batch.filter(isDue)));
        for (const { key } of batch) counted.add(key);
      }
    }
    return succeeded;
  };
}
