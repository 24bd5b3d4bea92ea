import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldValue, FieldValues } from '@domain/model';
import { Text } from '@/components/common/Text';
import { Replaced, WordDiff } from '@/components/common/WordDiff';
import { type FieldName, FIELDS } from '@/constants/fields';
import { formatField, type Names } from '@/lib/format';

/** A label with its value at the other end of the line, or under it when it is long. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text color="muted" className="max-w-full">
        {label}
      </Text>
      <View className="max-w-full">
        {typeof children === 'string' ? (
          <Text kind="strong" selectable>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

type ChangeProps = { field: FieldName; before: FieldValue | undefined; after: FieldValue | undefined; names: Names };

export function FieldChange({ field, before, after, names }: ChangeProps): ReactNode {
  const { label, kind } = FIELDS[field];
  return (
    <Fact label={label}>
      {kind === 'text' ? (
        <WordDiff before={String(before ?? '')} after={String(after ?? '')} />
      ) : (
        <Replaced before={formatField(field, before, names)} after={formatField(field, after, names)} />
      )}
    </Fact>
  );
}

type Props = { fields: readonly FieldName[]; before: FieldValues; after: FieldValues; names: Names };

export function FieldChanges({ fields, before, after, names }: Props): ReactNode {
  return fields.map((field) => (
    <FieldChange key={field} field={field} before={before[field]} after={after[field]} names={names} />
  ));
}
