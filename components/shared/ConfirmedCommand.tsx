import { type ReactNode, useState } from 'react';
import type { Intent } from '@domain/commands';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { IconName } from '@/constants/states';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { NeedsConnection } from './NeedsConnection';

export type ConfirmedCommandProps = {
  /** With `noun` it labels the button, and alone it confirms. */
  verb: string;
  noun: string;
  icon: IconName;
  /** What the command will do. */
  warning: string;
  done: string;
  intent: Intent;
  onDone?(): void;
};

/** A button for an online-only command that asks first. */
export function ConfirmedCommand({
  verb,
  noun,
  icon,
  warning,
  done,
  intent,
  onDone,
}: ConfirmedCommandProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  const offline = !useOnline();

  function finish(): void {
    setAsking(false);
    onDone?.();
  }

  return (
    <>
      <Button kind="caution" icon={icon} label={`${verb} ${noun}`} disabled={offline} onPress={() => setAsking(true)} />
      <NeedsConnection action="This" />
      {asking && (
        <ConfirmSheet
          title={`${verb} this ${noun}?`}
          text={warning}
          confirm={{ kind: 'danger', label: verb, busy, disabled: offline, onPress: () => run(intent, done, finish) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
