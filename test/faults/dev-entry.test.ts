import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { isUrlServing, spawnProcess } from '../../dev/managed-process';
import { createApiClient } from '../support/api-client';
import {
  createSignedBooking,
  requestBooking,
  signUpByEmail,
  signUpPassword,
} from '../support/api-only-setup';
import { findFreePort } from '../support/ports';
import { reserveTestDatabase } from '../support/test-database';
import { TEST_START_TIME } from '../support/test-server';

const missingDatabase = reserveTestDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'semestay-media-'));

async function startDevEntry() {
  const [port, consolePort] = [await findFreePort(), await findFreePort()];
  const child = spawnProcess('npm', ['run', 'dev:server'], {
    env: {
      ...process.env,
      DATABASE_URL: missingDatabase.url,
      PORT: port,
      DEV_CONSOLE_PORT: consolePort,
      MEDIA_DIR: mediaDirectory,
      SEED: 'off',
    },
  });
  const api = createApiClient(`http://127.0.0.1:${port}`);
  await child.waitUntil(() => isUrlServing(`${api.baseUrl}/health`));
  return { ...child, api, devConsole: createApiClient(`http://127.0.0.1:${consolePort}`) };
}

const [first, second] = await Promise.all([startDevEntry(), startDevEntry()]);
await first.devConsole.post('/clock', { now: TEST_START_TIME });

afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await Promise.all([missingDatabase.drop(), rm(mediaDirectory, { recursive: true })]);
});

async function readMailText(email) {
  const { items } = await second.devConsole.get(`/messages?to=${email}`);
  return items[0].text;
}

const tenant = await signUpByEmail(first.api, 'Robin', readMailText);
const provider = await signUpByEmail(first.api, 'Maya', readMailText);

test('two processes that start at once on a missing database load its data once', async () => {
  const { items } = await second.api.get('/places?q=Ann Arbor, MI');
  expect(items.filter(({ label }) => label === 'Ann Arbor, MI')).toHaveLength(1);
});

test('GET /messages finds a text by a phone number with an unescaped plus', async () => {
  await first.api.post('/auth/signup', { phone: '+12025550142', password: signUpPassword });
  const { items } = await second.devConsole.get('/messages?to=+12025550142');
  expect(items).toMatchObject([{ to: '+12025550142', text: expect.stringMatching(/\d{6}/) }]);
});

test('the console page shows received mail', async () => {
  expect(await first.devConsole.get('/')).toContain('robin@example.com');
});

test('POST /clock sets the clock of every process', async () => {
  await first.devConsole.post('/clock', { now: '2027-04-02T12:00:00Z' });
  expect((await second.api.get('/server-info')).now).toMatch(/^2027-04-02T12/);
});

test('POST /clock answers when the due work is done', async () => {
  const booking = await requestBooking(tenant, provider);
  await second.devConsole.post('/clock', { now: '2027-04-12T12:00:00Z' });
  expect(await tenant.get(`/bookings/${booking.id}`)).toMatchObject({ state: 'declined' });
});

test('POST /clock refuses a malformed time', async () => {
  const response = await first.devConsole.request('POST', '/clock', { now: 'tomorrow' });
  expect(response).toMatchObject({ status: 400, body: { reason: 'invalid_input' } });
});

test('GET /processor lists a charge that succeeded', async () => {
  const bookingId = await createSignedBooking(tenant, provider);
  await tenant.post(`/bookings/${bookingId}/charge`);
  const { items } = await second.devConsole.get('/processor');
  expect(items).toContainEqual({ kind: 'charge', bookingId, amountCents: 1450_00 });
});

test('POST /processor/fail-next fails one call', async () => {
  const chargePath = `/bookings/${await createSignedBooking(tenant, provider)}/charge`;
  await second.devConsole.post('/processor/fail-next', { kind: 'charge' });
  const results = [await tenant.post(chargePath), await tenant.post(chargePath)];
  expect(results).toMatchObject([{ status: 'failed' }, { status: 'succeeded' }]);
});

test('POST /processor/settle ends a charge that plan-next left processing', async () => {
  const bookingPath = `/bookings/${await createSignedBooking(tenant, provider)}`;
  await second.devConsole.post('/processor/plan-next', { kind: 'charge', outcome: 'processing' });
  await tenant.request('POST', `${bookingPath}/charge`);
  const [{ reference }] = (await second.devConsole.get('/processor/open')).items;
  await second.devConsole.post('/processor/settle', { reference, status: 'succeeded' });
  await expect.poll(() => tenant.get(bookingPath)).toMatchObject({ state: 'paid_escrow' });
});

test('POST /processor/remove leaves an account without a bank account', async () => {
  await second.devConsole.post('/processor/remove', {
    contact: 'maya@example.com',
    type: 'payout_account',
  });
  expect(await provider.get('/me/payout-account')).toEqual({ label: null });
});
