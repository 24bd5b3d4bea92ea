import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/states';
import { Avatar } from './Avatar';

type Props = { icon: IconName; tone: Tone; isLast: boolean; children: ReactNode };

/** One entry of a timeline, with a line down to the next. */
export function TimelineStep({ icon, tone, isLast, children }: Props): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <Avatar icon={icon} tone={tone} />
        {!isLast && <View className="-mb-3 w-0.5 grow bg-line" />}
      </View>
      <View className="flex-1 gap-1.5 pb-1">{children}</View>
    </View>
  );
}
