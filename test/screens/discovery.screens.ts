import { renderPortrait } from '../../dev/demo/illustrations/portraits';
import { renderRoom } from '../../dev/demo/illustrations/rooms';
import { getField } from '../journeys/account-actions';
import {
  holdTopCard,
  openFilters,
  pressDeckButton,
  reloadWithFilters,
} from '../journeys/deck-actions';
import { createBooking } from '../support/bookings';
import { buildQuiz, swipeListing, swipePerson, toIds } from '../support/discovery';
import { createListing, uploadPhoto } from '../support/listings';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { LONG_TITLE, openAsNewUser, openSheetWith } from './screen-fixtures';

const badges = { idStatus: 'verified', confirmedSchool: 'University of Michigan' } as const;
const searchFilters = {
  city: 'Ann Arbor, MI',
  lat: 42.278,
  lng: -83.738,
  originLabel: 'University of Michigan',
  from: '2027-05-15',
  to: '2027-08-20',
};

let listings, person;

/** A new account in a database with places and people. Earlier viewers are hidden from People. */
async function createViewer(server) {
  if (!listings) await publishListings(server);
  if (!person) await createPeople(server);
  await server.database.execute(
    "UPDATE users SET looking_for_roommates = false WHERE name = 'Ana Silva'",
  );
  return createUser(server, { name: 'Ana Silva', quiz: buildQuiz(2), lookingForRoommates: true });
}

function openAsViewer(path) {
  return async (server) => ({ user: await createViewer(server), path });
}

function searchWith(listingFilters, view?) {
  return (page) => reloadWithFilters(page, listingFilters, view);
}

const nearFitSearch = { city: 'Madison, WI', from: '2027-05-15', to: '2027-08-20' };

async function openNearFits(server) {
  const provider = await createUser(server, { name: 'Ingrid Nilsen' });
  await server.database.execute("UPDATE listings SET status = 'archived' WHERE lng < -89");
  const inputs = [
    { title: 'Lake-view room on the isthmus', availableTo: '2027-06-30', priceCents: 780_00 },
    { title: 'Studio near the Capitol', availableFrom: '2027-05-24', zip: '53715' },
  ];
  for (const [index, input] of inputs.entries()) {
    const photos = [await uploadPhoto(provider, await renderRoom('bedroom', index + 2))];
    await createListing(provider, { city: nearFitSearch.city, zip: '53703', photos, ...input });
  }
  return { user: await createViewer(server), path: '/' };
}

async function openSplitStay(page) {
  await reloadWithFilters(page, nearFitSearch);
  await page.getByRole('button', { name: /Move on/ }).click();
  await page.getByRole('button', { name: 'Request both' }).waitFor();
}

async function publishListings(server) {
  const provider = await createUser(server, { name: 'Maya Chen', quiz: buildQuiz(3), ...badges });
  const uploadRoom = async (variant) => [
    await uploadPhoto(provider, await renderRoom('bedroom', variant)),
    await uploadPhoto(provider, await renderRoom('kitchen', variant)),
  ];
  const inputs = [
    { title: 'Altbau room by the canal', city: 'Berlin, Germany', priceCents: 1250_00 },
    { title: LONG_TITLE, zip: '48103', photos: await uploadRoom(1) },
    { zip: '48109', spotsTotal: 3, providerLivesHere: true, photos: await uploadRoom(0) },
  ];
  listings = [];
  for (const input of inputs) listings.push(await createListing(provider, input));
  return provider;
}

async function saveListings(server) {
  const provider = await publishListings(server);
  const user = await createViewer(server);
  for (const listing of listings) await swipeListing(user, listing);
  await provider.patch(`/listings/${listings[2].id}`, { priceCents: 900_00 });
  await createBooking(server, { provider, listing: listings[1], state: 'paid_escrow' });
  return user;
}

async function openSaved(server) {
  return { user: await saveListings(server), path: '/saved' };
}

async function openSearches(server) {
  const user = await createViewer(server);
  await user.post('/saved-searches', { city: 'Berlin, Germany' });
  await user.post('/saved-searches', { ...searchFilters, maxPrice: 1000_00, furnished: true });
  return { user, path: '/searches' };
}

async function createPeople(server) {
  await createUser(server, {
    name: 'Αλεξάνδρα Παπαδοπούλου-Κωνσταντινίδη',
    lookingForRoommates: true,
  });
  person = await createUser(server, { name: 'Priya Nair', lookingForRoommates: true, ...badges });
  await person.patch('/me', {
    quiz: [2, 2, 3, 5, 1, 4, 2, 2],
    photoUrl: await uploadPhoto(person, await renderPortrait('long', 2)),
    school: 'University of Michigan',
    bio: 'Second-year public health student. I cook most nights and study at the library.',
    roommateCity: 'Ann Arbor, MI',
    roommateFrom: '2027-05-15',
    roommateTo: '2027-08-20',
    roommateBudgetCents: 1000_00,
  });
}

defineScreens([
  { name: 'people-empty', setup: openAsNewUser('/people') },
  { name: 'saved-empty', setup: openAsViewer('/saved') },
  { name: 'searches-empty', setup: openAsViewer('/searches') },
  {
    name: 'swipe',
    hasQueryStates: true,
    setup: openAsViewer('/'),
    steps: searchWith(searchFilters),
  },
  { name: 'swipe-dragging', setup: openAsViewer('/'), steps: (page) => holdTopCard(page, 130) },
  {
    name: 'swipe-no-photo',
    setup: openAsViewer('/'),
    steps: searchWith({ city: 'Berlin, Germany' }),
  },
  {
    name: 'swipe-empty',
    setup: openAsViewer('/'),
    steps: searchWith({ ...searchFilters, maxPrice: 900_00 }),
  },
  {
    name: 'swipe-filters',
    setup: openAsViewer('/'),
    async steps(page) {
      await reloadWithFilters(page, searchFilters);
      await openFilters(page);
    },
  },
  { name: 'place-picker', setup: openAsViewer('/'), steps: openSheetWith(/^Anywhere/) },
  {
    name: 'place-picker-results',
    setup: openAsViewer('/'),
    async steps(page) {
      await openSheetWith(/^Anywhere/)(page);
      await getField(page, 'City, campus or ZIP code').fill('univ of mich');
      await page.getByText('from GeoNames').waitFor();
    },
  },
  {
    name: 'swipe-list',
    hasQueryStates: true,
    setup: openAsViewer('/'),
    steps: searchWith(searchFilters, 'list'),
  },
  { name: 'swipe-near-fits', setup: openNearFits, steps: searchWith(nearFitSearch) },
  { name: 'split-stay', hasQueryStates: true, setup: openNearFits, steps: openSplitStay },
  { name: 'saved', hasQueryStates: true, setup: openSaved },
  {
    name: 'saved-selection',
    setup: openSaved,
    async steps(page) {
      await reloadWithFilters(page, searchFilters);
      for (const index of [1, 0]) await page.getByRole('checkbox').nth(index).click();
    },
  },
  { name: 'saved-remove-sheet', setup: openSaved, steps: openSheetWith('Remove from Saved') },
  { name: 'compare-empty', setup: openAsViewer('/saved/compare') },
  {
    name: 'compare',
    hasQueryStates: true,
    setup: async (server) => ({
      user: await saveListings(server),
      path: `/saved/compare?ids=${toIds(listings)}`,
    }),
    steps: searchWith(searchFilters),
  },
  { name: 'searches', hasQueryStates: true, setup: openSearches },
  { name: 'searches-delete-sheet', setup: openSearches, steps: openSheetWith('Delete search') },
  {
    name: 'people',
    hasQueryStates: true,
    setup: openAsViewer('/people'),
  },
  {
    name: 'people-no-score',
    setup: openAsViewer('/people'),
    steps: (page) => pressDeckButton(page, 'Pass'),
  },
  { name: 'people-filters', setup: openAsViewer('/people'), steps: openFilters },
  {
    name: 'match',
    async setup(server) {
      const user = await createViewer(server);
      await swipePerson(person, user);
      return { user, path: '/people' };
    },
    async steps(page) {
      await pressDeckButton(page, 'Like');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'public-profile',
    hasQueryStates: true,
    setup: async (server) => ({ user: await createViewer(server), path: `/person/${person.id}` }),
  },
  {
    name: 'people-topics',
    async setup(server) {
      const user = await createViewer(server);
      await user.patch('/me', { lookingForRoommates: false });
      await person.patch('/me', { showQuizAnswers: true });
      return { user, path: '/people' };
    },
  },
]);
