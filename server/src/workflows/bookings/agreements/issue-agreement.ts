import { joinSentences, type PartyText } from '@semestay/contract/bookings';
import {
  deleteUnlockedAgreement,
  getAgreementSource,
  insertAgreement,
} from '../../../queries/agreements';
import type { BookingChange } from '../steps/booking-change';
import { describeDeadline, recordEvent } from '../steps/record-event';
import { renderAgreement } from './render-agreement';

/** Freezes the agreement's text, which starts the time for signing, and records `event`. */
export async function issueAgreement(
  change: BookingChange,
  event: { title: string; text: PartyText },
): Promise<void> {
  const { transaction, booking, at } = change;
  const source = await getAgreementSource(transaction, booking.id);
  const { listingTitle, startDate, endDate, rentCents, depositCents, timeZone } = booking;
  const { tenantName, providerName, address } = source;
  const terms = {
    listingTitle,
    tenantName,
    providerName,
    address,
    startDate,
    endDate,
    rentCents,
    depositCents,
  };
  const bodyText = renderAgreement({ ...source, ...terms, timeZone });
  await insertAgreement(transaction, booking.id, { terms, bodyText }, at);
  const deadline = describeDeadline({
    ...booking,
    hasAgreement: true,
    agreementSentAt: at.toISOString(),
  });
  await recordEvent(change, {
    title: event.title,
    text: joinSentences(event.text, deadline),
    topic: 'deadline',
  });
}

export async function reissueAgreement(change: BookingChange): Promise<void> {
  await deleteUnlockedAgreement(change.transaction, change.booking.id);
  await issueAgreement(change, {
    title: 'Agreement reissued',
    text: 'A name in the agreement has changed, so you both sign the new text. Its terms are the same.',
  });
}
