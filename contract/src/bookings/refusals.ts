import type { RefusalDefinitions } from '../core';

export const bookingRefusals = {
  invalidDates: { status: 400, reason: 'invalid_dates', message: 'Choose other dates.' },
  nameMismatch: {
    status: 400,
    reason: 'name_mismatch',
    message: 'Type your name as it is on your profile.',
  },
  deductionsTooHigh: {
    status: 400,
    reason: 'deductions_too_high',
    message: 'Deductions cannot add up to more than the deposit.',
  },
  ownListing: { status: 403, reason: 'own_listing', message: 'Nobody can book their own listing.' },
  wrongState: { status: 409, reason: 'wrong_state', message: 'That is not possible right now.' },
  termsChanged: {
    status: 409,
    reason: 'terms_changed',
    message: 'This booking changed a moment ago, so nothing was done. Check it before you confirm.',
  },
  proposalClosed: {
    status: 409,
    reason: 'proposal_closed',
    message: 'This proposal is no longer open.',
  },
  listingFull: {
    status: 409,
    reason: 'listing_full',
    message: 'This place does not have enough open spots.',
  },
  listingUnavailable: {
    status: 409,
    reason: 'listing_unavailable',
    message: 'This place is no longer taking requests.',
  },
  alreadyBooked: {
    status: 409,
    reason: 'already_booked',
    message: 'You already have a request or booking for this place.',
  },
  paymentInProgress: {
    status: 409,
    reason: 'payment_in_progress',
    message:
      'A payment for this booking is in progress. Try again once it has gone through or been cancelled.',
  },
  unverifiedEvent: {
    status: 400,
    reason: 'unverified_event',
    message: 'The event could not be verified.',
  },
  processorUnavailable: {
    status: 503,
    reason: 'processor_unavailable',
    message: 'We could not reach our payment processor. Try again in a moment.',
  },
  paymentPending: {
    status: 503,
    reason: 'payment_pending',
    message:
      'We are still confirming a payment for this booking. It will not be taken twice. Check again in a moment.',
  },
  identityUnavailable: {
    status: 503,
    reason: 'identity_unavailable',
    message: 'We could not start the identity check. Try again in a moment.',
  },
} as const satisfies RefusalDefinitions;
