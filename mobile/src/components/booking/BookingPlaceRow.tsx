import type { BookingSummary } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { ListingRow } from '@/components/listing/ListingRow';
import { AppText, SpringPressable } from '@/components/ui';

interface BookingPlaceRowProps {
  booking: BookingSummary;
  onPress?: () => void;
}

export function BookingPlaceRow({ booking, onPress }: BookingPlaceRowProps): ReactElement {
  const { listing, startDate, endDate } = booking;
  const row = (
    <ListingRow title={listing.title} photoUrl={listing.photoUrl} description={listing.city}>
      <AppText variant="label">{formatDateRange(startDate, endDate)}</AppText>
    </ListingRow>
  );
  return onPress ? <SpringPressable onPress={onPress}>{row}</SpringPressable> : row;
}
