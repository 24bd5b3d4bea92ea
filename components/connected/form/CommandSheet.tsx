import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod/v3';
import { useStore } from 'zustand';
import { pickValues } from '@domain/changes';
import type { Intent } from '@domain/commands';
import type { Consent, Consequences, Taken } from '@domain/consent';
import type { FieldValues, Id } from '@domain/model';
import type { Refusal } from '@domain/refusal';
import { Button, type ButtonProps } from '@/components/design/Button';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useIsOpen } from '@/hooks/useIsOpen';
import { useOnline } from '@/hooks/useOnline';
import { showRefusal } from '@/hooks/useRuledForm';
import { toast } from '@/lib/toast';
import { ConsentSheet } from '../consent/ConsentSheet';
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
  /** Whether the form mentions an answer that it takes away, so that the question does not call it news. */
  isListed?(answer: Taken): boolean;
  submit?: Pick<ButtonProps, 'label' | 'kind'>;
  /** The toast on success. It also names the work when its outcome is told late. */
  done: string;
  /** Offers "Save and add another". */
  repeatable?: boolean;
  /** The fields that "Save and add another" leaves as they are. */
  carried?: readonly string[];
  /** It has no `values` when the input was discarded while it was under way. */
  onDone?(id: Id, values?: z.output<Fields>): void;
  onRefused?(refusal: Refusal): void;
  onClose(): void;
  children: ReactNode;
};

type Attempt<Values> = { values: Values; andAnother: boolean; given: Consent };

/** The form of an online-only command: creating, inviting, passing or giving a verdict. */
export function CommandSheet<Fields extends z.AnyZodObject>(props: Props<Fields>): ReactNode {
  type Try = Attempt<z.output<Fields>>;
  const { draftKey: key, programId, intent, by, check, submit = { label: 'Save' }, done, repeatable, children } = props;
  const title = props.title.replace(/\?$/, '');
  const { writer, courier, drafts } = useWorkspace();
  const carriedOf = (values: FieldValues): FieldValues => pickValues(values, props.carried ?? []);
  const [carried, setCarried] = useState(() => carriedOf(drafts.get(key)?.base?.values ?? props.values));
  const draft = useDraftForm({ ...props, title, values: { ...props.values, ...carried } });
  const [question, setQuestion] = useState<(Try & { consequences: Consequences }) | null>(null);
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
    props.onDone?.(id, props.fields.safeParse(draft.form.getValues()).data);
  }

  function startAnother(saved: FieldValues): void {
    setCarried(carriedOf(saved));
    draft.restart({ ...draft.base, values: { ...draft.base.values, ...carriedOf(saved) } });
  }

  function ask({ given, ...attempt }: Try, consequences: Consequences): void {
    const listed = consequences.taken.filter((answer) => props.isListed?.(answer)).map((answer) => answer.key);
    setQuestion({ ...attempt, consequences, given: { ...given, shown: [...(given.shown ?? []), ...listed] } });
  }

  const onSaved = useEffectEvent((id: Id) => action.busy || finish(id));
  useEffect(
    () =>
      courier.state.subscribe(
        ({ done: saved }, before) => saved !== before.done && saved?.key === key && onSaved(saved.result.id),
      ),
    [courier, key],
  );

  async function send(attempt: Try): Promise<void> {
    const { values, andAnother, given } = attempt;
    setQuestion(null);
    const reply = await writer.run({ ...given, ...intent(values) }, { key, title, by, program_id: programId });
    if (reply.ok) toast(done);
    else if (!isOpen()) toast(`Not saved: ${title}. ${reply.refusal.message}`, 'bad');
    if (!isOpen()) return;
    if (reply.ok) return andAnother ? startAnother(values) : finish(reply.result.id);
    if (reply.refusal.consequences) return ask(attempt, reply.refusal.consequences);
    showRefusal(draft.form, reply.refusal);
    props.onRefused?.(reply.refusal);
  }

  const save = (andAnother: boolean): Promise<void> =>
    draft.form.handleSubmit((values) => {
      const problem = check?.(values);
      return problem ? showRefusal(draft.form, problem) : action.start(() => send({ values, andAnother, given: {} }));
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
      {question && (
        <ConsentSheet
          title={`${title}?`}
          doing="This"
          consequences={question.consequences}
          given={question.given}
          confirm={{ ...submit, disabled: offline }}
          backLabel="Back to the form"
          onConfirm={(given) => action.start(() => send({ ...question, given }))}
          onClose={() => setQuestion(null)}
        />
      )}
    </FormSheet>
  );
}
