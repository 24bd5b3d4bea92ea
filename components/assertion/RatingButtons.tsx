import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Rating, RATINGS } from '@domain/model';
import { Icon } from '@/components/design/Icon';
import { Text } from '@/components/design/Text';
import { OUTLINE } from '@/components/design/tones';
import { Touchable } from '@/components/design/Touchable';
import { RATING_CHOICES } from '@/constants/states';

type Props = { value: Rating | undefined; disabled: boolean; onPick(rating: Rating): void };

export function RatingButtons({ value, disabled, onPick }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Assessment" className="flex-row flex-wrap gap-2">
      {RATINGS.map((rating) => {
        const { label, tone, icon } = RATING_CHOICES[rating];
        return (
          <Touchable
            key={rating}
            role="radio"
            label={label}
            aria-checked={rating === value}
            disabled={disabled}
            onPress={() => onPick(rating)}
            className={`shrink grow basis-[5.5rem] items-center justify-center gap-1 rounded-xl border-2 px-1 py-2 ${rating === value ? OUTLINE[tone] : 'border-line'}`}
          >
            <Icon name={icon} color={tone} size={18} />
            <Text kind="label" color={tone} className="text-center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
