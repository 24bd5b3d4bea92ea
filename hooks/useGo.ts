import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '@/constants/routes';

export type Go = NativeStackNavigationProp<Routes>;

export const useGo = (): Go => useNavigation<Go>();

/** A screen with its parameters. */
export type Place = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes];

/** Goes back, or up to `parent` when the screen was opened from a link and nothing lies behind it. */
export function leave(go: Go, parent: Place): void {
  if (go.canGoBack()) go.goBack();
  else go.reset({ routes: [parent] });
}
