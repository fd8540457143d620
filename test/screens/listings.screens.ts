import { renderRoom } from '../../dev/demo/illustrations/rooms';
import { getField, pressButton } from '../journeys/account-actions';
import { addPhotos, continueToStep, fillListingFields } from '../journeys/listing-actions';
import { createBooking } from '../support/bookings';
import { createListing, heicHeader, uploadPhoto } from '../support/listings';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { LONG_TITLE, openSheetWith } from './screen-fixtures';

async function createFixtures(server) {
  const provider = await createUser(server, {
    name: 'Maya Chen',
    idStatus: 'verified',
    confirmedSchool: 'University of Michigan',
    quiz: Array(8).fill(3),
  });
  const seeker = await createUser(server, { quiz: [3, 3, 4, 3, 2, 3, 4, 3] });
  const photos = [];
  for (const scene of ['bedroom', 'livingRoom', 'kitchen'] as const) {
    photos.push(await uploadPhoto(provider, await renderRoom(scene, 0)));
  }
  while (photos.length < 12) photos.push(await uploadPhoto(provider));
  const plainListing = await createListing(provider, {
    title: LONG_TITLE,
    description: '',
    city: 'Berlin, Germany',
    priceCents: 12_345_67,
  });
  await createListing(provider, { title: 'Garden room', priceCents: 820_00, photos: [photos[1]] });
  const neighbor = await createUser(server);
  for (const priceCents of [780_00, 850_00, 895_00, 990_00, 1240_00]) {
    await createListing(neighbor, { priceCents });
  }
  const listing = await createListing(provider, {
    photos,
    zip: '48104',
    spotsTotal: 2,
    furnished: true,
    neighborhood: 'Burns Park',
    roomName: 'Upstairs front room',
    bedrooms: 4,
    bathrooms: 1.5,
    housemateCount: 3,
    utilitiesCents: 65_00,
    providerLivesHere: true,
    amenities: ['wifi', 'laundry', 'desk', 'bike_storage', 'dishwasher'],
    houseRules: 'Quiet after 11 pm. No smoking indoors.',
    landlordConsent: 'granted',
  });
  await createBooking(server, { provider, listing });
  await createListing(provider, { title: 'Attic room', status: 'draft' });
  const takenDown = await createListing(provider, { title: 'Studio on Main Street' });
  await server.database.execute("SELECT support.take_down_listing($1, 'Copy')", [takenDown.id]);
  return { provider, seeker, listing, plainListing };
}

let fixtures: ReturnType<typeof createFixtures> | undefined;

const openAs = (role: 'provider' | 'seeker', buildPath) => async (server) => {
  const records = await (fixtures ??= createFixtures(server));
  return { user: records[role], path: buildPath(records) };
};
const openDetail = openAs('seeker', ({ listing }) => `/listing/${listing.id}`);
const openMyListings = openAs('provider', () => '/my-listings');
const openNewListing = openAs('provider', () => '/listing/new');
const openEditorStep = (stepName) =>
  openAs('provider', ({ listing }) => `/listing/${listing.id}/edit?step=${stepName}`);

defineScreens([
  { name: 'my-listings-empty', setup: openAs('seeker', () => '/my-listings') },
  { name: 'my-listings', hasQueryStates: true, setup: openMyListings },
  { name: 'my-listings-archive-sheet', setup: openMyListings, steps: openSheetWith('Archive') },
  { name: 'my-listings-delete-sheet', setup: openMyListings, steps: openSheetWith('Delete') },
  {
    name: 'my-listings-replace-sheet',
    setup: openMyListings,
    async steps(page) {
      await pressButton(page, 'New');
      await getField(page, 'Street address').fill('412 Hill Street');
      await pressButton(page, 'Back');
      await openSheetWith('Add another room')(page);
    },
  },
  { name: 'my-listings-drafts', setup: openAs('provider', () => '/my-listings?group=draft') },
  {
    name: 'my-listings-taken-down',
    setup: openAs('provider', () => '/my-listings?group=archived'),
  },
  {
    name: 'listing-share',
    setup: openAs('provider', ({ listing }) => `/listing/${listing.id}/share?published=true`),
  },
  {
    name: 'listing-other-rooms',
    setup: openDetail,
    steps: (page) => page.getByText('Garden room').scrollIntoViewIfNeeded(),
  },
  {
    name: 'listing-visitor-sign-up',
    setup: async (server) => ({ ...(await openDetail(server)), user: null }),
  },
  { name: 'listing', hasQueryStates: true, setup: openDetail },
  {
    name: 'listing-filled',
    async setup(server) {
      const { listing } = await createBooking(server, { state: 'paid_escrow' });
      return { user: await createUser(server), path: `/listing/${listing.id}` };
    },
  },
  {
    name: 'listing-own-without-photos',
    setup: openAs('provider', ({ plainListing }) => `/listing/${plainListing.id}`),
  },
  {
    name: 'listing-photo-viewer',
    setup: openDetail,
    async steps(page) {
      await pressButton(page, 'Open photo 1 of 12');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'listing-editor-place',
    setup: openNewListing,
    async steps(page) {
      await pressButton(page, 'Continue');
      await page.getByText('Choose a city.').waitFor();
      await page.getByText('Check the city.').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'listing-editor-discard-sheet',
    setup: openNewListing,
    async steps(page) {
      await getField(page, 'Street address').fill('412 Hill Street');
      await openSheetWith('Discard listing')(page);
    },
  },
  {
    name: 'listing-editor-city-picker',
    setup: openNewListing,
    async steps(page) {
      await pressButton(page, /^City:/);
      await getField(page, 'City name').fill('Cambridge');
      await page.getByRole('button', { name: 'Cambridge, MA' }).waitFor();
    },
  },
  {
    name: 'listing-editor-neighborhood',
    setup: openAs('provider', ({ plainListing }) => `/listing/${plainListing.id}/edit`),
    async steps(page) {
      await getField(page, 'Neighborhood').fill('fried');
      await page.getByText('Friedrichshain').waitFor();
    },
  },
  { name: 'listing-editor-rules', setup: openEditorStep('rules') },
  { name: 'listing-editor-price', hasQueryStates: true, setup: openEditorStep('price') },
  {
    name: 'listing-editor-details',
    setup: openEditorStep('details'),
    steps: (page) => getField(page, 'Description').fill('A quiet house, so no kids.'),
  },
  {
    name: 'listing-editor-photos',
    setup: openEditorStep('photos'),
    async steps(page) {
      await pressButton(page, 'Remove photo 12');
      await addPhotos(page, [heicHeader]);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'listing-editor-preview',
    setup: openNewListing,
    async steps(page) {
      await fillListingFields(page);
      await addPhotos(page, [await renderRoom('bedroom', 1)]);
      await continueToStep(page, 'Preview');
      await page.getByRole('button', { name: 'Open photo 1 of 1' }).waitFor();
    },
  },
]);
