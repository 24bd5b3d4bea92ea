import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/design/Text';
import { usePalette } from '@/hooks/usePalette';

export function Progress({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} className="flex-row items-center gap-2">
      <ActivityIndicator size="small" color={usePalette().accent} aria-hidden />
      <Text kind="label" color="accent" className="shrink">
        {label}
      </Text>
    </View>
  );
}
