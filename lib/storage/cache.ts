import { z } from 'zod/v3';
import type { Rule } from '@domain/input/text';
import type { Id } from '@domain/model';
import { fromFormat1 } from './cacheFormat1';
import type { Folder } from './disk';
import { parseStored } from './parseStored';

// Half of Android's 6 MB, which leaves the rest to the queue, the drafts and the sign-in.
export const CACHE_BUDGET_BYTES = 3_000_000;
// Android cannot read back a value of 2 MB.
const MAX_ENTRY_BYTES = 1_500_000;

const headerSchema = z.object({
  format: z.union([z.literal(1), z.literal(2)]),
  at: z.number(),
  bytes: z.number(),
  programs: z.array(z.string()),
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
  /** These keys are evicted last. */
  favour(keys: ReadonlySet<string>): void;
  /** Drops whatever shows any other program, and says whether there was such a thing. */
  keepOnly(programIds: readonly Id[]): boolean;
}

/** The last loaded data of each screen. Each entry is a header line, then the JSON. */
export async function openCache(folder: Folder): Promise<Cache> {
  const entries = new Map<string, Cached>();
  let favoured: ReadonlySet<string> = new Set();

  const unreadable = (await folder.entries()).flatMap(([key, text]) => {
    const [line = '', json] = text.split('\n');
    const header = parseStored(headerSchema, line);
    if (!header || !json) return [key];
    entries.set(key, { ...header, json });
    return [];
  });

  async function drop(keys: string[]): Promise<void> {
    for (const key of keys) entries.delete(key);
    await folder.remove(keys);
  }

  function overBudget(): string[] {
    let bytes = 0;
    return [...entries]
      .sort(([keyA, a], [keyB, b]) => Number(favoured.has(keyB)) - Number(favoured.has(keyA)) || b.at - a.at)
      .filter(([, entry]) => (bytes += entry.bytes) > CACHE_BUDGET_BYTES)
      .map(([key]) => key);
  }

  await drop(unreadable);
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
      if (bytes > MAX_ENTRY_BYTES) return drop([key]);
      const header = { format: 2, at, bytes, programs } as const;
      entries.set(key, { ...header, json, isOwn: true });
      await drop(overBudget());
      // An older copy must not outlive a newer one that did not fit.
      if (entries.has(key))
        await folder.write(key, `${JSON.stringify(header)}\n${json}`).catch(() => folder.remove([key]));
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
