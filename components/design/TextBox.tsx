import { type ReactNode, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useEcho } from '@/hooks/useEcho';
import { ReadOnly } from './ReadOnly';

export const INPUT = 'min-h-11 rounded-lg border bg-card px-3 py-2';

// No line height on a phone, where it pushes the text of an iOS input off centre.
const TYPE = 'text-[1rem] web:leading-6';

export type TextBoxProps = TextInputProps & { label: string; invalid?: boolean; ref?: Ref<TextInput> };

export function TextBox({ label, invalid, className = '', ...props }: TextBoxProps): ReactNode {
  const [value, change] = useEcho(props.value, props.onChangeText);
  const readOnly = use(ReadOnly) || props.readOnly;
  const state = `${invalid ? 'border-bad' : 'border-edge focus:border-accent'} ${readOnly ? 'opacity-60' : ''}`;
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`${INPUT} ${TYPE} text-ink placeholder:text-muted ${state} ${props.multiline ? 'min-h-[5.5rem]' : ''} ${className}`}
      {...props}
      readOnly={readOnly}
      value={value}
      onChangeText={change}
    />
  );
}
