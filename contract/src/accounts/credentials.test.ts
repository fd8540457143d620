import { expect, test } from 'vitest';
import { codeSchema, existingPasswordSchema, newPasswordSchema } from './credentials';

test.each([
  [9, false],
  [10, true],
  [128, true],
  [129, false],
])('a password of %i code points is accepted: %s', (length, expected) => {
  expect(newPasswordSchema.safeParse('🏠'.repeat(length)).success).toBe(expected);
});

test('keeps the outer spaces of a password', () => {
  expect(newPasswordSchema.parse(' maple harbor ')).toBe(' maple harbor ');
});

test('treats composed and decomposed accents as one password', () => {
  expect(existingPasswordSchema.parse('cafe\u0301 au lait')).toBe(
    newPasswordSchema.parse('caf\u00e9 au lait'),
  );
});

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])('parses the code %j', (typed) => {
  expect(codeSchema.parse(typed)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('refuses the code %j', (typed) => {
  expect(codeSchema.safeParse(typed).success).toBe(false);
});
