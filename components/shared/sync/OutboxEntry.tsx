import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { FieldValues } from '@domain/model';
import { Button } from '@/components/common/Button';
import { CARD } from '@/components/common/Card';
import { StateChip } from '@/components/common/Chip';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Fact } from '@/components/common/Fact';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Wrap } from '@/components/common/Wrap';
import { FIELDS, inFieldOrder } from '@/constants/fields';
import { STATES } from '@/constants/states';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useNames } from '@/hooks/useNames';
import { formatField, formatTime } from '@/lib/format';
import { type Entry, inputOf, overTheirs } from '@/lib/outbox/entry';
import { FieldChanges } from '../FieldChanges';
import { ConflictSheet } from '../form/ConflictSheet';

type Props = { entry: Entry; state: 'Queued' | 'NeedsAttention'; reason: string };

export function OutboxEntry({ entry, state, reason }: Props): ReactNode {
  const { outbox } = useWorkspace();
  const { start } = useAction();
  const [step, setStep] = useState<'compare' | 'discard' | null>(null);
  const { work, about, base } = entry;
  const theirs = entry.refusal?.theirs;
  const input = inputOf(work);
  const fields = inFieldOrder(Object.keys(input));
  const names = useNames(about.program_id, fields);

  const close = (): void => setStep(null);
  const discard = (): Promise<void> => start(() => outbox.discard(work.id));
  const retry = (changes?: FieldValues): Promise<void> =>
    start(() => outbox.retry(overTheirs(entry, changes)).then(close));

  return (
    <View role="group" aria-label={about.title} className={`gap-2 p-3 ${CARD}`}>
      <Row title={about.title} detail={`Saved ${formatTime(entry.at)}`} trailing={<StateChip state={state} />} />
      <Text kind="label" color={STATES[state].tone}>
        {reason}
      </Text>
      {fields.map((field) => (
        <Fact key={field} label={FIELDS[field].label}>
          {formatField(field, input[field], names)}
        </Fact>
      ))}
      <Wrap>
        <Button grow kind="caution" label="Discard" onPress={() => setStep('discard')} />
        {(entry.refusal || state === 'Queued') && (
          <Button grow kind="secondary" label="Retry" onPress={() => (theirs ? setStep('compare') : retry())} />
        )}
      </Wrap>

      {step === 'discard' && (
        <ConfirmSheet
          title="Discard this change?"
          text="It is taken off this device and will not be sent."
          confirm={{ kind: 'danger', label: 'Discard', onPress: discard }}
          onClose={close}
        />
      )}
      {step === 'compare' &&
        theirs &&
        (base ? (
          <ConflictSheet
            programId={about.program_id}
            base={base}
            mine={input}
            theirs={theirs}
            onReapply={retry}
            onDiscard={discard}
            onClose={close}
          />
        ) : (
          <ConfirmSheet
            title="Replace your newer answer?"
            text={reason}
            confirm={{ label: 'Replace', onPress: retry }}
            onClose={close}
          >
            <FieldChanges fields={fields} before={theirs.values} after={input} names={names} />
          </ConfirmSheet>
        ))}
    </View>
  );
}
