import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Look, type State, STATES } from '@/constants/states';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT } from './tones';

export function Chip({ label, tone, icon }: Look): ReactNode {
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${TINT[tone]}`}>
      {icon && <Icon name={icon} color={tone} size={12} />}
      <Text kind="label" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function StateChip({ state }: { state: State }): ReactNode {
  return <Chip {...STATES[state]} />;
}
