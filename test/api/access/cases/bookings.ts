import {
  createBooking,
  createEndedStay,
  createStayInArrears,
  type BookingFixture,
} from '../../../support/bookings';
import { uploadPhoto } from '../../../support/listings';
import type { TestServer } from '../../../support/test-server';
import {
  ANY_USER,
  BOTH_PARTIES,
  defineCase,
  ONE_PARTY,
  OWNER_ONLY,
  type RouteCase,
  type RouteCases,
} from '../route-case';
import { defineOwnDataCase, getRelativeDate, prepareListingRequest } from '../scenarios';

type CreateFixture = (server: TestServer) => Promise<BookingFixture>;

const withState =
  (state): CreateFixture =>
  (server) =>
    createBooking(server, { state });

const createStartedStay: CreateFixture = (server) =>
  createBooking(server, { state: 'paid_escrow', startDate: getRelativeDate(server, 0) });

const createEndProposal: CreateFixture = async (server) => {
  const stay = await createBooking(server, { state: 'released' });
  await stay.tenant.post(`${stay.path}/end/propose`);
  return stay;
};

const createDeductedDeposit: CreateFixture = async (server) => {
  const stay = await createEndedStay(server);
  await stay.provider.post(`${stay.path}/deposit/return`, { deductions });
  return stay;
};

const createFailedDepositCharge: CreateFixture = async (server) => {
  const stay = await createEndedStay(server);
  await server.failNext('charge');
  await stay.provider.post(`${stay.path}/deposit/return`);
  return stay;
};

function defineBookingCase(
  expected: RouteCase['expected'],
  role: 'tenant' | 'provider',
  createFixture: CreateFixture,
  body?: Record<string, unknown>,
) {
  return defineCase(expected, async (server) => {
    const { id, tenant, provider } = await createFixture(server);
    const [caller, otherParty] = role === 'tenant' ? [tenant, provider] : [provider, tenant];
    return { caller, otherParty, id, body };
  });
}

const details = 'The room is not as described.';
const deductions = [{ description: 'Broken lamp', amountCents: 40_00 }];
const signature = { typedName: "Robin O'Test", consent: true };

export const bookingCases: RouteCases = {
  'POST /bookings': defineCase(ANY_USER, async (server) => {
    const { caller, id } = await prepareListingRequest(server);
    const dates = { startDate: getRelativeDate(server, 10), endDate: getRelativeDate(server, 100) };
    return { caller, body: { listingId: id, ...dates } };
  }),
  'GET /bookings': defineOwnDataCase(),
  'GET /me/booking-counts': defineOwnDataCase(),
  'GET /me/booking-tasks': defineOwnDataCase(),
  'GET /bookings/:id': defineBookingCase(BOTH_PARTIES, 'tenant', withState('requested')),
  'POST /bookings/:id/accept': defineBookingCase(ONE_PARTY, 'provider', withState('requested')),
  'POST /bookings/:id/decline': defineBookingCase(ONE_PARTY, 'provider', withState('requested')),
  'POST /bookings/:id/cancel': defineBookingCase(BOTH_PARTIES, 'tenant', withState('accepted')),
  'POST /bookings/:id/agreement': defineBookingCase(ONE_PARTY, 'provider', withState('accepted')),
  'GET /bookings/:id/agreement': defineBookingCase(
    BOTH_PARTIES,
    'tenant',
    withState('agreement_sent'),
  ),
  // The provider cannot sign with the tenant's name.
  'POST /bookings/:id/agreement/sign': defineBookingCase(
    { ...OWNER_ONLY, otherParty: 400 },
    'tenant',
    withState('agreement_sent'),
    signature,
  ),
  'POST /bookings/:id/charge': defineBookingCase(ONE_PARTY, 'tenant', withState('signed')),
  'PUT /bookings/:id/auto-pay': defineBookingCase(ONE_PARTY, 'tenant', withState('released'), {
    autoPay: false,
  }),
  'POST /bookings/:id/rent/waive': defineCase(ONE_PARTY, async (server) => {
    const { id, tenant, provider, booking } = await createStayInArrears(server);
    return { caller: provider, otherParty: tenant, id, body: booking.schedule[1] };
  }),
  'POST /bookings/:id/confirm-move-in': defineBookingCase(ONE_PARTY, 'tenant', createStartedStay),
  'POST /bookings/:id/dispute': defineBookingCase(ONE_PARTY, 'tenant', createStartedStay, {
    details,
  }),
  'POST /bookings/:id/dispute/reply': defineBookingCase(
    ONE_PARTY,
    'provider',
    withState('disputed'),
    { details },
  ),
  'POST /bookings/:id/end/propose': defineBookingCase(
    BOTH_PARTIES,
    'tenant',
    withState('released'),
  ),
  // The tenant cannot agree to their own proposal.
  'POST /bookings/:id/end/agree': defineBookingCase(
    { ...OWNER_ONLY, otherParty: 409 },
    'provider',
    createEndProposal,
  ),
  'POST /bookings/:id/end/dismiss': defineBookingCase(BOTH_PARTIES, 'provider', createEndProposal),
  // The provider cannot attach the tenant's upload.
  'POST /bookings/:id/condition-photos': defineCase(
    { ...OWNER_ONLY, otherParty: 400 },
    async (server) => {
      const { id, tenant, provider } = await createStartedStay(server);
      return {
        caller: tenant,
        otherParty: provider,
        id,
        body: { phase: 'move_in', photos: [await uploadPhoto(tenant)] },
      };
    },
  ),
  'POST /bookings/:id/deposit/return': defineBookingCase(ONE_PARTY, 'provider', createEndedStay, {
    deductions,
  }),
  'POST /bookings/:id/deposit/pay': defineBookingCase(
    ONE_PARTY,
    'provider',
    createFailedDepositCharge,
  ),
  'POST /bookings/:id/deposit/accept': defineBookingCase(
    ONE_PARTY,
    'tenant',
    createDeductedDeposit,
  ),
  'POST /bookings/:id/deposit/contest': defineBookingCase(
    ONE_PARTY,
    'tenant',
    createDeductedDeposit,
    { details },
  ),
  'GET /bookings/:id/reviews': defineBookingCase(BOTH_PARTIES, 'tenant', withState('requested')),
  'POST /bookings/:id/reviews': defineBookingCase(BOTH_PARTIES, 'tenant', createEndedStay, {
    rating: 5,
  }),
  'GET /payouts': defineOwnDataCase(),
  'GET /payouts/deposit-charges': defineOwnDataCase(),
  'GET /payouts/summary': defineOwnDataCase(),
  'POST /identity/start': defineOwnDataCase(),
  'GET /identity/status': defineOwnDataCase(),
};
