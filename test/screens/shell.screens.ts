import { openTab, pickDate } from '../journeys/app-actions';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';

const openSignedIn = (path: string) => async (server) => ({ user: await createUser(server), path });

defineScreens([
  { name: 'not-found', setup: () => ({ user: null, path: '/no-such-page' }) },
  { name: 'unavailable', setup: openSignedIn('/listing/00000000-0000-4000-8000-000000000000') },
  {
    name: 'offline-without-cache',
    setup: openSignedIn('/profile'),
    steps: async (page) => {
      await page.context().setOffline(true);
      await openTab(page, 'My Listings');
    },
  },
  {
    name: 'date-sheet',
    setup: openSignedIn('/'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'Filters', exact: true }).click();
      await page.getByRole('button', { name: 'Dates:' }).click();
      await pickDate(page, '2027-05-15');
      await pickDate(page, '2027-08-20');
    },
  },
]);
