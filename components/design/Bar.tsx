import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { FILL } from './tones';

type Props = { parts: { amount: number; tone: Tone }[]; whole: number; mark?: number };

/** Decoration: the figures always stand beside it in words. `mark` is a line at that amount. */
export function Bar({ parts, whole, mark }: Props): ReactNode {
  const share = (amount: number): `${number}%` => `${(100 * amount) / (whole || 1)}%`;
  return (
    <View aria-hidden className="justify-center">
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-line">
        {parts.map(
          ({ amount, tone }) =>
            amount > 0 && <View key={tone} className={`shrink ${FILL[tone]}`} style={{ width: share(amount) }} />,
        )}
      </View>
      {mark !== undefined && <View className="absolute h-3.5 w-0.5 bg-ink" style={{ left: share(mark) }} />}
    </View>
  );
}
