import { createStore, type StoreApi } from 'zustand/vanilla';
import { allNeeded, hasNoGaps, LIST_KEYS } from './offline/myWork';
import { createRound, FRESH_FOR_MS } from './offline/round';
import type { Ports } from './ports';
import type { Reader } from './reader';
import type { Cache } from './storage/cache';

// The open screen gets the network first.
const START_DELAY_MS = 2_000;

/** How much of My Work is on the device. With `some` the rest is still to come, and with `full` it has no room. */
export type Keeping = 'checking' | 'all' | 'some' | 'full';

export type Prefetching = { keeping: StoreApi<Keeping>; soon(): void; stop(): void };

/** Keeps My Work, the screens behind it and their evidence on disk, soonest first. */
export function startPrefetching(reader: Reader, cache: Cache, clock: Ports['clock']): Prefetching {
  const { shelf } = reader;
  const keeping = createStore<Keeping>(() => 'checking');
  let phase: 'idle' | 'listing' | 'fetching' = 'idle';
  let stopped = false;
  let isOutdated = false;
  let failures = 0;
  let cancel = (): void => {};
  const fetchWhatIsDue = createRound(reader, cache, () => stopped);

  async function hasAll(): Promise<boolean> {
    const keys = [...LIST_KEYS.filter(cache.get), ...allNeeded(shelf).map(({ key }) => key)];
    return hasNoGaps(shelf) && (await Promise.all(keys.map(cache.isOnDisk))).every(Boolean);
  }

  async function fetchAll(): Promise<boolean> {
    phase = 'listing';
    await reader.preload('my_work', {});
    phase = 'fetching';
    return fetchWhatIsDue();
  }

  async function round(): Promise<void> {
    isOutdated = false;
    const succeeded = await fetchAll().catch(() => false);
    keeping.setState((await hasAll()) ? 'all' : succeeded && !isOutdated ? 'full' : 'some');
    failures = succeeded ? 0 : failures + 1;
    phase = 'idle';
    const pause = succeeded ? FRESH_FOR_MS : Math.min(START_DELAY_MS * 2 ** failures, FRESH_FOR_MS);
    startIn(isOutdated ? START_DELAY_MS : pause);
  }

  function startIn(delay: number): void {
    cancel();
    if (!stopped) cancel = clock.after(delay, () => void round());
  }

  function soon(): void {
    // Asking again does not put off a round that is about to start.
    if (phase === 'idle' && !isOutdated) startIn(START_DELAY_MS);
    isOutdated = true;
  }

  async function onNews(): Promise<void> {
    if (phase !== 'listing') soon();
    if (keeping.getState() === 'all' && !(await hasAll())) keeping.setState('some');
  }

  const stops = [
    reader.account.subscribe((now, before) => {
      if (phase !== 'listing' && now?.work_count !== before?.work_count) soon();
    }),
    // One change may rewrite several entries, so they are looked at once it is done.
    ...LIST_KEYS.map((key) => cache.watch(key, () => queueMicrotask(() => void onNews()))),
  ];
  soon();

  return {
    keeping,
    soon,
    stop() {
      stopped = true;
      cancel();
      stops.forEach((stop) => stop());
    },
  };
}
