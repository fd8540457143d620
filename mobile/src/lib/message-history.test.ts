import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyReadMark, hasGapBefore, insertMessage } from './message-history';

const buildMessage = (sequence) => ({ id: `id-${sequence}`, sequence, readBy: [] });

const buildHistory = (sequences) => ({
  pages: [{ items: sequences.map(buildMessage), nextCursor: null }],
  pageParams: [undefined],
});

test('messages end up once each and newest first, in any order of arrival', () => {
  const arrivals = fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 30 });
  const property = fc.property(arrivals, (sequences) => {
    const history = sequences.map(buildMessage).reduce(insertMessage, buildHistory([]));
    expect(history).toEqual(buildHistory([...new Set(sequences)].sort((a, b) => b - a)));
  });
  fc.assert(property, { seed: 2027 });
});

test.each([
  [[], 1, false],
  [[], 2, true],
  [[2, 1], 2, false],
  [[2, 1], 3, false],
  [[2, 1], 4, true],
])('after %j, message %i reveals a gap: %s', (sequences, sequence, expected) => {
  expect(hasGapBefore(buildHistory(sequences), buildMessage(sequence))).toBe(expected);
});

test('a read mark covers its message and the earlier ones', () => {
  const history = applyReadMark(buildHistory([3, 2, 1]), { sequence: 2, userId: 'reader' });
  expect(history.pages[0].items.map(({ readBy }) => readBy)).toEqual([[], ['reader'], ['reader']]);
});
