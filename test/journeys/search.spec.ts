import { importCampuses } from '../../server/src/workflows/places/import-campuses';
import { parseCampusCsv } from '../../server/src/workflows/places/parse-campus-csv';
import { createBooking } from '../support/bookings';
import { buildQuiz, swipeListing } from '../support/discovery';
import { createListing } from '../support/listings';
import { createUser } from '../support/users';
import { fillDateRange } from './app-actions';
import {
  applyFilters,
  getTopCard,
  openFilters,
  pressDeckButton,
  searchPlace,
} from './deck-actions';
import { expect, test } from './fixtures';

let provider, seeker;
test.beforeEach(async ({ server }) => {
  provider = await createUser(server, { name: 'Maya Chen', quiz: buildQuiz(4) });
  seeker = await createUser(server, { quiz: buildQuiz(3) });
});

test('filters count live, and the emptied deck offers ways to go on', async ({ openApp }) => {
  await createListing(provider, { title: 'Cheap room', priceCents: 950_00 });
  await createListing(provider, { title: 'Dearer room', priceCents: 1040_00 });
  const page = await openApp(seeker);

  const sheet = await openFilters(page);
  await expect(sheet.getByRole('button', { name: 'Show 2 places' })).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Maximum price' }).fill('$950');
  await applyFilters(page, 'Show 1 place');
  await pressDeckButton(page, 'Pass');

  await expect(page.getByText('No more places – widen filters')).toBeVisible();
  await page.getByRole('button', { name: '1 more up to $1,050.00' }).click();
  await expect(getTopCard(page)).toContainText('Dearer room');
  await pressDeckButton(page, 'Save');

  await page.getByRole('button', { name: 'Show passed places again (1)' }).click();
  await expect(getTopCard(page)).toContainText('Cheap room');
});

test('with dates set, the card, the detail and the comparison show the true cost', async ({
  openApp,
}) => {
  const savedListing = await createListing(provider, { title: 'Attic room', priceCents: 650_00 });
  await swipeListing(seeker, savedListing);
  await provider.patch(`/listings/${savedListing.id}`, { priceCents: 620_00 });
  await createListing(provider);
  const page = await openApp(seeker);

  await openFilters(page);
  await fillDateRange(page, 'Dates', '2027-05-15', '2027-08-20');
  await applyFilters(page, 'Show 1 place');
  await expect(getTopCard(page)).toContainText(/\$950\.00.*\$3,033\.87 for your dates/);

  await getTopCard(page).click();
  await expect(page.getByText('$3,033.87 in rent for May 15 – Aug 20')).toBeVisible();
  await page.getByRole('button', { name: 'Save this place' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Saved places' }).click();
  for (const name of ['Sunny room', 'Attic room']) {
    await page.getByRole('group', { name }).getByRole('checkbox', { name: 'Compare' }).click();
  }
  await page.getByRole('button', { name: 'Compare 2 places' }).click();
  await expect(page.getByRole('group', { name: 'Total rent' })).toContainText('$3,033.87$1,980.00');
  await expect(page.getByRole('button', { name: 'Attic room' })).toContainText('Price down $30.00');
});

test('a shared place shows one housemate score and names no tenant', async ({
  server,
  openApp,
}) => {
  const listing = await createListing(provider, { providerLivesHere: true, spotsTotal: 3 });
  const tenant = await createUser(server, { name: 'Luis Ortega', quiz: buildQuiz(3) });
  await createBooking(server, { provider, listing, tenant, state: 'paid_escrow' });
  const page = await openApp(seeker);

  await expect(getTopCard(page)).toContainText('Housemate fit 88');
  await getTopCard(page).click();
  await expect(page.getByRole('img', { name: 'Housemate fit: 88' })).toBeVisible();
  await expect(page.getByText('Luis')).toHaveCount(0);
});

test('choosing a campus orders the deck by the distance from it', async ({ server, openApp }) => {
  const csv = 'name,city,state,latitude,longitude\nHuron College,Ann Arbor,MI,42.29,-83.72';
  await server.database.runTransaction((transaction) =>
    importCampuses(transaction, parseCampusCsv(Buffer.from(csv))),
  );
  await createListing(provider, { title: 'Near room', devicePosition: { lat: 42.3, lng: -83.72 } });
  await createListing(provider, { title: 'Central room' });
  const page = await openApp(seeker);
  await expect(getTopCard(page)).toContainText(/Central room.*In Ann Arbor/);

  await searchPlace(page, 'huron col', 'Huron College');
  await expect(getTopCard(page)).toContainText(/Near room.*0\.7 mi from Huron College/);
});

test('a saved search raises an alert that opens the new place', async ({ server, openApp }) => {
  const page = await openApp(seeker);
  await searchPlace(page, 'ann arb', 'Ann Arbor, MI');
  await page.getByRole('button', { name: 'Alert me about new places' }).click();
  await expect(page.getByText('Search saved.')).toBeVisible();

  const listing = await createListing(provider);
  await server.runDueWork();
  await page.getByRole('button', { name: 'New place in Ann Arbor, MI' }).click();
  await expect(page).toHaveURL(`/app/listing/${listing.id}`);
});

test("the email's unsubscribe page switches the email off without signing in", async ({
  server,
  openApp,
}) => {
  await seeker.post('/saved-searches', { city: 'Ann Arbor, MI' });
  await createListing(provider);
  // The first pass runs the alert job, and the second mails its match.
  await server.runDueWork();
  await server.runDueWork();
  const [mail] = await server.listMessages(seeker.email);

  const page = await openApp(null);
  await page.goto(mail.text.match(/Unsubscribe: (\S+)/)[1]);
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();
  expect(await seeker.get('/me/search-digest')).toEqual({ isEnabled: false });
});
