import { hash } from 'node:crypto';
import {
  joinSentences,
  mergeTerms,
  planRent,
  type AgreementDraft,
  type BookingTerms,
  type PartyText,
} from '@semestay/contract/bookings';
import {
  deleteUnlockedAgreement,
  getAgreementSource,
  insertAgreement,
} from '../../../queries/agreements';
import { changeTerms } from '../change-terms';
import type { BookingChange } from '../steps/booking-change';
import { describeDeadline, recordEvent } from '../steps/record-event';
import { renderAgreement } from './render-agreement';

export async function draftAgreement(
  { transaction, booking }: BookingChange,
  bookingTerms: BookingTerms = mergeTerms(booking),
): Promise<AgreementDraft> {
  const source = await getAgreementSource(transaction, booking.id);
  const { timeZone, minimumChargeCents } = booking;
  const { listingTitle, tenantName, providerName, address } = source;
  const terms = { listingTitle, tenantName, providerName, address, ...bookingTerms };
  const isAmendment = booking.hasTenantSigned && booking.hasProviderSigned;
  const bodyText = renderAgreement({
    ...source,
    ...terms,
    ...planRent(booking, bookingTerms),
    timeZone,
    minimumChargeCents,
    isAmendment,
  });
  return { terms, bodyText, bodySha256: hash('sha256', bodyText) };
}

/** Freezes the agreement's text, which starts the time for signing, and records `event`. */
export async function issueAgreement(
  change: BookingChange,
  event: { title: string; text: PartyText; nextStep: string },
): Promise<void> {
  const { transaction, booking, at } = change;
  // The minimum charge may have changed since the terms were set.
  if (planRent(booking, mergeTerms(booking)).joinedRentCents !== booking.joinedRentCents)
    await changeTerms(change, {});
  if (booking.hasAgreement) await deleteUnlockedAgreement(transaction, booking.id);
  await insertAgreement(transaction, booking.id, await draftAgreement(change), at);
  const deadline = describeDeadline({
    ...booking,
    hasAgreement: true,
    agreementSentAt: at.toISOString(),
  });
  await recordEvent(change, {
    ...event,
    nextStep: joinSentences(event.nextStep, deadline),
    topic: 'deadline',
  });
}

export async function reissueAgreement(change: BookingChange): Promise<void> {
  await issueAgreement(change, {
    title: 'Agreement reissued',
    text: 'A name in the agreement has changed. Its terms are the same.',
    nextStep: 'You both sign the new text next.',
  });
}
