import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { PALETTES } from '@/constants/colors';
import type { Routes } from '@/constants/routes';
import { usePalette } from '@/hooks/usePalette';
import { openingLink } from './link';
import { SCREENS } from './screenTable';
import { Shell } from './Shell';

const Stack = createNativeStackNavigator();

const linking: LinkingOptions<Routes> = {
  prefixes: ['readymile://'],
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
      <Stack.Navigator screenOptions={{ headerShown: false }} layout={(props) => <Shell {...props} />}>
        {Object.entries(SCREENS).map(([name, { title, component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
