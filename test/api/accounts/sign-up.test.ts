import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  advanceClock,
  createUserWithPassword,
  generateEmail,
  getWrongCode,
  NEW_PASSWORD,
  readCode,
  requestCode,
  TEST_PASSWORD,
} from '../../support/accounts';
import { createApiClient } from '../../support/api-client';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const post = (path, body) => server.api.request('POST', path, body);
const requestSignUp = (email = generateEmail(), password = TEST_PASSWORD) =>
  requestCode(server, '/auth/signup', { email, password });

async function guessWrongCodes(answer, count) {
  for (let index = 0; index < count; index += 1) {
    await post('/auth/verify', { ...answer, code: getWrongCode(answer.code) });
  }
}

describe('sign-up', () => {
  test('by email creates the account under the normalized address', async () => {
    const { challengeId } = await server.api.post('/auth/signup', {
      email: 'Sam@Example.com ',
      password: TEST_PASSWORD,
    });
    const code = await readCode(server, 'sam@example.com');
    const { token } = await server.api.post('/auth/verify', { challengeId, code });
    expect(await createApiClient(server.url, token).get('/me')).toMatchObject({
      email: 'sam@example.com',
      name: '',
      quiz: Array(8).fill(null),
      badges: { contactConfirmed: true, confirmedSchool: null, idVerified: false },
    });
  });

  test('by phone creates the account under the E.164 number', async () => {
    const { challengeId } = await server.api.post('/auth/signup', {
      phone: '\u202a+1 (202) 555-0142\u202c',
      password: TEST_PASSWORD,
    });
    const code = await readCode(server, '+12025550142');
    const { user } = await server.api.post('/auth/verify', { challengeId, code });
    expect(user).toMatchObject({ phone: '+12025550142', email: null });
  });

  test.each(['Password123', '1111111111'])('refuses the common password %s', async (password) => {
    const response = await post('/auth/signup', { email: generateEmail(), password });
    expect(response).toMatchObject({
      status: 400,
      body: { reason: 'common_password', fields: { password: expect.any(String) } },
    });
  });

  test('stores the password as Argon2id and the code as a hash', async () => {
    const { challengeId } = await requestSignUp();
    const row = await server.database.queryRow(
      'SELECT password_hash, code_hash FROM challenges WHERE id = $1',
      [challengeId],
    );
    expect(row).toEqual({
      passwordHash: expect.stringMatching(/^\$argon2id\$/),
      codeHash: expect.stringMatching(/^[\w-]{43}$/),
    });
  });

  test('by phone answers 503 when the server has no SMS sender', async () => {
    const { smsSender } = server.context;
    server.context.smsSender = undefined;
    onTestFinished(() => {
      server.context.smsSender = smsSender;
    });
    const response = await post('/auth/signup', { phone: '+12025550143', password: TEST_PASSWORD });
    expect(response).toMatchObject({ status: 503, body: { reason: 'sms_not_set_up' } });
  });
});

describe('an unconfirmed sign-up', () => {
  test('cannot sign in', async () => {
    const email = generateEmail();
    await requestSignUp(email);
    expect((await post('/auth/login', { email, password: TEST_PASSWORD })).status).toBe(400);
  });

  test("does not prevent the owner's later sign-up", async () => {
    const email = generateEmail();
    await requestSignUp(email, NEW_PASSWORD);
    await advanceClock(server, 60);
    expect((await post('/auth/verify', await requestSignUp(email))).status).toBe(200);
  });

  test("does not replace the password of the owner's earlier sign-up", async () => {
    const email = generateEmail();
    const ownerAnswer = await requestSignUp(email);
    await advanceClock(server, 60);
    await requestSignUp(email, NEW_PASSWORD);
    await server.api.post('/auth/verify', ownerAnswer);
    expect((await post('/auth/login', { email, password: TEST_PASSWORD })).status).toBe(200);
  });

  test('cannot be confirmed once the contact has an account', async () => {
    const email = generateEmail();
    const answer = await requestSignUp(email, NEW_PASSWORD);
    await createUserWithPassword(server, { email });
    expect((await post('/auth/verify', answer)).status).toBe(400);
  });

  test('for an existing account sends its owner a notice with no code', async () => {
    const { email } = await createUserWithPassword(server);
    await server.api.post('/auth/signup', { email, password: NEW_PASSWORD });
    expect(await server.listMessages(email)).toMatchObject([
      { subject: 'You already have a Semestay account', text: expect.not.stringMatching(/\d{6}/) },
    ]);
  });
});

describe('a code', () => {
  test('is refused beside its field when wrong', async () => {
    const answer = await requestSignUp();
    const response = await post('/auth/verify', { ...answer, code: getWrongCode(answer.code) });
    expect(response).toMatchObject({
      status: 400,
      body: { reason: 'wrong_code', fields: { code: expect.any(String) } },
    });
  });

  test('works on the fifth attempt', async () => {
    const answer = await requestSignUp();
    await guessWrongCodes(answer, 4);
    expect((await post('/auth/verify', answer)).status).toBe(200);
  });

  test('is refused on the sixth attempt', async () => {
    const answer = await requestSignUp();
    await guessWrongCodes(answer, 5);
    expect((await post('/auth/verify', answer)).body.reason).toBe('code_attempts_exhausted');
  });

  test('works once among simultaneous requests', async () => {
    const answer = await requestSignUp();
    const responses = await Promise.all([1, 2, 3].map(() => post('/auth/verify', answer)));
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 400, 400]);
  });

  test('works after 9 minutes', async () => {
    const answer = await requestSignUp();
    await advanceClock(server, 9 * 60);
    expect((await post('/auth/verify', answer)).status).toBe(200);
  });

  test('expires after 10 minutes', async () => {
    const answer = await requestSignUp();
    await advanceClock(server, 10 * 60);
    expect(await post('/auth/verify', answer)).toMatchObject({
      status: 400,
      body: { reason: 'code_expired' },
    });
  });

  test('does not serve another purpose', async () => {
    const { email } = await createUserWithPassword(server);
    const resetAnswer = await requestCode(server, '/auth/reset/request', { email });
    expect((await post('/auth/verify', resetAnswer)).status).toBe(400);
  });

  test('cannot be resent within 60 seconds', async () => {
    const { challengeId } = await requestSignUp();
    expect(await post('/auth/resend', { challengeId })).toMatchObject({
      status: 429,
      body: { reason: 'resend_too_soon' },
    });
  });

  test('is sent once for simultaneous requests', async () => {
    const body = { email: generateEmail(), password: TEST_PASSWORD };
    await Promise.all([1, 2, 3, 4].map(() => post('/auth/signup', body)));
    expect(await server.listMessages(body.email)).toHaveLength(1);
  });

  test('stops working once resent', async () => {
    const answer = await requestSignUp();
    await advanceClock(server, 60);
    await server.api.post('/auth/resend', answer);
    expect((await post('/auth/verify', answer)).body.reason).toBe('code_expired');
  });

  test('resent after its expiry completes the sign-up with the original password', async () => {
    const email = generateEmail();
    const expiredAnswer = await requestSignUp(email);
    await advanceClock(server, 30 * 60);
    const { challengeId } = await server.api.post('/auth/resend', expiredAnswer);
    await server.api.post('/auth/verify', { challengeId, code: await readCode(server, email) });
    expect((await post('/auth/login', { email, password: TEST_PASSWORD })).status).toBe(200);
  });
});
