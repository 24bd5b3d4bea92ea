import { useEffect, useState } from 'react';
import type { z } from 'zod/v3';
import { changedValues, isEmpty } from '@domain/changes';
import type { FieldValues, Id } from '@domain/model';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Draft } from '@/lib/storage/drafts';
import { type RuledForm, useRuledForm } from './useRuledForm';

type Options<Fields> = {
  fields: Fields;
  draftKey: string;
  programId: Id | null;
  values: FieldValues;
  version?: number;
};
type Base = NonNullable<Draft['base']>;

export type DraftForm<Fields extends z.AnyZodObject> = {
  form: RuledForm<Fields>;
  /** What the input started from. */
  base: Base;
  /** Whether the form opened with input from an earlier visit. */
  restored: boolean;
  hasInput(): boolean;
  /** Starts again from a base, with `input` typed over it. */
  restart(base: Base, input?: FieldValues): void;
  forget(): void;
};

/** A form whose input survives leaving the screen and a restart. */
export function useDraftForm<Fields extends z.AnyZodObject>(options: Options<Fields>): DraftForm<Fields> {
  const { fields, draftKey, programId, values, version = 0 } = options;
  const { drafts } = useWorkspace();
  const own = (all: FieldValues): FieldValues =>
    Object.fromEntries(Object.keys(fields.shape).map((field) => [field, all[field]]));

  const [draft, setDraft] = useState(() => drafts.get(draftKey));
  const [base, setBase] = useState(draft?.base ?? { version, values });
  const form = useRuledForm(fields, own({ ...base.values, ...draft?.values }));

  function keep(from: Base, typed: FieldValues): void {
    const input = changedValues(from.values, typed);
    drafts.set(draftKey, isEmpty(input) ? null : { program_id: programId, values: input, base: from });
  }

  useEffect(() =>
    form.subscribe({ formState: { values: true }, callback: (state) => state.name && keep(base, state.values) }),
  );

  return {
    form,
    base,
    restored: draft !== undefined,
    hasInput: () => drafts.get(draftKey) !== undefined,
    restart(next, input = {}) {
      setBase(next);
      setDraft(undefined);
      form.reset(own({ ...next.values, ...input }));
      keep(next, input);
    },
    forget: () => drafts.set(draftKey, null),
  };
}
