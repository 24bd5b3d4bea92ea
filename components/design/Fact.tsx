import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label with its value at the other end of the line, or under it when it is long. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text color="muted" className="max-w-full">
        {label}
      </Text>
      <View className="max-w-full">
        {typeof children === 'string' ? (
          <Text kind="strong" selectable>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}
