import { createBooking } from '../../../support/bookings';
import { buildPhotoForm, generatePhoto, uploadPhoto } from '../../../support/listings';
import type { TestServer } from '../../../support/test-server';
import { createUser } from '../../../support/users';
import {
  ANY_USER,
  defineCase,
  ONE_PARTY,
  OWNER_ONLY,
  PUBLIC,
  type RouteCases,
} from '../route-case';
import {
  buildListingInput,
  defineOwnDataCase,
  definePublicCase,
  prepareListingRequest,
} from '../scenarios';

async function preparePhotoRequest(server: TestServer) {
  const caller = await createUser(server);
  const url = new URL(await uploadPhoto(caller));
  return {
    caller,
    id: url.pathname.split('/').at(-1),
    query: Object.fromEntries(url.searchParams),
  };
}

export const listingCases: RouteCases = {
  // The signature in the query is the credential.
  'GET /media/:id': defineCase(PUBLIC, preparePhotoRequest),
  'GET /media/:id/url': defineCase(OWNER_ONLY, preparePhotoRequest),
  'POST /media': defineCase(ANY_USER, async (server) => ({
    caller: await createUser(server),
    body: buildPhotoForm(await generatePhoto()),
  })),
  'GET /places': definePublicCase({ query: { q: 'ann' } }),
  'GET /places/nearest': defineOwnDataCase({ query: { lat: 42.28, lng: -83.74 } }),
  'GET /places/neighborhoods': defineOwnDataCase({ query: { city: 'Boston, MA' } }),
  'GET /price-guide': defineOwnDataCase({ query: { city: 'Ann Arbor, MI', roomType: 'private' } }),
  'POST /listings': defineCase(ANY_USER, async (server) => ({
    caller: await createUser(server),
    body: buildListingInput(server),
  })),
  'GET /listings/:id': defineCase(ANY_USER, prepareListingRequest),
  // A published listing is no secret, so a stranger gets 403 instead of 404.
  'PATCH /listings/:id': defineCase({ ...ONE_PARTY, stranger: 403 }, async (server) => {
    const { provider, tenant, listing } = await createBooking(server);
    return { caller: provider, otherParty: tenant, id: listing.id, body: { title: 'New title' } };
  }),
  'DELETE /listings/:id': defineCase({ ...OWNER_ONLY, stranger: 403 }, async (server) => {
    const caller = await createUser(server);
    const { id } = await caller.post('/listings', buildListingInput(server));
    return { caller, id };
  }),
  'GET /listings/:id/other-rooms': defineCase(ANY_USER, prepareListingRequest),
  'GET /listings/:id/preview': defineCase(PUBLIC, prepareListingRequest),
  'GET /l/:id/flyer': defineCase(PUBLIC, prepareListingRequest),
  'GET /me/listings': defineOwnDataCase(),
  'GET /me/listings/counts': defineOwnDataCase(),
  'GET /l/:id': defineCase(PUBLIC, prepareListingRequest),
};
