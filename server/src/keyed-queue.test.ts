import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { KeyedQueue } from './keyed-queue';

test('runs the tasks of a key in order, at most `concurrency` at once', async () => {
  const queue = new KeyedQueue(2);
  const events: string[] = [];

  await Promise.all(
    ['a', 'b', 'c', 'd'].map((name) =>
      queue.runTask('key', async () => {
        events.push(`start ${name}`);
        await setImmediate();
        events.push(`end ${name}`);
      }),
    ),
  );

  expect(events.join(', ')).toBe('start a, start b, end a, start c, end b, start d, end c, end d');
});

test('does not make a task wait for another key', async () => {
  const queue = new KeyedQueue(1);
  expect(await queue.runTask('first', () => queue.runTask('second', () => 'done'))).toBe('done');
});

test('runs the next task after one fails', async () => {
  const queue = new KeyedQueue(1);
  const outcomes = await Promise.allSettled([
    queue.runTask('key', () => Promise.reject(new Error('Task failed'))),
    queue.runTask('key', () => 'done'),
  ]);
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
