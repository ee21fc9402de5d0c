import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const LOCAL_HOUR = 11;

/** Returns the zone in which it is late morning now, so that demo times read as a working day. */
function getWorkingDayTimeZone(): string {
  const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screens',
  testMatch: '*.screens.ts',
  timeout: 300_000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: Number(process.env.SCREENS_SCALE ?? 1),
    timezoneId: getWorkingDayTimeZone(),
    contextOptions: { reducedMotion: 'reduce' },
  },
});
