import { limits } from '@semestay/contract/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createUserWithPassword, TEST_PASSWORD } from '../../support/accounts';
import {
  createBooking,
  createEndedStay,
  setClockToDate,
  unscheduleBookings,
} from '../../support/bookings';
import { arrivalInstructions, askLandlord } from '../../support/move-in';
import { answerProposal, proposeTerms } from '../../support/proposals';
import { startTestServer, TEST_START_TIME } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(async () => {
  await unscheduleBookings(server);
  await server.devServer.standIns.clock.setTime(new Date(TEST_START_TIME));
});

async function listMails(user, subject) {
  return (await server.listMessages(user.email)).filter((mail) => mail.subject === subject);
}

describe('landlord consent', () => {
  async function sendRequest(options = {}) {
    const booking = await createBooking(server, { state: 'accepted', ...options });
    const getConsent = async () => (await booking.tenant.get(booking.path)).landlordConsent;
    return { ...booking, ...(await askLandlord(server, booking)), getConsent };
  }

  test('shows the landlord the tenant, the address and the dates, and no rent', async () => {
    const page = await server.api.get((await sendRequest()).linkPath);
    expect(page).toMatch(/Robin O&#39;Test.*412 Hill Street.*May 15 – Aug 20, 2027/s);
    expect(page).not.toContain('950.00');
  });

  test('stays missing when the link is only opened', async () => {
    const { linkPath, email, getConsent } = await sendRequest();
    await server.api.get(`${linkPath}&outcome=approved&typedName=Pat`);
    expect(await getConsent()).toMatchObject({ status: 'missing', openRequest: { email } });
  });

  test('gives the tenant no street address before the agreement', async () => {
    const { sendAnswer, tenant, path } = await sendRequest();
    await sendAnswer();
    const answers = [await tenant.get(path), await tenant.get('/me/export')];
    expect(JSON.stringify(answers)).not.toContain('Hill Street');
  });

  test("shows a blocked provider's landlord no new name of the tenant", async () => {
    const { linkPath, tenant, provider } = await sendRequest({ state: 'signed' });
    await tenant.post('/blocks', { userId: provider.id });
    await tenant.patch('/me', { name: 'New Name' });
    expect(await server.api.get(linkPath)).toContain('Robin O&#39;Test');
  });

  test('records who answered, from which address and when', async () => {
    const { sendAnswer, email, getConsent } = await sendRequest({ state: 'signed' });
    await sendAnswer();
    expect(await getConsent()).toMatchObject({
      status: 'approved',
      openRequest: null,
      answers: [
        {
          typedName: 'Pat Owner',
          tenantName: "Robin O'Test",
          email,
          answeredAt: expect.stringMatching(/^2027-04-01/),
        },
      ],
    });
  });

  test.each([
    [{ outcome: 'approved' }, 'Landlord consent given'],
    [{ outcome: 'declined', typedName: '' }, 'Landlord consent declined'],
  ])('mails both parties the answer %o', async (form, subject) => {
    const { sendAnswer, tenant, provider } = await sendRequest();
    await sendAnswer(form);
    for (const party of [tenant, provider]) expect(await listMails(party, subject)).toHaveLength(1);
  });

  test("is warned of on a parent's payment page until it is given", async () => {
    const { tenant, path, sendAnswer } = await sendRequest({ state: 'signed' });
    const { url } = await tenant.post(`${path}/payer-link`);
    const readPage = async () => (await fetch(url)).text();
    expect(await readPage()).toContain('no landlord’s consent');
    await sendAnswer();
    expect(await readPage()).not.toContain('no landlord’s consent');
  });

  test('is needed again for later dates', async () => {
    const request = await sendRequest({ state: 'paid_escrow' });
    const { tenant, provider, path, getConsent } = request;
    await request.sendAnswer();
    await answerProposal(provider, await proposeTerms(tenant, path, { endDate: '2027-09-03' }));
    expect((await getConsent()).status).toBe('outdated');
    expect(await listMails(provider, 'The new dates need landlord consent')).toHaveLength(1);
    await (await askLandlord(server, request)).sendAnswer();
    expect((await getConsent()).status).toBe('approved');
  });

  test('needs a name to approve', async () => {
    const { sendAnswer, getConsent } = await sendRequest();
    expect(await sendAnswer({ typedName: ' ' })).toMatchObject({
      status: 400,
      body: expect.stringContaining('Type your full name to approve.'),
    });
    expect((await getConsent()).answers).toEqual([]);
  });

  test('keeps one of two simultaneous answers', async () => {
    const { sendAnswer, getConsent } = await sendRequest();
    const pages = await Promise.all([sendAnswer(), sendAnswer({ outcome: 'declined' })]);
    const { answers } = await getConsent();
    expect(answers).toHaveLength(1);
    for (const { body } of pages) expect(body).toContain(`You ${answers[0].outcome}`);
  });

  test("keeps users' text as text on the page", async () => {
    const name = '"><b>bold';
    const { linkPath, sendAnswer } = await sendRequest({
      tenant: await createUser(server, { name }),
      provider: await createUser(server, { name }),
      listingOverrides: { addressLine: name },
    });
    const pages = [
      await server.api.get(linkPath),
      (await sendAnswer({ typedName: name.repeat(20) })).body,
      (await sendAnswer({ typedName: name })).body,
    ];
    for (const page of pages) {
      expect(page).toContain('&quot;&gt;&lt;b&gt;bold');
      expect(page).not.toContain('<b>');
    }
  });

  test('refuses an answer to details that have changed since the page was opened', async () => {
    const { linkPath, sendAnswer, tenant } = await sendRequest();
    const [, digest] = (await server.api.get(linkPath)).match(/name="digest" value="(\w+)"/);
    await tenant.patch('/me', { name: 'Someone Else' });
    expect(await sendAnswer({ digest })).toMatchObject({
      status: 409,
      body: expect.stringMatching(/The details changed.*Someone Else.*value="Pat Owner"/s),
    });
  });

  test.each([
    ['a request to another address', (request) => askLandlord(server, request)],
    ['a cancellation', ({ tenant, path }) => tenant.post(`${path}/cancel`)],
    ['14 days', () => setClockToDate(server, '2027-04-15')],
  ])('has a dead link after %s', async (_description, applyChange) => {
    const request = await sendRequest({ state: 'paid_escrow' });
    await applyChange(request);
    expect((await request.sendAnswer()).status).toBe(404);
    expect((await server.api.request('GET', request.linkPath)).body).not.toContain('Hill Street');
  });

  test("refuses the provider's own address, however it is written", async () => {
    const provider = await createUser(server, { email: 'maya@example.org' });
    const { path } = await createBooking(server, { state: 'accepted', provider });
    for (const email of ['Maya@Example.org ', 'maya+landlord@example.org']) {
      const { body } = await provider.request('POST', `${path}/landlord-consent`, { email });
      expect(body.reason).toBe('own_email');
    }
  });

  test('cannot be asked for before acceptance', async () => {
    await expect(sendRequest({ state: 'requested' })).rejects.toThrow('409');
  });

  test('cannot be asked for past the daily limit', async () => {
    const request = await sendRequest();
    for (let count = 1; count < limits.landlordMailsPerBookingPerDay; count += 1) {
      await askLandlord(server, request);
    }
    await expect(askLandlord(server, request)).rejects.toThrow('429');
  });
});

describe('arrival instructions', () => {
  const REMINDER = 'Write the arrival instructions';

  async function writeInstructions(options) {
    const booking = await createBooking(server, options);
    await booking.provider.put(`${booking.path}/arrival-instructions`, arrivalInstructions);
    return booking;
  }

  test('reach the tenant only with the payment', async () => {
    const { tenant, path } = await writeInstructions({ state: 'signed' });
    const answers = await Promise.all(
      [path, '/me/export', '/activity'].map((url) => tenant.get(url)),
    );
    expect(JSON.stringify(answers)).not.toContain(arrivalInstructions.door);
    await tenant.post(`${path}/charge`);
    expect(await tenant.get(path)).toMatchObject({ arrivalInstructions });
  });

  test('are withdrawn with a refund', async () => {
    const { tenant, path } = await writeInstructions({ state: 'paid_escrow' });
    expect(await tenant.post(`${path}/cancel`)).toMatchObject({ arrivalInstructions: null });
  });

  test('cannot be written after the stay', async () => {
    const { provider, path } = await createEndedStay(server);
    await expect(provider.put(`${path}/arrival-instructions`, arrivalInstructions)).rejects.toThrow(
      '409',
    );
  });

  test('are announced to a paid tenant once, without their text', async () => {
    const { tenant, provider, path } = await writeInstructions({ state: 'paid_escrow' });
    await provider.put(`${path}/arrival-instructions`, arrivalInstructions);
    expect(await listMails(tenant, 'New arrival instructions')).toMatchObject([
      { text: expect.not.stringContaining(arrivalInstructions.door) },
    ]);
  });

  test('are asked of the provider once, three days before move-in', async () => {
    const { provider } = await createBooking(server, { state: 'paid_escrow' });
    await setClockToDate(server, '2027-05-11');
    expect(await listMails(provider, REMINDER)).toHaveLength(0);
    await setClockToDate(server, '2027-05-12');
    await setClockToDate(server, '2027-05-15');
    expect(await listMails(provider, REMINDER)).toHaveLength(1);
  });

  test('are asked for soon after a late payment', async () => {
    const { provider } = await createBooking(server, {
      state: 'paid_escrow',
      startDate: '2027-04-02',
    });
    await server.setClock('2027-04-01T17:00:00Z');
    expect(await listMails(provider, REMINDER)).toHaveLength(1);
  });

  test('are not asked for once written', async () => {
    const { provider } = await writeInstructions({ state: 'paid_escrow' });
    await setClockToDate(server, '2027-05-12');
    expect(await listMails(provider, REMINDER)).toEqual([]);
  });
});

describe("a provider's move-in records", () => {
  async function createRecords(state) {
    const provider = await createUserWithPassword(server);
    const booking = await createBooking(server, { state, provider });
    await provider.put(`${booking.path}/arrival-instructions`, arrivalInstructions);
    await (await askLandlord(server, booking)).sendAnswer();
    await askLandlord(server, booking);
    await provider.post(`${booking.path}/cancel`);
    return booking;
  }

  test('are in the export', async () => {
    const { provider } = await createRecords('accepted');
    expect((await provider.get('/me/export')).records).toMatchObject({
      arrivalInstructions: [{ instructions: arrivalInstructions }],
      landlordRequests: [{ answer: { typedName: 'Pat Owner' } }, { answer: null }],
    });
  });

  test.each([
    ['accepted', 0],
    ['signed', 1],
  ])('of a booking that was %s leave %i answers after deletion', async (state, requestCount) => {
    const { provider, id } = await createRecords(state);
    await provider.delete('/me', { password: TEST_PASSWORD });
    const countRows = (table) =>
      server.database.execute(`SELECT FROM ${table} WHERE booking_id = $1`, [id]);
    expect(await countRows('arrival_instructions')).toBe(0);
    expect(await countRows('landlord_requests')).toBe(requestCount);
  });
});
