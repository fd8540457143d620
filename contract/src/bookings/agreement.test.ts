import { expect, test } from 'vitest';
import { matchesProfileName } from './agreement';

test.each([
  ['robin  o’test', "Robin O'Test"],
  ['\u200eRobin\u00a0O´Test ', "Robin O'Test"],
  ['Zoe\u0308', 'Zo\u00eb'],
  ['JÜRGEN GROSS', 'Jürgen Groß'],
  ['JÜRGEN GROẞ', 'Jürgen Groß'],
  ['ΝΊΚΟΣ ΠΑΠΆΣ', 'Νίκος Παπάς'],
  ['анна иванова', 'Анна Иванова'],
  ['ipek ışık', 'İpek Işık'],
  ['山田太郎', '山田\u3000太郎'],
  ['Ｓａｍ', 'Sam'],
])('%j counts as the signature of %j', (typedName, profileName) => {
  expect(matchesProfileName(typedName, profileName)).toBe(true);
});

test.each([
  ['Zoe', 'Zoë'],
  ['Robin', "Robin O'Test"],
  ['Robin OTest', "Robin O'Test"],
  ['\u200e', ''],
])('%j does not count as the signature of %j', (typedName, profileName) => {
  expect(matchesProfileName(typedName, profileName)).toBe(false);
});
