import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod/v3';
import { useStore } from 'zustand';
import { changedValues, isEmpty, pickValues } from '@domain/changes';
import type { FieldValues, Id } from '@domain/model';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { draftOf, footingOf } from '@/lib/editing';
import type { Base, Draft } from '@/lib/storage/drafts';
import { type RuledForm, useRuledForm } from './useRuledForm';

type Options<Fields> = {
  fields: Fields;
  draftKey: string;
  /** What the draft is listed as, and the item on whose screen the form is. */
  title: string;
  itemId?: Id;
  programId: Id | null;
  values: FieldValues;
  version?: number;
};

export type DraftForm<Fields extends z.AnyZodObject> = {
  form: RuledForm<Fields>;
  /** What the input stands on. */
  base: Base;
  /** What was typed and differs from the item, as far as the rules can read it. */
  input: Partial<z.output<Fields>>;
  /** Whether the form opened with input from an earlier visit. */
  restored: boolean;
  /** Starts again from a base, with `input` typed over it. */
  restart(base: Base, input?: FieldValues): void;
  forget(): void;
};

const NOTHING: FieldValues = {};

/** What the rules cannot read yet counts as it is typed. */
const readSoFar = (fields: z.AnyZodObject, typed: FieldValues): FieldValues =>
  Object.fromEntries(
    Object.entries(typed).map(([field, value]) => {
      const parsed = fields.shape[field]?.safeParse(value);
      return [field, parsed?.success ? parsed.data : value];
    }),
  );

/** A form whose input survives leaving the screen and a restart. Fields that were not touched follow the item. */
export function useDraftForm<Fields extends z.AnyZodObject>(options: Options<Fields>): DraftForm<Fields> {
  const { fields, draftKey, title, itemId, programId, values, version = 0 } = options;
  const { drafts } = useWorkspace();
  const draft = useStore(drafts.state, (all) => all.get(draftKey));
  const own = (all: FieldValues): FieldValues => pickValues(all, Object.keys(fields.shape));

  const typed = draft?.values ?? NOTHING;
  const footing = footingOf<z.output<Fields>>(draft?.base, { version, values }, readSoFar(fields, typed));
  const { base, newest, input } = footing;
  const [restored, setRestored] = useState(!isEmpty(input));
  const form = useRuledForm(fields, own({ ...newest, ...typed }));

  const keep = (kept: Pick<Draft, 'base' | 'values'>): void =>
    drafts.type(draftKey, { program_id: programId, title, item_id: itemId, ...kept });

  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: (state) => state.name && keep(draftOf(footing, typed, state.values)),
    }),
  );

  const followItem = useEffectEvent(() => {
    const wanted = own({ ...newest, ...typed });
    if (!isEmpty(changedValues(form.getValues(), wanted))) form.reset(wanted, { keepErrors: true });
  });
  const newestText = JSON.stringify(newest);
  useEffect(() => followItem(), [newestText]);

  return {
    form,
    base,
    input,
    restored,
    restart(next, touched = {}) {
      setRestored(false);
      form.reset(own({ ...next.values, ...touched }));
      keep({ base: next, values: touched });
    },
    forget: () => drafts.forget(draftKey),
  };
}
