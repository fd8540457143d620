import { expect, test } from 'vitest';
import { formatInstantInZone } from './format-instant';

const INSTANT = '2027-05-01T03:00:00Z';

test("a zone that the device does not know is shown in the device's zone", () => {
  const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(formatInstantInZone(INSTANT, 'Europe/Unknown')).toBe(
    formatInstantInZone(INSTANT, deviceTimeZone),
  );
});
