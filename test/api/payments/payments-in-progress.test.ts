import { describe, expect, test, vi } from 'vitest';
import { deleteUser } from '../../support/accounts';
import { shareBookingServer } from '../../support/booking-server';
import {
  createBooking,
  createEndedStay,
  createStayInArrears,
  setClockToDate,
} from '../../support/bookings';
import {
  getBookingState,
  listAlertTitles,
  listMoneyMoves,
  listPayouts,
  listRentPeriods,
} from '../../support/money';
import { createOpenCharge, settleOpenPayments } from '../../support/payments';
import { callSupportFunction, queryAsSupport } from '../../support/runbook';
import { submitVendorPage } from '../../support/vendor-pages';

const server = await shareBookingServer();
const processor = server.context.paymentProcessor;

function refuseCancellations() {
  return vi
    .spyOn(processor, 'cancelCharge')
    .mockImplementation((reference) => processor.getPayment('charge', reference));
}

describe('a first charge that needs approval', () => {
  test('answers 409, and awaits the tenant', async () => {
    const { response, tenant, path } = await createOpenCharge(server, 'approval');
    expect(response).toMatchObject({ status: 409, body: { reason: 'payment_in_progress' } });
    expect(await tenant.get(path)).toMatchObject({ mainAction: 'approve_payment' });
  });

  test('shows the provider no approvalUrl', async () => {
    const { provider, path } = await createOpenCharge(server, 'approval');
    expect(await provider.get(path)).toMatchObject({
      latestCharge: null,
      status: { label: 'Payment in progress' },
    });
  });

  test.each([
    ['approve', 'paid_escrow', null],
    ['reject', 'signed', 'not_approved'],
  ])('after "%s" leaves the booking %s', async (choice, state, failureReason) => {
    const { tenant, path } = await createOpenCharge(server, 'approval');
    await submitVendorPage((await tenant.get(path)).latestCharge.approvalUrl, choice);
    expect(await tenant.post(`${path}/charge/check`)).toMatchObject({
      state,
      latestCharge: { failureReason },
    });
  });

  test('can be cancelled and paid again', async () => {
    const stay = await createOpenCharge(server, 'approval');
    await stay.tenant.post(`${stay.path}/charge/cancel`);
    await stay.tenant.post(`${stay.path}/charge`);
    expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000']);
  });

  test('is cancelled after 24 hours', async () => {
    const { tenant, path } = await createOpenCharge(server, 'approval');
    await server.setClock('2027-04-02T14:00:00Z');
    expect((await tenant.get(path)).latestCharge.status).toBe('needs_approval');
    await server.setClock('2027-04-02T16:00:00Z');
    expect(await tenant.get(path)).toMatchObject({
      mainAction: 'pay',
      latestCharge: { failureReason: 'cancelled' },
    });
  });
});

describe('a first charge that is processing', () => {
  test('is not made again by a second request', async () => {
    const stay = await createOpenCharge(server, 'processing');
    await stay.tenant.request('POST', `${stay.path}/charge`);
    await settleOpenPayments(server, stay);
    expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000']);
  });

  test('cannot be repriced by a proposal', async () => {
    const { path, tenant, provider } = await createOpenCharge(server, 'processing');
    const sign = ({ name }) => ({ typedName: name, consent: true });
    const proposal = await provider.post(`${path}/proposals`, {
      rentCents: 900_00,
      ...sign(provider),
    });
    const response = await tenant.request(
      'POST',
      `${path}/proposals/${proposal.id}/accept`,
      sign(tenant),
    );
    expect(response).toMatchObject({ status: 409, body: { reason: 'payment_in_progress' } });
  });

  test('keeps the booking from lapsing', async () => {
    const stay = await createOpenCharge(server, 'processing');
    await setClockToDate(server, '2027-04-07');
    await settleOpenPayments(server, stay);
    expect(await getBookingState(stay)).toBe('paid_escrow');
  });

  test('is asked about at doubling intervals', async () => {
    const { id } = await createOpenCharge(server, 'processing');
    const checkTimes = [];
    for (let count = 0; count < 4; count += 1) {
      const { nextCheckAt } = await server.database.queryRow(
        'SELECT next_check_at FROM payments WHERE booking_id = $1',
        [id],
      );
      checkTimes.push(Date.parse(nextCheckAt));
      await server.setClock(nextCheckAt);
    }
    const halfMinutes = checkTimes
      .slice(1)
      .map((time, index) => Math.floor((time - checkTimes[index]) / 30_000));
    expect(halfMinutes).toEqual([1, 2, 4]);
  });

  test('is listed for support after 7 days', async () => {
    const { id } = await createOpenCharge(server, 'processing');
    const listStuck = () =>
      server.database.queryRows(
        'SELECT progress FROM support.stuck_payments WHERE booking_id = $1',
        [id],
      );
    await setClockToDate(server, '2027-04-07');
    expect(await listStuck()).toEqual([]);
    await setClockToDate(server, '2027-04-09');
    expect(await listStuck()).toEqual([{ progress: 'processing' }]);
  });

  test('is cancelled after 10 days, and the booking then lapses', async () => {
    const { tenant, path } = await createOpenCharge(server, 'processing');
    await setClockToDate(server, '2027-04-12');
    expect(await tenant.get(path)).toMatchObject({ state: 'cancelled', closureCause: 'not_paid' });
  });

  test('is cancelled with the booking', async () => {
    const stay = await createOpenCharge(server, 'processing');
    await stay.provider.post(`${stay.path}/cancel`);
    await settleOpenPayments(server, stay);
    expect(await listMoneyMoves(server, stay)).toEqual([]);
  });

  test('blocks deleting the account, also after the booking is cancelled', async ({
    onTestFinished,
  }) => {
    onTestFinished(refuseCancellations().mockRestore);
    const { tenant, path } = await createOpenCharge(server, 'processing');
    await tenant.post(`${path}/cancel`);
    await expect(deleteUser(server, tenant)).rejects.toThrow('409');
  });

  test('is refunded when it is too late to cancel it', async ({ onTestFinished }) => {
    onTestFinished(refuseCancellations().mockRestore);
    const stay = await createOpenCharge(server, 'processing');
    expect((await stay.tenant.post(`${stay.path}/cancel`)).status.sentence).toContain(
      'refunded in full',
    );
    await settleOpenPayments(server, stay);
    expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000', 'refund 145000']);
  });
});

describe('automatic rent', () => {
  async function createOpenRent(outcome, options = {}) {
    const stay = await createBooking(server, { state: 'released', ...options });
    await server.planNext('charge', outcome);
    await setClockToDate(server, '2027-05-01');
    return stay;
  }

  test('that needs approval alerts the tenant', async () => {
    const { tenant } = await createOpenRent('approval');
    expect(await listAlertTitles(server, tenant)).toContain('Approve your payment');
  });

  test('that is processing names its period', async () => {
    const { provider, path } = await createOpenRent('processing');
    expect((await provider.get(path)).pendingPeriodIndex).toBe(1);
  });

  test('that is processing is not overdue for support', async () => {
    const { id } = await createOpenRent('processing');
    await setClockToDate(server, '2027-05-03');
    const statement = `SELECT FROM support.overdue_rent WHERE booking_id = '${id}'`;
    expect(await queryAsSupport(server, statement)).toEqual([]);
  });

  test('that is processing is not overdue on Payouts', async () => {
    const { provider } = await createOpenRent('processing');
    await setClockToDate(server, '2027-05-03');
    expect((await provider.get('/payouts/summary')).overdueRentCents).toBe(0);
  });

  test('that is processing is cancelled when support waives it', async () => {
    const stay = await createOpenRent('processing');
    await queryAsSupport(
      server,
      `SELECT support.waive_rent('${stay.id}', '2027-05-01', 95000, 'No heating.')`,
    );
    await server.runDueWork();
    expect((await listRentPeriods(stay))[1]).toBe('2027-05-01 95000 waived');
  });

  test('that is processing cannot be waived', async () => {
    const { provider, path } = await createOpenRent('processing');
    const response = await provider.request('POST', `${path}/rent/waive`, {
      dueDate: '2027-05-01',
      amountCents: 950_00,
    });
    expect(response).toMatchObject({ status: 409, body: { reason: 'payment_in_progress' } });
  });

  test('that is processing does not delay a held payout', async () => {
    const stay = await createOpenRent('processing', { isProviderVerified: false });
    await stay.provider.post('/identity/start');
    await stay.provider.get('/identity/status');
    expect((await listPayouts(stay))[0].state).toBe('paid');
  });

  test('is paid out two days after it is confirmed', async () => {
    const stay = await createOpenRent('processing');
    await setClockToDate(server, '2027-05-05');
    await settleOpenPayments(server, stay);
    expect((await listPayouts(stay))[1]).toMatchObject({
      state: 'scheduled',
      dueDate: '2027-05-07',
    });
  });

  test("is cancelled for support's ruling", async () => {
    const stay = await createOpenRent('processing');
    await server.database.execute("SELECT support.cancel_booking($1, 'A scam.')", [stay.id]);
    await server.runDueWork();
    expect(await stay.tenant.get(stay.path)).toMatchObject({
      state: 'cancelled',
      latestCharge: { failureReason: 'cancelled' },
    });
  });
});

test('support still sees the overdue rent that an open charge does not pay', async () => {
  const { id, tenant, path } = await createStayInArrears(server);
  await server.planNext('charge', 'processing');
  await tenant.request('POST', `${path}/charge`);
  const statement = `SELECT rent_due_date::text FROM support.overdue_rent WHERE booking_id = '${id}'`;
  expect(await queryAsSupport(server, statement)).toEqual([{ rent_due_date: '2027-06-01' }]);
});

test('a transfer that is processing does not delay the next rent', async () => {
  await server.planNext('transfer', 'processing');
  const stay = await createBooking(server, { state: 'released' });
  await setClockToDate(server, '2027-05-01');
  expect((await listPayouts(stay)).slice(0, 2)).toMatchObject([
    { isProcessing: true },
    { isFunded: true },
  ]);
});

test('a cancellation that waits for a transfer charges no rent for the wait', async () => {
  await server.planNext('transfer', 'processing');
  const stay = await createBooking(server, { state: 'released' });
  await setClockToDate(server, '2027-04-28');
  await callSupportFunction(server, 'cancel_booking', stay.id);
  await setClockToDate(server, '2027-05-04');
  await settleOpenPayments(server, stay);
  expect(await getBookingState(stay)).toBe('cancelled');
  expect(await listRentPeriods(stay)).toEqual(['2027-04-01 95000 paid']);
});

test('a deposit charge that needs approval is refunded once the provider approves', async () => {
  const stay = await createEndedStay(server);
  await server.planNext('charge', 'approval');
  const { latestCharge } = await stay.provider.post(`${stay.path}/deposit/return`);
  await submitVendorPage(latestCharge.approvalUrl, 'approve');
  await server.runDueWork();
  expect((await listMoneyMoves(server, stay)).slice(2)).toEqual(['charge 50000', 'refund 50000']);
});

test.for([
  { hasArrived: true, lastMove: 'transfer 145000' },
  { hasArrived: false, lastMove: 'refund 145000' },
])(
  "cancelling a suspended provider's booking after an unanswered transfer ends with $lastMove",
  async ({ hasArrived, lastMove }, { onTestFinished }) => {
    const { transfer } = processor;
    const transferSpy = vi.spyOn(processor, 'transfer').mockImplementation(async (request) => {
      if (hasArrived) await transfer(request);
      throw new Error('Connection reset');
    });
    onTestFinished(transferSpy.mockRestore);
    const stay = await createBooking(server, { state: 'released' });
    await callSupportFunction(server, 'suspend_account', stay.provider.id);
    transferSpy.mockRestore();
    await callSupportFunction(server, 'cancel_booking', stay.id);
    await server.setClock('2027-04-01T17:00:00Z');
    expect(await getBookingState(stay)).toBe('cancelled');
    expect(await listMoneyMoves(server, stay)).toEqual(['charge 145000', lastMove]);
  },
);
