import { z } from 'zod/v3';
import type { Id } from '@domain/model';
import type { Folder } from './disk';
import { parseStored } from './parseStored';

export const fieldValuesSchema = z.record(
  z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string()).readonly()]).optional(),
);

const draftSchema = z.object({
  format: z.literal(1),
  program_id: z.string().nullable(),
  values: fieldValuesSchema,
  /** For an edit, the item as it stood when typing began. */
  base: z.object({ version: z.number(), values: fieldValuesSchema }).optional(),
});

export type Draft = Omit<z.output<typeof draftSchema>, 'format'>;

export interface Drafts {
  get(key: string): Draft | undefined;
  /** Null discards the draft. */
  set(key: string, draft: Draft | null): void;
  count(): number;
  keepOnly(programIds: readonly Id[]): void;
}

/** Half-typed input, written through on every change. */
export async function openDrafts(folder: Folder): Promise<Drafts> {
  const drafts = new Map<string, Draft>();
  for (const [key, text] of await folder.entries()) {
    const draft = parseStored(draftSchema, text);
    if (draft) drafts.set(key, draft);
  }

  function set(key: string, draft: Draft | null): void {
    if (draft) drafts.set(key, draft);
    else drafts.delete(key);
    const stored = draft ? folder.write(key, JSON.stringify({ ...draft, format: 1 })) : folder.remove([key]);
    // On a full disk the text is still in the form, and saving it reports the problem.
    stored.catch(() => {});
  }

  return {
    get: (key) => drafts.get(key),
    set,
    count: () => drafts.size,
    keepOnly(programIds) {
      for (const [key, { program_id }] of drafts) if (program_id && !programIds.includes(program_id)) set(key, null);
    },
  };
}
