import { createBooking } from '../../../support/bookings';
import { arrivalInstructions, askLandlord } from '../../../support/move-in';
import type { TestServer } from '../../../support/test-server';
import { defineCase, ONE_PARTY, PUBLIC, type RouteCases } from '../route-case';

function defineProviderCase(body: Record<string, unknown>) {
  return defineCase(ONE_PARTY, async (server) => {
    const { id, provider, tenant } = await createBooking(server, { state: 'accepted' });
    return { caller: provider, otherParty: tenant, id, body };
  });
}

async function prepareLink(server: TestServer) {
  const { token } = await askLandlord(server, await createBooking(server, { state: 'accepted' }));
  return { caller: server.api, query: { token } };
}

export const moveInCases: RouteCases = {
  'POST /bookings/:id/landlord-consent': defineProviderCase({ email: 'landlord@example.com' }),
  'PUT /bookings/:id/arrival-instructions': defineProviderCase(arrivalInstructions),
  'GET /landlord': defineCase(PUBLIC, prepareLink),
  'POST /landlord': defineCase(PUBLIC, async (server) => ({
    ...(await prepareLink(server)),
    body: { outcome: 'approved', typedName: 'Pat Owner' },
  })),
};
