import type { Gender } from '@semestay/contract/accounts';
import { updateProfile } from '../../server/src/workflows/accounts/update-profile';
import { requestSplitStay } from '../../server/src/workflows/bookings/split-stays/request-split-stay';
import { updateListing } from '../../server/src/workflows/listings/update-listing';
import { saveSearch } from '../../server/src/workflows/search/saved-searches/saved-searches';
import { buildRequest } from './booking-steps';
import { getRelativeDate, type DemoState } from './demo-state';
import { towns } from './towns';

const statedGenders: [Gender, string[]][] = [
  ['woman', ['Ana', 'Priya', 'Imani', 'Zainab', 'Lucía', 'Mei']],
  ['man', ['Kenji', 'Theo', 'Dev', 'Caleb']],
];

export async function seedGenders({ context, users, listings }: DemoState): Promise<void> {
  for (const [gender, names] of statedGenders) {
    for (const name of names) await updateProfile(context, users.getId(name), { gender });
  }
  await updateListing(context, users.getId('Mei'), listings.getId('Sunny Kerrytown'), {
    restrictedToGender: 'woman',
  });
  await updateListing(context, users.getId('Caleb'), listings.getId('Shared double'), {
    restrictedToGender: 'man',
  });
}

export function scheduleSplitStays(state: DemoState): void {
  const anaId = state.users.getId('Ana');
  // No one place fits this search, so it opens on a near fit and two sublets back to back.
  state.timeline.scheduleStep(0, (context) =>
    saveSearch(context, anaId, {
      city: towns.berkeley.city,
      roomType: 'entire',
      from: getRelativeDate(context, 18),
      to: getRelativeDate(context, 200),
    }),
  );
  state.timeline.scheduleStep(-1, (context) =>
    requestSplitStay(context, anaId, {
      first: buildRequest(state, { listingTitle: 'Lake-view room', days: [131, 175] }),
      second: buildRequest(state, { listingTitle: 'Willy Street', days: [176, 220] }),
    }),
  );
}
