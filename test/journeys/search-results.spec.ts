import { swipePerson } from '../support/discovery';
import { createListing, uploadPhoto } from '../support/listings';
import { createUser } from '../support/users';
import { getField, pressButton } from './account-actions';
import { fillDateRange } from './app-actions';
import {
  applyFilters,
  getTopCard,
  openFilters,
  reloadWithFilters,
  searchPlace,
} from './deck-actions';
import { expect, test } from './fixtures';
import { expectToast } from './toasts';

const summerSearch = { city: 'Ann Arbor, MI', from: '2027-05-15', to: '2027-08-20' };

let provider, seeker;
test.beforeEach(async ({ server }) => {
  provider = await createUser(server, { name: 'Maya Chen' });
  seeker = await createUser(server);
});

async function enterPlans(page, intent) {
  await getField(page, 'Full name').fill('Sam Rivera');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: intent }).click();
  await searchPlace(page, 'ann arb', 'Ann Arbor, MI', /^Where/);
  await fillDateRange(page, 'Dates', summerSearch.from, summerSearch.to);
  await pressButton(page, 'Finish');
}

test('the first deck fits the plans given in Profile Setup', async ({ server, openApp }) => {
  await createListing(provider, { title: 'Near room' });
  await createListing(provider, { title: 'Far room', city: 'Austin, TX' });
  const page = await openApp(await createUser(server, { name: '' }));
  await enterPlans(page, 'Looking for a place');
  await expect(getTopCard(page)).toContainText(/\$3,033\.87 for your dates.*Near room/);
});

test('an offer in Profile Setup starts a listing in that city', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server, { name: '' }));
  await enterPlans(page, 'Offering a place');
  await expect(page.getByRole('button', { name: 'City: Ann Arbor, MI' })).toBeVisible();
});

test('a woman who states her gender can filter to a women-only room', async ({ openApp }) => {
  const listing = await createListing(provider, { title: 'Attic room' });
  await createListing(provider);
  const providerPage = await openApp(provider, `/listing/${listing.id}/edit`);
  await providerPage.getByRole('radio', { name: 'Women only' }).click();
  await pressButton(providerPage, /^Save/);
  await expectToast(providerPage, 'Listing saved');

  const page = await openApp(seeker);
  const sheet = await openFilters(page);
  await pressButton(page, /^Only my gender/);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await pressButton(page, /^Save/);
  await sheet.getByRole('switch', { name: 'Only my gender' }).click();
  await applyFilters(page, 'Show 1 place');
  await expect(getTopCard(page)).toContainText(/Attic room.*Women only/);
});

test('the list counts, sorts, filters and saves places', async ({ openApp }) => {
  await createListing(provider, {
    title: 'Cheap attic',
    priceCents: 600_00,
    amenities: ['desk', 'gym'],
  });
  await createListing(provider, { title: 'New attic', amenities: ['desk'] });
  await createListing(provider, { title: 'Newest room', amenities: ['desk', 'gym'] });
  const page = await openApp(seeker);
  const results = page.getByRole('group');

  await pressButton(page, 'List');
  await expect(page.getByText('3 places')).toBeVisible();
  await page.getByRole('tab', { name: 'Cheapest' }).click();
  await expect(results).toHaveText([/Cheap attic/, /Newest room/, /New attic/]);

  const sheet = await openFilters(page);
  await getField(page, 'Words in the listing').fill('attics');
  for (const name of ['Desk', 'Gym']) await sheet.getByRole('checkbox', { name }).click();
  await applyFilters(page, 'Show 1 place');
  await expect(results).toHaveText([/Cheap attic/]);

  await pressButton(page, 'Save this place');
  await expect(page.getByRole('button', { name: '1 more without those words' })).toBeVisible();
});

test('a wider radius brings a card whose sides turn its photos', async ({ openApp }) => {
  const photos = [await uploadPhoto(provider), await uploadPhoto(provider)];
  const listing = await createListing(provider, { city: 'Plymouth, MI', photos });
  const page = await openApp(seeker);
  await searchPlace(page, 'ann arb', 'Ann Arbor, MI');
  await pressButton(page, '1 more within 25 miles');
  await pressButton(page, 'Next photo');
  await expect(getTopCard(page).locator(`img[src^="${listing.photos[1]}"]`)).toBeVisible();
});

test('a stored filter whose start has passed is priced from today', async ({ server, openApp }) => {
  await server.setClock('2027-04-20T16:00:00Z');
  await createListing(provider, { availableFrom: '2027-04-20' });
  const page = await openApp(seeker);
  await reloadWithFilters(page, { from: '2027-04-01', to: '2027-06-19' });
  await expect(getTopCard(page)).toContainText('$1,900.00 for your dates');
});

test('passed people can be shown again', async ({ server, openApp }) => {
  const person = await createUser(server, { name: 'Priya Nair', lookingForRoommates: true });
  await swipePerson(seeker, person, 'pass');
  const page = await openApp(seeker, '/people');
  await pressButton(page, 'Show passed people again (1)');
  await expect(getTopCard(page)).toContainText('Priya Nair');
});

test('two sublets are requested in one step, and a decline leads to the other', async ({
  openApp,
}) => {
  await createListing(provider, { title: 'May room', zip: '48104', availableTo: '2027-06-30' });
  const second = await createListing(provider, {
    title: 'July room',
    zip: '48104',
    availableFrom: '2027-07-01',
  });
  const page = await openApp(seeker);
  await reloadWithFilters(page, summerSearch);

  await page.getByRole('button', { name: /Move on Thu, Jul 1.*\$3,019\.56/ }).click();
  await pressButton(page, 'Request both');
  await expect(page.getByText('Your other sublet is for Jul 1 – Aug 20, 2027.')).toBeVisible();

  const { myBookingId } = await seeker.get(`/listings/${second.id}`);
  await provider.post(`/bookings/${myBookingId}/decline`);
  await expect(
    page.getByText('fell through. You can keep this one, or cancel it for free.'),
  ).toBeVisible();
});
