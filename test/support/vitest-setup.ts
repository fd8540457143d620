import assert from 'node:assert/strict';
import { afterAll, afterEach, vi } from 'vitest';
import { takeErrorLogs } from './error-logs';

// Not `expect`, which would satisfy `requireAssertions` for every test.
afterEach(() => assert.deepEqual(takeErrorLogs(), []));

// The files of a worker share one process.
afterAll(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});
