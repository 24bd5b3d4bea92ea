import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { PALETTES } from '@/constants/colors';
import type { Routes } from '@/constants/routes';
import { usePalette } from '@/hooks/usePalette';
import { APP_SCHEME } from '@/lib/settings';
import { openingLink } from './link';
import { ScreenSlot } from './ScreenSlot';
import { SCREENS } from './screenTable';
import { Shell } from './Shell';

const Stack = createNativeStackNavigator();

// On the web any other presentation takes the screen underneath out of the layout, and a long list loses its place.
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

const linking: LinkingOptions<Routes> = {
  prefixes: [APP_SCHEME],
  getInitialURL: openingLink,
  config: {
    screens: Object.fromEntries(
      Object.entries(SCREENS).map(([name, { title: _title, component: _component, ...address }]) => [name, address]),
    ),
  },
};

export function Navigator(): ReactNode {
  const palette = usePalette();
  const colors = {
    primary: palette.accent,
    background: palette.page,
    card: palette.card,
    text: palette.ink,
    border: palette.line,
    notification: palette.bad,
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark: palette === PALETTES.dark, colors }}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Programs'} · Readymile` }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) => <ScreenSlot route={route}>{children}</ScreenSlot>}
        layout={(props) => <Shell {...props} />}
      >
        {Object.entries(SCREENS).map(([name, { title, component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
