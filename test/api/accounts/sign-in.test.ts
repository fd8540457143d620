import { addDays } from 'date-fns/addDays';
import { afterAll, describe, expect, test } from 'vitest';
import {
  advanceClock,
  createUserWithPassword,
  generateEmail,
  generatePhone,
  getMeStatus,
  getWrongCode,
  NEW_PASSWORD,
  readCode,
  requestCode,
  signInDevice,
  TEST_PASSWORD,
} from '../../support/accounts';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const post = (path, body) => server.api.request('POST', path, body);
const signIn = (email, password = TEST_PASSWORD) => post('/auth/login', { email, password });
const requestReset = (contact) => requestCode(server, '/auth/reset/request', contact);
const confirmReset = (answer, password = NEW_PASSWORD) =>
  post('/auth/reset/confirm', { ...answer, password });
const suspendUser = (user) =>
  server.database.execute(`SELECT support.suspend_account($1, 'Scam listings')`, [user.id]);

describe('sign-in', () => {
  test('accepts an email as typed', async () => {
    const user = await createUserWithPassword(server, { email: 'kim@example.com' });
    expect((await signIn(' Kim@Example.COM')).body.user.id).toBe(user.id);
  });

  test('refuses a wrong password with 400', async () => {
    const { email } = await createUserWithPassword(server);
    expect(await signIn(email, NEW_PASSWORD)).toMatchObject({
      status: 400,
      body: { reason: 'wrong_credentials' },
    });
  });

  test("copies the first device's onboarding time to the profile", async () => {
    const credentials = { email: generateEmail(), password: TEST_PASSWORD };
    const answer = await requestCode(server, '/auth/signup', credentials);
    await server.api.post('/auth/verify', { ...answer, onboardedAt: '2027-03-01T10:00:00Z' });
    const { user } = await server.api.post('/auth/login', {
      ...credentials,
      onboardedAt: '2027-03-20T10:00:00Z',
    });
    expect(user.onboardedAt).toBe('2027-03-01T10:00:00.000Z');
  });
});

describe('a suspended account', () => {
  test('is told so at sign-in, with the support address', async () => {
    const user = await createUserWithPassword(server);
    await suspendUser(user);
    expect(await signIn(user.email)).toMatchObject({
      status: 403,
      body: {
        reason: 'account_suspended',
        message: expect.stringContaining('support@semestay.example'),
      },
    });
  });

  test('is not revealed to a caller with the wrong password', async () => {
    const user = await createUserWithPassword(server);
    await suspendUser(user);
    expect((await signIn(user.email, NEW_PASSWORD)).body.reason).toBe('wrong_credentials');
  });

  test('gets no session from a password reset', async () => {
    const user = await createUserWithPassword(server);
    await suspendUser(user);
    const response = await confirmReset(await requestReset({ email: user.email }));
    expect(response.body.reason).toBe('account_suspended');
  });
});

describe('a session', () => {
  const advanceDays = (dayCount) =>
    server.devServer.standIns.clock.setTime(addDays(server.context.clock.now(), dayCount));

  test('is refused right after sign-out, although it was cached', async () => {
    const user = await createUserWithPassword(server);
    await user.get('/me');
    await user.post('/auth/logout');
    expect(await getMeStatus(user)).toBe(401);
  });

  test("survives another device's sign-out", async () => {
    const user = await createUserWithPassword(server);
    await (await signInDevice(server, user.email)).post('/auth/logout');
    expect(await getMeStatus(user)).toBe(200);
  });

  test('lasts while it is used every 29 days', async () => {
    const user = await createUserWithPassword(server);
    await advanceDays(29);
    await user.get('/me');
    await advanceDays(29);
    expect(await getMeStatus(user)).toBe(200);
  });

  test('ends after 30 idle days', async () => {
    const user = await createUserWithPassword(server);
    await user.get('/me');
    await advanceDays(30);
    expect(await getMeStatus(user)).toBe(401);
  });
});

describe('a password reset', () => {
  test.each([
    ['email', { email: generateEmail() }],
    ['phone', { phone: generatePhone() }],
  ])('by %s replaces the password', async (_kind, contact) => {
    await createUserWithPassword(server, contact);
    await confirmReset(await requestReset(contact));
    expect((await post('/auth/login', { ...contact, password: NEW_PASSWORD })).status).toBe(200);
    expect((await post('/auth/login', { ...contact, password: TEST_PASSWORD })).status).toBe(400);
  });

  test('ends the earlier sessions', async () => {
    const user = await createUserWithPassword(server);
    await user.get('/me');
    await confirmReset(await requestReset({ email: user.email }));
    expect(await getMeStatus(user)).toBe(401);
  });

  test('keeps its code usable after a refused password', async () => {
    const { email } = await createUserWithPassword(server);
    const answer = await requestReset({ email });
    await confirmReset(answer, 'password123');
    expect((await confirmReset(answer)).status).toBe(200);
  });

  test('revokes the other outstanding reset codes', async () => {
    const { email } = await createUserWithPassword(server);
    const earlierAnswer = await requestReset({ email });
    await advanceClock(server, 60);
    await confirmReset(await requestReset({ email }));
    expect((await confirmReset(earlierAnswer)).status).toBe(400);
  });
});

describe('contacts with and without an account get the same responses', () => {
  /** Ids and waiting times differ between any two requests. */
  const summarizeResponse = ({ status, body }) => ({
    status,
    keys: Object.keys(body),
    reason: body.reason,
    message: body.message?.replace(/\d+/, 'N'),
  });

  async function expectSameResponses(sendRequests) {
    const { email } = await createUserWithPassword(server);
    const knownResponses = await sendRequests(email);
    const unknownResponses = await sendRequests(generateEmail());
    expect(unknownResponses.map(summarizeResponse)).toEqual(knownResponses.map(summarizeResponse));
  }

  test('from /auth/login, past the rate limit', () =>
    expectSameResponses(async (email) => {
      const responses = [];
      while (responses.length < 11) responses.push(await signIn(email, NEW_PASSWORD));
      return responses;
    }));

  test.each([
    ['/auth/signup', '/auth/verify'],
    ['/auth/reset/request', '/auth/reset/confirm'],
  ])('from %s, %s and /auth/resend', (requestPath, confirmPath) =>
    expectSameResponses(async (email) => {
      const body = { email, password: NEW_PASSWORD };
      const responses = [await post(requestPath, body), await post(requestPath, body)];
      const challenge = responses[0].body;
      const code = getWrongCode(await readCode(server, email).catch(() => ''));
      while (responses.length < 8)
        responses.push(await post(confirmPath, { ...body, ...challenge, code }));
      await advanceClock(server, 60);
      return [...responses, await post('/auth/resend', challenge)];
    }),
  );
});
