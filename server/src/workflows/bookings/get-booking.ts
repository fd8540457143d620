import {
  findProposer,
  getPaidThroughDate,
  isClosedState,
  toInstallment,
  type Booking,
  type BookingRole,
  type ConditionPhoto,
  type Dispute,
} from '@semestay/contract/bookings';
import type { Context } from '../../context';
import { findBookingDetail, type BookingDetailRow } from '../../queries/booking-details';
import { requireFound } from '../../refusal-error';
import { buildSignedPhotoUrl } from '../media/photo-urls';
import { getVisibleInstructions } from './move-in/arrival-instructions';
import { toConsentRecord } from './move-in/consent-status';
import type { BookingKey } from './steps/perform-action';
import { toBookingSummary } from './to-booking-summary';

function toDispute(context: Context, { dispute, photos }: BookingDetailRow): Dispute | null {
  if (!dispute) return null;
  const listPhotoUrls = (role: BookingRole): string[] =>
    photos
      .filter(({ purpose, addedBy }) => purpose === 'dispute' && addedBy === role)
      .map(({ mediaId }) => buildSignedPhotoUrl(context, mediaId));
  return {
    ...dispute,
    photos: listPhotoUrls('tenant'),
    reply: dispute.reply && { ...dispute.reply, photos: listPhotoUrls('provider') },
  };
}

function listConditionPhotos(context: Context, { photos }: BookingDetailRow): ConditionPhoto[] {
  return photos.flatMap(({ id, purpose, addedBy, mediaId, at }) =>
    purpose === 'dispute'
      ? []
      : { id, phase: purpose, addedBy, at, url: buildSignedPhotoUrl(context, mediaId) },
  );
}

function toOtherStay(
  { otherStay, tenantId }: BookingDetailRow,
  userId: string,
): Booking['otherStay'] {
  if (!otherStay || tenantId !== userId) return null;
  const { state, ...stay } = otherStay;
  return { ...stay, hasFallenThrough: isClosedState(state) };
}

function toPayerLink({ role, hasPayerLink, rentCover }: BookingDetailRow): Booking['payerLink'] {
  if (role !== 'tenant' || !hasPayerLink) return null;
  return {
    rentCover: rentCover && {
      payerName: rentCover.payer.name,
      remainingCents: rentCover.remainingCents,
    },
  };
}

export async function getBooking(
  context: Context,
  { userId, bookingId }: BookingKey,
): Promise<Booking> {
  const row = requireFound(await findBookingDetail(context.database, userId, bookingId));
  const { rentPeriods } = row;
  return {
    schedule: rentPeriods.map(toInstallment),
    rentPeriods,
    minimumChargeCents: row.minimumChargeCents,
    paidDueDates: rentPeriods
      .filter(({ status }) => status === 'paid')
      .map(({ dueDate }) => dueDate),
    paidThroughDate: getPaidThroughDate(rentPeriods),
    autoPay: row.autoPay,
    endProposedBy: findProposer(row, 'early_end'),
    address: row.address,
    landlordConsent: toConsentRecord(context, row),
    arrivalInstructions: getVisibleInstructions(row),
    chatStatus: row.chatStatus,
    overlappingStay: row.overlappingStay,
    money: row.money,
    timeline: row.timeline,
    receipts: row.receipts,
    otherStay: toOtherStay(row, userId),
    latestCharge: row.latestCharge,
    payerLink: toPayerLink(row),
    reversedCents: row.reversedCents,
    dispute: toDispute(context, row),
    depositReturn: row.depositReturn,
    conditionPhotos: listConditionPhotos(context, row),
    ...toBookingSummary(context, row),
  };
}
