import { createBooking } from '../../../support/bookings';
import { BOTH_PARTIES, defineCase, ONE_PARTY, type RouteCases } from '../route-case';

const offer = { rentCents: 900_00 };

function defineOfferCase(state) {
  return defineCase(BOTH_PARTIES, async (server) => {
    const { id, tenant, provider } = await createBooking(server, { state });
    return { caller: tenant, otherParty: provider, id, body: offer };
  });
}

/** The tenant proposes, and the party in `role` calls the route. */
function defineAnswerCase(role) {
  return defineCase(ONE_PARTY, async (server) => {
    const { id, path, tenant, provider } = await createBooking(server);
    const proposal = await tenant.post(`${path}/proposals`, offer);
    const [caller, otherParty] = role === 'tenant' ? [tenant, provider] : [provider, tenant];
    return { caller, otherParty, id, secondId: proposal.id };
  });
}

export const proposalCases: RouteCases = {
  'POST /bookings/:id/proposals': defineOfferCase('requested'),
  'POST /bookings/:id/proposals/preview': defineOfferCase('signed'),
  'POST /bookings/:id/proposals/:proposalId/accept': defineAnswerCase('provider'),
  'POST /bookings/:id/proposals/:proposalId/decline': defineAnswerCase('provider'),
  'POST /bookings/:id/proposals/:proposalId/withdraw': defineAnswerCase('tenant'),
};
