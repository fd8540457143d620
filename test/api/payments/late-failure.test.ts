import { describe, expect, test } from 'vitest';
import { closePayment, listOpenPayments } from '../../../dev/stand-ins/processor/payment-store';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, setClockToDate } from '../../support/bookings';
import { getBookingState, listAlertTitles } from '../../support/money';
import { createOpenCharge, createPayer, settleOpenPayments } from '../../support/payments';

const mails = [];
const server = await shareBookingServer((services) => ({
  ...services,
  mailer: { ...services.mailer, sendMail: async (mail) => void mails.push(mail) },
}));

async function failOpenCharge(stay, date: string) {
  await setClockToDate(server, date);
  await settleOpenPayments(server, stay, 'declined');
}

/** The booking's own deadline is Apr 4. */
async function createLateFailure() {
  const stay = await createOpenCharge(server, 'processing');
  await failOpenCharge(stay, '2027-04-06');
  return stay;
}

describe('a first payment that fails after its deadline', () => {
  test('can be made again within 24 hours', async () => {
    const stay = await createLateFailure();
    await server.setClock('2027-04-07T15:55:00Z');
    await stay.tenant.post(`${stay.path}/charge`);
    expect(await getBookingState(stay)).toBe('paid_escrow');
  });

  test('lets the booking lapse after 24 hours', async () => {
    const { tenant, path } = await createLateFailure();
    await server.setClock('2027-04-07T16:05:00Z');
    expect(await tenant.get(path)).toMatchObject({ state: 'cancelled', closureCause: 'not_paid' });
  });

  test('leaves the whole 24 hours when the server hears of it after downtime', async () => {
    const { id, tenant, path } = await createOpenCharge(server, 'processing');
    await setClockToDate(server, '2027-04-06');
    const payments = await listOpenPayments(server.database);
    const { reference } = payments.find(({ bookingId }) => bookingId === id);
    await closePayment(server.database, reference, 'declined');
    await setClockToDate(server, '2027-04-08');
    expect((await tenant.get(path)).deadline.at).toMatch(/^2027-04-09T16/);
  });

  test.each(['tenant', 'provider'])('tells the %s the new deadline', async (role) => {
    const stay = await createLateFailure();
    expect((await stay[role].get('/activity')).items[0].body).toMatch(
      /held for 24 more hours.*another card\. Payment due by Apr 7, 12:0\d\sPM EDT\.$/,
    );
  });

  test('sends no reminder beside its own alert', async () => {
    const { tenant } = await createLateFailure();
    expect(await listAlertTitles(server, tenant)).not.toContain('Reminder: one day left');
  });

  test('extends the deadline only once', async () => {
    const stay = await createLateFailure();
    await server.planNext('charge', 'processing');
    await stay.tenant.request('POST', `${stay.path}/charge`);
    await failOpenCharge(stay, '2027-04-09');
    expect(await getBookingState(stay)).toBe('cancelled');
  });

  test('leaves the whole move-in window when the start date has passed', async () => {
    const stay = await createBooking(server, { state: 'signed', startDate: '2027-04-01' });
    await server.planNext('charge', 'processing');
    await stay.tenant.request('POST', `${stay.path}/charge`);
    await failOpenCharge(stay, '2027-04-06');
    await stay.tenant.post(`${stay.path}/charge`);
    expect((await stay.tenant.get(stay.path)).deadline.at).toMatch(/^2027-04-09T16/);
  });

  describe('through a payer link', () => {
    async function createFailedPayer() {
      const stay = await createBooking(server, { state: 'signed' });
      const payer = await createPayer(stay);
      await server.planNext('charge', 'processing');
      await payer.submitForm({ intent: 'pay', dueDate: '2027-05-15', amountCents: 1450_00 });
      await failOpenCharge(stay, '2027-04-06');
      return payer;
    }

    test('mails the payer the new deadline', async () => {
      const { email } = await createFailedPayer();
      expect(mails.findLast(({ to }) => to === email).text).toContain('Payment due by Apr 7');
    });

    test("shows the new deadline on the payer's page", async () => {
      const { url } = await createFailedPayer();
      expect(await (await fetch(url)).text()).toContain('Payment due by Apr 7');
    });
  });
});

test('a slow first payment that fails with over a day left keeps the deadline', async () => {
  const stay = await createOpenCharge(server, 'processing');
  await failOpenCharge(stay, '2027-04-02');
  expect((await stay.tenant.get(stay.path)).deadline).toEqual(stay.booking.deadline);
});

test('a first payment that is declined at once keeps the deadline', async () => {
  const { tenant, path, booking } = await createBooking(server, { state: 'signed' });
  await server.setClock('2027-04-04T14:00:00Z');
  await server.failNext('charge');
  await tenant.post(`${path}/charge`);
  expect((await tenant.get(path)).deadline).toEqual(booking.deadline);
});
