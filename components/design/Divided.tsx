import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A block of a card under a thin rule. The first of a list goes without. */
export function Divided({ first, children }: { first?: boolean; children: ReactNode }): ReactNode {
  return <View className={`gap-2 ${first ? '' : 'border-t border-line pt-3'}`}>{children}</View>;
}
