import { afterAll, describe, expect, test } from 'vitest';
import { withClient } from '../../../dev/postgres';
import { ensureSchoolData } from '../../../server/src/database/school-data/ensure-school-data';
import {
  advanceClock,
  createUserWithPassword,
  generateEmail,
  generatePhone,
  getMeStatus,
  NEW_PASSWORD,
  requestCode,
  signInDevice,
  TEST_PASSWORD,
} from '../../support/accounts';
import { queryAsSupport, readRunbookSections, runRunbookSection } from '../../support/runbook';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

const getSignInStatus = async (contact, password = TEST_PASSWORD) =>
  (await server.api.request('POST', '/auth/login', { ...contact, password })).status;

describe('changing the password', () => {
  const passwords = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  test('makes the new password sign in', async () => {
    const user = await createUserWithPassword(server);
    await user.post('/me/password', passwords);
    expect(await getSignInStatus({ email: user.email }, NEW_PASSWORD)).toBe(200);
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
    expect(await getSignInStatus({ email })).toBe(200);
    expect(await getSignInStatus({ email: user.email })).toBe(400);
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
    expect([await getSignInStatus({ email }), await getSignInStatus({ phone })]).toEqual([
      400, 200,
    ]);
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

describe('the school email', () => {
  const confirmSchoolEmail = async (user, email) =>
    user.request(
      'POST',
      '/me/school-email/verify',
      await requestCode(server, '/me/school-email', { email }, user),
    );

  test('earns a badge that names its school, whatever school was typed', async () => {
    const user = await createUserWithPassword(server);
    await user.patch('/me', { school: 'Harvard' });
    const { body } = await confirmSchoolEmail(user, generateEmail('umich.edu'));
    expect(body.badges.confirmedSchool).toBe('University of Michigan');
  });

  test("is refused beside its field when the domain is no school's", async () => {
    const user = await createUserWithPassword(server);
    const response = await user.request('POST', '/me/school-email', { email: generateEmail() });
    expect(response.body).toMatchObject({
      reason: 'unknown_school',
      fields: { email: expect.any(String) },
    });
  });

  test.each([
    ['sciencespo.fr', "Institut d'Etudes Politiques de Paris (Sciences Po)"],
    ['torontomu.ca', 'Toronto Metropolitan University'],
    ['tamu.edu', 'Texas A&M University'],
    ['shenkar.ac.il', 'Shenkar School of Engineering & Design'],
    ['buckeyemail.osu.edu', 'The Ohio State University'],
    ['stanford.edu', 'Stanford University'],
    ['cs.ox.ac.uk', 'University of Oxford'],
    ['mail.utoronto.ca', 'University of Toronto'],
    ['nyu.edu', 'New York University'],
    ['berkeley.edu', 'University of California, Berkeley'],
    ['columbia.edu', 'Columbia University'],
    ['bu.edu', 'Boston University'],
    ['iitb.ac.in', 'Indian Institute of Technology Bombay'],
    ['zju.edu.cn', 'Zhejiang University'],
    ['connect.hku.hk', 'University of Hong Kong'],
    ['stu.sufe.edu.cn', 'sufe.edu.cn'],
    ['example.edu.ng', 'example.edu.ng'],
    ['students.example.ac.in', 'example.ac.in'],
    ['harvard.example.edu', 'example.edu'],
  ])('at %s earns the badge %s', async (domain, name) => {
    const user = await createUser(server);
    await confirmSchoolEmail(user, generateEmail(domain));
    expect((await user.get('/me')).badges.confirmedSchool).toBe(name);
  });

  test.each([
    'sam@alumni.stanford.edu',
    'sam@alumni.example.edu',
    'sam@umich.edu.example.com',
    'umich.edu@example.com',
    'sam@free.edu.tf',
    'sam@australia.edu',
    'sam@alumni.pku.edu.cn',
    'sam@graduate.hku.hk',
    'sam@o365.nuu.edu.tw',
    'sam@p4ed.com',
    'sam@ac.in',
  ])('%s is refused', async (email) => {
    const { body } = await (
      await createUser(server)
    ).request('POST', '/me/school-email', { email });
    expect(body.reason).toBe('unknown_school');
  });

  test('of a school that support added earns its badge', async () => {
    await runRunbookSection(server, readRunbookSections('moderation.md').get('Adding a school'));
    const user = await createUser(server);
    await confirmSchoolEmail(user, generateEmail('college.example'));
    expect((await user.get('/me')).badges.confirmedSchool).toBe('Example College');
  });

  test('can be removed with its badge', async () => {
    const user = await createUser(server);
    await confirmSchoolEmail(user, generateEmail('umich.edu'));
    expect(await user.delete('/me/school-email')).toMatchObject({
      schoolEmail: null,
      badges: { confirmedSchool: null },
    });
  });

  test('gets a readable name when a new school list is loaded', async () => {
    const user = await createUser(server, { confirmedSchool: 'osu.edu' });
    await server.database.execute("UPDATE users SET school_email = 'old@osu.edu' WHERE id = $1", [
      user.id,
    ]);
    await server.database.execute(
      "UPDATE school_domains SET list_version = '0' WHERE list_version > '0'",
    );
    await withClient(server.databaseUrl, ensureSchoolData);
    expect((await user.get('/me')).badges.confirmedSchool).toBe('The Ohio State University');
  });

  test('earns only one account a badge, also under a plus tag', async () => {
    await confirmSchoolEmail(await createUserWithPassword(server), 'robin@example.edu');
    const response = await confirmSchoolEmail(
      await createUserWithPassword(server),
      'robin+2@example.edu',
    );
    expect(response.body.reason).toBe('contact_in_use');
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
