import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" accessible className="gap-3">
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View className="h-3 w-1/3 rounded-full bg-raised" />
          <View className="h-6 w-2/3 rounded-lg bg-raised" />
          <View className="h-2 rounded-full bg-raised" />
        </Card>
      ))}
    </View>
  );
}
