import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, setClockToDate } from '../../support/bookings';
import { uploadPhoto } from '../../support/listings';
import { getBookingState, listAlertTitles, listMoneyMoves, listPayouts } from '../../support/money';

const server = await shareBookingServer();
const createMoveInDayBooking = () =>
  createBooking(server, { state: 'paid_escrow', startDate: '2027-04-01' });

describe('the first payment', () => {
  test('holds rent and deposit in escrow, with no payout', async () => {
    const fixture = await createBooking(server, { state: 'paid_escrow' });
    expect(fixture.booking).toMatchObject({
      state: 'paid_escrow',
      paymentIntentId: expect.any(String),
      money: { chargedCents: 1450_00, escrowCents: 1450_00 },
    });
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000']);
    expect(await listPayouts(fixture)).toEqual([]);
  });

  test('has an itemised receipt', async () => {
    const { booking } = await createBooking(server, { state: 'paid_escrow' });
    expect(booking.receipts).toMatchObject([
      {
        amountCents: 1450_00,
        lines: [
          { label: 'Rent from May 15, 2027', amountCents: 950_00 },
          { label: 'Deposit', amountCents: 500_00 },
        ],
      },
    ]);
  });

  test('that is refused leaves the booking signed', async () => {
    const { path, tenant } = await createBooking(server, {
      state: 'signed',
      listingOverrides: { priceCents: 950_13 },
    });
    expect(await tenant.post(`${path}/charge`)).toEqual({ status: 'failed' });
    expect(await tenant.get(path)).toMatchObject({
      state: 'signed',
      mainAction: 'pay',
      amountDue: { amountCents: 1450_13, hasFailed: true },
    });
  });

  test('can be tried again after a failure', async () => {
    const { path, tenant } = await createBooking(server, { state: 'signed' });
    await server.failNext('charge');
    expect(await tenant.post(`${path}/charge`)).toEqual({ status: 'failed' });
    expect(await tenant.post(`${path}/charge`)).toEqual({ status: 'succeeded' });
  });
});

test.each([
  ['agreement_sent', 'tenant', 'charge', 409],
  ['paid_escrow', 'tenant', 'charge', 409],
  ['paid_escrow', 'tenant', 'confirm-move-in', 409],
  ['paid_escrow', 'tenant', 'dispute', 409],
  ['released', 'tenant', 'charge', 409],
  ['released', 'tenant', 'dispute', 409],
  ['released', 'provider', 'cancel', 409],
  ['disputed', 'provider', 'cancel', 409],
  ['declined', 'provider', 'accept', 409],
  ['signed', 'provider', 'charge', 403],
] as const)('in %s, the %s calling %s gets %i', async (state, role, action, expectedStatus) => {
  const fixture = await createBooking(server, { state });
  const { status } = await fixture[role].request('POST', `${fixture.path}/${action}`, {
    details: 'Text',
  });
  expect(status).toBe(expectedStatus);
  expect(await getBookingState(fixture)).toBe(fixture.booking.state);
});

describe('confirming move-in', () => {
  test('releases the booking and records the time', async () => {
    const { path, tenant } = await createMoveInDayBooking();
    expect(await tenant.post(`${path}/confirm-move-in`)).toMatchObject({
      state: 'released',
      moveInConfirmedAt: expect.stringMatching(/^2027-04-01T15:/),
      money: { escrowCents: 0, paidOutCents: 1450_00 },
    });
  });

  test('pays the first payout and schedules the later ones', async () => {
    const fixture = await createBooking(server, { state: 'released', startDate: '2027-05-15' });
    expect(await listPayouts(fixture)).toMatchObject([
      {
        state: 'paid',
        dueDate: '2027-05-15',
        amountCents: 1450_00,
        rentCents: 950_00,
        depositCents: 500_00,
        transferId: expect.any(String),
      },
      { state: 'scheduled', dueDate: '2027-06-17', amountCents: 950_00 },
      { state: 'scheduled', dueDate: '2027-07-17', amountCents: 950_00 },
      { state: 'scheduled', dueDate: '2027-08-17', amountCents: 183_87 },
    ]);
  });
});

describe('cancelling in escrow', () => {
  test.each(['tenant', 'provider'] as const)('by the %s refunds everything', async (role) => {
    const fixture = await createBooking(server, { state: 'paid_escrow' });
    expect((await fixture[role].post(`${fixture.path}/cancel`)).state).toBe('cancelled');
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'refund 145000']);
  });

  test('from the start date is open to the provider only', async () => {
    const { path, tenant, provider } = await createMoveInDayBooking();
    expect((await tenant.request('POST', `${path}/cancel`)).status).toBe(409);
    expect((await provider.post(`${path}/cancel`)).money.refundedCents).toBe(1450_00);
  });

  test('keeps a failed refund owed until its retry', async () => {
    const fixture = await createBooking(server, { state: 'paid_escrow' });
    await server.failNext('refund');
    const { money } = await fixture.tenant.post(`${fixture.path}/cancel`);
    expect(money).toMatchObject({ owedToTenantCents: 1450_00, refundedCents: 0 });
    await setClockToDate(server, '2027-04-02');
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'refund 145000']);
  });
});

describe('a dispute', () => {
  test('shows both sides, with their photos, to both parties', async () => {
    const { path, tenant, provider } = await createMoveInDayBooking();
    await tenant.post(`${path}/dispute`, {
      reason: 'unsafe',
      details: 'Mould',
      photos: [await uploadPhoto(tenant)],
    });
    const { dispute } = await provider.post(`${path}/dispute/reply`, {
      details: 'It is paint',
      photos: [await uploadPhoto(provider)],
    });
    const photos = [expect.stringContaining('signature=')];
    expect(dispute).toMatchObject({
      reason: 'unsafe',
      details: 'Mould',
      photos,
      reply: { details: 'It is paint', photos },
    });
    expect((await tenant.get(path)).dispute).toEqual(dispute);
  });

  test("with someone else's photo is refused and changes nothing", async () => {
    const fixture = await createMoveInDayBooking();
    const body = { details: 'Mould', photos: [await uploadPhoto(fixture.provider)] };
    expect((await fixture.tenant.request('POST', `${fixture.path}/dispute`, body)).status).toBe(
      400,
    );
    expect(await getBookingState(fixture)).toBe('paid_escrow');
  });

  test('stops the release and the later rent', async () => {
    const fixture = await createBooking(server, { state: 'disputed' });
    await setClockToDate(server, '2027-05-10');
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000']);
  });

  test.each([
    ['refunded', 'refund 145000'],
    ['released', 'transfer 145000'],
  ])('set to %s by a plain UPDATE moves the money once and tells both', async (state, move) => {
    const fixture = await createBooking(server, { state: 'disputed' });
    for (let repetition = 0; repetition < 2; repetition++) {
      await server.database.execute('UPDATE bookings SET state = $2 WHERE id = $1', [
        fixture.id,
        state,
      ]);
      await server.runDueWork();
    }
    expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', move]);
    expect(await listAlertTitles(server, fixture.tenant)).toContain('Support decided');
    expect(await listAlertTitles(server, fixture.provider)).toContain('Support decided');
  });

  test('that is refunded frees the spot', async () => {
    const { provider, listing } = await createBooking(server, { state: 'refunded' });
    expect(await provider.get(`/listings/${listing.id}`)).toMatchObject({
      status: 'active',
      spotsFilled: 0,
    });
  });

  test('that is released late charges the missed rent, and pays it out 2 days after', async () => {
    const fixture = await createBooking(server, { state: 'disputed' });
    await setClockToDate(server, '2027-05-10');
    await server.database.execute("UPDATE bookings SET state = 'released' WHERE id = $1", [
      fixture.id,
    ]);
    await server.runDueWork();
    expect(await listMoneyMoves(server, fixture)).toEqual([
      'charge 145000',
      'charge 95000',
      'transfer 145000',
    ]);
    expect((await listPayouts(fixture))[1]).toMatchObject({
      state: 'scheduled',
      dueDate: '2027-05-12',
    });
  });

  test("that is released in the stay's last two weeks dates the missed rent by the ruling", async () => {
    const { id, path, tenant } = await createBooking(server, {
      state: 'disputed',
      endDate: '2027-05-10',
    });
    await setClockToDate(server, '2027-05-05');
    await server.database.execute("UPDATE bookings SET state = 'released' WHERE id = $1", [id]);
    await server.runDueWork();
    expect((await tenant.get(path)).receipts.at(-1).at).toMatch(/^2027-05-05/);
  });
});
