import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { compareEdits } from '@domain/changes';
import { without } from '@domain/lists';
import type { FieldValues, Id } from '@domain/model';
import { CHANGED_BY_SOMEONE_ELSE, type Theirs } from '@domain/refusal';
import { Button } from '@/components/common/Button';
import { Choice } from '@/components/common/Choice';
import { Pair } from '@/components/common/Pair';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Wrap } from '@/components/common/Wrap';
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
  onReapply(changes: FieldValues): void;
  onDiscard(): void;
  onClose(): void;
};

export function ConflictSheet({ programId, base, mine, theirs, onReapply, onDiscard, onClose }: Props): ReactNode {
  const overlap = compareEdits(base, mine, theirs.values);
  const both = inFieldOrder(overlap.both);
  const onlyMine = inFieldOrder(overlap.onlyMine);
  const onlyTheirs = inFieldOrder(overlap.onlyTheirs);
  const names = useNames(programId, [...both, ...onlyMine, ...onlyTheirs]);
  const [yielded, setYielded] = useState<FieldName[]>([]);
  const kept = Object.fromEntries([...without(both, yielded), ...onlyMine].map((field) => [field, mine[field]]));

  const footer = (
    <Wrap>
      <Button grow kind="secondary" label="Discard mine" onPress={onDiscard} />
      <Button grow label="Re-apply" onPress={() => onReapply(kept)} />
    </Wrap>
  );

  return (
    <Sheet title={CHANGED_BY_SOMEONE_ELSE} onClose={onClose} footer={footer}>
      <Text>
        {theirs.by ?? 'Someone'} saved this {theirs.at ? formatTime(theirs.at) : 'after you began'}. Your input is kept.
      </Text>
      {both.map((field) => (
        <View key={field} role="radiogroup" aria-label={FIELDS[field].label} className="gap-2">
          <Text kind="caption">You both changed: {FIELDS[field].label}</Text>
          <Pair stacked={FIELDS[field].kind === 'text'}>
            <Choice
              role="radio"
              title={formatField(field, theirs.values[field], names)}
              detail="Theirs"
              checked={yielded.includes(field)}
              onPress={() => setYielded([...yielded, field])}
            />
            <Choice
              role="radio"
              title={formatField(field, mine[field], names)}
              detail="Yours"
              checked={!yielded.includes(field)}
              onPress={() => setYielded(without(yielded, [field]))}
            />
          </Pair>
        </View>
      ))}
      {onlyMine.length > 0 && <Text kind="caption">Only you changed</Text>}
      <FieldChanges fields={onlyMine} before={base} after={mine} names={names} />
      {onlyTheirs.length > 0 && <Text kind="caption">Only they changed (kept)</Text>}
      <FieldChanges fields={onlyTheirs} before={base} after={theirs.values} names={names} />
    </Sheet>
  );
}
