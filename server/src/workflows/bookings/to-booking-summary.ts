import {
  describeBooking,
  isClosedState,
  replaceCounterpart,
  sumAmounts,
  type BookingSummary,
} from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import { computeCompatibility } from '@semestay/contract/discovery';
import { isPublishedStatus } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { BookingSummaryRow } from '../../queries/booking-reads';
import { toUserSummary } from '../accounts/to-user-summary';
import { buildCoverPhotoUrl } from '../media/photo-urls';
import { getBookingRevision } from './booking-revision';
import { describeRemainingDates } from './describe-remaining-dates';
import { toProposal } from './proposals/to-proposal';

/** The photos of an unpublished listing are not shown to a past applicant who never stayed. */
function isCoverVisible({ listing, role, state, stayEndedAt }: BookingSummaryRow): boolean {
  const isPastApplicant = role === 'tenant' && isClosedState(state) && stayEndedAt === null;
  return isPublishedStatus(listing.status) || !isPastApplicant;
}

export function toBookingSummary(context: Context, row: BookingSummaryRow): BookingSummary {
  const { title, city, coverId, status } = row.listing;
  const description = describeBooking(row, row.role, context.clock.now());
  const sentence = replaceCounterpart(
    description.status.sentence,
    getDisplayName(row.counterpart.name),
  );
  return {
    id: row.id,
    listingId: row.listingId,
    tenantId: row.tenantId,
    providerId: row.providerId,
    threadId: row.threadId,
    startDate: row.startDate,
    endDate: row.endDate,
    timeZone: row.timeZone,
    rentCents: row.rentCents,
    joinedRentCents: row.joinedRentCents,
    depositCents: row.depositCents,
    totalRentCents: row.totalRentCents ?? sumAmounts(row.rentPeriods),
    state: row.state,
    closureCause: row.closureCause,
    revision: getBookingRevision(row),
    paymentIntentId: row.paymentIntentId,
    moveInConfirmedAt: row.moveInConfirmedAt,
    stayEndedAt: row.stayEndedAt,
    createdAt: row.createdAt,
    note: row.note,
    role: row.role,
    counterpart: toUserSummary(context, row.counterpart),
    compatibility: computeCompatibility(row.ownQuiz, row.counterpartQuiz),
    listing: {
      id: row.listingId,
      title,
      city,
      photoUrl: isCoverVisible(row) ? buildCoverPhotoUrl(context, coverId, status) : null,
    },
    pair: row.pair && {
      ...row.pair,
      partner: toUserSummary(context, row.pair.partner),
      closureCause: row.partnerClosureCause,
    },
    hasAgreement: row.hasAgreement,
    proposal: row.proposal && toProposal(row, row.proposal, context.clock.now()),
    ...describeRemainingDates(row, description.today),
    ...description,
    status: { ...description.status, sentence },
  };
}
