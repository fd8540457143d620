import type { Booking } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';

export function OverlappingStayNotice({ booking }: { booking: Booking }): ReactElement | null {
  const stay = booking.overlappingStay;
  if (!stay) return null;
  return (
    <Notice
      tone="caution"
      title="You already have a stay on these dates"
      message={`You paid for ${stay.listingTitle}, ${formatDateRange(stay.startDate, stay.endDate)}. If you pay here too, you owe rent for both places.`}
      action={{ label: 'View that booking', onPress: () => router.push(`/booking/${stay.id}`) }}
    />
  );
}
