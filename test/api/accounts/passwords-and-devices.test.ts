import { afterAll, describe, expect, test } from 'vitest';
import {
  advanceClock,
  createUserWithPassword,
  getMeStatus,
  getSignInStatus,
  NEW_PASSWORD,
  requestCode,
  signInDevice,
  TEST_PASSWORD,
} from '../../support/accounts';
import { queryAsSupport } from '../../support/runbook';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

describe('changing the password', () => {
  const passwords = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  test('makes the new password sign in', async () => {
    const user = await createUserWithPassword(server);
    await user.post('/me/password', passwords);
    expect(await getSignInStatus(server, { email: user.email, password: NEW_PASSWORD })).toBe(200);
  });

  test('ends every session but the calling one', async () => {
    const user = await createUserWithPassword(server);
    const otherDevice = await signInDevice(server, user.email);
    await otherDevice.get('/me');
    await user.post('/me/password', passwords);
    expect([await getMeStatus(otherDevice), await getMeStatus(user)]).toEqual([401, 200]);
  });

  test('notifies the owner', async () => {
    const user = await createUserWithPassword(server);
    await user.post('/me/password', passwords);
    expect(await server.listMessages(user.email)).toMatchObject([
      { subject: 'Your Semestay password was changed' },
    ]);
  });

  test('refuses a wrong current password beside its field', async () => {
    const user = await createUserWithPassword(server);
    const response = await user.request('POST', '/me/password', {
      ...passwords,
      currentPassword: 'wrong',
    });
    expect(response).toMatchObject({
      status: 400,
      body: { fields: { currentPassword: 'That is not your password.' } },
    });
  });

  test('succeeds again when its response was lost', async () => {
    const user = await createUserWithPassword(server);
    const body = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };
    await user.post('/me/password', body);
    expect((await user.request('POST', '/me/password', body)).status).toBe(204);
  });

  test('does not take the stored password in newPassword as proof', async () => {
    const user = await createUserWithPassword(server);
    const body = { currentPassword: 'wrong', newPassword: TEST_PASSWORD };
    expect((await user.request('POST', '/me/password', body)).status).toBe(400);
  });

  test('checks only ten guesses of the current password', async () => {
    const user = await createUserWithPassword(server);
    const responses = await Promise.all(
      Array.from({ length: 13 }, () =>
        user.request('POST', '/me/password', { ...passwords, currentPassword: 'wrong' }),
      ),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
  });
});

test('a password reset notifies the owner', async () => {
  const { email } = await createUser(server);
  const answer = await requestCode(server, '/auth/reset/request', { email });
  await server.api.post('/auth/reset/confirm', { ...answer, password: NEW_PASSWORD });
  expect((await server.listMessages(email))[0].text).toContain('password was changed');
});

describe('a signed-out device is told', () => {
  test.each([
    [
      'Your password was changed',
      (user) =>
        user.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD }),
    ],
    ['Another of your devices', (user) => user.delete('/me/sessions')],
    [
      'This account was deleted',
      (user) => user.delete('/me', { password: TEST_PASSWORD }),
      'account_deleted',
    ],
    [
      'This account is suspended',
      (user) => queryAsSupport(server, `SELECT support.suspend_account('${user.id}', 'Scam.')`),
    ],
  ])('"%s"', async (message, endSession, reason = 'unauthorized') => {
    const user = await createUserWithPassword(server);
    const otherDevice = await signInDevice(server, user.email);
    await endSession(user);
    await expect
      .poll(async () => (await otherDevice.request('GET', '/me')).body)
      .toEqual({ reason, message: expect.stringContaining(message) });
  });
});

describe('devices', () => {
  async function createUserWithTwoDevices() {
    const user = await createUserWithPassword(server);
    await advanceClock(server, 1);
    const otherDevice = await signInDevice(server, user.email, 'Pixel 9 · Android');
    const { items } = await otherDevice.get('/me/sessions');
    return { user, otherDevice, otherSessionId: items[0].id };
  }

  test('are paged newest first, with the calling one marked', async () => {
    const { user } = await createUserWithTwoDevices();
    const firstPage = await user.get('/me/sessions?limit=1');
    const secondPage = await user.get(`/me/sessions?limit=1&cursor=${firstPage.nextCursor}`);
    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ deviceName: 'Pixel 9 · Android', isCurrent: false }] },
      { items: [{ isCurrent: true }], nextCursor: null },
    ]);
  });

  test('can be signed out one at a time', async () => {
    const { user, otherDevice, otherSessionId } = await createUserWithTwoDevices();
    await user.delete(`/me/sessions/${otherSessionId}`);
    expect([await getMeStatus(otherDevice), await getMeStatus(user)]).toEqual([401, 200]);
  });

  test('can be signed out together, except the calling one', async () => {
    const { user, otherDevice } = await createUserWithTwoDevices();
    await user.delete('/me/sessions');
    expect([await getMeStatus(otherDevice), await getMeStatus(user)]).toEqual([401, 200]);
  });

  test('of another account are not found', async () => {
    const { otherSessionId } = await createUserWithTwoDevices();
    const stranger = await createUserWithPassword(server);
    expect((await stranger.request('DELETE', `/me/sessions/${otherSessionId}`)).status).toBe(404);
  });
});
