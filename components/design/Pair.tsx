import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Two things side by side, or one under the other where they do not fit. */
export function Pair({ stacked, children }: { stacked?: boolean; children: [ReactNode, ReactNode] }): ReactNode {
  const half = `shrink grow ${stacked ? 'basis-full' : 'basis-[9rem]'}`;
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={half}>{children[0]}</View>
      <View className={half}>{children[1]}</View>
    </View>
  );
}
