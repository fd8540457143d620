import { randomUUID } from 'node:crypto';
import {
  bookingRefusals,
  COUNTERPART,
  joinSentences,
  planUnpaidRent,
  type Booking,
  type BookingRequest,
  type RentPeriod,
} from '@semestay/contract/bookings';
import {
  formatCalendarDate,
  formatDateRange,
  formatMoney,
  getDateInZone,
  type DateRange,
} from '@semestay/contract/core';
import { formatDateRanges } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import {
  findListingProviderId,
  hasLiveBooking,
  lockBookableListing,
  type BookableListing,
} from '../../queries/bookable-listings';
import { selectLockedBooking } from '../../queries/booking-locks';
import { insertBooking, type NewBooking } from '../../queries/booking-writes';
import { listFilledDates } from '../../queries/listing-spots';
import { saveRentPeriods } from '../../queries/rent-periods';
import { findActiveTeammateId } from '../../queries/teams';
import type { ThreadKey } from '../../queries/thread-writes';
import { createFieldRefusal, RefusalError, requireFound } from '../../refusal-error';
import { assertNotBlocked } from '../accounts/assert-not-blocked';
import { preventAccountDeletion } from '../accounts/lock-account';
import { referToUser } from '../alerts/text-references';
import { ensureThread } from '../chat/open-thread';
import { postTextMessage } from '../chat/post-text-message';
import { getMinimumChargeCents } from '../operations/minimum-charge';
import { getBooking } from './get-booking';
import { addOffer } from './proposals/make-proposal';
import { consumeRequestQuotas } from './request-quotas';
import { alertParty, describeDeadline, recordEvent } from './steps/record-event';
import { completeChange } from './steps/run-due-steps';

interface SpotRequest extends Omit<NewBooking, 'threadId'> {
  providerId: string;
  requesterId: string;
  rentPeriods: RentPeriod[];
}

function assertDatesFit(
  listing: BookableListing,
  { startDate, endDate }: BookingRequest,
  now: Date,
): void {
  const { invalidDates } = bookingRefusals;
  if (startDate < getDateInZone(now, listing.timeZone)) {
    throw createFieldRefusal(invalidDates, 'startDate', 'A stay cannot start in the past.');
  }
  if (startDate < listing.availableFrom) {
    const message = `This place is available from ${formatCalendarDate(listing.availableFrom)}.`;
    throw createFieldRefusal(invalidDates, 'startDate', message);
  }
  if (endDate > listing.availableTo) {
    const message = `This place is available until ${formatCalendarDate(listing.availableTo)}.`;
    throw createFieldRefusal(invalidDates, 'endDate', message);
  }
}

function assertDatesUnfilled(filledDates: DateRange[]): void {
  if (filledDates.length === 0) return;
  throw new RefusalError(bookingRefusals.listingFull, {
    message: `This place is already booked ${formatDateRanges(filledDates)}. Choose other dates.`,
  });
}

function assertTermsUnchanged(
  { priceCents, depositCents }: BookableListing,
  { expectedRentCents = priceCents, expectedDepositCents = depositCents }: BookingRequest,
): void {
  if (expectedRentCents === priceCents && expectedDepositCents === depositCents) return;
  throw new RefusalError(bookingRefusals.termsChanged, {
    message: `The price changed, so nothing was sent. It is now ${formatMoney(priceCents)} a month, with a ${formatMoney(depositCents)} deposit.`,
  });
}

/** Locks the listing, checks that `tenantIds` may request it, and returns it. */
async function admitRequest(
  context: Context,
  transaction: Transaction,
  request: BookingRequest,
  tenantIds: string[],
): Promise<BookableListing & { providerId: string }> {
  const { listingId, startDate, endDate } = request;
  const providerId = requireFound(await findListingProviderId(transaction, listingId));
  const [, lockedListing, filledDates, isAlreadyBooked] = await Promise.all([
    preventAccountDeletion(transaction, [providerId, ...tenantIds]),
    lockBookableListing(transaction, listingId),
    listFilledDates(transaction, listingId, { from: startDate, to: endDate }, tenantIds.length),
    hasLiveBooking(transaction, listingId, tenantIds),
  ]);
  const listing = requireFound(lockedListing);

  if (tenantIds.includes(providerId)) throw new RefusalError(bookingRefusals.ownListing);
  for (const tenantId of tenantIds) await assertNotBlocked(transaction, tenantId, providerId);
  if (listing.status === 'archived') throw new RefusalError(bookingRefusals.listingUnavailable);
  if (listing.unfilledSpotCount < tenantIds.length)
    throw new RefusalError(bookingRefusals.listingFull);
  assertDatesFit(listing, request, context.clock.now());
  assertDatesUnfilled(filledDates);
  assertTermsUnchanged(listing, request);

  if (isAlreadyBooked) {
    const pairMessage = 'You or your teammate already have a request or booking for this place.';
    throw new RefusalError(bookingRefusals.alreadyBooked, {
      message: tenantIds.length > 1 ? pairMessage : undefined,
    });
  }
  return { ...listing, providerId };
}

async function requestSpot(
  context: Context,
  transaction: Transaction,
  spot: SpotRequest,
  at: Date,
): Promise<void> {
  const { listingId, tenantId, providerId, note } = spot;
  const threadKey: ThreadKey = { memberIds: [tenantId, providerId], listingId };
  const threadId = await ensureThread(context, transaction, threadKey);
  if (note)
    await postTextMessage(context, transaction, threadKey, { senderId: tenantId, body: note });
  await insertBooking(transaction, { ...spot, threadId }, at);

  const booking = await selectLockedBooking(transaction, spot.id);
  await saveRentPeriods(transaction, booking.id, spot.rentPeriods);
  const change = { context, transaction, booking, actor: 'tenant', at } as const;
  const terms = `${formatDateRange(booking.startDate, booking.endDate)} at ${formatMoney(booking.rentCents)} a month.`;
  await recordEvent(change, {
    title: spot.partnerBookingId ? 'Request to book together' : 'Booking request',
    text: joinSentences(
      { tenant: `Your request to ${COUNTERPART}:`, provider: `${COUNTERPART} asks to book` },
      terms,
    ),
    nextStep: describeDeadline(booking),
    topic: 'deadline',
  });
  if (tenantId !== spot.requesterId) {
    await alertParty(change, 'tenant', 'requested-by-teammate', {
      title: `${referToUser(spot.requesterId)} requested two spots for you both`,
      text: `${terms} You sign and pay for your own spot, and can cancel for free until then.`,
      topic: 'deadline',
    });
  }
  await completeChange(change);
}

/** Returns the booking's id. With `teamId`, a second booking holds the teammate's spot. */
export async function storeRequest(
  context: Context,
  transaction: Transaction,
  userId: string,
  request: BookingRequest,
): Promise<string> {
  const bookingId = randomUUID();
  const teammateId =
    request.teamId && requireFound(await findActiveTeammateId(transaction, request.teamId, userId));
  const tenantIds = teammateId ? [userId, teammateId] : [userId];
  const { providerId, priceCents, depositCents } = await admitRequest(
    context,
    transaction,
    request,
    tenantIds,
  );
  await consumeRequestQuotas(context, transaction, userId, request.listingId);

  const minimumChargeCents = getMinimumChargeCents(context);
  const rentPlan = planUnpaidRent(
    { startDate: request.startDate, endDate: request.endDate, rentCents: priceCents, depositCents },
    minimumChargeCents,
  );
  const teammateBookingId = randomUUID();
  const ownSpot = { id: bookingId, tenantId: userId, note: request.note };
  const spots = teammateId
    ? [
        { ...ownSpot, partnerBookingId: teammateBookingId },
        { id: teammateBookingId, tenantId: teammateId, partnerBookingId: bookingId, note: '' },
      ]
    : [{ ...ownSpot, partnerBookingId: null }];
  const now = context.clock.now();
  for (const spot of spots) {
    await requestSpot(
      context,
      transaction,
      { ...request, ...rentPlan, ...spot, minimumChargeCents, providerId, requesterId: userId },
      now,
    );
  }
  if (request.offer) {
    const booking = await selectLockedBooking(transaction, bookingId);
    await addOffer({ context, transaction, booking, actor: 'tenant', at: now }, request.offer);
  }
  return bookingId;
}

export async function requestBooking(
  context: Context,
  userId: string,
  request: BookingRequest,
): Promise<Booking> {
  const bookingId = await context.database.runTransaction((transaction) =>
    storeRequest(context, transaction, userId, request),
  );
  return getBooking(context, { userId, bookingId });
}
