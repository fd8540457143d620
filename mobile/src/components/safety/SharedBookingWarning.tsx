import { formatDateRange } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useBookings } from '@/lib/api/bookings';

/** Shown before a block. It renders nothing unless the two users share an active booking. */
export function SharedBookingWarning({ personId }: { personId: string }): ReactElement | null {
  const booking = useBookings({ counterpartId: personId, group: 'active' }).data?.[0];
  if (!booking) return null;
  const dates = formatDateRange(booking.startDate, booking.endDate);
  return (
    <Notice
      tone="caution"
      title="You have a booking together"
      message={
        `${booking.listing.title}, ${dates}. A block does not cancel it or stop its payments, ` +
        'and you won’t be able to arrange keys or move-out in chat.'
      }
    />
  );
}
