import { limits } from '@semestay/contract/core';
import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, createPairRequest, setClockToDate } from '../../support/bookings';
import { createListing } from '../../support/listings';
import { listAlertTitles } from '../../support/money';
import { agreeOnTerms, answerProposal, proposeTerms, sendProposal } from '../../support/proposals';
import { createUser } from '../../support/users';

const server = await shareBookingServer();
const offer = { rentCents: 900_00 };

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
    expect(await sendProposal(tenant, path, offer)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('20 proposals for one booking') },
    });
  });
});

describe('a counter-offer', () => {
  test('lapses when its spot is reserved for someone else', async () => {
    const { path, tenant, provider, listing } = await createBooking(server);
    await proposeTerms(provider, path, offer);
    await createBooking(server, { state: 'accepted', provider, listing });
    await server.runDueWork();
    expect(await tenant.get(path)).toMatchObject({ state: 'requested', proposal: null });
  });

  async function createSecondRequest(startDate: string) {
    const { provider, listing } = await createBooking(server, { state: 'accepted' });
    return createBooking(server, { provider, listing, startDate });
  }

  test('for days that are reserved is refused', async () => {
    const { path, provider } = await createSecondRequest('2027-08-01');
    expect((await sendProposal(provider, path, offer)).body.reason).toBe('listing_full');
  });

  test('for the remaining dates tells the tenant that they are not let yet', async () => {
    const { path, tenant, provider } = await createSecondRequest('2027-08-21');
    const { body } = await answerProposal(tenant, await proposeTerms(provider, path, offer));
    expect(body.message).toContain(`${provider.name} must first turn on “Let the remaining dates”`);
  });

  test('for the remaining dates can be accepted once they are let', async () => {
    const { path, tenant, provider, listing } = await createSecondRequest('2027-08-21');
    const proposal = await proposeTerms(provider, path, offer);
    await provider.patch(`/listings/${listing.id}`, { letRemainingDates: true });
    expect((await answerProposal(tenant, proposal)).body.state).toBe('accepted');
  });
});

describe.each(['requested', 'signed'])('a repeated proposal on a %s booking', (state) => {
  async function repeatProposal() {
    const fixture = await createBooking(server, { state });
    const proposal = await proposeTerms(fixture.tenant, fixture.path, offer);
    const repeatedProposal = await proposeTerms(fixture.tenant, fixture.path, offer);
    return { ...fixture, proposal, repeatedProposal };
  }

  test('returns the open one, which can still be accepted', async () => {
    const { provider, proposal, repeatedProposal } = await repeatProposal();
    expect(repeatedProposal).toEqual(proposal);
    expect((await answerProposal(provider, proposal)).body).toMatchObject(offer);
  });

  test('alerts the other party once', async () => {
    const titles = await listAlertTitles(server, (await repeatProposal()).provider);
    expect(titles.filter((title) => /^(Offer made|Change proposed)$/.test(title))).toHaveLength(1);
  });

  test('is a new one when the other party sends it', async () => {
    const { path, provider, proposal } = await repeatProposal();
    expect((await proposeTerms(provider, path, offer)).id).not.toBe(proposal.id);
  });

  test('is a new one when a term differs', async () => {
    const { path, tenant, proposal } = await repeatProposal();
    const { id } = await proposeTerms(tenant, path, { ...offer, depositCents: 400_00 });
    expect(id).not.toBe(proposal.id);
  });

  test('is a new one when the open one has expired ahead of the sweep', async () => {
    const { path, tenant, proposal } = await repeatProposal();
    await server.database.execute(
      'UPDATE booking_proposals SET expires_at = created_at WHERE id = $1',
      [proposal.id],
    );
    expect((await proposeTerms(tenant, path, offer)).id).not.toBe(proposal.id);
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

  test('keeps its offer when the other teammate repeats it', async () => {
    const { tenant, teammate, paths } = await createPairRequest(server);
    const { id } = await proposeTerms(tenant, paths[0], offer);
    expect(await proposeTerms(teammate, paths[1], offer)).toMatchObject({ id });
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
