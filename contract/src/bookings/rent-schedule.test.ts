import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addCalendarDays } from '../core';
import {
  buildRentSchedule,
  describeFirstPayment,
  meetsMinimumStay,
  sumAmounts,
  summarizeRentSchedule,
} from './rent-schedule';

const buildSchedule = (startDate: string, endDate: string, rentCents = 950_00) =>
  buildRentSchedule({ startDate, endDate, rentCents });

describe('buildRentSchedule', () => {
  test('prorates the last part-period and rounds down', () => {
    expect(buildSchedule('2027-05-15', '2027-08-20')).toEqual([
      { dueDate: '2027-05-15', amountCents: 950_00 },
      { dueDate: '2027-06-15', amountCents: 950_00 },
      { dueDate: '2027-07-15', amountCents: 950_00 },
      { dueDate: '2027-08-15', amountCents: 183_87 },
    ]);
  });

  test('counts every period from the start date and clamps it', () => {
    const dueDates = buildSchedule('2027-01-31', '2027-05-30').map(({ dueDate }) => dueDate);
    expect(dueDates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('charges one month for exactly one period', () => {
    expect(buildSchedule('2027-06-01', '2027-06-30')).toEqual([
      { dueDate: '2027-06-01', amountCents: 950_00 },
    ]);
  });

  test('counts the end date as a day stayed', () => {
    expect(buildSchedule('2027-06-01', '2027-07-01')[1]).toEqual({
      dueDate: '2027-07-01',
      amountCents: 30_64,
    });
  });

  test('divides by 29 days in a leap February', () => {
    expect(buildSchedule('2028-01-01', '2028-02-10')[1]?.amountCents).toBe(327_58);
  });

  test('one more day adds at most a 28th of the rent, and never lowers the total', () => {
    const stays = fc.record({
      startOffset: fc.nat(1500),
      dayCount: fc.integer({ min: 31, max: 800 }),
      rentCents: fc.integer({ min: 1, max: 100_000_00 }),
    });
    const property = fc.property(stays, ({ startOffset, dayCount, rentCents }) => {
      const startDate = addCalendarDays('2027-01-01', startOffset);
      const getTotal = (days: number) =>
        sumAmounts(buildSchedule(startDate, addCalendarDays(startDate, days), rentCents));
      const addedCents = getTotal(dayCount + 1) - getTotal(dayCount);
      expect(addedCents).toBeGreaterThanOrEqual(0);
      expect(addedCents).toBeLessThanOrEqual(Math.ceil(rentCents / 28));
    });
    fc.assert(property, { seed: 2027 });
  });
});

test.each([
  ['2027-06-01', '2027-06-30', true],
  ['2027-06-01', '2027-06-29', false],
  ['2027-01-31', '2027-02-27', true],
  ['2027-01-31', '2027-02-26', false],
])('meetsMinimumStay from %s to %s is %s', (startDate, endDate, expected) => {
  expect(meetsMinimumStay(startDate, endDate)).toBe(expected);
});

describe('summarizeRentSchedule', () => {
  test('lists a short stay payment by payment', () => {
    expect(summarizeRentSchedule(buildSchedule('2027-05-15', '2027-08-20'))).toHaveLength(4);
  });

  test('merges a long run of equal months', () => {
    expect(summarizeRentSchedule(buildSchedule('2027-05-15', '2028-08-20'))).toEqual([
      { label: 'Monthly, May 15, 2027 – Jul 15, 2028', amountCents: 950_00, paymentCount: 15 },
      { label: 'Aug 15, 2028', amountCents: 183_87, paymentCount: 1 },
    ]);
  });
});

test.each([
  [0, 0, '$9.00 goes into escrow: the first month'],
  [0, 5_00, '$14.00 goes into escrow: the first month and the deposit'],
  [29, 5_00, '$14.29 goes into escrow: the first month, $0.29 of later rent and the deposit'],
])(
  'describes a first payment with %i joined and %i deposit cents',
  (joinedRentCents, depositCents, expected) => {
    expect(describeFirstPayment({ rentCents: 9_00, joinedRentCents, depositCents })).toBe(expected);
  },
);
