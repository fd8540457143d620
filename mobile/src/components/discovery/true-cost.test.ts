import { expect, test } from 'vitest';
import { computeTotalRent } from './true-cost';

const listing = {
  priceCents: 950_00,
  depositCents: 500_00,
  countryCode: 'US',
  availableFrom: '2027-05-01',
  availableTo: '2027-08-31',
  openDates: [{ from: '2027-05-01', to: '2027-08-31' }],
};

test('sums the rent of the searched dates, with the last part-month prorated', () => {
  expect(computeTotalRent(listing, { from: '2027-05-15', to: '2027-08-20' })).toBe(3033_87);
});

test.each([
  ['no dates', {}],
  ['less than a month', { from: '2027-06-01', to: '2027-06-29' }],
  ['a start before the listing is free', { from: '2027-04-30', to: '2027-06-30' }],
  ['an end after the listing is free', { from: '2027-06-01', to: '2027-09-01' }],
])('gives no total for %s', (_case, filters) => {
  expect(computeTotalRent(listing, filters)).toBeNull();
});
