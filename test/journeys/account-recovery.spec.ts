import {
  createUserWithPassword,
  generateEmail,
  generatePhone,
  NEW_PASSWORD,
  signInDevice,
  TEST_PASSWORD,
} from '../support/accounts';
import { enterCode, expectSwipeTab, getField, pressButton, submitSignUp } from './account-actions';
import { dropNextResponse, getSheet } from './app-actions';
import { expect, test } from './fixtures';

test('a sign-up whose response was lost goes on to Profile Setup', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const email = generateEmail();
  const page = await openApp(null);
  await submitSignUp(page, email);
  await dropNextResponse(page, '/auth/verify');
  await enterCode(page, server, email);
  await expect(page.getByRole('alert')).toContainText('can’t reach');
  await pressButton(page, 'Try again');
  await expect(getField(page, 'Full name')).toBeVisible();
});

test('a reset whose response was lost signs in', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { email } = await createUserWithPassword(server);
  const page = await openApp(null);
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot password');
  // The email that was typed at Sign-in is already filled in.
  await pressButton(page, 'Send code');
  await enterCode(page, server, email);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await dropNextResponse(page, '/auth/reset/confirm');
  await pressButton(page, 'Save password');
  await expect(page.getByRole('alert')).toContainText('can’t reach');
  await pressButton(page, 'Try again');
  await expectSwipeTab(page);
});

test('a device that was signed out is told why', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const user = await createUserWithPassword(server);
  const page = await openApp(user);
  await expectSwipeTab(page);
  await (await signInDevice(server, user.email)).delete('/me/sessions');
  await expect(page.getByText('Another of your devices signed this one out.')).toBeVisible();
});

test("the country picker starts on the device's region, and later on the last choice", async ({
  openApp,
}) => {
  const page = await openApp(null, '/sign-in', { locale: 'fr-FR' });
  await page.getByRole('tab', { name: 'Phone' }).click();
  await pressButton(page, /^Country: France/);
  await getField(page, 'Search').fill('UK');
  await pressButton(page, /^United Kingdom/);
  await page.reload();
  await page.getByRole('tab', { name: 'Phone' }).click();
  await expect(page.getByRole('button', { name: 'Country: United Kingdom' })).toBeVisible();
});

test('removes a second contact', async ({ server, openApp }) => {
  const user = await createUserWithPassword(server, { phone: generatePhone() });
  const page = await openApp(user, '/settings/security');
  await pressButton(page, 'Remove phone number');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getSheet(page, 'Remove your phone number?').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('button', { name: 'Phone number Not added' })).toBeVisible();
});
