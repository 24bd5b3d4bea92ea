import type { ReactNode } from 'react';
import { Labelled } from '@/components/design/Labelled';
import { TextBox } from '@/components/design/TextBox';

const LABEL = 'Reason (required)';

type Props = { value: string; missing: boolean; onChange(reason: string): void };

export function ReasonBox({ value, missing, onChange }: Props): ReactNode {
  const error = missing && value.trim() === '' ? 'Give a reason. It goes on the record.' : undefined;
  return (
    <Labelled label={LABEL} error={error}>
      <TextBox label={LABEL} value={value} onChangeText={onChange} invalid={error !== undefined} />
    </Labelled>
  );
}
