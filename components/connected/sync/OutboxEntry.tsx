import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design/Button';
import { CARD } from '@/components/design/Card';
import { StateChip } from '@/components/design/Chip';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { Row } from '@/components/design/Row';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { STATES } from '@/constants/states';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { formatTime } from '@/lib/format';
import { type Entry, inputOf, isInDoubt } from '@/lib/outbox/entry';
import { overTheirs, withConsent } from '@/lib/outbox/revise';
import { toast } from '@/lib/toast';
import { ConsentSheet } from '../consent/ConsentSheet';
import { FieldChanges } from '../FieldChanges';
import { ConflictSheet } from '../form/ConflictSheet';
import { TypedValues } from './TypedValues';

const DISCARDED = {
  discarded: 'Discarded. It was not saved.',
  saved: 'It had already reached the server, so it is saved.',
  unknown: 'It is not known yet whether it was saved. You are told as soon as it is.',
};

type QuestionProps = { entry: Entry; onRetry(entry: Entry): void; onDiscard(): void; onClose(): void };

/** What its author must decide before refused work can be sent again. */
function Question({ entry, onRetry, onDiscard, onClose }: QuestionProps): ReactNode {
  const { work, about, base, refusal } = entry;
  if (refusal?.consequences) {
    return (
      <ConsentSheet
        title="Save this change?"
        doing="Saving"
        consequences={refusal.consequences}
        given={work.type === 'comment.add' ? {} : work}
        confirm={{ label: 'Save anyway' }}
        backLabel="Back"
        onConfirm={(consent) => onRetry(withConsent(entry, consent))}
        onClose={onClose}
      />
    );
  }
  if (!refusal?.theirs) return null;
  return base ? (
    <ConflictSheet
      programId={about.program_id}
      base={base}
      mine={inputOf(work)}
      theirs={refusal.theirs}
      onReapply={(changes) => onRetry(overTheirs(entry, changes))}
      onDiscard={onDiscard}
      onClose={onClose}
    />
  ) : (
    <ConfirmSheet
      title="Replace your newer answer?"
      text={refusal.message}
      confirm={{ label: 'Replace', onPress: () => onRetry(overTheirs(entry)) }}
      onClose={onClose}
    >
      <FieldChanges fields={['value', 'comment']} before={refusal.theirs.values} after={inputOf(work)} names={{}} />
    </ConfirmSheet>
  );
}

type Props = { entry: Entry; state: 'Queued' | 'NeedsAttention' | 'NotKnownYet'; reason: string };

export function OutboxEntry({ entry, state, reason }: Props): ReactNode {
  const { outbox } = useWorkspace();
  const { busy, start } = useAction();
  const [step, setStep] = useState<'question' | 'discard' | null>(null);
  const { key, work, about, refusal } = entry;

  const close = (): void => setStep(null);
  const retry = (revised: Entry): Promise<void> => start(() => outbox.retry(revised).then(close));
  const discard = (): Promise<void> =>
    start(async () => {
      close();
      toast(DISCARDED[await outbox.discard(key)], 'info');
    });

  return (
    <View role="group" aria-label={about.title} className={`gap-2 p-3 ${CARD}`}>
      <Row title={about.title} detail={`Entered ${formatTime(entry.at)}`} trailing={<StateChip state={state} />} />
      <Text kind="label" color={STATES[state].tone}>
        {reason}
      </Text>
      <TypedValues programId={about.program_id} values={inputOf(work)} />
      {!entry.withdrawn && (
        <Wrap>
          <Button grow kind="caution" label="Discard" disabled={busy} onPress={() => setStep('discard')} />
          <Button
            grow
            kind="secondary"
            label="Retry"
            disabled={busy}
            onPress={() => (refusal?.theirs || refusal?.consequences ? setStep('question') : retry(entry))}
          />
        </Wrap>
      )}

      {step === 'discard' && (
        <ConfirmSheet
          title="Discard this change?"
          text={
            isInDoubt(entry)
              ? 'It may have reached the server already. If it has, it stays saved, and you are told.'
              : 'It is taken off this device and will not be sent.'
          }
          confirm={{ kind: 'danger', label: 'Discard', onPress: discard }}
          onClose={close}
        />
      )}
      {step === 'question' && <Question entry={entry} onRetry={retry} onDiscard={discard} onClose={close} />}
    </View>
  );
}
