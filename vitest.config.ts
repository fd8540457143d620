import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contract,server,mobile}/src/**/*.test.ts',
      'dev/**/*.test.ts',
      'test/{adapters,api,faults}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
  },
});
