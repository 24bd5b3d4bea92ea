import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/states';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CARD = 'rounded-2xl border border-line bg-card';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View className={`gap-3 p-4 ${CARD}`}>{children}</View>;
}

type TitleProps = { title: string; icon: IconName; tone?: Tone; chevron?: 'up' | 'down' | 'right' };

export function CardTitle({ title, icon, tone = 'accent', chevron }: TitleProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} color={tone} />
      <Text kind="caption" className="flex-1">
        {title}
      </Text>
      {chevron && <Icon name={`chevron-${chevron}`} size={13} />}
    </View>
  );
}

type LinkProps = { label: string; onPress(): void; children: ReactNode; className?: string };

/** A card that opens something as a whole. */
export function LinkCard({ className = '', ...props }: LinkProps): ReactNode {
  return <Touchable className={`justify-center gap-3 p-4 ${CARD} ${className}`} {...props} />;
}
