import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_PORT, APP_URL, EXPORT_PORT } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  // Every test empties the one database that the run owns.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: `expo export --platform web -- dev && expo serve dev/dist --port ${EXPORT_PORT}`,
        url: APP_URL,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
