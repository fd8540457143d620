import { buildSignatureHeader } from '../../../../dev/stand-ins/processor/events';
import { createApiClient } from '../../../support/api-client';
import { createOpenCharge } from '../../../support/payments';
import { BOTH_PARTIES, defineCase, ONE_PARTY, type RouteCases } from '../route-case';
import { defineOwnDataCase, definePublicCase } from '../scenarios';

async function prepareOpenCharge(server) {
  const { id, tenant, provider } = await createOpenCharge(server, 'approval');
  return { id, caller: tenant, otherParty: provider };
}

export const paymentCases: RouteCases = {
  'GET /return': definePublicCase({ query: { path: '/payouts' } }),
  'POST /identity/cancel': defineOwnDataCase(),
  'GET /me/payment-method': defineOwnDataCase(),
  'POST /me/payment-method/setup': defineOwnDataCase(),
  'GET /me/payout-account': defineOwnDataCase(),
  'POST /me/payout-account/setup': defineOwnDataCase(),
  'POST /bookings/:id/charge/check': defineCase(BOTH_PARTIES, prepareOpenCharge),
  // The provider has no charge of their own to cancel.
  'POST /bookings/:id/charge/cancel': defineCase(
    { ...ONE_PARTY, otherParty: 409 },
    prepareOpenCharge,
  ),
  // The signature is the credential.
  'POST /processor/events': defineCase({ signedOut: 400, stranger: 400 }, async (server) => {
    const body = { id: 'event_1', type: 'payment_changed', reference: 'unknown' };
    return {
      body,
      caller: createApiClient(server.url, undefined, buildSignatureHeader(JSON.stringify(body))),
    };
  }),
};
