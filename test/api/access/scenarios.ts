import { addCalendarDays, getDateInZone } from '@semestay/contract/core';
import { createListing, listingInput } from '../../support/listings';
import type { TestServer } from '../../support/test-server';
import { createUser } from '../../support/users';
import { ANY_USER, defineCase, PUBLIC, type PreparedRequest } from './route-case';

type RequestInput = Pick<PreparedRequest, 'query' | 'body'>;

/** Some cases move the clock, so every date counts from the server's today. */
export function getRelativeDate(server: TestServer, dayOffset: number) {
  return addCalendarDays(getDateInZone(server.context.clock.now(), 'America/Detroit'), dayOffset);
}

export function buildListingInput(server: TestServer) {
  return {
    ...listingInput,
    availableFrom: getRelativeDate(server, 0),
    availableTo: getRelativeDate(server, 300),
  };
}

async function createListingScenario(server: TestServer, overrides = {}) {
  const provider = await createUser(server);
  const seeker = await createUser(server);
  const listing = await createListing(provider, { ...buildListingInput(server), ...overrides });
  return { provider, seeker, listing };
}

export async function prepareListingRequest(server: TestServer) {
  const { seeker, listing } = await createListingScenario(server);
  return { caller: seeker, id: listing.id };
}

export async function preparePersonRequest(server: TestServer) {
  const person = await createUser(server, { lookingForRoommates: true });
  return { caller: await createUser(server), id: person.id };
}

/** A route without a path parameter, which works on the caller's own data. */
export function defineOwnDataCase(input: RequestInput = {}) {
  return defineCase(ANY_USER, async (server) => ({ caller: await createUser(server), ...input }));
}

export function definePublicCase(input: RequestInput = {}) {
  return defineCase(PUBLIC, async (server) => ({ caller: server.api, ...input }));
}
