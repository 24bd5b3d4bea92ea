import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** On the web, takes a screen that lies under another out of sight and out of the keyboard's reach. */
export function Covered({ children }: { children: ReactNode }): ReactNode {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:[content-visibility:hidden]'}`}>{children}</View>;
}
