import { expect, test } from 'vitest';
import { splitAtAddressBreaks } from './address-breaks';

test('an address splits before its @ and its dots', () => {
  expect(splitAtAddressBreaks('a.b@example.com')).toEqual(['a', '.b', '@example', '.com']);
});

test('an amount and the end of a sentence do not split', () => {
  expect(splitAtAddressBreaks('Pay $9.50. Thanks.')).toEqual(['Pay $9.50. Thanks.']);
});
