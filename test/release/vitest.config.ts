import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';

export default defineConfig({
  test: { ...baseConfig.test, include: ['test/release/*.test.ts'], hookTimeout: 1_800_000 },
});
