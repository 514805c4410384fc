import { defineConfig } from '@playwright/test';

import flowConfig from '../../playwright.config';

const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };

export default defineConfig({
  ...flowConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  projects: [
    { name: 'light', use: phone },
    { name: 'dark', use: { ...phone, colorScheme: 'dark' } },
    {
      name: 'small-german',
      use: { ...phone, viewport: { width: 320, height: 568 }, locale: 'de-DE' },
    },
    { name: 'tablet', use: { viewport: { width: 1024, height: 1366 } } },
  ],
});
