import { hash } from 'node:crypto';
import { agreementSchema } from '@semestay/contract/bookings';
import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, signAgreement } from '../../support/bookings';
import { getBookingState } from '../../support/money';
import { createUser } from '../../support/users';

const server = await shareBookingServer();

async function getAgreementText(listingOverrides = {}) {
  const { path, tenant } = await createBooking(server, {
    state: 'agreement_sent',
    listingOverrides,
  });
  return (await tenant.get(`${path}/agreement`)).bodyText;
}

describe('the text', () => {
  test('holds every term', async () => {
    const text = await getAgreementText({
      houseRules: 'No <b>parties</b> 🎉',
      landlordConsent: 'granted',
    });
    const expectedTerms = [
      "Maya Chen (the provider) and Robin O'Test (the tenant)",
      '412 Hill Street, Ann Arbor, MI',
      'from May 15, 2027 to Aug 20, 2027',
      'Aug 15, 2027: $183.87',
      'USD',
      'The deposit is $500.00',
      'all of it is returned on day 14',
      '72 hours of silence counts as confirmation',
      'charged automatically',
      'Utilities are not included',
      'No <b>parties</b> 🎉',
      'the landlord has agreed',
      'cancel for free',
      'Lead paint notice',
    ];
    expect(expectedTerms.filter((term) => !text.includes(term))).toEqual([]);
  });

  test.each([[{ builtBefore1978: false }], [{ city: 'Berlin, Germany' }]])(
    'has no lead paint notice with %j',
    async (listingOverrides) => {
      expect(await getAgreementText(listingOverrides)).not.toContain('Lead paint');
    },
  );

  test('has the terms of the request after a listing edit', async () => {
    const listingOverrides = { utilitiesIncluded: true, houseRules: 'Guests are welcome' };
    const { path, provider, listing } = await createBooking(server, {
      state: 'accepted',
      listingOverrides,
    });
    await provider.patch(`/listings/${listing.id}`, {
      roomType: 'shared',
      utilitiesIncluded: false,
      houseRules: 'No guests',
      landlordConsent: 'pending',
      builtBefore1978: false,
    });
    const { bodyText } = await provider.post(`${path}/agreement`);
    expect(bodyText).toBe(await getAgreementText(listingOverrides));
  });

  test('is frozen when sent', async () => {
    const { path, tenant, provider, listing } = await createBooking(server, {
      state: 'agreement_sent',
    });
    const sent = await tenant.get(`${path}/agreement`);
    await provider.patch(`/listings/${listing.id}`, { title: 'Changed', houseRules: 'No guests' });
    expect((await provider.request('POST', `${path}/agreement`)).status).toBe(409);
    expect(await tenant.get(`${path}/agreement`)).toEqual(sent);
  });
});

describe('signing', () => {
  async function sendSignature(profileName, signature) {
    const tenant = await createUser(server, { name: profileName });
    const { path } = await createBooking(server, { state: 'agreement_sent', tenant });
    return tenant.request('POST', `${path}/agreement/sign`, { consent: true, ...signature });
  }

  test('stores a matching name as it was typed', async () => {
    const { body } = await sendSignature("Robin O'Test", { typedName: 'robin  o’test' });
    expect(body).toMatchObject({ tenantSignedName: 'robin  o’test', locked: false });
  });

  test('with another name shows the name to type', async () => {
    expect(await sendSignature('Zoë', { typedName: 'Zoe' })).toMatchObject({
      status: 400,
      body: { fields: { typedName: expect.stringContaining('Zoë') } },
    });
  });

  test('without a profile name says to add one', async () => {
    const { body } = await sendSignature('', { typedName: 'Zoe' });
    expect(body.message).toContain('Add your full name to your profile');
  });

  test('needs consent', async () => {
    expect(await sendSignature('Zoë', { typedName: 'Zoë', consent: false })).toMatchObject({
      status: 400,
      body: { fields: { consent: expect.any(String) } },
    });
  });

  test('by both at the same moment locks the agreement', async () => {
    const fixture = await createBooking(server, { state: 'agreement_sent' });
    const { id, path, tenant, provider } = fixture;
    await Promise.all([signAgreement(tenant, id), signAgreement(provider, id)]);
    expect((await tenant.get(`${path}/agreement`)).locked).toBe(true);
    expect(await getBookingState(fixture)).toBe('signed');
  });

  test("records the accounts, the server's time and the text's SHA-256", async () => {
    const { path, tenant, provider } = await createBooking(server, { state: 'signed' });
    const agreement = agreementSchema.parse(await tenant.get(`${path}/agreement`));
    expect(agreement).toMatchObject({
      tenantId: tenant.id,
      providerId: provider.id,
      tenantSignedAt: expect.stringMatching(/^2027-04-01T15:/),
      bodySha256: hash('sha256', agreement.bodyText),
    });
  });

  test('by both puts the street address on the booking', async () => {
    const { id, path, tenant, provider } = await createBooking(server, { state: 'agreement_sent' });
    await signAgreement(tenant, id);
    expect(JSON.stringify(await tenant.get(path))).not.toContain('Hill Street');
    await signAgreement(provider, id);
    expect((await tenant.get(path)).address).toBe('412 Hill Street, Ann Arbor, MI');
  });
});

describe('a name change', () => {
  test('reissues an agreement that is not locked, without its signatures', async () => {
    const { id, path, tenant, provider } = await createBooking(server, { state: 'agreement_sent' });
    await signAgreement(provider, id);
    await tenant.patch('/me', { name: 'Alex Other' });
    await server.runDueWork();
    expect(await provider.get(`${path}/agreement`)).toMatchObject({
      bodyText: expect.stringContaining('Alex Other (the tenant)'),
      providerSignedAt: null,
    });
  });

  test('keeps the old text from being locked before the job has run', async () => {
    const { id, tenant, provider } = await createBooking(server, { state: 'agreement_sent' });
    await signAgreement(provider, id);
    await server.database.execute("UPDATE users SET name = 'Alex Other' WHERE id = $1", [
      tenant.id,
    ]);
    expect(await signAgreement({ ...tenant, name: 'Alex Other' }, id)).toMatchObject({
      terms: { tenantName: 'Alex Other' },
      locked: false,
    });
  });

  test('refuses a signature for the text that was read before it', async () => {
    const { path, tenant, provider } = await createBooking(server, { state: 'agreement_sent' });
    const { bodySha256 } = await provider.get(`${path}/agreement`);
    await tenant.patch('/me', { name: 'Alex Other' });
    const signature = { typedName: provider.name, consent: true, expectedSha256: bodySha256 };
    const { body } = await provider.request('POST', `${path}/agreement/sign`, signature);
    expect(body.reason).toBe('terms_changed');
  });

  test('leaves a locked agreement as it is', async () => {
    const { path, tenant } = await createBooking(server, { state: 'signed' });
    const signed = await tenant.get(`${path}/agreement`);
    await tenant.patch('/me', { name: 'Alex Other' });
    await server.runDueWork();
    expect(await tenant.get(`${path}/agreement`)).toEqual(signed);
  });
});
