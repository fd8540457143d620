import { expect, test } from 'vitest';
import { describeNextDate } from './next-stay-date';

const booking = {
  state: 'released',
  status: { label: 'Status label' },
  startDate: '2027-05-15',
  endDate: '2027-07-14',
  rentPeriods: [{ dueDate: '2027-06-15', status: 'due', amountCents: 950_00 }],
  amountDue: null,
};

test.each([
  [{ state: 'paid_escrow' }, '2026-12-01', 'Move in May 15, 2027'],
  [{ state: 'paid_escrow' }, '2027-05-14', 'Move in tomorrow'],
  [{ state: 'paid_escrow' }, '2027-05-15', 'Move in today'],
  [{ state: 'paid_escrow' }, '2027-05-16', 'Started May 15'],
  [{ state: 'disputed' }, '2027-05-16', 'Status label'],
  [{}, '2027-05-16', 'Rent due Jun 15'],
  [{ amountDue: { amountCents: 950_00 } }, '2027-06-16', 'Rent overdue since Jun 15'],
  [{ amountDue: null }, '2027-06-16', 'Status label'],
  [{ rentPeriods: [{ dueDate: '2027-06-15', status: 'paid' }] }, '2027-06-16', 'Last day Jul 14'],
  [
    { rentPeriods: [{ dueDate: '2027-07-14', status: 'due', amountCents: 0 }] },
    '2027-06-16',
    'Last day Jul 14',
  ],
])('a stay with %j on %s reads "%s"', (overrides, today, text) => {
  expect(describeNextDate({ ...booking, ...overrides }, today)).toBe(text);
});
