import { buildSignatureHeader } from '../../../../dev/stand-ins/processor/events';
import { createApiClient } from '../../../support/api-client';
import { createBooking } from '../../../support/bookings';
import { createOpenCharge } from '../../../support/payments';
import { BOTH_PARTIES, defineCase, ONE_PARTY, PUBLIC, type RouteCases } from '../route-case';
import { defineOwnDataCase, definePublicCase } from '../scenarios';

async function prepareOpenCharge(server) {
  const { id, tenant, provider } = await createOpenCharge(server, 'approval');
  return { id, caller: tenant, otherParty: provider };
}

async function prepareSignedBooking(server) {
  const { id, tenant, provider } = await createBooking(server, { state: 'signed' });
  return { id, caller: tenant, otherParty: provider };
}

async function preparePayerPage(server) {
  const { id, caller } = await prepareSignedBooking(server);
  const { url } = await caller.post(`/bookings/${id}/payer-link`);
  return { caller: server.api, query: Object.fromEntries(new URL(url).searchParams) };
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
  'POST /bookings/:id/payer-link': defineCase(ONE_PARTY, prepareSignedBooking),
  'DELETE /bookings/:id/payer-link': defineCase(ONE_PARTY, prepareSignedBooking),
  // The token in the query is the credential.
  'GET /pay': defineCase(PUBLIC, preparePayerPage),
  'POST /pay': defineCase(PUBLIC, async (server) => ({
    ...(await preparePayerPage(server)),
    body: { intent: 'add_card', name: 'Inês Ribeiro', email: 'ines@example.com' },
  })),
  // The signature is the credential.
  'POST /processor/events': defineCase({ signedOut: 400, stranger: 400 }, async (server) => {
    const body = { id: 'event_1', type: 'payment_changed', reference: 'unknown' };
    return {
      body,
      caller: createApiClient(server.url, undefined, buildSignatureHeader(JSON.stringify(body))),
    };
  }),
};
