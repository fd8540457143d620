import { expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking } from '../../support/bookings';

const server = await shareBookingServer((services) => ({
  ...services,
  paymentProcessor: undefined,
  identityVerifier: undefined,
}));

test('without a processor, paying answers 503 and the booking can still be cancelled', async () => {
  const { path, tenant } = await createBooking(server, { state: 'signed' });
  expect(await tenant.request('POST', `${path}/charge`)).toMatchObject({
    status: 503,
    body: { reason: 'payments_not_set_up' },
  });
  expect((await tenant.post(`${path}/cancel`)).state).toBe('cancelled');
});

test.each([
  ['POST', '/identity/start'],
  ['GET', '/identity/status'],
])('without a verifier, %s %s answers 503', async (method, path) => {
  const { provider } = await createBooking(server);
  expect(await provider.request(method, path)).toMatchObject({
    status: 503,
    body: { reason: 'identity_not_set_up' },
  });
});
