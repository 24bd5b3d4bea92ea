import type { ReactNode } from 'react';
import type { z } from 'zod/v3';
import type { Intent } from '@domain/commands';
import type { FieldValues, Id } from '@domain/model';
import type { Refusal } from '@domain/refusal';
import { Button, type ButtonProps } from '@/components/common/Button';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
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
  /** A rule that needs more than one field, answered here so that nobody waits for the server to say it. */
  check?(values: z.output<Fields>): Refusal | null;
  submit?: Pick<ButtonProps, 'label' | 'kind'>;
  /** The toast on success. */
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
  const {
    title,
    intent,
    check,
    submit = { label: 'Save' },
    done,
    repeatable,
    onDone,
    onRefused,
    onClose,
    children,
  } = props;
  const { writer } = useWorkspace();
  const draft = useDraftForm(props);
  const { busy, start } = useAction();
  const offline = !useOnline();

  async function send(values: z.output<Fields>, andAnother: boolean): Promise<void> {
    const problem = check?.(values);
    if (problem) return showRefusal(draft.form, problem);
    const reply = await writer.run(intent(values), draft.forget);
    if (!reply.ok) {
      showRefusal(draft.form, reply.refusal);
      return onRefused?.(reply.refusal);
    }
    toast(done);
    if (andAnother) return draft.restart(draft.base);
    onClose();
    onDone?.(reply.result.id);
  }

  const save = (andAnother: boolean): Promise<void> =>
    start(draft.form.handleSubmit((values) => send(values, andAnother)));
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
      title={title}
      draft={draft}
      onClose={onClose}
      note={note}
      buttons={<Button grow {...submit} busy={busy} disabled={offline} onPress={() => save(false)} />}
    >
      {children}
    </FormSheet>
  );
}
