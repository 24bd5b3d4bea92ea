import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { z } from 'zod/v3';
import { useStore } from 'zustand';
import type { Intent } from '@domain/commands';
import type { FieldValues, Id } from '@domain/model';
import type { Refusal } from '@domain/refusal';
import { Button, type ButtonProps } from '@/components/common/Button';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useIsOpen } from '@/hooks/useIsOpen';
import { useOnline } from '@/hooks/useOnline';
import { showRefusal } from '@/hooks/useRuledForm';
import { toast } from '@/lib/toast';
import { NeedsConnection } from '../NeedsConnection';
import { FormSheet } from './FormSheet';

type Props<Fields extends z.AnyZodObject> = {
  title: string;
  fields: Fields;
  values: FieldValues;
  draftKey: string;
  programId: Id | null;
  intent(values: z.output<Fields>): Intent;
  /** The approver, for a verdict. */
  by?: Id;
  /** A rule that needs more than one field, answered here so that nobody waits for the server to say it. */
  check?(values: z.output<Fields>): Refusal | null;
  submit?: Pick<ButtonProps, 'label' | 'kind'>;
  /** The toast on success. It also names the work when its outcome is told late. */
  done: string;
  /** Offers "Save and add another". */
  repeatable?: boolean;
  onDone?(id: Id): void;
  onRefused?(refusal: Refusal): void;
  onClose(): void;
  children: ReactNode;
};

/** The form of an online-only command: creating, inviting, passing or giving a verdict. */
export function CommandSheet<Fields extends z.AnyZodObject>(props: Props<Fields>): ReactNode {
  const { draftKey: key, programId, intent, by, check, submit = { label: 'Save' }, done, repeatable, children } = props;
  const title = props.title.replace(/\?$/, '');
  const { writer, courier, drafts } = useWorkspace();
  const draft = useDraftForm({ ...props, title });
  const action = useAction();
  const isOpen = useIsOpen();
  const offline = !useOnline();
  // It can also be under way from an earlier opening of this form.
  const busy = useStore(courier.state, ({ sending }) => sending.includes(key)) || action.busy;
  const earlier = useStore(drafts.state, (all) =>
    all.get(key)?.sent ? 'unknown' : all.get(key)?.saved && 'partly_saved',
  );

  function finish(id: Id): void {
    props.onClose();
    props.onDone?.(id);
  }

  const onSaved = useEffectEvent((id: Id) => action.busy || finish(id));
  useEffect(
    () =>
      courier.state.subscribe(
        ({ done: saved }, before) => saved !== before.done && saved?.key === key && onSaved(saved.result.id),
      ),
    [courier, key],
  );

  async function send(values: z.output<Fields>, andAnother: boolean): Promise<void> {
    const reply = await writer.run(intent(values), { key, title, by, program_id: programId });
    if (reply.ok) toast(done);
    else if (!isOpen()) toast(`Not saved: ${title}. ${reply.refusal.message}`, 'bad');
    if (!isOpen()) return;
    if (reply.ok) return andAnother ? draft.restart(draft.base) : finish(reply.result.id);
    showRefusal(draft.form, reply.refusal);
    props.onRefused?.(reply.refusal);
  }

  const save = (andAnother: boolean): Promise<void> =>
    draft.form.handleSubmit((values) => {
      const problem = check?.(values);
      return problem ? showRefusal(draft.form, problem) : action.start(() => send(values, andAnother));
    })();

  const note = (
    <>
      <NeedsConnection action="This" />
      {repeatable && (
        <Button
          kind="quiet"
          icon="plus"
          label="Save and add another"
          disabled={offline || busy}
          onPress={() => save(true)}
        />
      )}
    </>
  );

  return (
    <FormSheet
      title={props.title}
      draft={draft}
      delivery={busy ? 'sending' : (earlier ?? 'unsent')}
      onClose={props.onClose}
      note={note}
      buttons={<Button grow {...submit} busy={busy} disabled={offline} onPress={() => save(false)} />}
    >
      {children}
    </FormSheet>
  );
}
