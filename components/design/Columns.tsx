import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { AfterFirstPaint } from './AfterFirstPaint';

/** Two columns of cards on a wide screen, and one after the other on a phone. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const { twoColumns } = useLayout();
  return (
    <View className={twoColumns ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={`gap-3 ${twoColumns ? 'shrink grow-[6] basis-0' : ''}`}>{main}</View>
      <View className={`gap-3 ${twoColumns ? 'shrink grow-[5] basis-0' : ''}`}>
        <AfterFirstPaint unless={twoColumns}>{side}</AfterFirstPaint>
      </View>
    </View>
  );
}
