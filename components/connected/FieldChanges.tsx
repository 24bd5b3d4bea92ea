import type { ReactNode } from 'react';
import type { FieldValue, FieldValues } from '@domain/model';
import { Fact } from '@/components/design/Fact';
import { Replaced, WordDiff } from '@/components/design/WordDiff';
import { type FieldName, FIELDS } from '@/constants/fields';
import { formatField, type Names } from '@/lib/format';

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
