import { beforeEach, describe, expect, test } from 'vitest';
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
    await server.runDueWork();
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

  test('a cancellation waits for it, then refunds it', async () => {
    const fixture = await createUnknownCharge();
    expect((await fixture.provider.request('POST', `${fixture.path}/cancel`)).status).toBe(503);
    remainingTimeoutCount = 0;
    await fixture.provider.post(`${fixture.path}/cancel`);
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'refund 145000']);
  });

  test('the booking does not lapse', async () => {
    const fixture = await createUnknownCharge();
    await setClockToDate(server, '2027-04-06');
    remainingTimeoutCount = 0;
    await server.runDueWork();
    expect(await getBookingState(fixture)).toBe('paid_escrow');
  });
});
