import { afterEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../../logger';
import { callProcessor } from './call-processor';

afterEach(() => vi.useRealTimers());

test('treats a call that never settles as an unknown result', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const context = {
    logger: createLogger('silent'),
    paymentProcessor: { charge: () => new Promise(() => undefined) },
  };
  const result = callProcessor(context, 'booking', {
    id: 'key',
    kind: 'charge',
    userId: 'user',
    amountCents: 1,
  });
  await vi.runAllTimersAsync();
  expect(await result).toBeUndefined();
});
