import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import {
  createBooking,
  createEndedStay,
  createStayInArrears,
  setClockToDate,
} from '../../support/bookings';
import { listAlertTitles, listMoneyMoves, listPayouts, listRentPeriods } from '../../support/money';
import { callSupportFunction, queryAsSupport } from '../../support/runbook';

const server = await shareBookingServer();
const mayRent = { dueDate: '2027-05-01', amountCents: 950_00 };

const listLaterCharges = async (stay) =>
  (await listMoneyMoves(server, stay)).filter((move) => move.startsWith('charge')).slice(1);

describe('after a long dispute', () => {
  async function releaseOn(date, options = {}) {
    const stay = await createBooking(server, { state: 'disputed', ...options });
    await setClockToDate(server, date);
    await server.database.execute("UPDATE bookings SET state = 'released' WHERE id = $1", [
      stay.id,
    ]);
    return stay;
  }

  test('overdue rent is retried from the day of the ruling', async () => {
    const stay = await releaseOn('2027-05-20');
    await server.failNext('charge');
    await server.runDueWork();
    await setClockToDate(server, '2027-05-21');
    expect(await listLaterCharges(stay)).toEqual(['charge 95000']);
  });

  test('the provider has 14 days from the ruling for the deposit', async () => {
    const { provider, path } = await releaseOn('2027-05-20', { endDate: '2027-04-30' });
    await server.runDueWork();
    expect((await provider.get(path)).deadline.at).toBe('2027-06-02T04:00:00.000Z');
  });
});

describe('overdue rent', () => {
  test('says how much and since when', async () => {
    const { path, provider } = await createStayInArrears(server);
    expect((await provider.get(path)).status).toMatchObject({
      label: 'Rent overdue',
      sentence: '$1,900.00 of rent is overdue since May 1, 2027.',
    });
  });

  test('marks its payout', async () => {
    const payouts = await listPayouts(await createStayInArrears(server));
    expect(payouts.map((payout) => payout.rentOverdueSince)).toEqual([
      null,
      '2027-05-01',
      '2027-06-01',
      null,
    ]);
  });

  test('is not the next payout', async () => {
    const { provider } = await createStayInArrears(server);
    expect(await provider.get('/payouts/summary')).toMatchObject({
      overdueRentCents: 1900_00,
      nextPayout: { dueDate: '2027-07-03' },
    });
  });
});

describe('a charge that names its payment', () => {
  test('is made once, however often it is sent', async () => {
    const stay = await createStayInArrears(server);
    const charge = () => stay.tenant.post(`${stay.path}/charge`, mayRent);
    const results = [...(await Promise.all([charge(), charge(), charge()])), await charge()];
    expect(results).toMatchObject(Array(4).fill({ status: 'succeeded' }));
    expect(await listLaterCharges(stay)).toEqual(['charge 95000']);
  });

  test('reports a first payment that is already in escrow', async () => {
    const { path, tenant } = await createBooking(server, { state: 'paid_escrow' });
    const payment = { dueDate: '2027-05-15', amountCents: 1450_00 };
    expect(await tenant.post(`${path}/charge`, payment)).toMatchObject({ status: 'succeeded' });
  });

  test('is tried again after a decline', async () => {
    const { path, tenant } = await createStayInArrears(server);
    await server.failNext('charge');
    expect(await tenant.post(`${path}/charge`, mayRent)).toMatchObject({ status: 'failed' });
    expect(await tenant.post(`${path}/charge`, mayRent)).toMatchObject({ status: 'succeeded' });
  });

  test.each([{ amountCents: 900_00 }, { dueDate: '2027-07-01' }])(
    'is refused with %j',
    async (difference) => {
      const stay = await createStayInArrears(server);
      const response = await stay.tenant.request('POST', `${stay.path}/charge`, {
        ...mayRent,
        ...difference,
      });
      expect(response).toMatchObject({ status: 409, body: { reason: 'terms_changed' } });
      expect(await listLaterCharges(stay)).toEqual([]);
    },
  );
});

describe("the provider's waiver", () => {
  test('stays on record, and changes no date', async () => {
    const stay = await createStayInArrears(server);
    expect(await stay.provider.post(`${stay.path}/rent/waive`, mayRent)).toMatchObject({
      endDate: '2027-07-07',
      amountDue: { dueDate: '2027-06-01' },
    });
    expect((await listRentPeriods(stay))[1]).toBe('2027-05-01 95000 waived');
  });

  test('of the last rent is not called a payment', async () => {
    const { path, tenant, provider } = await createBooking(server, {
      state: 'released',
      endDate: '2027-05-31',
    });
    await tenant.put(`${path}/auto-pay`, { autoPay: false });
    await setClockToDate(server, '2027-05-10');
    await provider.post(`${path}/rent/waive`, { dueDate: '2027-05-01', amountCents: 950_00 });
    expect((await tenant.get(path)).status.sentence).toBe(
      'You have moved in. No more rent is due.',
    );
  });

  test("removes the period's payout", async () => {
    const stay = await createStayInArrears(server);
    await stay.provider.post(`${stay.path}/rent/waive`, mayRent);
    const dueDates = (await listPayouts(stay)).map(({ dueDate }) => dueDate);
    expect(dueDates).toEqual(['2027-04-01', '2027-06-03', '2027-07-03']);
  });

  test.each([
    ['another amount', { ...mayRent, amountCents: 1900_00 }],
    ['paid rent', { ...mayRent, dueDate: '2027-04-01' }],
    ['rent that is not due yet', { dueDate: '2027-07-01', amountCents: 214_51 }],
  ])('is refused for %s', async (_name, rent) => {
    const { path, provider } = await createStayInArrears(server);
    expect((await provider.request('POST', `${path}/rent/waive`, rent)).status).toBe(409);
  });
});

describe('a receipt', () => {
  test('names its payer and purpose', async () => {
    const { booking } = await createBooking(server, { state: 'paid_escrow' });
    expect(booking.receipts).toMatchObject([
      {
        payerName: "Robin O'Test",
        recipientName: 'Maya Chen',
        purpose: 'Rent for May 15 – Jun 14, 2027, and the deposit',
        lines: [{ amountCents: 950_00 }, { amountCents: 500_00 }],
      },
    ]);
  });

  test('of a refund says what is refunded', async () => {
    const { path, tenant, provider } = await createEndedStay(server);
    await provider.post(`${path}/deposit/return`);
    expect((await tenant.get(path)).receipts.at(-1)).toMatchObject({
      purpose: 'Refund of the deposit',
      lines: [{ label: 'Deposit refunded', amountCents: 500_00 }],
    });
  });
});

describe('Payouts', () => {
  test('dates a payout in the zone of its listing', async () => {
    await server.setClock('2027-04-02T02:00:00Z');
    const [payout] = await listPayouts(await createBooking(server, { state: 'released' }));
    expect(payout.paidDate).toBe('2027-04-01');
  });

  test('expects the escrow on move-in day', async () => {
    const { provider } = await createBooking(server, { state: 'paid_escrow' });
    expect(await provider.get('/payouts/summary')).toMatchObject({
      nextPayout: { dueDate: '2027-05-15', amountCents: 1450_00 },
      nextPayoutEscrowCents: 1450_00,
    });
  });

  test.each([
    { startDate: '2027-05-02', dueDate: '2027-05-02', amountCents: 1450_00, escrowCents: 1450_00 },
    { startDate: '2027-05-03', dueDate: '2027-05-03', amountCents: 2400_00, escrowCents: 1450_00 },
    { startDate: '2027-05-04', dueDate: '2027-05-03', amountCents: 950_00, escrowCents: 0 },
  ])(
    'expects $amountCents cents next with a payout on May 3 and a move-in on $startDate',
    async ({ startDate, escrowCents, ...nextPayout }) => {
      const { provider } = await createBooking(server, { state: 'released' });
      await createBooking(server, { state: 'paid_escrow', provider, startDate });
      expect(await provider.get('/payouts/summary')).toMatchObject({
        nextPayout,
        nextPayoutEscrowCents: escrowCents,
      });
    },
  );

  test('shows a deposit that was charged to the provider', async () => {
    const { id, path, provider } = await createEndedStay(server);
    expect((await provider.post(`${path}/deposit/return`)).depositReturn.chargedCents).toBe(500_00);
    expect((await provider.get('/payouts/summary')).depositChargedCents).toBe(500_00);
    expect((await provider.get('/payouts/deposit-charges')).items).toMatchObject([
      { bookingId: id, amountCents: 500_00, chargeDate: '2027-05-01' },
    ]);
    expect(await listAlertTitles(server, provider)).toContain('Deposit charged');
  });
});

test('rent that falls due during a suspension can be waived before the reinstatement', async () => {
  const stay = await createBooking(server, { state: 'released' });
  await callSupportFunction(server, 'suspend_account', stay.provider.id);
  await setClockToDate(server, '2027-05-20');
  await queryAsSupport(
    server,
    `SELECT support.waive_rent('${stay.id}', '2027-05-01', 95000, 'Locked out.')`,
  );
  await callSupportFunction(server, 'reinstate_account', stay.provider.id);
  expect(await listLaterCharges(stay)).toEqual([]);
});
