import { hashKey, type InfiniteData, QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { id as idRule } from '@domain/fields';
import type { Id } from '@domain/model';
import type { Api } from './api';
import { failedWith } from './failure';
import { COPIES, withStandings } from './offline/gates';
import { repliesOn } from './offline/replies';
import { type Loaded, type Shelf, shelfOf } from './offline/shelf';
import { overlaid, type ReadArgs, type ReadData, type ReadName, READS } from './reads/catalog';
import { type Account, accountSchema, type Envelope } from './reads/envelope';
import type { Change } from './reads/overlay';
import type { ProgramFrame } from './reads/parts';
import { MY_LISTS } from './reads/work';
import type { Cache } from './storage/cache';

export interface Reader {
  queries: QueryClient;
  shelf: Shelf;
  /** The shelf, as a new object whenever it gets another copy of a gate. */
  gates: StoreApi<Shelf>;
  /** Undefined until the first read on this device. */
  account: StoreApi<Account | undefined>;
  /** Asks the server, and keeps the reply on disk. */
  load<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Promise<Loaded<Name>>;
  /** Loads a screen that is not open yet. */
  preload<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Promise<Loaded<Name>>;
  cached<Name extends ReadName>(name: Name, args: ReadArgs[Name]): { data: Loaded<Name>; at: number } | undefined;
  /** Writes saved work into every stored read that shows it. */
  absorb(change: Change): Promise<void>;
  /** Reloads what is on screen, after a write. */
  refresh(): Promise<void>;
}

type Key = [ReadName, ReadArgs[ReadName]];

const ACCOUNT_KEY = hashKey(['account']);

export function createReader(
  api: Pick<Api, 'query'>,
  cache: Cache,
  onPrograms: (ids: Id[]) => void,
  onStaleScore: (id: Id) => void,
): Reader {
  const retry = (failures: number, error: Error): boolean => failures < 1 && failedWith(error, 'signed-out');
  const queries = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry, retryDelay: 0 } } });
  const account = createStore<Account | undefined>(() => cache.read(ACCOUNT_KEY, accountSchema) ?? undefined);
  const shelf = shelfOf(cache);
  const gates = createStore(() => shelf);
  const replies = repliesOn(shelf);
  let writes = 0;

  async function load<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Promise<Loaded<Name>> {
    if ('target' in args && !idRule.safeParse(args.target).success) return null;
    const writesBefore = writes;
    const envelope = await api.query<Envelope<(ReadData[Name] & { program?: ProgramFrame }) | null>>(
      `read_${name}`,
      (client) => client.rpc(`read_${name}`, args),
    );
    // A reply that set out before one of our own writes may lack it.
    if (writes !== writesBefore) return load(name, args);

    const { data, program_ids } = envelope;
    const at = Date.now();
    const programs = data?.program ? [data.program.id] : program_ids;
    if (cache.keepOnly(program_ids)) {
      queries.removeQueries({ type: 'inactive' });
      void queries.invalidateQueries(undefined, { cancelRefetch: false });
    }
    replies.keep(name, args, data, { at, programs });
    if (COPIES.some((copy) => copy === name)) gates.setState({ ...shelf });
    keepAccount(envelope.account);
    onPrograms(program_ids);
    envelope.stale_milestone_ids.forEach(onStaleScore);
    return data;
  }

  function keepAccount(next: Account): void {
    void cache.put(ACCOUNT_KEY, { at: Date.now(), programs: [], json: JSON.stringify(next) });
    account.setState((known) => replaceEqualDeep(known, next), true);
  }

  function myWorkCount(): number {
    const work = shelf.get('my_work', {})?.data;
    return MY_LISTS.reduce((sum, list) => sum + (work?.[list].total ?? 0), 0);
  }

  async function absorb(change: Change): Promise<void> {
    const { work, about } = change;
    writes += 1;
    if (!('target' in work)) return;
    await queries.cancelQueries();
    const changes = withStandings(shelf, [change]);

    const after = <Name extends ReadName>([name, args]: [Name, ReadArgs[Name]], data: Loaded<Name>): Loaded<Name> =>
      work.type === `${name}.delete` && 'target' in args && args.target === work.target
        ? null
        : data && overlaid(name, data, changes);

    for (const { queryKey, state } of queries.getQueryCache().getAll()) {
      queries.setQueryData<InfiniteData<Loaded<ReadName>>>(
        queryKey,
        (held) => held && { ...held, pages: held.pages.map((page) => after(queryKey as Key, page)) },
        { updatedAt: state.dataUpdatedAt },
      );
    }

    const countBefore = myWorkCount();
    const rewrites = cache.keys().map(async (key) => {
      const entry = cache.get(key);
      const [name, args]: Key = JSON.parse(key);
      const scored = name === 'overview' || name === 'programs' ? about?.milestone_id : null;
      if (!entry || ![work.target, about?.item_id, scored].some((id) => id && entry.json.includes(id))) return;
      const data = name in READS && shelf.get(name, args)?.data;
      if (data) await cache.put(key, { ...entry, json: JSON.stringify(after([name, args], data)) });
    });
    const known = account.getState();
    if (known) keepAccount({ ...known, work_count: Math.max(0, known.work_count + myWorkCount() - countBefore) });
    await Promise.all(rewrites);
  }

  return {
    queries,
    shelf,
    gates,
    account,
    load,
    async preload(name, args) {
      const data = await load(name, args);
      // A copy in memory would otherwise hide the newer one on disk.
      queries.removeQueries({ queryKey: [name, args], exact: true, type: 'inactive' });
      return data;
    },
    cached: replies.find,
    absorb,
    async refresh() {
      writes += 1;
      await queries.invalidateQueries();
    },
  };
}
