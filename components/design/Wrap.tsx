import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Chips or buttons side by side, on as many lines as they need. */
export function Wrap({ children, className = '' }: { children: ReactNode; className?: string }): ReactNode {
  return <View className={`max-w-full flex-row flex-wrap items-center gap-2 ${className}`}>{children}</View>;
}
