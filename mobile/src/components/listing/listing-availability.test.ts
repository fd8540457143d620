import { expect, test } from 'vitest';
import { formatAvailability } from './listing-availability';

const listing = { availableFrom: '2027-05-15', availableTo: '2027-08-20', openDates: [] };

test.each([
  ['2027-05-14', 'May 15 – Aug 20, 2027'],
  ['2027-05-15', 'Now – Aug 20, 2027'],
  ['2027-08-20', 'Now – Aug 20, 2027'],
  ['2027-08-21', 'May 15 – Aug 20, 2027'],
])('formats the availability on %s as "%s"', (today, expected) => {
  expect(formatAvailability(listing, today)).toBe(expected);
});

test.each([
  [undefined, 'May 15 – Jun 14, 2027, and later'],
  ['2027-07-21', 'Jul 20 – Aug 20, 2027'],
])('of two open stretches, a search from %s shows "%s"', (searchedDate, expected) => {
  const openDates = [
    { from: '2027-05-15', to: '2027-06-14' },
    { from: '2027-07-20', to: '2027-08-20' },
  ];
  expect(formatAvailability({ ...listing, openDates }, '2027-04-01', searchedDate)).toBe(expected);
});
