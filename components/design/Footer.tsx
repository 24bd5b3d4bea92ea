import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A screen's main actions, under its body and within reach of a thumb. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="border-t border-line bg-card px-4 py-3">
      <View className="w-full max-w-xl gap-2 self-center">{children}</View>
    </View>
  );
}
