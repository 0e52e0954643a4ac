import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

// A test runs at both sizes unless its title holds @phone or @desktop.
export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/serve-build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is still listed, as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
