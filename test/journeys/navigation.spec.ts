import { createUserWithPassword } from '../support/accounts';
import { createUser } from '../support/users';
import { signOutThroughScreens, submitSignIn } from './account-actions';
import { getSheet, openTab } from './app-actions';
import { expect, test } from './fixtures';

test.use({ reducedMotion: 'no-preference' });

test('a link opened while signed out survives a reload and opens after sign-in', async ({
  server,
  openApp,
}) => {
  const user = await createUserWithPassword(server);
  const page = await openApp(null, '/settings/appearance');
  await expect(page).toHaveURL('/app/sign-in');
  await page.reload();

  await submitSignIn(page, user.email);

  await expect(page.getByRole('heading', { name: 'Appearance' })).toBeVisible();
});

test('the next person to sign in starts on Swipe', async ({ server, openApp }) => {
  const nextUser = await createUserWithPassword(server);
  const page = await openApp(await createUser(server), '/profile');
  await signOutThroughScreens(page);

  await submitSignIn(page, nextUser.email);

  await expect(page.getByRole('tab', { name: 'Swipe', selected: true })).toBeVisible();
});

test('Back after a direct link leads to the parent screen', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/settings/appearance');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveTitle('Profile · Semestay');
});

test('an unknown link offers the way home', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/no-such-page');

  await page.getByRole('button', { name: 'Go to Semestay' }).click();

  await expect(page).toHaveTitle('Swipe · Semestay');
});

test('Escape closes a sheet and returns focus to its button', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile');
  const signOutButton = page.getByRole('main').getByRole('button', { name: 'Sign out' });
  await signOutButton.press('Enter');
  await expect(getSheet(page, 'Sign out?')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(signOutButton).toBeFocused();
});

test('a sheet keeps its button in view when the window shrinks', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await page.getByRole('button', { name: 'Filters' }).click();
  const submitButton = getSheet(page, 'Filters').getByRole('button').last();
  await expect(submitButton).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 360, height: 640 });

  await expect(submitButton).toBeInViewport({ ratio: 1 });
});

test('Space selects a radio button', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/settings/appearance');

  await page.getByRole('radio', { name: 'Dark', exact: true }).press('Space');

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(22, 21, 20)');
});

test('the controls of a covered tab are hidden from the keyboard', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile');
  await expect(page.getByText('Sign out')).toBeVisible();

  await openTab(page, 'Inbox');

  await expect(page.getByText('Sign out')).toBeHidden();
});
