import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ReadOnly } from './ReadOnly';
import { Text } from './Text';
import { OUTLINE } from './tones';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: ['square-o', 'check-square'],
  radio: ['circle-o', 'dot-circle-o'],
  switch: ['toggle-off', 'toggle-on'],
} as const;

type Props = {
  role: keyof typeof ICONS;
  title: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
};

export function Choice({ role, title, detail, checked, disabled, onPress }: Props): ReactNode {
  return (
    <Touchable
      role={role}
      label={detail ? `${title}, ${detail}` : title}
      aria-checked={checked}
      disabled={use(ReadOnly) || disabled}
      onPress={onPress}
      className={`grow flex-row items-center gap-3 rounded-xl border px-3 py-2 ${checked ? OUTLINE.accent : 'border-line'}`}
    >
      <Icon
        name={ICONS[role][checked ? 1 : 0]}
        color={checked ? 'accent' : 'muted'}
        size={role === 'switch' ? 28 : 18}
      />
      <View className="flex-1">
        <Text kind="strong">{title}</Text>
        {detail ? <Text kind="small">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}
