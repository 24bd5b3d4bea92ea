import { type ReactNode, useState } from 'react';
import type { Intent } from '@domain/commands';
import { type Consent, type Consequences, havingSeen, NO_CONSEQUENCES } from '@domain/consent';
import type { Refusal } from '@domain/refusal';
import { Button } from '@/components/design/Button';
import type { IconName } from '@/constants/states';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { toast } from '@/lib/toast';
import { ConsentSheet } from './consent/ConsentSheet';
import { sayStillSending } from './form/FormSheet';
import { NeedsConnection } from './NeedsConnection';

export type ConfirmedCommandProps = {
  /** With `noun` it labels the button, and alone it confirms. */
  verb: string;
  noun: string;
  icon: IconName;
  /** What the command will do. */
  warning: string;
  /** What it takes away, as far as the screen knows. */
  consequences?(): Consequences;
  needsReason?: boolean;
  done: string;
  intent: Intent;
  onDone?(): void;
};

type Question = { consequences: Consequences; given: Consent; needsReason?: boolean };

/** A button for an online-only command that asks first. */
export function ConfirmedCommand(props: ConfirmedCommandProps): ReactNode {
  const { verb, noun, icon, warning, needsReason, done, intent } = props;
  const [question, setQuestion] = useState<Question | null>(null);
  const { busy, run } = useCommand(`${verb} ${noun}`);
  const offline = !useOnline();

  function ask(): void {
    const consequences = props.consequences?.() ?? NO_CONSEQUENCES;
    setQuestion({ consequences, given: havingSeen(consequences), needsReason });
  }

  function close(): void {
    if (busy) sayStillSending();
    setQuestion(null);
  }

  function send(asked: Question, given: Consent): Promise<void> {
    function onRefused({ consequences, field, message }: Refusal): void {
      if (consequences) return setQuestion({ ...asked, consequences, given });
      if (field === 'reason') setQuestion({ ...asked, needsReason: true });
      toast(message, 'bad');
    }
    function onDone(): void {
      setQuestion(null);
      props.onDone?.();
    }
    return run({ ...intent, ...given }, done, { onDone, onRefused });
  }

  return (
    <>
      <Button
        kind="caution"
        icon={icon}
        label={`${verb} ${noun}`}
        busy={busy && !question}
        disabled={offline}
        onPress={ask}
      />
      <NeedsConnection action="This" />
      {question && (
        <ConsentSheet
          {...question}
          title={`${verb} this ${noun}?`}
          text={warning}
          doing="This"
          confirm={{ kind: 'danger', label: verb, busy, disabled: offline }}
          backLabel="Cancel"
          onConfirm={(consent) => send(question, consent)}
          onClose={close}
        />
      )}
    </>
  );
}
