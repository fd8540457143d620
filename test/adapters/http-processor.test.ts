import { afterAll, expect, test } from 'vitest';
import { createBooking, setClockToDate } from '../support/bookings';
import { getBookingState, listPayoutStates } from '../support/money';
import { startTestServer } from '../support/test-server';
import { addInstrument, submitVendorPage } from '../support/vendor-pages';
import { createHttpProcessorAdapter } from './http-processor/http-processor-adapter';
import { startHttpProcessor } from './http-processor/start-http-processor';
import { describePaymentProcessor } from './payment-processor-suite';

const SIGNING_SECRET = 'http-processor-secret';
const digitsByInstrument = {
  card: '4242',
  declinedCard: '0002',
  approvalCard: '3220',
  bankAccount: '6789',
};

const vendor = await startHttpProcessor(SIGNING_SECRET);
const paymentProcessor = createHttpProcessorAdapter(vendor.url, SIGNING_SECRET);
afterAll(vendor.stop);

const listSettledPayments = (bookingId: string) =>
  vendor.listPayments(bookingId).filter(({ state }) => state === 'settled');

describePaymentProcessor('HTTP processor', {
  ...vendor,
  processor: paymentProcessor,
  completeSetup: (url, instrument) => submitVendorPage(url, digitsByInstrument[instrument]),
  approveCharge: (url) => submitVendorPage(url, 'approve'),
  async reversePayment(_kind, makePayment) {
    const reference = await makePayment();
    vendor.openDispute(reference);
    return reference;
  },
  listMovements: async (bookingId) =>
    listSettledPayments(bookingId).map(({ type, amount }) => ({ kind: type, amountCents: amount })),
});

test("a whole stay runs through the adapter, and the ledger equals the processor's record", async ({
  onTestFinished,
}) => {
  const server = await startTestServer({
    overrideServices: (services) => ({ ...services, paymentProcessor }),
  });
  onTestFinished(server.stop);

  /** Events reach the server only here: late, twice and in reverse order. */
  async function settleAndDeliverEvents() {
    vendor.settlePayments();
    vendor.forgetIdempotencyKeys();
    const requests = vendor.takeEventRequests();
    for (const request of requests) {
      expect(
        (await fetch(`${server.url}/processor/events`, { method: 'POST', ...request })).status,
      ).toBe(204);
    }
    await server.runDueWork();
    if (requests.length > 0) await settleAndDeliverEvents();
  }

  async function advanceToDates(...dates: string[]) {
    for (const date of dates) {
      await setClockToDate(server, date);
      await settleAndDeliverEvents();
    }
  }

  const stay = await createBooking(server, { state: 'signed' });
  const { id, path, tenant, provider } = stay;

  await addInstrument(tenant, 'payment-method', digitsByInstrument.declinedCard);
  expect(await tenant.post(`${path}/charge`)).toEqual({ status: 'failed' });
  await addInstrument(tenant, 'payment-method', digitsByInstrument.approvalCard);
  await tenant.request('POST', `${path}/charge`);
  await submitVendorPage((await tenant.get(path)).latestCharge.approvalUrl, 'approve');
  await addInstrument(tenant, 'payment-method', digitsByInstrument.card);
  await settleAndDeliverEvents();
  expect(await getBookingState(stay)).toBe('paid_escrow');

  await advanceToDates('2027-05-15');
  await tenant.post(`${path}/confirm-move-in`);
  expect(await listPayoutStates(stay)).toEqual(['held', 'scheduled', 'scheduled', 'scheduled']);
  await addInstrument(provider, 'payout-account', digitsByInstrument.bankAccount);
  await addInstrument(provider, 'payment-method', digitsByInstrument.card);
  await settleAndDeliverEvents();
  expect(await listPayoutStates(stay)).toEqual(['paid', 'scheduled', 'scheduled', 'scheduled']);

  // The chargeback's event arrives before the events of the charge itself.
  await setClockToDate(server, '2027-06-15');
  vendor.settlePayments();
  vendor.openDispute(vendor.listPayments(id).at(-1).id);
  await settleAndDeliverEvents();
  await advanceToDates('2027-06-18');
  expect(await listPayoutStates(stay)).toEqual(['paid', 'held', 'scheduled', 'scheduled']);
  await server.database.execute(
    "SELECT support.resolve_reversal(reversal_id, 'lost', 'We cover it.') FROM support.open_reversals",
  );

  await advanceToDates(
    '2027-06-19',
    '2027-07-15',
    '2027-07-18',
    '2027-08-15',
    '2027-08-18',
    '2027-08-21',
  );
  await provider.post(`${path}/deposit/return`, {
    deductions: [{ description: 'Lamp', amountCents: 40_00 }],
  });
  await settleAndDeliverEvents();

  const payments = listSettledPayments(id);
  const sumPayments = (isIncluded) =>
    payments.filter(isIncluded).reduce((total, { amount }) => total + amount, 0);
  const balances = await server.database.queryRows(
    'SELECT account, sum(amount_cents) AS cents FROM ledger_entries GROUP BY account',
  );
  expect(Object.fromEntries(balances.map(({ account, cents }) => [account, cents]))).toEqual({
    charged: -sumPayments(({ type }) => type === 'charge'),
    paid_out: sumPayments(({ type }) => type === 'transfer'),
    refunded: sumPayments(({ type }) => type === 'refund'),
    reversed: sumPayments(({ disputed }) => disputed),
    shortfall: -950_00,
    escrow: 0,
    owed_to_provider: 0,
    owed_to_tenant: 0,
  });
  expect(
    payments.map(
      ({ type, amount, unattended }) => `${unattended ? 'unattended ' : ''}${type} ${amount}`,
    ),
  ).toEqual([
    'charge 145000',
    'transfer 145000',
    'unattended charge 95000',
    'transfer 95000',
    'unattended charge 95000',
    'transfer 95000',
    'unattended charge 18387',
    'transfer 18387',
    'unattended charge 46000',
    'refund 46000',
  ]);
  expect(await server.database.queryRows('TABLE support.reconciliation')).toEqual([]);
});
