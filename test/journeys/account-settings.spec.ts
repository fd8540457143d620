import { readFile } from 'node:fs/promises';
import {
  createUserWithPassword,
  NEW_PASSWORD,
  signInDevice,
  TEST_PASSWORD,
} from '../support/accounts';
import { createBooking } from '../support/bookings';
import { createUser } from '../support/users';
import { enterCode, getField, pressButton, submitSignIn } from './account-actions';
import { dropNextResponse, getSheet } from './app-actions';
import { expect, test } from './fixtures';

test('a confirmed school email puts the student badge on the profile', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/profile');
  await pressButton(page, /^Verification/);
  await pressButton(page, 'Confirm school email');
  await getField(page, 'School email').fill('Sam@umich.edu');
  await pressButton(page, 'Send code');
  await enterCode(page, server, 'sam@umich.edu');
  await expect(page.getByRole('group', { name: 'School email' })).toContainText(
    'Your badge says University of Michigan',
  );
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Verification 2 of 3' })).toBeVisible();
});

test('adds a phone number', async ({ server, openApp }) => {
  const page = await openApp(await createUserWithPassword(server), '/settings/security');
  await pressButton(page, /^Phone number/);
  await getField(page, 'Phone number').fill('202 555 0142');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await pressButton(page, 'Send code');
  await enterCode(page, server, '+12025550142');
  await expect(page.getByRole('button', { name: 'Phone number +1 202 555 0142' })).toBeVisible();
});

test('changes the password', async ({ server, openApp }) => {
  const user = await createUserWithPassword(server);
  const page = await openApp(user, '/settings/password');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Security' })).toBeVisible();
  const signInResult = await server.api.post('/auth/login', {
    email: user.email,
    password: NEW_PASSWORD,
  });
  expect(signInResult.user.id).toBe(user.id);
});

test('signs out another device, even if the response is lost', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const user = await createUserWithPassword(server);
  const otherDevice = await signInDevice(server, user.email, 'Pixel 9');
  const page = await openApp(user, '/settings/devices');
  await pressButton(page, 'Sign out Pixel 9');
  const sheet = getSheet(page, 'Sign out that device?');
  await dropNextResponse(page, '/me/sessions/*');
  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await expect(sheet.getByRole('alert')).toContainText('can’t reach');
  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Pixel 9')).toBeHidden();
  expect((await otherDevice.request('GET', '/me')).status).toBe(401);
});

test("downloads the account's data", async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user, '/settings/security');
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, /^Download my data/);
  const content = await readFile(await (await pendingDownload).path(), 'utf8');
  expect(JSON.parse(content).profile.email).toBe(user.email);
});

test('deletion names the blocking booking, and works once it is cancelled', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const tenant = await createUserWithPassword(server);
  const booking = await createBooking(server, {
    tenant,
    listingOverrides: { title: 'Attic room' },
  });
  const page = await openApp(tenant, '/profile');
  await pressButton(page, 'Delete account');
  await expect(
    page.getByRole('button', { name: 'Attic room May 15 – Aug 20, 2027' }),
  ).toBeVisible();

  await pressButton(page, 'Back');
  await tenant.post(`${booking.path}/cancel`);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButton(page, 'Delete for good');
  await submitSignIn(page, tenant.email);
  await expect(page.getByRole('alert')).toContainText('Those details don’t match');
});
