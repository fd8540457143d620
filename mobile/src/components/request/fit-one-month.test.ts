import { expect, test } from 'vitest';
import { fitOneMonth } from './fit-one-month';

test.each([
  ['2027-05-15', '2027-08-20', undefined, '2027-05-15', '2027-06-14'],
  ['2027-05-15', '2027-08-20', '2027-06-01', '2027-06-01', '2027-06-30'],
  ['2027-05-15', '2027-08-20', '2027-08-10', '2027-07-21', '2027-08-20'],
  ['2027-01-31', '2027-02-27', '2027-02-05', '2027-01-31', '2027-02-27'],
])('within %s to %s, one month from %s is %s to %s', (first, last, start, from, to) => {
  expect(fitOneMonth({ from: first, to: last }, start)).toEqual({ from, to });
});
