import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '@/constants/states';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: IconName;
  onPress(): void;
  count?: number;
  busy?: boolean;
  bare?: boolean;
  disabled?: boolean;
};

export function IconButton({ label, icon, onPress, count = 0, busy, bare, disabled }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      aria-busy={busy}
      className={`h-11 w-11 items-center justify-center rounded-full ${bare ? '' : 'border border-line bg-card'}`}
    >
      {busy ? (
        <ActivityIndicator size="small" color={palette.ink} aria-hidden />
      ) : (
        <Icon name={icon} color={bare ? 'accent' : 'ink'} size={15} />
      )}
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-bad-bar px-1 py-0.5">
          <Text kind="badge">{count > 99 ? '99+' : count}</Text>
        </View>
      )}
    </Touchable>
  );
}
