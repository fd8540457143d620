import { DEPOSIT_RETURN_DAYS, type Booking } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney, type CalendarDate } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';

export function EarlyEndNotice({
  booking,
  endDate,
}: {
  booking: Booking;
  endDate: CalendarDate;
}): ReactElement {
  const sentences = [
    endDate === booking.paidThroughDate
      ? `The stay runs to the last day paid for, ${formatCalendarDate(endDate)}.`
      : 'The stay runs to the day you both agree. Rent up to then stays owed, by the day.',
    booking.depositCents > 0 &&
      `The ${formatMoney(booking.depositCents)} deposit is returned within ${DEPOSIT_RETURN_DAYS} days of that, less any deductions.`,
  ];
  return <Notice icon="calendar" message={sentences.filter(Boolean).join(' ')} />;
}
