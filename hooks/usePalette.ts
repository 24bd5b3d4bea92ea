import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { type Palette, PALETTES } from '@/constants/colors';

// React Native's own hook subscribes again on every render on the web, and every icon uses this.
function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const current = (): Palette => PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

/** The colour tokens as values, for what class names cannot reach. */
export const usePalette = (): Palette => useSyncExternalStore(subscribe, current);
