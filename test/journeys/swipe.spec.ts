import { LONG_TITLE } from '../screens/screen-fixtures';
import { applyVariant } from '../screens/variants';
import { createBooking } from '../support/bookings';
import { listAllItems, listDeckIds, toIds } from '../support/discovery';
import { createListing, uploadPhoto } from '../support/listings';
import { createUser } from '../support/users';
import { isApiUrl, waitForCachedText } from './app-actions';
import {
  dragTopCard,
  getTopCard,
  holdTopCard,
  pressDeckButton,
  reloadWithFilters,
} from './deck-actions';
import { expect, test } from './fixtures';

test.use({ reducedMotion: 'no-preference' });

/** Publishes "Room 1" and so on, and returns them in deck order. */
async function setUpDeck(server, listingCount) {
  const provider = await createUser(server);
  const listings = [];
  for (let number = listingCount; number > 0; number--) {
    listings.unshift(await createListing(provider, { title: `Room ${number}.` }));
  }
  return { provider, listings, seeker: await createUser(server) };
}

function waitForPrefetch(page, photoUrl) {
  return page.waitForFunction(
    (url) => performance.getEntriesByType('resource').some(({ name }) => name.startsWith(url)),
    photoUrl,
  );
}

test('a card that is dragged right is saved, and one dragged left is not', async ({
  server,
  openApp,
}) => {
  const { seeker, provider, listings } = await setUpDeck(server, 3);
  const { photos } = await provider.patch(`/listings/${listings[2].id}`, {
    photos: [await uploadPhoto(provider)],
  });
  const page = await openApp(seeker);
  await waitForPrefetch(page, photos[0]);
  const cardBox = await getTopCard(page).boundingBox();

  await dragTopCard(page, -160);
  await expect(getTopCard(page)).toContainText('Room 2.');
  await expect(page.getByText('Room 3.'), 'the card behind').toBeInViewport();
  await dragTopCard(page, 160);
  await expect(getTopCard(page)).toContainText('Room 3.');
  const photo = getTopCard(page).locator(`img[src^="${photos[0]}"]`);
  await expect.poll(() => photo.boundingBox(), 'the prefetched photo').toEqual(cardBox);

  await page.getByRole('button', { name: 'Saved places' }).click();
  await expect(page.getByRole('group', { name: /^Room/ })).toHaveText([/Room 2\./]);
});

test('on a short phone, a card’s text stays in its lower half', async ({ server, openApp }) => {
  await createListing(await createUser(server), { title: LONG_TITLE });
  const page = await openApp(await createUser(server), '/', { hasOwnContext: true });
  await page.setViewportSize({ width: 360, height: 640 });
  await reloadWithFilters(page, { from: '2027-05-15', to: '2027-08-20' });

  const cardBox = await getTopCard(page).boundingBox();
  const priceBox = await getTopCard(page).getByText('$950.00').boundingBox();
  expect(priceBox.y).toBeGreaterThan(cardBox.y + cardBox.height / 2);
});

test('at 200% text, a card’s text stays in its lower half', async ({ server, openApp }) => {
  await createListing(await createUser(server), { title: LONG_TITLE });
  const page = await openApp(await createUser(server));
  await reloadWithFilters(page, { from: '2027-05-15', to: '2027-08-20' });
  await getTopCard(page).waitFor();
  await applyVariant(page, 'large-text');

  const cardBox = await getTopCard(page).boundingBox();
  const priceBox = await getTopCard(page).getByText('$950.00').boundingBox();
  expect(priceBox.y).toBeGreaterThan(cardBox.y + cardBox.height / 2);
});

test('the stack’s button is named after the top card alone', async ({ server, openApp }) => {
  const { seeker } = await setUpDeck(server, 3);
  const page = await openApp(seeker);
  await pressDeckButton(page, 'Pass');
  await page.getByText('Room 3.').waitFor();

  await expect(page.getByRole('button', { name: 'Room 2.' })).not.toHaveAccessibleName(/Room [13]/);
});

test('a card shows a blurred cover while its photo loads', async ({ server, openApp }) => {
  const provider = await createUser(server);
  const page = await openApp(await createUser(server));
  await page.route('**/media/**', () => undefined);
  await createListing(provider, { photos: [await uploadPhoto(provider)] });

  await page.reload();
  await expect(getTopCard(page).locator('img[src^="data:"]')).toBeVisible();
});

test('a drag that returns to its start does not open the card', async ({ server, openApp }) => {
  const { seeker } = await setUpDeck(server, 1);
  const page = await openApp(seeker);

  const start = await holdTopCard(page, 60);
  await page.mouse.move(start.x, start.y, { steps: 30 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('a drag whose card was swiped by a key swipes no other card', async ({ server, openApp }) => {
  const { seeker, listings } = await setUpDeck(server, 3);
  const page = await openApp(seeker);
  const start = await holdTopCard(page, 60);
  await page.keyboard.press('ArrowLeft');
  await page.getByText('Room 3.').waitFor();

  await page.mouse.move(start.x + 160, start.y, { steps: 8 });
  await page.mouse.up();

  await pressDeckButton(page, 'Pass');
  await expect(getTopCard(page)).toContainText('Room 3.');
  await expect.poll(() => listDeckIds(seeker)).toEqual(toIds(listings.slice(2)));
});

test('a card that an undo puts behind during its drag is centred', async ({ server, openApp }) => {
  const { seeker } = await setUpDeck(server, 3);
  const page = await openApp(seeker);
  const centredBox = await getTopCard(page).boundingBox();
  await pressDeckButton(page, 'Pass');
  await page.getByText('Room 3.').waitFor();

  await holdTopCard(page, 60);
  await page.keyboard.press('Backspace');
  await expect(getTopCard(page)).toContainText('Room 1.');
  await page.mouse.up();

  await pressDeckButton(page, 'Pass');
  await expect(getTopCard(page)).toContainText('Room 2.');
  await expect.poll(() => getTopCard(page).boundingBox()).toEqual(centredBox);
});

test('with reduced motion, a new card comes behind after a drag', async ({ server, openApp }) => {
  const { seeker } = await setUpDeck(server, 3);
  const page = await openApp(seeker);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();

  await dragTopCard(page, 160);
  await expect(page.getByText('Room 3.')).toBeInViewport();
});

test('30 fast swipes are each stored for the card that was showing', async ({
  server,
  openApp,
}) => {
  const { seeker, listings } = await setUpDeck(server, 32);
  const page = await openApp(seeker);
  const likedIds = [];

  for (let index = 0; index < 30; index++) {
    const cardText = await getTopCard(page).textContent();
    const isLike = index % 3 === 0;
    if (isLike) likedIds.push(listings.find(({ title }) => cardText.includes(title)).id);
    await page.keyboard.press(isLike ? 'ArrowRight' : 'ArrowLeft');
  }

  await expect.poll(() => listDeckIds(seeker)).toEqual(toIds(listings.slice(30)));
  expect(toIds(await listAllItems(seeker, '/me/saved-listings'))).toEqual(likedIds.toReversed());
});

test('undo brings swiped cards back, latest first', async ({ server, openApp }) => {
  const { seeker, listings } = await setUpDeck(server, 2);
  const page = await openApp(seeker);
  await pressDeckButton(page, 'Save');
  await pressDeckButton(page, 'Pass');
  await expect.poll(() => listDeckIds(seeker)).toEqual([]);

  await pressDeckButton(page, 'Undo');
  await expect(getTopCard(page)).toContainText('Room 2.');
  await pressDeckButton(page, 'Undo');
  await expect(getTopCard(page)).toContainText('Room 1.');
  await expect.poll(() => listDeckIds(seeker)).toEqual(toIds(listings));
});

test('a restart shows the cached cards before any answer, without the swiped one', async ({
  server,
  openApp,
}) => {
  const { seeker } = await setUpDeck(server, 2);
  const page = await openApp(seeker);
  await waitForCachedText(page, 'Room 1.');
  await Promise.all([page.waitForResponse('/swipes'), pressDeckButton(page, 'Pass')]);

  await page.route(isApiUrl, () => undefined);
  await page.reload();
  await expect(getTopCard(page)).toContainText('Room 2.');
});

test('saving a place that just filled removes its card and says why', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { seeker, provider, listings } = await setUpDeck(server, 2);
  const page = await openApp(seeker);
  await page.waitForLoadState('networkidle');
  await createBooking(server, { provider, listing: listings[0], state: 'paid_escrow' });

  await pressDeckButton(page, 'Save');
  await expect(page.getByText('That place just filled up.')).toBeVisible();
  await expect(getTopCard(page)).toContainText('Room 2.');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
