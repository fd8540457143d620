import { expect, test, vi } from 'vitest';
import { defineJob } from './job';

test('a hung job fails before the two minutes after which its process is unlocked', async ({
  onTestFinished,
}) => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const job = defineJob({ name: 'hung' }, () => new Promise(() => undefined));

  const result = job.handlePayload(undefined, undefined);
  vi.advanceTimersByTime(60_000);

  await expect(result).rejects.toThrow('timed out');
});
