import { type ReactNode, useState } from 'react';
import type { z } from 'zod/v3';
import { useStore } from 'zustand';
import { type Consent, havingSeen, setsAside } from '@domain/consent';
import type { Refusal, Theirs } from '@domain/refusal';
import { Button } from '@/components/design/Button';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useIsOpen } from '@/hooks/useIsOpen';
import { showRefusal } from '@/hooks/useRuledForm';
import { type Attempt, consequencesOf, type Editable, submitEdit } from '@/lib/editing';
import { toast } from '@/lib/toast';
import { ConsentSheet } from '../consent/ConsentSheet';
import { ConsequenceNote, fitsInNote } from '../consent/ConsequenceNote';
import { ReasonBox } from '../consent/ReasonBox';
import { ConflictSheet } from './ConflictSheet';
import { FormSheet } from './FormSheet';

type Changes<Fields extends z.AnyZodObject> = Partial<z.output<Fields>>;

type Props<Fields extends z.AnyZodObject> = Editable<Changes<Fields>> & {
  title: string;
  fields: Fields;
  draftKey: string;
  onClose(): void;
  children: ReactNode;
};

const OUTCOMES = {
  saved: ['Saved', 'good'],
  queued: ['Queued. It is sent once the server can be reached.', 'info'],
  parked: ['Not saved yet. It is kept under Needs attention.', 'bad'],
} as const;

/** The form of an existing item. It sends only what changed, queues offline, and handles "Changed by someone else". */
export function EditSheet<Fields extends z.AnyZodObject>(props: Props<Fields>): ReactNode {
  type Try = Attempt<Changes<Fields>>;
  const { title, draftKey, about, item, onClose, children } = props;
  const { writer, reader, outbox, drafts } = useWorkspace();
  const { busy, start } = useAction();
  const isOpen = useIsOpen();
  const origin = { title: `${title}: ${about.title}`, itemId: about.item_id, programId: about.program_id };
  const draft = useDraftForm({ ...props, ...origin, version: item.version });
  const [stopped, setStopped] = useState<(Try & Pick<Refusal, 'theirs' | 'consequences'>) | null>(null);
  const [reason, setReason] = useState({ value: '', missing: false });
  const inDoubt = useStore(outbox.state, ({ waiting }) =>
    waiting.some((entry) => entry.withdrawn && entry.work.target === item.id),
  );

  const named = consequencesOf(props, draft.input);

  function finish(): void {
    draft.forget();
    onClose();
  }

  async function send(attempt: Try): Promise<void> {
    setStopped(null);
    const typed = drafts.get(draftKey)?.values;
    const outcome = await submitEdit(props, attempt, (entry) => writer.save(entry, isOpen));
    if (outcome === 'unchanged') return finish();
    if (typeof outcome === 'string') {
      const [words, tone] = OUTCOMES[outcome];
      toast(words, tone);
      if (isOpen()) finish();
      else if (drafts.get(draftKey)?.values === typed) draft.forget();
      return;
    }
    if (!isOpen()) toast(`Not saved: ${outcome.message} Your input is kept in the form.`, 'bad');
    else if (outcome.theirs || outcome.consequences) setStopped({ ...attempt, ...outcome });
    else showRefusal(draft.form, outcome);
    // Reloading a deleted item would take the form off the screen.
    if (outcome.kind !== 'gone') void reader.refresh();
  }

  async function save(): Promise<void> {
    const attempt = {
      from: draft.base,
      changes: draft.input,
      given: { ...havingSeen(named), reason: reason.value.trim() },
    };
    if (!fitsInNote(named)) return setStopped({ ...attempt, consequences: named });
    if (setsAside(named) && !attempt.given.reason) return setReason({ ...reason, missing: true });
    await send(attempt);
  }

  // With the consent of the first try: a reload behind the conflict's sheet has shown nothing.
  function reapply({ version, values: theirValues }: Theirs, changes: Changes<Fields>, given: Consent): Promise<void> {
    const from = { version, values: theirValues };
    draft.restart(from, changes);
    return send({ from, changes, given });
  }

  const note = (
    <>
      <ConsequenceNote consequences={named} />
      {setsAside(named) && <ReasonBox {...reason} onChange={(value) => setReason({ ...reason, value })} />}
    </>
  );

  return (
    <>
      <FormSheet
        title={title}
        draft={draft}
        delivery={busy ? 'sending' : inDoubt ? 'unknown' : 'unsent'}
        onClose={onClose}
        note={note}
        buttons={<Button grow label="Save" busy={busy} onPress={draft.form.handleSubmit(() => start(save))} />}
      >
        {children}
      </FormSheet>
      {stopped?.consequences && (
        <ConsentSheet
          title="Save this change?"
          text="Your input is kept."
          doing="Saving"
          consequences={stopped.consequences}
          given={stopped.given}
          confirm={{ label: 'Save anyway' }}
          backLabel="Back to the form"
          onConfirm={(given) => start(() => send({ from: stopped.from, changes: stopped.changes, given }))}
          onClose={() => setStopped(null)}
        />
      )}
      {stopped?.theirs && (
        <ConflictSheet
          programId={about.program_id}
          base={stopped.from.values}
          mine={stopped.changes}
          theirs={stopped.theirs}
          onReapply={(changes, theirs) => start(() => reapply(theirs, changes, stopped.given))}
          onDiscard={finish}
          onClose={() => setStopped(null)}
        />
      )}
    </>
  );
}
