import {
  bookingRoles,
  COUNTERPART,
  getConsentStatus,
  type ConsentRecord,
} from '@semestay/contract/bookings';
import type { Context } from '../../../context';
import type { BookingTermsRow } from '../../../queries/booking-details';
import { getConsentColumns } from '../../../queries/landlord-requests';
import type { BookingChange } from '../steps/booking-change';
import { alertParty } from '../steps/record-event';

export function toConsentRecord(context: Context, row: BookingTermsRow): ConsentRecord {
  const answers = row.landlordRequests.flatMap(({ answer }) => answer ?? []);
  const latest = row.landlordRequests.at(-1);
  const isOpen = latest && !latest.answer && new Date(latest.expiresAt) > context.clock.now();
  return {
    status: getConsentStatus(row.consentStatement, answers, row),
    openRequest: isOpen ? { email: latest.email, sentAt: latest.sentAt } : null,
    answers: row.address ? answers : answers.map(({ tenantName, address, ...answer }) => answer),
  };
}

/** Alerts both parties if the booking's new dates go beyond those that the landlord approved. */
export async function alertIfConsentOutdated(change: BookingChange): Promise<void> {
  const { transaction, booking } = change;
  const { consentStatement, landlordRequests } = await getConsentColumns(transaction, booking.id);
  const answers = landlordRequests.flatMap(({ answer }) => answer ?? []);
  if (getConsentStatus(consentStatement, answers, booking) !== 'outdated') return;
  for (const role of bookingRoles) {
    await alertParty(change, role, `consent-outdated:${booking.startDate}:${booking.endDate}`, {
      title: 'The new dates need landlord consent',
      text: {
        tenant: `The approval does not cover them. ${COUNTERPART} can ask the landlord again.`,
        provider: 'The approval does not cover them. Ask your landlord again from the booking.',
      },
      topic: 'deadline',
    });
  }
}
