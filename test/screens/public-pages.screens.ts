import { randomUUID } from 'node:crypto';
import { contentPageNames } from '@semestay/contract/operations';
import { createBooking } from '../support/bookings';
import { createListing, uploadPhoto } from '../support/listings';
import { askLandlord } from '../support/move-in';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';

const openPublicPage = (preparePath) => async (server) => ({
  user: null,
  path: await preparePath(server),
  isPublicPage: true,
});

const requestConsent = async (server) =>
  askLandlord(server, await createBooking(server, { state: 'accepted' }), 'pat@example.com');

async function createSharePath(server) {
  const provider = await createUser(server);
  const listing = await createListing(provider, { photos: [await uploadPhoto(provider)] });
  return `/l/${listing.id}`;
}

defineScreens([
  { name: 'page-share', setup: openPublicPage(createSharePath) },
  {
    name: 'page-flyer',
    setup: openPublicPage(async (server) => `${await createSharePath(server)}/flyer`),
  },
  { name: 'page-share-unlisted', setup: openPublicPage(() => `/l/${randomUUID()}`) },
  { name: 'page-unsubscribe', setup: openPublicPage(() => `/unsubscribe?token=${randomUUID()}`) },
  {
    name: 'page-landlord',
    setup: openPublicPage(async (server) => (await requestConsent(server)).linkPath),
  },
  {
    name: 'page-landlord-answered',
    setup: openPublicPage(async (server) => {
      const { linkPath, sendAnswer } = await requestConsent(server);
      await sendAnswer();
      return linkPath;
    }),
  },
  ...contentPageNames.map((name) => ({
    name: `page-${name}`,
    setup: openPublicPage(() => `/${name}`),
  })),
  { name: 'page-not-found', setup: openPublicPage(() => '/unknown') },
]);
