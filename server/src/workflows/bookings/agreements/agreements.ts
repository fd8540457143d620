import { COUNTERPART, joinSentences, type Agreement } from '@semestay/contract/bookings';
import type { Context } from '../../../context';
import { findAgreement, insertAgreement, selectAgreementSource } from '../../../queries/agreements';
import { requireFound } from '../../../refusal-error';
import type { BookingChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { describeDeadline, recordEvent } from '../steps/record-event';
import { renderAgreement } from './render-agreement';

export async function getAgreement(
  context: Context,
  { userId, bookingId }: BookingKey,
): Promise<Agreement> {
  return requireFound(await findAgreement(context.database, userId, bookingId));
}

async function freezeAgreement(change: BookingChange): Promise<void> {
  const { transaction, booking } = change;
  const source = await selectAgreementSource(transaction, booking.id);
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
  await insertAgreement(transaction, booking.id, terms, bodyText);
  await recordEvent(change, {
    title: 'Agreement sent',
    text: joinSentences(
      {
        tenant: `${COUNTERPART} sent the agreement. It is ready to read and sign.`,
        provider: `You sent ${COUNTERPART} the agreement. It is ready to read and sign.`,
      },
      describeDeadline(booking),
    ),
    topic: 'deadline',
  });
}

export async function sendAgreement(context: Context, key: BookingKey): Promise<Agreement> {
  await performAction(context, key, 'send_agreement', freezeAgreement);
  return getAgreement(context, key);
}
