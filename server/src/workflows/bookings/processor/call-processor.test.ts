import { afterEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../../logger';
import { callProcessor } from './call-processor';

afterEach(() => vi.useRealTimers());

test('treats a call that never settles as an unknown result', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const getPayment = vi.fn(() => new Promise(() => undefined));
  const context = { logger: createLogger('silent'), paymentProcessor: { getPayment } };
  const result = callProcessor(
    context,
    { id: 'booking', suspendedRoles: [] },
    { id: 'key', kind: 'charge', reference: 'charge_1' },
  );
  await vi.runAllTimersAsync();
  expect(await result).toBeUndefined();
  expect(getPayment).toHaveBeenCalledTimes(2);
});
