import { limits } from '@semestay/contract/core';
import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, createPairRequest, setClockToDate } from '../../support/bookings';
import { createListing } from '../../support/listings';
import { listAlertTitles, listMoneyMoves, listRentPeriods } from '../../support/money';
import { createOpenCharge, settleOpenPayments } from '../../support/payments';
import { answerProposal, proposeTerms, sendProposal } from '../../support/proposals';
import { createUser } from '../../support/users';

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

/** The tenant proposes `terms` and the provider accepts. Returns the provider's booking. */
async function agreeOnTerms({ path, tenant, provider }, terms) {
  const response = await answerProposal(provider, await proposeTerms(tenant, path, terms));
  expect(response.status).toBe(200);
  return response.body;
}

describe('an offer', () => {
  test('shows old and new terms and the difference in rent', async () => {
    const { path, tenant } = await createBooking(server);
    expect(await tenant.post(`${path}/proposals`, offer)).toMatchObject({
      rentCents: 900_00,
      previousTerms: { rentCents: 950_00 },
      rentDifferenceCents: -159_68,
      expiresAt: expect.stringMatching(/^2027-04-04T15/),
    });
  });

  test("that is accepted accepts the booking, and leaves the listing's price", async () => {
    const fixture = await createBooking(server);
    expect(await agreeOnTerms(fixture, offer)).toMatchObject({
      state: 'accepted',
      rentCents: 900_00,
      totalRentCents: 2874_19,
    });
    expect((await fixture.provider.get(`/listings/${fixture.listing.id}`)).priceCents).toBe(950_00);
  });

  test('can come with the request', async () => {
    const listing = await createListing(await createUser(server));
    const request = {
      listingId: listing.id,
      startDate: '2027-05-15',
      endDate: '2027-08-20',
      offer,
    };
    expect(await (await createUser(server)).post('/bookings', request)).toMatchObject({
      rentCents: 950_00,
      proposal: { ...offer, rentDifferenceCents: -159_68 },
    });
  });

  test('is replaced by a counter-offer, which the tenant can accept', async () => {
    const { path, tenant, provider } = await createBooking(server);
    const proposal = await proposeTerms(tenant, path, offer);
    const counterOffer = await proposeTerms(provider, path, { rentCents: 925_00 });
    expect(await answerProposal(provider, proposal)).toMatchObject({
      status: 409,
      body: { reason: 'proposal_closed' },
    });
    expect((await answerProposal(tenant, counterOffer)).body).toMatchObject({
      state: 'accepted',
      rentCents: 925_00,
    });
  });

  test('that is declined leaves the request open, and tells its proposer', async () => {
    const { path, tenant, provider } = await createBooking(server);
    const { body } = await answerProposal(
      provider,
      await proposeTerms(tenant, path, offer),
      'decline',
    );
    expect(body).toMatchObject({ state: 'requested', rentCents: 950_00, proposal: null });
    expect(await listAlertTitles(server, tenant)).toContain('Proposal declined');
  });

  test('of other dates outlives the dates that were requested', async () => {
    const listingOverrides = { letRemainingDates: true };
    const first = await createBooking(server, { state: 'signed', listingOverrides });
    const { provider, listing } = first;
    const { path, tenant } = await createBooking(server, {
      provider,
      listing,
      startDate: '2027-08-01',
    });
    const proposal = await proposeTerms(provider, path, { startDate: '2027-08-21' });
    await first.tenant.post(`${first.path}/charge`);
    await server.runDueWork();
    expect((await answerProposal(tenant, proposal)).body.state).toBe('accepted');
  });

  test("that is open when the request expires counts as the provider's answer", async () => {
    const { path, provider } = await createBooking(server);
    await setClockToDate(server, '2027-04-06');
    await proposeTerms(provider, path, offer);
    await setClockToDate(server, '2027-04-07');
    await setClockToDate(server, '2027-04-08');
    expect((await provider.get(path)).closureCause).toBe('offer_not_answered');
    expect(await listAlertTitles(server, provider)).not.toContain('Reminder: one day left');
  });

  test('gives no preview of the agreement, which names the address', async () => {
    const { path, tenant } = await createBooking(server, { state: 'accepted' });
    expect((await tenant.request('POST', `${path}/proposals/preview`, offer)).status).toBe(409);
  });

  test('is refused past the daily quota', async () => {
    const { path, tenant } = await createBooking(server);
    for (let count = 0; count < limits.proposalsPerBookingPerDay; count++)
      await proposeTerms(tenant, path, offer);
    expect((await sendProposal(tenant, path, offer)).status).toBe(429);
  });
});

describe('a pair', () => {
  const listRents = ({ provider, paths }) =>
    Promise.all(paths.map(async (path) => (await provider.get(path)).rentCents));

  test("is accepted together on one teammate's offer", async () => {
    const pair = await createPairRequest(server);
    await agreeOnTerms({ ...pair, path: pair.paths[0] }, offer);
    expect(await pair.listStates()).toEqual(['accepted', 'accepted']);
    expect(await listRents(pair)).toEqual([900_00, 900_00]);
    expect(await listAlertTitles(server, pair.teammate)).toContain('Offer made');
  });

  test('changes one by one after acceptance', async () => {
    const pair = await createPairRequest(server);
    await pair.provider.post(`${pair.paths[0]}/accept`);
    await agreeOnTerms({ ...pair, path: pair.paths[0] }, offer);
    expect(await listRents(pair)).toEqual([900_00, 950_00]);
  });
});

describe('the agreement', () => {
  test('that is not yet signed by both is reissued', async () => {
    const fixture = await createBooking(server, { state: 'agreement_sent' });
    await agreeOnTerms(fixture, offer);
    expect(await fixture.tenant.get(`${fixture.path}/agreement`)).toMatchObject({
      version: 1,
      locked: false,
      terms: offer,
    });
  });

  test('that is signed binds until the second signature, and stays on record', async () => {
    const { path, tenant, provider } = await createBooking(server, { state: 'signed' });
    const original = await tenant.get(`${path}/agreement`);
    const draft = await tenant.post(`${path}/proposals/preview`, offer);
    const proposal = await proposeTerms(tenant, path, {
      ...offer,
      expectedSha256: draft.bodySha256,
    });
    expect(await tenant.get(`${path}/agreement`)).toEqual(original);

    await answerProposal(provider, proposal);
    expect(await tenant.get(`${path}/agreement`)).toMatchObject({
      ...draft,
      version: 2,
      locked: true,
    });
    expect(await tenant.get(`${path}/agreement?version=1`)).toEqual({
      ...original,
      replacedAt: expect.any(String),
    });
    expect((await tenant.get(path)).amountDue.amountCents).toBe(1400_00);
  });

  test.each([{ typedName: undefined }, { typedName: 'Someone Else' }, { consent: undefined }])(
    'is signed by neither party with %o',
    async (signature) => {
      const { path, tenant, provider } = await createBooking(server, { state: 'signed' });
      expect((await sendProposal(tenant, path, { ...offer, ...signature })).status).toBe(400);
      const proposal = await proposeTerms(tenant, path, offer);
      expect((await answerProposal(provider, proposal, 'accept', signature)).status).toBe(400);
    },
  );
});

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
