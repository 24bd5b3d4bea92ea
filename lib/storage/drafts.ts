import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isEmpty } from '@domain/changes';
import type { Command, Intent } from '@domain/commands';
import { fieldValuesSchema, type Id } from '@domain/model';
import type { Folder } from './disk';
import { parseStored } from './parseStored';

const isCommand = (value: unknown): boolean => z.object({ type: z.string() }).safeParse(value).success;
const intent = z.custom<Intent>(isCommand);

const draftSchema = z.object({
  format: z.literal(1),
  program_id: z.string().nullable(),
  /** The form's name, and the item on whose screen it is. */
  title: z.string().optional(),
  item_id: z.string().optional(),
  values: fieldValuesSchema,
  /** For an edit, the item as it stood when typing began. */
  base: z.object({ version: z.number(), values: fieldValuesSchema }).optional(),
  /** A command that got no reply yet, with the form's wish and input at that moment. */
  sent: z
    .object({
      command: z.custom<Command>(isCommand),
      by: z.string().optional(),
      intent,
      values: fieldValuesSchema,
      discarded: z.boolean().optional(),
    })
    .optional(),
  /** What turned out to be saved after the input had moved on. */
  saved: z.object({ intent, result: z.object({ id: z.string(), version: z.number() }) }).optional(),
});

export type Draft = Omit<z.output<typeof draftSchema>, 'format'>;
export type Base = NonNullable<Draft['base']>;

/** A draft's key ends in the id of what it is for. */
export const subjectOfDraft = (key: string): Id => key.slice(key.indexOf(':') + 1);

export interface Drafts {
  state: StoreApi<ReadonlyMap<string, Draft>>;
  get(key: string): Draft | undefined;
  /** Resolves once it is on disk. A draft goes when it has neither input nor a command under way. */
  change(key: string, changes: Partial<Draft>): Promise<void>;
  /** Like `change`, for typing. On a full disk the text is still in the form, and saving it reports the problem. */
  type(key: string, changes: Partial<Draft>): void;
  /** Drops the input. A command that is under way is still followed up. */
  forget(key: string): void;
  keepOnly(programIds: readonly Id[]): void;
}

/** Half-typed input, written through on every change. */
export async function openDrafts(folder: Folder): Promise<Drafts> {
  const stored = (await folder.entries()).flatMap<[string, Draft]>(([key, text]) => {
    const draft = parseStored(draftSchema, text);
    return draft ? [[key, draft]] : [];
  });
  const state = createStore<ReadonlyMap<string, Draft>>(() => new Map(stored));
  const get = (key: string): Draft | undefined => state.getState().get(key);

  function change(key: string, changes: Partial<Draft>): Promise<void> {
    const draft = { program_id: null, values: {}, ...get(key), ...changes };
    const isSpent = isEmpty(draft.values) && !draft.sent;
    const all = new Map(state.getState()).set(key, draft);
    if (isSpent) all.delete(key);
    state.setState(all, true);
    return isSpent ? folder.remove([key]) : folder.write(key, JSON.stringify({ ...draft, format: 1 }));
  }

  const type = (key: string, changes: Partial<Draft>): void => void change(key, changes).catch(() => {});

  function forget(key: string): void {
    const sent = get(key)?.sent;
    type(key, { values: {}, base: undefined, saved: undefined, sent: sent && { ...sent, discarded: true } });
  }

  return {
    state,
    get,
    change,
    type,
    forget,
    keepOnly(programIds) {
      for (const [key, { program_id }] of state.getState())
        if (program_id && !programIds.includes(program_id)) forget(key);
    },
  };
}
