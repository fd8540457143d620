import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import type { Services } from '../../server/src/ports/services';
import { unscheduleBookings } from './bookings';
import { startTestServer, TEST_START_TIME } from './test-server';

/**
 * One server for a file of tests that move the clock. Each test starts at the test start time with
 * earlier bookings out of the sweep, and must leave the books reconciled. Mail is discarded.
 */
export async function shareBookingServer(overrideServices = (services: Services) => services) {
  const server = await startTestServer({
    overrideServices: (services) =>
      overrideServices({
        ...services,
        mailer: { ...services.mailer, sendMail: async () => undefined },
      }),
  });
  beforeEach(async () => {
    await unscheduleBookings(server);
    await server.devServer.standIns.clock.setTime(new Date(TEST_START_TIME));
  });
  afterEach(async () => {
    expect(await server.database.queryRows('SELECT * FROM support.reconciliation')).toEqual([]);
  });
  afterAll(() => server.stop());
  return server;
}
