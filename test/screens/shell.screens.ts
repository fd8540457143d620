import { openTab, pickDate } from '../journeys/app-actions';
import { defineScreens } from './define-screens';
import { openAsNewUser } from './screen-fixtures';

defineScreens([
  { name: 'not-found', setup: () => ({ user: null, path: '/no-such-page' }) },
  { name: 'unavailable', setup: openAsNewUser('/listing/00000000-0000-4000-8000-000000000000') },
  {
    name: 'offline-without-cache',
    setup: openAsNewUser('/profile'),
    steps: async (page) => {
      await page.context().setOffline(true);
      await openTab(page, 'My Listings');
    },
  },
  {
    name: 'date-sheet',
    setup: openAsNewUser('/'),
    steps: async (page) => {
      await page.getByRole('button', { name: 'Filters', exact: true }).click();
      await page.getByRole('button', { name: 'Dates:' }).click();
      await pickDate(page, '2027-05-15');
      await pickDate(page, '2027-08-20');
    },
  },
]);
