import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod/v3';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Sheet } from '@/components/common/Sheet';
import { Wrap } from '@/components/common/Wrap';
import type { DraftForm } from '@/hooks/useDraftForm';

type Props<Fields extends z.AnyZodObject> = {
  title: string;
  draft: DraftForm<Fields>;
  /** Stays in view above the buttons. */
  note?: ReactNode;
  buttons: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/** Closing keeps the input as a draft. Cancel discards it, after asking. */
export function FormSheet<Fields extends z.AnyZodObject>({
  title,
  draft,
  note,
  buttons,
  onClose,
  children,
}: Props<Fields>): ReactNode {
  const [asking, setAsking] = useState(false);

  function discard(): void {
    draft.forget();
    onClose();
  }

  const footer = (
    <>
      {note}
      <Wrap>
        <Button kind="secondary" label="Cancel" onPress={() => (draft.hasInput() ? setAsking(true) : onClose())} />
        {buttons}
      </Wrap>
    </>
  );

  return (
    <FormProvider {...draft.form}>
      <Sheet title={title} onClose={onClose} footer={footer}>
        {draft.restored && <Callout tone="info" text="This is what you typed last time. It is not saved yet." />}
        {children}
        {asking && (
          <ConfirmSheet
            title="Discard your input?"
            text="What you typed here has not been saved."
            cancelLabel="Keep editing"
            confirm={{ kind: 'danger', label: 'Discard', onPress: discard }}
            onClose={() => setAsking(false)}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}
