import { expect, test } from 'vitest';
import { describeNextDate } from './next-stay-date';

test.each([
  ['paid_escrow', '2026-12-01', 'due', 'Move in May 15, 2027'],
  ['paid_escrow', '2027-05-14', 'due', 'Move in tomorrow'],
  ['paid_escrow', '2027-05-15', 'due', 'Move in today'],
  ['paid_escrow', '2027-05-16', 'due', 'Started May 15'],
  ['released', '2027-05-16', 'due', 'Rent due Jun 15'],
  ['released', '2027-06-16', 'due', 'Rent overdue since Jun 15'],
  ['released', '2027-06-16', 'paid', 'Last day Jul 14'],
])('a stay in %s on %s with its last rent %s reads "%s"', (state, today, status, text) => {
  const rentPeriods = [{ dueDate: '2027-06-15', status }];
  expect(
    describeNextDate({ state, today, startDate: '2027-05-15', endDate: '2027-07-14', rentPeriods }),
  ).toBe(text);
});
