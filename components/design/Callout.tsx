import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/states';
import { isolate } from '@/lib/bidi';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT } from './tones';

type Props = {
  tone: Tone;
  heading?: { title: string; icon: IconName };
  /** Bold words that open the text. */
  lead?: string;
  text?: string;
  children?: ReactNode;
};

export function Callout({ tone, heading, lead, text, children }: Props): ReactNode {
  const named = heading && ({ role: 'group', 'aria-label': heading.title } as const);
  return (
    <View className={`gap-2 rounded-xl border p-3 ${TINT[tone]}`} {...named}>
      {heading && (
        <View className="flex-row items-center gap-2">
          <Icon name={heading.icon} color={tone} />
          <Text kind="caption" color={tone} className="flex-1">
            {heading.title}
          </Text>
        </View>
      )}
      {lead || text ? (
        <Text>
          {lead ? <Text kind="strong">{lead} </Text> : null}
          {lead && text ? isolate(text) : text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
