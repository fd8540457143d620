import { expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { listAlertTitles } from '../../support/money';
import { createUser } from '../../support/users';
import { submitVendorPage } from '../../support/vendor-pages';

const server = await shareBookingServer();

const startCheck = (user, body = {}) => user.post('/identity/start', { consent: true, ...body });

async function createAbandonedCheck() {
  const user = await createUser(server);
  const { url } = await startCheck(user);
  await submitVendorPage(url, 'pending');
  return { user, url };
}

test('the url is given only with consent', async () => {
  const user = await createUser(server);
  expect(await user.post('/identity/start')).toEqual({ status: 'pending' });
});

test('the time of consent is in the export', async () => {
  const { user } = await createAbandonedCheck();
  expect(JSON.stringify(await user.get('/me/export'))).toContain('"idConsentAt":"2027-04-01T');
});

test('an abandoned check continues at its url', async () => {
  const { user, url } = await createAbandonedCheck();
  expect(await startCheck(user)).toEqual({ status: 'pending', url });
});

test('the result of a cancelled check is ignored', async () => {
  const { user, url } = await createAbandonedCheck();
  await user.post('/identity/cancel');
  await submitVendorPage(url, 'verified');
  expect(await user.get('/identity/status')).toEqual({ status: 'none' });
});

test('cancelling keeps a check that has just passed', async () => {
  const { user, url } = await createAbandonedCheck();
  await submitVendorPage(url, 'verified');
  expect(await user.post('/identity/cancel')).toEqual({ status: 'verified' });
});

test("a check that expires in its user's absence alerts them", async () => {
  const { user, url } = await createAbandonedCheck();
  await submitVendorPage(url, 'expired');
  await server.setClock('2027-04-02T15:00:00Z');
  expect(await listAlertTitles(server, user)).toEqual(['Identity check expired']);
});

test('continuing an expired check starts a new one', async () => {
  const { user, url } = await createAbandonedCheck();
  await submitVendorPage(url, 'expired');
  const newCheck = await startCheck(user);
  expect(newCheck).toEqual({ status: 'pending', url: expect.not.stringContaining(url) });
});

test.each([
  ['web', '/app/payouts'],
  ['phone', '/return?path=/payouts'],
])('the page returns a %s client to %s', async (client, path) => {
  const { url } = await startCheck(await createUser(server), { client });
  expect(await submitVendorPage(url, 'verified')).toBe(server.url + path);
});

test("the return page opens the app's scheme", async () => {
  const { headers } = await server.api.request('GET', '/return?path=/payouts');
  expect(headers.get('Refresh')).toBe('0; url=semestay://payouts');
});

test('the return page refuses a path that is not a route of the app', async () => {
  expect((await server.api.request('GET', '/return?path=//other.example')).status).toBe(400);
});
