import { afterAll, expect, test } from 'vitest';
import { listAllItems, listDeckIds } from '../support/discovery';
import { createListing } from '../support/listings';
import { createUser } from '../support/users';
import { release1 } from './released-data';
import { getReleasedBooking, getReleasedUser, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release1);
afterAll(() => server.stop());

test('the deck holds the listings that it held', async () => {
  // The upgrade resumes this stay, which fills its listing again.
  const { tenant, path } = getReleasedBooking(server, 'endedAhead');
  const { listingId } = await tenant.get(path);
  const releasedCards = release1.readFile('tables.json')['public.listing_cards'];
  const releasedIds = releasedCards
    .filter(
      (card) => card.status === 'active' && new Date(card.bookable_until) > new Date(release1.now),
    )
    .filter((card) => card.json_members.includes('Ann Arbor, MI') && card.listing_id !== listingId)
    .map((card) => card.listing_id);
  const deckIds = await listDeckIds(await createUser(server), { city: 'Ann Arbor, MI' });
  expect(deckIds.toSorted()).toEqual(releasedIds.toSorted());
});

test('a stored saved search reaches 10 miles', async () => {
  const listing = await createListing(await createUser(server), {
    city: 'Ypsilanti, MI',
    priceCents: 900_00,
  });
  await server.runDueWork();
  const alerts = await listAllItems(getReleasedUser(server, release1.users.seeker), '/activity');
  expect(alerts.map(({ path }) => path)).toContain(`/listing/${listing.id}`);
});
