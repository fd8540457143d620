import { createBooking } from '../support/bookings';
import { createListing } from '../support/listings';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { LONG_NAME, openAsNewUser } from './screen-fixtures';

async function setUpListing(server) {
  const listing = await createListing(await createUser(server, { name: 'Maya Chen' }));
  return { user: await createUser(server), path: `/listing/${listing.id}` };
}

const openSafetyMenu = (page) => page.getByRole('button', { name: 'Report or block' }).click();

async function chooseSafetyAction(page, name) {
  await openSafetyMenu(page);
  await page.getByRole('button', { name }).click();
}

defineScreens([
  { name: 'blocked-empty', setup: openAsNewUser('/settings/blocked') },
  {
    name: 'blocked',
    hasQueryStates: true,
    setup: async (server) => {
      const user = await createUser(server);
      for (const name of ['Maya Chen', LONG_NAME]) {
        await user.post('/blocks', { userId: (await createUser(server, { name })).id });
      }
      return { user, path: '/settings/blocked' };
    },
  },
  { name: 'safety-menu', setup: setUpListing, steps: openSafetyMenu },
  {
    name: 'safety-report',
    setup: setUpListing,
    steps: (page) => chooseSafetyAction(page, 'Report this listing'),
  },
  {
    name: 'safety-block-with-booking',
    setup: async (server) => {
      const { tenant, booking } = await createBooking(server, { state: 'paid_escrow' });
      return { user: tenant, path: `/chat/${booking.threadId}` };
    },
    async steps(page) {
      await chooseSafetyAction(page, /^Block /);
      await page.getByText('You have a booking together').waitFor();
    },
  },
]);
