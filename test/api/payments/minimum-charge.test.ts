import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, createEndedStay, setClockToDate } from '../../support/bookings';
import { createCheapBooking, refuseSmallCharges } from '../../support/minimum-charge';
import { listAlertTitles, listMoneyMoves, listRentPeriods } from '../../support/money';
import { createPayer, removeInstrument } from '../../support/payments';
import { agreeOnTerms, answerProposal, proposeTerms } from '../../support/proposals';

const server = await shareBookingServer(refuseSmallCharges);

const deductFromDeposit = ({ provider, path }, amountCents: number) =>
  provider.post(`${path}/deposit/return`, { deductions: [{ description: 'Sofa', amountCents }] });

describe('a last part-month below the minimum', () => {
  test('joins the month before it', async () => {
    const stay = await createCheapBooking(server, 'released', '2027-06-01');
    await setClockToDate(server, '2027-06-10');
    expect(await listMoneyMoves(server, stay)).toEqual([
      'charge 900',
      'transfer 900',
      'charge 930',
      'transfer 930',
    ]);
  });

  test('is announced as part of that month', async () => {
    const { booking } = await createCheapBooking(server, 'released', '2027-06-01');
    expect(booking.status.sentence).toContain('The next rent is $9.30 on May 1');
  });

  test.each(['tenant', 'provider'])("has its own line on the %s's receipt", async (role) => {
    const stay = await createCheapBooking(server, 'released', '2027-06-01');
    await setClockToDate(server, '2027-05-04');
    expect((await stay[role].get(stay.path)).receipts[1].lines).toEqual([
      { label: 'Rent from May 1, 2027', amountCents: 9_00 },
      { label: 'Rent from Jun 1, 2027', amountCents: 30 },
    ]);
  });

  test('stays joined to a month whose every attempt failed', async () => {
    const { tenant, path } = await createCheapBooking(server, 'released', '2027-06-01', {
      priceCents: 8_84,
    });
    await setClockToDate(server, '2027-06-10');
    expect((await tenant.get(path)).amountDue).toMatchObject({
      amountCents: 9_13,
      hasFailed: true,
    });
  });
});

describe('a last part-month below the minimum, after only the first month,', () => {
  test('joins the first payment and its payout', async () => {
    const stay = await createCheapBooking(server, 'released', '2027-05-01');
    await setClockToDate(server, '2027-05-10');
    expect(await listMoneyMoves(server, stay)).toEqual(['charge 929', 'transfer 929']);
  });

  test('is part of the first payment in the agreement', async () => {
    const { tenant, path } = await createCheapBooking(server, 'signed', '2027-05-01');
    expect((await tenant.get(`${path}/agreement`)).bodyText).toContain('first payment is $9.29.');
  });

  test('is itemized in the amount due', async () => {
    const { booking } = await createCheapBooking(server, 'signed', '2027-05-01', {
      depositCents: 5_00,
    });
    expect(booking.amountDue).toMatchObject({
      rentCents: 9_29,
      joinedRentCents: 29,
      depositCents: 5_00,
      amountCents: 14_29,
    });
  });

  test('leaves a payer no later rent to cover', async () => {
    const { url } = await createPayer(await createCheapBooking(server, 'signed', '2027-05-01'));
    const page = await (await fetch(url)).text();
    expect(page).toContain('Pay $9.29');
    expect(page).not.toContain('coverCents');
  });

  test.each(['tenant', 'provider'])("has its own line on the %s's receipt", async (role) => {
    const stay = await createCheapBooking(server, 'released', '2027-05-01', { depositCents: 5_00 });
    expect((await stay[role].get(stay.path)).receipts[0].lines).toEqual([
      { label: 'Rent from Apr 1, 2027', amountCents: 9_00 },
      { label: 'Rent from May 1, 2027', amountCents: 29 },
      { label: 'Deposit', amountCents: 5_00 },
    ]);
  });

  test('is refunded with the escrow', async () => {
    const stay = await createCheapBooking(server, 'paid_escrow', '2027-05-01');
    expect((await stay.provider.get(stay.path)).cancellationRefundCents).toBe(9_29);
    await stay.provider.post(`${stay.path}/cancel`);
    expect(await listMoneyMoves(server, stay)).toEqual(['charge 929', 'refund 929']);
  });

  test("counts toward the provider's next payout", async () => {
    const { provider } = await createCheapBooking(server, 'paid_escrow', '2027-05-01');
    expect((await provider.get('/payouts/summary')).nextPayout.amountCents).toBe(9_29);
  });

  test('leaves the first payment when new terms make it large enough', async () => {
    const stay = await createCheapBooking(server, 'signed', '2027-05-01');
    expect((await agreeOnTerms(stay, { endDate: '2027-05-10' })).amountDue.amountCents).toBe(9_00);
  });

  test('cannot be changed while the first payment is in progress', async () => {
    const stay = await createCheapBooking(server, 'signed', '2027-05-01');
    await server.planNext('charge', 'processing');
    await stay.tenant.request('POST', `${stay.path}/charge`);
    const proposal = await proposeTerms(stay.tenant, stay.path, { endDate: '2027-05-10' });
    expect((await answerProposal(stay.provider, proposal)).body.reason).toBe('payment_in_progress');
  });

  test('moves with the dates in escrow', async () => {
    const stay = await createCheapBooking(server, 'paid_escrow', '2027-05-01');
    await agreeOnTerms(stay, { startDate: '2027-04-03', endDate: '2027-05-03' });
    expect(await listRentPeriods(stay)).toEqual(['2027-04-03 900 paid', '2027-05-03 29 paid']);
  });

  test.each([{ startDate: '2027-04-02' }, { endDate: '2027-05-31' }])(
    'is refunded when %o is agreed in escrow',
    async (terms) => {
      const stay = await createCheapBooking(server, 'paid_escrow', '2027-05-01', {
        depositCents: 5_00,
      });
      await agreeOnTerms(stay, terms);
      expect(await stay.tenant.get(stay.path)).toMatchObject({
        money: { escrowCents: 14_00, refundedCents: 29 },
        receipts: [{}, { lines: [{ label: 'Rent refunded', amountCents: 29 }] }],
      });
    },
  );

  test('is not repriced by an extension during the stay', async () => {
    const stay = await createCheapBooking(server, 'released', '2027-05-01');
    await agreeOnTerms(stay, { endDate: '2027-05-31' });
    expect((await listRentPeriods(stay)).slice(1)).toEqual([
      '2027-05-01 29 paid',
      '2027-05-02 871 due',
    ]);
  });
});

describe('a first payment below the minimum', () => {
  test('takes in the following months', async () => {
    const stay = await createCheapBooking(server, 'released', '2027-08-31', { priceCents: 30 });
    await setClockToDate(server, '2027-06-10');
    expect(await listMoneyMoves(server, stay)).toEqual([
      'charge 60',
      'transfer 60',
      'charge 90',
      'transfer 90',
    ]);
  });

  test.each(['tenant', 'provider'])(
    'that is the whole stay tells the %s what to do',
    async (role) => {
      const stay = await createCheapBooking(server, 'signed', '2027-04-30', { priceCents: 30 });
      await stay.tenant.post(`${stay.path}/charge`);
      expect((await stay[role].get(stay.path)).timeline.at(-1).text).toContain(
        'The smallest charge is $0.50. Either of you can propose a higher rent or deposit',
      );
    },
  );
});

describe('an extension that costs less than the minimum', () => {
  test('joins unpaid rent', async () => {
    const stay = await createCheapBooking(server, 'released', '2027-05-31');
    await agreeOnTerms(stay, { endDate: '2027-06-01' });
    await setClockToDate(server, '2027-06-10');
    expect((await listMoneyMoves(server, stay)).slice(2)).toEqual(['charge 930', 'transfer 930']);
  });

  test('says in its agreement what happens without a neighbor', async () => {
    const { tenant, path } = await createCheapBooking(server, 'released', '2027-04-30');
    const { agreement } = await proposeTerms(tenant, path, { endDate: '2027-05-01' });
    expect(agreement.bodyText).toContain('its own charge fails, it is waived');
  });

  test('is waived when all other rent is paid, and both parties are told', async () => {
    const stay = await createCheapBooking(server, 'released', '2027-04-30');
    await agreeOnTerms(stay, { endDate: '2027-05-01' });
    await setClockToDate(server, '2027-05-01');
    expect((await listRentPeriods(stay))[1]).toBe('2027-05-01 29 waived');
    expect(await listAlertTitles(server, stay.tenant)).toContain('Rent waived');
    expect(await listAlertTitles(server, stay.provider)).toContain('Rent waived');
  });
});

test('a deposit below the minimum goes back out of the first payout, once', async () => {
  const stay = await createCheapBooking(server, 'released', '2027-04-30', { depositCents: 20 });
  await setClockToDate(server, '2027-05-20');
  expect(await listMoneyMoves(server, stay)).toEqual(['charge 920', 'transfer 900', 'refund 20']);
});

test("a deposit below the minimum is not in the provider's next payout", async () => {
  const stay = await createCheapBooking(server, 'paid_escrow', '2027-04-30', { depositCents: 20 });
  expect((await stay.provider.get('/payouts/summary')).nextPayout.amountCents).toBe(9_00);
});

describe("a deposit's return below the minimum", () => {
  test('is withheld from the next payout', async () => {
    const stay = await createBooking(server, { state: 'released', endDate: '2027-05-01' });
    await setClockToDate(server, '2027-05-02');
    await deductFromDeposit(stay, 499_80);
    await setClockToDate(server, '2027-05-04');
    expect((await listMoneyMoves(server, stay)).slice(2)).toEqual([
      'charge 3064',
      'refund 20',
      'transfer 3044',
    ]);
  });

  test('is not left over by a held payout that covers the rest', async () => {
    const stay = await createBooking(server, { state: 'released', endDate: '2027-05-01' });
    await removeInstrument(server, stay.provider, 'payout_account');
    await setClockToDate(server, '2027-05-04');
    await deductFromDeposit(stay, 500_00 - 30_84);
    expect((await listMoneyMoves(server, stay)).slice(2)).toEqual([
      'charge 3064',
      'charge 50',
      'refund 3084',
    ]);
  });

  test('is waived when every payout has gone out, and the tenant is told', async () => {
    const stay = await createEndedStay(server);
    expect((await deductFromDeposit(stay, 499_80)).depositReturn).toMatchObject({
      returnCents: 0,
      hasChargeFailed: false,
    });
    expect(await listAlertTitles(server, stay.tenant)).toContain('Too small to return');
  });

  test("joins the charge of support's later ruling", async () => {
    const stay = await createEndedStay(server);
    await deductFromDeposit(stay, 499_80);
    await stay.tenant.post(`${stay.path}/deposit/contest`, { details: 'It was torn before.' });
    await server.database.execute("SELECT support.rule_on_deposit($1, 10020, 'Wear.')", [stay.id]);
    await server.runDueWork();
    expect((await listMoneyMoves(server, stay)).slice(2)).toEqual(['charge 10020', 'refund 10020']);
  });
});
