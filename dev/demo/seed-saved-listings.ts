import type { Context } from '../../server/src/context';
import { updateListing } from '../../server/src/workflows/listings/update-listing';
import { saveSearch } from '../../server/src/workflows/search/saved-searches/saved-searches';
import { bookingPlans } from './booking-plans';
import { getRelativeDate, type DemoState, type IdIndex } from './demo-state';
import { likeTarget } from './seed-conversations';
import { shiftContext } from './timeline';
import { towns } from './towns';

const savedTitlesByName = {
  // Kenji's booking fills the first, which Saved then marks.
  Ana: ['Room in a friendly', 'Burns Park', 'North Campus', 'Attic room', 'Water Hill'],
  Priya: ['Burns Park', 'North Campus', 'Sunny Kerrytown'],
};

export async function seedSavedListings({ context, users, listings }: DemoState): Promise<void> {
  for (const [name, titles] of Object.entries(savedTitlesByName)) {
    for (const [index, title] of titles.entries()) {
      await likeTarget(
        shiftContext(context, index - 9),
        users.getId(name),
        'listing',
        listings.getId(title),
      );
    }
  }
  // Saved marks this price drop.
  await updateListing(context, users.getId('Sofia'), listings.getId('Water Hill'), {
    priceCents: 835_00,
  });
  // Opening this search puts the total rent and the distance from campus on each card.
  const { school, ...location } = towns.annArbor;
  const [startDay, endDay] = bookingPlans.unsigned.days;
  await saveSearch(context, users.getId('Ana'), {
    ...location,
    originLabel: school,
    from: getRelativeDate(context, startDay),
    to: getRelativeDate(context, endDay),
    maxPrice: 1000_00,
  });
}

/** Runs before the listings are published, so that the matching ones raise alerts. */
export async function seedSavedSearch(context: Context, users: IdIndex): Promise<void> {
  await saveSearch(shiftContext(context, -30), users.getId('Ana'), {
    city: towns.annArbor.city,
    roomType: 'entire',
    maxPrice: 1050_00,
  });
}
