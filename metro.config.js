const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's defaults, plus the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Settings are written into the code that Metro caches, so each set of them needs a cache of its own.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

// On the web a module runs when it is first used, so a start pays only for the screen that it shows.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web',
    // Every render needs the first three. Sentry's core would be bundled twice, as a module and as CommonJS.
    nonInlinedRequires: ['react', 'react/jsx-runtime', 'react-native-css-interop/jsx-runtime', '@sentry/core'],
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
