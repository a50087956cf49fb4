import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

// The tests work out dates in the browser's zone.
process.env.TZ = 'America/New_York';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/test-results',
  fullyParallel: true,
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: 10_000 },
  reporter: 'line',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: process.env.TZ,
    locale: 'en-US',
    // A tap on a sheet that is still sliding in can miss.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
  },
});
