import { hashKey } from '@tanstack/react-query';
import { type ReadArgs, type ReadData, type ReadName, READS } from '../reads/catalog';
import type { Cache, Cached } from '../storage/cache';

/** Null when the item is gone or out of the viewer's reach. */
export type Loaded<Name extends ReadName> = ReadData[Name] | null;
export type Kept<Name extends ReadName> = { data: Loaded<Name>; at: number };
export type Stamp = Pick<Cached, 'at' | 'programs'>;
/** Any read with its reply. */
export type Answered = { [Name in ReadName]: { name: Name; args: ReadArgs[Name]; data: Loaded<Name> } }[ReadName];

export const cacheKey = <Name extends ReadName>(name: Name, args: ReadArgs[Name]): string => hashKey([name, args]);

/** The cache, by read. */
export interface Shelf {
  get<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Kept<Name> | undefined;
  put(name: ReadName, args: ReadArgs[ReadName], data: unknown, stamp: Stamp): void;
  /** The arguments of each stored reply to a read that mentions an id. */
  mentioning<Name extends ReadName>(name: Name, id: string): ReadArgs[Name][];
}

export function shelfOf(cache: Cache): Shelf {
  const parsed = new WeakMap<Cached, unknown>();
  return {
    get<Name extends ReadName>(name: Name, args: ReadArgs[Name]) {
      const key = cacheKey(name, args);
      const entry = cache.get(key);
      if (!entry) return undefined;
      if (!parsed.has(entry)) parsed.set(entry, cache.read(key, READS[name].schema));
      const data = parsed.get(entry) as Loaded<Name> | undefined;
      return data === undefined ? undefined : { data, at: entry.at };
    },
    put: (name, args, data, stamp) => void cache.put(cacheKey(name, args), { ...stamp, json: JSON.stringify(data) }),
    mentioning: (name, id) =>
      cache
        .keys()
        .filter((key) => key.startsWith(`["${name}",`) && cache.get(key)?.json.includes(id))
        .map((key) => JSON.parse(key)[1]),
  };
}
