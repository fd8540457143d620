import { pressButton } from '../journeys/account-actions';
import { createBooking } from '../support/bookings';
import { createListing } from '../support/listings';
import type { TestServer } from '../support/test-server';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';

const SUMMER = { availableFrom: '2027-05-15', availableTo: '2027-08-20' };

/** A listing whose middle is paid for, with a request for part of the rest. */
async function createSplitListing(server: TestServer) {
  const provider = await createUser(server, { name: 'Maya Chen' });
  const listing = await createListing(provider, {
    availableFrom: '2027-04-10',
    availableTo: '2027-09-30',
    letRemainingDates: true,
  });
  await createBooking(server, { state: 'paid_escrow', provider, listing, endDate: '2027-06-30' });
  const tenant = await createUser(server, { name: 'Zoë Park' });
  await createBooking(server, {
    provider,
    tenant,
    listing,
    startDate: '2027-07-10',
    endDate: '2027-09-30',
  });
  return { provider, listing };
}

defineScreens([
  {
    name: 'applicants-timeline',
    setup: async (server) => {
      const { provider, listing } = await createSplitListing(server);
      return { user: provider, path: `/listing/${listing.id}/applicants` };
    },
  },
  {
    name: 'request-open-dates',
    setup: async (server) => {
      const { listing } = await createSplitListing(server);
      return { user: await createUser(server), path: `/listing/${listing.id}/request` };
    },
    steps: (page) => pressButton(page, 'One month'),
  },
  {
    name: 'accept-remaining-dates',
    setup: async (server) => {
      const { id, provider } = await createBooking(server, {
        endDate: '2027-06-30',
        listingOverrides: SUMMER,
      });
      return { user: provider, path: `/booking/${id}` };
    },
    steps: (page) => pressButton(page, 'Accept'),
  },
  {
    name: 'booking-chat-closed',
    setup: async (server) => {
      const { id, tenant, provider } = await createBooking(server, { state: 'paid_escrow' });
      await tenant.post('/blocks', { userId: provider.id });
      return { user: tenant, path: `/booking/${id}` };
    },
  },
  {
    name: 'booking-not-accepted',
    setup: async (server) => {
      const { id, tenant } = await createBooking(server, { state: 'declined' });
      return { user: tenant, path: `/booking/${id}` };
    },
  },
  {
    name: 'listing-editor-preview-with-booking',
    setup: async (server) => {
      const { provider, booking } = await createBooking(server, {
        state: 'paid_escrow',
        listingOverrides: { ...SUMMER, spotsTotal: 3 },
      });
      return { user: provider, path: `/listing/${booking.listingId}/edit?step=preview` };
    },
    steps: (page) => page.getByText('2 of 3 spots open').waitFor(),
  },
  {
    name: 'checkout-overlap',
    setup: async (server) => {
      const { tenant } = await createBooking(server, { state: 'paid_escrow' });
      const { id } = await createBooking(server, { state: 'signed', tenant });
      return { user: tenant, path: `/booking/${id}/checkout` };
    },
  },
]);
