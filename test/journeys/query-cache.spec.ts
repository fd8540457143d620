import { createListing } from '../support/listings';
import { createUser } from '../support/users';
import { signOutThroughScreens } from './account-actions';
import { isApiUrl, openTab, waitForCachedText } from './app-actions';
import { expect, test } from './fixtures';

test('cached cards show before any request returns', async ({ server, openApp }) => {
  await createListing(await createUser(server), { title: 'Sunny attic room' });
  const page = await openApp(await createUser(server));
  await waitForCachedText(page, 'Sunny attic room');

  await page.route(isApiUrl, () => undefined);
  await page.reload();

  await expect(page.getByText('Sunny attic room')).toBeVisible();
});

test('sign-out leaves nothing of the account on the device', async ({ server, openApp }) => {
  const user = await createUser(server, { name: 'Imani Okafor' });
  const page = await openApp(user, '/profile');
  await waitForCachedText(page, user.name);

  await signOutThroughScreens(page);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${user.name}|${user.token}`));
});

test('a screen first opened offline loads when the connection returns', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const user = await createUser(server);
  await createListing(user, { title: 'Garden studio' });
  const page = await openApp(user, '/profile');
  await waitForCachedText(page, user.name);
  await page.context().setOffline(true);
  await openTab(page, 'My Listings');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText('Garden studio')).toBeVisible();
});

test('a restart requests the deck before it refreshes other cached data', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server));
  await waitForCachedText(page, '["bookings","tasks"]');
  await page.goto('about:blank');
  const apiPaths = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (['/listings', '/me/booking-tasks'].includes(url.pathname)) apiPaths.push(url.pathname);
  });

  await page.goto('/app/');

  await expect.poll(() => apiPaths.slice(0, 2)).toEqual(['/listings', '/me/booking-tasks']);
});
