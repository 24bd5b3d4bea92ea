import { type ReactNode, use } from 'react';
import { ActivityIndicator } from 'react-native';
import type { TextColor } from '@/constants/colors';
import type { IconName } from '@/constants/states';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { ReadOnly } from './ReadOnly';
import { Settling } from './Settling';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: ['min-h-12 px-4 bg-action', 'on-action'],
  secondary: ['min-h-12 px-4 border border-line bg-card', 'ink'],
  caution: ['min-h-12 px-4 border border-line bg-card', 'bad'],
  danger: ['min-h-12 px-4 bg-bad-bar', 'on-action'],
  quiet: ['px-2', 'accent'],
} as const satisfies Record<string, [string, TextColor]>;

export type ButtonProps = {
  label: string;
  onPress(): void;
  /** What a screen reader says, where the label needs its context. */
  spokenLabel?: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Takes the room left in its row. */
  grow?: boolean;
};

export function Button({
  label,
  spokenLabel = label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactNode {
  const [style, color] = KINDS[kind];
  const palette = usePalette();
  const held = use(Settling) || use(ReadOnly);
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy || held}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2 ${style} ${grow ? 'grow' : ''}`}
    >
      {busy ? (
        <ActivityIndicator size="small" color={palette[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text kind="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
