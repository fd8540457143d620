import { applyVariant } from '../screens/variants';
import {
  advanceClock,
  createUserWithPassword,
  generateEmail,
  getWrongCode,
  NEW_PASSWORD,
  readCode,
} from '../support/accounts';
import {
  enterCode,
  expectSwipeTab,
  fillPhoneAndPassword,
  getField,
  pressButton,
  signOutThroughScreens,
  signUpThroughScreens,
  submitSignIn,
  submitSignUp,
} from './account-actions';
import { getSheet, isApiUrl } from './app-actions';
import { expect, test } from './fixtures';

test('acceptance 1: onboarding shows once', async ({ openApp }) => {
  const page = await openApp(null, '/', { isFreshInstall: true });
  for (let index = 0; index < 3; index += 1) await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: "You're protected" })).toBeInViewport();
  await expect(page.getByText('72 hours of silence counts as confirmation')).toBeInViewport();
  await pressButton(page, 'Finish');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  const reopenedPage = await page.context().newPage();
  await page.close();
  await reopenedPage.goto('/app');
  await expect(reopenedPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('acceptance 2: an account made with email signs in', async ({ server, openApp }) => {
  const page = await openApp(null);
  const { email } = await signUpThroughScreens(page, server);
  await signOutThroughScreens(page);
  await submitSignIn(page, `${email.toUpperCase()} `);
  await expectSwipeTab(page);
});

test('acceptance 2: an account made with phone signs in', async ({ server, openApp }) => {
  const page = await openApp(null, '/sign-up');
  await fillPhoneAndPassword(page, '(202) 555-0142');
  await pressButton(page, 'Send code');
  await expect(page.getByText('+1 202 555 0142')).toBeVisible();
  await enterCode(page, server, '+12025550142');
  await getField(page, 'Full name').fill('Sam Rivera');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Next');
  await pressButton(page, 'Skip for now');
  await signOutThroughScreens(page);

  await fillPhoneAndPassword(page, '+1 202 555 0142');
  await pressButton(page, 'Sign in');
  await expectSwipeTab(page);
});

test('acceptance 3: the password set by a reset signs in', async ({ server, openApp }) => {
  const { email } = await createUserWithPassword(server);
  const page = await openApp(null);
  await pressButton(page, 'Forgot password');
  await page.getByRole('heading', { name: 'Forgot password' }).waitFor();
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await enterCode(page, server, email);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await signOutThroughScreens(page);

  await submitSignIn(page, email, NEW_PASSWORD);
  await expectSwipeTab(page);
});

test('the country picker sets the calling code', async ({ server, openApp }) => {
  await createUserWithPassword(server, { phone: '+447700900123' });
  const page = await openApp(null);
  await fillPhoneAndPassword(page, '07700 900123');
  await pressButton(page, /^Country: United States/);
  const sheet = getSheet(page, 'Country or region');
  await sheet.getByRole('textbox').fill('united k');
  await sheet.getByRole('button', { name: 'United Kingdom' }).click();
  await pressButton(page, 'Sign in');
  await expectSwipeTab(page);
});

test('sign-up shows each error beside its field and keeps what was typed', async ({
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const page = await openApp(null);
  await submitSignUp(page, 'sam@example', 'short');
  await expect(getField(page, 'Email')).toHaveAccessibleDescription(/full email address/);
  await expect(getField(page, 'Password')).toHaveAccessibleDescription(
    'Use at least 10 characters.',
  );

  await getField(page, 'Email').fill('sam@example.com');
  await getField(page, 'Password').fill('password123');
  await pressButton(page, 'Send code');
  await expect(getField(page, 'Password')).toHaveAccessibleDescription(/too common/);
  await expect(getField(page, 'Email')).toHaveValue('sam@example.com');
  await expect(getField(page, 'Password')).toHaveValue('password123');
});

test('after a wrong code, a resent code completes the sign-up', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const email = generateEmail();
  const page = await openApp(null, '/', { hasOwnContext: true });
  await submitSignUp(page, email);
  await getField(page, 'Code').waitFor();
  await getField(page, 'Code').fill(getWrongCode(await readCode(server, email)));
  await expect(page.getByRole('alert')).toContainText('That code is not right');

  await advanceClock(server, 60);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await pressButton(page, 'Resend code');
  await expect(getField(page, 'Code')).toHaveValue('');
  await enterCode(page, server, email);
  await expect(getField(page, 'Full name')).toBeVisible();
});

test('a number that cannot get texts leads back to the form', async ({ openApp }) => {
  const page = await openApp(null, '/sign-up');
  await fillPhoneAndPassword(page, '+15005550009');
  await pressButton(page, 'Send code');
  await page.getByRole('heading', { name: 'We couldn’t text that number' }).waitFor();
  await applyVariant(page, 'small-dark-large-text');
  await expect(page.getByRole('button', { name: 'Change the number' })).toBeInViewport();
  await pressButton(page, 'Change the number');
  await expect(getField(page, 'Phone number')).toHaveValue(/0009$/);
  await expect(page.getByRole('button', { name: 'Enter the code' })).toHaveCount(0);
});

test('an unreachable server offers "Try again"', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { email } = await createUserWithPassword(server);
  const page = await openApp(null);
  await page.route(isApiUrl, (route) => route.abort());
  await submitSignIn(page, email);
  await expect(page.getByRole('alert')).toContainText('can’t reach Semestay');
  expect(await page.evaluate(() => localStorage.getItem('semestay.token'))).toBeNull();

  await page.unroute(isApiUrl);
  await pressButton(page, 'Try again');
  await expectSwipeTab(page);
});

test('a server without SMS says so at sign-up', async ({ server, openApp, allowNetworkErrors }) => {
  allowNetworkErrors();
  server.context.smsSender = undefined;
  const page = await openApp(null, '/sign-up');
  await fillPhoneAndPassword(page, '(202) 555-0142');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Text messages are not set up');
});
