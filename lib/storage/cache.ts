import { z } from 'zod/v3';
import type { Rule } from '@domain/input/text';
import { without } from '@domain/lists';
import type { Id } from '@domain/model';
import { fromFormat1 } from './cacheFormat1';
import type { Folder } from './disk';
import { parseStored } from './parseStored';

// Half of Android's 6 MB, which leaves the rest to the queue, the drafts and the sign-in.
export const CACHE_BUDGET_BYTES = 3_000_000;
// Android cannot read back a value of 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 500_000;

const headerSchema = z.object({
  format: z.union([z.literal(1), z.literal(2)]),
  at: z.number(),
  bytes: z.number(),
  programs: z.array(z.string()),
  parts: z.number().default(1),
});

/** `json` stays text until a screen asks for it. `isOwn` marks what this run of the app wrote. */
export type Cached = z.output<typeof headerSchema> & { json: string; isOwn?: boolean };

export interface Cache {
  get(key: string): Cached | undefined;
  /** The entry's value. What an earlier run wrote must fit the schema, and is dropped otherwise. */
  read<Value>(key: string, schema: Rule<Value>): Value | null | undefined;
  keys(): string[];
  /** Never fails: an entry that the disk refuses lasts until the app closes. */
  put(key: string, entry: Pick<Cached, 'at' | 'programs' | 'json'>): Promise<void>;
  /** Whether the entry would be there after a restart. */
  isOnDisk(key: string): Promise<boolean>;
  /** Tells one listener whenever a key is given another value. */
  watch(key: string, onChange: () => void): () => void;
  /** These keys are evicted last, from the end. */
  favour(keys: ReadonlySet<string>): void;
  /** Drops whatever shows any other program, and says whether there was such a thing. */
  keepOnly(programIds: readonly Id[]): boolean;
}

const partKey = (key: string, part: number): string => (part === 0 ? key : `${key}#${part}`);
const partKeys = (key: string, parts = 0): string[] => Array.from({ length: parts }, (_, part) => partKey(key, part));

function inParts(json: string): string[] {
  // Storage would spoil half of a surrogate pair.
  const end = PART_LENGTH - Number((json.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff);
  return json.length <= end ? [json] : [json.slice(0, end), ...inParts(json.slice(end))];
}

/** Undefined unless every part is there, from one and the same write. */
function entryIn(stored: ReadonlyMap<string, string>, key: string): Cached | undefined {
  const [line = ''] = stored.get(key)?.split('\n', 1) ?? [];
  const header = parseStored(headerSchema, line);
  const parts = partKeys(key, header?.parts).map((name) => stored.get(name)?.split('\n') ?? []);
  if (!header || parts.some(([first, json]) => first !== line || !json)) return undefined;
  return { ...header, json: parts.map(([, json]) => json).join('') };
}

/** The last loaded data of each screen. A long entry takes several keys, each with a header line and part of the JSON. */
export async function openCache(folder: Folder): Promise<Cache> {
  const entries = new Map<string, Cached>();
  const written = new WeakMap<Cached, Promise<boolean>>();
  const watchers = new Map<string, () => void>();
  let favoured: ReadonlySet<string> = new Set();

  const keysOf = (key: string): string[] => partKeys(key, entries.get(key)?.parts);

  async function drop(keys: string[]): Promise<void> {
    const names = keys.flatMap(keysOf);
    for (const key of keys) entries.delete(key);
    await folder.remove(names);
  }

  function overBudget(): string[] {
    const newestFirst = [...entries].sort(([, a], [, b]) => b.at - a.at).map(([key]) => key);
    let room = CACHE_BUDGET_BYTES;
    return [...new Set([...favoured, ...newestFirst])].filter((key) => {
      const bytes = entries.get(key)?.bytes ?? 0;
      if (bytes > room) return true;
      room -= bytes;
      return false;
    });
  }

  async function write(key: string, entry: Cached, texts: string[], spent: string[]): Promise<boolean> {
    try {
      await Promise.all([drop(overBudget()), folder.remove(spent)]);
      if (entries.get(key) !== entry) return isOnDisk(key);
      await Promise.all(texts.map((text, part) => folder.write(partKey(key, part), text)));
      return true;
    } catch {
      // An older copy must not outlive a newer one that did not fit.
      await folder.remove(partKeys(key, entry.parts));
      return false;
    }
  }

  async function isOnDisk(key: string): Promise<boolean> {
    const entry = entries.get(key);
    return entry !== undefined && (written.get(entry) ?? true);
  }

  const stored = new Map(await folder.entries());
  for (const key of stored.keys()) {
    const entry = entryIn(stored, key);
    if (entry) entries.set(key, entry);
  }
  await folder.remove(without([...stored.keys()], [...entries.keys()].flatMap(keysOf)));

  return {
    get: (key) => entries.get(key),
    read(key, schema) {
      const entry = entries.get(key);
      if (!entry) return undefined;
      if (entry.isOwn || entry.json === 'null') return JSON.parse(entry.json);
      return parseStored(schema, entry.json, entry.format === 1 ? fromFormat1 : undefined) ?? void drop([key]);
    },
    keys: () => [...entries.keys()],
    async put(key, { at, programs, json }) {
      const bytes = new TextEncoder().encode(`${key}${programs}${json}`).length;
      const parts = inParts(json);
      const header = { format: 2, at, bytes, programs, parts: parts.length } as const;
      const entry = { ...header, json, isOwn: true };
      const texts = parts.map((part) => `${JSON.stringify(header)}\n${part}`);
      const spent = keysOf(key).slice(parts.length);
      const isNews = json !== entries.get(key)?.json;
      entries.set(key, entry);
      written.set(entry, write(key, entry, texts, spent));
      if (isNews) watchers.get(key)?.();
      await written.get(entry);
    },
    isOnDisk,
    watch(key, onChange) {
      watchers.set(key, onChange);
      return () => void watchers.delete(key);
    },
    favour(keys) {
      favoured = keys;
    },
    keepOnly(programIds) {
      const lost = [...entries].filter(([, { programs }]) => programs.some((id) => !programIds.includes(id)));
      void drop(lost.map(([key]) => key));
      return lost.length > 0;
    },
  };
}
