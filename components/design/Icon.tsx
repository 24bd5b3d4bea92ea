import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactNode } from 'react';
import type { TextColor } from '@/constants/colors';
import type { IconName } from '@/constants/states';
import { usePalette } from '@/hooks/usePalette';

export type IconProps = { name: IconName; color?: TextColor; size?: number };

/** Always decoration: the word beside it, or its control's label, carries the meaning. */
export function Icon({ name, color = 'muted', size = 14 }: IconProps): ReactNode {
  return <FontAwesome name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
