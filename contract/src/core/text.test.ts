import { expect, test } from 'vitest';
import { createTextSchema } from './text';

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
