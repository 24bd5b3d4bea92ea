import { type ReactNode, use } from 'react';
import { type FieldName, FIELDS } from '@/constants/fields';
import { useField } from '@/hooks/useField';
import { EnterKey } from './EnterKey';
import { Labelled } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';

const KEYBOARDS: Partial<Record<FieldName, Partial<TextBoxProps>>> = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  display_name: { autoComplete: 'name', autoCapitalize: 'words' },
  time_zone: { autoCapitalize: 'none', autoCorrect: false },
  sort_order: { inputMode: 'numeric' },
  pct_complete: { inputMode: 'numeric' },
  planned_effort_h: { inputMode: 'decimal', label: 'Planned hours' },
  actual_effort_h: { inputMode: 'decimal', label: 'Actual hours' },
};

type Props = Partial<TextBoxProps> & { name: FieldName; hint?: string };

/** A text input of the surrounding form. */
export function TextField({ name, hint, ...given }: Props): ReactNode {
  const { value, set, error, attach } = useField(name);
  const props = { label: FIELDS[name].label, onSubmitEditing: use(EnterKey), ...KEYBOARDS[name], ...given };
  return (
    <Labelled label={props.label} hint={hint} error={error}>
      <TextBox ref={attach} value={String(value ?? '')} onChangeText={set} invalid={error !== undefined} {...props} />
    </Labelled>
  );
}
