import { hashKey, type InfiniteData, QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { id as idRule } from '@domain/fields';
import type { Id } from '@domain/model';
import type { Api } from './api';
import { failedWith } from './failure';
import { OVERLAYS, type ReadArgs, type ReadData, type ReadName } from './reads/catalog';
import type { Change, ProgramFrame } from './reads/parts';
import type { Cache } from './storage/cache';

export type Profile = { display_name: string; email: string; push_enabled: boolean };
/** What the app's frame shows on every screen. `profile` is null until the first sign-in has named it. */
export type Account = { profile: Profile | null; unread: number; work_count: number };

type Envelope<Data> = {
  data: (Data & { program?: ProgramFrame }) | null;
  program_ids: Id[];
  stale_milestone_ids: Id[];
  account: Account;
};

/** Null when the item is gone or out of the viewer's reach. */
export type Answer<Name extends ReadName> = ReadData[Name] | null;

export interface Reader {
  queries: QueryClient;
  /** Undefined until the first read on this device. */
  account: StoreApi<Account | undefined>;
  /** Asks the server, and keeps the answer on disk. */
  load<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Promise<Answer<Name>>;
  /** Loads a screen that is not open yet. */
  preload<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Promise<Answer<Name>>;
  cached<Name extends ReadName>(name: Name, args: ReadArgs[Name]): { data: Answer<Name>; at: number } | undefined;
  /** Writes accepted work into every stored read that shows it. */
  absorb(change: Change): Promise<void>;
  /** Reloads what is on screen, after a write. */
  refresh(): Promise<void>;
}

export const cacheKey = <Name extends ReadName>(name: Name, args: ReadArgs[Name]): string => hashKey([name, args]);

const ACCOUNT_KEY = hashKey(['account']);

export function createReader(
  api: Api,
  cache: Cache,
  onPrograms: (ids: Id[]) => void,
  onStaleScore: (id: Id) => void,
): Reader {
  const retry = (failures: number, error: Error): boolean => failures < 1 && failedWith(error, 'signed-out');
  const queries = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry, retryDelay: 0 } } });
  const account = createStore<Account | undefined>(() => parsed<Account>(ACCOUNT_KEY));
  let writes = 0;

  function parsed<Data>(key: string): Data | undefined {
    try {
      return JSON.parse(cache.get(key)?.json ?? '');
    } catch {
      return undefined;
    }
  }

  async function load<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Promise<Answer<Name>> {
    if ('target' in args && !idRule.safeParse(args.target).success) return null;
    const writesBefore = writes;
    const envelope = await api.query<Envelope<ReadData[Name]>>(`read_${name}`, (client) =>
      client.rpc(`read_${name}`, args),
    );
    // An answer that set out before one of our own writes may lack it.
    if (writes !== writesBefore) return load(name, args);

    const { data, program_ids } = envelope;
    const at = Date.now();
    const programs = data?.program ? [data.program.id] : program_ids;
    if (cache.keepOnly(program_ids)) {
      queries.removeQueries({ type: 'inactive' });
      void queries.invalidateQueries(undefined, { cancelRefetch: false });
    }
    void cache.put(cacheKey(name, args), { at, programs, json: JSON.stringify(data) });
    void cache.put(ACCOUNT_KEY, { at, programs: [], json: JSON.stringify(envelope.account) });
    account.setState((known) => replaceEqualDeep(known, envelope.account), true);
    onPrograms(program_ids);
    envelope.stale_milestone_ids.forEach(onStaleScore);
    return data;
  }

  function overlaid<Name extends ReadName>(name: Name, data: Answer<Name>, change: Change): Answer<Name> {
    return data && (OVERLAYS[name]?.(data, change) ?? data);
  }

  return {
    queries,
    account,
    load,
    async preload(name, args) {
      const data = await load(name, args);
      // A copy in memory would otherwise hide the newer one on disk.
      queries.removeQueries({ queryKey: [name, args], exact: true, type: 'inactive' });
      return data;
    },
    cached<Name extends ReadName>(name: Name, args: ReadArgs[Name]) {
      const key = cacheKey(name, args);
      const data = parsed<Answer<Name>>(key);
      return data === undefined ? undefined : { data, at: cache.get(key)?.at ?? 0 };
    },
    async absorb(change) {
      writes += 1;
      await queries.cancelQueries();
      for (const { queryKey, state } of queries.getQueryCache().getAll()) {
        queries.setQueryData<InfiniteData<Answer<ReadName>>>(
          queryKey,
          (held) =>
            held && { ...held, pages: held.pages.map((page) => overlaid(queryKey[0] as ReadName, page, change)) },
          { updatedAt: state.dataUpdatedAt },
        );
      }
      const rewrites = cache.keys().map(async (key) => {
        const entry = cache.get(key);
        if (!entry?.json.includes(change.about.item_id)) return;
        const [name]: [ReadName] = JSON.parse(key);
        await cache.put(key, {
          ...entry,
          json: JSON.stringify(overlaid(name, parsed<Answer<ReadName>>(key) ?? null, change)),
        });
      });
      await Promise.all(rewrites);
    },
    async refresh() {
      writes += 1;
      await queries.invalidateQueries();
    },
  };
}
