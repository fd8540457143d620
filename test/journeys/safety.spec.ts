import { waitForStableLayout } from '../screens/variants';
import { createListing } from '../support/listings';
import { queryAsSupport } from '../support/runbook';
import { createUser } from '../support/users';
import { getSheet } from './app-actions';
import { expect, test } from './fixtures';

async function openSafetyMenu(server, openApp) {
  const listing = await createListing(await createUser(server, { name: 'Maya Chen' }));
  const page = await openApp(await createUser(server), `/listing/${listing.id}`);
  await page.getByRole('button', { name: 'Report or block' }).click();
  return { page, listing };
}

test('a report of a listing reaches support', async ({ server, openApp }) => {
  const { page, listing } = await openSafetyMenu(server, openApp);
  await page.getByRole('button', { name: 'Report this listing' }).click();
  await page.getByLabel('What happened?').fill('These are photos of my own flat.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose what is wrong.')).toBeVisible();

  await page.getByRole('radio', { name: 'Fake, copied or misleading' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Our support team will review your report.')).toBeVisible();
  expect(await queryAsSupport(server, 'SELECT * FROM support.open_reports')).toMatchObject([
    { target_id: listing.id, reason: 'not_genuine', details: 'These are photos of my own flat.' },
  ]);
});

test('a sheet over the menu dims the screen no further', async ({ server, openApp }) => {
  const { page } = await openSafetyMenu(server, openApp);
  async function captureCorner(sheetTitle: string) {
    await expect(page.getByRole('heading', { name: sheetTitle })).toBeInViewport();
    await waitForStableLayout(page);
    return page.screenshot({ clip: { x: 0, y: 0, width: 4, height: 4 } });
  }

  const underMenu = await captureCorner('Report or block');
  await page.getByRole('button', { name: 'Block Maya Chen' }).click();
  expect(await captureCorner('Block Maya Chen?')).toEqual(underMenu);
});

test("a block hides a provider's place until it is removed", async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  // The open listing answers 404 once its provider is blocked.
  allowNetworkErrors();
  const { page, listing } = await openSafetyMenu(server, openApp);
  await page.getByRole('button', { name: 'Block Maya Chen' }).click();
  await getSheet(page, 'Block Maya Chen?')
    .getByRole('button', { name: 'Block', exact: true })
    .click();
  await expect(page.getByText('You blocked Maya Chen.')).toBeVisible();
  await page.goto('/app/');
  await expect(page.getByText('No more places – widen filters')).toBeVisible();

  await page.goto('/app/settings/blocked');
  await page.getByRole('button', { name: 'Unblock Maya Chen' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.goto('/app/');
  await expect(page.getByText(listing.title)).toBeVisible();
});
