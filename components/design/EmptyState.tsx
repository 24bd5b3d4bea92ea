import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/states';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT } from './tones';

type Props = { icon: IconName; title: string; text: string; tone?: Tone; children?: ReactNode };

export function EmptyState({ icon, title, text, tone = 'accent', children }: Props): ReactNode {
  return (
    <View className="w-full max-w-md items-center gap-3 self-center px-4 py-10">
      <View className={`h-16 w-16 items-center justify-center rounded-full border ${TINT[tone]}`}>
        <Icon name={icon} color={tone} size={24} />
      </View>
      <Text kind="title" level={2} className="max-w-full text-center">
        {title}
      </Text>
      <Text className="mb-2 max-w-full text-center">{text}</Text>
      {children}
    </View>
  );
}
