import { expect, test } from 'vitest';
import { searchCountries } from './countries';

test.each([
  ['UK', 'GB'],
  ['U.S.A.', 'US'],
  ['uae', 'AE'],
  ['Turkey', 'TR'],
  ['turkiye', 'TR'],
  ['Holland', 'NL'],
  ['Deutschland', 'DE'],
  ['india', 'IN'],
  ['+33', 'FR'],
  ['٢٠', 'EG'],
])('the first result for %j is %s', (query, code) => {
  expect(searchCountries(query)[0].code).toBe(code);
});
