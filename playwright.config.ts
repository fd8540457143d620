import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, DISABLED_FEATURES, phoneViewport } from './test/support/chromium';

/** A page lives for seconds: too short to repay optimizing its code or collecting its garbage early. */
const V8_FLAGS = [
  '--no-maglev',
  '--no-turbofan',
  '--no-flush-bytecode',
  '--single-threaded-gc',
  '--min-semi-space-size=32',
  '--initial-old-space-size=256',
];

export default defineConfig({
  globalSetup: './test/support/export-web-build.ts',
  outputDir: 'test-results/playwright',
  forbidOnly: true,
  retries: 0,
  // Each worker's server opens up to 15 of PostgreSQL's default 100 connections.
  workers: 3,
  timeout: 150_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: {
      ...chromiumLaunchOptions,
      args: [
        ...chromiumLaunchOptions.args,
        // Headless Chromium otherwise paints a toolbar for every navigation.
        '--kiosk',
        '--in-process-gpu',
        // A navigation keeps its frame and compositor.
        `--disable-features=${DISABLED_FEATURES},RenderDocument,ProactivelySwapBrowsingInstance`,
        `--js-flags=${V8_FLAGS.join(' ')}`,
        // The pages of a context share one renderer process, and with it the compiled bundle.
        '--renderer-process-limit=1',
        '--disable-site-isolation-trials',
      ],
    },
    viewport: phoneViewport,
    timezoneId: 'America/Detroit',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'accessibility', testDir: 'test/screens', testMatch: '*.screens.ts', grep: /@axe/ },
    { name: 'journeys', testDir: 'test/journeys', fullyParallel: true },
    { name: 'screenshots', testDir: 'test/screens', testMatch: '*.screens.ts', grep: /@capture/ },
  ],
});
