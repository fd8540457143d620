import { getEarliestEndDate } from '@semestay/contract/bookings';
import { addCalendarDays, getDateInZone } from '@semestay/contract/core';
import { createBooking, setClockToDate } from './bookings';
import type { TestServer } from './test-server';

/** A paid one-month stay that starts today. The clock moves to the day after its end. */
export async function createEndedStay(
  server: TestServer,
  options: Parameters<typeof createBooking>[1] = {},
) {
  const startDate = getDateInZone(server.context.clock.now(), 'America/Detroit');
  const endDate = getEarliestEndDate(startDate);
  const fixture = await createBooking(server, {
    ...options,
    state: 'released',
    startDate,
    endDate,
  });
  await setClockToDate(server, addCalendarDays(endDate, 1));
  return fixture;
}
