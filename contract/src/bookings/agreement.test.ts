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
  ['Anne-Marie', 'Anne\u2011Marie'],
  ['عل\u064a', 'عل\u06cc'],
  ['\u0643مال', '\u06a9مال'],
  ['فاطم\u0647', 'فاطم\u06c1'],
  ['حسن زاده', 'حسن\u200cزاده'],
  ['محمد', 'مح\u0640مد'],
  ['\u015etefan', '\u0218tefan'],
  ['约翰\u00b7史密斯', '约翰\u30fb史密斯'],
  ['辻', '辻\u{e0100}'],
])('%j counts as the signature of %j', (typedName, profileName) => {
  expect(matchesProfileName(typedName, profileName)).toBe(true);
});

test.each([
  ['Zoe', 'Zoë'],
  ['Stefan', 'Ștefan'],
  ['Robin', "Robin O'Test"],
  ['Robin OTest', "Robin O'Test"],
  ['\u200e', ''],
])('%j does not count as the signature of %j', (typedName, profileName) => {
  expect(matchesProfileName(typedName, profileName)).toBe(false);
});
