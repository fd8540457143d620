import type { BookingSummary } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { ListingRow } from '@/components/listing/ListingRow';
import { AppText, SpringPressable } from '@/components/ui';

interface BookingPlaceRowProps {
  booking: BookingSummary;
  /** Replaces the city. */
  address?: string | null;
  onPress?: () => void;
}

export function BookingPlaceRow({ booking, address, onPress }: BookingPlaceRowProps): ReactElement {
  const { listing, startDate, endDate } = booking;
  const row = (
    <ListingRow title={listing.title} photoUrl={listing.photoUrl}>
      <AppText selectable={Boolean(address)} variant="label" color="muted" className="font-regular">
        {address || listing.city}
      </AppText>
      <AppText variant="label">{formatDateRange(startDate, endDate)}</AppText>
    </ListingRow>
  );
  return onPress ? <SpringPressable onPress={onPress}>{row}</SpringPressable> : row;
}
