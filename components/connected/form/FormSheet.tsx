import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod/v3';
import { isEmpty } from '@domain/changes';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { ReadOnly } from '@/components/design/ReadOnly';
import { Sheet } from '@/components/design/Sheet';
import { Wrap } from '@/components/design/Wrap';
import type { DraftForm } from '@/hooks/useDraftForm';
import { toast } from '@/lib/toast';

/** How far the form's input has got. */
export type Delivery = 'unsent' | 'sending' | 'unknown' | 'partly_saved';

const STANDINGS: Partial<Record<Delivery, string>> = {
  unknown: 'It is not known yet whether this was saved. You are told as soon as it is.',
  partly_saved: 'This was saved as you first sent it. What you changed since is not saved yet.',
};

export const sayStillSending = (): void => toast('This is being sent. You are told how it ends.', 'info');

type Props<Fields extends z.AnyZodObject> = {
  title: string;
  draft: DraftForm<Fields>;
  delivery: Delivery;
  /** Stays in view above the buttons. */
  note?: ReactNode;
  buttons: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/** Closing keeps the input as a draft. Cancel discards it, after asking. */
export function FormSheet<Fields extends z.AnyZodObject>(props: Props<Fields>): ReactNode {
  const { title, draft, delivery, note, buttons, onClose, children } = props;
  const [asking, setAsking] = useState(false);
  const sending = delivery === 'sending';
  const standing = STANDINGS[delivery];

  function close(): void {
    if (sending) sayStillSending();
    onClose();
  }

  function discard(): void {
    draft.forget();
    onClose();
  }

  function cancel(): void {
    if (sending) close();
    else if (isEmpty(draft.input)) discard();
    else setAsking(true);
  }

  const footer = (
    <>
      {standing && <Callout tone="warn" text={standing} />}
      <ReadOnly value={sending}>{note}</ReadOnly>
      <Wrap>
        <Button kind="secondary" label="Cancel" onPress={cancel} />
        {buttons}
      </Wrap>
    </>
  );

  return (
    <FormProvider {...draft.form}>
      <Sheet title={title} onClose={close} footer={footer}>
        {draft.restored && delivery === 'unsent' && (
          <Callout tone="info" text="This is what you typed last time. It is not saved yet." />
        )}
        <ReadOnly value={sending}>{children}</ReadOnly>
        {asking && (
          <ConfirmSheet
            title="Discard your input?"
            text={standing ?? 'What you typed here has not been saved.'}
            cancelLabel="Keep editing"
            confirm={{ kind: 'danger', label: 'Discard', onPress: discard }}
            onClose={() => setAsking(false)}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}
