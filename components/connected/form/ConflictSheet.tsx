import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { compareEdits, resolveEdits } from '@domain/changes';
import { without } from '@domain/lists';
import type { FieldValues, Id } from '@domain/model';
import { CHANGED_BY_SOMEONE_ELSE, type Theirs } from '@domain/refusal';
import { Button } from '@/components/design/Button';
import { Choice } from '@/components/design/Choice';
import { Pair } from '@/components/design/Pair';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { type FieldName, FIELDS, inFieldOrder } from '@/constants/fields';
import { useNames } from '@/hooks/useNames';
import { formatField, formatTime } from '@/lib/format';
import { FieldChanges } from '../FieldChanges';

type Props = {
  programId: Id;
  base: FieldValues;
  mine: FieldValues;
  theirs: Theirs;
  /** Gets those of my changes that are to go on top of theirs. */
  onReapply(changes: FieldValues, theirs: Theirs): void;
  onDiscard(): void;
  onClose(): void;
};

/** When the latest save is the viewer's own, the change in the way may be an earlier one by anybody. */
const whoAndWhen = ({ by, at, is_mine }: Theirs): string =>
  by && at && !is_mine
    ? `${by} saved this ${formatTime(at)}.`
    : 'This was saved with other values than those you began from.';

export function ConflictSheet({ programId, base, mine, theirs, onReapply, onDiscard, onClose }: Props): ReactNode {
  const overlap = compareEdits(base, mine, theirs.values);
  const both = overlap.both.map(inFieldOrder);
  const onlyMine = inFieldOrder(overlap.onlyMine);
  const onlyTheirs = inFieldOrder(overlap.onlyTheirs);
  const names = useNames(programId, [...both.flat(), ...onlyMine, ...onlyTheirs]);
  const [yielded, setYielded] = useState<FieldName[]>([]);

  /** Complete needs no percentage beside it. */
  const inWords = (fields: FieldName[], values: FieldValues): string =>
    fields
      .filter((field) => field !== 'pct_complete' || values.working_status !== 'Complete')
      .map(
        (field) =>
          `${formatField(field, values[field], names)}${fields.length > 1 && field === 'pct_complete' ? '%' : ''}`,
      )
      .join(', ');

  const footer = (
    <Wrap>
      <Button grow kind="secondary" label="Discard mine" onPress={onDiscard} />
      <Button
        grow
        label="Re-apply"
        onPress={() => onReapply(resolveEdits(base, mine, theirs.values, yielded), theirs)}
      />
    </Wrap>
  );

  return (
    <Sheet title={CHANGED_BY_SOMEONE_ELSE} onClose={onClose} footer={footer}>
      <Text>{whoAndWhen(theirs)} Your input is kept.</Text>
      {both.map((fields) => {
        const label = fields.map((field) => FIELDS[field].label).join(' and ');
        const isYielded = fields.some((field) => yielded.includes(field));
        return (
          <View key={label} role="radiogroup" aria-label={label} className="gap-2">
            <Text kind="caption">You both changed: {label}</Text>
            <Pair stacked={fields.some((field) => FIELDS[field].kind === 'text')}>
              <Choice
                role="radio"
                title={inWords(fields, theirs.values)}
                detail="Theirs"
                checked={isYielded}
                onPress={() => setYielded([...yielded, ...fields])}
              />
              <Choice
                role="radio"
                title={inWords(fields, { ...base, ...mine })}
                detail="Yours"
                checked={!isYielded}
                onPress={() => setYielded(without(yielded, fields))}
              />
            </Pair>
          </View>
        );
      })}
      {onlyMine.length > 0 && <Text kind="caption">Only you changed</Text>}
      <FieldChanges fields={onlyMine} before={base} after={mine} names={names} />
      {onlyTheirs.length > 0 && <Text kind="caption">Only they changed (kept)</Text>}
      <FieldChanges fields={onlyTheirs} before={base} after={theirs.values} names={names} />
    </Sheet>
  );
}
