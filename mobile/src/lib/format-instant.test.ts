import { expect, test } from 'vitest';
import { formatDateInZone, formatInstantInZone } from './format-instant';

const INSTANT = '2027-05-01T03:00:00Z';

test.each([
  ['America/Detroit', '2027-04-30'],
  ['Asia/Kolkata', '2027-05-01'],
])('the date in %s is %s', (timeZone, expectedDate) => {
  expect(formatDateInZone(new Date(INSTANT), timeZone)).toBe(expectedDate);
});

test("a zone that the device does not know is shown in the device's zone", () => {
  const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(formatInstantInZone(INSTANT, 'Europe/Unknown')).toBe(
    formatInstantInZone(INSTANT, deviceTimeZone),
  );
});
