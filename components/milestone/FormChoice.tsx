import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { without } from '@domain/lists';
import { Choice } from '@/components/design/Choice';

type Props = { name: string; option: string; title: string; detail?: string };

/** One option of a field of the surrounding form: a checkbox where the field is a list, and else a radio button. */
export function FormChoice({ name, option, ...words }: Props): ReactNode {
  const { value, onChange } = useController<Record<string, string | string[]>>({ name }).field;
  if (!Array.isArray(value))
    return <Choice role="radio" {...words} checked={value === option} onPress={() => onChange(option)} />;
  const checked = value.includes(option);
  return (
    <Choice
      role="checkbox"
      {...words}
      checked={checked}
      onPress={() => onChange(checked ? without(value, [option]) : [...value, option])}
    />
  );
}

export function AskToConfirm(): ReactNode {
  const { value, onChange } = useController<{ ask_to_confirm: boolean }>({ name: 'ask_to_confirm' }).field;
  return (
    <Choice
      role="checkbox"
      title="Ask everyone to confirm their answers"
      detail="They keep counting until then"
      checked={value}
      onPress={() => onChange(!value)}
    />
  );
}
