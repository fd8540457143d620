import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, createEndedStay, setClockToDate } from '../../support/bookings';
import { listMoneyMoves, listPayouts, wrapProcessor } from '../../support/money';
import { refundHeldPayouts, removeInstrument } from '../../support/payments';
import { createUser } from '../../support/users';
import { addInstrument } from '../../support/vendor-pages';

const calls = [];
const server = await shareBookingServer((services) =>
  wrapProcessor(services, async (callProcessor, kind, request) => {
    const result = await callProcessor();
    calls.push({ kind, ...request, ...result });
    return result;
  }),
);

const listCalls = ({ id }, kind: string) =>
  calls.filter((call) => call.bookingId === id && call.kind === kind);

test.each([
  ['payment-method', 'Visa ending 4242'],
  ['payout-account', 'Test Bank ending 6789'],
])('a new account has a test %s', async (type, label) => {
  const user = await createUser(server);
  expect(await user.get(`/me/${type}`)).toEqual({ label });
});

describe('a payment method', () => {
  test('that the tenant chose reaches the processor', async () => {
    const stay = await createBooking(server, { state: 'signed' });
    await addInstrument(stay.tenant, 'payment-method', 'wallet');
    await stay.tenant.post(`${stay.path}/charge`);
    expect(listCalls(stay, 'charge')[0]).toMatchObject({
      paymentMethodId: 'wallet',
      isPayerPresent: true,
    });
  });

  test('stays on its receipt after a change', async () => {
    const { tenant, path } = await createBooking(server, { state: 'released' });
    await addInstrument(tenant, 'payment-method', 'mastercard');
    await setClockToDate(server, '2027-05-01');
    expect((await tenant.get(path)).receipts).toMatchObject([
      { instrumentLabel: 'Visa ending 4242' },
      { instrumentLabel: 'Mastercard ending 4444' },
    ]);
  });

  test('that is declined tells only the tenant why', async () => {
    const { tenant, provider, path } = await createBooking(server, { state: 'released' });
    await addInstrument(tenant, 'payment-method', 'always_declined');
    await setClockToDate(server, '2027-05-01');
    expect((await tenant.get(path)).timeline.at(-1).text).toContain('enough money');
    expect(JSON.stringify(await provider.get(path))).not.toMatch(/enough money|insufficient|9995"/);
  });

  test('that is missing fails the charge, and can then be added', async () => {
    const stay = await createBooking(server, { state: 'signed' });
    await removeInstrument(server, stay.tenant, 'payment_method');
    await stay.tenant.post(`${stay.path}/charge`);
    expect((await stay.tenant.get(stay.path)).latestCharge).toMatchObject({
      failureReason: 'no_instrument',
    });
    await addInstrument(stay.tenant, 'payment-method', 'visa');
    expect(await stay.tenant.post(`${stay.path}/charge`)).toEqual({ status: 'succeeded' });
  });
});

describe('a payout without an account', () => {
  async function createHeldPayout() {
    const provider = await createUser(server, { idStatus: 'verified' });
    await removeInstrument(server, provider, 'payout_account');
    return createBooking(server, { state: 'released', provider });
  }

  test('is held, and says so', async () => {
    const stay = await createHeldPayout();
    expect((await listPayouts(stay))[0]).toMatchObject({ state: 'held', holdReason: 'account' });
    expect(await stay.provider.get(stay.path)).toMatchObject({ mainAction: 'add_payout_account' });
  });

  test('goes to the new account when the app reads it', async () => {
    const stay = await createHeldPayout();
    await addInstrument(stay.provider, 'payout-account', 'savings');
    await stay.provider.get('/me/payout-account');
    expect(listCalls(stay, 'transfer')[0]).toMatchObject({
      payoutAccountId: 'savings',
      status: 'succeeded',
    });
  });

  test('is paid by the poll when the app never returns', async () => {
    const stay = await createHeldPayout();
    await addInstrument(stay.provider, 'payout-account', 'savings');
    await server.setClock('2027-04-01T17:00:00Z');
    expect((await listPayouts(stay))[0].state).toBe('paid');
  });

  test('uses up no idempotency key', async () => {
    const stay = await createHeldPayout();
    const { id } = await server.database.queryRow(
      "SELECT id FROM payments WHERE booking_id = $1 AND kind = 'transfer'",
      [stay.id],
    );
    await addInstrument(stay.provider, 'payout-account', 'savings');
    await stay.provider.get('/me/payout-account');
    expect(listCalls(stay, 'transfer')[0].idempotencyKey).toBe(id);
  });
});

test('a payout account setup sets payoutAccountId', async () => {
  const user = await createUser(server);
  await addInstrument(user, 'payout-account', 'savings');
  expect((await user.get('/me')).payoutAccountId).toBe(`test_holder_${user.id}`);
});

describe('the source charge', () => {
  const listReferences = (stay, kind, field) => [
    ...new Set(listCalls(stay, kind).map((call) => call[field])),
  ];

  test('of a transfer is the charge of its period', async () => {
    const stay = await createBooking(server, { state: 'released' });
    await setClockToDate(server, '2027-05-04');
    expect(listReferences(stay, 'transfer', 'sourceReference')).toEqual(
      listReferences(stay, 'charge', 'reference'),
    );
  });

  test('that has returned the deposit refunds its rent in one payment', async () => {
    const stay = await createEndedStay(server, { isProviderVerified: false });
    await stay.provider.post(`${stay.path}/deposit/return`);
    await refundHeldPayouts(server, stay);
    expect(await listMoneyMoves(server, stay)).toEqual([
      'charge 145000',
      'refund 50000',
      'refund 95000',
    ]);
  });

  test('of each refund is the charge that paid it', async () => {
    const stay = await createBooking(server, { state: 'released', isProviderVerified: false });
    await setClockToDate(server, '2027-05-04');
    await server.database.execute("SELECT support.cancel_booking($1, 'A scam.')", [stay.id]);
    await server.runDueWork();
    const [firstCharge, rentCharge] = listReferences(stay, 'charge', 'reference');
    const amountsBySource = listCalls(stay, 'refund').map(({ sourceReference, amountCents }) => [
      sourceReference,
      amountCents,
    ]);
    expect(Object.fromEntries(amountsBySource)).toEqual({
      [firstCharge]: 1450_00,
      [rentCharge]: 950_00,
    });
  });
});

test('support can refund a payout that has had no account for 30 days', async () => {
  const provider = await createUser(server, { idStatus: 'verified' });
  await removeInstrument(server, provider, 'payout_account');
  const stay = await createEndedStay(server, { provider });
  await refundHeldPayouts(server, stay);
  expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000', 'refund 145000']);
});
