import { expect, test } from 'vitest';
import { fillMissingMonths } from './payout-months';

test('inserts a zero entry for a month without a payout', () => {
  const november = { month: '2026-11', paidCents: 950_00, upcomingCents: 0 };
  const january = { month: '2027-01', paidCents: 0, upcomingCents: 950_00 };

  expect(fillMissingMonths([november, january])).toEqual([
    november,
    { month: '2026-12', paidCents: 0, upcomingCents: 0 },
    january,
  ]);
});
