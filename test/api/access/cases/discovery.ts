import { randomUUID } from 'node:crypto';
import type { TestServer } from '../../../support/test-server';
import { createUser } from '../../../support/users';
import { ANY_USER, defineCase, OWNER_ONLY, PUBLIC, type RouteCases } from '../route-case';
import {
  defineOwnDataCase,
  getRelativeDate,
  prepareListingRequest,
  preparePersonRequest,
} from '../scenarios';

const filters = { city: 'Ann Arbor, MI' };

async function prepareSwipe(server: TestServer) {
  const { caller, id } = await prepareListingRequest(server);
  return {
    caller,
    id,
    body: { clientId: randomUUID(), targetType: 'listing', targetId: id, direction: 'like' },
  };
}

async function prepareSavedListing(server: TestServer) {
  const { caller, id, body } = await prepareSwipe(server);
  await caller.post('/swipes', body);
  return { caller, id };
}

async function prepareSplitStay(server: TestServer) {
  const buildRequest = async (firstDay: number, lastDay: number) => ({
    listingId: (await prepareListingRequest(server)).id,
    startDate: getRelativeDate(server, firstDay),
    endDate: getRelativeDate(server, lastDay),
  });
  const body = { first: await buildRequest(10, 49), second: await buildRequest(50, 90) };
  return { caller: await createUser(server), body };
}

async function prepareSavedSearch(server: TestServer) {
  const caller = await createUser(server);
  const { id } = await caller.post('/saved-searches', filters);
  return { caller, id };
}

async function prepareUnsubscribe(server: TestServer) {
  const { caller } = await prepareSavedSearch(server);
  const query = await server.database.queryRow<{ token: string }>(
    'SELECT unsubscribe_token AS token FROM search_digests WHERE user_id = $1',
    [caller.id],
  );
  return { caller: server.api, query };
}

export const discoveryCases: RouteCases = {
  'GET /listings': defineOwnDataCase({ query: filters }),
  'GET /deck/count': defineOwnDataCase({ query: filters }),
  'GET /deck/suggestions': defineOwnDataCase({ query: filters }),
  'GET /deck/near-fits': defineOwnDataCase({
    query: { ...filters, from: '2030-05-15', to: '2030-08-20' },
  }),
  'POST /split-stays': defineCase(ANY_USER, prepareSplitStay),
  'DELETE /deck/passes': defineOwnDataCase(),
  'GET /deck/people/passes': defineOwnDataCase({ query: filters }),
  'DELETE /deck/people/passes': defineOwnDataCase(),
  'GET /me/saved-listings': defineOwnDataCase(),
  'GET /me/saved-listings/:id': defineCase(OWNER_ONLY, prepareSavedListing),
  'GET /people': defineOwnDataCase(),
  'GET /people/:id': defineCase(ANY_USER, preparePersonRequest),
  'POST /swipes': defineCase(ANY_USER, prepareSwipe),
  'GET /swipes/:targetId': defineCase(ANY_USER, prepareSavedListing),
  'DELETE /swipes/:targetId': defineCase(ANY_USER, prepareSavedListing),
  'GET /matches': defineOwnDataCase(),
  'POST /saved-searches': defineOwnDataCase({ body: filters }),
  'GET /saved-searches': defineOwnDataCase(),
  'DELETE /saved-searches/:id': defineCase(OWNER_ONLY, prepareSavedSearch),
  'GET /me/search-digest': defineOwnDataCase(),
  'PUT /me/search-digest': defineOwnDataCase({ body: { isEnabled: false } }),
  // The token in the query is the credential.
  'GET /unsubscribe': defineCase(PUBLIC, prepareUnsubscribe),
  'POST /unsubscribe': defineCase(PUBLIC, prepareUnsubscribe),
};
