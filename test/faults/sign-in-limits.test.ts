import { afterAll, expect, test } from 'vitest';
import {
  advanceClock,
  createUserWithPassword,
  getWrongCode,
  NEW_PASSWORD,
  requestCode,
  TEST_PASSWORD,
} from '../support/accounts';
import { startServerProcess } from '../support/server-process';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const secondServer = await startServerProcess(server);
afterAll(async () => {
  await secondServer.stop();
  await server.stop();
});

// Documentation addresses, sent only as the header that the reverse proxy sets.
const OWNER_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '198.51.100.1';

async function postFrom(ipAddress, path, body, url = server.url) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': ipAddress },
    body: JSON.stringify(body),
  });
  return (await response.json()).reason ?? 'accepted';
}

/** Sends `count` requests at once, alternating between the processes, and counts each outcome. */
async function countOutcomes(count, path, body, getAddress = (_index) => OTHER_ADDRESS) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      postFrom(getAddress(index), path, body, index % 2 ? server.url : secondServer.url),
    ),
  );
  const counts = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

const guessPasswords = (email, count, getAddress?) =>
  countOutcomes(count, '/auth/login', { email, password: 'wrong' }, getAddress);
const getDistinctAddress = (index) => `203.0.113.${index}`;
const signInAsOwner = (email, password = TEST_PASSWORD) =>
  postFrom(OWNER_ADDRESS, '/auth/login', { email, password });

test('two processes check five of 30 simultaneous codes', async () => {
  const { email } = await createUserWithPassword(server);
  const { challengeId, code } = await requestCode(server, '/auth/reset/request', { email });
  const body = { challengeId, code: getWrongCode(code), password: NEW_PASSWORD };
  expect(await countOutcomes(30, '/auth/reset/confirm', body)).toEqual({
    wrong_code: 5,
    code_attempts_exhausted: 25,
  });
});

test('two processes check ten of 30 simultaneous passwords from one address', async () => {
  const { email } = await createUserWithPassword(server);
  expect(await guessPasswords(email, 30)).toEqual({ wrong_credentials: 10, rate_limited: 20 });
});

test('two processes check 25 of 30 simultaneous passwords from 30 addresses', async () => {
  const { email } = await createUserWithPassword(server);
  expect(await guessPasswords(email, 30, getDistinctAddress)).toEqual({
    wrong_credentials: 25,
    rate_limited: 5,
  });
});

test('a limited address is refused with the right password too', async () => {
  const { email } = await createUserWithPassword(server);
  await guessPasswords(email, 10, () => OWNER_ADDRESS);
  expect(await signInAsOwner(email)).toBe('rate_limited');
});

test("guesses from one address do not block the owner's sign-in from another", async () => {
  const { email } = await createUserWithPassword(server);
  await guessPasswords(email, 40);
  expect(await signInAsOwner(email)).toBe('accepted');
});

test('the limit ends with its window', async () => {
  const { email } = await createUserWithPassword(server);
  await guessPasswords(email, 25, getDistinctAddress);
  await server.database.execute('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');
  expect(await signInAsOwner(email)).toBe('accepted');
});

test('a password reset ends the limit at once', async () => {
  const { email } = await createUserWithPassword(server);
  await guessPasswords(email, 25, getDistinctAddress);
  const answer = await requestCode(server, '/auth/reset/request', { email });
  await server.api.post('/auth/reset/confirm', { ...answer, password: NEW_PASSWORD });
  expect(await signInAsOwner(email, NEW_PASSWORD)).toBe('accepted');
});

test('successful sign-ins do not count', async () => {
  const { email } = await createUserWithPassword(server);
  for (let index = 0; index < 10; index += 1) await signInAsOwner(email);
  expect(await signInAsOwner(email)).toBe('accepted');
});

test("one address cannot use up the owner's reset requests", async () => {
  const { email } = await createUserWithPassword(server);
  const outcomes = [];
  for (const ipAddress of [...Array(6).fill(OTHER_ADDRESS), OWNER_ADDRESS]) {
    outcomes.push(await postFrom(ipAddress, '/auth/reset/request', { email }));
    await advanceClock(server, 60);
  }
  expect(outcomes.slice(4)).toEqual(['accepted', 'rate_limited', 'accepted']);
});

async function createKnownDevice() {
  const { email } = await createUserWithPassword(server);
  const { deviceToken } = await server.api.post('/auth/login', { email, password: TEST_PASSWORD });
  return { email, deviceToken };
}

test.each([
  ['many addresses', getDistinctAddress],
  ["the owner's address", () => OWNER_ADDRESS],
])('guesses from %s do not block a known device', async (_source, getAddress) => {
  const device = await createKnownDevice();
  await guessPasswords(device.email, 25, getAddress);
  const body = { ...device, password: TEST_PASSWORD };
  expect(await postFrom(OWNER_ADDRESS, '/auth/login', body)).toBe('accepted');
});

test("reset requests from the owner's address do not block a known device", async () => {
  const device = await createKnownDevice();
  for (let index = 0; index < 5; index += 1) {
    await postFrom(OWNER_ADDRESS, '/auth/reset/request', { email: device.email });
    await advanceClock(server, 60);
  }
  expect(await postFrom(OWNER_ADDRESS, '/auth/reset/request', device)).toBe('accepted');
});

test('a known device is limited to ten guesses', async () => {
  const body = { ...(await createKnownDevice()), password: 'wrong' };
  expect(await countOutcomes(12, '/auth/login', body, getDistinctAddress)).toEqual({
    wrong_credentials: 10,
    rate_limited: 2,
  });
});

async function resetPassword(email) {
  const answer = await requestCode(server, '/auth/reset/request', { email });
  await server.api.post('/auth/reset/confirm', { ...answer, password: NEW_PASSWORD });
}

test("one known device's guesses do not limit another", async () => {
  const device = await createKnownDevice();
  const body = { email: device.email, password: TEST_PASSWORD };
  const { deviceToken } = await server.api.post('/auth/login', body);
  await countOutcomes(10, '/auth/login', { ...device, password: 'wrong' });
  expect(await postFrom(OTHER_ADDRESS, '/auth/login', { ...body, deviceToken })).toBe('accepted');
});

test("a password reset ends a known device's limit", async () => {
  const device = await createKnownDevice();
  await countOutcomes(10, '/auth/login', { ...device, password: 'wrong' });
  await resetPassword(device.email);
  const body = { ...device, password: NEW_PASSWORD };
  expect(await postFrom(OTHER_ADDRESS, '/auth/login', body)).toBe('accepted');
});

test('a password reset ends the limit of an address that did not make it', async () => {
  const { email } = await createUserWithPassword(server);
  await guessPasswords(email, 10, () => OWNER_ADDRESS);
  await resetPassword(email);
  expect(await signInAsOwner(email, NEW_PASSWORD)).toBe('accepted');
});

test('a password reset voids earlier device tokens', async () => {
  const device = await createKnownDevice();
  await resetPassword(device.email);
  await guessPasswords(device.email, 10);
  const body = { ...device, password: 'wrong' };
  expect(await postFrom(OTHER_ADDRESS, '/auth/login', body)).toBe('rate_limited');
});

test("another account's device token gives no further guess", async () => {
  const { deviceToken } = await createKnownDevice();
  const { email } = await createUserWithPassword(server);
  await guessPasswords(email, 10);
  const body = { email, password: 'wrong', deviceToken };
  expect(await postFrom(OTHER_ADDRESS, '/auth/login', body)).toBe('rate_limited');
});

test('a sign-out on one process ends the cached session on the other', async () => {
  const user = await createUserWithPassword(server);
  const secondClient = secondServer.connectUser(user);
  await secondClient.get('/me');
  await user.post('/auth/logout');
  await expect.poll(async () => (await secondClient.request('GET', '/me')).status).toBe(401);
});
