import { expect, test } from 'vitest';
import { createTextSchema, normalizePastedText } from './text';

const schema = createTextSchema({ maxLength: 10 });

test.each(['🏠 家', 'شقة', '<b>', '100%', "O'Test"])('keeps %j as typed', (text) => {
  expect(schema.parse(text)).toBe(text);
});

test.each(['a\0b', 'a\ud83db'])('refuses the unstorable text %j', (text) => {
  expect(schema.safeParse(text).error.issues[0].message).toContain('NUL or broken character');
});

test('counts an emoji as one character', () => {
  expect(schema.safeParse('🏠'.repeat(10)).success).toBe(true);
  expect(schema.safeParse('🏠'.repeat(11)).success).toBe(false);
});

test('refuses the delimiters of a reference', () => {
  expect(createTextSchema({ maxLength: 20 }).safeParse('\uFDD0user:1\uFDD1').success).toBe(false);
});

test('reads the digits of every decimal numbering system', () => {
  const readings = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter((digits) => /^\p{Nd}+$/u.test(digits))
    .map(normalizePastedText);
  expect(new Set(readings)).toEqual(new Set(['1234567890']));
});
