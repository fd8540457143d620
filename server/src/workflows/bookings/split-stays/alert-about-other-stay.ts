import { isClosedState } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import { findOtherStay } from '../../../queries/split-stays';
import type { BookingChange } from '../steps/booking-change';
import { alertParty } from '../steps/record-event';

/** For a booking that fell through: leads its tenant to the sublet that they requested with it. */
export async function alertAboutOtherStay(change: BookingChange): Promise<void> {
  const { transaction, booking } = change;
  const other = await findOtherStay(transaction, booking.id);
  if (!other || isClosedState(other.state)) return;

  const lostDates = formatDateRange(booking.startDate, booking.endDate);
  const otherDates = formatDateRange(other.startDate, other.endDate);
  await alertParty(change, 'tenant', 'other-stay', {
    title: 'One of your two sublets fell through',
    text: `${lostDates} is no longer covered. Open your other sublet, ${otherDates}, to see your options.`,
    topic: 'deadline',
    path: `/booking/${other.id}`,
  });
}
