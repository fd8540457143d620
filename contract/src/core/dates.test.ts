import { afterEach, expect, test, vi } from 'vitest';
import { addCalendarMonths, formatDateRange, getDateInZone, getStartOfDateInZone } from './dates';

afterEach(() => {
  vi.unstubAllEnvs();
});

test('clamps an added month to its last day', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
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

test('names both years in a range that crosses New Year', () => {
  expect(formatDateRange('2027-09-01', '2028-01-31')).toBe('Sep 1, 2027 – Jan 31, 2028');
});
