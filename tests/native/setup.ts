// Only what needs a device is replaced. The server, the navigator and the styles are the real ones.
import { execFileSync } from 'node:child_process';
import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { WebSocket } from 'ws';
import { local } from '@/dev/localSupabase';
import { settings } from '@/lib/settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = { dismiss() {} };

globalThis.WebSocket ??= WebSocket;
Object.assign(settings, {
  url: local().url,
  key: local().key,
  sentryDsn: '',
  privacyUrl: 'https://ready.example/privacy',
});
// With an empty cache, Jest compiles parts of React Native while a test waits.
configure({ asyncUtilTimeout: 90_000 });

const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  encoding: 'utf8',
  stdio: 'pipe',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
});
beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});
