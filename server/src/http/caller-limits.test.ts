import type { Endpoint } from '@semestay/contract/core';
import { expect, test, vi } from 'vitest';
import { CallerLimits } from './caller-limits';

const writeEndpoint = { method: 'patch', access: 'user' } as Endpoint;

test("only 3 of one account's 50 open writes start before another account's write", async () => {
  const callerLimits = new CallerLimits();
  const handleSlowWrite = vi.fn(() => new Promise(() => undefined));
  for (let count = 0; count < 50; count += 1)
    callerLimits.admitRequest(writeEndpoint, 'heavy', handleSlowWrite);

  await callerLimits.admitRequest(writeEndpoint, 'bystander', () => undefined);

  expect(handleSlowWrite).toHaveBeenCalledTimes(3);
});
