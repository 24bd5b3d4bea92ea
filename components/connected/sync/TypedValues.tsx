import type { ReactNode } from 'react';
import type { FieldValues, Id } from '@domain/model';
import { Fact } from '@/components/design/Fact';
import { FIELDS, inFieldOrder } from '@/constants/fields';
import { useNames } from '@/hooks/useNames';
import { formatField } from '@/lib/format';

/** Someone's input, field by field, so that they can copy it. */
export function TypedValues({ programId, values }: { programId: Id | null; values: FieldValues }): ReactNode {
  const fields = inFieldOrder(Object.keys(values));
  const names = useNames(programId ?? '', fields);
  return fields.map((field) => (
    <Fact key={field} label={FIELDS[field].label}>
      {formatField(field, values[field], names)}
    </Fact>
  ));
}
