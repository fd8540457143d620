import { beforeEach, describe, expect, test, vi } from 'vitest';
import { shareBookingServer } from '../support/booking-server';
import { createBooking, setClockToDate } from '../support/bookings';
import { getBookingState, listMoneyMoves, paymentCases, wrapProcessor } from '../support/money';

let remainingTimeoutCount = 0;
const server = await shareBookingServer((services) =>
  wrapProcessor(services, async (callProcessor) => {
    const result = await callProcessor();
    if (remainingTimeoutCount === 0) return result;
    remainingTimeoutCount -= 1;
    throw new Error('Timeout after the processor succeeded');
  }),
);
beforeEach(() => {
  remainingTimeoutCount = 0;
});

describe.each(paymentCases)('a $kind', ({ options, action, expectedMoves, expectedBooking }) => {
  test('that times out once completes within the request', async () => {
    const fixture = await createBooking(server, options);
    remainingTimeoutCount = 1;
    await fixture.tenant.post(`${fixture.path}/${action}`);
    expect(await fixture.tenant.get(fixture.path)).toMatchObject(expectedBooking);
    expect(await listMoneyMoves(server, fixture)).toEqual(expectedMoves);
  });

  test('that keeps timing out is completed once by the sweep', async () => {
    const fixture = await createBooking(server, options);
    remainingTimeoutCount = Infinity;
    await fixture.tenant.request('POST', `${fixture.path}/${action}`);
    await server.runDueWork();
    remainingTimeoutCount = 0;
    await server.setClock('2027-04-01T15:05:00Z');
    expect(await fixture.tenant.get(fixture.path)).toMatchObject(expectedBooking);
    expect(await listMoneyMoves(server, fixture)).toEqual(expectedMoves);
  });
});

describe('while the result of the first charge is unknown', () => {
  async function createUnknownCharge() {
    const fixture = await createBooking(server, { state: 'signed' });
    remainingTimeoutCount = Infinity;
    const response = await fixture.tenant.request('POST', `${fixture.path}/charge`);
    return { ...fixture, response };
  }

  test('the tenant is not told that it failed', async () => {
    const { response } = await createUnknownCharge();
    expect(response).toMatchObject({ status: 503, body: { reason: 'payment_pending' } });
  });

  test('a cancellation takes effect, and the charge is refunded later', async () => {
    const fixture = await createUnknownCharge();
    expect(await fixture.provider.post(`${fixture.path}/cancel`)).toMatchObject({
      state: 'cancelled',
    });
    remainingTimeoutCount = 0;
    await server.setClock('2027-04-01T15:05:00Z');
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'refund 145000']);
  });

  test('the booking does not lapse', async () => {
    const fixture = await createUnknownCharge();
    await setClockToDate(server, '2027-04-06');
    remainingTimeoutCount = 0;
    await setClockToDate(server, '2027-04-07');
    expect(await getBookingState(fixture)).toBe('paid_escrow');
  });
});

test('15 hung charges delay neither a deadline nor another payment', async () => {
  const createStay = (options = {}) => createBooking(server, { state: 'released', ...options });
  const hungIds = (await Promise.all(Array.from({ length: 15 }, () => createStay()))).map(
    ({ id }) => id,
  );
  // Its escrow is released one day after the others' rent is due.
  const bystander = await createStay({ state: 'paid_escrow', startDate: '2027-04-29' });
  const hungCalls = new Map();
  const charge = vi
    .spyOn(server.context.paymentProcessor, 'charge')
    .mockImplementation(
      ({ bookingId }) => new Promise((_resolve, reject) => hungCalls.set(bookingId, reject)),
    );

  await server.devServer.standIns.clock.setTime(new Date('2027-05-02T16:00:00Z'));
  await expect.poll(() => listMoneyMoves(server, bystander)).toContain('transfer 145000');

  await expect.poll(() => hungCalls.size).toBe(15);
  const statement =
    "SELECT id FROM payments WHERE booking_id = ANY ($1) AND status = 'pending' AND progress IS NULL";
  expect(await server.database.queryRows(statement, [hungIds])).toHaveLength(15);
  charge.mockRestore();
  for (const reject of hungCalls.values()) reject(new Error('Timeout'));
  await server.runDueWork();
});
