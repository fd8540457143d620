import type { TestServer } from '../../../support/test-server';
import {
  buildViewingProposal,
  createListingThread,
  createViewing,
} from '../../../support/viewings';
import {
  BOTH_PARTIES,
  defineCase,
  ONE_PARTY,
  OWNER_ONLY,
  PUBLIC,
  type RouteCases,
} from '../route-case';
import { buildListingInput, defineOwnDataCase } from '../scenarios';

const prepareViewing = (server: TestServer) => createViewing(server, {}, buildListingInput(server));

export const viewingCases: RouteCases = {
  'GET /threads/:id/viewing': defineCase(BOTH_PARTIES, async (server) => {
    const { seeker, provider, threadId } = await prepareViewing(server);
    return { caller: seeker, otherParty: provider, id: threadId };
  }),
  'POST /threads/:id/viewings': defineCase(BOTH_PARTIES, async (server) => {
    const { seeker, provider, threadId } = await createListingThread(
      server,
      buildListingInput(server),
    );
    return {
      caller: seeker,
      otherParty: provider,
      id: threadId,
      body: buildViewingProposal(server),
    };
  }),
  'POST /viewings/:id/confirm': defineCase(ONE_PARTY, async (server) => {
    const { seeker, provider, id, proposal } = await prepareViewing(server);
    return { caller: provider, otherParty: seeker, id, body: { startsAt: proposal.times[0] } };
  }),
  'POST /viewings/:id/cancel': defineCase({ ...OWNER_ONLY, otherParty: 204 }, async (server) => {
    const { seeker, provider, id } = await prepareViewing(server);
    return { caller: seeker, otherParty: provider, id };
  }),
  'GET /viewings/:id/calendar.ics': defineCase(PUBLIC, async (server) => {
    const { id, calendarUrl } = await (await prepareViewing(server)).confirmViewing();
    return { caller: server.api, id, query: Object.fromEntries(new URL(calendarUrl).searchParams) };
  }),
  'PUT /me/time-zone': defineOwnDataCase({ body: { timeZone: 'Europe/Lisbon' } }),
};
