import { cacheKey } from './offline/shelf';
import type { Ports } from './ports';
import type { Reader } from './reader';
import type { ReadKey } from './reads/catalog';
import type { Cache } from './storage/cache';

const MOST_AT_ONCE = 4;
const MOST_A_MINUTE = 20;
// An opened screen asks the server anyway, so its first paint needs no newer copy than this.
const GOOD_FOR_MS = 10 * 60_000;

/** Takes the reads that are one tap away, likeliest first, in place of those that it was given before. */
export type LookAhead = (reads: readonly ReadKey[]) => void;

/** Loads them once the open screen has its own data. */
export function createLookAhead(reader: Reader, cache: Cache, ports: Pick<Ports, 'clock' | 'isOnline'>): LookAhead {
  let wanted: readonly ReadKey[] = [];
  let lately: { key: string; at: number }[] = [];

  function load(): void {
    if (wanted.length === 0 || !ports.isOnline() || reader.queries.isFetching() > 0) return;
    const now = ports.clock.now();
    lately = lately.filter(({ at }) => now - at < 60_000);
    for (const [name, args] of wanted) {
      const key = cacheKey(name, args);
      const isAtHand = now - (cache.get(key)?.at ?? 0) < GOOD_FOR_MS || lately.some((one) => one.key === key);
      if (isAtHand || lately.length >= MOST_A_MINUTE) continue;
      lately.push({ key, at: now });
      // If this fails, the screen loads for itself when it opens.
      reader.preload(name, args).catch(() => {});
    }
    wanted = [];
  }

  reader.queries.getQueryCache().subscribe(load);
  return (reads) => {
    wanted = reads.slice(0, MOST_AT_ONCE);
    load();
  };
}
