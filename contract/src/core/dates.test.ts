import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addCalendarDays,
  addCalendarMonths,
  formatDateRange,
  getDateInZone,
  getStartOfDateInZone,
} from './dates';

afterEach(() => {
  vi.unstubAllEnvs();
});

test('clamps an added month to its last day', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  { unit: 'days', addUnits: addCalendarDays, addWithDateFns: addDays },
  { unit: 'months', addUnits: addCalendarMonths, addWithDateFns: addMonths },
])('adds $unit as date-fns does', ({ addUnits, addWithDateFns }) => {
  const dates = fc
    .date({ min: new Date('2000-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
    .map((instant) => instant.toISOString().slice(0, 10));
  fc.assert(
    fc.property(dates, fc.integer({ min: -700, max: 700 }), (date, count) => {
      const expectedInstant = addWithDateFns(new UTCDate(date), count).toISOString();
      expect(addUnits(date, count)).toBe(expectedInstant.slice(0, 10));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([addCalendarDays, addCalendarMonths])('%o throws for an invalid date', (addUnits) => {
  expect(() => addUnits('2027-13-01', 1)).toThrow(RangeError);
});

test.each([
  ['Asia/Tokyo', '2027-05-15'],
  ['America/Los_Angeles', '2027-05-14'],
])('reads one instant as a date in %s', (timeZone, expectedDate) => {
  expect(getDateInZone(new Date('2027-05-15T03:00:00Z'), timeZone)).toBe(expectedDate);
});

test('starts a date at midnight in its zone', () => {
  expect(getStartOfDateInZone('2027-05-15', 'America/Detroit')).toEqual(
    new Date('2027-05-15T04:00:00Z'),
  );
});

test('starts a date at 01:00 where daylight saving skips midnight', () => {
  expect(getStartOfDateInZone('2027-09-05', 'America/Santiago')).toEqual(
    new Date('2027-09-05T04:00:00Z'),
  );
});

test.each([
  ['America/Havana', '2027-11-07', '2027-11-07T04:00:00Z'],
  ['Atlantic/Azores', '2027-10-31', '2027-10-31T00:00:00Z'],
])(
  'starts a date at the first of two midnights in %s, in any process zone',
  (timeZone, date, expected) => {
    for (const processZone of ['America/Los_Angeles', 'Asia/Tokyo', 'UTC']) {
      vi.stubEnv('TZ', processZone);
      expect(getStartOfDateInZone(date, timeZone)).toEqual(new Date(expected));
    }
  },
);

test('names a one-day range once', () => {
  expect(formatDateRange('2027-05-01', '2027-05-01')).toBe('May 1, 2027');
});

test('names both years in a range that crosses New Year', () => {
  expect(formatDateRange('2027-09-01', '2028-01-31')).toBe('Sep 1, 2027 – Jan 31, 2028');
});
