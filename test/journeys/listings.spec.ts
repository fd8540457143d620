import sharp from 'sharp';
import { createListing, generatePhoto, heicHeader, uploadPhoto } from '../support/listings';
import { createUser } from '../support/users';
import { getField, pressButton, signUpThroughScreens } from './account-actions';
import { expect, test } from './fixtures';
import { addPhotos, continueToStep, fillListingFields, fillPlaceStep } from './listing-actions';

const PRICE_LABEL = 'Monthly rent per spot (USD)';

async function openEditor(server, openApp, stepName) {
  const provider = await createUser(server);
  const { id } = await createListing(provider);
  const page = await openApp(provider, `/listing/${id}/edit?step=${stepName}`);
  return { page, fetchListing: () => provider.get(`/listings/${id}`) };
}

test('acceptance 4: the price is shown as entered', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/my-listings');
  await pressButton(page, 'New');
  await fillListingFields(page, { title: 'Sunny room', price: '950.00' });
  await continueToStep(page, 'Preview');
  await page.getByRole('button', { name: 'Publish' }).dblclick();
  await expect(page.getByRole('article')).toContainText('$950.00 a month');

  const seekerPage = await openApp(await createUser(server));
  await expect(seekerPage.getByTestId('top-card')).toContainText('$950.00');
  await seekerPage.getByTestId('top-card').click();
  await expect(seekerPage.getByRole('button', { name: 'Request to book' })).toBeVisible();
  await expect(seekerPage.getByRole('main').getByText('$950.00', { exact: true })).toBeVisible();
});

test('acceptance 5: a listing is edited in place', async ({ server, openApp }) => {
  const provider = await createUser(server);
  await createListing(provider);
  const page = await openApp(provider, '/my-listings');
  await pressButton(page, 'Edit');
  await page.getByRole('tab', { name: 'Details' }).click();
  await getField(page, 'Title').fill('Loft by the river');
  await pressButton(page, 'Save');
  await expect(page.getByRole('article')).toHaveText([/Loft by the river/]);
});

test('an unfinished listing survives a restart', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/listing/new');
  await fillPlaceStep(page);
  await continueToStep(page, 'Price and dates');
  await getField(page, PRICE_LABEL).fill('1,250');
  await page.reload();
  await expect(getField(page, PRICE_LABEL)).toHaveValue('1,250');
  await pressButton(page, 'Previous step');
  await expect(getField(page, 'Street address')).toHaveValue('412 Hill Street');
});

test('saving opens the step with an invalid price and keeps it', async ({ server, openApp }) => {
  const { page } = await openEditor(server, openApp, 'price');
  await getField(page, PRICE_LABEL).fill('1.250');
  await page.getByRole('tab', { name: 'Photos' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('three digits after the point');
  await expect(getField(page, PRICE_LABEL)).toHaveValue('1.250');
});

test('photos are saved in the chosen order', async ({ server, openApp }) => {
  const { page, fetchListing } = await openEditor(server, openApp, 'photos');
  await addPhotos(page, [await generatePhoto('wide'), await generatePhoto('tall', 900, 1800)]);
  await pressButton(page, 'Move photo 2 earlier');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await pressButton(page, 'Save');
  await expect(page.getByRole('article')).toBeVisible();

  const { photos } = await fetchListing();
  const cover = await (await fetch(photos[0])).arrayBuffer();
  expect(photos).toHaveLength(2);
  expect(await sharp(cover).metadata()).toMatchObject({ width: 800, height: 1600 });
});

test('an upload is retried three times, marked, and can be sent again', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { page } = await openEditor(server, openApp, 'photos');
  let attemptCount = 0;
  await page.route('**/media', (route) => {
    attemptCount += 1;
    return route.abort();
  });
  await addPhotos(page);
  await expect(page.getByRole('alert')).toContainText('A photo didn’t upload');
  expect(attemptCount).toBe(4);

  await page.unroute('**/media');
  const upload = page.waitForResponse('**/media');
  await pressButton(page, 'Retry photo 1');
  expect((await upload).status()).toBe(200);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a photo that the browser cannot decode is refused by its format', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { page } = await openEditor(server, openApp, 'photos');
  await addPhotos(page, [heicHeader]);
  await expect(page.getByRole('alert')).toContainText('HEIC');
});

test('a listing is archived and published again', async ({ server, openApp }) => {
  const provider = await createUser(server);
  await createListing(provider);
  const page = await openApp(provider, '/my-listings');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Archive listing');
  await page.getByRole('tab', { name: 'Archived 1' }).click();
  await pressButton(page, 'Publish');
  await expect(page.getByRole('tab', { name: 'Published 1' })).toBeVisible();
});

test('a shared link leads a friend through sign-up to the listing', async ({ server, openApp }) => {
  const provider = await createUser(server);
  const { id, title } = await createListing(provider, { photos: [await uploadPhoto(provider)] });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(provider, `/listing/${id}`, { permissions });
  await pressButton(page, 'Share');
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const friendPage = await openApp(null);
  await friendPage.goto(link);
  await expect(friendPage.getByRole('heading', { name: title })).toBeVisible();
  await friendPage.getByRole('link', { name: 'Open in Semestay' }).click();
  await signUpThroughScreens(friendPage, server);
  await expect(friendPage).toHaveURL(`/app/listing/${id}`);
  await expect(friendPage.getByRole('button', { name: 'Request to book' })).toBeVisible();
});
