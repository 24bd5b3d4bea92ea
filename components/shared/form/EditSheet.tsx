import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod/v3';
import { changedValues, isEmpty } from '@domain/changes';
import type { Intent } from '@domain/commands';
import type { FieldValues, Id } from '@domain/model';
import type { Refusal, Theirs } from '@domain/refusal';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useOnline } from '@/hooks/useOnline';
import { showRefusal } from '@/hooks/useRuledForm';
import type { About, Edit } from '@/lib/outbox/entry';
import { toast } from '@/lib/toast';
import { ConflictSheet } from './ConflictSheet';
import { FormSheet } from './FormSheet';

type Changes<Fields extends z.AnyZodObject> = Partial<z.output<Fields>>;

type Props<Fields extends z.AnyZodObject> = {
  title: string;
  fields: Fields;
  draftKey: string;
  about: About;
  item: { id: Id; version: number };
  /** All of the item's editable values as they are now, also those that this form does not show. */
  values: FieldValues;
  work(edit: { target: Id; version: number; changes: Changes<Fields> }, confirmed: boolean): Intent<Edit>;
  check?(changes: Changes<Fields>): Refusal | null;
  /** What saving the input so far would bring about. */
  warning?(changes: Changes<Fields>): ReactNode;
  /** A consequence that must be accepted before the save. */
  question?(changes: Changes<Fields>): string | null;
  onClose(): void;
  children: ReactNode;
};

/** Half-typed input as the rules read it. What they cannot read yet counts as it is typed. */
const readSoFar = (fields: z.AnyZodObject, typed: FieldValues): FieldValues =>
  Object.fromEntries(
    Object.entries(typed).map(([field, value]) => {
      const parsed = fields.shape[field].safeParse(value);
      return [field, parsed.success ? parsed.data : value];
    }),
  );

/** The form of an existing item. It sends only what changed, queues offline, and handles "Changed by someone else". */
export function EditSheet<Fields extends z.AnyZodObject>(props: Props<Fields>): ReactNode {
  const { title, fields, about, item, values, work, check, warning, question, onClose, children } = props;
  const { writer, reader } = useWorkspace();
  const online = useOnline();
  const { busy, start } = useAction();
  const draft = useDraftForm({ ...props, programId: about.program_id, version: item.version });
  const { form, base } = draft;
  const [theirs, setTheirs] = useState<Theirs | null>(null);
  const [asked, setAsked] = useState<string | null>(null);
  const input: Changes<Fields> = changedValues<z.output<Fields>>(
    base.values,
    readSoFar(fields, useWatch({ control: form.control })),
  );

  function finish(): void {
    draft.forget();
    onClose();
  }

  async function send(changes: Changes<Fields>, from: typeof base, confirmed: boolean): Promise<void> {
    if (isEmpty(changes)) return finish();
    const problem = check?.(changes);
    if (problem) return showRefusal(form, problem);
    const consequence = confirmed ? null : (question?.(changes) ?? null);
    setAsked(consequence);
    if (consequence) return;

    // A newer version with the same values is one's own queued edit having landed.
    const overtaken = item.version > from.version && !isEmpty(changedValues(from.values, values));
    if (overtaken && !online) return setTheirs({ version: item.version, values, by: null, at: null });
    const version = overtaken ? from.version : Math.max(from.version, item.version);

    const outcome = await writer.save({
      about,
      base: from.values,
      work: work({ target: item.id, version, changes }, confirmed),
    });
    if (typeof outcome === 'string') {
      toast(
        outcome === 'saved' ? 'Saved' : 'Queued. It is sent once the server can be reached.',
        outcome === 'saved' ? 'good' : 'info',
      );
      return finish();
    }
    if (outcome.theirs) setTheirs(outcome.theirs);
    else showRefusal(form, outcome);
    // Reloading a deleted item would take the form, and its input, off the screen.
    if (outcome.kind !== 'gone') void reader.refresh();
  }

  const save = (from: typeof base, confirmed: boolean): Promise<void> =>
    start(form.handleSubmit((entered) => send(changedValues(from.values, entered), from, confirmed)));

  function reapply({ version, values: theirValues }: Theirs, mine: FieldValues): void {
    const from = { version, values: theirValues };
    setTheirs(null);
    draft.restart(from, mine);
    void save(from, false);
  }

  return (
    <FormSheet
      title={title}
      draft={draft}
      onClose={onClose}
      note={warning?.(input)}
      buttons={<Button grow label="Save" busy={busy} onPress={() => save(base, false)} />}
    >
      {children}
      {asked && (
        <ConfirmSheet
          title="Save this change?"
          text={asked}
          confirm={{ label: 'Save anyway', onPress: () => save(base, true) }}
          onClose={() => setAsked(null)}
        />
      )}
      {theirs && (
        <ConflictSheet
          programId={about.program_id}
          base={base.values}
          mine={input}
          theirs={theirs}
          onReapply={(mine) => reapply(theirs, mine)}
          onDiscard={finish}
          onClose={() => setTheirs(null)}
        />
      )}
    </FormSheet>
  );
}
