import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';
import { APP_URL } from './tests/browser/addresses';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/serveBuild.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    launchOptions: { executablePath: chromiumPath },
  },
});
