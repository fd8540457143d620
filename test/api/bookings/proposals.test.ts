import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, setClockToDate } from '../../support/bookings';
import { listAlertTitles, listMoneyMoves, listRentPeriods } from '../../support/money';
import { createOpenCharge, settleOpenPayments } from '../../support/payments';
import { agreeOnTerms, answerProposal, proposeTerms, sendProposal } from '../../support/proposals';
import { callSupportFunction } from '../../support/runbook';

const server = await shareBookingServer();
const offer = { rentCents: 900_00 };
const extension = { endDate: '2027-09-03' };

/** A stay from May 15 to Aug 20. The clock moves to `date`. */
async function createStay(date, listingOverrides = {}) {
  const stay = await createBooking(server, {
    state: 'released',
    startDate: '2027-05-15',
    listingOverrides,
  });
  await setClockToDate(server, date);
  return stay;
}

test('a late arrival moves the window and the schedule, and leaves the escrow and its receipt', async () => {
  const fixture = await createBooking(server, { state: 'paid_escrow' });
  await agreeOnTerms(fixture, { startDate: '2027-05-25' });
  await setClockToDate(server, '2027-05-24');
  expect(await fixture.tenant.get(fixture.path)).toMatchObject({
    deadline: { at: '2027-05-28T04:00:00.000Z' },
    money: { escrowCents: 1450_00 },
    receipts: fixture.booking.receipts,
  });
  expect(await listRentPeriods(fixture)).toEqual([
    '2027-05-25 95000 paid',
    '2027-06-25 95000 due',
    '2027-07-25 82741 due',
  ]);
});

describe('during the stay', () => {
  test('an extension after the last rent is paid charges only the new days', async () => {
    const stay = await createStay('2027-08-16');
    expect((await agreeOnTerms(stay, extension)).schedule.at(-1)).toEqual({
      dueDate: '2027-08-21',
      amountCents: 429_03,
    });
    await setClockToDate(server, '2027-09-03');
    expect((await listMoneyMoves(server, stay)).slice(-4)).toEqual([
      'charge 18387',
      'transfer 18387',
      'charge 42903',
      'transfer 42903',
    ]);
    expect((await stay.tenant.get(stay.path)).stayEndedAt).toBeNull();
  });

  test('an extension before the last rent raises that rent', async () => {
    const stay = await createStay('2027-08-10');
    await agreeOnTerms(stay, extension);
    await setClockToDate(server, '2027-08-25');
    expect((await listMoneyMoves(server, stay)).slice(-2)).toEqual([
      'charge 61290',
      'transfer 61290',
    ]);
  });

  test('an earlier last day is charged by the day', async () => {
    const stay = await createStay('2027-05-20');
    await agreeOnTerms(stay, { endDate: '2027-06-20' });
    expect(await listRentPeriods(stay)).toEqual(['2027-05-15 95000 paid', '2027-06-15 19000 due']);
  });

  test('bad terms are refused by field, and change nothing', async () => {
    const { path, tenant } = await createStay('2027-06-20');
    for (const terms of [
      { endDate: '2027-06-19' },
      { endDate: '2027-07-13' },
      { endDate: '2127-07-13' },
      { startDate: '2027-06-21' },
      { rentCents: 900_00 },
    ]) {
      const { status, body } = await sendProposal(tenant, path, terms);
      expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(terms)]);
    }
    expect((await tenant.get(path)).proposal).toBeNull();
  });
});

describe('while a charge is processing', () => {
  test('a late arrival can be agreed after the time for paying', async () => {
    const fixture = await createOpenCharge(server, 'processing');
    await setClockToDate(server, '2027-04-06');
    await agreeOnTerms(fixture, { startDate: '2027-05-25' });
    await settleOpenPayments(server, fixture);
    expect((await listRentPeriods(fixture))[0]).toBe('2027-05-25 95000 paid');
  });

  test.each([
    ['07', 200],
    ['08', 409],
  ])('for the rent of month %s, accepting an extension answers %i', async (month, status) => {
    const { path, tenant, provider } = await createStay(`2027-${month}-14`);
    await server.planNext('charge', 'processing');
    await setClockToDate(server, `2027-${month}-15`);
    const proposal = await proposeTerms(tenant, path, extension);
    expect((await answerProposal(provider, proposal)).status).toBe(status);
  });
});

describe('a proposal lapses', () => {
  test('when a name in its agreement changes', async () => {
    const { path, tenant } = await createBooking(server, { state: 'signed' });
    await proposeTerms(tenant, path, offer);
    await tenant.patch('/me', { name: 'Robin Other' });
    await server.runDueWork();
    expect((await tenant.get(path)).proposal).toBeNull();
  });

  test('after 72 hours', async () => {
    const { path, tenant, provider } = await createBooking(server);
    const proposal = await proposeTerms(tenant, path, offer);
    await server.setClock(proposal.expiresAt);
    expect((await answerProposal(provider, proposal)).status).toBe(409);
    expect(await listAlertTitles(server, tenant)).toContain('Proposal lapsed');
  });

  test('when the first payment fixes the price', async () => {
    const { path, tenant, provider } = await createBooking(server, { state: 'signed' });
    const proposal = await proposeTerms(tenant, path, offer);
    await tenant.post(`${path}/charge`);
    expect((await answerProposal(provider, proposal)).status).toBe(409);
  });

  test.each([extension, { endDate: '2027-08-18' }])(
    'when rent that %j would reprice is paid',
    async (terms) => {
      const { path, tenant } = await createStay('2027-08-14');
      await proposeTerms(tenant, path, terms);
      await setClockToDate(server, '2027-08-15');
      expect((await tenant.get(path)).proposal).toBeNull();
    },
  );

  test('when it is an early end and the next period starts', async () => {
    const { path, tenant, provider } = await createStay('2027-06-14');
    await provider.post(`${path}/end/propose`);
    await tenant.put(`${path}/auto-pay`, { autoPay: false });
    await setClockToDate(server, '2027-06-15');
    expect((await tenant.request('POST', `${path}/end/agree`)).status).toBe(409);
  });

  test('when its days go to someone else, and cannot be made again', async () => {
    const { path, tenant, provider, listing } = await createStay('2027-05-20', {
      letRemainingDates: true,
    });
    await proposeTerms(tenant, path, extension);
    await createBooking(server, { state: 'accepted', provider, listing, startDate: '2027-09-01' });
    await server.runDueWork();
    expect((await tenant.get(path)).proposal).toBeNull();
    expect((await sendProposal(tenant, path, extension)).body.reason).toBe('listing_full');
  });
});

describe('the tenant', () => {
  const EXTENSION_TITLE = 'Want to extend your stay?';

  test('is asked three days before move-in whether the date holds', async () => {
    const { tenant } = await createBooking(server, { state: 'paid_escrow' });
    await setClockToDate(server, '2027-05-12');
    expect(await listAlertTitles(server, tenant)).toContain('Still moving in on May 15?');
  });

  test('is offered an extension two weeks before the end', async () => {
    const { tenant } = await createStay('2027-08-06');
    expect(await listAlertTitles(server, tenant)).toContain(EXTENSION_TITLE);
  });

  test('is offered an extension after a change of dates', async () => {
    const fixture = await createBooking(server, { state: 'paid_escrow' });
    await agreeOnTerms(fixture, { endDate: '2027-06-20' });
    await setClockToDate(server, '2027-06-06');
    expect(await listAlertTitles(server, fixture.tenant)).toContain(EXTENSION_TITLE);
  });

  test('is offered no extension when the room is taken', async () => {
    const { tenant, provider, listing } = await createStay('2027-05-20', {
      letRemainingDates: true,
    });
    await createBooking(server, {
      state: 'paid_escrow',
      provider,
      listing,
      startDate: '2027-08-21',
    });
    await setClockToDate(server, '2027-08-06');
    expect(await listAlertTitles(server, tenant)).not.toContain(EXTENSION_TITLE);
  });
});

describe("while support's cancellation waits for a payout, a proposal lapses", () => {
  async function createProposalBehindRuling(endDate: string) {
    await server.planNext('transfer', 'processing');
    const stay = await createBooking(server, { state: 'released', endDate });
    const proposal = await proposeTerms(stay.tenant, stay.path, { endDate: '2027-05-10' });
    await callSupportFunction(server, 'cancel_booking', stay.id);
    return { ...stay, proposal };
  }

  test('after 72 hours', async () => {
    const { provider, proposal } = await createProposalBehindRuling('2027-04-30');
    await setClockToDate(server, '2027-04-05');
    expect((await answerProposal(provider, proposal)).body.reason).toBe('proposal_closed');
  });

  test('when the cancellation moves the last day', async () => {
    const { provider, proposal } = await createProposalBehindRuling('2027-06-30');
    expect((await answerProposal(provider, proposal)).body.reason).toBe('proposal_closed');
  });
});
