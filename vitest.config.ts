import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contract,server,mobile}/src/**/*.test.ts',
      'dev/**/*.test.ts',
      'test/{adapters,api,faults,upgrade}/**/*.test.ts',
    ],
    // Prints only failures and totals, so that it does not push another suite's failure out of a log.
    reporters: 'minimal',
    setupFiles: 'test/support/vitest-setup.ts',
    // A worker imports the server once, not once for each file.
    isolate: false,
    // A fault test opens up to 40 of the 100 connections that PostgreSQL allows by default.
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000 } },
  },
});
