import { afterAll, describe, expect, test } from 'vitest';
import {
  createUserWithPassword,
  generateEmail,
  generatePhone,
  getSignInStatus,
  NEW_PASSWORD,
  requestCode,
  TEST_PASSWORD,
} from '../../support/accounts';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

describe('changing a contact', () => {
  const requestChange = (user, contact) =>
    requestCode(server, '/me/contact', { ...contact, password: TEST_PASSWORD }, user);
  const changeContact = async (user, contact) =>
    user.post('/me/contact/verify', await requestChange(user, contact));

  test('adds a phone number beside the email address', async () => {
    const user = await createUserWithPassword(server);
    const phone = generatePhone();
    expect(await changeContact(user, { phone })).toMatchObject({ email: user.email, phone });
  });

  test('moves sign-in to the new email address', async () => {
    const user = await createUserWithPassword(server);
    const email = generateEmail();
    await changeContact(user, { email });
    expect(await getSignInStatus(server, { email })).toBe(200);
    expect(await getSignInStatus(server, { email: user.email })).toBe(400);
  });

  test('changes nothing before the code is confirmed', async () => {
    const user = await createUserWithPassword(server);
    await requestChange(user, { email: generateEmail() });
    expect((await user.get('/me')).email).toBe(user.email);
  });

  test('requires the password', async () => {
    const user = await createUserWithPassword(server);
    const response = await user.request('POST', '/me/contact', {
      email: generateEmail(),
      password: 'wrong',
    });
    expect(response.body.reason).toBe('wrong_password');
  });

  test('notifies the replaced address', async () => {
    const user = await createUserWithPassword(server);
    await changeContact(user, { email: generateEmail() });
    expect(await server.listMessages(user.email)).toMatchObject([
      { subject: 'Your Semestay account has a new email' },
    ]);
  });

  test('revokes a reset code that went to the replaced address', async () => {
    const user = await createUserWithPassword(server);
    const answer = await requestCode(server, '/auth/reset/request', { email: user.email });
    await changeContact(user, { email: generateEmail() });
    const response = await server.api.request('POST', '/auth/reset/confirm', {
      ...answer,
      password: NEW_PASSWORD,
    });
    expect(response.status).toBe(400);
  });

  test("answers with a challenge for another account's contact too", async () => {
    const user = await createUserWithPassword(server);
    const { email } = await createUserWithPassword(server);
    expect(await user.post('/me/contact', { email, password: TEST_PASSWORD })).toEqual({
      challengeId: expect.any(String),
    });
  });

  test('answers 409 when the contact was registered while the code was outstanding', async () => {
    const user = await createUserWithPassword(server);
    const email = generateEmail();
    const answer = await requestChange(user, { email });
    await createUserWithPassword(server, { email });
    expect((await user.request('POST', '/me/contact/verify', answer)).status).toBe(409);
  });

  test("refuses another account's challenge, even with its code", async () => {
    const answer = await requestChange(await createUserWithPassword(server), {
      email: generateEmail(),
    });
    const stranger = await createUserWithPassword(server);
    expect((await stranger.request('POST', '/me/contact/verify', answer)).status).toBe(400);
  });
});

describe('removing a contact', () => {
  const createTwoContactUser = () => createUserWithPassword(server, { phone: generatePhone() });
  const removeEmail = (user, password = TEST_PASSWORD) =>
    user.request('DELETE', '/me/contact', { kind: 'email', password });

  test('leaves only the other one to sign in with', async () => {
    const { email, phone, ...user } = await createTwoContactUser();
    await removeEmail(user);
    expect([
      await getSignInStatus(server, { email }),
      await getSignInStatus(server, { phone }),
    ]).toEqual([400, 200]);
  });

  test('notifies the removed address', async () => {
    const user = await createTwoContactUser();
    await removeEmail(user);
    expect((await server.listMessages(user.email))[0].text).toContain('email was removed');
  });

  test('is refused for the only contact', async () => {
    expect((await removeEmail(await createUserWithPassword(server))).body.reason).toBe(
      'last_contact',
    );
  });

  test('keeps one contact when both are removed at once', async () => {
    const user = await createTwoContactUser();
    const responses = await Promise.all([
      removeEmail(user),
      user.request('DELETE', '/me/contact', { kind: 'phone', password: TEST_PASSWORD }),
    ]);
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });
});

describe.each(['/auth/signup', '/me/contact'])('POST %s', (path) => {
  test.each([
    ['+1 0612345678', 'no such number'],
    ['+1 900 555 0142', 'premium-rate'],
    ['+33 8 99 12 34 56', 'premium-rate'],
    ['+881 6 1234 5678', 'satellite'],
  ])('refuses the phone %s', async (phone, cause) => {
    const user = await createUserWithPassword(server);
    const { body } = await user.request('POST', path, { phone, password: TEST_PASSWORD });
    expect(body.fields.phone).toContain(cause);
  });
});
