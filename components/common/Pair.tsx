import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Two things side by side, or one under the other where they do not fit. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="shrink grow basis-[9rem]">{children[0]}</View>
      <View className="shrink grow basis-[9rem]">{children[1]}</View>
    </View>
  );
}
