import { expect, test } from 'vitest';
import { formatAvailability } from './listing-availability';

const listing = { availableFrom: '2027-05-15', availableTo: '2027-08-20' };

test.each([
  ['2027-05-14', 'May 15 – Aug 20, 2027'],
  ['2027-05-15', 'Now – Aug 20, 2027'],
  ['2027-08-20', 'Now – Aug 20, 2027'],
  ['2027-08-21', 'May 15 – Aug 20, 2027'],
])('formats the availability on %s as "%s"', (today, expected) => {
  expect(formatAvailability(listing, today)).toBe(expected);
});
