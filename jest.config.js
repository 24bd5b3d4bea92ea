// The tests talk to the real local Supabase, so Node's fetch must stay in place of Expo's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/native'],
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
  moduleNameMapper: { '^@domain/(.*)$': '<rootDir>/supabase/functions/_shared/domain/$1', '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|its-fine|nativewind|postgres|standard-navigation|ensure-string|@exodus/bytes|saxen)',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 2 };
