import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = process.env.E2E_PORT ?? '8099';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/support/buildBundle'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      // WebGL without a GPU.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: {
    command: `npx expo start dev --dev-client --localhost --no-dev --port ${port}`,
    cwd: __dirname,
    url: `${baseURL}/status`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: process.env.E2E_PORT !== undefined,
    timeout: 180_000,
  },
});
