import sharp from 'sharp';
import { applyVariant } from '../screens/variants';
import { createListing, generatePhoto, heicHeader, uploadPhoto } from '../support/listings';
import { createUser } from '../support/users';
import {
  completeProfileSetup,
  enterCode,
  fillSignUp,
  getField,
  pressButton,
} from './account-actions';
import { expect, test } from './fixtures';
import {
  addPhotos,
  continueToStep,
  fillAddress,
  fillListingFields,
  fillPlaceStep,
  fillStepsFromPrice,
} from './listing-actions';
import { expectToast } from './toasts';

const PRICE_LABEL = 'Monthly rent (USD)';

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
  await pressButton(page, 'Done');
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

test('Continue names a missing room type, whose error may be out of view', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/listing/new');
  await fillAddress(page);
  await pressButton(page, 'Continue');
  await expectToast(page, 'Check the room type.');
});

test('at 200% text, the tabs scroll to the open step', async ({ server, openApp }) => {
  const { page } = await openEditor(server, openApp, 'preview');
  const tab = page.getByRole('tab', { name: 'Preview' });
  await tab.waitFor();
  await applyVariant(page, 'large-text');
  await expect(tab).toBeInViewport({ ratio: 0.9 });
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

test('a photo that the browser cannot decode is refused by its format, with no retry', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { page } = await openEditor(server, openApp, 'photos');
  await addPhotos(page, [heicHeader]);
  await expect(page.getByRole('alert')).toContainText('HEIC');
  await expect(page.getByRole('button', { name: 'Retry photo 1' })).toHaveCount(0);
});

test('a listing is archived and published again', async ({ server, openApp }) => {
  const provider = await createUser(server);
  await createListing(provider);
  const page = await openApp(provider, '/my-listings');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Archive listing');
  await page.getByRole('tab', { name: 'Archived 1' }).click();
  await pressButton(page, 'Publish');
  await pressButton(page, 'Done');
  await expect(page.getByRole('tab', { name: 'Published 1' })).toBeVisible();
});

test('another room starts from the home, and is linked from the first', async ({
  server,
  openApp,
}) => {
  const provider = await createUser(server);
  const { id } = await createListing(provider, { bedrooms: 4, houseRules: 'No smoking.' });
  const page = await openApp(provider, '/my-listings');
  await pressButton(page, 'Add another room');
  await getField(page, 'Room name').fill('Attic');
  await continueToStep(page, 'Price and dates');
  await fillStepsFromPrice(page, { title: 'Top floor', price: '700' });
  await continueToStep(page, 'Preview');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Your listing is live' })).toBeVisible();

  const seekerPage = await openApp(await createUser(server), `/listing/${id}`);
  await pressButton(seekerPage, /^Top floor.*Attic.*\$700/s);
  await expect(seekerPage.getByRole('main')).toContainText(/Top floor.*4 bedrooms.*No smoking/s);
});

test('a draft is deleted', async ({ server, openApp }) => {
  const provider = await createUser(server);
  await createListing(provider, { status: 'draft' });
  const page = await openApp(provider, '/my-listings?group=draft');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete listing');
  await expect(page.getByText('No drafts')).toBeVisible();
});

test('a shared link leads a friend through sign-up to the listing', async ({ server, openApp }) => {
  const provider = await createUser(server);
  const { id, title } = await createListing(provider, { photos: [await uploadPhoto(provider)] });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(provider, `/listing/${id}`, { permissions });
  await pressButton(page, 'Share');
  await pressButton(page, /^Copy link/);
  await expectToast(page, 'Link copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const friendPage = await openApp(null, '/', { isFreshInstall: true });
  await friendPage.goto(link);
  await expect(friendPage.getByRole('heading', { name: title })).toBeVisible();
  await friendPage.getByRole('link', { name: 'Open in Semestay' }).click();
  const screen = friendPage.getByRole('main');
  await expect(screen).toContainText(title);
  await pressButton(friendPage, 'Skip');
  await pressButton(friendPage, 'Finish');
  await fillSignUp(friendPage, 'friend@example.com');
  await expect(screen).toContainText(new RegExp(`${title}.*Check your email`, 's'));
  await enterCode(friendPage, server, 'friend@example.com');
  await expect(screen).toContainText(new RegExp(`Set up your profile.*${title}`, 's'));
  await completeProfileSetup(friendPage, 'Sam Rivera');
  await expect(friendPage).toHaveURL(`/app/listing/${id}`);
  await expect(friendPage.getByRole('button', { name: 'Request to book' })).toBeVisible();
});
