import { randomUUID } from 'node:crypto';
import { createListing, uploadPhoto } from '../support/listings';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';

const openPublicPage = (preparePath) => async (server) => ({
  user: null,
  path: await preparePath(server),
  isPublicPage: true,
});

defineScreens([
  {
    name: 'page-share',
    setup: openPublicPage(async (server) => {
      const provider = await createUser(server);
      const listing = await createListing(provider, { photos: [await uploadPhoto(provider)] });
      return `/l/${listing.id}`;
    }),
  },
  { name: 'page-unsubscribe', setup: openPublicPage(() => `/unsubscribe?token=${randomUUID()}`) },
  { name: 'page-not-found', setup: openPublicPage(() => '/unknown') },
]);
