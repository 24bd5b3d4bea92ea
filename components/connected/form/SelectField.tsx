import type { ReactNode } from 'react';
import { Labelled } from '@/components/design/Labelled';
import { type Option, Select } from '@/components/design/Select';
import { type FieldName, FIELDS } from '@/constants/fields';
import { useField } from '@/hooks/useField';

type Props = {
  name: FieldName;
  options: readonly Option[];
  /** The wording for no value, where none is allowed. */
  none?: string;
  hint?: string;
  onPick?(value: string): void;
};

export function SelectField({ name, options, none, hint, onPick }: Props): ReactNode {
  const { value, set, error } = useField<string | null>(name);
  const { label } = FIELDS[name];
  const all = none ? [{ value: '', label: none }, ...options] : options;

  function pick(picked: string): void {
    set(picked || null);
    onPick?.(picked);
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Select label={label} value={value ?? ''} options={all} onChange={pick} />
    </Labelled>
  );
}
