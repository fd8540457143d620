import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, phoneViewport } from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/support/export-web-build.ts',
  outputDir: 'test-results/playwright',
  forbidOnly: true,
  retries: 0,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: phoneViewport,
    timezoneId: 'America/Detroit',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'test/journeys', fullyParallel: true },
    { name: 'accessibility', testDir: 'test/screens', testMatch: '*.screens.ts', grep: /@axe/ },
    { name: 'screenshots', testDir: 'test/screens', testMatch: '*.screens.ts', grep: /@capture/ },
  ],
});
